"""Expressions on the notifications of one recipient. `get_recipient_params` binds them."""

from uuid import UUID

from sqlalchemy import bindparam, literal_column
from sqlmodel import and_, col, func, select

from rokad.core.context import Actor
from rokad.notifications.models import Notification

# The badge shows "99+" beyond this, and the bound keeps a backlog from slowing the home screens.
MAX_UNREAD_COUNT = 100

IS_RECIPIENT = and_(
    Notification.org_id == bindparam("recipient_org_id"),
    Notification.recipient_member_id == bindparam("recipient_id"),
)
FIRST_UNREAD = (
    select(Notification.recipient_member_id)
    .where(IS_RECIPIENT, ~col(Notification.read))
    .limit(literal_column(str(MAX_UNREAD_COUNT)))
)
UNREAD_COUNT = select(func.count()).select_from(FIRST_UNREAD.subquery()).label("unread_count")


def get_recipient_params(actor: Actor) -> dict[str, UUID]:
    return {"recipient_org_id": actor.org_id, "recipient_id": actor.member_id}
