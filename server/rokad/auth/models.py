import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    text_column,
    timestamp_column,
)
from rokad.core.enums import (
    Language,
)


class Account(SQLModel, table=True):
    """A verified e-mail address. `id` is a UUID, as text like `Member.user_id`."""

    __table_args__ = (UniqueConstraint("email"),)

    id: str = text_column(primary_key=True, default_factory=lambda: str(uuid4()))
    email: str = text_column()
    language: Language = enum_column(Language)
    created_at: dt.datetime = timestamp_column()


class AccountSession(SQLModel, table=True):
    __tablename__ = "account_session"
    __table_args__ = (Index("account_session_account_idx", "account_id"),)

    id: UUID = Field(primary_key=True, default_factory=uuid4)
    account_id: str = text_column(foreign_key="account.id", ondelete="CASCADE")
    created_at: dt.datetime = timestamp_column()
    last_used_at: dt.datetime = timestamp_column()


class SignInCode(SQLModel, table=True):
    """`code_hash` is null once the code is used or replaced. The row stays for the rate limits."""

    __tablename__ = "sign_in_code"
    __table_args__ = (
        Index("sign_in_code_email_idx", "email", "created_at"),
        Index("sign_in_code_client_ip_idx", "client_ip", "created_at"),
    )

    id: UUID = Field(primary_key=True, default_factory=uuid4)
    email: str = text_column()
    code_hash: str | None = text_column(default=None)
    language: Language = enum_column(Language)
    client_ip: str = text_column()
    attempt_count: int = 0
    created_at: dt.datetime = timestamp_column()
