"""Assembles the API. The entry point decides which collaborators it runs with."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from rokad.auth.router import router as auth_router
from rokad.billing.router import router as billing_router
from rokad.cash.router import router as cash_router
from rokad.cash_requests.router import router as cash_requests_router
from rokad.core.body_limit import BodyLimitMiddleware
from rokad.core.cache_control import NoStoreMiddleware
from rokad.core.error_handlers import add_error_handlers
from rokad.core.errors import (
    BodyTooLargeError,
    InvalidRequestError,
    MalformedRequestError,
    ServiceUnavailableError,
    declare_errors,
)
from rokad.core.health import router as health_router
from rokad.core.request_logging import RequestLoggingMiddleware
from rokad.core.runtime import Runtime
from rokad.deletion.router import router as deletion_router
from rokad.expenses.router import router as expenses_router
from rokad.members.router import router as members_router
from rokad.notifications.lifespan import run_notifications_lifespan
from rokad.notifications.router import router as notifications_router
from rokad.organizations.router import router as organizations_router
from rokad.photos.router import router as photos_router
from rokad.reports.lifespan import run_reports_lifespan
from rokad.reports.router import router as reports_router
from rokad.sites.router import router as sites_router
from rokad.timeline.router import router as timeline_router

ROUTERS = (
    health_router,
    expenses_router,
    photos_router,
    cash_router,
    cash_requests_router,
    timeline_router,
    members_router,
    organizations_router,
    auth_router,
    notifications_router,
    sites_router,
    reports_router,
    billing_router,
    deletion_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with (
        aclosing(app.state.runtime),
        run_notifications_lifespan(app),
        run_reports_lifespan(app),
    ):
        yield


def build_api() -> FastAPI:
    """Returns the API without a runtime, which is enough to describe it."""
    app = FastAPI(
        title="Rokad",
        version=version("rokad"),
        lifespan=run_lifespan,
        # The app's generated hooks take their names from the operation ids.
        generate_unique_id_function=lambda route: route.name,
        responses=declare_errors(
            MalformedRequestError, BodyTooLargeError, InvalidRequestError, ServiceUnavailableError
        ),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = build_api()
    app.state.runtime = runtime
    return app
