import asyncio
from uuid import UUID

import pytest

from rokad.auth.dependencies import open_tenant_context
from rokad.auth.sessions import authenticate_member
from rokad.core.enums import DevicePlatform, Language, NotificationType
from rokad.gateways.push import PushDevice, PushMessage
from rokad.notifications import push
from rokad.notifications.dispatch import Alert, send_alert
from tests.support.money import list_alert_types, post_assignment, submit_expense


@pytest.fixture
def second_admin(factory, organization, admin):
    return factory.create_admin(organization, name="Priya Sharma")


def list_pushed_member_ids(runtime):
    return [message.member_id for message in runtime.push_gateway.sent]


def test_submission_is_pushed_to_the_admins_devices(runtime, admin, employee):
    admin.post("/devices", json={"token": "token-1", "platform": "ios"})

    expense = submit_expense(employee)

    assert runtime.push_gateway.sent == [
        PushMessage(
            member_id=admin.id,
            devices=[PushDevice("token-1", DevicePlatform.IOS)],
            title="New expense",
            body="Ramesh Kumar spent ₹1,200 on Materials",
            type=NotificationType.EXPENSE_SUBMITTED,
            ref_id=UUID(expense["id"]),
        )
    ]


def test_push_is_in_the_recipients_language(runtime, factory, organization, admin):
    employee = factory.create_employee(organization, language=Language.HINDI)

    post_assignment(admin, employee, amount="125000")

    [message] = runtime.push_gateway.sent
    assert message.body == "Anil Sharma ने आपको ₹1,25,000 दिए"


def test_each_alert_of_a_request_is_pushed_once(runtime, factory, admin, employee):
    factory.create_cash(admin, employee, "700")

    submit_expense(employee, amount="250")

    assert sorted(message.body for message in runtime.push_gateway.sent) == [
        "Ramesh Kumar has ₹450 left",
        "Ramesh Kumar spent ₹250 on Materials",
        "You have ₹450 left",
    ]


def test_failed_recipient_stops_neither_the_next_nor_the_request(
    runtime, db, admin, second_admin, employee
):
    runtime.push_gateway.errors_by_member[admin.id] = ConnectionError()

    expense = submit_expense(employee)

    assert employee.get(f"/expenses/{expense['id']}").json()["status"] == "pending"
    assert list_alert_types(db, admin) == ["expense_submitted"]
    assert list_alert_types(db, second_admin) == ["expense_submitted"]
    assert list_pushed_member_ids(runtime) == [second_admin.id]


def test_unresponsive_gateway_does_not_block_the_request(runtime, admin, employee, monkeypatch):
    monkeypatch.setattr(push, "SEND_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(runtime.push_gateway, "send", lambda _: asyncio.Event().wait())

    assert submit_expense(employee)["status"] == "pending"


def test_rolled_back_alert_is_not_pushed(runtime, run_async, employee):
    async def fail_after_alert():
        actor = await authenticate_member(runtime, employee.token, employee.org_id)
        async with open_tenant_context(runtime, actor) as context:
            alert = Alert(NotificationType.LOW_BALANCE, employee.id, employee.id)
            await send_alert(context, alert, to_member=True)
            raise ConnectionError

    with pytest.raises(ConnectionError):
        run_async(fail_after_alert)

    assert runtime.push_gateway.sent == []
