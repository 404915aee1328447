"""A club whose member code works on the paywall."""

from app.entitlements import clubs
from dev.demo.seeder import DemoLogin, Seeder

CLUB_NAME = "Riverside Athletic Club"
CLUB_CODE = "RIVER-SIDE"
LOGINS: list[DemoLogin] = []


async def seed_scenario(seeder: Seeder) -> None:
    if await clubs.find_club(seeder.db, name=CLUB_NAME):
        return
    club = await clubs.create_club(seeder.db, name=CLUB_NAME)
    await clubs.create_club_code(
        seeder.db,
        club_id=club.id,
        code=CLUB_CODE,
        seat_limit=None,
        expires_at=None,
        secret_key=seeder.settings.secret_key,
        now=seeder.now,
    )
