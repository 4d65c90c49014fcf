import pytest

from tests.support.routes import create_records


@pytest.fixture
def records(db, factory, organization, admin, employee):
    return create_records(db, factory, organization, admin, employee)
