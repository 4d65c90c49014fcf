"""Brings the development database to the current schema, or says in one line why it cannot."""

import getpass

import psycopg
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.databases import create_database_if_absent
from rokad.migrations.runner import upgrade_database


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_absent(database_url)
        upgrade_database(database_url)
    except (ArgumentError, ValueError):
        raise SystemExit("DATABASE_URL must have the form postgresql://user@host/name.") from None
    except (psycopg.Error, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        role = make_url(database_url).username or getpass.getuser()
        remedy = describe_remedy(cause, role)
        if remedy is None:
            raise
        raise SystemExit(remedy) from None


def describe_remedy(error: BaseException | None, role: str) -> str | None:
    message = str(error).partition("\n")[0]
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return (
            f"PostgreSQL role {role} lacks a privilege ({message}). As an administrator, run:"
            f" psql -c 'ALTER ROLE \"{role}\" CREATEDB CREATEROLE', and if the role rokad_app"
            f" exists: psql -c 'GRANT rokad_app TO \"{role}\"'"
        )
    if not isinstance(error, psycopg.OperationalError):
        return None
    # A failed connection carries no SQLSTATE, so only its message tells the causes apart.
    if f'role "{role}" does not exist' in message:
        return (
            f"PostgreSQL has no role {role}. Create it:"
            f" sudo -u postgres createuser --createdb --createrole {role}"
        )
    if "authentication failed" in message or "no password supplied" in message:
        return f"PostgreSQL refused the sign-in of role {role}. Put its password in DATABASE_URL."
    return (
        f"Cannot reach PostgreSQL. Start it, or set DATABASE_URL to a running server ({message})."
    )
