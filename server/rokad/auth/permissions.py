from uuid import UUID

from rokad.auth.errors import BusinessClosingError, MemberInactiveError, PlanExpiredError
from rokad.core.context import Actor
from rokad.core.enums import PlanStatus


def can_read(member_id: UUID, closing_member_id: UUID | None, *, is_active: bool) -> bool:
    """A closing business admits only the admin who is closing it."""
    return is_active if closing_member_id is None else member_id == closing_member_id


def require_access(actor: Actor, *, is_read: bool) -> None:
    is_closing = actor.closing_member_id is not None
    if not can_read(actor.member_id, actor.closing_member_id, is_active=actor.active):
        raise BusinessClosingError if is_closing else MemberInactiveError
    if is_closing and not is_read:
        raise BusinessClosingError


def require_plan(actor: Actor) -> None:
    """Call this after an idempotent create has looked up its id, so that a repeat succeeds."""
    if actor.plan_status is PlanStatus.EXPIRED:
        raise PlanExpiredError
