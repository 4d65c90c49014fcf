"""Production entry point of the background jobs: `arq rokad.worker.WorkerSettings`."""

from dataclasses import replace
from typing import Any

import redis
from arq.connections import RedisSettings
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

import rokad.tables  # noqa: F401
from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.core.request_logging import configure_logging
from rokad.core.settings import Settings
from rokad.jobs.schedule import CRON_JOBS
from rokad.production import create_production_runtime

RECONNECT_DELAY_SECONDS = 1
UNLIMITED_RETRIES = -1

settings = Settings()


async def open_runtime(context: dict[str, Any]) -> None:
    configure_logging(settings.log_level)
    context["runtime"] = create_production_runtime(settings)


async def close_runtime(context: dict[str, Any]) -> None:
    await context["runtime"].aclose()


class WorkerSettings:
    cron_jobs = CRON_JOBS
    timezone = BUSINESS_TIME_ZONE
    on_startup = open_runtime
    on_shutdown = close_runtime
    health_check_interval = 60
    # By default, the worker exits when it loses its connection to Redis.
    redis_settings = replace(
        RedisSettings.from_dsn(settings.redis_url),
        retry=Retry(ConstantBackoff(RECONNECT_DELAY_SECONDS), UNLIMITED_RETRIES),
        retry_on_error=[redis.ConnectionError, redis.TimeoutError],
    )
