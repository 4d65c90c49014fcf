"""Database access that bypasses row policies. pyproject.toml lists the modules that may use it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.core.database import Database, commit_on_exit


@asynccontextmanager
async def open_owner_session(database: Database) -> AsyncIterator[AsyncSession]:
    """Opens a transaction as the database owner.

    It shares its pool with tenant sessions, so opening one inside the other can exhaust the pool.
    """
    session = AsyncSession(database.engine, expire_on_commit=False)
    async with commit_on_exit(session):
        yield session


def open_owner_connection(database: Database) -> AsyncConnection:
    """Returns an autocommit connection, for use as an async context manager."""
    return database.autocommit_engine.connect()
