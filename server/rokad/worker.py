"""Production entry point of the background jobs: `arq rokad.worker.WorkerSettings`."""

import logging
from dataclasses import replace
from typing import Any

import redis
from arq.connections import RedisSettings
from redis.asyncio.retry import Retry
from redis.backoff import AbstractBackoff

import rokad.tables  # noqa: F401
from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.core.request_logging import configure_logging
from rokad.core.settings import Settings
from rokad.jobs.schedule import CRON_JOBS
from rokad.production import create_production_runtime

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2
UNLIMITED_RETRIES = -1

settings = Settings()


class LoggingBackoff(AbstractBackoff):
    def compute(self, failures: int) -> float:
        logger.warning("Redis is unavailable; attempt %d failed", failures)
        return RECONNECT_DELAY_SECONDS


async def open_runtime(context: dict[str, Any]) -> None:
    configure_logging(settings.log_level)
    # ARQ's own handler would repeat each line, and announce the jobs that run every few seconds.
    arq_logger = logging.getLogger("arq")
    arq_logger.handlers.clear()
    arq_logger.setLevel(logging.WARNING)
    context["runtime"] = create_production_runtime(settings)


async def close_runtime(context: dict[str, Any]) -> None:
    await context["runtime"].aclose()


class WorkerSettings:
    cron_jobs = CRON_JOBS
    timezone = BUSINESS_TIME_ZONE
    on_startup = open_runtime
    on_shutdown = close_runtime
    health_check_interval = 60
    # By default, the worker exits when it loses its connection to Redis. A refused reconnection
    # reaches the retry policy as a plain OSError.
    redis_settings = replace(
        RedisSettings.from_dsn(settings.redis_url),
        retry=Retry(LoggingBackoff(), UNLIMITED_RETRIES),
        retry_on_error=[redis.ConnectionError, redis.TimeoutError, OSError],
    )
