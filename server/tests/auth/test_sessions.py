from dataclasses import replace
from uuid import uuid4

import jwt
import pytest

from rokad.auth.jobs import clean_up_sign_ins
from rokad.auth.models import AccountSession
from rokad.members.models import Member
from rokad.organizations.models import Organization
from tests.support.clients import get_error, get_field_errors


@pytest.mark.parametrize(
    "authorization", [b"", b"Bearer", b"Bearer abc", b"Basic abc", b"Bearer \xff.\xff.\xff"]
)
def test_malformed_credentials_get_401(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_session")


def test_token_signed_with_another_key_gets_401(employee):
    claims = jwt.decode(employee.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert get_error(replace(employee, token=token).get("/me")) == (401, "invalid_session")


def test_sign_out_revokes_the_token(employee):
    employee.post("/auth/logout")

    assert get_error(employee.get("/me")) == (401, "invalid_session")


def test_session_expires_after_90_days_without_use(clock, employee):
    clock.advance(days=90)

    assert get_error(employee.get("/me")) == (401, "invalid_session")


def test_use_extends_the_session(clock, employee):
    clock.advance(days=89)
    employee.get("/organization")

    clock.advance(days=89)

    assert employee.get("/me").status_code == 200


def test_clean_up_removes_only_expired_sessions(db, clock, factory, runtime, run_async):
    factory.create_account()
    clock.advance(days=91)
    recent_account = factory.create_account()

    run_async(clean_up_sign_ins, runtime)

    assert [session.account_id for session in db.find_all(AccountSession)] == [
        recent_account.account_id
    ]


def test_only_membership_needs_no_header(factory, organization):
    account = factory.create_account()
    factory.create_employee(organization, account)

    assert account.get("/organization").json()["id"] == str(organization.id)


def test_several_memberships_need_the_header(factory, organization):
    account = factory.create_account()
    factory.create_employee(organization, account)
    factory.create_admin(factory.create_organization(), account=account)

    assert get_error(account.get("/organization")) == (400, "organization_required")


def test_header_selects_the_role_in_that_business(factory, employee):
    admin = factory.create_admin(factory.create_organization(), account=employee)

    assert [member.get("/dashboard").status_code for member in (admin, employee)] == [200, 403]


def test_header_of_another_business_is_refused(admin, foreign_admin):
    response = foreign_admin.get("/dashboard", headers={"X-Organization-Id": str(admin.org_id)})

    assert get_error(response) == (403, "not_a_member")


def test_malformed_header_is_a_field_error(admin):
    response = admin.get("/dashboard", headers={"X-Organization-Id": "1"})

    assert get_field_errors(response) == {"X-Organization-Id": "uuid_parsing"}


def test_account_without_a_membership_is_refused(factory):
    assert get_error(factory.create_account().get("/organization")) == (403, "not_a_member")


def test_deactivated_member_is_refused(db, employee):
    db.update(Member, employee.id, active=False)

    assert get_error(employee.get("/organization")) == (403, "member_inactive")


class TestClosingBusiness:
    @pytest.fixture(autouse=True)
    def close_business(self, db, admin):
        db.update(Organization, admin.org_id, closing_member_id=admin.id)

    def test_last_admin_can_read(self, admin):
        assert admin.get("/organization").json()["is_closing"] is True

    def test_last_admin_cannot_write(self, admin):
        response = admin.post(
            "/members", json={"id": str(uuid4()), "name": "A", "email": "a@example.com"}
        )

        assert get_error(response) == (403, "business_closing")

    def test_employee_cannot_read(self, employee):
        assert get_error(employee.get("/organization")) == (403, "business_closing")
