"""Runs the API in a process of its own, with the test runtime."""

import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import uvicorn

from rokad.app import create_app
from tests.support.runtime import create_test_runtime

SERVER_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def run_api_process(settings):
    """Yields `host:port`. The port already listens, so a connection waits for the start-up."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = [str(listener.fileno()), settings.database_url, settings.photo_directory]
        process = subprocess.Popen(
            [sys.executable, "-m", __name__, *arguments],
            cwd=SERVER_DIRECTORY,
            pass_fds=[listener.fileno()],
        )
        port = listener.getsockname()[1]
    try:
        yield f"127.0.0.1:{port}"
    finally:
        process.terminate()
        process.wait(timeout=60)


if __name__ == "__main__":
    descriptor, database_url, photo_directory = sys.argv[1:]
    app = create_app(create_test_runtime(database_url, Path(photo_directory)))
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
    server.run(sockets=[socket.socket(fileno=int(descriptor))])
