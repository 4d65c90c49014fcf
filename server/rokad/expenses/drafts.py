"""Creates and submits drafts. The app repeats both requests until it has seen a response."""

from uuid import UUID

from rokad.core.context import TenantContext
from rokad.core.enums import ExpenseAction, ExpenseStatus, NotificationType
from rokad.core.errors import IdConflictError
from rokad.core.idempotency import insert_if_absent
from rokad.core.queries import AnyRow, fetch_row
from rokad.expenses.history import record_event
from rokad.expenses.models import Expense
from rokad.expenses.records import (
    SELECT_EXPENSE,
    build_alert,
    build_write_response,
    fetch_expense,
    get_field_values,
    validate_fields,
    write_expense,
)
from rokad.expenses.schemas import ExpenseCreate, ExpenseDraftResponse, ExpenseWriteResponse
from rokad.members.balance import change_balance, lock_member
from rokad.notifications.dispatch import send_alert
from rokad.photos.attachments import attach_photos, list_attached_photos, list_stored_photos


async def save_draft(context: TenantContext, body: ExpenseCreate) -> ExpenseDraftResponse:
    """A repeat replaces a draft's fields, and leaves a submitted expense unchanged."""
    await lock_member(context, context.actor.member_id)
    expense = await fetch_row(context, SELECT_EXPENSE, expense_id=body.id)
    if expense is None:
        expense = await _insert_draft(context, body)
        return ExpenseDraftResponse(**expense._asdict(), stored_photo_ids=[])
    if expense.status is ExpenseStatus.DRAFT_LOCAL:
        await validate_fields(context, body)
        expense = await write_expense(context, body.id, **get_field_values(body))
    photo_ids = [photo.id for photo in await list_stored_photos(context, body.id)]
    return ExpenseDraftResponse(**expense._asdict(), stored_photo_ids=photo_ids)


async def submit_draft(
    context: TenantContext, expense_id: UUID, photo_ids: list[UUID]
) -> ExpenseWriteResponse:
    """A repeat returns the expense as it is now, so it never resubmits a rejected one."""
    async with change_balance(context, context.actor.member_id):
        expense = await fetch_expense(context, expense_id)
        if expense.status is not ExpenseStatus.DRAFT_LOCAL:
            return build_write_response(expense, await list_attached_photos(context, expense_id))
        expense = await write_expense(
            context,
            expense_id,
            status=ExpenseStatus.PENDING,
            version=expense.version + 1,
            submitted_at=context.runtime.clock.now(),
        )
        photos = await attach_photos(context, expense_id, photo_ids)
        await record_event(context, expense, ExpenseAction.SUBMITTED)
        alert = build_alert(NotificationType.EXPENSE_SUBMITTED, expense)
        await send_alert(context, alert, to_admins=True)
    return build_write_response(expense, photos)


async def _insert_draft(context: TenantContext, body: ExpenseCreate) -> AnyRow:
    await validate_fields(context, body)
    now = context.runtime.clock.now()
    draft = Expense(
        id=body.id,
        org_id=context.actor.org_id,
        member_id=context.actor.member_id,
        created_at=now,
        updated_at=now,
        **get_field_values(body),
    )
    if not await insert_if_absent(context.session, draft):
        raise IdConflictError
    return await fetch_expense(context, body.id)
