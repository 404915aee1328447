"""Opens a dump of each released schema with the current migrations and routes."""

import json
from pathlib import Path
from uuid import uuid4

import psycopg
import pytest
from alembic import command
from fastapi.testclient import TestClient
from psycopg import sql

from app.main import create_app
from dev import databases
from dev.fakes import create_fake_services
from tests.support import FrozenClock

DUMP_PATHS = sorted((Path(__file__).parent / "samples").glob("*.sql"))
# A migration may empty these, because the server recomputes them.
CACHE_TABLES = {"summary_cache"}

pytestmark = pytest.mark.parametrize("dump_path", DUMP_PATHS, ids=lambda path: path.stem)


@pytest.fixture
def restored_url(dump_path):
    name = f"fivefold_test_{uuid4().hex}"
    databases.create_database_if_missing(name)
    try:
        url = databases.build_database_url(name)
        with psycopg.connect(url) as connection:
            connection.execute(dump_path.read_bytes())
        yield url
    finally:
        databases.drop_database(name)


def count_rows(database_url):
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            name: connection.execute(sql.SQL("TABLE {}").format(sql.Identifier(name))).rowcount
            for (name,) in tables.fetchall()
            if name not in CACHE_TABLES
        }


def drop_new_fields(actual, expected):
    """Return `actual` without the fields that later releases have added."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: drop_new_fields(actual[key], expected[key]) for key in expected}
    if isinstance(actual, list) and isinstance(expected, list):
        return [drop_new_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


def test_migrations_keep_the_rows_of_every_table(restored_url):
    row_counts = count_rows(restored_url)
    assert [name for name, row_count in row_counts.items() if row_count == 0] == []

    databases.migrate_database(restored_url)

    assert drop_new_fields(count_rows(restored_url), row_counts) == row_counts
    command.check(databases.create_alembic_config(restored_url))


def test_signed_in_users_read_what_they_read_before(dump_path, restored_url, settings):
    users = json.loads(dump_path.with_suffix(".json").read_bytes())
    databases.migrate_database(restored_url)
    restored_settings = settings.model_copy(update={"database_url": restored_url})

    with TestClient(create_app(restored_settings, create_fake_services(FrozenClock()))) as client:
        for user in users.values():
            for path, expected in user["responses"].items():
                response = client.get(path, headers={"Authorization": f"Bearer {user['token']}"})

                assert drop_new_fields(response.json(), expected) == expected, path
