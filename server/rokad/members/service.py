"""An admin's changes to the members of their business."""

from uuid import UUID

from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, func, select

from rokad.auth.errors import MemberInactiveError
from rokad.auth.permissions import require_plan
from rokad.core.context import TenantContext
from rokad.core.enums import DeletionStatus
from rokad.core.errors import IdConflictError
from rokad.core.idempotency import insert_if_absent
from rokad.deletion.models import DeletionRequest
from rokad.members.admins import is_last_admin, lock_member_list
from rokad.members.balance import lock_member
from rokad.members.errors import (
    EmailTakenError,
    LastAdminError,
    MemberAlreadyJoinedError,
    MemberDeactivatedError,
    MemberHasRecordsError,
    MemberLimitError,
    OwnEmailChangeError,
)
from rokad.members.invites import queue_invite
from rokad.members.models import Member
from rokad.members.schemas import MemberCreate, MemberUpdate

MAX_MEMBERS = 1000


async def create_member(context: TenantContext, body: MemberCreate) -> None:
    session, org_id = context.session, context.actor.org_id
    fields = body.model_dump()
    await _lock_member_list_as_admin(context)
    stored_member = await session.get(Member, body.id)
    if stored_member is not None:
        if stored_member.model_dump(include=set(fields)) != fields:
            raise IdConflictError
        return

    require_plan(context.actor)
    await _require_unused_email(context, body.email)
    member_count = (await session.exec(select(func.count()).where(Member.org_id == org_id))).one()
    if member_count >= MAX_MEMBERS:
        raise MemberLimitError
    member = Member(**fields, org_id=org_id, created_at=context.runtime.clock.now())
    if not await insert_if_absent(session, member):
        raise IdConflictError
    await queue_invite(context, member.id, body.email)


async def update_member(context: TenantContext, member_id: UUID, body: MemberUpdate) -> None:
    await _lock_member_list_as_admin(context)
    member = await lock_member(context, member_id)
    member.sqlmodel_update(body.model_dump(include={"name"}, exclude_none=True))
    member.sqlmodel_update(body.model_dump(include={"phone", "threshold"}, exclude_unset=True))
    if body.active is False:
        await _reject_last_admin(context, member)
        member.active = False
    elif body.active:
        await _reactivate_member(context, member)
    if body.email is not None and body.email != member.email:
        await _change_email(context, member, body.email)


async def delete_member(context: TenantContext, member_id: UUID) -> None:
    await _lock_member_list_as_admin(context)
    member = await lock_member(context, member_id)
    await _reject_last_admin(context, member)
    await context.session.delete(member)
    # The foreign keys decide, because they also see the drafts that row policies hide from admins.
    try:
        await context.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, ForeignKeyViolation):
            raise MemberHasRecordsError from error
        raise


async def resend_invite(context: TenantContext, member_id: UUID) -> None:
    member = await lock_member(context, member_id)
    if member.user_id is not None:
        raise MemberAlreadyJoinedError
    if not member.active or member.email is None:
        raise MemberDeactivatedError
    await queue_invite(context, member.id, member.email)


async def _lock_member_list_as_admin(context: TenantContext) -> None:
    """An admin who was removed while waiting for the lock could otherwise restore their access."""
    session, actor = context.session, context.actor
    await lock_member_list(session, actor.org_id)
    statement = select(Member.active).filter_by(
        id=actor.member_id, user_id=actor.identity.account_id
    )
    if not await session.scalar(statement):
        raise MemberInactiveError


async def _reactivate_member(context: TenantContext, member: Member) -> None:
    member.active = True
    await context.session.exec(
        delete(DeletionRequest).where(
            col(DeletionRequest.org_id) == member.org_id,
            col(DeletionRequest.member_id) == member.id,
            col(DeletionRequest.status) == DeletionStatus.OPEN,
        )
    )


async def _change_email(context: TenantContext, member: Member, email: str) -> None:
    """Detaches the old address's account. The new address joins when it signs in."""
    if member.id == context.actor.member_id:
        raise OwnEmailChangeError
    await _reject_last_admin(context, member)
    await _require_unused_email(context, email)
    member.email = email
    member.user_id = None
    if member.active:
        await queue_invite(context, member.id, email)


async def _reject_last_admin(context: TenantContext, member: Member) -> None:
    if await is_last_admin(context.session, member.id):
        raise LastAdminError


async def _require_unused_email(context: TenantContext, email: str) -> None:
    statement = select(Member.id).where(
        Member.org_id == context.actor.org_id, Member.email == email
    )
    if await context.session.scalar(statement) is not None:
        raise EmailTakenError
