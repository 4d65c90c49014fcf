"""Deletion requests. Deactivated members and accounts with no business make them too, so they
are written with the owner session.
"""

import unicodedata
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.auth.dependencies import open_tenant_context
from rokad.auth.errors import NotAMemberError
from rokad.core.context import Actor, Identity, TenantContext
from rokad.core.enums import DeletionStatus, NotificationType
from rokad.core.errors import IdConflictError, InvalidFieldError, NotFoundError
from rokad.core.idempotency import insert_if_absent
from rokad.core.owner_session import open_owner_session
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.runtime import Runtime
from rokad.core.schemas import Page
from rokad.deletion.models import DeletionRequest
from rokad.deletion.schemas import DeletionRequestCreate, DeletionRequestResponse
from rokad.members.admins import is_last_admin, lock_member_list
from rokad.members.balance import lock_member
from rokad.notifications.dispatch import Alert, send_alert
from rokad.organizations.models import Organization

NEWEST_FIRST = Keyset(col(DeletionRequest.requested_at), col(DeletionRequest.id), descending=True)
IS_OPEN = col(DeletionRequest.status) == DeletionStatus.OPEN


async def create_request(
    runtime: Runtime, requester: Actor | Identity, body: DeletionRequestCreate
) -> DeletionRequestResponse:
    """Returns the requester's open request if they already have one."""
    async with open_owner_session(runtime.database) as session:
        if isinstance(requester, Actor):
            request = await _create_member_request(TenantContext(runtime, requester, session), body)
        else:
            request = await _create_account_request(runtime, session, requester, body)
    return _build_response(request)


async def list_requests(
    runtime: Runtime, requester: Actor | Identity, page: PageRequest
) -> Page[DeletionRequestResponse]:
    statement = NEWEST_FIRST.paginate(
        select(DeletionRequest).where(_build_visibility_condition(requester)), page
    )
    if isinstance(requester, Actor):
        async with open_tenant_context(runtime, requester) as context:
            rows = (await context.session.exec(statement)).all()
    else:
        async with open_owner_session(runtime.database) as session:
            rows = (await session.exec(statement)).all()
    requests, next_cursor = NEWEST_FIRST.split_page(rows, page)
    return Page(items=[_build_response(request) for request in requests], next_cursor=next_cursor)


async def cancel_request(runtime: Runtime, identity: Identity, request_id: UUID) -> None:
    """Any other member's request is cancelled by an admin, who reactivates them."""
    statement = select(DeletionRequest).where(
        DeletionRequest.id == request_id,
        DeletionRequest.account_id == identity.account_id,
        col(DeletionRequest.closes_business) | col(DeletionRequest.member_id).is_(None),
        IS_OPEN,
    )
    async with open_owner_session(runtime.database) as session:
        request = (await session.exec(statement.with_for_update())).first()
        if request is None:
            raise NotFoundError("The account has no open request that it can cancel with this id.")
        if request.closes_business:
            await session.exec(
                update(Organization).filter_by(id=request.org_id).values(closing_member_id=None)
            )
        await session.delete(request)


async def _create_account_request(
    runtime: Runtime, session: AsyncSession, identity: Identity, body: DeletionRequestCreate
) -> DeletionRequest:
    request = DeletionRequest(
        id=body.id, account_id=identity.account_id, requested_at=runtime.clock.now()
    )
    await insert_if_absent(session, request)
    stored_request = await _find_open_request(session, identity)
    if stored_request is None:
        raise IdConflictError
    return stored_request


async def _create_member_request(
    context: TenantContext, body: DeletionRequestCreate
) -> DeletionRequest:
    session, actor = context.session, context.actor
    await lock_member_list(session, actor.org_id)
    member = await lock_member(context, actor.member_id)
    if member.user_id != actor.identity.account_id:
        raise NotAMemberError
    if open_request := await _find_open_request(session, actor):
        return open_request
    request = DeletionRequest(
        id=body.id,
        org_id=actor.org_id,
        member_id=actor.member_id,
        account_id=actor.identity.account_id,
        closes_business=await is_last_admin(session, actor.member_id),
        requested_at=context.runtime.clock.now(),
    )
    if not await insert_if_absent(session, request):
        raise IdConflictError
    if request.closes_business:
        await _close_business(context, body.business_name)
    else:
        member.active = False
        await session.flush()
        alert = Alert(NotificationType.DELETION_REQUESTED, member.id, member.id)
        await send_alert(context, alert, to_admins=True)
    return request


async def _close_business(context: TenantContext, typed_name: str | None) -> None:
    organization = await context.session.get_one(Organization, context.actor.org_id)
    if _normalize_name(typed_name or "") != _normalize_name(organization.name):
        raise InvalidFieldError(
            "business_name",
            "business_name_mismatch",
            "The last admin's request closes the business, so it must repeat the business's name",
        )
    organization.closing_member_id = context.actor.member_id


def _normalize_name(name: str) -> str:
    # Hindi keyboards differ in whether they compose a letter with its nukta.
    return unicodedata.normalize("NFKC", name).casefold()


async def _find_open_request(
    session: AsyncSession, requester: Actor | Identity
) -> DeletionRequest | None:
    statement = select(DeletionRequest).where(_build_ownership_condition(requester), IS_OPEN)
    return (await session.exec(statement)).first()


def _build_ownership_condition(requester: Actor | Identity) -> ColumnElement[bool]:
    if isinstance(requester, Actor):
        return and_(
            DeletionRequest.org_id == requester.org_id,
            DeletionRequest.member_id == requester.member_id,
        )
    return and_(
        DeletionRequest.account_id == requester.account_id, col(DeletionRequest.member_id).is_(None)
    )


def _build_visibility_condition(requester: Actor | Identity) -> ColumnElement[bool]:
    if isinstance(requester, Actor) and requester.is_admin and requester.active:
        return col(DeletionRequest.org_id) == requester.org_id
    return _build_ownership_condition(requester)


def _build_response(request: DeletionRequest) -> DeletionRequestResponse:
    return DeletionRequestResponse.model_validate(request, from_attributes=True)
