"""Development entry point: `python -m dev`. Reads DATABASE_URL and API_PORT."""

import hashlib
import os
import tempfile
from pathlib import Path

import uvicorn

from dev.demo.seed import prepare_demo
from dev.preparation import prepare_database
from dev.server import PrintingMailer, create_dev_app
from dev.settings import create_local_settings
from rokad.core.clock import Clock
from rokad.core.request_logging import configure_logging


def get_photo_directory(database_url: str) -> Path:
    """Each database has its own directory, which later runs reuse."""
    digest = hashlib.sha256(database_url.encode()).hexdigest()[:12]
    return Path(tempfile.gettempdir()) / f"rokad-photos-{digest}"


def run_server() -> None:
    database_url = os.environ.get("DATABASE_URL", "postgresql:///rokad_dev")
    port = int(os.environ.get("API_PORT", "8000"))
    configure_logging("WARNING")
    prepare_database(database_url)
    settings = create_local_settings(database_url, get_photo_directory(database_url))
    prepare_demo(settings)
    app = create_dev_app(settings, Clock(), PrintingMailer())
    uvicorn.run(app, host="127.0.0.1", port=port, log_config=None)


if __name__ == "__main__":
    run_server()
