import os
from contextlib import contextmanager
from uuid import uuid4

from dev.databases import create_database_if_absent, drop_database, replace_database_name
from rokad.migrations.runner import upgrade_database

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")


@contextmanager
def create_test_database():
    """Yields the URL of a new, migrated database on the server that DATABASE_URL names."""
    database_url = replace_database_name(SERVER_URL, f"rokad_test_{uuid4().hex[:12]}")
    create_database_if_absent(database_url)
    try:
        upgrade_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
