from rokad.notifications.models import DeviceToken
from tests.support.clients import get_field_errors


def register_device(member, token="token-1"):
    return member.post("/devices", json={"token": token, "platform": "android"})


def list_registrations(db):
    return {(device.member_id, device.token) for device in db.find_all(DeviceToken)}


def test_repeated_registration_succeeds(db, employee):
    register_device(employee)

    response = register_device(employee)

    assert response.status_code == 204
    assert list_registrations(db) == {(employee.id, "token-1")}


def test_token_that_moves_to_another_user_leaves_the_first(db, employee, foreign_admin):
    register_device(employee)

    register_device(foreign_admin)

    assert list_registrations(db) == {(foreign_admin.id, "token-1")}


def test_new_token_replaces_the_sessions_previous_one(db, employee):
    register_device(employee, "token-1")

    register_device(employee, "token-2")

    assert list_registrations(db) == {(employee.id, "token-2")}


def test_one_phone_serves_each_business_of_its_user(db, factory, employee):
    second_membership = factory.create_admin(factory.create_organization(), account=employee)
    register_device(employee)

    register_device(second_membership)

    assert list_registrations(db) == {(employee.id, "token-1"), (second_membership.id, "token-1")}


def test_sign_out_removes_the_token(db, employee):
    register_device(employee)

    employee.post("/auth/logout")

    assert list_registrations(db) == set()


def test_blank_token_is_refused(employee):
    assert get_field_errors(register_device(employee, "")) == {"token": "string_pattern_mismatch"}
