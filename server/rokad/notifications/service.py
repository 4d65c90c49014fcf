from uuid import UUID

from sqlmodel import col, not_, select, update

from rokad.core.context import TenantContext
from rokad.core.list_query import ListQuery
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.queries import execute_statement, fetch_rows
from rokad.core.schemas import Page
from rokad.notifications.models import Notification
from rokad.notifications.schemas import NotificationResponse
from rokad.notifications.unread import IS_RECIPIENT, UNREAD_COUNT, get_recipient_params

RESPONSE_COLUMNS = [getattr(Notification, name) for name in NotificationResponse.model_fields]
NOTIFICATION_LIST = ListQuery(
    select(*RESPONSE_COLUMNS).where(IS_RECIPIENT),
    Keyset(col(Notification.created_at), col(Notification.id), descending=True),
)
MARK_ALL_READ = update(Notification).where(IS_RECIPIENT, not_(Notification.read)).values(read=True)
SELECT_UNREAD_COUNT = select(UNREAD_COUNT)


async def list_notifications(
    context: TenantContext, page: PageRequest
) -> Page[NotificationResponse]:
    params = get_recipient_params(context.actor)
    return await NOTIFICATION_LIST.fetch_page(context, NotificationResponse, page, **params)


async def mark_read(context: TenantContext, notification_ids: list[UUID] | None) -> None:
    """Marks all of the actor's notifications if `notification_ids` is None."""
    statement = MARK_ALL_READ
    if notification_ids is not None:
        statement = statement.where(col(Notification.id).in_(notification_ids))
    await execute_statement(context, statement, **get_recipient_params(context.actor))


async def count_unread(context: TenantContext) -> int:
    (row,) = await fetch_rows(context, SELECT_UNREAD_COUNT, **get_recipient_params(context.actor))
    return int(row.unread_count)
