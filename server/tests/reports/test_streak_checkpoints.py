"""Streaks resume from a cached checkpoint, and still follow changes to older records."""

from datetime import date, timedelta

import pytest

from tests.link_factories import get_detail
from tests.record_factories import build_deletion, build_write
from tests.support import TODAY


def get_past_date(days_ago):
    return (date.fromisoformat(TODAY) - timedelta(days_ago)).isoformat()


def get_streaks(parent, athlete):
    summary = get_detail(parent, athlete)["summary"]
    return summary["currentStreak"], summary["bestStreak"]


@pytest.fixture(autouse=True)
def cached_streaks(athlete, parent, parent_link):
    """A streak of 30 days, one missed day 21 days ago, and a streak of 20 days since."""
    dates = [get_past_date(days_ago) for days_ago in range(1, 52) if days_ago != 21]
    athlete.upload("checkIns", *(build_write("checkIns", date=day) for day in dates))
    assert get_streaks(parent, athlete) == (20, 30)


def test_streak_continues_on_the_next_day(athlete, parent, clock):
    athlete.save("checkIns", date=TODAY)
    clock.advance(days=1)

    assert get_streaks(parent, athlete) == (21, 30)


def test_best_streak_outlasts_a_long_absence(athlete, parent, clock):
    clock.advance(days=40)

    assert get_streaks(parent, athlete) == (0, 30)


def test_late_check_in_joins_two_streaks(athlete, parent):
    athlete.save("checkIns", date=get_past_date(21))

    assert get_streaks(parent, athlete) == (51, 51)


def test_late_away_period_joins_two_streaks(athlete, parent):
    athlete.save("awayPeriods", startDate=get_past_date(21), endDate=get_past_date(21))

    assert get_streaks(parent, athlete) == (50, 50)


def test_deleting_an_old_check_in_splits_its_streak(athlete, parent):
    athlete.upload("checkIns", build_deletion(get_past_date(46)))

    assert get_streaks(parent, athlete) == (20, 24)


def test_streaks_follow_a_local_date_that_moves_back(athlete, parent, clock):
    clock.advance(days=-18)

    assert get_streaks(parent, athlete) == (3, 30)
