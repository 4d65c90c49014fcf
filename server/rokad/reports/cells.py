"""Spreadsheet cells: amounts as numbers, dates as dates, and users' text as text."""

import datetime as dt
import re
from decimal import Decimal

from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment
from openpyxl.worksheet.worksheet import Worksheet

from rokad.core.money import format_amount

Value = str | int | Decimal | dt.date | None

MAX_COLUMN_WIDTH = 60
DATE_FORMAT = "dd-mmm-yyyy"
# Leaves the width of a "W" between a number and the text in the next column.
NUMBER_MARGIN = "_W"
# XML cannot hold these characters.
ILLEGAL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
# openpyxl would store text with these prefixes as a formula or an error value.
FORMULA_PREFIXES = ("=", "#")


def convert_value(sheet: Worksheet, value: Value) -> Cell | str | None:
    """Leaves ordinary text as it is, because a `Cell` is slower to write."""
    if value is None or value == "":
        return None
    if not isinstance(value, str):
        return build_cell(sheet, value)
    if (
        value.isprintable()
        and len(value) <= MAX_COLUMN_WIDTH
        and not value.startswith(FORMULA_PREFIXES)
    ):
        return value
    cell = build_cell(sheet, value)
    cell.alignment = Alignment(wrap_text=True)
    return cell


def build_cell(sheet: Worksheet, value: Value) -> Cell:
    cell = WriteOnlyCell(sheet)
    if isinstance(value, str):
        cell.value = text = ILLEGAL_CHARACTERS.sub("", value)
        cell.data_type = "s"
        # Keeps the text from becoming a formula when someone edits the cell.
        cell.quotePrefix = text.startswith(FORMULA_PREFIXES)
    elif isinstance(value, Decimal):
        # openpyxl would convert a Decimal to a float; it writes a string's digits unchanged.
        cell.value = format_amount(value)
        cell.data_type = "n"
        cell.number_format = _get_amount_format(value)
    elif isinstance(value, int):
        cell.value = value
        cell.number_format = f"0{NUMBER_MARGIN}"
    elif isinstance(value, dt.date):
        cell.value = value
        cell.number_format = DATE_FORMAT
        cell.alignment = Alignment(horizontal="left")
    return cell


def _get_amount_format(amount: Decimal) -> str:
    """Picks the lakh pattern for the magnitude. One conditional format would drop minus signs."""
    digit_count = amount.adjusted() + 1
    pattern = "#,##0.00" if digit_count <= 5 else "##\\," * ((digit_count - 2) // 2) + "##0.00"
    return f"{pattern}{NUMBER_MARGIN};[Red]-{pattern}{NUMBER_MARGIN}"
