import json
from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect


def build_credentials(member):
    return json.dumps({"token": member.token, "organization_id": str(member.org_id)})


@contextmanager
def open_socket(member):
    """Yields the member's authenticated socket, after its `ready` message."""
    with member.client.websocket_connect("/ws") as socket:
        socket.send_text(build_credentials(member))
        assert socket.receive_json() == {"event": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code
