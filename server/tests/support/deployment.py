"""The production entry points, on a PostgreSQL cluster, Redis and SMTP server of their own."""

import os
import resource
import sys
from contextlib import ExitStack, contextmanager
from functools import partial
from types import SimpleNamespace

import httpx

from rokad.core.clock import Clock
from rokad.core.settings import Settings
from rokad.migrations.runner import upgrade_database
from tests.support.cluster import create_cluster
from tests.support.database_access import DatabaseAccess
from tests.support.factory import Factory
from tests.support.services import (
    WAIT_TIMEOUT_SECONDS,
    build_production_environment,
    find_free_port,
    is_port_open,
    run_process,
    run_redis,
    run_smtp,
    wait_until,
)

MEMORY_CAP_BYTES = 512 * 1024 * 1024


class Service:
    """Runs for as long as the context manager that `run` returns. `value` is what that yields."""

    def __init__(self, run):
        self._run = run
        self._stack = ExitStack()

    def __enter__(self):
        self.value = self._stack.enter_context(self._run())
        return self

    def __exit__(self, *exception):
        self._stack.close()

    @contextmanager
    def interrupt(self):
        self._stack.close()
        try:
            yield
        finally:
            self.value = self._stack.enter_context(self._run())


@contextmanager
def run_module(arguments, environment, log_path):
    with (
        log_path.open("a") as log_file,
        run_process(
            [sys.executable, "-m", *arguments],
            env=os.environ | environment,
            cwd=log_path.parent,
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        # Other systems cannot limit a running process.
        if sys.platform == "linux":
            resource.prlimit(process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)
        yield process


@contextmanager
def run_api(port, environment, log_path):
    arguments = ["uvicorn", "rokad.main:app", "--port", str(port)]
    with run_module(arguments, environment, log_path) as process:
        wait_until(lambda: is_port_open(port) or process.poll() is not None)
        assert process.poll() is None, log_path.read_text()
        yield process


@contextmanager
def run_deployment(directory):
    """Yields the services, their logs, and a `client`, `db` and `factory` that reach them."""
    api_port, redis_port, smtp_port = (find_free_port() for _ in range(3))
    api_log, worker_log = directory / "api.log", directory / "worker.log"
    photo_directory = directory / "photos"
    photo_directory.mkdir()
    with ExitStack() as stack:

        def start_service(run, *arguments):
            return stack.enter_context(Service(partial(run, *arguments)))

        cluster = stack.enter_context(create_cluster())
        postgresql = start_service(cluster.run)
        upgrade_database(cluster.database_url)
        db = DatabaseAccess(cluster.database_url)
        stack.callback(db.engine.dispose)
        environment = build_production_environment(
            cluster.database_url, photo_directory, redis_port, smtp_port
        )
        settings = Settings(**{name.lower(): value for name, value in environment.items()})
        client = stack.enter_context(
            httpx.Client(
                base_url=f"http://127.0.0.1:{api_port}",
                timeout=WAIT_TIMEOUT_SECONDS,
                trust_env=False,
                # A reused connection can race with uvicorn's keep-alive timeout.
                headers={"Connection": "close"},
            )
        )
        yield SimpleNamespace(
            postgresql=postgresql,
            redis=start_service(run_redis, redis_port),
            smtp=start_service(run_smtp, smtp_port),
            worker=start_service(
                run_module, ["arq", "rokad.worker.WorkerSettings"], environment, worker_log
            ),
            api=start_service(run_api, api_port, environment, api_log),
            api_log=api_log,
            worker_log=worker_log,
            photo_directory=photo_directory,
            client=client,
            db=db,
            factory=Factory(db, client, SimpleNamespace(clock=Clock(), settings=settings)),
        )
