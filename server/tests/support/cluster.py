"""A PostgreSQL cluster that a test may crash. It listens only on a socket in its own directory."""

import os
import pwd
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tests.support.services import WAIT_TIMEOUT_SECONDS


def find_program(name):
    # Debian keeps the server's programs off PATH.
    return shutil.which(name) or Path(
        subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name
    )


def get_owner_options():
    """PostgreSQL refuses to run as root."""
    if os.geteuid() != 0:
        return {}
    owner = pwd.getpwnam("nobody")
    return {"user": owner.pw_uid, "group": owner.pw_gid}


class Cluster:
    def __init__(self, directory):
        self._directory = directory
        self.database_url = f"postgresql://rokad@/postgres?host={directory}&port=5432"

    def initialize(self):
        if owner := get_owner_options():
            shutil.chown(self._directory, **owner)
        options = ["--username=rokad", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        self._run_program("initdb", "--no-sync", *options)

    @contextmanager
    def run(self):
        """Ends with an immediate shutdown, so the next start has to recover from the WAL."""
        options = f"-c listen_addresses='' -k {self._directory} -p 5432"
        self._run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")
        try:
            yield
        finally:
            self._run_program("pg_ctl", "stop", "--mode=immediate")

    def _run_program(self, name, *arguments):
        subprocess.run(
            [find_program(name), "--pgdata=data", *arguments],
            cwd=self._directory,
            env=os.environ | {"LC_ALL": "C", "PGCTLTIMEOUT": str(WAIT_TIMEOUT_SECONDS)},
            stdout=subprocess.DEVNULL,
            check=True,
            **get_owner_options(),
        )


@contextmanager
def create_cluster():
    # Only the current user can enter pytest's temporary directories.
    with tempfile.TemporaryDirectory(prefix="rokad-") as directory:
        cluster = Cluster(directory)
        cluster.initialize()
        yield cluster
