from typing import Annotated, Any

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import StreamingResponse

from rokad.auth.dependencies import AdminActor, AdminContext, MemberContext
from rokad.auth.errors import ADMIN_ERRORS, MEMBER_ERRORS
from rokad.core.errors import declare_errors
from rokad.core.runtime import RuntimeDependency
from rokad.reports import service
from rokad.reports.errors import BillsTooLargeError, ExportTooLargeError
from rokad.reports.schemas import (
    CalendarResponse,
    RangeQuery,
    ReportQuery,
    ReportResponse,
    StatementQuery,
    StatementResponse,
)

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(prefix="/reports", tags=["reports"], responses=declare_errors(*MEMBER_ERRORS))


def _declare_file(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


def _build_download_headers(subject: str, query: RangeQuery, extension: str) -> dict[str, str]:
    file_name = f"rokad-{subject}-{query.from_date}-to-{query.to_date}.{extension}"
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


@router.get("", responses=declare_errors(*ADMIN_ERRORS))
async def get_report(
    context: AdminContext, query: Annotated[ReportQuery, Query()]
) -> ReportResponse:
    return await service.get_report(context, query)


@router.get(
    "/export",
    response_class=Response,
    responses=_declare_file(XLSX_MEDIA_TYPE) | declare_errors(*ADMIN_ERRORS, ExportTooLargeError),
)
async def export_workbook(
    request: Request,
    runtime: RuntimeDependency,
    actor: AdminActor,
    query: Annotated[ReportQuery, Query()],
) -> Response:
    content = await service.export_workbook(runtime, actor, query, request.app.state.export_limiter)
    headers = _build_download_headers("expenses", query, "xlsx")
    return Response(content, headers=headers, media_type=XLSX_MEDIA_TYPE)


@router.get(
    "/bills",
    response_class=Response,
    responses=_declare_file(ZIP_MEDIA_TYPE) | declare_errors(*ADMIN_ERRORS, BillsTooLargeError),
)
async def export_bills(context: AdminContext, query: Annotated[ReportQuery, Query()]) -> Response:
    chunks = await service.export_bills(context, query)
    headers = _build_download_headers("bills", query, "zip")
    return StreamingResponse(chunks, headers=headers, media_type=ZIP_MEDIA_TYPE)


@router.get("/statement")
async def get_statement(
    context: MemberContext, query: Annotated[StatementQuery, Query()]
) -> StatementResponse:
    """An employee gets only their own line."""
    return await service.get_statement(context, query)


@router.get("/calendar")
async def get_calendar(
    context: MemberContext, query: Annotated[RangeQuery, Query()]
) -> CalendarResponse:
    """An employee gets only their own totals."""
    return await service.get_calendar(context, query)
