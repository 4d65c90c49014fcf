"""One log line per request, and a request id on every line. Queries and bodies are not logged."""

import logging
import logging.config
import secrets
import time
from contextvars import ContextVar

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("rokad.request")

request_id_variable: ContextVar[str] = ContextVar("request_id", default="-")


def assign_request_id() -> str:
    """Gives the current task's log lines a new id. A socket and a job run get one as well."""
    request_id = secrets.token_hex(8)
    request_id_variable.set(request_id)
    return request_id


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = request_id_variable.get()
    return True


def configure_logging(level: str) -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "line": {
                    "format": "%(asctime)s %(levelname)s [%(request_id)s] %(name)s %(message)s"
                }
            },
            "handlers": {
                "stderr": {
                    "class": "logging.StreamHandler",
                    "formatter": "line",
                    "filters": [_add_request_id],
                }
            },
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "rokad": {"level": level},
                "uvicorn": {"handlers": [], "propagate": True},
                # Uvicorn's access log would repeat ours, with the query string.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = assign_request_id()
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info(
                "%s %r %d %.1f ms", scope["method"], scope["path"], status_code, duration_ms
            )
