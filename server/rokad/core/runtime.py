"""The collaborators that an entry point hands to the API, the worker or the CLI."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from rokad.core.clock import Clock
from rokad.core.database import Database
from rokad.core.settings import Settings
from rokad.gateways.blob_store import BlobStore
from rokad.gateways.job_queue import JobQueue
from rokad.gateways.mailer import Mailer
from rokad.gateways.push import PushGateway
from rokad.gateways.receipt_verifier import ReceiptVerifier


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    clock: Clock
    database: Database
    mailer: Mailer
    blob_store: BlobStore
    job_queue: JobQueue
    push_gateway: PushGateway | None
    receipt_verifier: ReceiptVerifier

    async def aclose(self) -> None:
        await self.job_queue.close()
        await self.database.dispose()


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
