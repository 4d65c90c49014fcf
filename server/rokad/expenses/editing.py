"""Edits a pending expense, or resubmits a rejected one."""

from uuid import UUID

from rokad.core.context import TenantContext
from rokad.core.enums import ExpenseAction, ExpenseStatus, NotificationType
from rokad.core.money import format_amount
from rokad.core.queries import AnyRow
from rokad.expenses.history import EDIT_ACTIONS, has_applied_action, record_event
from rokad.expenses.records import (
    EDITABLE_STATUSES,
    NO_REVIEW,
    build_alert,
    build_write_response,
    fetch_expense,
    get_field_values,
    require_state,
    validate_fields,
    write_expense,
)
from rokad.expenses.schemas import ExpenseChange, ExpenseUpdate, ExpenseWriteResponse
from rokad.members.balance import change_balance
from rokad.notifications.dispatch import send_alert
from rokad.photos.attachments import attach_photos, list_attached_photos
from rokad.photos.schemas import PhotoResponse
from rokad.sites.service import fetch_site_name


async def edit_expense(
    context: TenantContext, expense_id: UUID, body: ExpenseUpdate
) -> ExpenseWriteResponse:
    async with change_balance(context, context.actor.member_id):
        expense = await fetch_expense(context, expense_id)
        photos = await list_attached_photos(context, expense_id)
        changes = await _list_changes(context, expense, photos, body)
        if not changes and await has_applied_action(context, expense, body.version, EDIT_ACTIONS):
            return build_write_response(expense, photos)

        require_state(expense, body.version, EDITABLE_STATUSES)
        await validate_fields(context, body)
        is_resubmission = expense.status is ExpenseStatus.REJECTED
        if changes or is_resubmission:
            expense = await write_expense(
                context,
                expense_id,
                status=ExpenseStatus.PENDING,
                version=expense.version + 1,
                **NO_REVIEW,
                **get_field_values(body),
            )
            action = ExpenseAction.RESUBMITTED if is_resubmission else ExpenseAction.EDITED
            await record_event(context, expense, action, changes)
            alert = build_alert(NotificationType.EXPENSE_UPDATED, expense)
            await send_alert(context, alert, to_admins=True)
        photos = await attach_photos(context, expense_id, body.photo_ids)
    return build_write_response(expense, photos)


async def _list_changes(
    context: TenantContext, expense: AnyRow, photos: list[PhotoResponse], body: ExpenseUpdate
) -> list[ExpenseChange]:
    values_by_field: dict[str, tuple[str | None, str | None]] = {
        "amount": (format_amount(expense.amount), format_amount(body.amount)),
        "category": (expense.category, body.category),
        "date": (expense.date.isoformat(), body.date.isoformat()),
        "note": (expense.note, body.note),
        "site": (
            await fetch_site_name(context, expense.site_id),
            await fetch_site_name(context, body.site_id),
        ),
    }
    changes = [
        ExpenseChange(field=field, before=before, after=after)
        for field, (before, after) in values_by_field.items()
        if before != after
    ]
    if [photo.id for photo in photos] != body.photo_ids:
        before, after = str(len(photos)), str(len(body.photo_ids))
        changes.append(ExpenseChange(field="photos", before=before, after=after))
    return changes
