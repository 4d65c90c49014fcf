import datetime as dt
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    money_column,
    tenant_foreign_key,
    text_column,
    timestamp_column,
)
from rokad.core.enums import Category, ExpenseAction, ExpenseStatus


class Expense(SQLModel, table=True):
    """`submitted_at` is the first submission, and null while the expense is a draft."""

    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        tenant_foreign_key("member_id", "member"),
        tenant_foreign_key("reviewed_by", "member"),
        tenant_foreign_key("site_id", "site"),
        Index(
            "expense_date_idx",
            "org_id",
            "date",
            "created_at",
            "id",
            postgresql_include=["member_id", "status", "category", "site_id", "amount"],
        ),
        Index(
            "expense_member_date_idx",
            "org_id",
            "member_id",
            "date",
            "created_at",
            "id",
            postgresql_include=["status", "category", "site_id", "amount"],
        ),
        Index(
            "expense_status_date_idx",
            "org_id",
            "status",
            "date",
            "created_at",
            "id",
            postgresql_include=["member_id", "amount"],
        ),
        Index(
            "expense_site_date_idx",
            "org_id",
            "site_id",
            "date",
            "created_at",
            "id",
            postgresql_where=text("site_id IS NOT NULL"),
        ),
        Index("expense_category_date_idx", "org_id", "category", "date", "created_at", "id"),
        Index("expense_queue_idx", "org_id", "status", "submitted_at", "id"),
        Index("expense_member_queue_idx", "org_id", "member_id", "submitted_at", "id"),
        Index(
            "expense_member_pending_idx",
            "org_id",
            "member_id",
            postgresql_include=["status", "date", "amount"],
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "expense_reviewer_idx",
            "org_id",
            "reviewed_by",
            postgresql_where=text("reviewed_by IS NOT NULL"),
        ),
        Index("expense_draft_idx", "updated_at", postgresql_where=text("status = 'draft_local'")),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID
    member_id: UUID
    amount: Decimal = money_column()
    category: Category = enum_column(Category)
    date: dt.date
    note: str = text_column(default="")
    site_id: UUID | None = None
    status: ExpenseStatus = enum_column(ExpenseStatus, default=ExpenseStatus.DRAFT_LOCAL)
    version: int = 0
    reject_reason: str | None = text_column(default=None)
    reviewed_by: UUID | None = None
    reviewed_at: dt.datetime | None = timestamp_column(default=None)
    submitted_at: dt.datetime | None = timestamp_column(default=None)
    created_at: dt.datetime = timestamp_column()
    updated_at: dt.datetime = timestamp_column()


class ExpenseEvent(SQLModel, table=True):
    """One entry of an expense's append-only history. `version` is the version that it produced."""

    __tablename__ = "expense_event"
    __table_args__ = (
        UniqueConstraint("expense_id", "version"),
        tenant_foreign_key("expense_id", "expense", ondelete="CASCADE"),
        tenant_foreign_key("actor_member_id", "member"),
        Index("expense_event_actor_idx", "org_id", "actor_member_id"),
    )

    id: UUID = Field(primary_key=True, default_factory=uuid4)
    org_id: UUID
    expense_id: UUID
    version: int
    action: ExpenseAction = enum_column(ExpenseAction)
    actor_member_id: UUID
    actor_name: str = text_column()
    reason: str | None = text_column(default=None)
    changes: list[dict[str, str | None]] = Field(sa_type=JSONB, default_factory=list)
    created_at: dt.datetime = timestamp_column()
