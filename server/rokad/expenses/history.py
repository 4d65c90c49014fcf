"""The append-only history of an expense: one event per version."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select
from sqlmodel import col

from rokad.core.context import TenantContext
from rokad.core.enums import ExpenseAction
from rokad.core.list_query import ListQuery
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.queries import AnyRow, execute_statement, fetch_row
from rokad.core.schemas import Page
from rokad.expenses.models import ExpenseEvent
from rokad.expenses.records import fetch_expense
from rokad.expenses.schemas import ExpenseChange, ExpenseEventResponse

EDIT_ACTIONS = (ExpenseAction.EDITED, ExpenseAction.RESUBMITTED)

INSERT_EVENT = insert(ExpenseEvent)
SELECT_EVENTS = select(
    *(getattr(ExpenseEvent, name) for name in ExpenseEventResponse.model_fields)
).where(col(ExpenseEvent.expense_id) == bindparam("expense_id"))
HISTORY = ListQuery(SELECT_EVENTS, Keyset(col(ExpenseEvent.version), descending=True))


async def record_event(
    context: TenantContext,
    expense: AnyRow,
    action: ExpenseAction,
    changes: Sequence[ExpenseChange] = (),
) -> None:
    """`expense` is the row after the change."""
    await execute_statement(
        context,
        INSERT_EVENT,
        id=uuid4(),
        org_id=context.actor.org_id,
        expense_id=expense.id,
        version=expense.version,
        action=action,
        actor_member_id=context.actor.member_id,
        actor_name=context.actor.name,
        reason=expense.reject_reason,
        changes=[change.model_dump() for change in changes],
        created_at=expense.updated_at,
    )


async def has_applied_action(
    context: TenantContext, expense: AnyRow, version: int, actions: tuple[ExpenseAction, ...]
) -> bool:
    """Tells whether the actor has already applied one of `actions` to `version`.

    That identifies a request which is repeated because its response was lost.
    """
    if expense.version <= version:
        return False
    statement = SELECT_EVENTS.where(
        col(ExpenseEvent.version) == version + 1,
        col(ExpenseEvent.actor_member_id) == context.actor.member_id,
        col(ExpenseEvent.action).in_(actions),
    )
    return await fetch_row(context, statement, expense_id=expense.id) is not None


async def list_history(
    context: TenantContext, expense_id: UUID, page: PageRequest
) -> Page[ExpenseEventResponse]:
    expense = await fetch_expense(context, expense_id)
    return await HISTORY.fetch_page(context, ExpenseEventResponse, page, expense_id=expense.id)
