from pathlib import Path

import pytest
from pydantic import ValidationError

from rokad.core.settings import Settings

EXAMPLE_FILE = Path(__file__).parents[2] / ".env.example"
RANDOM_SECRET = "9f2c41d07be85a36c1e4f8a2b7d30c5e"


@pytest.fixture(autouse=True)
def clear_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


def test_example_file_is_complete_once_it_has_a_secret():
    assert Settings(_env_file=EXAMPLE_FILE, secret_key=RANDOM_SECRET).smtp_password is None


def test_example_file_names_every_setting():
    example = EXAMPLE_FILE.read_text()

    assert [name for name in Settings.model_fields if f"{name.upper()}=" not in example] == []


def test_missing_secret_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(_env_file=EXAMPLE_FILE)


@pytest.mark.parametrize("secret", ["9f2c41d07be85a36", "x" * 64, f"CHANGE_ME_{RANDOM_SECRET}"])
def test_weak_secret_is_refused_without_being_printed(secret):
    with pytest.raises(ValidationError, match="SECRET_KEY") as error:
        Settings(_env_file=EXAMPLE_FILE, secret_key=secret)

    assert secret not in str(error.value)
