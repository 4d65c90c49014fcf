"""Lays tables out on the sheets of a write-only workbook."""

import datetime as dt
import textwrap
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property, lru_cache, partial

from openpyxl import Workbook
from openpyxl.cell import Cell
from openpyxl.styles import Alignment, Border, Font, PatternFill, Side
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.dimensions import SheetFormatProperties
from openpyxl.worksheet.page import PageMargins
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from rokad.reports.cells import DATE_FORMAT, MAX_COLUMN_WIDTH, Value, build_cell, convert_value

COLUMN_PADDING = 2
FILTER_BUTTON_WIDTH = 3
# In points. Devanagari is clipped at the default of 15.
LINE_HEIGHT = 19
CELL_CACHE_SIZE = 1024

HEADING_FONT = Font(name="Calibri", size=16, bold=True)
BOLD_FONT = Font(name="Calibri", size=11, bold=True)
HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="1565C0")
# The indent keeps the title clear of the filter button.
FIGURE_HEADER_ALIGNMENT = Alignment(horizontal="right", indent=2)
TOTAL_BORDER = Border(top=Side("thin"), bottom=Side("double"))


@dataclass(frozen=True)
class Table:
    """`figure_titles` name the columns that the total row sums."""

    header: Sequence[str]
    rows: Sequence[Sequence[Value]]
    figure_titles: Sequence[str]

    @cached_property
    def total(self) -> list[Value]:
        """Holds numbers, since a formula has no value until an editor computes it."""
        total: list[Value] = ["Total", *[None] * (len(self.header) - 1)]
        for index in map(self.header.index, self.figure_titles):
            values = (row[index] for row in self.rows)
            total[index] = sum(value for value in values if isinstance(value, int | Decimal))
        return total


class SheetWriter:
    """Appends rows to a write-only sheet whose columns fit `tables`."""

    def __init__(self, workbook: Workbook, title: str, tables: Sequence[Table]) -> None:
        self.sheet: Worksheet = workbook.create_sheet(title)
        self._row_count = 0
        self.sheet.sheet_format = SheetFormatProperties(
            defaultRowHeight=LINE_HEIGHT, customHeight=True
        )
        self.sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)
        self.sheet.page_setup.paperSize = int(Worksheet.PAPERSIZE_A4)
        self.sheet.page_setup.fitToHeight = 0
        self.sheet.page_margins = PageMargins(left=0.4, right=0.4, top=0.5, bottom=0.5)
        for index in range(len(tables[0].header)):
            width = max(_measure_column(table, index) for table in tables) + COLUMN_PADDING
            self.sheet.column_dimensions[get_column_letter(index + 1)].width = width

    def append_row(self, cells: Sequence[Cell | Value] = (), line_count: int = 1) -> None:
        self._row_count += 1
        # A row does not grow to fit wrapped text, and would hide all but one line of it.
        if line_count > 1:
            self.sheet.row_dimensions[self._row_count].height = line_count * LINE_HEIGHT
        self.sheet.append(list(cells))
        self.sheet.row_dimensions.pop(self._row_count, None)

    def append_header(self, table: Table) -> None:
        cells = [build_cell(self.sheet, title) for title in table.header]
        for cell, title in zip(cells, table.header, strict=True):
            cell.font = HEADER_FONT
            cell.fill = HEADER_FILL
            if title in table.figure_titles:
                cell.alignment = FIGURE_HEADER_ALIGNMENT
        self.append_row(cells)

    def append_records(self, table: Table) -> None:
        # A write-only sheet serializes a cell at once, so a repeated value can reuse its cell.
        convert = lru_cache(CELL_CACHE_SIZE, typed=True)(partial(convert_value, self.sheet))
        for row in table.rows:
            line_count = max(_count_lines(value) for value in row if isinstance(value, str))
            self.append_row([convert(value) for value in row], line_count)

    def append_total(self, table: Table) -> None:
        cells = [build_cell(self.sheet, value) for value in table.total]
        for cell in cells:
            cell.font = BOLD_FONT
            cell.border = TOTAL_BORDER
        self.append_row(cells)


def add_table_sheet(workbook: Workbook, title: str, table: Table) -> None:
    """The header is the first row, frozen and filterable."""
    writer = SheetWriter(workbook, title, [table])
    writer.sheet.page_setup.orientation = "landscape"
    writer.sheet.freeze_panes = "A2"
    writer.sheet.print_title_rows = "1:1"
    last_column = get_column_letter(len(table.header))
    writer.sheet.auto_filter.ref = f"A1:{last_column}{len(table.rows) + 1}"
    writer.append_header(table)
    writer.append_records(table)
    # Without an empty row, Excel would sort and filter the total as one of the records.
    writer.append_row()
    writer.append_total(table)


def add_summary_sheet(
    workbook: Workbook, title: str, heading: str, details: Sequence[str], tables: Sequence[Table]
) -> None:
    """Stacks `tables`, which have the same number of columns, under a heading."""
    writer = SheetWriter(workbook, title, tables)
    writer.sheet.sheet_view.showGridLines = False
    heading_cell = build_cell(writer.sheet, heading)
    heading_cell.font = HEADING_FONT
    writer.append_row([heading_cell], line_count=2)
    for line in details:
        writer.append_row([build_cell(writer.sheet, line)])
    for table in tables:
        writer.append_row()
        writer.append_header(table)
        writer.append_records(table)
        writer.append_total(table)


def _count_lines(text: str) -> int:
    if len(text) <= MAX_COLUMN_WIDTH and "\n" not in text:
        return 1
    return sum(len(textwrap.wrap(line, MAX_COLUMN_WIDTH)) or 1 for line in text.split("\n"))


def _measure_column(table: Table, index: int) -> int:
    values = {row[index] for row in (*table.rows, table.total)}
    header_width = len(table.header[index]) + FILTER_BUTTON_WIDTH
    return min(max(header_width, *map(_measure_value, values)), MAX_COLUMN_WIDTH)


def _measure_value(value: Value) -> int:
    if isinstance(value, Decimal):
        # Lakh grouping has up to one separator more than this, and the format adds a margin.
        return len(f"{value:,.2f}") + 3
    if isinstance(value, dt.date):
        return len(DATE_FORMAT)
    return max(map(len, str(value or "").split("\n")))
