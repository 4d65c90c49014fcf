"""The operator's side of deletion requests."""

from dataclasses import dataclass
from uuid import UUID

import aiofiles.os
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.auth.models import Account
from rokad.core.enums import DeletionStatus
from rokad.core.errors import NotFoundError
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.deletion.erasure import erase_account_if_unused, erase_business, erase_member
from rokad.deletion.models import DeletionRequest
from rokad.deletion.service import IS_OPEN
from rokad.gateways.blob_store import BlobStore, BlobStoreError
from rokad.members.admins import lock_member_list
from rokad.members.models import Member
from rokad.organizations.models import Organization

SELECT_OPEN_REQUESTS = (
    select(DeletionRequest, Account.email, Organization.name)
    .outerjoin(Account, col(Account.id) == DeletionRequest.account_id)
    .outerjoin(Organization, col(Organization.id) == DeletionRequest.org_id)
    .where(IS_OPEN)
    .order_by(col(DeletionRequest.requested_at))
)


@dataclass(frozen=True)
class OpenRequest:
    request: DeletionRequest
    email: str | None
    business_name: str | None


async def list_open_requests(runtime: Runtime) -> list[OpenRequest]:
    """Returns the earliest deadline first."""
    async with open_owner_session(runtime.database) as session:
        return [OpenRequest(*row) for row in await session.exec(SELECT_OPEN_REQUESTS)]


async def get_open_request(runtime: Runtime, request_id: UUID) -> OpenRequest:
    async with open_owner_session(runtime.database) as session:
        result = await session.exec(SELECT_OPEN_REQUESTS.where(DeletionRequest.id == request_id))
        row = result.first()
    if row is None:
        raise NotFoundError(f"No open deletion request has the id {request_id}.")
    return OpenRequest(*row)


async def complete_request(runtime: Runtime, request_id: UUID) -> bool:
    """Erases the request's data. Returns whether the account was removed as well."""
    # With an unmounted or mistyped directory, every file would seem to be deleted already.
    photo_directory = runtime.settings.photo_directory
    if not await aiofiles.os.path.isdir(photo_directory):
        raise BlobStoreError(f"PHOTO_DIRECTORY {photo_directory} does not exist.")
    now = runtime.clock.now()
    async with open_owner_session(runtime.database) as session:
        request = await _lock_open_request(session, request_id)
        requests = [request]
        if request.org_id and request.closes_business:
            requests = await _complete_closure(session, runtime.blob_store, request.org_id)
        elif request.member_id:
            member = await session.get_one(Member, request.member_id, with_for_update=True)
            await erase_member(session, runtime.blob_store, member, now)
        account_ids = {item.account_id for item in requests if item.account_id}
        requester_id = request.account_id
        for item in requests:
            item.status = DeletionStatus.DONE
            item.completed_at = now
            item.account_id = None
        removed_ids = {
            account_id
            for account_id in sorted(account_ids)
            if await erase_account_if_unused(session, account_id)
        }
    return requester_id is None or requester_id in removed_ids


async def _lock_open_request(session: AsyncSession, request_id: UUID) -> DeletionRequest:
    is_match = (col(DeletionRequest.id) == request_id) & IS_OPEN
    if org_id := await session.scalar(select(DeletionRequest.org_id).where(is_match)):
        # Reactivation takes this lock, and cancels the request.
        await lock_member_list(session, org_id)
    result = await session.exec(select(DeletionRequest).where(is_match).with_for_update())
    request = result.first()
    if request is None:
        raise NotFoundError(f"Deletion request {request_id} was cancelled or completed.")
    return request


async def _complete_closure(
    session: AsyncSession, blob_store: BlobStore, org_id: UUID
) -> list[DeletionRequest]:
    """Returns the business's open requests, which the closure fulfils and which outlive it."""
    result = await session.exec(select(DeletionRequest).filter_by(org_id=org_id).where(IS_OPEN))
    requests = list(result)
    for request in requests:
        request.org_id = request.member_id = None
        request.status = DeletionStatus.DONE
    await erase_business(session, blob_store, org_id)
    return requests
