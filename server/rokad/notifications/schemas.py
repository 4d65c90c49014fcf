import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from rokad.core.enums import Category, DevicePlatform, NotificationType
from rokad.core.fields import OpaqueToken
from rokad.core.money import Money
from rokad.core.schemas import RequestBody


class NotificationResponse(BaseModel):
    """The facts of an alert, which the reader's app puts into words.

    `ref_id` is the expense for `expense_*`; the original cash row for `cash_assigned`,
    `cash_returned` and `cash_corrected`; and otherwise the member. `member_id` is the
    member whom the alert is about. For `low_balance`, `amount` is the new balance.
    """

    id: UUID
    type: NotificationType
    ref_id: UUID
    read: bool
    actor_name: str
    member_id: UUID
    member_name: str
    amount: Money | None
    category: Category | None
    reason: str | None
    created_at: dt.datetime


class NotificationsRead(RequestBody):
    """Omit `ids` to mark all of the member's notifications."""

    ids: Annotated[list[UUID], Field(max_length=100)] | None = None


class UnreadCountResponse(BaseModel):
    unread_count: int


class DeviceRegistration(RequestBody):
    token: OpaqueToken
    platform: DevicePlatform


class SocketCredentials(RequestBody):
    """The client's first WebSocket message."""

    token: str
    organization_id: UUID | None = None


class NotificationMessage(BaseModel):
    event: Literal["notification"] = "notification"
    notification: NotificationResponse
