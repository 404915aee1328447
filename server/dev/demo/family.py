"""A parent of three: a teenager, a child with an email address, and a child without one."""

from datetime import timedelta
from uuid import UUID

from app.accounts.models import Level, Role
from app.families.guardians import create_child
from app.families.schemas import NewChild
from app.families.service import list_managed_children
from dev.demo import athletes
from dev.demo.history import Habits, generate_history
from dev.demo.seeder import DemoAthlete, DemoLogin, Seeder

PARENT_LOGIN = DemoLogin(
    email="parent@example.com",
    display_name="Elena Torres",
    role=Role.PARENT,
    description="Parent of Maya, Leo and Nina, who has no email",
)
LOGINS = [PARENT_LOGIN]

CHILD_NAME = "Nina Torres"
CHILD_HISTORY_DAYS = 18
CHILD_HABITS = Habits(
    morning_routine=["Feed the dog"],
    night_routine=["Lay out my leotard"],
    training=[],
    consistency=0.8,
    current_streak=3,
    missed_day_count=2,
)


async def seed_scenario(seeder: Seeder) -> None:
    is_first_run = not await seeder.has_onboarded(PARENT_LOGIN)
    parent_id = await seeder.add_adult(PARENT_LOGIN)
    if is_first_run:
        varsity = await athletes.add_varsity_athlete(seeder)
        rookie = await athletes.add_rookie_athlete(seeder)
        for athlete in (varsity, rookie):
            await seeder.add_link(athlete, adult_id=parent_id, role=Role.PARENT)
        await _add_notes(seeder, parent_id, varsity, rookie)
        await _add_child(seeder, parent_id, varsity.timezone.key)
        await seeder.acknowledge_links(adult_id=parent_id)

    for child in await list_managed_children(seeder.db, parent_id=parent_id):
        if child.user.display_name == CHILD_NAME:
            athlete = await seeder.load_athlete(child.user.id)
            await seeder.add_records(athlete, generate_history(athlete, CHILD_HABITS))


async def _add_notes(
    seeder: Seeder, parent_id: UUID, varsity: DemoAthlete, rookie: DemoAthlete
) -> None:
    for athlete, days_ago, body in (
        (varsity, 6, "I saw you stay late after practice. That work adds up."),
        (varsity, 0, "Proud of how you handled this week. Tacos after the game?"),
        (rookie, 2, "Twenty free throws every day! You are getting so good."),
    ):
        await seeder.add_note(athlete, adult_id=parent_id, body=body, days_ago=days_ago)


async def _add_child(seeder: Seeder, parent_id: UUID, timezone: str) -> None:
    details = NewChild(
        display_name=CHILD_NAME,
        birth_year=seeder.now.year - 8,
        sport="Gymnastics",
        level=Level.ROOKIE,
        morning_reminder="07:30",
        night_reminder="19:00",
        timezone=timezone,
        consent=True,
    )
    created_at = seeder.now - timedelta(days=CHILD_HISTORY_DAYS)
    await create_child(seeder.db, parent_id=parent_id, details=details, now=created_at)
