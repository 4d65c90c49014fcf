import datetime as dt
from uuid import UUID

from pydantic import BaseModel

from rokad.cash_requests.schemas import CashRequestResponse
from rokad.core.enums import Role
from rokad.core.fields import Email, Name, Phone
from rokad.core.money import Money, MoneyInput
from rokad.core.schemas import RequestBody


class MemberCreate(RequestBody):
    id: UUID
    name: Name
    email: Email
    phone: Phone | None = None
    threshold: MoneyInput | None = None
    role: Role = Role.EMPLOYEE


class MemberUpdate(RequestBody):
    """An omitted field is unchanged. Null clears `phone` and `threshold`."""

    name: Name | None = None
    email: Email | None = None
    phone: Phone | None = None
    threshold: MoneyInput | None = None
    active: bool | None = None


class MembershipUpdate(RequestBody):
    """The fields that a member may change on their own row."""

    name: Name | None = None
    email_alerts: bool | None = None


class MemberResponse(BaseModel):
    """An erased member has completed deletion: `email` is null and the row is read-only."""

    id: UUID
    name: str
    email: str | None
    phone: str | None
    role: Role
    active: bool
    has_joined: bool
    is_erased: bool
    threshold: Money | None
    effective_threshold: Money
    balance: Money
    is_low_balance: bool
    pending_count: int
    open_cash_request: CashRequestResponse | None
    created_at: dt.datetime


class MemberDetailResponse(MemberResponse):
    has_records: bool
    deletion_due_at: dt.datetime | None
