"""One API process takes the write, and another holds the socket."""

import json
from contextlib import contextmanager
from dataclasses import replace

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.api_process import run_api_process
from tests.support.money import read_json, submit_expense
from tests.support.sockets import build_credentials

TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def addresses(shared_client):
    settings = shared_client.app.state.runtime.settings
    with run_api_process(settings) as first_address, run_api_process(settings) as second_address:
        yield first_address, second_address


@pytest.fixture
def route_to_first_process(addresses):
    with httpx.Client(
        base_url=f"http://{addresses[0]}", timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield lambda member: replace(member, client=client)


@contextmanager
def open_remote_socket(address, member):
    with connect(f"ws://{address}/ws", open_timeout=TIMEOUT_SECONDS, proxy=None) as socket:
        socket.send(build_credentials(member))
        assert json.loads(socket.recv(TIMEOUT_SECONDS)) == {"event": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code


def test_submission_reaches_the_admins_socket(addresses, route_to_first_process, admin, employee):
    with open_remote_socket(addresses[1], admin) as socket:
        expense = submit_expense(route_to_first_process(employee))

        notification = json.loads(socket.recv(TIMEOUT_SECONDS))["notification"]

    assert (notification["type"], notification["ref_id"]) == ("expense_submitted", expense["id"])


def test_sign_out_closes_the_socket(addresses, route_to_first_process, employee):
    with open_remote_socket(addresses[1], employee) as socket:
        route_to_first_process(employee).post("/auth/logout")

        assert receive_close_code(socket) == 4401


def test_deactivation_closes_the_socket(addresses, route_to_first_process, admin, employee):
    with open_remote_socket(addresses[1], employee) as socket:
        remote_admin = route_to_first_process(admin)
        read_json(remote_admin.patch(f"/members/{employee.id}", json={"active": False}))

        assert receive_close_code(socket) == 4403
