"""Points the shared fixtures at a deployment. Tests keep apart by having their own business."""

import pytest

from tests.support.deployment import run_deployment


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
def client(deployment):
    return deployment.client


@pytest.fixture
def db(deployment):
    return deployment.db


@pytest.fixture
def factory(deployment):
    return deployment.factory
