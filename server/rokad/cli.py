"""The operator's command line: `rokad --help`."""

import typer

from rokad.core.settings import DatabaseSettings
from rokad.migrations.runner import upgrade_database

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def describe_cli() -> None:
    """Operate a Rokad server."""


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database in DATABASE_URL to the current schema."""
    upgrade_database(DatabaseSettings().database_url)
