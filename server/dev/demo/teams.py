"""A coach of 40 on two teams, with a few alerts and two requests to approve."""

from uuid import UUID

from app.accounts.models import Level, Role
from app.alerts.evaluation import evaluate_batch
from app.records.enums import TrainingUnit
from app.teams import joining, members
from app.teams.models import Team
from app.teams.service import create_team
from dev.demo import athletes
from dev.demo.history import Habits, TrainingPlan, generate_history
from dev.demo.seeder import DemoAthlete, DemoLogin, Seeder

COACH_LOGIN = DemoLogin(
    email="coach@example.com",
    display_name="Coach Whitfield",
    role=Role.COACH,
    description="Coach of 40 on two teams",
)
LOGINS = [COACH_LOGIN]

JOIN_CODES_BY_TEAM_NAME = {"Varsity Soccer": "HAWKS234", "Junior Varsity": "HAWKS567"}
MEMBER_NAMES = [
    *("Aaliyah Brooks", "Abby Kowalski", "Amara Nwosu", "Ana Sofía Hernández-Villanueva"),
    *("Ava Lindqvist", "Bella Marino", "Brooke Tanaka", "Camila Reyes", "Chloe Dubois"),
    *("Daisy O'Connor", "Destiny Carter", "Eliza Novak", "Emma Fitzgerald", "Faith Adeyemi"),
    *("Gabby Santos", "Grace Kim", "Hana Yusuf", "Harper Quinn", "Imani Wright", "Isla McKay"),
    *("Jada Thompson", "Josie Becker", "Kayla Nguyen", "Keira Walsh", "Layla Haddad"),
    *("Lucy Petersen", "Mei Chen", "Molly Sandoval", "Naomi Goldberg", "Nora Eriksen"),
    *("Olivia Grant", "Paige Holloway", "Priya Raman", "Riley Stone", "Sadie Moreau"),
    *("Talia Fonoti", "Tess Van Dyke", "Yasmin Karimi", "Zoë Albrecht"),
]
APPLICANT_NAMES = ["Jordan Ellis", "Marisol Vega"]
VARSITY_MEMBER_COUNT = 21
# By index into MEMBER_NAMES.
MISSED_DAY_COUNTS = {4: 1, 11: 3, 22: 1, 33: 2}
AWAY_INDEX = 17


async def seed_scenario(seeder: Seeder) -> None:
    is_first_run = not await seeder.has_onboarded(COACH_LOGIN)
    coach_id = await seeder.add_adult(COACH_LOGIN)
    players = [await _add_player(seeder, index, name) for index, name in enumerate(MEMBER_NAMES)]
    if is_first_run:
        await _add_teams(seeder, coach_id, players)
        await seeder.acknowledge_links(adult_id=coach_id)
    await evaluate_batch(seeder.db, now=seeder.now)


async def _add_teams(seeder: Seeder, coach_id: UUID, players: list[DemoAthlete]) -> None:
    varsity, junior = [
        await _add_team(seeder, coach_id, name, code)
        for name, code in JOIN_CODES_BY_TEAM_NAME.items()
    ]
    captain = await athletes.add_varsity_athlete(seeder)
    await _add_members(seeder, varsity, [captain, *players[:VARSITY_MEMBER_COUNT]])
    await _add_members(seeder, junior, players[VARSITY_MEMBER_COUNT:])
    for index, name in enumerate(APPLICANT_NAMES, start=len(players)):
        applicant = await _add_player(seeder, index, name)
        await joining.request_to_join(
            seeder.db, team=junior, athlete_id=applicant.id, now=seeder.now
        )
    body = "Your first touch has come a long way. Keep leading the warm-up."
    await seeder.add_note(captain, adult_id=coach_id, body=body, days_ago=0)


async def _add_team(seeder: Seeder, coach_id: UUID, name: str, join_code: str) -> Team:
    team = await create_team(seeder.db, coach_id=coach_id, name=name, now=seeder.now)
    team.join_code = join_code
    return team


async def _add_members(seeder: Seeder, team: Team, players: list[DemoAthlete]) -> None:
    db, now = seeder.db, seeder.now
    memberships = [
        await joining.request_to_join(db, team=team, athlete_id=player.id, now=now)
        for player in players
    ]
    request_ids = [membership.request_id for membership in memberships if membership.request_id]
    await members.approve_requests(db, team=team, request_ids=request_ids, now=now)


async def _add_player(seeder: Seeder, index: int, name: str) -> DemoAthlete:
    login = DemoLogin(
        email=f"player{index + 1}@example.com", display_name=name, role=Role.ATHLETE, description=""
    )
    history_days = 15 + index * 7 % 20
    level = Level.ELITE if index % 6 == 0 else Level.VARSITY
    player = await seeder.add_athlete(
        login, age=15 + index % 3, sport="Soccer", level=level, history_days=history_days
    )
    is_away = index == AWAY_INDEX
    missed_day_count = MISSED_DAY_COUNTS.get(index, 0)
    habits = Habits(
        morning_routine=["Stretch"],
        night_routine=["Pack my bag"],
        training=[TrainingPlan("Juggling", TrainingUnit.MINUTES, 10)],
        consistency=0.6 + index % 5 * 0.09,
        current_streak=2 + index * 3 % 11,
        missed_day_count=missed_day_count,
        away_offsets=(history_days - 2, history_days + 4) if is_away else None,
        includes_today=not missed_day_count and index % 8 != 3,
    )
    await seeder.add_records(player, generate_history(player, habits))
    return player
