"""The production collaborators, shared by the API, the worker and the CLI."""

from rokad.billing.stores import create_receipt_verifier
from rokad.core.clock import Clock
from rokad.core.database import Database
from rokad.core.runtime import Runtime
from rokad.core.settings import Settings
from rokad.gateways.blob_store import DirectoryBlobStore
from rokad.gateways.job_queue import ArqJobQueue
from rokad.gateways.mailer import SmtpMailer


def create_production_runtime(settings: Settings) -> Runtime:
    clock = Clock()
    return Runtime(
        settings=settings,
        clock=clock,
        database=Database(settings),
        mailer=SmtpMailer(settings),
        blob_store=DirectoryBlobStore(settings.photo_directory),
        job_queue=ArqJobQueue(settings.redis_url),
        push_gateway=None,
        receipt_verifier=create_receipt_verifier(settings, clock),
    )
