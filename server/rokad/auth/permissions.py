from rokad.auth.errors import BusinessClosingError, MemberInactiveError, PlanExpiredError
from rokad.core.context import Actor
from rokad.core.enums import PlanStatus


def require_access(actor: Actor, *, is_read: bool) -> None:
    """Admits active members. In a closing business, it admits only the last admin, to read."""
    if actor.closing_member_id is not None:
        if not (is_read and actor.member_id == actor.closing_member_id):
            raise BusinessClosingError
    elif not actor.active:
        raise MemberInactiveError


def require_plan(actor: Actor) -> None:
    """Call this after an idempotent create has looked up its id, so that a repeat succeeds."""
    if actor.plan_status is PlanStatus.EXPIRED:
        raise PlanExpiredError
