"""Settings, read from environment variables and an optional `.env` file."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_MARKERS = (
    "changeme",
    "changethis",
    "replaceme",
    "placeholder",
    "example",
    "yoursecret",
)


def is_placeholder(secret: str) -> bool:
    letters = "".join(character for character in secret.lower() if character.isalnum())
    return any(marker in letters for marker in PLACEHOLDER_MARKERS)


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    # A validation error would otherwise print every value, secrets included.
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr
    redis_url: str = "redis://localhost:6379"
    photo_directory: Path
    operator_email: EmailStr
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    sign_in_hourly_limit_per_address_and_ip: PositiveInt = 5
    sign_in_daily_limit_per_address: PositiveInt = 50
    sign_in_hourly_limit_per_ip: PositiveInt = 300
    invite_daily_limit_per_sender: PositiveInt = 200
    invite_daily_limit_per_address: PositiveInt = 3

    subscription_product_ids: list[str] = ["rokad_monthly", "rokad_yearly"]
    apple_bundle_id: str = "com.rokad.app"
    apple_api_url: str = "https://api.storekit.itunes.apple.com"
    apple_issuer_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: Path | None = None
    google_package_name: str = "com.rokad.app"
    google_api_url: str = "https://androidpublisher.googleapis.com"
    google_service_account_file: Path | None = None

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if (
            len(secret) < MIN_SECRET_LENGTH
            or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS
            or is_placeholder(secret)
        ):
            raise ValueError(
                f"SECRET_KEY must be a random value of at least {MIN_SECRET_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_password(cls, password: SecretStr | None) -> SecretStr | None:
        if password and is_placeholder(password.get_secret_value()):
            raise ValueError("SMTP_PASSWORD is a placeholder")
        return password
