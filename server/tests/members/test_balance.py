from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest

from rokad.auth.dependencies import open_tenant_context
from rokad.auth.sessions import authenticate_member
from rokad.cash.models import CashAssignment
from rokad.core.enums import CashKind, ExpenseStatus
from rokad.core.idempotency import insert_if_absent
from rokad.expenses.models import Expense
from rokad.members.balance import change_balance
from rokad.members.models import Member
from tests.support.clients import run_concurrently


@pytest.fixture
def write_cash(runtime, run_async, admin, employee):
    """Adds a signed amount to the employee's balance through `change_balance`."""

    async def write(amount, cash_id=None):
        actor = await authenticate_member(runtime, admin.token, admin.org_id)
        cash = CashAssignment(
            id=cash_id or uuid4(),
            org_id=admin.org_id,
            member_id=employee.id,
            kind=CashKind.ASSIGNMENT if amount > 0 else CashKind.RETURN,
            amount=Decimal(amount),
            date=runtime.clock.today(),
            created_by=admin.id,
            created_by_name=admin.name,
            created_at=runtime.clock.now(),
        )
        async with (
            open_tenant_context(runtime, actor) as context,
            change_balance(context, employee.id),
        ):
            return await insert_if_absent(context.session, cash)

    return partial(run_async, write)


@pytest.mark.parametrize(
    ("status", "expected_balance"),
    [
        ("draft_local", 3000),
        ("pending", 1800),
        ("approved", 1800),
        ("rejected", 3000),
        ("withdrawn", 3000),
    ],
)
def test_balance_counts_only_pending_and_approved_expenses(
    db, factory, admin, employee, status, expected_balance
):
    factory.create_cash(admin, employee, "3000")

    factory.create_expense(employee, "1200", status)

    assert db.get_balance(employee) == expected_balance


def test_rejection_restores_the_balance(db, factory, employee):
    expense = factory.create_expense(employee, "1200.50")

    db.update(Expense, expense.id, status=ExpenseStatus.REJECTED)

    assert db.get_balance(employee) == 0


def test_reaching_the_threshold_alerts_employee_and_admin(db, admin, employee, write_cash):
    write_cash(700)

    write_cash(-200)

    for recipient in (admin, employee):
        assert [(alert.type, alert.amount) for alert in db.list_notifications(recipient)] == [
            ("low_balance", 500)
        ]


def test_falling_further_sends_no_second_alert(db, employee, write_cash):
    write_cash(700)
    write_cash(-250)

    write_cash(-50)

    assert len(db.list_notifications(employee)) == 1


def test_zero_threshold_overrides_the_default(db, employee, write_cash):
    db.update(Member, employee.id, threshold=0)
    write_cash(700)

    write_cash(-699)

    assert db.list_notifications(employee) == []


def test_concurrent_writes_alert_once(db, employee, write_cash):
    write_cash(1000)

    run_concurrently(*[partial(write_cash, -40)] * 20)

    assert (db.get_balance(employee), len(db.list_notifications(employee))) == (200, 1)


def test_repeated_id_is_inserted_once(db, employee, write_cash):
    cash_id = uuid4()

    outcomes = [write_cash(700, cash_id), write_cash(700, cash_id)]

    assert (outcomes, db.get_balance(employee)) == ([True, False], 700)
