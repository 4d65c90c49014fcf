"""Every route of the OpenAPI file, called by each kind of user with one business's record ids."""

from io import BytesIO
from typing import NamedTuple
from zipfile import ZipFile, is_zipfile

import pytest

from rokad.members.models import Member
from rokad.tables import metadata
from tests.support.routes import OPERATIONS, PRIVATE_NOTE, build_samples, send_sample

OK = "2xx"


class Access(NamedTuple):
    """The status that each caller gets. `employee` owns the records that the request names."""

    admin: int | str
    employee: int | str
    colleague: int | str
    foreign_admin: int | str
    anonymous: int | str = 401
    deactivated: int | str = 403
    foreign_admin_with_forged_header: int | str = 403


PUBLIC = Access(OK, OK, OK, OK, OK, OK, OK)
ACCOUNT = PUBLIC._replace(anonymous=401)
MEMBER = Access(admin=OK, employee=OK, colleague=OK, foreign_admin=OK)
MEMBER_RECORD = Access(admin=OK, employee=OK, colleague=404, foreign_admin=404)
ADMIN = Access(admin=OK, employee=403, colleague=403, foreign_admin=OK)
ADMIN_RECORD = ADMIN._replace(foreign_admin=404)
EMPLOYEE = Access(admin=403, employee=OK, colleague=OK, foreign_admin=403)
EMPLOYEE_RECORD = EMPLOYEE._replace(colleague=404)

MATRIX = {
    "get_health": PUBLIC,
    "get_readiness": PUBLIC,
    "get_operator_contact": PUBLIC,
    "request_code": PUBLIC,
    "verify_code": Access(*[400] * len(Access._fields)),
    "revoke_session": ACCOUNT,
    "get_account": ACCOUNT,
    "update_account": ACCOUNT,
    "create_organization": ACCOUNT,
    "get_organization": MEMBER,
    "update_organization": ADMIN,
    "get_admin_dashboard": ADMIN,
    "get_employee_dashboard": EMPLOYEE,
    "list_members": ADMIN,
    "create_member": ADMIN,
    "get_member": MEMBER_RECORD,
    "update_member": ADMIN_RECORD,
    "delete_member": ADMIN_RECORD,
    "resend_invite": ADMIN_RECORD,
    "update_membership": MEMBER,
    "list_member_timeline": MEMBER_RECORD,
    "list_day_timeline": MEMBER,
    "list_expenses": MEMBER,
    "create_expense": EMPLOYEE._replace(colleague=409),
    "upload_photo": EMPLOYEE_RECORD,
    "submit_expense": EMPLOYEE_RECORD,
    "get_expense": MEMBER_RECORD,
    "get_photo": MEMBER_RECORD,
    "update_expense": EMPLOYEE_RECORD,
    "approve_expense": ADMIN_RECORD,
    "reject_expense": ADMIN_RECORD,
    "reopen_expense": ADMIN_RECORD,
    "withdraw_expense": EMPLOYEE_RECORD,
    "list_expense_history": MEMBER_RECORD,
    "approve_expenses": ADMIN,
    "list_cash_assignments": MEMBER,
    "create_cash_assignment": ADMIN_RECORD,
    "create_cash_return": ADMIN_RECORD,
    "get_cash_assignment": MEMBER_RECORD,
    "correct_cash_assignment": ADMIN_RECORD,
    "confirm_cash_assignment": EMPLOYEE_RECORD,
    "create_cash_request": EMPLOYEE._replace(colleague=409),
    "decline_cash_request": ADMIN_RECORD,
    "cancel_cash_request": EMPLOYEE_RECORD,
    "list_notifications": MEMBER,
    "mark_notifications_read": MEMBER,
    "register_device": MEMBER,
    "list_sites": MEMBER,
    "create_site": ADMIN,
    "update_site": ADMIN_RECORD,
    "get_report": ADMIN,
    "export_workbook": ADMIN,
    "export_bills": ADMIN,
    "get_statement": MEMBER,
    "get_calendar": MEMBER,
    "verify_subscription": ADMIN._replace(foreign_admin=409),
    "list_deletion_requests": MEMBER._replace(deactivated=OK),
    # Each admin is their business's last, and the sample has the wrong business name.
    "create_deletion_request": MEMBER._replace(admin=422, foreign_admin=422, deactivated=OK),
    "cancel_deletion_request": Access(OK, 404, 404, 404, 401, OK, 404),
}
OUTSIDERS = ("colleague", "foreign_admin", "anonymous", "foreign_admin_with_forged_header")
SELECT_ALL_ROWS = " UNION ALL ".join(
    f'SELECT entry::text FROM "{table}" AS entry' for table in metadata.tables
)


@pytest.fixture
def caller(request, db, client, records, role, operation_id):
    """Returns the client and the headers of the user that `role` names."""
    if role == "anonymous":
        return client, {}
    if role == "foreign_admin_with_forged_header":
        headers = {"X-Organization-Id": str(records.organization.id)}
        return request.getfixturevalue("foreign_admin"), headers
    if role == "deactivated":
        # Deactivates a member whom the route would otherwise admit.
        member = records.employee if MATRIX[operation_id].employee == OK else records.admin
        db.update(Member, member.id, active=False)
        return member, {}
    return request.getfixturevalue(role), {}


def list_rows(db, *record_ids):
    """Returns, as text, the rows of all tables that contain one of `record_ids`."""
    rows = {row for (row,) in db.execute(SELECT_ALL_ROWS)}
    return {row for row in rows if any(str(record_id) in row for record_id in record_ids)}


def read_text(response):
    """Includes the names and contents of the files in a workbook or a bills archive."""
    if not is_zipfile(BytesIO(response.content)):
        return response.text
    with ZipFile(BytesIO(response.content)) as archive:
        return "".join(f"{name}{archive.read(name)}" for name in archive.namelist())


def test_every_route_has_an_entry(records):
    assert set(MATRIX) == set(build_samples(records)) == set(OPERATIONS)


def test_openapi_file_lists_every_route_of_the_app(client):
    paths = client.app.openapi()["paths"].values()

    assert {operation["operationId"] for path in paths for operation in path.values()} == set(
        OPERATIONS
    )


@pytest.mark.parametrize("role", Access._fields)
@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_caller_gets_only_the_access_of_their_role(db, records, caller, operation_id, role):
    client, headers = caller
    protected_id = records.employee.id if role == "colleague" else records.organization.id
    rows_before = list_rows(db, protected_id)

    response = send_sample(client, operation_id, build_samples(records)[operation_id], headers)

    status = OK if response.is_success else response.status_code
    assert status == getattr(MATRIX[operation_id], role), response.text
    if role in OUTSIDERS or status != OK:
        assert list_rows(db, protected_id) == rows_before
        private_values = (PRIVATE_NOTE, "Ramesh", records.employee.email, "700.00", "3000.00")
        assert [value for value in private_values if value in read_text(response)] == []
