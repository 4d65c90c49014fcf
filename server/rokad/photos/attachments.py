"""Which of an expense's stored photos are attached to it, and in what order."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, delete, func, select, update
from sqlmodel import col

from rokad.core.context import TenantContext
from rokad.core.database import run_after_commit
from rokad.core.errors import InvalidFieldError
from rokad.core.queries import AnyRow, execute_statement, fetch_rows
from rokad.photos.models import ReceiptPhoto
from rokad.photos.schemas import PhotoResponse

PHOTO_COLUMNS = (
    col(ReceiptPhoto.id),
    col(ReceiptPhoto.blob_path),
    col(ReceiptPhoto.thumbnail_path),
    col(ReceiptPhoto.width),
    col(ReceiptPhoto.height),
    col(ReceiptPhoto.position),
    col(ReceiptPhoto.updated_at),
)
BELONGS_TO_EXPENSE = col(ReceiptPhoto.expense_id) == bindparam("parent_id")
SELECT_PHOTOS = (
    select(*PHOTO_COLUMNS)
    .where(BELONGS_TO_EXPENSE)
    .order_by(col(ReceiptPhoto.position), col(ReceiptPhoto.updated_at))
)
# array_position counts from 1, and is null for a photo that is not in the array.
UPDATE_POSITIONS = (
    update(ReceiptPhoto)
    .where(BELONGS_TO_EXPENSE)
    .values(
        position=func.array_position(bindparam("photo_ids", type_=ARRAY(Uuid)), ReceiptPhoto.id) - 1
    )
    .returning(*PHOTO_COLUMNS)
)
DELETE_PHOTO = delete(ReceiptPhoto).where(col(ReceiptPhoto.id) == bindparam("photo_id"))


async def list_stored_photos(context: TenantContext, expense_id: UUID) -> Sequence[AnyRow]:
    """Lists the attached photos in order, and then the unattached ones, oldest first."""
    return await fetch_rows(context, SELECT_PHOTOS, parent_id=expense_id)


async def list_attached_photos(context: TenantContext, expense_id: UUID) -> list[PhotoResponse]:
    photos = await list_stored_photos(context, expense_id)
    return [PhotoResponse(**photo._asdict()) for photo in photos if photo.position is not None]


async def attach_photos(
    context: TenantContext, expense_id: UUID, photo_ids: list[UUID]
) -> list[PhotoResponse]:
    """Attaches `photo_ids` and deletes the expense's other photos, which frees their slots."""
    rows = await fetch_rows(context, UPDATE_POSITIONS, parent_id=expense_id, photo_ids=photo_ids)
    photos = {photo.id: photo for photo in rows}
    if not photos.keys() >= set(photo_ids):
        raise InvalidFieldError(
            "photo_ids", "unknown_photo", "Each photo must have been uploaded to this expense"
        )
    for photo in rows:
        if photo.position is None:
            await delete_photo(context, photo)
    return [PhotoResponse(**photos[photo_id]._asdict()) for photo_id in photo_ids]


async def delete_photo(context: TenantContext, photo: AnyRow) -> None:
    await execute_statement(context, DELETE_PHOTO, photo_id=photo.id)
    for path in (photo.blob_path, photo.thumbnail_path):
        run_after_commit(context.session, partial(context.runtime.blob_store.delete, path))
