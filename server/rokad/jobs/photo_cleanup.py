"""Removes the drafts, unattached photos and files that interrupted submissions leave behind."""

import datetime as dt
from uuid import UUID

from sqlmodel import col, delete, exists, select

from rokad.core.enums import ExpenseStatus
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.expenses.models import Expense
from rokad.organizations.models import Organization
from rokad.photos.models import ReceiptPhoto

RETENTION_PERIOD = dt.timedelta(days=7)


async def clean_up_photos(runtime: Runtime) -> None:
    cutoff = runtime.clock.now() - RETENTION_PERIOD
    drafts = select(Expense.id).where(
        Expense.status == ExpenseStatus.DRAFT_LOCAL, Expense.updated_at < cutoff
    )
    with_unattached_photos = select(ReceiptPhoto.expense_id).where(
        col(ReceiptPhoto.position).is_(None), ReceiptPhoto.updated_at < cutoff
    )
    async with open_owner_session(runtime.database) as session:
        expense_ids = {*await session.exec(drafts), *await session.exec(with_unattached_photos)}
        org_ids = (await session.exec(select(Organization.id))).all()
    for expense_id in expense_ids:
        await _delete_abandoned_rows(runtime, expense_id, cutoff)
    # Only known businesses' directories, so that a wrong DATABASE_URL cannot empty the store.
    for org_id in org_ids:
        await _delete_unreferenced_files(runtime, org_id, cutoff)


async def _delete_abandoned_rows(runtime: Runtime, expense_id: UUID, cutoff: dt.datetime) -> None:
    """Uploads, submissions and edits lock the expense too, so none overlaps with this."""
    async with open_owner_session(runtime.database) as session:
        expense = await session.get(Expense, expense_id, with_for_update={"skip_locked": True})
        if expense is None or expense.updated_at >= cutoff:
            return
        has_recent_photo = exists().where(
            col(ReceiptPhoto.expense_id) == expense_id, col(ReceiptPhoto.updated_at) >= cutoff
        )
        if await session.scalar(select(has_recent_photo)):
            return
        if expense.status is ExpenseStatus.DRAFT_LOCAL:
            await session.delete(expense)
        else:
            await session.exec(delete(ReceiptPhoto).filter_by(expense_id=expense_id, position=None))


async def _delete_unreferenced_files(runtime: Runtime, org_id: UUID, cutoff: dt.datetime) -> None:
    # An upload writes its files before its row commits; the cutoff spares them.
    blobs = await runtime.blob_store.list_blobs(str(org_id))
    async with open_owner_session(runtime.database) as session:
        photos = await session.exec(
            select(ReceiptPhoto.blob_path, ReceiptPhoto.thumbnail_path).filter_by(org_id=org_id)
        )
        referenced_paths = {path for photo in photos for path in photo}
    for blob in blobs:
        if blob.modified_at < cutoff and blob.path not in referenced_paths:
            await runtime.blob_store.delete(blob.path)
