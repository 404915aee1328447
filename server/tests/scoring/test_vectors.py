"""Runs the cases in contracts/vectors, which the app's tests also run."""

import datetime as dt
import json
from pathlib import Path
from uuid import uuid4

import pytest

from app.scoring.calendar import DateRange, get_local_date, get_week_start
from app.scoring.inputs import Fuel, Item, ScoringRecords, parse_schedules
from app.scoring.score import calculate_daily_score, calculate_weekly_score
from app.scoring.streak import Streak, calculate_streak

VECTOR_DIRECTORY = Path(__file__).parents[3] / "contracts" / "vectors"
parse_date = dt.date.fromisoformat


def parametrize_vectors(name):
    vectors = json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector["name"])


def parse_periods(periods):
    return [
        DateRange(parse_date(period["startDate"]), parse_date(period["endDate"]))
        for period in periods
    ]


def parse_item(data):
    archived_on = data["archivedOn"] and parse_date(data["archivedOn"])
    return Item(uuid4(), parse_schedules(data["schedules"]), archived_on)


def parse_records(data, start_date):
    records = ScoringRecords(
        start_date=parse_date(start_date),
        status_dates={parse_date(date) for date in data.get("dayStatuses", {})},
        away_periods=parse_periods(data.get("awayPeriods", [])),
    )
    for date, ratings in data.get("checkIns", {}).items():
        records.rating_totals[parse_date(date)] = sum(ratings)
    for date, log in data.get("fuelLogs", {}).items():
        fuel = Fuel(log["waterCups"], log["meals"], log["sleepHours"])
        records.fuel_logs[parse_date(date)] = fuel
    for routine in data.get("routineItems", []):
        item = parse_item(routine)
        records.routine_items.append(item)
        records.done_routines.update((item.id, parse_date(date)) for date in routine["doneDates"])
    for training in data.get("trainingItems", []):
        item = parse_item(training)
        records.training_items.append(item)
        for date, amount in training["amounts"].items():
            records.training_amounts[item.id, parse_date(date)] = amount
    return records


@parametrize_vectors("local-date")
def test_get_local_date_and_week_start_match_vector(vector):
    date = get_local_date(dt.datetime.fromisoformat(vector["instant"]), vector["timeZone"])

    assert {"date": str(date), "weekStart": str(get_week_start(date))} == vector["expected"]


@parametrize_vectors("daily-score")
def test_calculate_daily_score_matches_vector(vector):
    records = parse_records(vector["records"], start_date=vector["date"])

    assert calculate_daily_score(records, parse_date(vector["date"])) == vector["expected"]


@parametrize_vectors("weekly-score")
def test_calculate_weekly_score_matches_vector(vector):
    records = parse_records(vector["records"], start_date=vector["startDate"])

    week = calculate_weekly_score(
        records, parse_date(vector["date"]), today=parse_date(vector["today"])
    )

    assert {
        "score": week.score,
        "countedDayCount": week.counted_day_count,
        "isSoFar": week.is_so_far,
        "states": [day.state for day in week.days],
    } == vector["expected"]


@parametrize_vectors("streak")
def test_calculate_streak_matches_vector(vector):
    streak = calculate_streak(
        map(parse_date, vector["completedDates"]),
        today=parse_date(vector["today"]),
        away_periods=parse_periods(vector["awayPeriods"]),
    )

    assert streak == Streak(vector["expected"]["currentStreak"], vector["expected"]["bestStreak"])
