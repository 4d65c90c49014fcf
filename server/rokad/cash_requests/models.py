import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    money_column,
    tenant_foreign_key,
    text_column,
    timestamp_column,
)
from rokad.core.enums import CashRequestStatus


class CashRequest(SQLModel, table=True):
    __tablename__ = "cash_request"
    __table_args__ = (
        tenant_foreign_key("member_id", "member"),
        tenant_foreign_key("cash_assignment_id", "cash_assignment"),
        Index("cash_request_member_idx", "org_id", "member_id"),
        Index(
            "cash_request_open_idx",
            "org_id",
            "member_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID
    member_id: UUID
    amount: Decimal = money_column()
    note: str = text_column(default="")
    status: CashRequestStatus = enum_column(CashRequestStatus, default=CashRequestStatus.OPEN)
    cash_assignment_id: UUID | None = None
    created_at: dt.datetime = timestamp_column()
    closed_at: dt.datetime | None = timestamp_column(default=None)
