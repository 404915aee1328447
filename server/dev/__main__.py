"""The development server: `python -m dev`."""

import asyncio
from pathlib import Path

import click
import uvicorn
from sqlalchemy import make_url

from app.content.schemas import ContentFile
from app.content.service import import_content
from app.context import create_context
from app.services import Services
from app.settings import Settings
from dev import databases
from dev.demo import seed_demo_data
from dev.fakes import OffsetClock, create_fake_services
from dev.main import DEV_SECRET_KEY, create_dev_app

CONTENT_PATH = Path(__file__).parents[2] / "content" / "build" / "content.json"


def prepare_database(name: str | None, *, reset: bool) -> str:
    """Create and migrate the database, and return its URL."""
    name = name or make_url(databases.build_database_url()).database or "fivefold_dev"
    try:
        if reset:
            databases.drop_database(name)
        databases.create_database_if_missing(name)
    except databases.DatabaseSetupError as error:
        raise click.ClickException(str(error)) from error
    database_url = databases.build_database_url(name)
    databases.migrate_database(database_url)
    return database_url


async def load_data(settings: Settings, services: Services, *, demo: bool) -> None:
    context = create_context(settings, services)
    content = ContentFile.model_validate_json(CONTENT_PATH.read_bytes())
    async with context.session_factory.begin() as db:
        await import_content(db, content=content)
    if demo:
        await seed_demo_data(context)
    await context.engine.dispose()


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--database", help="Default: the one in DATABASE_URL, or fivefold_dev.")
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--demo/--no-demo", default=True, help="Seed the demo accounts.")
def run_server(host: str, port: int, database: str | None, reset: bool, demo: bool) -> None:
    """Run the API with fake services, demo accounts and the /dev routes."""
    if not CONTENT_PATH.exists():
        raise click.ClickException("The content is not built. Run `npm run build:content`.")
    database_url = prepare_database(database, reset=reset)
    settings = Settings(database_url=database_url, secret_key=DEV_SECRET_KEY)
    services = create_fake_services(OffsetClock(), prints_mail=True)
    asyncio.run(load_data(settings, services, demo=demo))
    uvicorn.run(create_dev_app(settings, services), host=host, port=port, access_log=False)


if __name__ == "__main__":
    run_server()
