"""What the command-line commands share."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import wraps
from typing import Any, TypeVar

import click
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import create_database_engine
from app.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each variable at fault."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None


def pass_transaction(command: Callable[..., Awaitable[None]]) -> Callable[..., None]:
    """Run an async click command in one transaction, passed as its first argument."""

    async def run_in_transaction(options: dict[str, Any]) -> None:
        engine = create_database_engine(load_settings(DatabaseSettings))
        try:
            async with AsyncSession(engine) as db, db.begin():
                await command(db, **options)
        except OperationalError as error:
            raise click.ClickException(f"Cannot use DATABASE_URL: {error.orig}") from error
        finally:
            await engine.dispose()

    @wraps(command)
    def run_command(**options: Any) -> None:
        asyncio.run(run_in_transaction(options))

    return run_command
