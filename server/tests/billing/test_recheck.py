import datetime as dt

import pytest

from rokad.billing.jobs import recheck_subscriptions
from rokad.billing.service import extend_plan
from rokad.gateways.receipt_verifier import StoreUnavailableError
from rokad.organizations.models import Organization
from rokad.organizations.plan import get_plan_status

MONTH = dt.timedelta(days=30)


@pytest.fixture
def run_job(client, run_async):
    return lambda: run_async(recheck_subscriptions, client.app.state.runtime)


@pytest.fixture
def get_status(db, admin, clock):
    def read_status():
        row = db.get(Organization, admin.org_id)
        return get_plan_status(row.trial_ends_at, row.subscription_expires_at, clock.now())

    return read_status


@pytest.fixture
def subscription(admin, store, set_purchase, verify_receipt, expires_at):
    set_purchase("1001", admin.org_id, expires_at)
    verify_receipt(store).raise_for_status()


@pytest.fixture
def refund_purchase(admin, store, set_purchase, expires_at):
    refunded_state = 5 if store == "app_store" else "EXPIRED"
    return lambda: set_purchase("1001", admin.org_id, expires_at, refunded_state)


@pytest.mark.usefixtures("subscription")
class TestSubscribedBusiness:
    def test_renewal_moves_the_expiry(self, admin, db, clock, set_purchase, expires_at, run_job):
        set_purchase("1001", admin.org_id, expires_at + MONTH)
        clock.set_time(expires_at)

        run_job()

        assert db.get(Organization, admin.org_id).subscription_expires_at == expires_at + MONTH

    def test_plan_stays_active_between_its_expiry_and_the_next_check(
        self, clock, expires_at, run_job, get_status
    ):
        clock.set_time(expires_at - dt.timedelta(minutes=30))
        run_job()

        clock.advance(minutes=59)

        assert get_status() == "active"

    def test_confirmed_lapse_expires_the_plan(self, clock, expires_at, run_job, get_status):
        clock.set_time(expires_at)

        run_job()

        assert get_status() == "expired"

    def test_refund_expires_the_plan(self, clock, refund_purchase, run_job, get_status):
        refund_purchase()
        clock.advance(days=1)

        run_job()

        assert get_status() == "expired"

    def test_refund_keeps_the_operators_extension(
        self, admin, runtime, run_async, clock, refund_purchase, run_job, get_status
    ):
        run_async(extend_plan, runtime, admin.org_id, MONTH)
        refund_purchase()
        clock.advance(days=1)

        run_job()

        assert get_status() == "active"

    def test_store_outage_does_not_expire_the_plan(
        self, stores, clock, expires_at, run_job, get_status
    ):
        stores.responses_by_path["/"] = (503, {})
        clock.set_time(expires_at + dt.timedelta(days=10))

        with pytest.raises(StoreUnavailableError):
            run_job()

        assert get_status() == "active"

    def test_receipt_unknown_to_the_store_keeps_the_paid_period(
        self, admin, db, stores, clock, expires_at, run_job
    ):
        stores.responses_by_path["/1001"] = (410, {})
        clock.advance(days=1)

        run_job()

        assert db.get(Organization, admin.org_id).subscription_expires_at == expires_at

    def test_subscription_is_not_checked_twice_in_a_day(
        self, clock, refund_purchase, run_job, get_status
    ):
        refund_purchase()
        clock.advance(hours=23)

        run_job()

        assert get_status() == "active"


def test_failed_acknowledgement_is_repeated(admin, stores, verify_receipt, expires_at, run_job):
    stores.set_google_purchase("1001", admin.org_id, expires_at)
    stores.responses_by_path[":acknowledge"] = (503, {})
    verify_receipt("play_store").raise_for_status()
    stores.responses_by_path.clear()

    run_job()

    assert stores.acknowledged_tokens == ["1001"]


def test_ended_trial_is_stored_as_expired(admin, db, run_job):
    run_job()

    assert db.get(Organization, admin.org_id).plan_status == "expired"
