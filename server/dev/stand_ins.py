"""Replacements for the services that development and tests run without."""

import asyncio
import datetime as dt
import logging
import re
from dataclasses import dataclass, field
from uuid import UUID

from rokad.core.clock import Clock
from rokad.core.enums import Store
from rokad.core.runtime import Runtime
from rokad.gateways.job_queue import JobName
from rokad.gateways.mailer import Email
from rokad.gateways.push import PushMessage
from rokad.gateways.receipt_verifier import ReceiptRefusedError, VerifiedPurchase
from rokad.jobs.registry import JOB_FUNCTIONS

logger = logging.getLogger(__name__)

CODE_PATTERN = re.compile(r"^[0-9]{6}$", re.MULTILINE)
VALID_RECEIPT_PATTERN = re.compile(r"valid:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")


class ManualClock(Clock):
    """Stands still, except for one microsecond per reading, which keeps records in order."""

    def __init__(self, time: dt.datetime) -> None:
        self.set_time(time)

    def now(self) -> dt.datetime:
        self._time += dt.timedelta(microseconds=1)
        return self._time

    def set_time(self, time: dt.datetime) -> None:
        self._time = time.astimezone(dt.UTC)

    def advance(self, **duration: float) -> None:
        self._time += dt.timedelta(**duration)


@dataclass
class InMemoryMailer:
    sent: list[Email] = field(default_factory=list)
    errors_by_recipient: dict[str, Exception] = field(default_factory=dict)

    async def send(self, email: Email) -> None:
        if email.recipient in self.errors_by_recipient:
            raise self.errors_by_recipient[email.recipient]
        self.sent.append(email)

    def find_last_code(self, recipient: str) -> str | None:
        for email in reversed(self.sent):
            if email.recipient == recipient and (match := CODE_PATTERN.search(email.text)):
                return match.group()
        return None


@dataclass
class RecordingPushGateway:
    sent: list[PushMessage] = field(default_factory=list)
    errors_by_member: dict[UUID, Exception] = field(default_factory=dict)

    async def send(self, message: PushMessage) -> None:
        if message.member_id in self.errors_by_member:
            raise self.errors_by_member[message.member_id]
        self.sent.append(message)


@dataclass
class RecordingJobQueue:
    """Runs nothing."""

    enqueued: list[JobName] = field(default_factory=list)

    async def enqueue(self, job_name: JobName) -> None:
        self.enqueued.append(job_name)

    async def close(self) -> None:
        self.enqueued.clear()


class InProcessJobQueue:
    """Runs each job as a task of the API's event loop. Set `runtime` before the first job."""

    runtime: Runtime

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    async def enqueue(self, job_name: JobName) -> None:
        task = asyncio.create_task(self._run_job(job_name))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def close(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    async def _run_job(self, job_name: JobName) -> None:
        try:
            await JOB_FUNCTIONS[job_name](self.runtime)
        except Exception:
            logger.exception("Job %s failed", job_name)


@dataclass
class FakeReceiptVerifier:
    """Accepts the receipts in `outcomes`, and `valid:<organization id>` as a 30-day purchase."""

    clock: Clock
    outcomes: dict[str, VerifiedPurchase | Exception] = field(default_factory=dict)

    async def verify(self, store: Store, receipt: str) -> VerifiedPurchase:
        outcome = self.outcomes.get(receipt)
        if isinstance(outcome, Exception):
            raise outcome
        if outcome is not None:
            return outcome
        match = VALID_RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise ReceiptRefusedError("The store does not know the receipt")
        return VerifiedPurchase(
            purchase_id=receipt,
            product_id="rokad_monthly",
            expires_at=self.clock.now() + dt.timedelta(days=30),
            is_revoked=False,
            account_token=UUID(match.group(1)),
        )

    async def acknowledge(self, store: Store, purchase: VerifiedPurchase) -> None:
        pass
