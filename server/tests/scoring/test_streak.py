import datetime as dt

from hypothesis import given, settings
from hypothesis import strategies as st

from app.scoring.calendar import ONE_DAY, DateRange
from app.scoring.streak import (
    EMPTY_CHECKPOINT,
    Streak,
    advance_checkpoint,
    calculate_streak,
    calculate_streak_from_runs,
)

dates = st.dates(dt.date(2027, 1, 1), dt.date(2027, 1, 20))
date_ranges = st.builds(lambda first, second: DateRange(*sorted([first, second])), dates, dates)


def group_into_runs(completed_dates):
    start_dates = sorted(date for date in completed_dates if date - ONE_DAY not in completed_dates)
    end_dates = sorted(date for date in completed_dates if date + ONE_DAY not in completed_dates)
    return list(map(DateRange, start_dates, end_dates))


def test_calculate_streak_from_runs_clips_run_at_today():
    run = DateRange(dt.date(2027, 1, 1), dt.date(2027, 1, 10))

    assert calculate_streak_from_runs([run], today=dt.date(2027, 1, 4)) == Streak(4, 4)


@settings(derandomize=True, deadline=None, database=None)
@given(completed_dates=st.sets(dates), today=dates, away_periods=st.lists(date_ranges, max_size=2))
def test_calculate_streak_from_runs_equals_streak_from_dates(completed_dates, today, away_periods):
    runs = group_into_runs(completed_dates)

    streak = calculate_streak_from_runs(runs, today=today, away_periods=away_periods)

    assert streak == calculate_streak(completed_dates, today=today, away_periods=away_periods)


@settings(derandomize=True, deadline=None, database=None)
@given(
    completed_dates=st.sets(dates),
    stops=st.lists(dates, min_size=2, max_size=4).map(sorted),
    away_periods=st.lists(date_ranges, max_size=2),
)
def test_streak_resumed_from_checkpoints_equals_streak_from_dates(
    completed_dates, stops, away_periods
):
    runs = group_into_runs(completed_dates)
    *checkpoint_dates, today = stops
    checkpoint = EMPTY_CHECKPOINT
    for date in checkpoint_dates:
        checkpoint = advance_checkpoint(checkpoint, runs, date=date, away_periods=away_periods)

    streak = calculate_streak_from_runs(
        runs, today=today, away_periods=away_periods, checkpoint=checkpoint
    )

    assert streak == calculate_streak(completed_dates, today=today, away_periods=away_periods)
