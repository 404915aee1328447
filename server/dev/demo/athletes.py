"""Three athletes at different stages. None has checked in today."""

from app.accounts.models import Level, Role
from app.records.enums import TrainingUnit
from dev.demo import plans
from dev.demo.history import Habits, TrainingPlan, generate_history
from dev.demo.seeder import DemoAthlete, DemoLogin, Seeder

VARSITY_LOGIN = DemoLogin(
    email="maya@example.com",
    display_name="Maya Torres",
    role=Role.ATHLETE,
    description="Varsity athlete with five months of history",
)
ROOKIE_LOGIN = DemoLogin(
    email="leo@example.com",
    display_name="Leo Torres",
    role=Role.ATHLETE,
    description="Rookie with three weeks of history",
)
NEWCOMER_LOGIN = DemoLogin(
    email="sam@example.com",
    display_name="Sam Okafor",
    role=Role.ATHLETE,
    description="New athlete on the first day of the trial",
)
LOGINS = [VARSITY_LOGIN, ROOKIE_LOGIN, NEWCOMER_LOGIN]

VARSITY_HABITS = Habits(
    morning_routine=["Make my bed", "Ten minutes of mobility", "Protein at breakfast"],
    night_routine=["Pack my bag", "Phone away by 9:30"],
    training=[
        TrainingPlan("Wall passes", TrainingUnit.REPS, 100),
        TrainingPlan("Core circuit", TrainingUnit.MINUTES, 15, weekdays=[1, 3, 5]),
    ],
    consistency=0.9,
    current_streak=12,
    away_offsets=(60, 64),
)
ROOKIE_HABITS = Habits(
    morning_routine=["Brush my teeth", "Fill my water bottle"],
    night_routine=["Read for ten minutes"],
    training=[TrainingPlan("Free throws", TrainingUnit.COUNT, 20)],
    consistency=0.8,
    current_streak=4,
)


async def add_varsity_athlete(seeder: Seeder) -> DemoAthlete:
    return await seeder.add_athlete(
        VARSITY_LOGIN, age=16, sport="Soccer", level=Level.VARSITY, history_days=150
    )


async def add_rookie_athlete(seeder: Seeder) -> DemoAthlete:
    return await seeder.add_athlete(
        ROOKIE_LOGIN, age=10, sport="Basketball", level=Level.ROOKIE, history_days=21
    )


async def seed_scenario(seeder: Seeder) -> None:
    varsity = await add_varsity_athlete(seeder)
    await seeder.add_subscription(varsity)
    await seeder.add_records(
        varsity,
        [
            *generate_history(varsity, VARSITY_HABITS),
            *plans.generate_goals(varsity),
            *plans.generate_grades(varsity),
            *plans.generate_breathing_sessions(varsity),
        ],
    )

    rookie = await add_rookie_athlete(seeder)
    await seeder.add_subscription(rookie)
    await seeder.add_records(rookie, generate_history(rookie, ROOKIE_HABITS))

    await seeder.add_athlete(
        NEWCOMER_LOGIN, age=15, sport="Track and field", level=Level.VARSITY, history_days=0
    )
