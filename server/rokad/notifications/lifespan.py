from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_notifications_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
