"""What the API's and the worker's processes write, uvicorn's and ARQ's own lines included."""

import re
from contextlib import contextmanager

import pytest
from websockets.sync.client import connect

from dev.stand_ins import CODE_PATTERN
from rokad.core.clock import Clock
from tests.support.money import post_draft, submit_expense
from tests.support.routes import PRIVATE_NOTE
from tests.support.services import wait_until
from tests.support.sockets import build_credentials

ID_PATTERN = r"\[[0-9a-f]{16}\]"


def wait_for_line(log_path, text):
    return wait_until(
        lambda: next((line for line in log_path.read_text().splitlines() if text in line), None)
    )


def open_socket(member):
    with connect(str(member.client.base_url.copy_with(scheme="ws", path="/ws")), proxy=None) as ws:
        ws.send(build_credentials(member))
        return ws.recv()


@contextmanager
def refuse_new_expenses(db):
    """Makes PostgreSQL raise an error that the server does not expect."""
    db.execute("ALTER TABLE expense ADD CONSTRAINT refuse_all CHECK (false) NOT VALID")
    try:
        yield
    finally:
        db.execute("ALTER TABLE expense DROP CONSTRAINT refuse_all")


@pytest.fixture
def expense_fields():
    return {"date": str(Clock().today()), "note": PRIVATE_NOTE}


def test_request_is_logged_with_the_id_of_its_response(deployment, admin):
    response = admin.get("/dashboard")

    line = wait_for_line(deployment.api_log, response.headers["X-Request-Id"])

    assert "GET '/dashboard' 200" in line


def test_traceback_is_logged_with_the_id_of_its_response(deployment, db, employee, expense_fields):
    with refuse_new_expenses(db):
        response = post_draft(employee, **expense_fields)

    line = wait_for_line(deployment.api_log, f"ERROR [{response.headers['X-Request-Id']}]")

    assert (response.status_code, "Exception" in line) == (500, True)


def test_socket_is_logged_with_an_id(deployment, employee):
    open_socket(employee)

    assert re.search(ID_PATTERN, wait_for_line(deployment.api_log, "WebSocket /ws"))


def test_job_is_logged_with_an_id(deployment, factory, organization, admin):
    member = factory.create_invited_member(organization)

    with deployment.smtp.interrupt():
        admin.post(f"/members/{member.id}/invite")
        line = wait_for_line(deployment.worker_log, "SMTP delivery failed")

    assert re.search(ID_PATTERN, line)


def test_logs_hold_no_code_token_note_or_address(
    deployment, client, db, admin, employee, expense_fields
):
    client.post("/auth/request", json={"email": employee.email})
    message = deployment.smtp.value.find_message(employee.email)
    [code] = filter(CODE_PATTERN.match, message.get_body(["plain"]).get_content().splitlines())

    session = client.post("/auth/verify", json={"email": employee.email, "code": code}).json()
    open_socket(employee)
    submit_expense(employee, **expense_fields)
    admin.get("/members", params={"search": PRIVATE_NOTE})
    post_draft(employee, **expense_fields, amount="invalid")
    with refuse_new_expenses(db):
        post_draft(employee, **expense_fields)
    wait_for_line(deployment.api_log, client.get("/health").headers["X-Request-Id"])

    logs = deployment.api_log.read_text() + deployment.worker_log.read_text()
    secrets = (code, session["token"], employee.token, employee.email, PRIVATE_NOTE.split()[0])
    assert [value for value in secrets if re.search(rf"\b{re.escape(value)}\b", logs)] == []
