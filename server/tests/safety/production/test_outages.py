"""Each outage happens under load. No acknowledged write is lost, and nothing needs an operator."""

from contextlib import contextmanager

import pytest

from rokad.core.clock import Clock
from rokad.members.models import Invite
from tests.support.clients import get_error
from tests.support.factory import make_email
from tests.support.load import ASSIGNED_AMOUNT, SPENT_AMOUNT, Load
from tests.support.money import list_alert_types, list_items
from tests.support.services import wait_until


@pytest.fixture
def load(admin, employee, colleague):
    return Load(admin, [employee, colleague])


@pytest.fixture
def invite_member(factory, organization, admin):
    def create_and_invite():
        member = factory.create_invited_member(organization)
        admin.post(f"/members/{member.id}/invite").raise_for_status()
        return member

    return create_and_invite


@pytest.fixture
def block_photo_writes(deployment, organization, tmp_path):
    """Root ignores permission bits, so a link swaps the business's directory for a file."""
    link = deployment.photo_directory / str(organization.id)
    (tmp_path / "volume").mkdir()
    (tmp_path / "file").touch()

    def replace_link(target_name):
        (tmp_path / "link").symlink_to(tmp_path / target_name)
        (tmp_path / "link").replace(link)

    @contextmanager
    def block_writes():
        replace_link("file")
        try:
            yield
        finally:
            replace_link("volume")

    replace_link("volume")
    return block_writes


def wait_for_email(deployment, address):
    return wait_until(lambda: deployment.smtp.value.find_message(address))


def assert_each_write_is_stored_once(db, load):
    for employee in load.employees:
        expense_ids = load.expense_ids_by_member[employee.id]
        cycle_count = len(expense_ids)
        expenses = list_items(employee, "/expenses", status="approved")
        assert sorted(expense["id"] for expense in expenses) == sorted(expense_ids)
        assert db.get_balance(employee) == cycle_count * (ASSIGNED_AMOUNT - SPENT_AMOUNT)
        alert_types = list_alert_types(db, employee)
        assert alert_types.count("cash_assigned") == cycle_count
        assert alert_types.count("expense_approved") == cycle_count
        photos = [employee.get(f"/photos/{expense['cover_photo_id']}") for expense in expenses]
        assert {photo.status_code for photo in photos} == {200}


def test_killed_api_loses_no_write(deployment, db, load):
    with load.run():
        with deployment.api.interrupt():
            load.wait_for_failures()
        load.wait_for_cycle()

    assert_each_write_is_stored_once(db, load)


def test_api_and_worker_recover_from_a_database_crash(deployment, db, load, invite_member):
    with load.run():
        with deployment.postgresql.interrupt():
            load.wait_for_failures()
            outage_response = deployment.client.get("/ready")
        load.wait_for_cycle()
    db.engine.dispose()

    assert get_error(outage_response) == (503, "service_unavailable")
    assert_each_write_is_stored_once(db, load)
    assert wait_for_email(deployment, invite_member().email)


def test_redis_outage_only_delays_an_invite(deployment, db, load, invite_member):
    with load.run(), deployment.redis.interrupt():
        member = invite_member()
        load.wait_for_cycle()
    # Any run of the job sends it. Another invite starts one ahead of the schedule.
    invite_member()

    assert wait_for_email(deployment, member.email)
    assert load.failure_count == 0
    assert_each_write_is_stored_once(db, load)


def test_smtp_outage_only_delays_an_invite(deployment, db, load, invite_member):
    with load.run(), deployment.smtp.interrupt():
        member = invite_member()
        [invite] = db.find_all(Invite, member_id=member.id)
        wait_until(lambda: f"invite {invite.id} failed" in deployment.worker_log.read_text())
        load.wait_for_cycle()
    # Skips the retry delay, and the wait for the job's schedule.
    db.execute(
        "UPDATE invite SET next_attempt_at = :now WHERE id = :id AND next_attempt_at IS NOT NULL",
        now=Clock().now(),
        id=invite.id,
    )
    invite_member()

    assert wait_for_email(deployment, member.email)
    assert load.failure_count == 0
    assert_each_write_is_stored_once(db, load)


def test_sign_in_resumes_after_an_smtp_outage(deployment, client):
    body = {"email": make_email()}
    with deployment.smtp.interrupt():
        outage_response = client.post("/auth/request", json=body)

    client.post("/auth/request", json=body).raise_for_status()

    assert get_error(outage_response) == (503, "email_unavailable")
    assert deployment.smtp.value.find_message(body["email"])


def test_unwritable_photo_directory_loses_no_bill(db, load, block_photo_writes):
    with load.run():
        with block_photo_writes():
            load.wait_for_failures()
        load.wait_for_cycle()

    assert_each_write_is_stored_once(db, load)
