from uuid import uuid4

from sqlalchemy import insert

from app.accounts.models import Athlete, User
from app.links.models import Link
from app.records.models.sync import SyncCounter
from tests.link_factories import link_athlete
from tests.support import NOW, TODAY, record_statements


def add_athlete(users, coach, name):
    athlete = users.create_athlete(displayName=name)
    link_athlete(athlete, coach)
    return athlete


def insert_athletes(db, coach, count):
    ids = [uuid4() for _ in range(count)]
    profile = {
        "birth_year": 2011,
        "sport": "Soccer",
        "level": "varsity",
        "morning_reminder": "07:00",
        "night_reminder": "20:30",
        "timezone": "UTC",
        "start_date": NOW.date(),
    }
    link = {"adult_id": coach.id, "adult_role": "coach", "created_at": NOW}
    db.execute(insert(User), [{"id": id_, "role": "athlete", "created_at": NOW} for id_ in ids])
    db.execute(insert(Athlete), [{"user_id": id_, **profile} for id_ in ids])
    db.execute(insert(SyncCounter), [{"athlete_id": id_} for id_ in ids])
    db.execute(insert(Link), [{"athlete_id": id_, **link} for id_ in ids])


def count_roster_statements(context, coach, *, expected_athlete_count):
    with record_statements(context) as statements:
        assert coach.get("/athletes").json()["athleteCount"] == expected_athlete_count
    return len(statements)


def test_roster_counts_who_checked_in_and_who_is_away(users, coach):
    add_athlete(users, coach, "Ana").save("checkIns")
    add_athlete(users, coach, "Bea").save("awayPeriods", startDate=TODAY, endDate=TODAY)
    add_athlete(users, coach, "Cat")

    roster = coach.get("/athletes").json()

    assert (roster["athleteCount"], roster["checkedInCount"], roster["awayCount"]) == (3, 1, 1)


def test_roster_lists_those_who_need_attention_first(users, coach, clock, run_alert_job):
    done, pending, missed_one = (add_athlete(users, coach, name) for name in ("Ana", "Bea", "Cat"))
    add_athlete(users, coach, "Dee")
    clock.advance(days=2)
    missed_one.save("checkIns", date=TODAY)
    pending.save("checkIns", date="2027-01-14")
    for date in ("2027-01-14", "2027-01-15"):
        done.save("checkIns", date=date)
    run_alert_job()

    names = [athlete["displayName"] for athlete in coach.get("/athletes").json()["athletes"]]

    assert names == ["Dee", "Cat", "Bea", "Ana"]


def test_roster_takes_as_many_statements_for_200_athletes_as_for_1(users, db, context):
    counts = {}
    for athlete_count in (1, 200):
        coach = users.create_coach()
        insert_athletes(db, coach, athlete_count)
        counts[athlete_count] = [
            count_roster_statements(context, coach, expected_athlete_count=athlete_count)
            for _ in ("computed", "cached")
        ]

    assert counts[1] == counts[200]


def test_cached_roster_is_one_statement_after_authentication(db, context, coach):
    insert_athletes(db, coach, 3)
    coach.get("/athletes")

    assert count_roster_statements(context, coach, expected_athlete_count=3) == 2
