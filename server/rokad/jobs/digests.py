"""E-mails the alerts that a member has not read, since a closed app receives no push."""

import datetime as dt
import logging
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select, update

from rokad.auth.models import Account
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.gateways.mailer import MailDeliveryError, RecipientRefusedError
from rokad.jobs.digest_email import Digest, render_digest_email
from rokad.members.models import Member
from rokad.notifications.models import Notification
from rokad.organizations.models import Organization

logger = logging.getLogger(__name__)

UNREAD_DELAY = dt.timedelta(seconds=30)
DIGEST_INTERVAL = dt.timedelta(minutes=15)
RETRY_DELAY = dt.timedelta(minutes=1)
# Also bounds the scan: the alerts of members who have opted out are never marked as e-mailed.
MAX_ALERT_AGE = dt.timedelta(days=7)
MAX_LISTED_ALERTS = 20


async def send_digests(runtime: Runtime) -> None:
    now = runtime.clock.now()
    statement = (
        select(Member.org_id, Member.id)
        .join_from(Member, Organization)
        .where(
            col(Member.id).in_(select(Notification.recipient_member_id).where(_is_alert_due(now))),
            _is_member_due(now),
            col(Organization.closing_member_id).is_(None),
        )
    )
    async with open_owner_session(runtime.database) as session:
        recipients = (await session.exec(statement)).all()
    for org_id, member_id in recipients:
        await _send_digest(runtime, org_id, member_id)


def _is_alert_due(now: dt.datetime) -> ColumnElement[bool]:
    return and_(
        ~col(Notification.read),
        col(Notification.emailed_at).is_(None),
        col(Notification.created_at).between(now - MAX_ALERT_AGE, now - UNREAD_DELAY),
    )


def _is_member_due(now: dt.datetime) -> ColumnElement[bool]:
    last_digest_at = col(Member.last_digest_at)
    return and_(
        col(Member.active),
        col(Member.email_alerts),
        col(Member.user_id).is_not(None),
        or_(last_digest_at.is_(None), last_digest_at <= now - DIGEST_INTERVAL),
    )


async def _send_digest(runtime: Runtime, org_id: UUID, member_id: UUID) -> None:
    now = runtime.clock.now()
    is_included = and_(
        Notification.org_id == org_id,
        Notification.recipient_member_id == member_id,
        _is_alert_due(now),
    )
    digest = await _claim_digest(runtime, member_id, is_included, now)
    if digest is None:
        return
    completion = update(Notification).where(is_included).values(emailed_at=now)
    try:
        await runtime.mailer.send(render_digest_email(digest))
    except RecipientRefusedError as error:
        logger.warning("Digest for member %s was dropped: %s", member_id, error)
    except MailDeliveryError as error:
        logger.warning("Digest for member %s will be retried: %s", member_id, error)
        backdated_time = runtime.clock.now() + RETRY_DELAY - DIGEST_INTERVAL
        completion = update(Member).filter_by(id=member_id).values(last_digest_at=backdated_time)
    async with open_owner_session(runtime.database) as session:
        await session.exec(completion)


async def _claim_digest(
    runtime: Runtime, member_id: UUID, is_included: ColumnElement[bool], now: dt.datetime
) -> Digest | None:
    """Commits before the delivery: the member's row lock would otherwise block their expenses."""
    async with open_owner_session(runtime.database) as session:
        result = await session.exec(
            select(Member, Account, Organization.name)
            .join_from(Member, Account)
            .join_from(Member, Organization)
            .where(Member.id == member_id, _is_member_due(now))
            .with_for_update(of=Member, key_share=True, skip_locked=True)
        )
        recipient = result.first()
        alerts = await session.exec(
            select(Notification, func.count().over())
            .where(is_included)
            .order_by(col(Notification.created_at).desc())
            .limit(MAX_LISTED_ALERTS)
        )
        rows = alerts.all()
        if recipient is None or not rows:
            return None
        member, account, business_name = recipient
        member.last_digest_at = now
    return Digest(
        recipient=account.email,
        language=account.language,
        business_name=business_name,
        notifications=[notification for notification, _ in rows],
        notification_count=rows[0][1],
    )
