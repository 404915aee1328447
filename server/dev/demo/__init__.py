"""Demo accounts. A scenario is a module with `LOGINS` and `async def seed(seeder)`.

Scenarios run in order and on every start, so `seed` must be repeatable. Each run brings the
histories up to yesterday and leaves what a developer has changed.
"""

from app.context import AppContext
from dev.demo import athletes, club, family, teams
from dev.demo.seeder import DemoLogin, Seeder

SCENARIOS = [club, athletes, family, teams]
DEMO_LOGINS: list[DemoLogin] = [login for scenario in SCENARIOS for login in scenario.LOGINS]


async def seed_demo_data(context: AppContext) -> None:
    async with context.session_factory.begin() as db:
        seeder = Seeder(db, context.settings, context.services.clock.get_now())
        for scenario in SCENARIOS:
            await scenario.seed(seeder)
