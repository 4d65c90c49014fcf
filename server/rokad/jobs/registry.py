"""The function behind each job name, for the ARQ worker and for any other job queue."""

from collections.abc import Awaitable, Callable

from rokad.auth.jobs import clean_up_sign_ins
from rokad.billing.jobs import recheck_subscriptions
from rokad.core.runtime import Runtime
from rokad.gateways.job_queue import JobName
from rokad.jobs.digests import send_digests
from rokad.jobs.invites import send_invites
from rokad.jobs.photo_cleanup import clean_up_photos

JobFunction = Callable[[Runtime], Awaitable[None]]

JOB_FUNCTIONS: dict[JobName, JobFunction] = {
    JobName.SEND_INVITES: send_invites,
    JobName.SEND_DIGESTS: send_digests,
    JobName.CLEAN_UP_PHOTOS: clean_up_photos,
    JobName.CLEAN_UP_SIGN_INS: clean_up_sign_ins,
    JobName.RECHECK_SUBSCRIPTIONS: recheck_subscriptions,
}
