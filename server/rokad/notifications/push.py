"""Hands committed notifications to the push gateway."""

import asyncio
import logging
from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select

from rokad.auth.models import Account
from rokad.core.database import Database
from rokad.core.enums import Language
from rokad.core.owner_session import open_owner_session
from rokad.gateways.push import PushDevice, PushGateway, PushMessage
from rokad.members.models import Member
from rokad.notifications.models import DeviceToken, Notification
from rokad.notifications.wording import compose_alert

logger = logging.getLogger(__name__)

# The request's response waits for the gateway, and the app's timeout is 15 s.
SEND_TIMEOUT_SECONDS = 3


async def send_pushes(
    database: Database, gateway: PushGateway, notification_ids: list[UUID]
) -> None:
    messages = await _build_messages(database, notification_ids)
    await asyncio.gather(*(_send_message(gateway, message) for message in messages))


async def _build_messages(database: Database, notification_ids: list[UUID]) -> list[PushMessage]:
    # The sender's row policies hide the recipients, so this reads as the owner.
    async with open_owner_session(database) as session:
        result = await session.exec(
            select(Notification, Account.language)
            .join(Member, col(Member.id) == Notification.recipient_member_id)
            .join(Account, col(Account.id) == Member.user_id)
            .where(col(Notification.id).in_(notification_ids))
            .order_by(col(Notification.created_at), col(Member.created_at))
        )
        rows = result.all()
        recipient_ids = {notification.recipient_member_id for notification, _ in rows}
        device_tokens = await session.exec(
            select(DeviceToken).where(col(DeviceToken.member_id).in_(recipient_ids))
        )
        devices = defaultdict(list)
        for device in device_tokens:
            devices[device.member_id].append(PushDevice(device.token, device.platform))

    return [
        PushMessage(
            member_id=notification.recipient_member_id,
            devices=devices[notification.recipient_member_id],
            type=notification.type,
            ref_id=notification.ref_id,
            **vars(compose_alert(notification, Language(language))),
        )
        for notification, language in rows
    ]


async def _send_message(gateway: PushGateway, message: PushMessage) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await gateway.send(message)
    except Exception as error:
        # A vendor's message may quote the device token or the alert, so only its type is logged.
        logger.warning("Push to member %s failed: %s", message.member_id, type(error).__name__)
