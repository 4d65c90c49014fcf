import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlmodel import Field, SQLModel

from rokad.core.columns import (
    enum_column,
    money_column,
    text_column,
    timestamp_column,
)
from rokad.core.enums import (
    PlanStatus,
)


class Organization(SQLModel, table=True):
    """A business.

    `plan_status` is as of the last billing write or job; requests derive it from the dates.
    `subscription_expires_at` is the later of the store's expiry and `plan_extended_until`, which
    the operator sets. `closing_member_id` is the last admin, once they have requested deletion.
    """

    id: UUID = Field(primary_key=True)
    name: str = text_column()
    currency: str = text_column(default="INR")
    default_threshold: Decimal = money_column()
    plan_status: PlanStatus = enum_column(PlanStatus, default=PlanStatus.TRIAL)
    trial_ends_at: dt.datetime = timestamp_column()
    subscription_expires_at: dt.datetime | None = timestamp_column(default=None)
    plan_extended_until: dt.datetime | None = timestamp_column(default=None)
    closing_member_id: UUID | None = None
    created_at: dt.datetime = timestamp_column()
