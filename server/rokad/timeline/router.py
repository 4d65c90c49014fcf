import datetime as dt
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rokad.auth.dependencies import MemberContext
from rokad.auth.errors import MEMBER_ERRORS
from rokad.core.errors import NotFoundError, declare_errors
from rokad.core.pagination import PageQuery
from rokad.core.schemas import Page
from rokad.timeline.schemas import TimelineEntry
from rokad.timeline.service import list_timeline

router = APIRouter(tags=["timeline"], responses=declare_errors(*MEMBER_ERRORS))


@router.get("/members/{member_id}/timeline", responses=declare_errors(NotFoundError))
async def list_member_timeline(
    context: MemberContext,
    member_id: UUID,
    page: PageQuery,
    from_date: Annotated[dt.date | None, Query(alias="from")] = None,
    to: dt.date | None = None,
) -> Page[TimelineEntry]:
    return await list_timeline(context, member_id, from_date, to, page)


@router.get("/timeline")
async def list_day_timeline(
    context: MemberContext, date: dt.date, page: PageQuery
) -> Page[TimelineEntry]:
    """Lists one day's records of every member whom the caller may see."""
    return await list_timeline(context, None, date, date, page)
