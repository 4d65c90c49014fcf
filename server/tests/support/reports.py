"""Requests for the report routes. They cover June 2026 unless `params` say otherwise."""

from io import BytesIO

from openpyxl import load_workbook

from tests.support.money import read_json

JUNE = {"from": "2026-06-01", "to": "2026-06-30"}
STATEMENT_FIELDS = (
    "opening_balance",
    "assigned_total",
    "returned_total",
    "expense_total",
    "closing_balance",
)


def request_report(caller, path="", **params):
    return caller.get(f"/reports{path}", params=JUNE | params)


def get_report(caller, **params):
    return read_json(request_report(caller, **params))


def get_statement(caller, **params):
    """Returns `{member name: (opening, given, returned, spent, closing)}`."""
    lines = read_json(request_report(caller, "/statement", **params))["items"]
    return {line["member_name"]: tuple(line[key] for key in STATEMENT_FIELDS) for line in lines}


def download_file(caller, path, **params):
    response = request_report(caller, path, **params)
    assert response.is_success, response.text
    return BytesIO(response.content)


def export_workbook(caller, **params):
    return load_workbook(download_file(caller, "/export", **params))


def read_table(sheet):
    """Returns a sheet's records and its total, each as `{column title: value}`."""
    header, *rows = sheet.values
    *records, total = (dict(zip(header, row, strict=True)) for row in rows if any(row))
    return records, total
