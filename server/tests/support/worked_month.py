"""June 2026 at a business with two admins and two employees, played through the API.

Employee A has the default threshold of 500, and employee B a threshold of 1,000.
"""

import datetime as dt
from decimal import Decimal

from rokad.core.clock import BUSINESS_TIME_ZONE
from tests.support.images import make_jpeg
from tests.support.money import (
    apply_action,
    post_action,
    post_assignment,
    post_correction,
    post_draft,
    post_return,
    post_submission,
    put_expense,
    read_json,
    submit_expense,
)


def parse_time(text):
    return dt.datetime.fromisoformat(text).replace(tzinfo=BUSINESS_TIME_ZONE)


class WorkedMonth:
    def __init__(self, factory, clock):
        self._clock = clock
        clock.set_time(parse_time("2026-06-01 09:00"))
        organization = factory.create_organization()
        self.admin = factory.create_admin(organization, name="First admin")
        self.second_admin = factory.create_admin(organization, name="Second admin")
        self.a = factory.create_employee(organization, name="A")
        self.b = factory.create_employee(organization, name="B", threshold=Decimal(1000))
        self._e1_photo = make_jpeg()
        self._steps = [
            ("2026-06-01 10:00", self._assign_by_mistake_and_correct),
            ("2026-06-02 10:00", self._assign_to_b),
            ("2026-06-03 10:00", self._submit_e1_twice),
            ("2026-06-04 10:00", self._submit_duplicate_e2),
            ("2026-06-05 10:00", self._review_e1_and_e2),
            ("2026-06-09 10:00", self._submit_e3),
            ("2026-06-10 10:00", self._submit_e4),
            ("2026-06-11 10:00", self._edit_and_approve_e3),
            ("2026-06-12 10:00", self._raise_default_threshold),
            ("2026-06-16 10:00", self._submit_backdated_e5),
            ("2026-06-17 10:00", self._subscribe_approve_and_assign),
            ("2026-06-28 10:00", self._take_back_cash_and_deactivate_a),
            ("2026-07-01 00:30", self._submit_e6),
        ]

    def play_through(self, date="2026-07-01"):
        """Plays the remaining steps up to the end of `date`."""
        while self._steps and self._steps[0][0][:10] <= date:
            time, play_step = self._steps.pop(0)
            self._clock.set_time(parse_time(time))
            self._today = time[:10]
            play_step()

    def _assign(self, employee, amount):
        return read_json(post_assignment(self.admin, employee, amount=amount, date=self._today))

    def _submit(self, employee, category, amount, **options):
        options.setdefault("date", self._today)
        return submit_expense(employee, category=category, amount=amount, **options)

    def _assign_by_mistake_and_correct(self):
        read_json(post_correction(self.admin, self._assign(self.a, "30000"), "3000"))

    def _assign_to_b(self):
        self._assign(self.b, "2000")

    def _submit_e1_twice(self):
        self.e1 = self._submit(self.a, "materials", "1200", photo=self._e1_photo)
        read_json(post_draft(self.a, id=self.e1["id"], amount="1200", date=self._today))
        read_json(post_submission(self.a, self.e1["id"], self.e1["photos"][0]["id"]))

    def _submit_duplicate_e2(self):
        self.e2 = self._submit(self.a, "materials", "1200", photo=self._e1_photo)

    def _review_e1_and_e2(self):
        apply_action(self.admin, self.e1, "approve")
        apply_action(self.admin, self.e2, "reject", reason="Same bill twice")
        self.stale_approval = post_action(self.second_admin, self.e2, "approve")

    def _submit_e3(self):
        self.e3 = self._submit(self.a, "tools", "1300")

    def _submit_e4(self):
        self._submit(self.a, "travel", "80")

    def _edit_and_approve_e3(self):
        apply_action(self.admin, read_json(put_expense(self.a, self.e3, amount="1030")), "approve")

    def _raise_default_threshold(self):
        read_json(self.admin.patch("/organization", json={"default_threshold": "700"}))

    def _submit_backdated_e5(self):
        self.e5 = self._submit(self.b, "fuel", "2450.50", date="2026-06-14")

    def _subscribe_approve_and_assign(self):
        receipt = {"store": "play_store", "receipt": f"valid:{self.admin.org_id}"}
        read_json(self.admin.post("/subscriptions/verify", json=receipt))
        apply_action(self.admin, self.e5, "approve")
        self._assign(self.b, "2000")

    def _take_back_cash_and_deactivate_a(self):
        read_json(post_return(self.admin, self.a, amount="600", date=self._today))
        read_json(self.admin.patch(f"/members/{self.a.id}", json={"active": False}))

    def _submit_e6(self):
        self._submit(self.b, "food", "600")
