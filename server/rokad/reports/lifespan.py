from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter
from fastapi import FastAPI

MAX_EXPORT_PROCESS_COUNT = 2


@asynccontextmanager
async def run_reports_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.export_limiter = CapacityLimiter(MAX_EXPORT_PROCESS_COUNT)
    yield
