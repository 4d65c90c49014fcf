import datetime as dt
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from rokad.core.columns import enum_column, text_column, timestamp_column
from rokad.core.enums import Store


class Subscription(SQLModel, table=True):
    """A store purchase, as of `checked_at`. Its primary key binds it to one business."""

    __table_args__ = (
        Index("subscription_org_idx", "org_id"),
        Index("subscription_replaced_idx", "replaced_purchase_id"),
    )

    store: Store = enum_column(Store, primary_key=True)
    purchase_id: str = text_column(primary_key=True)
    org_id: UUID = Field(foreign_key="organization.id", ondelete="CASCADE")
    product_id: str = text_column()
    expires_at: dt.datetime = timestamp_column()
    is_revoked: bool = False
    replaced_purchase_id: str | None = text_column(default=None)
    needs_acknowledgement: bool = False
    checked_at: dt.datetime = timestamp_column()
