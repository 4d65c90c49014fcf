"""A member's own preferences.

Row policies cannot limit an employee to some columns of their row, so they allow none, and this
module writes the permitted ones as the owner.
"""

from sqlmodel import col, update

from rokad.core.context import Actor
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.members.models import Member
from rokad.members.schemas import MembershipUpdate


async def update_membership(runtime: Runtime, actor: Actor, body: MembershipUpdate) -> None:
    changes = body.model_dump(exclude_none=True)
    if changes:
        async with open_owner_session(runtime.database) as session:
            await session.exec(
                update(Member).where(col(Member.id) == actor.member_id).values(changes)
            )
