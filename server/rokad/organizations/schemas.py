import datetime as dt
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel

from rokad.cash_requests.schemas import CashRequestResponse
from rokad.core.enums import PlanStatus
from rokad.core.fields import BusinessName, Name
from rokad.core.money import Money, MoneyInput
from rokad.core.schemas import RequestBody
from rokad.sites.schemas import SiteResponse


class OrganizationCreate(RequestBody):
    """`admin_name` defaults to the local part of the creator's e-mail address."""

    id: UUID
    name: BusinessName
    default_threshold: MoneyInput = Decimal(500)
    admin_name: Name | None = None


class OrganizationUpdate(RequestBody):
    name: BusinessName | None = None
    default_threshold: MoneyInput | None = None


class OrganizationResponse(BaseModel):
    id: UUID
    name: str
    currency: str
    default_threshold: Money
    plan_status: PlanStatus
    trial_ends_at: dt.datetime
    trial_days_remaining: int
    subscription_expires_at: dt.datetime | None
    is_closing: bool


class AdminDashboardResponse(BaseModel):
    """`total_cash_out` equals `held_total` minus `owed_total`."""

    total_cash_out: Money
    held_total: Money
    owed_total: Money
    employee_count: int
    pending_count: int
    pending_total: Money
    oldest_pending_date: dt.date | None
    unread_count: int


class EmployeeDashboardResponse(BaseModel):
    """Includes the active sites, which the expense form needs offline.

    `recent_expense_ids` lists the latest submissions that `balance` already counts, so the
    app does not subtract a draft again when the response to its submit request was lost.
    """

    balance: Money
    recent_expense_ids: list[UUID]
    effective_threshold: Money
    is_low_balance: bool
    month_start: dt.date
    month_assigned_total: Money
    month_expense_total: Money
    open_cash_request: CashRequestResponse | None
    unread_count: int
    sites: list[SiteResponse]
