"""Runs random sequences of money operations through the API, against an independent model."""

import datetime as dt
from decimal import Decimal
from functools import partial
from uuid import uuid4

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from tests.support import money
from tests.support.money import read_json

FIRST_DATE, LAST_DATE = "2026-06-11", money.TODAY
TARGET_STATUSES = {
    "approve": {"pending": "approved"},
    "reject": {"pending": "rejected"},
    "reopen": {"approved": "pending", "rejected": "pending"},
    "withdraw": {"pending": "withdrawn", "rejected": "withdrawn"},
}

# Round amounts land exactly on a threshold; the others exercise the paise.
amounts = st.sampled_from(["250", "500", "1000"]) | st.decimals(1, 1500, places=2).map(str)
dates = st.dates(dt.date.fromisoformat(FIRST_DATE), dt.date.fromisoformat(LAST_DATE)).map(str)
employee_indexes = st.integers(0, 1)


def send_twice(send_request):
    """Returns the body, or None if refused. The repeat stands for a lost response."""
    first, second = send_request(), send_request()
    assert (first.status_code, first.json()) == (second.status_code, second.json())
    assert first.is_success or first.status_code == 409, first.text
    return first.json() if first.is_success else None


class EmployeeModel:
    """A record's `value` is its unsigned amount, and its `response` the last that was seen."""

    def __init__(self, client):
        self.client = client
        self.records = []
        self.threshold = Decimal(500)
        self.previous_balance = Decimal(0)
        self.crossing_balances = []

    def add_record(self, state, amount, date, response):
        record = {"state": state, "value": Decimal(amount), "date": date, "response": response}
        self.records.append(record)
        return self, record

    def sum_records(self, states, first_date=FIRST_DATE, last_date=LAST_DATE):
        return sum(
            record["value"]
            for record in self.records
            if record["state"] in states and first_date <= record["date"] <= last_date
        )

    def compute_balance(self, last_date=LAST_DATE):
        outflow = self.sum_records({"return", "pending", "approved"}, last_date=last_date)
        return self.sum_records({"assignment"}, last_date=last_date) - outflow


class MoneyMachine(RuleBasedStateMachine):
    expenses = Bundle("expenses")
    transfers = Bundle("transfers")

    def __init__(self, db, factory):
        super().__init__()
        organization = factory.create_organization()
        self.db = db
        self.admins = [factory.create_admin(organization) for _ in range(2)]
        self.admin = self.admins[0]
        self.employees = [EmployeeModel(factory.create_employee(organization)) for _ in range(2)]
        self.statement_range = (FIRST_DATE, LAST_DATE)

    @initialize(target=expenses)
    def create_opening_records(self):
        """Stays above the threshold, because no invariant runs between these operations."""
        for index in (0, 1):
            self.assign_cash(index, "1250", FIRST_DATE, is_requested=False)
        pending, rejected = (self.submit_expense(index, "500", FIRST_DATE) for index in (0, 1))
        self.reject_expense(rejected)
        return multiple(pending, rejected)

    @rule(
        target=transfers,
        index=employee_indexes,
        amount=amounts,
        date=dates,
        is_requested=st.booleans(),
    )
    def assign_cash(self, index, amount, date, is_requested):
        employee = self.employees[index]
        fields = {"id": str(uuid4()), "amount": amount, "date": date}
        if is_requested:
            fields["cash_request_id"] = read_json(money.post_cash_request(employee.client))["id"]
        response = send_twice(partial(money.post_assignment, self.admin, employee.client, **fields))
        return employee.add_record("assignment", amount, date, response)

    @rule(target=transfers, index=employee_indexes, amount=amounts, date=dates)
    def return_cash(self, index, amount, date):
        employee = self.employees[index]
        fields = {"id": str(uuid4()), "amount": amount, "date": date}
        response = send_twice(partial(money.post_return, self.admin, employee.client, **fields))
        assert bool(response) == (Decimal(amount) <= employee.compute_balance())
        return employee.add_record("return", amount, date, response) if response else multiple()

    @rule(transfer=transfers, amount=st.just("0") | amounts)
    def correct_cash(self, transfer, amount):
        _, record = transfer
        if Decimal(amount) != record["value"]:
            send = partial(money.post_correction, self.admin, record["response"], amount)
            record.update(
                response=send_twice(partial(send, id=str(uuid4()))), value=Decimal(amount)
            )

    @rule(transfer=transfers)
    def confirm_receipt(self, transfer):
        employee, record = transfer
        response = send_twice(partial(money.post_confirmation, employee.client, record["response"]))
        assert bool(response) == (record["state"] == "assignment" and record["value"] > 0)

    @rule(target=expenses, index=employee_indexes, amount=amounts, date=dates)
    def submit_expense(self, index, amount, date):
        employee = self.employees[index]
        draft = money.prepare_draft(employee.client, amount=amount, date=date)
        response = send_twice(partial(money.post_submission, employee.client, *draft))
        return employee.add_record("pending", amount, date, response)

    @rule(index=employee_indexes, amount=amounts, date=dates)
    def abandon_draft(self, index, amount, date):
        read_json(money.post_draft(self.employees[index].client, amount=amount, date=date))

    @rule(expense=expenses, amount=amounts, date=dates)
    def edit_expense(self, expense, amount, date):
        employee, record = expense
        response = send_twice(
            partial(
                money.put_expense, employee.client, record["response"], amount=amount, date=date
            )
        )
        assert bool(response) == (record["state"] in ("pending", "rejected"))
        if response:
            record.update(state="pending", value=Decimal(amount), date=date, response=response)

    @rule(expense=expenses)
    def approve_expense(self, expense):
        self.change_status(expense, "approve")

    @rule(expense=expenses)
    def reject_expense(self, expense):
        self.change_status(expense, "reject")

    @rule(expense=expenses)
    def reopen_expense(self, expense):
        self.change_status(expense, "reopen")

    @rule(expense=expenses)
    def withdraw_expense(self, expense):
        self.change_status(expense, "withdraw")

    def change_status(self, expense, action):
        employee, record = expense
        actor = employee.client if action == "withdraw" else self.admin
        response = send_twice(partial(money.post_action, actor, record["response"], action))
        assert bool(response) == (record["state"] in TARGET_STATUSES[action])
        if response:
            record.update(state=TARGET_STATUSES[action][record["state"]], response=response)

    @rule(expense=expenses)
    def approve_in_bulk(self, expense):
        _, record = expense
        [result] = send_twice(partial(money.post_approvals, self.admin, record["response"]))[
            "items"
        ]
        if result["outcome"] == "approved":
            assert record["state"] == "pending"
            response = read_json(self.admin.get(f"/expenses/{result['id']}"))
            record.update(state="approved", response=response)

    @rule(index=employee_indexes, threshold=st.sampled_from(["0", "500", "750"]))
    def change_threshold(self, index, threshold):
        employee = self.employees[index]
        read_json(self.admin.patch(f"/members/{employee.client.id}", json={"threshold": threshold}))
        employee.threshold = Decimal(threshold)

    @rule(bounds=st.tuples(dates, dates))
    def choose_statement_range(self, bounds):
        self.statement_range = sorted(bounds)

    @invariant()
    def check_stored_balance_equals_the_formula(self):
        for employee in self.employees:
            assert self.db.get_balance(employee.client) == employee.compute_balance()

    @invariant()
    def check_statement_adds_up(self):
        first_date, last_date = self.statement_range
        statement = self.admin.get(
            "/reports/statement", params={"from": first_date, "to": last_date}
        )
        lines = {line["member_id"]: line for line in read_json(statement)["items"]}
        for employee in self.employees:
            line = lines[str(employee.client.id)]
            opening, closing = Decimal(line["opening_balance"]), Decimal(line["closing_balance"])
            assigned, returned, spent = (
                Decimal(line[f"{name}_total"]) for name in ("assigned", "returned", "expense")
            )
            assert opening + assigned - returned - spent == closing
            assert closing == employee.compute_balance(last_date)
            assert [assigned, returned, spent] == [
                employee.sum_records(states, first_date, last_date)
                for states in ({"assignment"}, {"return"}, {"pending", "approved"})
            ]

    @invariant()
    def check_each_crossing_alerts_each_recipient_once(self):
        for employee in self.employees:
            balance = employee.compute_balance()
            if balance <= employee.threshold < employee.previous_balance:
                employee.crossing_balances.append(balance)
            employee.previous_balance = balance
            for recipient in (employee.client, *self.admins):
                alerts = self.db.list_notifications(
                    recipient, type="low_balance", member_id=employee.client.id
                )
                assert [alert.amount for alert in alerts] == employee.crossing_balances


def test_balances_statements_and_alerts_hold_after_every_operation(db, factory):
    run_state_machine_as_test(
        seed(20260615)(lambda: MoneyMachine(db, factory)),
        settings=settings(
            max_examples=15,
            stateful_step_count=40,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
