import pytest

from tests.support.clients import get_error


def list_names(admin, **parameters):
    return [member["name"] for member in admin.get("/members", params=parameters).json()["items"]]


def test_list_orders_by_section_then_balance(factory, organization, admin, employee, colleague):
    factory.create_employee(organization, name="Deactivated", active=False)
    factory.create_invited_member(organization, name="Invited")
    factory.create_cash(admin, employee)

    assert list_names(admin, role="employee") == [
        colleague.name,
        employee.name,
        "Invited",
        "Deactivated",
    ]


def test_pages_cover_every_member_once(factory, organization, admin):
    for _ in range(3):
        factory.create_invited_member(organization)

    first_page = admin.get("/members", params={"limit": 2}).json()
    last_page = admin.get(
        "/members", params={"limit": 2, "cursor": first_page["next_cursor"]}
    ).json()

    assert len({member["id"] for member in first_page["items"] + last_page["items"]}) == 4
    assert last_page["next_cursor"] is None


@pytest.mark.parametrize(
    ("search", "expected_names"), [(" yadav  SUN ", ["Sunil Yadav"]), ("%", [])]
)
def test_search_matches_words_literally(admin, employee, colleague, search, expected_names):
    assert list_names(admin, search=search) == expected_names


def test_list_excludes_other_businesses(employee, foreign_admin):
    assert list_names(foreign_admin) == [foreign_admin.name]


def test_row_shows_pending_count_and_open_cash_request(factory, admin, employee, colleague):
    factory.create_expense(employee)
    factory.create_expense(employee, status="approved")
    factory.create_cash_request(employee, "2000")

    busy, idle = admin.get("/members", params={"role": "employee"}).json()["items"]

    assert (busy["pending_count"], busy["open_cash_request"]["amount"]) == (1, "2000.00")
    assert (idle["pending_count"], idle["open_cash_request"]) == (0, None)


def test_only_members_in_a_record_have_records(factory, admin, employee, colleague):
    factory.create_cash(admin, employee)

    flags = [
        admin.get(f"/members/{member.id}").json()["has_records"]
        for member in (admin, employee, colleague)
    ]

    assert flags == [True, True, False]


def test_deletion_is_due_30_days_after_the_request(factory, admin, employee):
    factory.create_deletion_request(employee)

    assert admin.get(f"/members/{employee.id}").json()["deletion_due_at"].startswith("2026-07-15")


def test_employee_reads_their_own_row(employee):
    assert employee.get(f"/members/{employee.id}").json()["name"] == employee.name


def test_employee_cannot_read_a_colleague(employee, colleague):
    assert get_error(employee.get(f"/members/{colleague.id}")) == (404, "not_found")
