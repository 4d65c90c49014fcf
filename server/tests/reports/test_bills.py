from zipfile import ZipFile

import pytest

from rokad.reports import bills
from tests.support.clients import get_error
from tests.support.reports import download_file, export_workbook, read_table, request_report


def download_archive(admin, **params):
    return ZipFile(download_file(admin, "/bills", **params))


def test_archive_holds_the_stored_photo(factory, admin, employee):
    photo = factory.create_photo(factory.create_expense(employee))

    archive = download_archive(admin)

    [file_name] = archive.namelist()
    assert archive.read(file_name) == admin.get(f"/photos/{photo.id}").content


def test_file_names_are_those_in_the_workbook(factory, admin, employee):
    for expense in (factory.create_expense(employee), factory.create_expense(employee)):
        for position in (1, 0, None):
            factory.create_photo(expense, position=position)

    file_names = download_archive(admin).namelist()

    records, _ = read_table(export_workbook(admin)["Expenses"])
    expected = [name for record in records for name in record["Bill files"].split("\n")]
    assert sorted(file_names) == sorted(expected)
    assert len(set(file_names)) == 4


@pytest.mark.parametrize(
    ("name", "expected"),
    [("मीना देवी", "मीना-देवी"), ('../A\\B: "C"?', "A-B-C"), ("n" * 60, "n" * 30)],
)
def test_member_name_is_safe_in_a_file_name(factory, organization, admin, name, expected):
    expense = factory.create_expense(factory.create_employee(organization, name=name))
    factory.create_photo(expense)

    assert download_archive(admin).namelist() == [
        f"2026-06-15_{expected}_{expense.id.hex[-8:]}_1.jpg"
    ]


def test_filters_select_the_photos(factory, admin, employee):
    factory.create_photo(factory.create_expense(employee, status="rejected"))

    assert download_archive(admin, status="approved").namelist() == []


def test_drafts_photo_is_left_out(factory, admin, employee):
    factory.create_photo(factory.create_expense(employee, status="draft_local"))

    assert download_archive(admin).namelist() == []


def test_missing_photo_is_listed_and_the_rest_delivered(
    runtime, run_async, factory, admin, employee
):
    missing = factory.create_photo(factory.create_expense(employee))
    stored = factory.create_photo(factory.create_expense(employee))
    run_async(runtime.blob_store.delete, missing.blob_path)

    archive = download_archive(admin)

    assert stored.expense_id.hex[-8:] in archive.namelist()[0]
    assert missing.expense_id.hex[-8:] in archive.read("Missing bills.txt").decode()


def test_each_photo_is_sent_before_the_next_is_read(runtime, run_async, factory, employee):
    photo = factory.create_photo(factory.create_expense(employee))
    content = run_async(runtime.blob_store.read, photo.blob_path)
    bill_list = [
        bills.Bill(f"{index}.jpg", runtime.clock.today(), photo.blob_path) for index in range(3)
    ]

    async def collect_chunks():
        return [chunk async for chunk in bills.stream_archive(runtime.blob_store, bill_list)]

    assert [chunk.count(content) for chunk in run_async(collect_chunks)] == [1, 1, 1, 0]


def test_archive_past_the_limit_is_refused(factory, admin, employee, monkeypatch):
    monkeypatch.setattr(bills, "MAX_BILL_COUNT", 1)
    expense = factory.create_expense(employee)
    factory.create_photo(expense, position=0)
    factory.create_photo(expense, position=1)

    assert get_error(request_report(admin, "/bills")) == (413, "bills_too_large")
