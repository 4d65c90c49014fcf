"""Runs statements in the request's transaction without building ORM instances, which is slow."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Executable, Row, Select

from rokad.core.context import TenantContext

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


async def execute_statement(context: TenantContext, statement: Executable, **params: Any) -> None:
    connection = await context.session.connection()
    await connection.execute(statement, params)


async def fetch_rows(
    context: TenantContext, statement: Executable, **params: Any
) -> Sequence[AnyRow]:
    connection = await context.session.connection()
    return (await connection.execute(statement, params)).all()


async def fetch_row(context: TenantContext, statement: Executable, **params: Any) -> AnyRow | None:
    rows = await fetch_rows(context, statement, **params)
    return rows[0] if rows else None
