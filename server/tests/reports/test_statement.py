import datetime as dt

from tests.support.money import post_assignment, post_correction, post_return, read_json
from tests.support.reports import get_statement

MAY = dt.date(2026, 5, 31)
JULY = dt.date(2026, 7, 1)
ZERO_LINE = ("0.00",) * 5


def test_earlier_records_make_the_opening_balance(factory, admin, employee):
    factory.create_cash(admin, employee, "3000", date=MAY)
    factory.create_expense(employee, "3450.50", date=MAY)

    assert get_statement(admin) == {"Ramesh Kumar": ("-450.50", "0.00", "0.00", "0.00", "-450.50")}


def test_later_records_are_left_out(factory, admin, employee):
    factory.create_cash(admin, employee, "3000", date=JULY)
    factory.create_cash(admin, employee, "-100", date=JULY)
    factory.create_expense(employee, "1200", date=JULY)

    assert get_statement(admin) == {"Ramesh Kumar": ZERO_LINE}


def test_movements_lead_from_opening_to_closing(factory, admin, employee):
    factory.create_cash(admin, employee, "100", date=MAY)
    factory.create_cash(admin, employee, "3000", date=dt.date(2026, 6, 1))
    factory.create_cash(admin, employee, "-600")
    factory.create_expense(employee, "1200", "approved", date=dt.date(2026, 6, 30))
    factory.create_expense(employee, "80", "pending")

    assert get_statement(admin) == {
        "Ramesh Kumar": ("100.00", "3000.00", "600.00", "1280.00", "1220.00")
    }


def test_uncounted_statuses_change_no_figure(factory, admin, employee):
    for status in ("rejected", "withdrawn", "draft_local"):
        factory.create_expense(employee, status=status)

    assert get_statement(employee) == {"Ramesh Kumar": ZERO_LINE}


def test_corrections_count_as_their_originals_kind(admin, employee):
    post_correction(admin, read_json(post_assignment(admin, employee, amount="30000")), "3000")
    post_correction(admin, read_json(post_return(admin, employee, amount="600")), "60")

    assert get_statement(admin) == {"Ramesh Kumar": ("0.00", "3000.00", "60.00", "0.00", "2940.00")}


def test_deactivated_employee_is_listed_only_with_figures(factory, organization, admin):
    factory.create_employee(organization, name="Without cash", active=False)
    holder = factory.create_employee(organization, name="With cash", active=False)
    factory.create_cash(admin, holder, date=MAY)

    assert list(get_statement(admin)) == ["With cash"]


def test_member_filter_selects_one_line(admin, employee, colleague):
    assert list(get_statement(admin, member=str(colleague.id))) == ["Sunil Yadav"]


def test_employee_gets_only_their_own_line(employee, colleague):
    assert list(get_statement(employee)) == ["Ramesh Kumar"]


def test_employee_cannot_get_a_colleagues_line(employee, colleague):
    assert get_statement(employee, member=str(colleague.id)) == {}
