from datetime import UTC, datetime, timedelta
from uuid import UUID

import click
from sqlalchemy.ext.asyncio import AsyncSession

from app.commands import load_settings, pass_transaction
from app.entitlements import clubs
from app.entitlements.models import Club, ClubCode
from app.settings import Settings


@click.group("club")
def club_commands() -> None:
    """Manage clubs, their member codes and their seats."""


@club_commands.command("create")
@click.argument("name")
@pass_transaction
async def create_club(db: AsyncSession, name: str) -> None:
    """Create a club. Its members see NAME in the app."""
    name = name.strip()
    if not name or await clubs.find_club(db, name=name):
        raise click.ClickException(f"NAME {name!r} is empty or already in use.")
    await clubs.create_club(db, name=name)
    click.echo(f"Created club {name!r}.")


@club_commands.command("create-code")
@click.argument("name")
@click.option("--seats", type=click.IntRange(1, 1_000_000), help="Default: unlimited.")
@click.option(
    "--last-day",
    type=click.DateTime(["%Y-%m-%d"]),
    help="The last day (UTC) of the code and its seats. Default: no end.",
)
@pass_transaction
async def create_code(
    db: AsyncSession, name: str, seats: int | None, last_day: datetime | None
) -> None:
    """Print a new member code for the club NAME. Only its hash is stored."""
    now = datetime.now(UTC)
    expires_at = last_day.replace(tzinfo=UTC) + timedelta(days=1) if last_day else None
    if expires_at and expires_at <= now:
        raise click.ClickException("--last-day is in the past.")
    code = clubs.generate_club_code()
    club_code = await clubs.create_club_code(
        db,
        club_id=(await _get_club(db, name)).id,
        code=code,
        seat_limit=seats,
        expires_at=expires_at,
        secret_key=load_settings(Settings).secret_key,
        now=now,
    )
    click.echo(f"Code: {code}\nCode id: {club_code.id}")


@club_commands.command("list-seats")
@click.argument("name")
@pass_transaction
async def list_seats(db: AsyncSession, name: str) -> None:
    """List the codes of the club NAME, each with its active seats."""
    club = await _get_club(db, name)
    for club_code in await clubs.list_club_codes(db, club_id=club.id):
        seats = await clubs.list_seats(db, club_code_id=club_code.id, now=datetime.now(UTC))
        usage = f"{len(seats)} of {club_code.seat_limit or 'unlimited'} seats"
        click.echo(f"Code {club_code.id}: {usage}, expires {club_code.expires_at or 'never'}")
        for seat, user in seats:
            # repr() keeps control characters in a name from reaching the terminal.
            click.echo(f"  Seat {seat.id}: {user.display_name!r} {user.email or '(no email)'}")


@club_commands.command("revoke-code")
@click.argument("code_id", type=click.UUID)
@pass_transaction
async def revoke_code(db: AsyncSession, code_id: UUID) -> None:
    """End a code and every seat that was taken with it."""
    club_code = await db.get(ClubCode, code_id, with_for_update=True)
    if club_code is None:
        raise click.ClickException(f"No club code has the id {code_id}.")
    seat_count = await clubs.revoke_club_code(db, club_code=club_code, now=datetime.now(UTC))
    click.echo(f"Revoked the code. Seats ended: {seat_count}.")


@club_commands.command("revoke-seat")
@click.argument("seat_id", type=click.UUID)
@pass_transaction
async def revoke_seat(db: AsyncSession, seat_id: UUID) -> None:
    """End one member's seat, which frees it for another."""
    if not await clubs.revoke_seat(db, seat_id=seat_id, now=datetime.now(UTC)):
        raise click.ClickException(f"No active seat has the id {seat_id}.")
    click.echo("Revoked the seat.")


async def _get_club(db: AsyncSession, name: str) -> Club:
    club = await clubs.find_club(db, name=name.strip())
    if club is None:
        raise click.ClickException(f"No club is named {name!r}. Run `club create` first.")
    return club
