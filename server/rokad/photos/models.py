import datetime as dt
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from rokad.core.columns import tenant_foreign_key, text_column, timestamp_column


class ReceiptPhoto(SQLModel, table=True):
    """`position` orders the attached photos from 0, and is null for an unattached one."""

    __tablename__ = "receipt_photo"
    __table_args__ = (
        tenant_foreign_key("expense_id", "expense", ondelete="CASCADE"),
        Index("receipt_photo_expense_idx", "expense_id", "position"),
        Index("receipt_photo_hash_idx", "org_id", "content_hash"),
        Index(
            "receipt_photo_unattached_idx",
            "updated_at",
            postgresql_where=text('"position" IS NULL'),
        ),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID
    expense_id: UUID
    blob_path: str = text_column()
    thumbnail_path: str = text_column()
    width: int
    height: int
    uploaded: bool = True
    content_hash: str = text_column()
    position: int | None = None
    updated_at: dt.datetime = timestamp_column()
