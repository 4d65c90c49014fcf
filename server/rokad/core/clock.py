"""The source of every timestamp and of "today". SQL `now()` is never used."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Asia/Kolkata")


class Clock:
    def now(self) -> datetime:
        return datetime.now(UTC)

    def today(self) -> date:
        return self.now().astimezone(BUSINESS_TIME_ZONE).date()
