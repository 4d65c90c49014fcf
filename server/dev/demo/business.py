"""Six weeks of records of Sharma Electricals, ending today."""

import calendar
import datetime as dt
import math
from decimal import Decimal
from random import Random
from uuid import UUID

from starlette.testclient import TestClient

from dev.demo import purchases
from dev.demo.users import Employee, User
from dev.stand_ins import InMemoryMailer, ManualClock
from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.core.enums import Language

DEMO_ORGANIZATION_ID = UUID("5d0c7a52-6f1e-4b8e-9a57-3c2f0e6b1d44")
HISTORY_DAYS = 42
TRIAL_DAYS_REMAINING = 9


class DemoBusiness:
    def __init__(self, client: TestClient, clock: ManualClock, mailer: InMemoryMailer) -> None:
        self._client = client
        self._clock = clock
        self._mailer = mailer
        self._end_time = clock.now()
        self._random = Random(7)

        self._set_time(HISTORY_DAYS, hour=9)
        self._owner = self._create_business()
        self._owner.create("/members", name="Priya Sharma", email="priya@example.com", role="admin")
        self._partner = self._sign_in("priya@example.com")
        baner, hinjewadi, kothrud = (
            self._owner.create("/sites", name=name)["id"]
            for name in ("Baner flat", "Hinjewadi office", "Kothrud shop")
        )
        self._ramesh = self._add_employee("Ramesh Yadav", baner)
        self._sunil = self._add_employee("Sunil Patil", hinjewadi)
        self._imran = self._add_employee("Imran Shaikh", kothrud)
        self._meena = self._add_employee("Meena Joshi", None, Language.HINDI)
        self._employees = [self._ramesh, self._sunil, self._imran, self._meena]

    def record_history(self) -> None:
        for days_ago in range(HISTORY_DAYS - 1, 5, -1):
            self._record_ordinary_day(days_ago)
        self._set_time(5, hour=10)
        for employee, balance in zip(self._employees, (780, 980, 7310, 7250), strict=True):
            self._spend_down_to(employee, balance)
        self._record_corrections()
        for user in (self._owner, self._partner, *self._employees):
            user.read_alerts()
        self._record_open_items()

    def _create_business(self) -> User:
        owner = self._sign_in("owner@example.com")
        owner.create(
            "/organizations",
            id=str(DEMO_ORGANIZATION_ID),
            name="Sharma Electricals",
            admin_name="Anil Sharma",
        )
        trial_ends_at = self._end_time + dt.timedelta(days=TRIAL_DAYS_REMAINING)
        owner.send(
            "PUT",
            f"/dev/organizations/{DEMO_ORGANIZATION_ID}/trial-end",
            {"trial_ends_at": trial_ends_at.isoformat()},
        )
        return owner

    def _record_ordinary_day(self, days_ago: int) -> None:
        self._set_time(days_ago, hour=10)
        if self._clock.today().weekday() == calendar.SUNDAY:
            return
        for employee in self._random.sample(self._employees, self._random.choice((1, 1, 2))):
            purchase = self._random.choice(purchases.PURCHASES)
            amount = purchase.typical_amount * self._random.randint(70, 130) // 1000 * 10
            if employee.get_balance() < amount + 600:
                employee.receive_cash(self._owner, 5000)
            self._clock.advance(minutes=self._random.randint(30, 120))
            expense = employee.submit_expense(purchase, amount)
            self._clock.advance(minutes=self._random.randint(20, 90))
            self._random.choice((self._owner, self._partner)).change_status(expense, "approve")

    def _spend_down_to(self, employee: Employee, balance: int) -> None:
        shortfall = balance + 500 - employee.get_balance()
        if shortfall > 0:
            employee.receive_cash(self._owner, math.ceil(shortfall / 1000) * 1000)
        self._clock.advance(minutes=50)
        expense = employee.submit_expense(purchases.SWITCHES, employee.get_balance() - balance)
        self._owner.change_status(expense, "approve")

    def _record_corrections(self) -> None:
        self._set_time(4, hour=11)
        cash = self._owner.record_cash(
            "/cash-assignments", self._meena.member_id, 20_000, "Office purchases"
        )
        self._clock.advance(minutes=6)
        self._owner.create(
            f"/cash-assignments/{cash['id']}/correct",
            amount="2000",
            expected_amount=cash["amount"],
            reason="Typed an extra zero",
        )
        self._set_time(4, hour=17)
        self._owner.record_cash("/cash-returns", self._imran.member_id, 1000, "Left over")
        self._imran.change_status(self._imran.submit_expense(purchases.TEA, 60), "withdraw")
        self._set_time(3, hour=12)
        self._partner.change_status(self._ramesh.submit_expense(purchases.TEMPO, 960), "approve")

    def _record_open_items(self) -> None:
        self._set_time(2, hour=9)
        self._ramesh.receive_cash(self._owner, 3000)
        self._set_time(2, hour=11)
        blurred_expense = self._ramesh.submit_expense(purchases.DRILL_BITS, 900)
        self._set_time(2, hour=13)
        self._owner.change_status(blurred_expense, "reject", reason="Bill is not clear")
        self._set_time(2, hour=15)
        self._ramesh.edit_amount(
            self._ramesh.submit_expense(purchases.WIRE, 1200, typed_amount=1020), 1200
        )
        # The same bill a second time, which the review queue flags as a duplicate.
        self._set_time(2, hour=19)
        self._ramesh.submit_expense(purchases.WIRE, 1200)

        self._set_time(1, hour=10)
        vijay = self._owner.create("/members", name="Vijay Rao", email="vijay@example.com")
        self._owner.record_cash("/cash-assignments", vijay["id"], 3000, "First week")
        self._set_time(1, hour=16)
        self._sunil.submit_expense(purchases.DIESEL, Decimal("1430.50"))
        self._owner.read_alerts()
        self._set_time(1, hour=18)
        self._sunil.create("/cash-requests", amount="2000", note="Diesel and tolls this week")

        self._clock.set_time(self._end_time - dt.timedelta(minutes=20))
        self._imran.submit_expense(purchases.AUTO, 80)

    def _add_employee(
        self, name: str, site_id: str | None, language: Language = Language.ENGLISH
    ) -> Employee:
        email = f"{name.split()[0].lower()}@example.com"
        member = self._owner.create("/members", name=name, email=email)
        token = self._sign_in(email, language).token
        return Employee(self._client, self._clock, token, member["id"], site_id)

    def _sign_in(self, email: str, language: Language = Language.ENGLISH) -> User:
        user = User(self._client, self._clock, token="")
        user.send("POST", "/auth/request", {"email": email, "language": language})
        verification = {"email": email, "code": self._mailer.find_last_code(email)}
        user.token = user.send("POST", "/auth/verify", verification)["token"]
        return user

    def _set_time(self, days_ago: int, hour: int) -> None:
        day = self._end_time.astimezone(BUSINESS_TIME_ZONE) - dt.timedelta(days=days_ago)
        self._clock.set_time(day.replace(hour=hour, minute=self._random.randint(0, 59)))
