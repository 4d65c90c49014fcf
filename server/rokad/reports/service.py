from collections.abc import AsyncIterator

from anyio import CapacityLimiter, to_process
from sqlalchemy.ext.asyncio import AsyncConnection

from rokad.auth.dependencies import open_tenant_context
from rokad.core.context import Actor, TenantContext
from rokad.core.dates import reject_reversed_range
from rokad.core.queries import force_custom_plans
from rokad.core.runtime import Runtime
from rokad.reports.bills import fetch_bills, stream_archive
from rokad.reports.daily_totals import fetch_daily_totals
from rokad.reports.export_data import reject_oversized_export
from rokad.reports.export_process import create_workbook
from rokad.reports.filters import ReportFilter
from rokad.reports.schemas import (
    CalendarResponse,
    RangeQuery,
    ReportQuery,
    ReportResponse,
    StatementQuery,
    StatementResponse,
)
from rokad.reports.statement import fetch_statement
from rokad.reports.totals import fetch_totals


async def get_report(context: TenantContext, query: ReportQuery) -> ReportResponse:
    connection = await _prepare_connection(context)
    return await fetch_totals(connection, _build_filter(context.actor, query))


async def get_statement(context: TenantContext, query: StatementQuery) -> StatementResponse:
    connection = await _prepare_connection(context)
    lines = await fetch_statement(connection, _build_filter(context.actor, query))
    return StatementResponse(items=lines)


async def get_calendar(context: TenantContext, query: RangeQuery) -> CalendarResponse:
    connection = await _prepare_connection(context)
    days = await fetch_daily_totals(connection, _build_filter(context.actor, query))
    return CalendarResponse(items=days)


async def export_workbook(
    runtime: Runtime, actor: Actor, query: ReportQuery, limiter: CapacityLimiter
) -> bytes:
    report_filter = _build_filter(actor, query)
    async with open_tenant_context(runtime, actor) as context:
        await reject_oversized_export(await _prepare_connection(context), report_filter)
    # Unlike ProcessPoolExecutor, AnyIO's pool replaces a dead process and stops idle ones.
    return await to_process.run_sync(
        create_workbook,
        runtime.settings,
        actor.member_id,
        actor.role,
        report_filter,
        runtime.clock.now(),
        limiter=limiter,
    )


async def export_bills(context: TenantContext, query: ReportQuery) -> AsyncIterator[bytes]:
    """The returned stream needs no database connection."""
    connection = await _prepare_connection(context)
    bills = await fetch_bills(connection, _build_filter(context.actor, query))
    return stream_archive(context.runtime.blob_store, bills)


async def _prepare_connection(context: TenantContext) -> AsyncConnection:
    await force_custom_plans(context)
    return await context.session.connection()


def _build_filter(actor: Actor, query: RangeQuery) -> ReportFilter:
    reject_reversed_range(query.from_date, query.to_date)
    criteria = query.model_dump(exclude_none=True)
    if not actor.is_admin:
        # Row policies imply this condition, but only an explicit one selects the member's index.
        criteria.setdefault("member_id", actor.member_id)
    return ReportFilter(org_id=actor.org_id, **criteria)
