from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rokad.auth.dependencies import AdminContext, MemberActor, MemberContext
from rokad.auth.errors import ADMIN_ERRORS, MEMBER_ERRORS, PlanExpiredError
from rokad.core.enums import Role
from rokad.core.errors import IdConflictError, NotFoundError, declare_errors
from rokad.core.fields import Note
from rokad.core.pagination import PageQuery
from rokad.core.runtime import RuntimeDependency
from rokad.core.schemas import Page
from rokad.members import membership, queries, service
from rokad.members.errors import (
    EmailTakenError,
    LastAdminError,
    MemberAlreadyJoinedError,
    MemberDeactivatedError,
    MemberErasedError,
    MemberHasRecordsError,
    MemberLimitError,
    OwnEmailChangeError,
    TooManyInvitesError,
)
from rokad.members.schemas import (
    MemberCreate,
    MemberDetailResponse,
    MemberResponse,
    MembershipUpdate,
    MemberUpdate,
)

router = APIRouter(tags=["members"])

CHANGE_ERRORS = (*ADMIN_ERRORS, NotFoundError, MemberErasedError)


@router.get("/members", responses=declare_errors(*ADMIN_ERRORS))
async def list_members(
    context: AdminContext,
    page: PageQuery,
    role: Role | None = None,
    search: Annotated[Note | None, Query()] = None,
) -> Page[MemberResponse]:
    """Joined members, then invited, then deactivated; lowest balance first within each.

    `search` matches the names that contain each of its words.
    """
    return await queries.list_members(context, role, search, page)


@router.post(
    "/members",
    status_code=201,
    responses=declare_errors(
        *ADMIN_ERRORS,
        PlanExpiredError,
        IdConflictError,
        EmailTakenError,
        MemberLimitError,
        TooManyInvitesError,
    ),
)
async def create_member(context: AdminContext, body: MemberCreate) -> MemberDetailResponse:
    """Adds a member and e-mails them an invite."""
    await service.create_member(context, body)
    return await queries.get_member(context, body.id)


@router.get("/members/{member_id}", responses=declare_errors(*MEMBER_ERRORS, NotFoundError))
async def get_member(context: MemberContext, member_id: UUID) -> MemberDetailResponse:
    return await queries.get_member(context, member_id)


@router.patch(
    "/members/{member_id}",
    responses=declare_errors(
        *CHANGE_ERRORS, EmailTakenError, OwnEmailChangeError, LastAdminError, TooManyInvitesError
    ),
)
async def update_member(
    context: AdminContext, member_id: UUID, body: MemberUpdate
) -> MemberDetailResponse:
    """A new `email` revokes the old account's access. Reactivation cancels a deletion request."""
    await service.update_member(context, member_id, body)
    return await queries.get_member(context, member_id)


@router.delete(
    "/members/{member_id}",
    status_code=204,
    responses=declare_errors(*CHANGE_ERRORS, MemberHasRecordsError, LastAdminError),
)
async def delete_member(context: AdminContext, member_id: UUID) -> None:
    await service.delete_member(context, member_id)


@router.post(
    "/members/{member_id}/invite",
    status_code=204,
    responses=declare_errors(
        *CHANGE_ERRORS, MemberAlreadyJoinedError, MemberDeactivatedError, TooManyInvitesError
    ),
)
async def resend_invite(context: AdminContext, member_id: UUID) -> None:
    await service.resend_invite(context, member_id)


@router.patch("/membership", status_code=204, responses=declare_errors(*MEMBER_ERRORS))
async def update_membership(
    runtime: RuntimeDependency, actor: MemberActor, body: MembershipUpdate
) -> None:
    await membership.update_membership(runtime, actor, body)
