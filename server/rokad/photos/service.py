"""Stores and serves photos. No database connection is held during decoding or file access."""

import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlmodel import col

from rokad.auth.dependencies import open_tenant_context
from rokad.core.context import Actor, TenantContext
from rokad.core.enums import ExpenseStatus
from rokad.core.errors import DomainError, IdConflictError
from rokad.core.idempotency import insert_if_absent
from rokad.core.queries import AnyRow, execute_statement, fetch_row
from rokad.core.runtime import Runtime
from rokad.expenses.errors import InvalidStatusError
from rokad.expenses.records import EDITABLE_STATUSES, SELECT_EXPENSE, fetch_expense
from rokad.gateways.blob_store import BlobNotFoundError
from rokad.members.balance import lock_member
from rokad.photos.attachments import PHOTO_COLUMNS, delete_photo, list_stored_photos
from rokad.photos.errors import PhotoLimitError, PhotoNotFoundError
from rokad.photos.models import ReceiptPhoto
from rokad.photos.processing import process_photo
from rokad.photos.schemas import PhotoResponse, PhotoSize

MAX_STORED_PHOTOS = 10
# At the limit, an upload that has stayed unattached for this long gives way to a new one.
ABANDONED_UPLOAD_AGE = dt.timedelta(minutes=10)

SELECT_PHOTO = select(*PHOTO_COLUMNS).where(col(ReceiptPhoto.id) == bindparam("photo_id"))
LOCK_EXPENSE = SELECT_EXPENSE.with_for_update(key_share=True)


async def store_photo(
    runtime: Runtime, actor: Actor, expense_id: UUID, photo_id: UUID, upload: bytes
) -> PhotoResponse:
    """A repeat of `photo_id` returns the stored photo."""
    async with open_tenant_context(runtime, actor) as context:
        stored_photo = await _check_upload(context, expense_id, photo_id)
    if stored_photo:
        return stored_photo

    photo = await _write_files(runtime, actor, expense_id, photo_id, upload)
    try:
        async with open_tenant_context(runtime, actor) as context:
            stored_photo = await _insert_photo(context, photo)
    # After any other error the row may have been committed, so its files must stay.
    except DomainError:
        await _delete_files(runtime, photo)
        raise
    if stored_photo.blob_path != photo.blob_path:
        await _delete_files(runtime, photo)
    return stored_photo


async def read_photo(runtime: Runtime, actor: Actor, photo_id: UUID, size: PhotoSize) -> bytes:
    async with open_tenant_context(runtime, actor) as context:
        photo = await fetch_row(context, SELECT_PHOTO, photo_id=photo_id)
    if photo is None:
        raise PhotoNotFoundError
    try:
        return await runtime.blob_store.read(
            photo.thumbnail_path if size is PhotoSize.THUMBNAIL else photo.blob_path
        )
    except BlobNotFoundError as error:
        raise PhotoNotFoundError from error


async def _check_upload(
    context: TenantContext, expense_id: UUID, photo_id: UUID
) -> PhotoResponse | None:
    """Returns the photo if it is already stored. Otherwise ensures that it can be stored."""
    expense = await fetch_expense(context, expense_id)
    photos = await list_stored_photos(context, expense_id)
    for photo in photos:
        if photo.id == photo_id:
            return PhotoResponse(**photo._asdict())
    if expense.status not in (ExpenseStatus.DRAFT_LOCAL, *EDITABLE_STATUSES):
        raise InvalidStatusError(f"Photos cannot be added in status {expense.status}.")
    if len(photos) >= MAX_STORED_PHOTOS and not any(
        _is_abandoned(context, photo) for photo in photos
    ):
        raise PhotoLimitError
    return None


def _is_abandoned(context: TenantContext, photo: AnyRow) -> bool:
    age: dt.timedelta = context.runtime.clock.now() - photo.updated_at
    return photo.position is None and age >= ABANDONED_UPLOAD_AGE


async def _write_files(
    runtime: Runtime, actor: Actor, expense_id: UUID, photo_id: UUID, upload: bytes
) -> ReceiptPhoto:
    processed = await process_photo(upload)
    # The name is not `photo_id`: the client chooses that, and could overwrite a stored file.
    path_stem = f"{actor.org_id}/{expense_id}/{uuid4()}"
    photo = ReceiptPhoto(
        id=photo_id,
        org_id=actor.org_id,
        expense_id=expense_id,
        blob_path=f"{path_stem}.jpg",
        thumbnail_path=f"{path_stem}.thumbnail.jpg",
        width=processed.width,
        height=processed.height,
        content_hash=processed.content_hash,
        updated_at=runtime.clock.now(),
    )
    await runtime.blob_store.write(photo.blob_path, processed.content)
    await runtime.blob_store.write(photo.thumbnail_path, processed.thumbnail)
    return photo


async def _insert_photo(context: TenantContext, photo: ReceiptPhoto) -> PhotoResponse:
    """Repeats the checks under the locks, because the expense may have changed meanwhile."""
    await lock_member(context, context.actor.member_id)
    await execute_statement(context, LOCK_EXPENSE, expense_id=photo.expense_id)
    if stored_photo := await _check_upload(context, photo.expense_id, photo.id):
        return stored_photo
    photos = await list_stored_photos(context, photo.expense_id)
    if len(photos) >= MAX_STORED_PHOTOS:
        await delete_photo(context, next(row for row in photos if _is_abandoned(context, row)))
    if not await insert_if_absent(context.session, photo):
        raise IdConflictError
    return PhotoResponse.model_validate(photo, from_attributes=True)


async def _delete_files(runtime: Runtime, photo: ReceiptPhoto) -> None:
    await runtime.blob_store.delete(photo.blob_path)
    await runtime.blob_store.delete(photo.thumbnail_path)
