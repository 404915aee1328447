import json
from datetime import datetime

import pytest

from app.records.enums import RecordType
from tests.content.test_content import build_content
from tests.link_factories import get_detail, link_athlete
from tests.record_factories import ITEM_ID, build_deletion
from tests.scoring.test_vectors import parametrize_vectors
from tests.support import NOW, TODAY

pytestmark = pytest.mark.usefixtures("parent_link")

SUMMARY_FIELDS = {
    *("today", "weeklyScore", "currentStreak", "bestStreak", "checkedInToday", "dayStatus"),
    *("awayUntil", "recentScores"),
}
DETAIL_FIELDS = {
    *("athleteId", "linkId", "displayName", "sport", "level", "muted", "uploadsPaused"),
    *("teamIds", "alert", "summary", "days", "badges", "alerts", "prompt", "lastSyncedAt"),
    *("notesVisibleToParents", "notesStopped"),
}
PRIVATE_RECORD_TYPES = ["journalEntries", "goals", "courses", "gpaResults", "breathingSessions"]


@pytest.fixture
def athlete(users, clock):
    """Onboarded on Monday, two days before `TODAY`."""
    clock.advance(days=-2)
    athlete = users.create_athlete()
    clock.set_now(NOW)
    return athlete


def test_detail_holds_only_the_allowlist(athlete, parent):
    for record_type in RecordType:
        athlete.save(record_type)

    detail = get_detail(parent, athlete)

    assert (detail.keys(), detail["summary"].keys()) == (DETAIL_FIELDS, SUMMARY_FIELDS)
    for private_text in ("Focused", "Stretch", "Free throws", "Make varsity", "Biology", "c2Vh"):
        assert private_text not in json.dumps(detail)


@pytest.mark.parametrize("record_type", PRIVATE_RECORD_TYPES)
def test_private_record_changes_nothing_that_an_adult_receives(
    athlete, parent, collect_topics, record_type
):
    athlete.get("/sync/state")
    detail = get_detail(parent, athlete)

    assert collect_topics(parent, lambda: athlete.save(record_type)) == set()
    assert get_detail(parent, athlete) == detail


def test_check_in_reaches_the_adults_open_screen(athlete, parent, collect_topics):
    assert collect_topics(parent, lambda: athlete.save("checkIns")) == {"reports"}


def test_daily_score_counts_every_part(athlete, parent):
    routine_ids = [athlete.save("routineItems")["id"] for _ in range(4)]
    for item_id in routine_ids[:2]:
        athlete.save("routineLogs", itemId=item_id)
    athlete.save("routineLogs", itemId=routine_ids[2], done=False)
    athlete.save("trainingLogs", itemId=athlete.save("trainingItems")["id"])
    athlete.save("fuelLogs")
    athlete.save("checkIns")

    assert get_detail(parent, athlete)["days"][-1]["score"] == 87.5


def test_trend_marks_each_of_14_days(athlete, parent):
    athlete.save("awayPeriods", startDate="2027-01-11", endDate="2027-01-11")
    athlete.save("checkIns")

    days = get_detail(parent, athlete)["days"]

    assert [day["state"] for day in days] == ["none"] * 11 + ["away", "missed", "scored"]


def test_weekly_score_leaves_out_a_pending_today(athlete, parent):
    athlete.save("checkIns", date="2027-01-11")

    assert get_detail(parent, athlete)["summary"]["weeklyScore"] == 25


def test_adult_sees_the_day_status(athlete, parent):
    athlete.save("dayStatuses", status="game")

    detail = get_detail(parent, athlete)

    assert detail["summary"]["dayStatus"] == detail["days"][-1]["status"] == "game"


def test_away_until_spans_adjoining_periods(athlete, parent):
    athlete.save("awayPeriods", startDate=TODAY, endDate="2027-01-15")
    athlete.save("awayPeriods", startDate="2027-01-16", endDate="2027-01-18")

    assert get_detail(parent, athlete)["summary"]["awayUntil"] == "2027-01-18"


@parametrize_vectors("streak")
def test_reported_streak_matches_vector(athlete, parent, clock, vector):
    for date in set(vector["completedDates"]):
        athlete.save("checkIns", date=date)
    for period in vector["awayPeriods"]:
        athlete.save("awayPeriods", **period)
    clock.set_now(datetime.fromisoformat(f"{vector['today']}T17:00Z"))

    summary = get_detail(parent, athlete)["summary"]

    assert {name: summary[name] for name in vector["expected"]} == vector["expected"]


def test_cached_detail_equals_the_computed_one(athlete, parent):
    athlete.save("checkIns", mental=2)
    athlete.save("dayStatuses")

    assert get_detail(parent, athlete) == get_detail(parent, athlete)


def test_deleted_check_in_leaves_the_summary(athlete, parent):
    athlete.save("checkIns")
    get_detail(parent, athlete)

    athlete.upload("checkIns", build_deletion(TODAY))

    assert get_detail(parent, athlete)["summary"]["currentStreak"] == 0


def test_summary_turns_at_the_athletes_midnight(users, parent, clock):
    athlete = users.create_athlete(timezone="Asia/Kolkata")
    link_athlete(athlete, parent)
    athlete.save("checkIns")
    assert get_detail(parent, athlete)["summary"]["checkedInToday"]

    clock.advance(minutes=90)

    assert not get_detail(parent, athlete)["summary"]["checkedInToday"]


def test_habit_badges_are_counted_without_their_habits(athlete, parent):
    for kind in ("checkIn:3", f"{ITEM_ID}:7", f"{ITEM_ID[:-1]}2:7"):
        athlete.save("badges", kind=kind)

    badges = get_detail(parent, athlete)["badges"]

    assert [(badge["type"], badge["days"], badge["count"]) for badge in badges] == [
        ("checkIn", 3, 1),
        ("habit", 7, 2),
    ]


@pytest.mark.parametrize(
    ("check_in", "expected_start"),
    [
        ({"physical": 3}, "01-13"),
        ({"physical": 2}, "physical"),
        ({"emotional": 2, "future": 1}, "future"),
        ({"physical": 1, "mental": 1, "emotional": 1}, "emotional"),
        ({"physical": 2, "mental": 2}, "mental"),
        ({"date": "2027-01-12", "mental": 1}, "01-13"),
    ],
)
def test_prompt_follows_todays_lowest_rating(
    athlete, parent, run_command, check_in, expected_start
):
    run_command("import-content", "-", input=json.dumps(build_content("01-13")))
    athlete.save("checkIns", **check_in)

    assert get_detail(parent, athlete)["prompt"].startswith(expected_start)
