from pathlib import Path

from pydantic import SecretStr

from rokad.core.settings import Settings

# Constant, so that sessions survive a restart of the development server.
LOCAL_SECRET_KEY = "local-placeholder-key-that-production-refuses"


def create_local_settings(database_url: str, photo_directory: Path) -> Settings:
    """Returns default settings that ignore the environment and `.env`."""
    return Settings.model_construct(
        database_url=database_url,
        secret_key=SecretStr(LOCAL_SECRET_KEY),
        photo_directory=photo_directory,
        operator_email="support@example.com",
        smtp_host="localhost",
        smtp_sender="rokad@example.com",
    )
