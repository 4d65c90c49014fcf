"""The demo's users, who act through the real API."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import uuid4

from starlette.testclient import TestClient

from dev.demo.bills import draw_bill
from dev.demo.purchases import Purchase
from rokad.core.clock import Clock

Record = dict[str, Any]


@dataclass
class User:
    client: TestClient
    clock: Clock
    token: str

    def send(self, method: str, path: str, body: Record | None = None, **options: Any) -> Record:
        headers = {"Authorization": f"Bearer {self.token}"}
        response = self.client.request(method, path, json=body, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else {}

    def create(self, path: str, **fields: Any) -> Record:
        return self.send("POST", path, {"id": str(uuid4()), **fields})

    def read_alerts(self) -> None:
        self.send("POST", "/notifications/read", {})

    def change_status(self, expense: Record, action: str, **fields: str) -> None:
        self.send(
            "POST", f"/expenses/{expense['id']}/{action}", {"version": expense["version"], **fields}
        )

    def record_cash(self, path: str, member_id: str, amount: int, note: str) -> Record:
        today = str(self.clock.today())
        return self.create(path, member_id=member_id, amount=str(amount), date=today, note=note)


@dataclass
class Employee(User):
    member_id: str
    site_id: str | None

    def get_balance(self) -> Decimal:
        return Decimal(self.send("GET", f"/members/{self.member_id}")["balance"])

    def receive_cash(self, admin: User, amount: int, note: str = "For the week") -> None:
        cash = admin.record_cash("/cash-assignments", self.member_id, amount, note)
        self.send(
            "POST", f"/cash-assignments/{cash['id']}/confirm", {"expected_amount": cash["amount"]}
        )

    def submit_expense(
        self, purchase: Purchase, amount: Decimal | int, typed_amount: int | None = None
    ) -> Record:
        """The bill shows `amount`. `typed_amount` is what the employee enters by mistake."""
        today = self.clock.today()
        draft = self.create(
            "/expenses",
            amount=str(typed_amount or amount),
            category=purchase.category,
            date=str(today),
            note=purchase.note,
            site_id=self.site_id,
        )
        bill = ("bill.jpg", draw_bill(purchase, Decimal(amount), today), "image/jpeg")
        photo = self.send("POST", f"/expenses/{draft['id']}/photos", files={"file": bill})
        return self.send("POST", f"/expenses/{draft['id']}/submit", {"photo_ids": [photo["id"]]})

    def edit_amount(self, expense: Record, amount: int) -> None:
        fields = {
            name: expense[name] for name in ("category", "date", "note", "site_id", "version")
        }
        photo_ids = [photo["id"] for photo in expense["photos"]]
        self.send(
            "PUT",
            f"/expenses/{expense['id']}",
            {**fields, "amount": str(amount), "photo_ids": photo_ids},
        )
