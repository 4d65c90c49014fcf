import datetime as dt

import pytest

from rokad.billing.models import Subscription
from rokad.organizations.models import Organization
from tests.support.clients import get_error, run_concurrently
from tests.support.stores import to_milliseconds


def get_expiry(response):
    return dt.datetime.fromisoformat(response.json()["subscription_expires_at"])


def test_valid_receipt_activates_the_plan(admin, store, set_purchase, verify_receipt, expires_at):
    set_purchase("1001", admin.org_id, expires_at)

    response = verify_receipt(store)

    assert (response.json()["plan_status"], get_expiry(response)) == ("active", expires_at)


def test_concurrent_repeats_store_one_subscription(admin, db, verify_receipt):
    responses = run_concurrently(
        *[lambda: verify_receipt("play_store", f"valid:{admin.org_id}")] * 4
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert len(db.find_all(Subscription)) == 1


@pytest.mark.parametrize("receipt", ["404", "..", "../1001", "1001?status=1", "1001#"])
def test_unknown_receipt_is_refused(
    admin, store, set_purchase, verify_receipt, expires_at, receipt
):
    set_purchase("1001", admin.org_id, expires_at)

    assert get_error(verify_receipt(store, receipt)) == (400, "invalid_receipt")


def test_expired_receipt_is_refused(admin, store, set_purchase, verify_receipt, clock):
    set_purchase("1001", admin.org_id, clock.now() - dt.timedelta(hours=1))

    assert get_error(verify_receipt(store)) == (400, "invalid_receipt")


def test_receipt_without_account_token_is_refused(store, set_purchase, verify_receipt, expires_at):
    set_purchase("1001", None, expires_at)

    assert get_error(verify_receipt(store)) == (400, "invalid_receipt")


def test_receipt_of_another_business_is_refused(
    foreign_admin, stores, store, set_purchase, verify_receipt, expires_at
):
    set_purchase("1001", foreign_admin.org_id, expires_at)

    assert get_error(verify_receipt(store)) == (409, "receipt_in_use")
    assert stores.acknowledged_tokens == []


def test_receipt_for_another_product_is_refused(admin, stores, verify_receipt, expires_at):
    stores.set_apple_subscription("1001", admin.org_id, expires_at, productId="stickers")

    assert get_error(verify_receipt("app_store")) == (400, "invalid_receipt")


@pytest.mark.parametrize("store_response", [(500, {}), (429, {}), (401, {}), (200, "<html>")])
def test_store_failure_is_a_retryable_error(stores, store, verify_receipt, store_response):
    stores.responses_by_path["/1001"] = store_response

    assert get_error(verify_receipt(store)) == (503, "service_unavailable")


def test_store_failure_keeps_the_receipt_out_of_the_log(stores, store, verify_receipt, caplog):
    stores.responses_by_path["/secret-receipt"] = (500, {})

    verify_receipt(store, "secret-receipt")

    assert "status 500" in caplog.text
    assert "secret-receipt" not in caplog.text


def test_receipt_is_refused_without_store_credentials(
    use_production_verifier, store, verify_receipt
):
    use_production_verifier()

    assert get_error(verify_receipt(store)) == (400, "invalid_receipt")


def test_partial_apple_credentials_prevent_start_up(use_production_verifier):
    with pytest.raises(ValueError, match="must be set together"):
        use_production_verifier(apple_key_id="apple-key")


def test_employee_cannot_subscribe(employee, verify_receipt):
    response = verify_receipt("play_store", f"valid:{employee.org_id}", member=employee)

    assert get_error(response) == (403, "admin_required")


def test_operator_contact_is_the_configured_address(admin):
    assert admin.get("/operator-contact").json() == {"email": "support@example.com"}


def test_revoked_apple_subscription_is_refused(admin, stores, verify_receipt, expires_at):
    stores.set_apple_subscription("1001", admin.org_id, expires_at, status=5)

    assert get_error(verify_receipt("app_store")) == (400, "invalid_receipt")


def test_apple_grace_period_counts_as_paid(admin, stores, verify_receipt, clock, expires_at):
    renewal_info = {"gracePeriodExpiresDate": to_milliseconds(expires_at)}
    stores.set_apple_subscription("1001", admin.org_id, clock.now(), 4, renewal_info)

    assert get_expiry(verify_receipt("app_store")) == expires_at


def test_apple_resubscription_for_another_business_leaves_the_first(
    admin, foreign_admin, db, stores, verify_receipt, expires_at
):
    stores.set_apple_subscription("1001", foreign_admin.org_id, expires_at)
    verify_receipt("app_store", member=foreign_admin)
    stores.set_apple_subscription("1002", admin.org_id, expires_at, originalTransactionId="1001")

    response = verify_receipt("app_store", "1002")

    assert response.json()["plan_status"] == "active"
    assert db.get(Organization, foreign_admin.org_id).subscription_expires_at is None


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("IN_GRACE_PERIOD", 200),
        ("CANCELED", 200),
        ("PENDING", 400),
        ("ON_HOLD", 400),
        ("PAUSED", 400),
        ("EXPIRED", 400),
    ],
)
def test_google_state_decides_the_outcome(
    admin, stores, verify_receipt, expires_at, state, expected_status
):
    stores.set_google_purchase("1001", admin.org_id, expires_at, state)

    assert verify_receipt("play_store").status_code == expected_status


def test_google_purchase_is_acknowledged_once(admin, stores, verify_receipt, expires_at):
    stores.set_google_purchase("1001", admin.org_id, expires_at)

    verify_receipt("play_store")
    verify_receipt("play_store")

    assert stores.acknowledged_tokens == ["1001"]


def test_rejected_google_credentials_are_not_blamed_on_the_receipt(stores, verify_receipt):
    stores.responses_by_path["/token"] = (400, {"error": "invalid_grant"})

    assert get_error(verify_receipt("play_store")) == (503, "service_unavailable")


def test_linked_google_purchase_replaces_its_predecessor(admin, stores, verify_receipt, expires_at):
    stores.set_google_purchase("1001", admin.org_id, expires_at + dt.timedelta(days=335))
    verify_receipt("play_store", "1001")
    stores.set_google_purchase("1002", None, expires_at, linkedPurchaseToken="1001")

    assert get_expiry(verify_receipt("play_store", "1002")) == expires_at


def test_linked_google_purchase_stays_with_its_business(
    admin, foreign_admin, stores, verify_receipt, expires_at
):
    stores.set_google_purchase("1001", admin.org_id, expires_at)
    verify_receipt("play_store", "1001")
    stores.set_google_purchase("1002", None, expires_at, linkedPurchaseToken="1001")

    response = verify_receipt("play_store", "1002", member=foreign_admin)

    assert get_error(response) == (409, "receipt_in_use")
