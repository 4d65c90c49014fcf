import datetime as dt
from uuid import UUID

from pydantic import BaseModel

from rokad.core.enums import CashKind
from rokad.core.fields import CalendarDate, Note, Reason
from rokad.core.money import CashAmount, Money, MoneyInput
from rokad.core.schemas import RequestBody


class CashReturnCreate(RequestBody):
    id: UUID
    member_id: UUID
    amount: CashAmount
    date: CalendarDate
    note: Note = ""


class CashAssignmentCreate(CashReturnCreate):
    cash_request_id: UUID | None = None


class CashCorrectionCreate(RequestBody):
    """`amount` is the new unsigned total; 0 cancels the original."""

    id: UUID
    amount: MoneyInput
    expected_amount: MoneyInput
    reason: Reason


class CashAssignmentResponse(BaseModel):
    """An assignment or return. `amount` is its unsigned total after all corrections."""

    id: UUID
    member_id: UUID
    member_name: str
    kind: CashKind
    amount: Money
    original_amount: Money
    date: dt.date
    note: str
    confirmed_at: dt.datetime | None
    created_at: dt.datetime


class CashCorrectionResponse(BaseModel):
    id: UUID
    previous_amount: Money
    amount: Money
    reason: str
    created_by_name: str
    created_at: dt.datetime


class CashAssignmentDetailResponse(CashAssignmentResponse):
    created_by: UUID
    created_by_name: str
    member_balance: Money
    corrections: list[CashCorrectionResponse]


class CashConfirmation(RequestBody):
    """The total that the employee saw, so that they never confirm an unseen correction."""

    expected_amount: MoneyInput
