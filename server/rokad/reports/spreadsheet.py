"""Writes tables to an .xlsx file: amounts as numbers, dates as dates, and users' text as text."""

import datetime as dt
import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache, partial
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Border, Font, PatternFill, Side
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from rokad.core.money import format_amount

Value = str | int | Decimal | dt.date | None

DATE_FORMAT = "dd-mmm-yyyy"
MAX_COLUMN_WIDTH = 50
COLUMN_PADDING = 2
CELL_CACHE_SIZE = 1024
FILTER_BUTTON_WIDTH = 3
# XML cannot hold these characters.
ILLEGAL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
# openpyxl would store text with these prefixes as a formula or an error value.
FORMULA_PREFIXES = ("=", "#")

BOLD_FONT = Font(name="Calibri", size=11, bold=True)
HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="1565C0")
TOTAL_BORDER = Border(top=Side("thin"), bottom=Side("double"))
WRAPPED_ALIGNMENT = Alignment(wrap_text=True)


@dataclass(frozen=True)
class Table:
    header: Sequence[str]
    rows: Sequence[Sequence[Value]]
    total: Sequence[Value]


def build_table(
    header: Sequence[str], rows: Sequence[Sequence[Value]], summed_columns: Sequence[str]
) -> Table:
    """Totals are written as numbers, since a formula has no value until an editor computes it."""
    total: list[Value] = ["Total", *[None] * (len(header) - 1)]
    for title in summed_columns:
        index = header.index(title)
        values = (row[index] for row in rows)
        total[index] = sum(
            (value for value in values if isinstance(value, int | Decimal)),
            0 if rows and isinstance(rows[0][index], int) else Decimal(0),
        )
    return Table(header, rows, total)


class Spreadsheet:
    def __init__(self) -> None:
        self._workbook = Workbook(write_only=True)

    def add_table_sheet(self, title: str, table: Table) -> None:
        """The header is the first row, frozen and filterable."""
        sheet = self._create_sheet(title, [table])
        sheet.freeze_panes = "A2"
        sheet.print_title_rows = "1:1"
        sheet.auto_filter.ref = f"A1:{get_column_letter(len(table.header))}{len(table.rows) + 1}"
        _append_rows(sheet, table)
        # Without an empty row, Excel would sort and filter the total as one of the records.
        sheet.append([])
        _append_total(sheet, table)

    def add_summary_sheet(
        self, title: str, heading: str, details: Sequence[str], tables: Sequence[Table]
    ) -> None:
        sheet = self._create_sheet(title, tables)
        sheet.sheet_view.showGridLines = False
        heading_cell = _build_cell(sheet, heading, can_wrap=False)
        heading_cell.font = Font(name="Calibri", size=16, bold=True)
        sheet.append([heading_cell])
        for line in details:
            sheet.append([_build_cell(sheet, line, can_wrap=False)])
        for table in tables:
            sheet.append([])
            _append_rows(sheet, table)
            _append_total(sheet, table)

    def serialize(self) -> bytes:
        buffer = BytesIO()
        self._workbook.save(buffer)
        return buffer.getvalue()

    def _create_sheet(self, title: str, tables: Sequence[Table]) -> Worksheet:
        sheet: Worksheet = self._workbook.create_sheet(title)
        sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)
        sheet.page_setup.orientation = "landscape"
        sheet.page_setup.paperSize = int(Worksheet.PAPERSIZE_A4)
        sheet.page_setup.fitToHeight = 0
        # A write-only sheet takes its widths before its first row.
        for index in range(max(len(table.header) for table in tables)):
            width = max(_measure_column(table, index) for table in tables)
            sheet.column_dimensions[get_column_letter(index + 1)].width = width + COLUMN_PADDING
        return sheet


def _measure_column(table: Table, index: int) -> int:
    if index >= len(table.header):
        return 0
    values = {row[index] for row in (*table.rows, table.total)}
    header_width = len(table.header[index]) + FILTER_BUTTON_WIDTH
    return min(max(header_width, *map(_measure_value, values)), MAX_COLUMN_WIDTH)


def _measure_value(value: Value) -> int:
    if isinstance(value, Decimal):
        # Lakh grouping has up to one separator more than this, and totals are bold.
        return len(f"{value:,.2f}") + 2
    if isinstance(value, dt.date):
        return len(DATE_FORMAT)
    return max(map(len, str(value or "").split("\n")))


def _append_rows(sheet: Worksheet, table: Table) -> None:
    header_cells = [_build_cell(sheet, title) for title in table.header]
    for cell in header_cells:
        cell.font = HEADER_FONT
        cell.fill = HEADER_FILL
        cell.alignment = Alignment(horizontal="center")
    sheet.append(header_cells)
    # A write-only sheet serializes a cell at once, so a repeated date or name can reuse its cell.
    convert_value = lru_cache(CELL_CACHE_SIZE, typed=True)(partial(_convert_value, sheet))
    for row in table.rows:
        sheet.append([convert_value(value) for value in row])


def _append_total(sheet: Worksheet, table: Table) -> None:
    cells = [_build_cell(sheet, value) for value in table.total]
    for cell in cells:
        cell.font = BOLD_FONT
        cell.border = TOTAL_BORDER
    sheet.append(cells)


def _convert_value(sheet: Worksheet, value: Value) -> Cell | Value:
    """Leaves ordinary text as it is, because a `Cell` takes twice as long to write."""
    if value == "":
        return None
    if value is None or isinstance(value, int):
        return value
    if (
        isinstance(value, str)
        and value.isprintable()
        and len(value) <= MAX_COLUMN_WIDTH
        and not value.startswith(FORMULA_PREFIXES)
    ):
        return value
    return _build_cell(sheet, value)


def _build_cell(sheet: Worksheet, value: Value, *, can_wrap: bool = True) -> Cell:
    cell = WriteOnlyCell(sheet)
    if isinstance(value, str):
        cell.value = text = ILLEGAL_CHARACTERS.sub("", value)
        cell.data_type = "s"
        # Keeps the text from becoming a formula when someone edits the cell.
        cell.quotePrefix = text.startswith(FORMULA_PREFIXES)
        if can_wrap:
            cell.alignment = WRAPPED_ALIGNMENT
    elif isinstance(value, Decimal):
        # openpyxl would convert a Decimal to a float; it writes a string's digits unchanged.
        cell.value = format_amount(value)
        cell.data_type = "n"
        cell.number_format = _get_amount_format(value)
    elif isinstance(value, dt.date):
        cell.number_format = DATE_FORMAT
        cell.value = value
    else:
        cell.value = value
    return cell


def _get_amount_format(amount: Decimal) -> str:
    """Picks the lakh pattern for the magnitude. One conditional format would drop minus signs."""
    digit_count = amount.adjusted() + 1
    pattern = "#,##0.00" if digit_count <= 5 else "##\\," * ((digit_count - 2) // 2) + "##0.00"
    return f"{pattern};[Red]-{pattern}"
