"""Demo accounts. A scenario is a module with `LOGINS` and `async def seed_scenario(seeder)`.

Scenarios run in order and on every start, so each must be repeatable. A run extends the histories
and the subscriptions, restores deleted demo accounts, and overwrites no record.
"""

import logging

from app.context import AppContext
from app.errors import ApiError
from dev.demo import athletes, club, family, teams
from dev.demo.seeder import DemoLogin, Seeder

logger = logging.getLogger(__name__)

SCENARIOS = [club, athletes, family, teams]
DEMO_LOGINS: list[DemoLogin] = [login for scenario in SCENARIOS for login in scenario.LOGINS]


async def seed_demo_data(context: AppContext) -> None:
    now = context.services.clock.get_now()
    for scenario in SCENARIOS:
        try:
            async with context.session_factory.begin() as db:
                await scenario.seed_scenario(Seeder(db, context.settings, now))
        except ApiError as error:
            # A developer's change can rule a scenario out, such as moving its athlete to Pro.
            logger.warning("Skipped %s (%s). --reset restores it.", scenario.__name__, error.code)
