"""Requests that wait for a lock while another transaction changes what they have checked."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text

from rokad.auth.models import AccountSession
from tests.support.clients import get_error
from tests.support.money import list_alert_types, post_submission, prepare_draft
from tests.support.services import wait_until

COUNT_WAITING_CONNECTIONS = (
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def send_during(db):
    """Commits `statements` once the request is waiting for one of their locks."""

    def send_request_during(send_request, *statements):
        with ThreadPoolExecutor(1) as executor:
            with db.engine.begin() as connection:
                for statement in statements:
                    connection.execute(text(statement))
                future = executor.submit(send_request)
                wait_until(lambda: future.done() or db.execute(COUNT_WAITING_CONNECTIONS)[0][0])
            return future.result()

    return send_request_during


@pytest.mark.parametrize("change", ["active = false", "user_id = NULL"])
@pytest.mark.parametrize("operation", ["reactivate", "add", "delete"])
def test_removed_admin_cannot_finish_a_change_of_members(
    factory, organization, admin, employee, send_during, change, operation
):
    partner = factory.create_admin(organization)
    new_admin = {"id": str(uuid4()), "name": "A", "email": "a@example.com", "role": "admin"}
    requests = {
        "reactivate": partial(partner.patch, f"/members/{partner.id}", json={"active": True}),
        "add": partial(partner.post, "/members", json=new_admin),
        "delete": partial(partner.delete, f"/members/{employee.id}"),
    }

    response = send_during(
        requests[operation],
        f"SELECT pg_advisory_xact_lock(hashtextextended('members:{organization.id}', 0))",
        f"UPDATE member SET {change} WHERE id = '{partner.id}'",
    )

    assert get_error(response) == (403, "member_inactive")


def test_submission_succeeds_while_an_admin_is_deleted(
    db, factory, organization, admin, employee, send_during
):
    partner = factory.create_admin(organization)

    response = send_during(
        partial(post_submission, employee, *prepare_draft(employee)),
        f"DELETE FROM member WHERE id = '{partner.id}'",
    )

    assert response.status_code == 200
    assert list_alert_types(db, admin) == ["expense_submitted"]


def test_device_registration_during_sign_out_is_unauthorized(db, employee, send_during):
    [session] = db.find_all(AccountSession, account_id=employee.account_id)

    response = send_during(
        partial(employee.post, "/devices", json={"token": "device-token", "platform": "ios"}),
        f"DELETE FROM account_session WHERE id = '{session.id}'",
    )

    assert get_error(response) == (401, "invalid_session")
