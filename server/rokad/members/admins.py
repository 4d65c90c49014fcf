"""A business always keeps one active admin who has signed in."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.core.enums import Role
from rokad.core.locks import acquire_advisory_lock
from rokad.members.models import Member


def _can_administer(member: type[Member]) -> ColumnElement[bool]:
    return and_(member.role == Role.ADMIN, member.active, col(member.user_id).is_not(None))


OtherMember = aliased(Member)

IS_LAST_ADMIN = and_(
    _can_administer(Member),
    ~exists().where(
        col(OtherMember.org_id) == Member.org_id,
        col(OtherMember.id) != Member.id,
        _can_administer(OtherMember),
    ),
)


async def lock_member_list(session: AsyncSession, org_id: UUID) -> None:
    """Serializes changes to who belongs to the business. Take it before any member's row lock."""
    await acquire_advisory_lock(session, f"members:{org_id}")


async def is_last_admin(session: AsyncSession, member_id: UUID) -> bool:
    """The answer holds until the commit if the session has called `lock_member_list`."""
    return bool(await session.scalar(select(IS_LAST_ADMIN).where(Member.id == member_id)))
