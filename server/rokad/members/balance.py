"""The one way to change a balance."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from rokad.core.context import Actor, TenantContext
from rokad.core.enums import NotificationType
from rokad.core.errors import NotFoundError
from rokad.members.errors import MemberErasedError
from rokad.members.models import Member
from rokad.notifications.dispatch import Alert, send_alert

LOCK_MEMBER = (
    select(Member)
    .where(Member.id == bindparam("member_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
SELECT_BALANCE = select(col(Member.balance)).where(Member.id == bindparam("member_id"))


def get_effective_threshold(threshold: Decimal | None, actor: Actor) -> Decimal:
    return actor.default_threshold if threshold is None else threshold


async def lock_member(context: TenantContext, member_id: UUID) -> Member:
    """Locks the member `FOR NO KEY UPDATE` until the commit."""
    member = (await context.session.exec(LOCK_MEMBER, params={"member_id": member_id})).first()
    if member is None:
        raise NotFoundError("The member does not exist.")
    if member.erased_at is not None:
        raise MemberErasedError
    return member


@asynccontextmanager
async def change_balance(context: TenantContext, member_id: UUID) -> AsyncIterator[Member]:
    """Wraps a write to the member's cash or expenses, and alerts if the balance runs low.

    The lock comes first: taken after the write it deadlocks, and without it concurrent writes
    miss or repeat the crossing. Read the records that the write depends on inside the block.
    The yielded member keeps its old balance.
    """
    member = await lock_member(context, member_id)
    old_balance = member.balance
    yield member
    # The query flushes the block's pending changes, whose trigger updates the balance.
    result = await context.session.exec(SELECT_BALANCE, params={"member_id": member_id})
    new_balance = result.one()
    if new_balance <= get_effective_threshold(member.threshold, context.actor) < old_balance:
        alert = Alert(NotificationType.LOW_BALANCE, member_id, member_id, amount=new_balance)
        await send_alert(context, alert, to_member=True, to_admins=True)
