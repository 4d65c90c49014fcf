import datetime as dt
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    money_column,
    text_column,
    timestamp_column,
)
from rokad.core.enums import (
    Language,
    Role,
)


class Member(SQLModel, table=True):
    """A trigger maintains `balance`. `email` is null once the member's data has been erased."""

    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        UniqueConstraint("org_id", "email"),
        UniqueConstraint("user_id", "org_id"),
        Index("member_invited_idx", "email", postgresql_where=text("user_id IS NULL")),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organization.id")
    user_id: str | None = text_column(default=None, foreign_key="account.id")
    email: str | None = text_column()
    name: str = text_column()
    phone: str | None = text_column(default=None)
    role: Role = enum_column(Role)
    threshold: Decimal | None = money_column(default=None)
    active: bool = True
    balance: Decimal = money_column(precision=14, default=Decimal(0))
    email_alerts: bool = True
    last_digest_at: dt.datetime | None = timestamp_column(default=None)
    erased_at: dt.datetime | None = timestamp_column(default=None)
    created_at: dt.datetime = timestamp_column()


class Invite(SQLModel, table=True):
    """An invite e-mail, pending while `next_attempt_at` is set.

    It outlives its member, because the daily limits count these rows.
    """

    __table_args__ = (
        Index("invite_member_idx", "member_id"),
        Index("invite_email_idx", "email", "created_at"),
        Index("invite_sender_idx", "sender_account_id", "created_at"),
        Index(
            "invite_pending_idx",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(primary_key=True, default_factory=uuid4)
    org_id: UUID = Field(foreign_key="organization.id", ondelete="CASCADE")
    member_id: UUID | None = Field(foreign_key="member.id", ondelete="SET NULL")
    email: str = text_column()
    sender_account_id: str = text_column(foreign_key="account.id", ondelete="CASCADE")
    sender_name: str = text_column()
    language: Language = enum_column(Language)
    attempt_count: int = 0
    next_attempt_at: dt.datetime | None = timestamp_column()
    sent_at: dt.datetime | None = timestamp_column(default=None)
    created_at: dt.datetime = timestamp_column()
