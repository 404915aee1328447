import json
from pathlib import Path
from typing import BinaryIO

import click
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from app.commands import pass_transaction
from app.content import service as content_service
from app.content.schemas import ContentFile
from app.entitlements.commands import club_commands
from app.main import create_api
from app.records import service as records_service

OPENAPI_PATH = Path(__file__).parents[2] / "contracts" / "openapi.json"


@click.group(commands=[club_commands])
def cli() -> None:
    """Fivefold server commands."""


@cli.command("export-openapi")
@click.argument(
    "output_path", type=click.Path(dir_okay=False, path_type=Path), default=OPENAPI_PATH
)
def export_openapi(output_path: Path) -> None:
    """Write the API description, by default to contracts/openapi.json."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


@cli.command("import-content")
@click.argument("content_file", type=click.File("rb"))
@pass_transaction
async def import_content(db: AsyncSession, content_file: BinaryIO) -> None:
    """Validate the output of `npm run build:content` and replace all content with it."""
    try:
        content = ContentFile.model_validate_json(content_file.read())
    except ValidationError as error:
        raise click.ClickException(f"Nothing was imported. {error}") from error
    await content_service.import_content(db, content=content)
    click.echo(f"Days imported: {len(content.days)}.")


@cli.command("rotate-sync-epoch")
@pass_transaction
async def rotate_sync_epoch(db: AsyncSession) -> None:
    """Run after restoring a backup, so that phones put back what the backup lacks."""
    click.echo(f"New sync epoch: {await records_service.rotate_sync_epoch(db)}")


if __name__ == "__main__":
    cli()
