"""Inserts that a client can safely repeat, because it generates the record's id."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession


async def insert_if_absent(session: AsyncSession, record: SQLModel) -> bool:
    """Inserts `record` and returns True, or returns False if it violates a unique constraint.

    After False, read the row by id. If row policies hide it, the id belongs to someone else.
    `record` is not added to the session, so later changes to it are not flushed.
    """
    result = await session.exec(
        insert(type(record)).on_conflict_do_nothing(),
        params={name: getattr(record, name) for name in type(record).model_fields},
        execution_options={"dml_strategy": "raw", "preserve_rowcount": True},
    )
    return result.rowcount == 1
