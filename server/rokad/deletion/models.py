import datetime as dt
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    tenant_foreign_key,
    text_column,
    timestamp_column,
)
from rokad.core.enums import DeletionStatus

DELETION_PERIOD = dt.timedelta(days=30)


class DeletionRequest(SQLModel, table=True):
    """`org_id` and `member_id` are null for an account with no membership or a deleted business."""

    __tablename__ = "deletion_request"
    __table_args__ = (
        tenant_foreign_key("member_id", "member"),
        Index(
            "deletion_request_member_idx",
            "org_id",
            "member_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(
            "deletion_request_account_idx",
            "account_id",
            unique=True,
            postgresql_where=text("status = 'open' AND member_id IS NULL"),
        ),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID | None = None
    member_id: UUID | None = None
    account_id: str | None = text_column(
        default=None, foreign_key="account.id", ondelete="SET NULL"
    )
    closes_business: bool = False
    status: DeletionStatus = enum_column(DeletionStatus, default=DeletionStatus.OPEN)
    requested_at: dt.datetime = timestamp_column()
    completed_at: dt.datetime | None = timestamp_column(default=None)

    @property
    def due_at(self) -> dt.datetime:
        return self.requested_at + DELETION_PERIOD
