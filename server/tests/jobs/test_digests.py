import asyncio

import pytest

from rokad.gateways.mailer import MailDeliveryError, RecipientRefusedError
from rokad.jobs.digests import send_digests
from rokad.members.models import Member
from rokad.organizations.models import Organization
from tests.support.money import submit_expense


@pytest.fixture
def run_job_after(runtime, run_async, clock):
    """Returns the e-mails of that run alone."""

    def run_job(**duration):
        clock.advance(**duration)
        runtime.mailer.sent.clear()
        run_async(send_digests, runtime)
        return list(runtime.mailer.sent)

    return run_job


def test_unread_alert_is_sent_after_30_seconds(admin, employee, run_job_after):
    submit_expense(employee, amount="1200")

    [email] = run_job_after(seconds=30)

    assert email.recipient == admin.email
    assert all(fact in email.text for fact in ("Ramesh Kumar", "₹1,200", "Sharma Electricals"))


def test_alert_is_not_sent_before_30_seconds(factory, employee, run_job_after):
    factory.create_notification(employee)

    assert run_job_after(seconds=29) == []


def test_read_alert_is_not_sent(factory, employee, run_job_after):
    factory.create_notification(employee, read=True)

    assert run_job_after(seconds=30) == []


def test_alert_is_sent_only_once(factory, employee, run_job_after):
    factory.create_notification(employee)
    run_job_after(seconds=30)

    assert run_job_after(hours=1) == []


def test_later_alerts_wait_15_minutes_and_share_one_digest(factory, employee, run_job_after):
    factory.create_notification(employee)
    run_job_after(seconds=30)
    factory.create_notification(employee)
    factory.create_notification(employee)

    early_emails, [email] = run_job_after(minutes=14), run_job_after(minutes=1)

    assert early_emails == []
    assert email.subject == "Sharma Electricals: 2 new alerts"


@pytest.mark.parametrize("columns", [{"email_alerts": False}, {"active": False}, {"user_id": None}])
def test_opted_out_inactive_or_unjoined_member_gets_no_digest(
    db, factory, employee, run_job_after, columns
):
    factory.create_notification(employee)
    db.update(Member, employee.id, **columns)

    assert run_job_after(seconds=30) == []


def test_closing_business_sends_no_digest(db, factory, admin, employee, run_job_after):
    factory.create_notification(employee)
    db.update(Organization, admin.org_id, closing_member_id=admin.id)

    assert run_job_after(seconds=30) == []


def test_digest_uses_the_readers_language(factory, organization, run_job_after):
    factory.create_notification(factory.create_employee(organization, language="hi"))

    assert "1 नई सूचना" in run_job_after(seconds=30)[0].text


def test_long_digest_counts_the_alerts_that_it_omits(factory, employee, run_job_after):
    for _ in range(23):
        factory.create_notification(employee)

    assert "And 3 more." in run_job_after(seconds=30)[0].text


def test_failed_recipient_does_not_block_the_other(
    runtime, factory, employee, colleague, run_job_after
):
    factory.create_notification(employee)
    factory.create_notification(colleague)
    runtime.mailer.errors_by_recipient[employee.email] = MailDeliveryError("timeout")

    assert [email.recipient for email in run_job_after(seconds=30)] == [colleague.email]


@pytest.mark.parametrize(
    ("error", "expected_count"), [(MailDeliveryError("451"), 1), (RecipientRefusedError("550"), 0)]
)
def test_only_a_temporary_failure_is_retried(
    runtime, factory, employee, run_job_after, error, expected_count
):
    factory.create_notification(employee)
    runtime.mailer.errors_by_recipient[employee.email] = error
    run_job_after(seconds=30)
    runtime.mailer.errors_by_recipient.clear()

    assert len(run_job_after(minutes=15)) == expected_count


def test_concurrent_workers_send_one_digest(runtime, run_async, factory, clock, employee):
    factory.create_notification(employee)
    clock.advance(seconds=30)

    async def run_workers():
        await asyncio.gather(*(send_digests(runtime) for _ in range(4)))

    run_async(run_workers)

    assert len(runtime.mailer.sent) == 1
