"""Fills an empty database with the demo business, and keeps its photos on disk."""

import asyncio
from collections.abc import Sequence

from sqlalchemy import Engine, NullPool, create_engine
from sqlmodel import Session, select
from starlette.testclient import TestClient

from dev.databases import delete_all_rows
from dev.demo.bills import draw_bill
from dev.demo.business import DEMO_ORGANIZATION_ID, DemoBusiness
from dev.demo.purchases import find_purchase
from dev.server import create_dev_app
from dev.stand_ins import InMemoryMailer, ManualClock
from rokad.auth.models import Account
from rokad.core.clock import Clock
from rokad.core.database import build_engine_url
from rokad.core.settings import Settings
from rokad.expenses.models import Expense
from rokad.gateways.blob_store import BlobStore, DirectoryBlobStore
from rokad.photos.models import ReceiptPhoto
from rokad.photos.processing import process_photo


def prepare_demo(settings: Settings) -> None:
    engine = create_engine(build_engine_url(settings.database_url), poolclass=NullPool)
    with Session(engine) as session:
        is_empty = session.exec(select(Account.id).limit(1)).first() is None
        photos = session.exec(
            select(ReceiptPhoto, Expense)
            .join(Expense)
            .where(Expense.org_id == DEMO_ORGANIZATION_ID)
        ).all()
    if is_empty:
        _seed_database(settings, engine)
    else:
        asyncio.run(_redraw_missing_bills(DirectoryBlobStore(settings.photo_directory), photos))


def _seed_database(settings: Settings, engine: Engine) -> None:
    print("Creating the demo business...", flush=True)
    clock, mailer = ManualClock(Clock().now()), InMemoryMailer()
    try:
        with TestClient(create_dev_app(settings, clock, mailer)) as client:
            DemoBusiness(client, clock, mailer).record_history()
    except BaseException:
        # After an interruption, the next start would take the partial demo for a complete one.
        delete_all_rows(engine)
        raise


async def _redraw_missing_bills(
    blob_store: BlobStore, photos: Sequence[tuple[ReceiptPhoto, Expense]]
) -> None:
    """The operating system empties the temporary directory, while the database persists."""
    stored_paths = {blob.path for blob in await blob_store.list_blobs()}
    for photo, expense in photos:
        if {photo.blob_path, photo.thumbnail_path} <= stored_paths:
            continue
        purchase = find_purchase(expense.note, expense.category)
        bill = await process_photo(draw_bill(purchase, expense.amount, expense.date))
        for path, content in (
            (photo.blob_path, bill.content),
            (photo.thumbnail_path, bill.thumbnail),
        ):
            if path not in stored_paths:
                await blob_store.write(path, content)
