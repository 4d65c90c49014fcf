"""Employees who are given cash and submit expenses without pause, and retry as the app does."""

from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event
from uuid import uuid4

import httpx

from rokad.core.clock import Clock
from tests.support.money import (
    post_action,
    post_assignment,
    post_draft,
    post_photo,
    post_submission,
    read_json,
)
from tests.support.services import wait_until

ASSIGNED_AMOUNT = 100
SPENT_AMOUNT = 60


class Load:
    """A cycle assigns cash, then submits and approves an expense. No 2xx request is repeated."""

    def __init__(self, admin, employees):
        self.admin = admin
        self.employees = employees
        self.expense_ids_by_member = defaultdict(list)
        self.failure_count = 0
        self._is_stopped = Event()
        self._futures = []

    @contextmanager
    def run(self):
        """Each employee completes a cycle before the block, and their last cycle after it."""
        with ThreadPoolExecutor(len(self.employees)) as executor:
            self._futures = [executor.submit(self._run_cycles, item) for item in self.employees]
            try:
                self.wait_for_cycle()
                yield
            finally:
                self._is_stopped.set()
        self._raise_thread_errors()

    def wait_for_cycle(self):
        counts = {item.id: len(self.expense_ids_by_member[item.id]) for item in self.employees}
        self._wait_until(
            lambda: all(len(self.expense_ids_by_member[key]) > counts[key] for key in counts)
        )

    def wait_for_failures(self):
        self._wait_until(lambda: self.failure_count >= 2 * len(self.employees))

    def _wait_until(self, is_done):
        wait_until(lambda: self._raise_thread_errors() or is_done())

    def _raise_thread_errors(self):
        for future in self._futures:
            if future.done():
                future.result()

    def _run_cycles(self, employee):
        while not self._is_stopped.is_set():
            fields = {"id": str(uuid4()), "date": str(Clock().today())}
            self._send(post_assignment, self.admin, employee, amount=str(ASSIGNED_AMOUNT), **fields)
            draft = self._send(post_draft, employee, amount=str(SPENT_AMOUNT), **fields)
            photo = self._send(post_photo, employee, draft["id"], id=str(uuid4()))
            expense = self._send(post_submission, employee, draft["id"], photo["id"])
            self._send(post_action, self.admin, expense, "approve")
            self.expense_ids_by_member[employee.id].append(expense["id"])

    def _send(self, post, *arguments, **fields):
        return wait_until(partial(self._try_request, partial(post, *arguments, **fields)))

    def _try_request(self, send_request):
        """Returns None for an outage. Any other failure fails the test."""
        try:
            response = send_request()
        except httpx.TransportError:
            response = None
        if response is None or response.status_code == 503:
            self.failure_count += 1
            return None
        return read_json(response)
