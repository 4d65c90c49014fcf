import datetime as dt
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    money_column,
    tenant_foreign_key,
    text_column,
    timestamp_column,
)
from rokad.core.enums import (
    Category,
    DevicePlatform,
    NotificationType,
)


class Notification(SQLModel, table=True):
    """`member_id` is the member whom the alert is about; the actor is the one who caused it."""

    __table_args__ = (
        tenant_foreign_key("recipient_member_id", "member", ondelete="CASCADE"),
        tenant_foreign_key("member_id", "member", ondelete="CASCADE"),
        Index("notification_recipient_idx", "org_id", "recipient_member_id", "created_at", "id"),
        Index("notification_member_idx", "org_id", "member_id"),
        Index(
            "notification_unread_idx",
            "org_id",
            "recipient_member_id",
            postgresql_where=text("NOT read"),
        ),
        Index(
            "notification_digest_idx",
            "created_at",
            postgresql_where=text("NOT read AND emailed_at IS NULL"),
        ),
    )

    id: UUID = Field(primary_key=True, default_factory=uuid4)
    org_id: UUID
    recipient_member_id: UUID
    type: NotificationType = enum_column(NotificationType)
    ref_id: UUID
    read: bool = False
    actor_member_id: UUID
    actor_name: str = text_column()
    member_id: UUID
    member_name: str = text_column()
    amount: Decimal | None = money_column(precision=14, default=None)
    category: Category | None = enum_column(Category, default=None)
    reason: str | None = text_column(default=None)
    emailed_at: dt.datetime | None = timestamp_column(default=None)
    created_at: dt.datetime = timestamp_column()


class DeviceToken(SQLModel, table=True):
    """Belongs to a session, so that a phone stops getting a member's alerts at sign-out."""

    __tablename__ = "device_token"
    __table_args__ = (
        UniqueConstraint("member_id", "token"),
        tenant_foreign_key("member_id", "member", ondelete="CASCADE"),
        Index("device_token_session_idx", "session_id"),
        Index("device_token_token_idx", "token"),
    )

    id: UUID = Field(primary_key=True, default_factory=uuid4)
    org_id: UUID
    member_id: UUID
    session_id: UUID = Field(foreign_key="account_session.id", ondelete="CASCADE")
    token: str = text_column()
    platform: DevicePlatform = enum_column(DevicePlatform)
    updated_at: dt.datetime = timestamp_column()
