import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    money_column,
    tenant_foreign_key,
    text_column,
    timestamp_column,
)
from rokad.core.enums import CashKind

BALANCE_SIGNS = {CashKind.ASSIGNMENT: 1, CashKind.RETURN: -1}


class CashAssignment(SQLModel, table=True):
    """An append-only cash row. `amount` is signed: it is what the row adds to the balance.

    An original has `revision` 0. Its corrections have revisions 1, 2, ..., its id in
    `original_id`, its kind and date, the difference in `amount` and the reason in `note`.
    """

    __tablename__ = "cash_assignment"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        UniqueConstraint("original_id", "revision"),
        tenant_foreign_key("member_id", "member"),
        tenant_foreign_key("created_by", "member"),
        tenant_foreign_key("original_id", "cash_assignment"),
        Index(
            "cash_assignment_date_idx",
            "org_id",
            "date",
            "created_at",
            "id",
            postgresql_include=["member_id", "kind", "amount"],
        ),
        Index(
            "cash_assignment_member_date_idx",
            "org_id",
            "member_id",
            "date",
            "created_at",
            "id",
            postgresql_include=["kind", "amount"],
        ),
        Index("cash_assignment_creator_idx", "org_id", "created_by"),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID
    member_id: UUID
    kind: CashKind = enum_column(CashKind)
    amount: Decimal = money_column()
    date: dt.date
    note: str = text_column(default="")
    original_id: UUID | None = None
    revision: int = 0
    created_by: UUID
    created_by_name: str = text_column()
    created_at: dt.datetime = timestamp_column()


class CashReceipt(SQLModel, table=True):
    """The employee's confirmation of one revision, so a later correction voids it."""

    __tablename__ = "cash_receipt"
    __table_args__ = (
        tenant_foreign_key("cash_assignment_id", "cash_assignment", ondelete="CASCADE"),
    )

    cash_assignment_id: UUID = Field(primary_key=True)
    revision: int = Field(primary_key=True)
    org_id: UUID
    confirmed_at: dt.datetime = timestamp_column()
