import datetime as dt
from uuid import UUID

from pydantic import BaseModel, Field

from rokad.core.enums import Category, ExpenseStatus
from rokad.core.fields import CalendarDate
from rokad.core.money import Money


class RangeQuery(BaseModel):
    from_date: CalendarDate = Field(alias="from")
    to_date: CalendarDate = Field(alias="to")


class StatementQuery(RangeQuery):
    member_id: UUID | None = Field(default=None, alias="member")


class ReportQuery(StatementQuery):
    site_id: UUID | None = Field(default=None, alias="site")
    statuses: list[ExpenseStatus] | None = Field(default=None, alias="status")


class GroupTotal(BaseModel):
    """`total` sums pending and approved expenses; `excluded_total` sums the other statuses."""

    total: Money
    excluded_total: Money
    count: int


class CategoryTotal(GroupTotal):
    category: Category


class MemberTotal(GroupTotal):
    member_id: UUID
    member_name: str


class SiteTotal(GroupTotal):
    site_id: UUID
    site_name: str


class StatusTotal(BaseModel):
    status: ExpenseStatus
    total: Money
    count: int


class ReportResponse(BaseModel):
    """`expense_total` is "Spent": pending plus approved. Groups are largest first."""

    expense_total: Money
    expense_count: int
    by_category: list[CategoryTotal]
    by_member: list[MemberTotal]
    by_site: list[SiteTotal]
    by_status: list[StatusTotal]


class StatementLine(BaseModel):
    member_id: UUID
    member_name: str
    opening_balance: Money
    assigned_total: Money
    returned_total: Money
    expense_total: Money
    closing_balance: Money


class StatementResponse(BaseModel):
    items: list[StatementLine]


class DailyTotal(BaseModel):
    date: dt.date
    assigned_total: Money
    returned_total: Money
    expense_total: Money


class CalendarResponse(BaseModel):
    """Lists only the days that have records."""

    items: list[DailyTotal]
