"""The part of an export that runs in a worker process, where it cannot slow other requests.

The process imports only this module's dependencies. Keep FastAPI and the gateways out of them.
"""

import asyncio
import datetime as dt
from uuid import UUID

from rokad.core.database import Database, open_tenant_session
from rokad.core.enums import Role
from rokad.core.settings import DatabaseSettings
from rokad.reports.export_data import ExportData, fetch_export_data
from rokad.reports.filters import ReportFilter


def create_workbook(
    settings: DatabaseSettings,
    member_id: UUID,
    role: Role,
    report_filter: ReportFilter,
    exported_at: dt.datetime,
) -> bytes:
    # The API process imports this module too, and has no use for openpyxl's memory.
    from rokad.reports.workbook import build_workbook  # noqa: PLC0415

    data = asyncio.run(_fetch_snapshot(Database(settings), member_id, role, report_filter))
    return build_workbook(data, exported_at)


async def _fetch_snapshot(
    database: Database, member_id: UUID, role: Role, report_filter: ReportFilter
) -> ExportData:
    """Reads under the member's row policies, from one snapshot, so that all sheets agree."""
    try:
        async with open_tenant_session(database, report_filter.org_id, member_id, role) as session:
            connection = await session.connection(
                execution_options={"isolation_level": "REPEATABLE READ"}
            )
            return await fetch_export_data(connection, report_filter)
    finally:
        await database.dispose()
