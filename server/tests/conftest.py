"""One database and one running app per pytest process, both reset before each test."""

import pytest
from starlette.testclient import TestClient

from rokad.app import create_app
from tests.support.database_access import DatabaseAccess
from tests.support.databases import create_test_database
from tests.support.factory import Factory
from tests.support.runtime import create_test_runtime, reset_state


@pytest.fixture(scope="session")
def database_url():
    with create_test_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def shared_db(database_url):
    db = DatabaseAccess(database_url)
    yield db
    db.engine.dispose()


@pytest.fixture(scope="session")
def shared_client(database_url, tmp_path_factory):
    runtime = create_test_runtime(database_url, tmp_path_factory.mktemp("photos"))
    with TestClient(create_app(runtime)) as client:
        yield client


@pytest.fixture
def runtime(shared_client, shared_db):
    runtime = shared_client.app.state.runtime
    reset_state(runtime, shared_db)
    return runtime


@pytest.fixture
def client(shared_client, runtime):
    """Sends anonymous requests."""
    return shared_client


@pytest.fixture
def db(shared_db, runtime):
    return shared_db


@pytest.fixture
def run_async(client):
    """Calls an async function on the app's event loop: `run_async(function, *arguments)`."""
    return client.portal.call


@pytest.fixture
def clock(runtime):
    return runtime.clock


@pytest.fixture
def factory(db, client, runtime):
    return Factory(db, client, runtime)


@pytest.fixture
def organization(factory):
    return factory.create_organization()


@pytest.fixture
def admin(factory, organization):
    return factory.create_admin(organization)


@pytest.fixture
def employee(factory, organization):
    return factory.create_employee(organization)


@pytest.fixture
def colleague(factory, organization):
    return factory.create_employee(organization, name="Sunil Yadav")


@pytest.fixture
def foreign_admin(factory):
    """The admin of another business."""
    return factory.create_admin(
        factory.create_organization(name="Gupta Caterers"), name="Neha Gupta"
    )
