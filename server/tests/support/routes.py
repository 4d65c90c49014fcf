"""One valid request for each route of the OpenAPI file, on the records of one business."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from types import SimpleNamespace
from uuid import uuid4

from rokad.deletion.models import DeletionRequest
from tests.support.images import make_jpeg
from tests.support.money import TODAY

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = {
    operation["operationId"]: SimpleNamespace(method=method.upper(), path=path, schema=operation)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
PRIVATE_NOTE = "Cement for the second floor"
JUNE = {"from": "2026-06-01", "to": "2026-06-30"}


@dataclass(frozen=True)
class Sample:
    """`path_id` fills the route's only path parameter."""

    path_id: object = None
    params: dict = field(default_factory=dict)
    body: dict | bytes | None = None
    files: dict | None = None


def create_records(db, factory, organization, admin, employee):
    """The deletion request is the admin's. Every other personal record is the employee's."""
    site = factory.create_site(organization)
    expenses = {
        status: factory.create_expense(employee, "700", status, note=PRIVATE_NOTE, site_id=site.id)
        for status in ("draft_local", "pending", "approved")
    }
    return SimpleNamespace(
        **expenses,
        organization=organization,
        admin=admin,
        employee=employee,
        site=site,
        invited=factory.create_invited_member(organization),
        draft_photo=factory.create_photo(expenses["draft_local"], position=None),
        photo=factory.create_photo(expenses["pending"]),
        cash=factory.create_cash(admin, employee, "3000", note=PRIVATE_NOTE),
        cash_request=factory.create_cash_request(employee, note=PRIVATE_NOTE),
        notification=factory.create_notification(employee, reason=PRIVATE_NOTE),
        deletion_request=db.add(
            DeletionRequest(
                id=uuid4(), account_id=admin.account_id, requested_at=organization.created_at
            )
        ),
    )


def build_samples(records):
    """The ids of new records are fresh for each call."""
    employee_id, expense_id, new_id = records.employee.id, records.pending.id, uuid4()
    expense = {
        "amount": "80",
        "category": "food",
        "date": TODAY,
        "note": "Tea",
        "site_id": records.site.id,
    }
    cash = {"id": new_id, "member_id": employee_id, "amount": "100", "date": TODAY, "note": "Tea"}
    member = {"name": "Imran", "email": "imran@example.com", "phone": None, "threshold": "100"}
    version = {"version": 1}
    report = Sample(params=JUNE | {"member": employee_id})
    return {
        "get_health": Sample(),
        "get_readiness": Sample(),
        "get_operator_contact": Sample(),
        "request_code": Sample(body={"email": records.employee.email, "language": "hi"}),
        "verify_code": Sample(body={"email": records.employee.email, "code": "000000"}),
        "revoke_session": Sample(),
        "get_account": Sample(),
        "update_account": Sample(body={"language": "hi"}),
        "create_organization": Sample(
            body={"id": new_id, "name": "Verma Tents", "default_threshold": "0", "admin_name": "A"}
        ),
        "get_organization": Sample(),
        "update_organization": Sample(body={"name": "Verma Tents", "default_threshold": "0"}),
        "get_admin_dashboard": Sample(),
        "get_employee_dashboard": Sample(),
        "list_members": Sample(),
        "create_member": Sample(body=member | {"id": new_id, "role": "employee"}),
        "get_member": Sample(employee_id),
        "update_member": Sample(employee_id, body=member | {"active": True}),
        "delete_member": Sample(records.invited.id),
        "resend_invite": Sample(records.invited.id),
        "update_membership": Sample(body={"name": "Imran", "email_alerts": False}),
        "list_member_timeline": Sample(employee_id),
        "list_day_timeline": Sample(params={"date": TODAY}),
        "list_expenses": Sample(params={"member": employee_id}),
        "create_expense": Sample(body=expense | {"id": records.draft_local.id}),
        "upload_photo": Sample(expense_id, files={"file": ("bill.jpg", make_jpeg())}),
        "submit_expense": Sample(
            records.draft_local.id, body={"photo_ids": [records.draft_photo.id]}
        ),
        "get_expense": Sample(expense_id),
        "get_photo": Sample(records.photo.id),
        "update_expense": Sample(
            expense_id, body=expense | version | {"photo_ids": [records.photo.id]}
        ),
        "approve_expense": Sample(expense_id, body=version),
        "reject_expense": Sample(expense_id, body=version | {"reason": "Not readable"}),
        "reopen_expense": Sample(records.approved.id, body=version),
        "withdraw_expense": Sample(expense_id, body=version),
        "list_expense_history": Sample(expense_id),
        "approve_expenses": Sample(body={"items": [version | {"id": expense_id}]}),
        "list_cash_assignments": Sample(params={"member": employee_id}),
        "create_cash_assignment": Sample(body=cash | {"cash_request_id": None}),
        "create_cash_return": Sample(body=cash),
        "get_cash_assignment": Sample(records.cash.id),
        "correct_cash_assignment": Sample(
            records.cash.id,
            body={"id": new_id, "amount": "300", "expected_amount": "3000", "reason": "Typo"},
        ),
        "confirm_cash_assignment": Sample(records.cash.id, body={"expected_amount": "3000"}),
        "create_cash_request": Sample(
            body={"id": records.cash_request.id, "amount": "2000", "note": PRIVATE_NOTE}
        ),
        "decline_cash_request": Sample(records.cash_request.id),
        "cancel_cash_request": Sample(records.cash_request.id),
        "list_notifications": Sample(),
        "mark_notifications_read": Sample(body={"ids": [records.notification.id]}),
        "register_device": Sample(body={"token": "device-token", "platform": "android"}),
        "list_sites": Sample(),
        "create_site": Sample(body={"id": new_id, "name": "Lake View"}),
        "update_site": Sample(records.site.id, body={"name": "Lake View", "active": False}),
        "get_report": report,
        "export_workbook": report,
        "export_bills": report,
        "get_statement": report,
        "get_calendar": Sample(params=JUNE),
        "verify_subscription": Sample(
            body={"store": "play_store", "receipt": f"valid:{records.organization.id}"}
        ),
        "list_deletion_requests": Sample(),
        "create_deletion_request": Sample(body={"id": new_id, "business_name": "Wrong name"}),
        "cancel_deletion_request": Sample(records.deletion_request.id),
    }


def send_sample(client, operation_id, sample, headers=None):
    operation = OPERATIONS[operation_id]
    prefix, _, remainder = operation.path.partition("{")
    path = f"{prefix}{sample.path_id or ''}{remainder.partition('}')[2]}"
    if sample.body is None:
        options = {"files": sample.files}
    else:
        is_raw = isinstance(sample.body, bytes)
        # Unlike the client's own encoder, this one accepts UUIDs, NaN and lone surrogates.
        options = {"content": sample.body if is_raw else json.dumps(sample.body, default=str)}
        headers = {"Content-Type": "application/json"} | (headers or {})
    return client.request(operation.method, path, params=sample.params, headers=headers, **options)
