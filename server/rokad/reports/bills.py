"""The ZIP archive of a report's bill photos, streamed with one photo in memory at a time."""

import datetime as dt
from collections.abc import AsyncIterator
from dataclasses import dataclass
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from rokad.expenses.models import Expense
from rokad.gateways.blob_store import BlobNotFoundError, BlobStore
from rokad.members.conditions import belongs_to_member
from rokad.members.models import Member
from rokad.photos.models import ReceiptPhoto
from rokad.reports.bill_names import build_bill_name
from rokad.reports.errors import MAX_BILL_COUNT, BillsTooLargeError
from rokad.reports.filters import MATCHES_EXPENSE, ReportFilter

MISSING_BILLS_FILE_NAME = "Missing bills.txt"


@dataclass(frozen=True)
class Bill:
    file_name: str
    date: dt.date
    blob_path: str


class _ChunkBuffer:
    """An unseekable file, to which `ZipFile` writes strictly in order."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: bytes) -> int:
        self._content += data
        return len(data)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def take_chunk(self) -> bytes:
        chunk = bytes(self._content)
        self._content.clear()
        return chunk


async def fetch_bills(connection: AsyncConnection, report_filter: ReportFilter) -> list[Bill]:
    result = await connection.execute(
        select(
            col(Expense.date),
            col(Member.name),
            col(Expense.id),
            col(ReceiptPhoto.position),
            col(ReceiptPhoto.blob_path),
        )
        .join(Member, belongs_to_member(Expense))
        .join(ReceiptPhoto, col(ReceiptPhoto.expense_id) == Expense.id)
        .where(MATCHES_EXPENSE, col(ReceiptPhoto.position).is_not(None))
        .order_by(col(Expense.date), col(Expense.created_at), col(Expense.id))
        .limit(MAX_BILL_COUNT + 1),
        report_filter.get_params(),
    )
    rows = result.all()
    if len(rows) > MAX_BILL_COUNT:
        raise BillsTooLargeError
    return [
        Bill(build_bill_name(row.date, row.name, row.id, row.position), row.date, row.blob_path)
        for row in rows
    ]


async def stream_archive(blob_store: BlobStore, bills: list[Bill]) -> AsyncIterator[bytes]:
    """Lists missing photos in a text file, so that one of them does not withhold the rest."""
    buffer = _ChunkBuffer()
    missing_names = []
    with ZipFile(buffer, "w") as archive:
        for bill in bills:
            try:
                content = await blob_store.read(bill.blob_path)
            except BlobNotFoundError:
                missing_names.append(bill.file_name)
                continue
            _add_file(archive, bill.file_name, bill.date, content)
            yield buffer.take_chunk()
        if missing_names:
            content = "\r\n".join(missing_names).encode()
            _add_file(archive, MISSING_BILLS_FILE_NAME, bills[-1].date, content)
    yield buffer.take_chunk()


def _add_file(archive: ZipFile, file_name: str, date: dt.date, content: bytes) -> None:
    entry = ZipInfo(file_name, (date.year, date.month, date.day, 12, 0, 0))
    # JPEGs do not compress, but Android's ZipInputStream reads a streamed entry only if deflated.
    archive.writestr(entry, content, ZIP_DEFLATED, compresslevel=0)
