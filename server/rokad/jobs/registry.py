"""The function behind each job name, for the ARQ worker and for any other job queue."""

from collections.abc import Awaitable, Callable

from rokad.auth.jobs import clean_up_sign_ins
from rokad.core.runtime import Runtime
from rokad.gateways.job_queue import JobName

JobFunction = Callable[[Runtime], Awaitable[None]]

JOB_FUNCTIONS: dict[JobName, JobFunction] = {
    JobName.CLEAN_UP_SIGN_INS: clean_up_sign_ins,
}
