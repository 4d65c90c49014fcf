import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from rokad.core.enums import Category, ExpenseAction, ExpenseStatus
from rokad.core.fields import CalendarDate, Note, Reason
from rokad.core.money import ExpenseAmount, Money
from rokad.core.schemas import RequestBody
from rokad.photos.schemas import PhotoResponse

MAX_ATTACHED_PHOTOS = 3
MAX_BULK_APPROVALS = 100

PhotoIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_ATTACHED_PHOTOS),
    AfterValidator(lambda photo_ids: list(dict.fromkeys(photo_ids))),
]


class ExpenseSort(StrEnum):
    NEWEST_DATE = "newest_date"
    OLDEST_SUBMISSION = "oldest_submission"


class ExpenseFields(RequestBody):
    amount: ExpenseAmount
    category: Category
    date: CalendarDate
    note: Note = ""
    site_id: UUID | None = None


class ExpenseCreate(ExpenseFields):
    id: UUID


class ExpenseSubmission(RequestBody):
    photo_ids: PhotoIds


class ExpenseVersion(RequestBody):
    """The version that the user saw. A stale one gets 409."""

    version: Annotated[int, Field(strict=True, ge=0, lt=2**31)]


class ExpenseUpdate(ExpenseFields, ExpenseVersion):
    photo_ids: PhotoIds


class ExpenseRejection(ExpenseVersion):
    reason: Reason


class BulkApprovalItem(ExpenseVersion):
    id: UUID


class BulkApproval(RequestBody):
    items: Annotated[list[BulkApprovalItem], Field(min_length=1, max_length=MAX_BULK_APPROVALS)]


class BulkApprovalOutcome(StrEnum):
    APPROVED = "approved"
    VERSION_CONFLICT = "version_conflict"
    POSSIBLE_DUPLICATE = "possible_duplicate"
    NOT_PENDING = "not_pending"
    NOT_FOUND = "not_found"


class BulkApprovalResult(BaseModel):
    id: UUID
    outcome: BulkApprovalOutcome


class BulkApprovalResponse(BaseModel):
    items: list[BulkApprovalResult]


class ExpenseRecord(BaseModel):
    """The expense's own columns."""

    id: UUID
    member_id: UUID
    amount: Money
    category: Category
    date: dt.date
    note: str
    site_id: UUID | None
    status: ExpenseStatus
    reject_reason: str | None
    version: int


class ExpenseDraftResponse(ExpenseRecord):
    stored_photo_ids: list[UUID]


class ExpenseWriteResponse(ExpenseRecord):
    photos: list[PhotoResponse]
    reviewed_by: UUID | None
    reviewed_at: dt.datetime | None
    created_at: dt.datetime
    updated_at: dt.datetime


class ExpenseListItem(ExpenseRecord):
    """`cover_photo_id` is null after the member's data has been erased."""

    member_name: str
    site_name: str | None
    cover_photo_id: UUID | None
    is_possible_duplicate: bool


class DuplicateResponse(BaseModel):
    id: UUID
    match: Literal["photo", "amount_and_date"]
    member_name: str
    amount: Money
    date: dt.date
    status: ExpenseStatus


class ExpenseDetailResponse(ExpenseWriteResponse):
    member_name: str
    member_balance: Money
    is_member_erased: bool
    site_name: str | None
    edit_count: int
    duplicates: list[DuplicateResponse]


class ExpenseChange(BaseModel):
    """Values are in their JSON form; `site` holds names and `photos` holds counts."""

    field: Literal["amount", "category", "date", "note", "site", "photos"]
    before: str | None
    after: str | None


class ExpenseEventResponse(BaseModel):
    id: UUID
    action: ExpenseAction
    actor_name: str
    version: int
    reason: str | None
    changes: list[ExpenseChange]
    created_at: dt.datetime
