import datetime as dt
from functools import partial
from uuid import uuid4

import pytest

from rokad.members.models import Member
from rokad.organizations.models import Organization
from tests.support.clients import get_error, get_field_errors, run_concurrently


def build_body(**fields):
    return {"id": str(uuid4()), "name": "Sharma Electricals"} | fields


def test_new_business_has_a_14_day_trial_and_the_default_threshold(factory):
    organization = factory.create_account().post("/organizations", json=build_body()).json()

    assert (
        organization.items()
        >= {
            "plan_status": "trial",
            "trial_days_remaining": 14,
            "default_threshold": "500.00",
            "currency": "INR",
        }.items()
    )


@pytest.mark.parametrize(
    ("admin_name", "expected_name"), [(None, "anil"), ("Anil Sharma", "Anil Sharma")]
)
def test_creator_becomes_the_admin(factory, admin_name, expected_name):
    account = factory.create_account("anil@example.com")

    account.post("/organizations", json=build_body(admin_name=admin_name))

    [membership] = account.get("/me").json()["memberships"]
    assert (membership["role"], membership["name"]) == ("admin", expected_name)


def test_repeated_request_creates_one_business(db, factory):
    create = partial(factory.create_account().post, "/organizations", json=build_body())

    responses = run_concurrently(create, create, create)

    assert [response.status_code for response in responses] == [201] * 3
    assert len(db.find_all(Member)) == 1


def test_id_of_another_business_is_refused(employee):
    response = employee.post("/organizations", json=build_body(id=str(employee.org_id)))

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("name", "expected_code"), [(" A ", "string_too_short"), ("A" * 61, "string_too_long")]
)
def test_name_needs_2_to_60_characters(factory, name, expected_code):
    response = factory.create_account().post("/organizations", json=build_body(name=name))

    assert get_field_errors(response) == {"name": expected_code}


def test_update_changes_only_the_given_field(admin):
    admin.patch("/organization", json={"default_threshold": "0"})

    organization = admin.get("/organization").json()
    assert (organization["name"], organization["default_threshold"]) == (
        "Sharma Electricals",
        "0.00",
    )


def test_employee_cannot_update_the_business(employee):
    assert get_error(employee.patch("/organization", json={"name": "Mine"})) == (
        403,
        "admin_required",
    )


@pytest.mark.parametrize(
    ("hours", "expected_plan"),
    [(1, ("trial", 14)), (14 * 24 - 1, ("trial", 1)), (14 * 24, ("expired", 0))],
)
def test_trial_days_round_up_until_expiry(clock, admin, hours, expected_plan):
    clock.advance(hours=hours)

    organization = admin.get("/organization").json()

    assert (organization["plan_status"], organization["trial_days_remaining"]) == expected_plan


@pytest.mark.parametrize(("days", "expected_status"), [(29, "active"), (30, "expired")])
def test_subscription_keeps_the_plan_active_until_it_expires(
    db, clock, admin, days, expected_status
):
    db.update(
        Organization, admin.org_id, subscription_expires_at=clock.now() + dt.timedelta(days=30)
    )

    clock.advance(days=days)

    assert admin.get("/organization").json()["plan_status"] == expected_status
