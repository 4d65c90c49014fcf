"""The plan's state, derived from its dates so that it is right without waiting for a job."""

import datetime as dt
import math

from rokad.core.enums import PlanStatus

TRIAL_PERIOD = dt.timedelta(days=14)


def get_plan_status(
    trial_ends_at: dt.datetime, subscription_expires_at: dt.datetime | None, now: dt.datetime
) -> PlanStatus:
    if subscription_expires_at is not None and now < subscription_expires_at:
        return PlanStatus.ACTIVE
    return PlanStatus.TRIAL if now < trial_ends_at else PlanStatus.EXPIRED


def count_trial_days_remaining(trial_ends_at: dt.datetime, now: dt.datetime) -> int:
    return max(0, math.ceil((trial_ends_at - now) / dt.timedelta(days=1)))
