"""Row policies, tested in SQL with no WHERE clause and no application code in between."""

from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError, ProgrammingError

from rokad.auth.models import AccountSession
from rokad.cash.models import CashReceipt
from rokad.expenses.models import ExpenseEvent
from rokad.members.models import Invite
from rokad.notifications.models import DeviceToken
from rokad.tables import metadata

OWNER_ONLY_TABLES = {"account", "account_session", "sign_in_code", "subscription"}

# The rows that an employee and an admin see, once two employees each have one of every record.
VISIBLE_ROW_COUNTS = {
    "organization": (1, 1),
    "site": (1, 1),
    "member": (1, 3),
    "invite": (0, 2),
    "expense": (1, 2),
    "receipt_photo": (1, 2),
    "expense_event": (1, 2),
    "cash_assignment": (1, 2),
    "cash_receipt": (1, 2),
    "cash_request": (1, 2),
    "deletion_request": (1, 2),
    "notification": (1, 0),
    "device_token": (1, 0),
}


@pytest.fixture
def create_records(db, factory, clock):
    def create(admin, employee):
        org_id, now = employee.org_id, clock.now()
        expense = factory.create_expense(employee)
        cash = factory.create_cash(admin, employee)
        [session] = db.find_all(AccountSession, account_id=employee.account_id)
        factory.create_photo(expense)
        factory.create_cash_request(employee)
        factory.create_notification(employee)
        factory.create_deletion_request(employee)
        db.add(CashReceipt(org_id=org_id, cash_assignment_id=cash.id, revision=0, confirmed_at=now))
        db.add(
            ExpenseEvent(
                org_id=org_id,
                expense_id=expense.id,
                version=1,
                action="submitted",
                actor_member_id=employee.id,
                actor_name=employee.name,
                created_at=now,
            )
        )
        db.add(
            DeviceToken(
                org_id=org_id,
                member_id=employee.id,
                session_id=session.id,
                token=uuid4().hex,
                platform="ios",
                updated_at=now,
            )
        )
        db.add(
            Invite(
                org_id=org_id,
                member_id=employee.id,
                email=employee.email,
                sender_account_id=admin.account_id,
                sender_name=admin.name,
                language="en",
                next_attempt_at=None,
                created_at=now,
            )
        )

    return create


@pytest.fixture
def records(factory, organization, admin, employee, colleague, create_records):
    create_records(admin, employee)
    create_records(admin, colleague)
    factory.create_site(organization)
    other_organization = factory.create_organization()
    factory.create_site(other_organization)
    create_records(
        factory.create_admin(other_organization), factory.create_employee(other_organization)
    )


def count_rows(db, member, table):
    with db.act_as(member) as run_sql:
        return run_sql(f"SELECT count(*) FROM {table}").scalar_one()


def count_written_rows(db, member, sql, **parameters):
    """Returns 0 both when a policy hides the rows and when the write is refused."""
    with db.act_as(member) as run_sql:
        try:
            return run_sql(sql, **parameters).rowcount
        except ProgrammingError as error:
            if error.orig.sqlstate != "42501":
                raise
            return 0


def build_copy_statement(table, **overrides):
    """Returns SQL that inserts a copy of one visible row, with a new id and `overrides`."""
    overrides = {"id": "gen_random_uuid()"} | overrides
    names = metadata.tables[table].columns.keys()
    values = ", ".join(overrides.get(name, name) for name in names)
    return f"INSERT INTO {table} ({', '.join(names)}) SELECT {values} FROM {table} LIMIT 1"


def test_every_table_is_classified():
    assert set(metadata.tables) == OWNER_ONLY_TABLES | set(VISIBLE_ROW_COUNTS)


def test_members_see_only_their_rows(db, records, admin, employee):
    counts = {
        table: (count_rows(db, employee, table), count_rows(db, admin, table))
        for table in VISIBLE_ROW_COUNTS
    }

    assert counts == VISIBLE_ROW_COUNTS


def test_role_without_a_tenant_sees_nothing(db, records):
    with db.engine.connect() as connection:
        connection.execute(text("SET LOCAL ROLE rokad_app"))

        counts = {
            connection.scalar(text(f"SELECT count(*) FROM {table}")) for table in VISIBLE_ROW_COUNTS
        }

    assert counts == {0}


@pytest.mark.parametrize("table", sorted(OWNER_ONLY_TABLES))
def test_owner_only_table_is_unreadable(db, admin, table):
    with pytest.raises(ProgrammingError, match="permission denied"):
        count_rows(db, admin, table)


@pytest.mark.parametrize("table", ["expense", "receipt_photo"])
def test_drafts_are_hidden_from_admins(db, factory, admin, employee, table):
    factory.create_photo(factory.create_expense(employee, status="draft_local"))

    assert (count_rows(db, employee, table), count_rows(db, admin, table)) == (1, 0)


@pytest.mark.parametrize(
    ("sql", "expected_counts"),
    [
        ("UPDATE organization SET name = 'X'", (0, 1)),
        ("UPDATE organization SET trial_ends_at = 'infinity'", (0, 0)),
        ("UPDATE member SET threshold = 0", (0, 3)),
        ("UPDATE member SET balance = 0", (0, 0)),
        ("UPDATE member SET role = 'admin'", (0, 0)),
        (build_copy_statement("member", email="'x'", user_id="NULL", balance="0"), (0, 1)),
        (
            build_copy_statement(
                "member", email="'x'", user_id="NULL", role="'employee'", balance="1"
            ),
            (0, 0),
        ),
        ("UPDATE site SET active = false", (0, 1)),
        (build_copy_statement("site", name="'X'"), (0, 1)),
        ("UPDATE expense SET status = 'approved'", (0, 2)),
        ("UPDATE expense SET status = 'withdrawn'", (1, 0)),
        ("UPDATE expense SET member_id = member_id", (0, 0)),
        ("DELETE FROM expense", (0, 0)),
        (build_copy_statement("expense", status="'draft_local'", submitted_at="NULL"), (1, 0)),
        (build_copy_statement("expense", status="'approved'"), (0, 0)),
        ("UPDATE receipt_photo SET position = NULL", (1, 0)),
        ("UPDATE expense_event SET reason = 'X'", (0, 0)),
        ("DELETE FROM expense_event", (0, 0)),
        (build_copy_statement("cash_assignment"), (0, 1)),
        (build_copy_statement("cash_assignment", kind="'return'", amount="-1"), (0, 1)),
        (build_copy_statement("cash_assignment", original_id="id", revision="1"), (0, 1)),
        ("UPDATE cash_assignment SET amount = 1", (0, 0)),
        ("DELETE FROM cash_assignment", (0, 0)),
        (build_copy_statement("cash_receipt", revision="1"), (1, 0)),
        ("UPDATE cash_request SET status = 'declined'", (0, 2)),
        ("UPDATE cash_request SET status = 'cancelled'", (1, 2)),
        ("UPDATE notification SET read = true", (1, 0)),
        (build_copy_statement("notification"), (0, 0)),
        ("DELETE FROM device_token", (1, 0)),
        ("DELETE FROM deletion_request", (0, 2)),
    ],
    ids=lambda value: value[:45] if isinstance(value, str) else None,
)
def test_employee_and_admin_write_only_permitted_rows(
    db, records, admin, employee, sql, expected_counts
):
    counts = tuple(count_written_rows(db, member, sql) for member in (employee, admin))

    assert counts == expected_counts


@pytest.mark.parametrize(
    "sql",
    [
        "UPDATE expense SET amount = 1",
        "UPDATE receipt_photo SET position = NULL",
        "DELETE FROM receipt_photo",
    ],
)
def test_approved_expense_is_locked_for_its_employee(db, factory, employee, sql):
    factory.create_photo(factory.create_expense(employee, status="approved"))

    assert count_written_rows(db, employee, sql) == 0


def test_employee_cannot_write_an_expense_for_a_colleague(db, factory, employee, colleague):
    factory.create_expense(employee, status="draft_local")
    sql = build_copy_statement("expense", member_id=":member_id")

    assert count_written_rows(db, employee, sql, member_id=colleague.id) == 0


def test_cash_cannot_reference_a_member_of_another_business(db, factory, admin, employee):
    factory.create_cash(admin, employee)
    foreign_employee = factory.create_employee(factory.create_organization())
    sql = build_copy_statement("cash_assignment", member_id=":member_id")

    with pytest.raises(IntegrityError, match="foreign key"):
        count_written_rows(db, admin, sql, member_id=foreign_employee.id)


def test_withdrawn_expense_is_final_for_its_employee_and_the_admin(db, factory, admin, employee):
    factory.create_expense(employee, status="withdrawn")
    sql = "UPDATE expense SET status = 'pending'"

    assert [count_written_rows(db, member, sql) for member in (employee, admin)] == [0, 0]


def test_employee_cannot_request_cash_for_a_colleague(db, factory, employee, colleague):
    factory.create_cash_request(employee)
    sql = build_copy_statement("cash_request", member_id=":member_id")

    assert count_written_rows(db, employee, sql, member_id=colleague.id) == 0


def test_second_admin_sees_the_rows_of_the_first(db, factory, records, organization):
    second_admin = factory.create_admin(organization)

    counts = [count_rows(db, second_admin, table) for table in ("expense", "cash_assignment")]

    assert counts == [2, 2]


def test_account_with_two_memberships_sees_only_the_selected_business(db, factory, employee):
    factory.create_expense(employee)
    own_admin = factory.create_admin(factory.create_organization(), account=employee)

    counts = [count_rows(db, own_admin, table) for table in ("organization", "member", "expense")]

    assert counts == [1, 1, 0]
