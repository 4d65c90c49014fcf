import datetime as dt
from uuid import UUID

from pydantic import BaseModel

from rokad.core.enums import CashRequestStatus
from rokad.core.fields import Note
from rokad.core.money import CashAmount, Money
from rokad.core.schemas import RequestBody


class CashRequestCreate(RequestBody):
    id: UUID
    amount: CashAmount
    note: Note = ""


class CashRequestResponse(BaseModel):
    id: UUID
    member_id: UUID
    amount: Money
    note: str
    status: CashRequestStatus
    created_at: dt.datetime
