"""Relays PostgreSQL's events to this process's sockets. Triggers publish them at commit."""

import asyncio
import logging
from uuid import UUID

from psycopg import AsyncConnection
from psycopg.rows import DictRow, dict_row
from pydantic import BaseModel

from rokad.core.database import CONNECT_TIMEOUT_SECONDS, build_libpq_url
from rokad.notifications.schemas import NotificationMessage, NotificationResponse
from rokad.notifications.subscriptions import SubscriptionRegistry

logger = logging.getLogger(__name__)

APPLICATION_NAME = "rokad-listener"
RECONNECT_DELAY_SECONDS = 1


class Event(BaseModel):
    """A new notification if it has a recipient. Otherwise `id` is a record that lost access."""

    id: UUID
    recipient_member_id: UUID | None = None


async def run_listener(database_url: str, registry: SubscriptionRegistry) -> None:
    """Runs until it is cancelled, and reconnects after any failure."""
    while True:
        try:
            async with await _connect(database_url) as connection:
                await connection.execute("LISTEN rokad_events")
                registry.open()
                while True:
                    await _relay_events(connection, registry)
        except Exception as error:
            logger.error("Listener failed: %s: %s", type(error).__name__, error)
        finally:
            registry.close()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _connect(database_url: str) -> AsyncConnection[DictRow]:
    """The connection is outside the pools, so that busy requests cannot delay events."""
    return await AsyncConnection.connect(
        build_libpq_url(database_url),
        autocommit=True,
        row_factory=dict_row,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection is mostly idle, so only keepalives reveal that the server has vanished.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    )


async def _relay_events(
    connection: AsyncConnection[DictRow], registry: SubscriptionRegistry
) -> None:
    """Waits for an event, then relays it together with all that have arrived."""
    notification_ids = []
    async for notify in connection.notifies(stop_after=1):
        event = Event.model_validate_json(notify.payload)
        if event.recipient_member_id is None:
            registry.request_access_check(event.id)
        elif registry.has_subscriber(event.recipient_member_id):
            notification_ids.append(event.id)
    if not notification_ids:
        return
    cursor = await connection.execute(
        "SELECT * FROM notification WHERE id = ANY(%s) ORDER BY created_at", [notification_ids]
    )
    for row in await cursor.fetchall():
        message = NotificationMessage(notification=NotificationResponse(**row))
        registry.publish(row["recipient_member_id"], message.model_dump_json())
