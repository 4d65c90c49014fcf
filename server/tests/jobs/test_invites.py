import asyncio

import pytest

from rokad.gateways.mailer import MailDeliveryError, RecipientRefusedError
from rokad.jobs.invites import MAX_ATTEMPTS, send_invites
from rokad.members.models import Invite, Member


@pytest.fixture
def run_job(runtime, run_async):
    return lambda: run_async(send_invites, runtime)


@pytest.fixture
def invite_member(factory, organization, admin):
    def create_and_invite(sender=admin, **columns):
        member = factory.create_invited_member(organization, **columns)
        sender.post(f"/members/{member.id}/invite").raise_for_status()
        return member

    return create_and_invite


def list_recipients(runtime):
    return [email.recipient for email in runtime.mailer.sent]


def test_invite_names_the_sender_the_business_and_the_address(runtime, invite_member, run_job):
    member = invite_member()

    run_job()

    [email] = runtime.mailer.sent
    assert email.subject == "Anil Sharma added you to Sharma Electricals on Rokad"
    assert member.email in email.text


def test_invite_uses_the_senders_language(runtime, factory, organization, invite_member, run_job):
    invite_member(sender=factory.create_admin(organization, language="hi"))

    run_job()

    assert "Sharma Electricals से जुड़ें" in runtime.mailer.sent[0].text


def test_admins_invite_states_the_role(runtime, invite_member, run_job):
    invite_member(role="admin")

    run_job()

    assert "as an admin" in runtime.mailer.sent[0].text


def test_senders_name_stays_text(runtime, factory, organization, invite_member, run_job):
    invite_member(sender=factory.create_admin(organization, name="<i>{business}</i>"))

    run_job()

    assert "&lt;i&gt;{business}&lt;/i&gt;" in runtime.mailer.sent[0].html


def test_concurrent_workers_send_each_invite_once(runtime, run_async, invite_member):
    members = [invite_member() for _ in range(3)]

    async def run_workers():
        await asyncio.gather(*(send_invites(runtime) for _ in range(3)))

    run_async(run_workers)

    assert sorted(list_recipients(runtime)) == sorted(member.email for member in members)


def test_failed_invite_does_not_block_the_next(runtime, invite_member, run_job):
    first, second = invite_member(), invite_member()
    runtime.mailer.errors_by_recipient[first.email] = MailDeliveryError("timeout")

    run_job()

    assert list_recipients(runtime) == [second.email]


def test_failed_invite_is_retried_after_a_delay(runtime, clock, invite_member, run_job):
    member = invite_member()
    runtime.mailer.errors_by_recipient[member.email] = MailDeliveryError("timeout")
    run_job()
    runtime.mailer.errors_by_recipient.clear()
    clock.advance(minutes=1)

    run_job()

    assert list_recipients(runtime) == [member.email]


def test_retries_end_after_the_last_attempt(runtime, db, invite_member, run_job):
    member = invite_member()
    db.execute("UPDATE invite SET attempt_count = :count", count=MAX_ATTEMPTS - 1)
    runtime.mailer.errors_by_recipient[member.email] = MailDeliveryError("timeout")

    run_job()

    assert db.find_all(Invite)[0].next_attempt_at is None


def test_refused_address_is_not_retried(runtime, db, invite_member, run_job):
    member = invite_member()
    runtime.mailer.errors_by_recipient[member.email] = RecipientRefusedError("550")

    run_job()

    assert db.find_all(Invite)[0].next_attempt_at is None


@pytest.mark.parametrize("change", [{"active": False}, {"email": "corrected@example.com"}])
def test_outdated_invite_is_not_sent(runtime, db, invite_member, run_job, change):
    db.update(Member, invite_member().id, **change)

    run_job()

    assert runtime.mailer.sent == []


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
def test_sent_invite_is_kept_while_the_daily_limit_counts_it(
    db, clock, invite_member, run_job, hours, expected_count
):
    invite_member()
    clock.advance(hours=hours)

    run_job()

    assert len(db.find_all(Invite)) == expected_count
