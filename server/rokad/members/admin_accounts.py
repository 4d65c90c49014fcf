"""What the operator does for an admin who asks for support. It runs in an owner session."""

import datetime as dt
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.auth.service import ensure_account
from rokad.core.enums import Language, Role
from rokad.core.errors import NotFoundError
from rokad.deletion.models import DeletionRequest
from rokad.members.admins import lock_member_list
from rokad.members.errors import EmailTakenError
from rokad.members.models import Member
from rokad.organizations.models import Organization


async def list_admin_businesses(session: AsyncSession, email: str) -> list[Organization]:
    result = await session.exec(
        select(Organization)
        .join_from(Organization, Member)
        .where(Member.email == email, Member.role == Role.ADMIN)
        .order_by(col(Organization.created_at))
    )
    return list(result)


async def change_admin_email(
    session: AsyncSession, org_id: UUID, old_email: str, new_email: str, now: dt.datetime
) -> None:
    """Moves the membership to the account of `new_email`. The old account loses access at once."""
    await lock_member_list(session, org_id)
    members = select(Member).where(Member.org_id == org_id)
    admin = await session.scalar(members.filter_by(email=old_email, role=Role.ADMIN))
    if admin is None:
        raise NotFoundError(f"Organization {org_id} has no admin with the address {old_email}.")
    if await session.scalar(members.filter_by(email=new_email)):
        raise EmailTakenError
    # The account is linked now, so that the business is never without a joined admin.
    admin.user_id = await ensure_account(session, new_email, Language.ENGLISH, now)
    admin.email = new_email
    await session.exec(
        update(DeletionRequest).filter_by(member_id=admin.id).values(account_id=admin.user_id)
    )
