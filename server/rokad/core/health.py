from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlmodel import select

from rokad.core.owner_session import open_owner_connection
from rokad.core.runtime import RuntimeDependency

router = APIRouter(tags=["health"])


class HealthResponse(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    """The process is up. Makes no database call."""
    return HealthResponse(status="ok")


@router.get("/ready")
async def get_readiness(runtime: RuntimeDependency) -> HealthResponse:
    """The database answers."""
    async with open_owner_connection(runtime.database) as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
