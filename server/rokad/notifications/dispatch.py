"""Writes notifications, in the transaction of the change that causes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlalchemy import text

from rokad.core.context import TenantContext
from rokad.core.database import run_after_commit
from rokad.core.enums import Category, NotificationType
from rokad.notifications.push import send_pushes

CREATE_NOTIFICATIONS = text(
    "SELECT id FROM create_notifications(:member_id, :actor_id, :to_member, :to_admins, :type,"
    " :ref_id, :amount, :category, :reason, :created_at)"
)


@dataclass(frozen=True)
class Alert:
    """`member_id` is the member whom the alert is about."""

    type: NotificationType
    ref_id: UUID
    member_id: UUID
    amount: Decimal | None = None
    category: Category | None = None
    reason: str | None = None


async def send_alert(
    context: TenantContext, alert: Alert, *, to_member: bool = False, to_admins: bool = False
) -> None:
    """Notifies the alert's member, every admin, or both. Deactivated members are skipped."""
    connection = await context.session.connection()
    result = await connection.execute(
        CREATE_NOTIFICATIONS,
        {
            **vars(alert),
            "actor_id": context.actor.member_id,
            "to_member": to_member,
            "to_admins": to_admins,
            "created_at": context.runtime.clock.now(),
        },
    )
    _schedule_pushes(context, result.scalars().all())


def _schedule_pushes(context: TenantContext, notification_ids: Sequence[UUID]) -> None:
    """Collects a transaction's notifications in one batch, so that its pushes run concurrently."""
    runtime, session = context.runtime, context.session
    if runtime.push_gateway is None:
        return
    if "push_batch" not in session.info:
        batch = session.info["push_batch"] = []
        run_after_commit(
            session, partial(send_pushes, runtime.database, runtime.push_gateway, batch)
        )
    session.info["push_batch"].extend(notification_ids)
