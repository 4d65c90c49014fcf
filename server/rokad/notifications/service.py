from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, not_, select, update

from rokad.core.context import Actor, TenantContext
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.schemas import Page
from rokad.notifications.models import Notification
from rokad.notifications.schemas import NotificationResponse
from rokad.notifications.unread import build_unread_count

NEWEST_FIRST = Keyset(col(Notification.created_at), col(Notification.id), descending=True)
RESPONSE_COLUMNS = [getattr(Notification, name) for name in NotificationResponse.model_fields]


async def list_notifications(
    context: TenantContext, page: PageRequest
) -> Page[NotificationResponse]:
    statement = select(*RESPONSE_COLUMNS).where(_match_recipient(context.actor))
    result = await context.session.exec(NEWEST_FIRST.paginate(statement, page))
    rows, next_cursor = NEWEST_FIRST.split_page(result.all(), page)
    items = [NotificationResponse(**row._asdict()) for row in rows]
    return Page[NotificationResponse](items=items, next_cursor=next_cursor)


async def mark_read(context: TenantContext, notification_ids: list[UUID] | None) -> None:
    """Marks all of the actor's notifications if `notification_ids` is None."""
    statement = (
        update(Notification)
        .where(_match_recipient(context.actor), not_(Notification.read))
        .values(read=True)
    )
    if notification_ids is not None:
        statement = statement.where(col(Notification.id).in_(notification_ids))
    await context.session.exec(statement.execution_options(synchronize_session=False))


async def count_unread(context: TenantContext) -> int:
    return (await context.session.exec(select(build_unread_count(context.actor)))).one()


def _match_recipient(actor: Actor) -> ColumnElement[bool]:
    return and_(
        Notification.org_id == actor.org_id, Notification.recipient_member_id == actor.member_id
    )
