import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from rokad.notifications.listener import run_listener
from rokad.notifications.subscriptions import SubscriptionRegistry


@asynccontextmanager
async def run_notifications_lifespan(app: FastAPI) -> AsyncIterator[None]:
    registry = app.state.subscription_registry = SubscriptionRegistry()
    listener = asyncio.create_task(run_listener(app.state.runtime.settings.database_url, registry))
    try:
        yield
    finally:
        listener.cancel()
        await asyncio.wait([listener])
