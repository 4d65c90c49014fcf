"""Background jobs.

A job takes no arguments: it finds its pending work in PostgreSQL. Enqueuing only makes it run
sooner than its schedule, so a Redis outage delays work and loses none.
"""

import asyncio
from enum import StrEnum
from typing import Protocol

from arq import ArqRedis
from redis.asyncio import ConnectionPool

ENQUEUE_TIMEOUT_SECONDS = 1


class JobName(StrEnum):
    SEND_INVITES = "send_invites"
    SEND_DIGESTS = "send_digests"
    CLEAN_UP_PHOTOS = "clean_up_photos"
    CLEAN_UP_SIGN_INS = "clean_up_sign_ins"
    RECHECK_SUBSCRIPTIONS = "recheck_subscriptions"


class JobQueue(Protocol):
    async def enqueue(self, job_name: JobName) -> None: ...

    async def close(self) -> None: ...


class ArqJobQueue:
    def __init__(self, redis_url: str) -> None:
        # Unlike `arq.create_pool`, this connects on first use, so the API starts without Redis.
        self._redis = ArqRedis(ConnectionPool.from_url(redis_url))

    async def enqueue(self, job_name: JobName) -> None:
        async with asyncio.timeout(ENQUEUE_TIMEOUT_SECONDS):
            await self._redis.enqueue_job(job_name.value)

    async def close(self) -> None:
        await self._redis.aclose(close_connection_pool=True)
