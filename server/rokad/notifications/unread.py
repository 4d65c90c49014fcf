from sqlalchemy import ScalarSelect
from sqlmodel import col, func, select

from rokad.core.context import Actor
from rokad.notifications.models import Notification

# The badge shows "99+" beyond this, and the bound keeps a backlog from slowing the home screens.
MAX_UNREAD_COUNT = 100


def build_unread_count(actor: Actor) -> ScalarSelect[int]:
    unread = (
        select(Notification.recipient_member_id)
        .where(
            Notification.org_id == actor.org_id,
            Notification.recipient_member_id == actor.member_id,
            ~col(Notification.read),
        )
        .limit(MAX_UNREAD_COUNT)
    )
    return select(func.count()).select_from(unread.subquery()).scalar_subquery()
