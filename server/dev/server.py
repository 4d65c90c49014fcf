"""The API with stand-ins in place of SMTP, Redis, push and the app stores."""

from fastapi import FastAPI

from dev.routes import create_dev_router
from dev.stand_ins import (
    CODE_PATTERN,
    FakeReceiptVerifier,
    InMemoryMailer,
    InProcessJobQueue,
    RecordingPushGateway,
)
from rokad.app import create_app
from rokad.core.clock import Clock
from rokad.core.database import Database
from rokad.core.runtime import Runtime
from rokad.core.settings import Settings
from rokad.gateways.blob_store import DirectoryBlobStore
from rokad.gateways.mailer import Email

HIGH_LIMIT = 100_000


class PrintingMailer(InMemoryMailer):
    async def send(self, email: Email) -> None:
        await super().send(email)
        match = CODE_PATTERN.search(email.text)
        summary = f"sign-in code {match.group()}" if match else email.subject
        print(f"E-mail to {email.recipient}: {summary}", flush=True)


def create_dev_app(settings: Settings, clock: Clock, mailer: InMemoryMailer) -> FastAPI:
    settings = settings.model_copy(
        update={
            "sign_in_hourly_limit_per_address_and_ip": HIGH_LIMIT,
            "sign_in_daily_limit_per_address": HIGH_LIMIT,
            "sign_in_hourly_limit_per_ip": HIGH_LIMIT,
        }
    )
    job_queue = InProcessJobQueue()
    push_gateway = RecordingPushGateway()
    job_queue.runtime = Runtime(
        settings=settings,
        clock=clock,
        database=Database(settings),
        mailer=mailer,
        blob_store=DirectoryBlobStore(settings.photo_directory),
        job_queue=job_queue,
        push_gateway=push_gateway,
        receipt_verifier=FakeReceiptVerifier(clock),
    )
    app = create_app(job_queue.runtime)
    app.include_router(create_dev_router(mailer, push_gateway))
    return app
