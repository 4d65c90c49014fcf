import datetime as dt
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from rokad.core.enums import Role
from rokad.reports import export_data
from rokad.reports.errors import MAX_EXPORT_ROW_COUNT
from rokad.reports.export_process import create_workbook
from rokad.reports.filters import ReportFilter
from rokad.reports.spreadsheet import LINE_HEIGHT
from tests.support.clients import get_error
from tests.support.money import (
    post_assignment,
    post_confirmation,
    post_correction,
    post_return,
    read_json,
)
from tests.support.reports import download_file, export_workbook, read_table, request_report


def create_workbook_in_process(runtime, member):
    today = runtime.clock.today()
    report_filter = ReportFilter(member.org_id, today, today)
    content = create_workbook(
        runtime.settings, member.id, Role(member.role), report_filter, runtime.clock.now()
    )
    return load_workbook(BytesIO(content))


def test_empty_export_has_every_sheet(admin):
    assert export_workbook(admin).sheetnames == ["Expenses", "Summary", "Cash", "Statement"]


def test_file_name_states_the_range(admin):
    response = request_report(admin, "/export")

    expected = 'attachment; filename="rokad-expenses-2026-06-01-to-2026-06-30.xlsx"'
    assert response.headers["Content-Disposition"] == expected


def test_expense_row_has_typed_cells(factory, organization, admin, employee):
    expense = factory.create_expense(
        employee,
        "2450.50",
        "rejected",
        date=dt.date(2026, 6, 1),
        note="सीमेंट",
        site_id=factory.create_site(organization).id,
        reviewed_by=admin.id,
        reject_reason="Blurred",
    )
    factory.create_photo(expense)

    [record], _ = read_table(export_workbook(admin)["Expenses"])

    assert record == {
        "Date": dt.datetime.fromisoformat("2026-06-01"),
        "Employee": "Ramesh Kumar",
        "Category": "Materials",
        "Amount": 2450.5,
        "Status": "Rejected",
        "Note": "सीमेंट",
        "Site": "Green Park",
        "Spent": None,
        "Reviewed by": "Anil Sharma",
        "Rejection reason": "Blurred",
        "Bill files": f"2026-06-01_Ramesh-Kumar_{expense.id.hex[-8:]}_1.jpg",
    }


def test_total_separates_spent_from_all_statuses(factory, admin, employee):
    factory.create_expense(employee, "100", "approved")
    factory.create_expense(employee, "100", "rejected")
    factory.create_expense(employee, "5", "draft_local")

    records, total = read_table(export_workbook(admin)["Expenses"])

    assert (len(records), total["Amount"], total["Spent"]) == (2, 200, 100)


def test_filters_select_the_rows(factory, admin, employee, colleague):
    factory.create_expense(employee, "1", "approved")
    factory.create_expense(employee, "20", "pending")
    factory.create_expense(colleague, "300", "approved")

    workbook = export_workbook(admin, member=str(employee.id), status="approved")

    assert [record["Amount"] for record in read_table(workbook["Expenses"])[0]] == [1]


def test_summary_states_the_filters(admin, employee):
    workbook = export_workbook(admin, member=str(employee.id), status="approved")

    assert [cell.value for cell in workbook["Summary"]["A"][:5]] == [
        "Sharma Electricals",
        "Period: 01 Jun 2026 to 30 Jun 2026",
        "Employee: Ramesh Kumar",
        "Site: All",
        "Status: Approved",
    ]


def test_summary_by_site_adds_up_to_the_total(factory, organization, admin, employee):
    factory.create_expense(employee, "100", site_id=factory.create_site(organization).id)
    factory.create_expense(employee, "50", "rejected")

    rows = list(export_workbook(admin)["Summary"].values)

    assert rows[-3:] == [
        ("Green Park", 1, 100, 0, 100),
        ("No site", 1, 0, 50, 50),
        ("Total", 2, 100, 50, 150),
    ]


def test_header_is_frozen_and_filters_only_the_records(factory, admin, employee):
    factory.create_expense(employee)

    sheet = export_workbook(admin)["Expenses"]

    assert (sheet.freeze_panes, sheet.auto_filter.ref) == ("A2", "A1:K2")


def test_column_fits_its_longest_value(factory, organization, admin):
    name = "Venkatanarasimha Rajuvaripeta Subramaniam"
    factory.create_expense(factory.create_employee(organization, name=name))

    assert export_workbook(admin)["Expenses"].column_dimensions["B"].width > len(name)


def test_row_grows_to_fit_a_long_note(factory, admin, employee):
    factory.create_expense(employee, note="Short")
    factory.create_expense(employee, note="cement " * 20)

    dimensions = export_workbook(admin)["Expenses"].row_dimensions

    assert (dimensions[2].height, dimensions[3].height) == (None, 3 * LINE_HEIGHT)


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("=2 bags cement", "=2 bags cement"),
        ("\x0b=1+1", "=1+1"),
        ("#N/A", "#N/A"),
        ("+919876543210", "+919876543210"),
        ("sand\x0b and\uffff cement", "sand and cement"),
        ("<b>1</b> &\n2", "<b>1</b> &\n2"),
    ],
)
def test_note_is_a_text_cell(factory, admin, employee, note, expected):
    factory.create_expense(employee, note=note)

    cell = export_workbook(admin)["Expenses"]["F2"]

    assert (cell.data_type, cell.value) == ("s", expected)


def test_names_are_text_on_every_sheet(factory):
    organization = factory.create_organization(name="=1+1")
    admin = factory.create_admin(organization, name="=2+2")
    employee = factory.create_employee(organization, name="=3+3")
    factory.create_cash(admin, employee)
    factory.create_expense(employee, site_id=factory.create_site(organization, name="=4+4").id)

    workbook = export_workbook(admin)

    assert "f" not in {cell.data_type for sheet in workbook for row in sheet for cell in row}


def test_amount_is_stored_with_its_exact_digits(factory, admin, employee):
    factory.create_expense(employee, "0.07")

    archive = ZipFile(download_file(admin, "/export"))

    assert b"<v>0.07</v>" in archive.read("xl/worksheets/sheet1.xml")


@pytest.mark.parametrize(
    ("amount", "pattern"),
    [
        ("99999.99", "#,##0.00"),
        ("100000", r"##\,##\,##0.00"),
        ("9999999.99", r"##\,##\,##0.00"),
        ("10000000", r"##\,##\,##\,##0.00"),
    ],
)
def test_negative_balance_has_a_signed_lakh_format(factory, admin, employee, amount, pattern):
    factory.create_expense(employee, amount)

    closing_balance = export_workbook(admin)["Statement"]["F2"]

    assert closing_balance.number_format == f"{pattern}_W;[Red]-{pattern}_W"


def test_correction_shows_beside_its_original(admin, employee):
    cash = read_json(post_assignment(admin, employee, amount="30000", date="2026-06-01"))
    read_json(post_confirmation(employee, cash))
    read_json(post_correction(admin, cash, "3000"))

    [record], _ = read_table(export_workbook(admin)["Cash"])

    assert record == {
        "Date": dt.datetime.fromisoformat("2026-06-01"),
        "Employee": "Ramesh Kumar",
        "Given": 3000,
        "Returned": None,
        "Note": None,
        "Recorded by": "Anil Sharma",
        "Receipt confirmed": "No",
        "Original amount": 30000,
        "Corrections": "To ₹3,000 by Anil Sharma on 15 Jun 2026: Typing mistake",
    }


def test_confirmed_receipt_is_shown(admin, employee):
    post_confirmation(employee, read_json(post_assignment(admin, employee)))

    [record], _ = read_table(export_workbook(admin)["Cash"])

    assert record["Receipt confirmed"] == "Yes"


def test_returns_are_totalled_apart_from_cash_given(admin, employee):
    post_assignment(admin, employee, amount="3000")
    post_return(admin, employee, amount="600")

    _, total = read_table(export_workbook(admin)["Cash"])

    assert (total["Given"], total["Returned"]) == (3000, 600)


def test_export_past_the_limit_is_refused(factory, admin, employee, monkeypatch):
    monkeypatch.setattr(export_data, "MAX_EXPORT_ROW_COUNT", 1)
    factory.create_expense(employee)
    factory.create_expense(employee)

    response = request_report(admin, "/export")

    assert get_error(response) == (413, "export_too_large")
    assert f"{MAX_EXPORT_ROW_COUNT:,}" in response.json()["detail"]


def test_export_at_the_limit_succeeds(factory, admin, employee, monkeypatch):
    monkeypatch.setattr(export_data, "MAX_EXPORT_ROW_COUNT", 1)
    factory.create_expense(employee)

    assert request_report(admin, "/export").status_code == 200


def test_export_process_reads_under_row_policies(runtime, factory, employee, colleague):
    factory.create_expense(colleague)

    workbook = create_workbook_in_process(runtime, employee)

    assert read_table(workbook["Expenses"])[0] == []


def test_sheets_agree_despite_a_concurrent_write(runtime, factory, admin, employee, monkeypatch):
    factory.create_expense(employee, "100")
    fetch_totals = export_data.fetch_totals

    async def write_then_fetch_totals(*arguments):
        factory.create_expense(employee, "5")
        return await fetch_totals(*arguments)

    monkeypatch.setattr(export_data, "fetch_totals", write_then_fetch_totals)

    workbook = create_workbook_in_process(runtime, admin)

    totals = [read_table(workbook[title])[1]["Spent"] for title in ("Expenses", "Statement")]
    assert totals == [100, 100]
