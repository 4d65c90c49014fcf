"""Removes a person's or a business's data, within the caller's transaction.

Files are deleted before the commit: a failure then leaves the request open for another attempt,
and never a completed request with files left behind.
"""

import datetime as dt
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, cast
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlmodel import SQLModel, col, delete, exists, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.auth.models import Account, SignInCode
from rokad.cash.models import CashAssignment
from rokad.cash_requests.models import CashRequest
from rokad.core.enums import CashRequestStatus, ExpenseStatus
from rokad.deletion.models import DeletionRequest
from rokad.expenses.models import Expense, ExpenseEvent
from rokad.gateways.blob_store import BlobStore
from rokad.members.models import Invite, Member
from rokad.notifications.models import DeviceToken, Notification
from rokad.organizations.models import Organization
from rokad.photos.models import ReceiptPhoto

ERASED_MEMBER_NAME = "Former employee"
CHANGES_WITHOUT_NOTES = func.jsonb_path_query_array(
    ExpenseEvent.changes, cast('$[*] ? (@.field != "note")', JSONPATH)
)


async def erase_member(
    session: AsyncSession, blob_store: BlobStore, member: Member, now: dt.datetime
) -> None:
    """Keeps the amounts, dates, categories and statuses, so that no total changes."""
    await _erase_photos(session, blob_store, member)
    await _erase_expense_text(session, member)
    await _erase_cash_text(session, member, now)
    await _erase_messages(session, member)
    member.name = ERASED_MEMBER_NAME
    member.email = member.phone = member.user_id = None
    member.active = False
    member.erased_at = now


async def erase_business(session: AsyncSession, blob_store: BlobStore, org_id: UUID) -> None:
    # Every other table of the business cascades from these.
    for model in (CashRequest, CashAssignment, Expense, DeletionRequest, Member):
        await session.exec(delete(model).filter_by(org_id=org_id))
    await session.exec(delete(Organization).filter_by(id=org_id))
    for blob in await blob_store.list_blobs(str(org_id)):
        await blob_store.delete(blob.path)


async def erase_account_if_unused(session: AsyncSession, account_id: str) -> bool:
    """Returns False, and changes nothing, if the account still has a membership."""
    account = await session.get_one(Account, account_id, with_for_update=True)
    if await session.scalar(select(exists().where(col(Member.user_id) == account_id))):
        return False
    await session.exec(delete(SignInCode).filter_by(email=account.email))
    await session.exec(delete(Invite).filter_by(email=account.email, member_id=None))
    await session.exec(delete(Account).filter_by(id=account_id))
    return True


async def _erase_photos(session: AsyncSession, blob_store: BlobStore, member: Member) -> None:
    expenses = select(Expense.id).filter_by(org_id=member.org_id, member_id=member.id)
    # The lock waits for an upload in progress, whose row the deletion would otherwise miss.
    expense_ids = (await session.exec(expenses.with_for_update())).all()
    photos = await session.exec(
        delete(ReceiptPhoto)
        .where(col(ReceiptPhoto.expense_id).in_(expenses))
        .returning(col(ReceiptPhoto.blob_path), col(ReceiptPhoto.thumbnail_path))
    )
    paths = {path for photo in photos for path in photo}
    # An interrupted upload leaves a file that no row refers to.
    for expense_id in expense_ids:
        blobs = await blob_store.list_blobs(f"{member.org_id}/{expense_id}")
        paths.update(blob.path for blob in blobs)
    for path in paths:
        await blob_store.delete(path)


async def _erase_expense_text(session: AsyncSession, member: Member) -> None:
    expenses = select(Expense.id).filter_by(org_id=member.org_id, member_id=member.id)
    is_own_expense = col(Expense.id).in_(expenses)
    await session.exec(
        delete(Expense).where(is_own_expense, col(Expense.status) == ExpenseStatus.DRAFT_LOCAL)
    )
    update_rows = partial(_update_rows, session, member.org_id)
    await update_rows(Expense, is_own_expense, note="", reject_reason=None)
    await update_rows(Expense, col(Expense.reviewed_by) == member.id, reject_reason=None)
    await update_rows(
        ExpenseEvent,
        col(ExpenseEvent.expense_id).in_(expenses),
        reason=None,
        changes=CHANGES_WITHOUT_NOTES,
    )
    await update_rows(
        ExpenseEvent,
        col(ExpenseEvent.actor_member_id) == member.id,
        actor_name=ERASED_MEMBER_NAME,
        reason=None,
    )


async def _erase_cash_text(session: AsyncSession, member: Member, now: dt.datetime) -> None:
    update_rows = partial(_update_rows, session, member.org_id)
    await update_rows(CashAssignment, col(CashAssignment.member_id) == member.id, note="")
    await update_rows(
        CashAssignment,
        col(CashAssignment.created_by) == member.id,
        created_by_name=ERASED_MEMBER_NAME,
        note="",
    )
    is_own_request = col(CashRequest.member_id) == member.id
    await update_rows(CashRequest, is_own_request, note="")
    await update_rows(
        CashRequest,
        is_own_request & (col(CashRequest.status) == CashRequestStatus.OPEN),
        status=CashRequestStatus.CANCELLED,
        closed_at=now,
    )


async def _erase_messages(session: AsyncSession, member: Member) -> None:
    await session.exec(delete(DeviceToken).filter_by(member_id=member.id))
    await session.exec(delete(Invite).filter_by(member_id=member.id))
    await session.exec(delete(Invite).filter_by(org_id=member.org_id, email=member.email))
    await session.exec(
        delete(Notification).filter_by(org_id=member.org_id, recipient_member_id=member.id)
    )
    update_rows = partial(_update_rows, session, member.org_id)
    await update_rows(
        Notification,
        col(Notification.member_id) == member.id,
        member_name=ERASED_MEMBER_NAME,
        reason=None,
    )
    await update_rows(
        Notification,
        col(Notification.actor_member_id) == member.id,
        actor_name=ERASED_MEMBER_NAME,
        reason=None,
    )
    await update_rows(
        Invite, col(Invite.sender_account_id) == member.user_id, sender_name=ERASED_MEMBER_NAME
    )


async def _update_rows(
    session: AsyncSession,
    org_id: UUID,
    model: type[SQLModel],
    condition: ColumnElement[bool],
    **values: Any,
) -> None:
    await session.exec(update(model).filter_by(org_id=org_id).where(condition).values(**values))
