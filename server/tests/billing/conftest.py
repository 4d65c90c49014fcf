import datetime as dt
from dataclasses import replace

import pytest

from rokad.billing.stores import create_receipt_verifier
from tests.support.stores import serve_mock_stores


@pytest.fixture
def organization(factory, clock):
    return factory.create_organization(trial_ends_at=clock.now() - dt.timedelta(days=1))


@pytest.fixture
def expires_at(clock):
    return clock.now().replace(microsecond=0) + dt.timedelta(days=30)


@pytest.fixture
def use_production_verifier(client, runtime):
    def install_verifier(**settings):
        verifier = create_receipt_verifier(
            runtime.settings.model_copy(update=settings), runtime.clock
        )
        client.app.state.runtime = replace(runtime, receipt_verifier=verifier)

    yield install_verifier
    client.app.state.runtime = runtime


@pytest.fixture
def stores(use_production_verifier, tmp_path):
    with serve_mock_stores() as stores:
        use_production_verifier(**stores.write_credentials(tmp_path))
        yield stores


@pytest.fixture
def verify_receipt(admin):
    def post_receipt(store, receipt="1001", member=admin):
        return member.post("/subscriptions/verify", json={"store": store, "receipt": receipt})

    return post_receipt


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.param


@pytest.fixture
def set_purchase(stores, store):
    return stores.set_apple_subscription if store == "app_store" else stores.set_google_purchase
