"""Production entry point: `uvicorn rokad.main:app`."""

from rokad.app import create_app
from rokad.core.request_logging import configure_logging
from rokad.core.settings import Settings
from rokad.production import create_production_runtime

settings = Settings()
configure_logging(settings.log_level)
app = create_app(create_production_runtime(settings))
