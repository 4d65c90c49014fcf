import datetime as dt
import shutil

from dev.settings import create_local_settings
from dev.stand_ins import (
    FakeReceiptVerifier,
    InMemoryMailer,
    ManualClock,
    RecordingJobQueue,
    RecordingPushGateway,
)
from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.core.database import Database
from rokad.core.runtime import Runtime
from rokad.gateways.blob_store import DirectoryBlobStore

START_TIME = dt.datetime(2026, 6, 15, 12, tzinfo=BUSINESS_TIME_ZONE)


def create_test_runtime(database_url, photo_directory):
    settings = create_local_settings(database_url, photo_directory)
    clock = ManualClock(START_TIME)
    return Runtime(
        settings=settings,
        clock=clock,
        database=Database(settings),
        mailer=InMemoryMailer(),
        blob_store=DirectoryBlobStore(photo_directory),
        job_queue=RecordingJobQueue(),
        push_gateway=RecordingPushGateway(),
        receipt_verifier=FakeReceiptVerifier(clock),
    )


def reset_state(runtime, db):
    db.delete_all_rows()
    shutil.rmtree(runtime.settings.photo_directory)
    runtime.settings.photo_directory.mkdir()
    runtime.clock.set_time(START_TIME)
    runtime.mailer.sent.clear()
    runtime.mailer.errors_by_recipient.clear()
    runtime.job_queue.enqueued.clear()
    runtime.push_gateway.sent.clear()
    runtime.push_gateway.errors_by_member.clear()
    runtime.receipt_verifier.outcomes.clear()
