from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from rokad.migrations.runner import create_alembic_config
from rokad.tables import metadata
from tests.support.database_access import DatabaseAccess
from tests.support.databases import create_test_database


def test_models_match_the_migrations(db):
    with db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []


def test_downgrade_removes_every_table():
    with create_test_database() as database_url:
        engine = DatabaseAccess(database_url).engine

        command.downgrade(create_alembic_config(database_url), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
