"""Creating, migrating and dropping the databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"
# With no host, libpq uses the local server's socket.
DEFAULT_DATABASE_URL = "postgresql:///fivefold_dev"


class DatabaseSetupError(Exception):
    """Its message is one line that names the fix."""


def build_database_url(name: str | None = None) -> str:
    """Return DATABASE_URL or the local default, with `name` as its database if given."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = url.set(drivername="postgresql", database=name or url.database)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_to_server() -> Iterator[psycopg.Connection]:
    try:
        with psycopg.connect(
            build_database_url("postgres"), autocommit=True, connect_timeout=5
        ) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise DatabaseSetupError(
            "Start PostgreSQL with a role that can create databases "
            f"(sudo -u postgres createuser -d $USER), or set DATABASE_URL to one. Cause: {reason}"
        ) from error


def create_database_if_missing(name: str) -> None:
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    with connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
