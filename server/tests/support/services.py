"""Real Redis and SMTP servers on free loopback ports, and the production settings to use them."""

import email
import email.policy
import secrets
import socket
import subprocess
import time
from contextlib import contextmanager

from aiosmtpd.controller import Controller

WAIT_TIMEOUT_SECONDS = 180


def wait_until(get_result):
    """Returns the first true result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.05)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_redis(port):
    """The server keeps nothing on disk, so it starts empty each time."""
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, stdout=subprocess.DEVNULL):
        wait_until(lambda: is_port_open(port))
        yield


class SmtpInbox:
    def __init__(self, refusals):
        self.messages = []
        self._refusals = refusals

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self._refusals.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def find_message(self, recipient):
        return next((item for item in reversed(self.messages) if recipient in item["To"]), None)


@contextmanager
def run_smtp(port, refusals=None):
    """`refusals` maps a recipient to the server's reply."""
    inbox = SmtpInbox(refusals or {})
    controller = Controller(
        inbox,
        "127.0.0.1",
        port,
        ready_timeout=WAIT_TIMEOUT_SECONDS,
        server_hostname="localhost",
        enable_SMTPUTF8=False,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


def build_production_environment(database_url, photo_directory, redis_port, smtp_port):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "SECRET_KEY": secrets.token_hex(32),
        "PHOTO_DIRECTORY": str(photo_directory),
        "OPERATOR_EMAIL": "support@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "rokad@example.com",
    }
