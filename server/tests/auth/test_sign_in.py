from functools import partial

import pytest

from rokad.auth.jobs import clean_up_sign_ins
from rokad.auth.models import SignInCode
from rokad.gateways.mailer import MailDeliveryError, RecipientRefusedError
from tests.support.clients import get_error, get_field_errors, run_concurrently

EMAIL = "worker@example.com"


@pytest.fixture
def request_code(client):
    return lambda email=EMAIL, **fields: client.post(
        "/auth/request", json={"email": email, **fields}
    )


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def code(runtime, request_code):
    request_code()
    return runtime.mailer.find_last_code(EMAIL)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def fetch_account(client, verification):
    return client.get(
        "/me", headers={"Authorization": f"Bearer {verification.json()['token']}"}
    ).json()


def test_first_sign_in_creates_an_account_without_memberships(client, verify_code, code):
    account = fetch_account(client, verify_code(code))

    assert (account["email"], account["memberships"]) == (EMAIL, [])


def test_invited_address_joins_whatever_its_case(client, factory, organization, verify_code, code):
    member = factory.create_invited_member(organization, email=EMAIL)

    account = fetch_account(client, verify_code(code, email=" WORKER@Example.com "))

    assert [membership["id"] for membership in account["memberships"]] == [str(member.id)]


def test_address_that_decodes_to_another_mailbox_is_refused(request_code):
    response = request_code("=?utf-8?q?worker?=@example.com")

    assert get_field_errors(response) == {"email": "value_error"}


def test_second_sign_in_reaches_the_same_account(client, factory, verify_code, code):
    existing_account = factory.create_account(EMAIL)

    assert fetch_account(client, verify_code(code))["id"] == existing_account.account_id


def test_response_does_not_reveal_whether_the_address_is_known(employee, request_code):
    known, unknown = request_code(employee.email), request_code("stranger@example.com")

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )


def test_code_is_stored_as_a_hash(db, code):
    [record] = db.find_all(SignInCode)

    assert record.code_hash.startswith("$argon2id$")


def test_email_is_in_the_requested_language(runtime, request_code):
    request_code(language="hi")

    assert runtime.mailer.sent[0].subject == "आपका Rokad कोड"


def test_new_account_keeps_the_language_of_its_code(client, runtime, request_code, verify_code):
    request_code(language="hi")

    account = fetch_account(client, verify_code(runtime.mailer.find_last_code(EMAIL)))

    assert account["language"] == "hi"


def test_wrong_code_is_refused(verify_code, wrong_code):
    assert get_error(verify_code(wrong_code)) == (400, "invalid_code")


def test_code_of_another_address_is_refused(verify_code, code):
    assert get_error(verify_code(code, email="other@example.com")) == (400, "invalid_code")


def test_code_works_once_even_in_parallel(verify_code, code):
    responses = run_concurrently(*[partial(verify_code, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(clock, verify_code, code, seconds, expected_status):
    clock.advance(seconds=seconds)

    assert verify_code(code).status_code == expected_status


def test_new_code_cancels_the_previous_one(db, request_code, code):
    request_code()

    records = sorted(db.find_all(SignInCode), key=lambda record: record.created_at)
    assert [record.code_hash is not None for record in records] == [False, True]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(verify_code, code, wrong_code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(wrong_code)

    assert verify_code(code).status_code == expected_status


def test_parallel_guesses_get_five_attempts(verify_code, wrong_code):
    responses = run_concurrently(*[partial(verify_code, wrong_code)] * 20)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 15


def test_address_gets_five_codes_an_hour_even_in_parallel(request_code):
    responses = run_concurrently(*[request_code] * 8)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


def test_hourly_limit_lapses(clock, request_code):
    for _ in range(5):
        request_code()

    clock.advance(hours=1)

    assert request_code().status_code == 204


def test_daily_limit_counts_every_client_ip(db, clock, request_code):
    for index in range(50):
        db.add(
            SignInCode(
                email=EMAIL, language="en", client_ip=f"192.0.2.{index}", created_at=clock.now()
            )
        )
    clock.advance(hours=23)

    assert get_error(request_code()) == (429, "too_many_codes")


def test_client_ip_limit_counts_every_address(monkeypatch, runtime, request_code):
    monkeypatch.setattr(runtime.settings, "sign_in_hourly_limit_per_ip", 1)
    request_code("first@example.com")

    assert get_error(request_code("second@example.com")) == (429, "too_many_codes")


def test_smtp_outage_does_not_use_up_the_limit(runtime, request_code):
    runtime.mailer.errors_by_recipient[EMAIL] = MailDeliveryError()

    errors = [get_error(request_code()) for _ in range(6)]

    assert errors == [(503, "email_unavailable")] * 6


def test_failed_resend_keeps_the_previous_code(runtime, request_code, verify_code, code):
    runtime.mailer.errors_by_recipient[EMAIL] = MailDeliveryError()

    request_code()

    assert verify_code(code).status_code == 200


def test_refused_address_is_a_field_error(runtime, request_code):
    runtime.mailer.errors_by_recipient[EMAIL] = RecipientRefusedError()

    assert get_field_errors(request_code()) == {"email": "value_error"}


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
def test_clean_up_removes_codes_after_a_day(
    db, clock, runtime, run_async, code, hours, expected_count
):
    clock.advance(hours=hours)

    run_async(clean_up_sign_ins, runtime)

    assert len(db.find_all(SignInCode)) == expected_count
