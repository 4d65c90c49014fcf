"""Runs statements in the request's transaction without building ORM instances, which is slow."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, Select

from rokad.core.context import Actor, TenantContext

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


def get_visibility_params(actor: Actor) -> dict[str, UUID | None]:
    """Repeats what the row policies imply, because the planner needs it to choose an index."""
    return {"org_id": actor.org_id, "own_member_id": None if actor.is_admin else actor.member_id}
