"""Creates, empties and drops development and test databases."""

import psycopg
from psycopg import sql
from sqlalchemy import Engine, make_url

from rokad.core.database import build_libpq_url
from rokad.tables import metadata


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database_if_absent(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_all_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must name a database, as in postgresql:///rokad_dev")
    return name


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = build_libpq_url(replace_database_name(database_url, "postgres"))
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)
