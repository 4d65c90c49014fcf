from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partialmethod
from threading import Barrier
from uuid import UUID

from starlette.testclient import TestClient


@dataclass
class AccountClient:
    """Sends requests with an account's token."""

    client: TestClient
    account_id: str
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


@dataclass
class MemberClient(AccountClient):
    """Sends requests as one member of one business. `id` is the member id."""

    id: UUID
    org_id: UUID
    name: str
    role: str

    @property
    def headers(self):
        return super().headers | {"X-Organization-Id": str(self.org_id)}


def get_error(response):
    """Returns `(status, code)`."""
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    """Returns the `{field: code}` of a 422 response."""
    assert response.status_code == 422, response.text
    return {error["field"]: error["code"] for error in response.json()["field_errors"]}


def run_concurrently(*functions):
    """Starts all `functions` at the same moment, and returns their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
