"""Connection pools, and the tenant session on which row policies apply."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import URL, Connection, event, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import SessionTransaction
from sqlmodel import Session
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.core.enums import Role
from rokad.core.settings import DatabaseSettings

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

SET_TENANT = text(
    "SELECT set_config('role', 'rokad_app', true),"
    " set_config('rokad.org_id', :org_id, true),"
    " set_config('rokad.member_id', :member_id, true),"
    " set_config('rokad.member_role', :member_role, true)"
)

AfterCommitCallback = Callable[[], Awaitable[object]]


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    """Returns `database_url` in the form that `psycopg.connect` takes."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = _create_engine(settings, isolation_level="READ COMMITTED")
        # Authentication is one statement per request; autocommit spares it two round trips.
        self.autocommit_engine = _create_engine(settings, isolation_level="AUTOCOMMIT")

    async def dispose(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


def _create_engine(settings: DatabaseSettings, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(settings.database_url),
        isolation_level=isolation_level,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # The most recently used connection has the statements prepared and their plans cached.
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Parameters hold users' notes and addresses, which must stay out of logged errors.
        hide_parameters=True,
    )


class _TenantSession(Session):
    pass


@event.listens_for(_TenantSession, "after_begin")
def _set_tenant(session: Session, _: SessionTransaction, connection: Connection) -> None:
    # The settings are transaction-local, so they are repeated for each transaction. Set once,
    # they would lapse at a commit and leave the session with the owner's privileges.
    connection.execute(SET_TENANT, session.info["tenant"])


@asynccontextmanager
async def open_tenant_session(
    database: Database, org_id: UUID, member_id: UUID, role: Role
) -> AsyncIterator[AsyncSession]:
    """Opens a transaction that sees only the rows that the member may see."""
    tenant = {"org_id": str(org_id), "member_id": str(member_id), "member_role": role.value}
    session = AsyncSession(
        database.engine,
        sync_session_class=_TenantSession,
        expire_on_commit=False,
        info={"tenant": tenant},
    )
    async with commit_on_exit(session):
        yield session


@asynccontextmanager
async def commit_on_exit(session: AsyncSession) -> AsyncIterator[None]:
    """Commits `session` and runs its after-commit callbacks, or rolls back on an exception."""
    async with session:
        yield
        await session.commit()
    for callback in session.info.get("after_commit", ()):
        try:
            await callback()
        except Exception:
            # The write is durable, so the request has succeeded whatever the callback does.
            logger.exception("After-commit callback failed")


def run_after_commit(session: AsyncSession, callback: AfterCommitCallback) -> None:
    """Schedules `callback` for after the commit of `session`. A rollback discards it."""
    session.info.setdefault("after_commit", []).append(callback)
