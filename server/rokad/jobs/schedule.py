"""When the ARQ worker runs each job, and how it retries one that fails."""

import datetime as dt
import logging
from typing import Any

from arq import Retry, cron
from arq.cron import CronJob

from rokad.core.request_logging import assign_request_id
from rokad.gateways.job_queue import JobName
from rokad.jobs.registry import JOB_FUNCTIONS

logger = logging.getLogger(__name__)

MAX_TRIES = 4
FIRST_RETRY_DELAY = dt.timedelta(seconds=5)
# After a worker is killed, ARQ waits this long before another worker may repeat its job.
JOB_TIMEOUT = dt.timedelta(hours=1)


def create_cron_job(job_name: JobName, **schedule: Any) -> CronJob:
    """The job can also be enqueued by `job_name`, to run ahead of its schedule."""

    async def run_job(ctx: dict[Any, Any], *args: Any, **kwargs: Any) -> None:
        assign_request_id()
        try:
            await JOB_FUNCTIONS[job_name](ctx["runtime"])
        except Exception as error:
            logger.exception("Try %d of job %s failed", ctx["job_try"], job_name)
            raise Retry(defer=FIRST_RETRY_DELAY * 2 ** (ctx["job_try"] - 1)) from error

    return cron(run_job, name=job_name.value, max_tries=MAX_TRIES, timeout=JOB_TIMEOUT, **schedule)


CRON_JOBS = (
    create_cron_job(JobName.SEND_INVITES, run_at_startup=True),
    create_cron_job(JobName.SEND_DIGESTS, second=set(range(0, 60, 10)), run_at_startup=True),
    create_cron_job(JobName.RECHECK_SUBSCRIPTIONS, minute=5, run_at_startup=True),
    create_cron_job(JobName.CLEAN_UP_SIGN_INS, minute=20),
    create_cron_job(JobName.CLEAN_UP_PHOTOS, hour=3, minute=30),
)
