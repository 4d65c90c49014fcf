import datetime as dt
from uuid import UUID

from pydantic import BaseModel

from rokad.core.enums import DeletionStatus
from rokad.core.fields import BusinessName
from rokad.core.schemas import RequestBody


class DeletionRequestCreate(RequestBody):
    """The last admin's request closes the business, and must repeat its name."""

    id: UUID
    business_name: BusinessName | None = None


class DeletionRequestResponse(BaseModel):
    id: UUID
    member_id: UUID | None
    status: DeletionStatus
    closes_business: bool
    requested_at: dt.datetime
    due_at: dt.datetime
