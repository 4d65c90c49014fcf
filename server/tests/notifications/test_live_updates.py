import json

import pytest
from sqlmodel import Session

from rokad.members.models import Member
from rokad.notifications import live_updates
from rokad.notifications.listener import APPLICATION_NAME
from rokad.notifications.models import Notification
from rokad.organizations.models import Organization
from tests.support.sockets import build_credentials, open_socket, receive_close_code


def receive_notification_id(socket):
    return socket.receive_json()["notification"]["id"]


def terminate_listener(db):
    db.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE application_name = :name AND datname = current_database()",
        name=APPLICATION_NAME,
    )


def test_socket_delivers_the_notification_as_the_list_shows_it(factory, employee):
    with open_socket(employee) as socket:
        factory.create_notification(employee)

        message = socket.receive_json()

    [listed] = employee.get("/notifications").json()["items"]
    assert message == {"event": "notification", "notification": listed}


def test_each_socket_of_a_member_gets_the_notification(factory, admin):
    with open_socket(admin) as first_socket, open_socket(admin) as second_socket:
        notification = factory.create_notification(admin)

        assert receive_notification_id(first_socket) == str(notification.id)
        assert receive_notification_id(second_socket) == str(notification.id)


def test_socket_omits_a_colleagues_notification(factory, employee, colleague):
    with open_socket(employee) as socket, open_socket(colleague):
        factory.create_notification(colleague)
        own_notification = factory.create_notification(employee)

        assert receive_notification_id(socket) == str(own_notification.id)


def test_socket_omits_a_notification_that_was_rolled_back(db, factory, employee):
    columns = factory.create_notification(employee).model_dump(exclude={"id"})
    with open_socket(employee) as socket:
        with Session(db.engine) as session:
            session.add(Notification(**columns))
            session.flush()
            session.rollback()
        committed = factory.create_notification(employee)

        assert receive_notification_id(socket) == str(committed.id)


def test_organization_id_is_optional_with_one_membership(client, employee):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": employee.token})

        assert socket.receive_json() == {"event": "ready"}


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": "invalid"})

        assert receive_close_code(socket) == 4401


def test_another_business_closes_the_socket(client, employee, foreign_admin):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": employee.token, "organization_id": str(foreign_admin.org_id)})

        assert receive_close_code(socket) == 4403


def test_deactivated_member_cannot_connect(client, factory, organization):
    member = factory.create_employee(organization, active=False)
    with client.websocket_connect("/ws") as socket:
        socket.send_text(build_credentials(member))

        assert receive_close_code(socket) == 4403


@pytest.mark.parametrize("message", ["", "not json", "[]", json.dumps({"token": 1})])
def test_malformed_credentials_close_the_socket(client, message):
    with client.websocket_connect("/ws") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 1008


def test_binary_credentials_close_the_socket(client):
    with client.websocket_connect("/ws") as socket:
        socket.send_bytes(b"\xff")

        assert receive_close_code(socket) == 1008


def test_socket_without_credentials_closes_after_the_timeout(client, monkeypatch):
    monkeypatch.setattr(live_updates, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/ws") as socket:
        assert receive_close_code(socket) == 1008


def test_revoked_session_closes_the_socket(db, employee):
    with open_socket(employee) as socket:
        db.execute("DELETE FROM account_session WHERE account_id = :id", id=employee.account_id)

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("change", [{"active": False}, {"user_id": None}])
def test_ended_membership_closes_the_socket(db, employee, change):
    with open_socket(employee) as socket:
        db.update(Member, employee.id, **change)

        assert receive_close_code(socket) == 4403


def test_closing_business_closes_an_employees_socket(db, admin, employee):
    with open_socket(employee) as socket:
        db.update(Organization, admin.org_id, closing_member_id=admin.id)

        assert receive_close_code(socket) == 4403


def test_listener_outage_makes_the_client_reconnect(db, employee):
    with open_socket(employee) as socket:
        terminate_listener(db)

        assert receive_close_code(socket) == 1013


def test_listener_recovers_from_an_outage(db, factory, employee):
    with open_socket(employee) as socket:
        terminate_listener(db)
        receive_close_code(socket)

    with open_socket(employee) as socket:
        notification = factory.create_notification(employee)

        assert receive_notification_id(socket) == str(notification.id)
