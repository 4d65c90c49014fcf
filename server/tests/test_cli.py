import datetime as dt
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dev.databases import replace_database_name
from rokad.cli import app
from rokad.deletion.models import DeletionRequest
from rokad.members.models import Member
from rokad.organizations.models import Organization
from tests.support.clients import get_error
from tests.support.deletion import post_closure
from tests.support.money import read_json
from tests.support.services import build_production_environment, find_free_port

NEW_EMAIL = "new-owner@example.com"


@pytest.fixture
def run_cli(database_url, runtime, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    environment = build_production_environment(
        database_url, runtime.settings.photo_directory, find_free_port(), find_free_port()
    )

    def invoke_command(*arguments, answer=None, **variables):
        return CliRunner().invoke(
            app, list(map(str, arguments)), answer, environment | variables, catch_exceptions=False
        )

    return invoke_command


def test_migration_of_a_current_database_succeeds(run_cli):
    assert run_cli("migrate").stdout == "The database schema is current.\n"


def test_missing_database_is_reported_in_one_line(run_cli, database_url):
    result = run_cli("migrate", DATABASE_URL=replace_database_name(database_url, "rokad_absent"))

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert "rokad_absent" in line


def test_malformed_database_url_is_named(run_cli):
    assert run_cli("migrate", DATABASE_URL="rokad").stderr.startswith("Error: DATABASE_URL: ")


def test_missing_setting_is_named(run_cli):
    result = run_cli("list-deletions", SMTP_HOST=None)

    assert result.stderr == "Error: SMTP_HOST: Field required\n"


def test_open_request_is_listed_with_its_deadline(run_cli, factory, employee):
    request = factory.create_deletion_request(employee)

    assert run_cli("list-deletions").stdout.splitlines()[1].split("\t") == [
        str(request.id),
        "2026-07-15 OVERDUE",
        f"the membership of {employee.email} in 'Sharma Electricals'",
    ]


@pytest.mark.parametrize(("answer", "expected_status"), [("y", "done"), ("n", "open")])
def test_completion_follows_the_confirmation(
    run_cli, db, factory, employee, answer, expected_status
):
    request = factory.create_deletion_request(employee)

    run_cli("complete-deletion", request.id, answer=answer)

    assert db.get(DeletionRequest, request.id).status == expected_status


def test_confirmation_of_a_closure_names_the_business(run_cli, admin):
    request = read_json(post_closure(admin))

    result = run_cli("complete-deletion", request["id"], answer="n")

    assert "the whole business 'Sharma Electricals'" in result.stdout


def test_completed_request_cannot_be_completed_again(run_cli, factory, employee):
    request = factory.create_deletion_request(employee)
    run_cli("complete-deletion", request.id, "--yes")

    result = run_cli("complete-deletion", request.id, "--yes")

    assert result.stderr == f"Error: No open deletion request has the id {request.id}.\n"


def test_business_is_found_by_its_admins_address(run_cli, admin):
    result = run_cli("find-business", admin.email.upper())

    assert f"{admin.org_id}\texpired\t2026-06-29\t'Sharma Electricals'" in result.stdout


def test_extension_activates_an_expired_plan(run_cli, clock, admin):
    clock.advance(days=15)

    run_cli("extend-plan", admin.org_id, "--days", 30)

    assert read_json(admin.get("/organization"))["plan_status"] == "active"


def test_extensions_add_to_the_remaining_time(run_cli, db, factory):
    trial_ends_at = dt.datetime.now(dt.UTC) + dt.timedelta(days=5)
    organization = factory.create_organization(trial_ends_at=trial_ends_at)

    run_cli("extend-plan", organization.id, "--days", 30)
    run_cli("extend-plan", organization.id, "--days", 10)

    expires_at = db.get(Organization, organization.id).subscription_expires_at
    assert expires_at == trial_ends_at + dt.timedelta(days=40)


def test_extension_of_an_unknown_business_is_refused(run_cli):
    org_id = uuid4()

    result = run_cli("extend-plan", org_id, "--days", 30)

    assert result.stderr == f"Error: Organization {org_id} does not exist.\n"


def test_email_change_moves_access_to_the_new_address(run_cli, factory, admin):
    new_account = factory.create_account(NEW_EMAIL)

    run_cli("change-admin-email", admin.org_id, admin.email, NEW_EMAIL)

    assert new_account.get("/dashboard").status_code == 200
    assert get_error(admin.get("/dashboard")) == (403, "not_a_member")


def test_new_address_can_cancel_the_closure(run_cli, factory, admin):
    new_account = factory.create_account(NEW_EMAIL)
    request = read_json(post_closure(admin))

    run_cli("change-admin-email", admin.org_id, admin.email, NEW_EMAIL)

    assert new_account.delete(f"/deletion-requests/{request['id']}").status_code == 204


def test_email_change_to_a_members_address_is_refused(run_cli, db, admin, employee):
    result = run_cli("change-admin-email", admin.org_id, admin.email, employee.email)

    assert "Another member of the business has this e-mail address" in result.stderr
    assert db.get(Member, admin.id).email == admin.email


def test_email_change_of_an_employee_is_refused(run_cli, employee):
    result = run_cli("change-admin-email", employee.org_id, employee.email, NEW_EMAIL)

    assert "has no admin with the address" in result.stderr


def test_malformed_address_is_refused(run_cli, admin):
    assert run_cli("change-admin-email", admin.org_id, admin.email, "owner@").exit_code == 2
