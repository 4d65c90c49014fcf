"""Date checks that request schemas cannot make alone."""

import datetime as dt

from rokad.core.clock import Clock
from rokad.core.errors import InvalidFieldError


def reject_future_date(date: dt.date, clock: Clock) -> None:
    today = clock.today()
    if date > today:
        raise InvalidFieldError("date", "date_in_future", f"Date must not be after {today}")


def reject_reversed_range(from_date: dt.date | None, to_date: dt.date | None) -> None:
    if from_date and to_date and from_date > to_date:
        raise InvalidFieldError("to", "invalid_range", "`to` must not be before `from`")
