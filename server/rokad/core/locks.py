from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Serializes a check and its write where there is no row to lock. The commit releases it."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
