from uuid import uuid4

import pytest

from tests.record_factories import build_deletion, build_write
from tests.support import NOW_MS, TODAY, get_error, record_statements, run_concurrently

HOUR_MS = 3_600_000


def get_ratings(athlete):
    return [record["data"]["physical"] for record in athlete.download("checkIns")]


@pytest.mark.parametrize(("offset_ms", "expected_rating"), [(1, 2), (0, 1), (-1, 1)])
def test_only_a_strictly_later_write_wins(athlete, offset_ms, expected_rating):
    athlete.save("checkIns", physical=1, updated_at=NOW_MS - 10)

    returned = athlete.save("checkIns", physical=2, updated_at=NOW_MS - 10 + offset_ms)

    assert returned["data"]["physical"] == expected_rating
    assert athlete.download("checkIns") == [returned]


def test_late_record_keeps_its_date_and_timestamp(athlete):
    record = athlete.save("checkIns", date="2026-03-14", updated_at=5)

    assert (record["data"]["date"], record["updatedAt"]) == ("2026-03-14", 5)


def test_future_timestamp_is_clamped(athlete):
    assert athlete.save("checkIns", updated_at=NOW_MS + HOUR_MS)["updatedAt"] == NOW_MS


def test_later_clamped_write_wins_within_the_same_millisecond(athlete):
    athlete.save("checkIns", physical=1, updated_at=NOW_MS + HOUR_MS)

    record = athlete.save("checkIns", physical=2, updated_at=NOW_MS + HOUR_MS + 1)

    assert (record["data"]["physical"], record["updatedAt"]) == (2, NOW_MS + 1)


@pytest.mark.parametrize("updated_at", [NOW_MS, NOW_MS + HOUR_MS])
def test_retry_changes_nothing(athlete, clock, updated_at):
    write = build_write("checkIns", updated_at=updated_at)
    first_results = athlete.upload("checkIns", write)
    clock.advance(seconds=5)

    assert athlete.upload("checkIns", write) == first_results


@pytest.mark.parametrize("retry_delay_hours", [0, 2])
def test_retried_clamped_write_does_not_undo_another_phones_edit(athlete, clock, retry_delay_hours):
    write = build_write("checkIns", physical=1, updated_at=NOW_MS + HOUR_MS)
    athlete.upload("checkIns", write)
    clock.advance(seconds=1)
    athlete.save("checkIns", physical=2, updated_at=NOW_MS + 1000)
    clock.advance(hours=retry_delay_hours, seconds=1)

    athlete.upload("checkIns", write)

    assert get_ratings(athlete) == [2]


def test_repeated_clamped_write_in_one_batch_is_applied_once(athlete):
    clamped = build_write("checkIns", physical=1, updated_at=NOW_MS + HOUR_MS)
    later = build_write("checkIns", physical=2, updated_at=NOW_MS + 2 * HOUR_MS)

    athlete.upload("checkIns", clamped, later, clamped)

    assert get_ratings(athlete) == [2]


def test_batch_with_a_repeated_id_keeps_the_latest_write(athlete):
    writes = [build_write("checkIns", physical=rating, updated_at=rating) for rating in (1, 3, 2)]

    results = athlete.upload("checkIns", *writes)

    assert [result["record"]["data"]["physical"] for result in results] == [3, 3, 3]


def test_batch_with_a_repeated_id_leaves_the_counter_at_the_highest_version(athlete):
    first_write = build_write("checkIns", updated_at=1)
    other_write = build_write("checkIns", date="2027-01-12")

    athlete.upload("checkIns", first_write, other_write, build_write("checkIns", updated_at=2))

    assert athlete.get("/sync/state").json()["versions"]["checkIns"] == 3


def test_older_write_does_not_revive_a_deleted_record(athlete):
    athlete.upload("checkIns", build_deletion(TODAY, updated_at=NOW_MS))

    assert athlete.save("checkIns", updated_at=NOW_MS - 1)["data"] is None


def test_newer_write_revives_a_deleted_record(athlete):
    athlete.upload("checkIns", build_deletion(TODAY, updated_at=NOW_MS - 1))

    assert athlete.save("checkIns", physical=3)["data"]["physical"] == 3


def test_rejected_record_blocks_no_other(athlete):
    writes = [
        build_write("checkIns", date="2027-01-10", physical=1),
        build_write("checkIns", date="2027-01-11", physical=9),
        {**build_write("checkIns", date="2027-01-12"), "data": "not an object"},
        build_write("checkIns", date="2027-01-13", physical=3),
    ]

    results = athlete.upload("checkIns", *writes)

    assert [result["mutationId"] for result in results] == [w["mutationId"] for w in writes]
    assert [result["error"] is None for result in results] == [True, False, False, True]
    assert get_ratings(athlete) == [1, 3]


def test_another_athletes_id_is_refused(users, athlete):
    goal = athlete.save("goals")
    writes = [build_write("goals", record_id=goal["id"]), build_deletion(goal["id"])]

    results = users.create_athlete().upload("goals", *writes)

    assert [(r["error"]["code"], r["record"]) for r in results] == [("foreign_record", None)] * 2
    assert athlete.download("goals") == [goal]


PARENT_CASES = [
    ("routineLogs", "itemId", "routineItems"),
    ("trainingLogs", "itemId", "trainingItems"),
    ("goals", "parentGoalId", "goals"),
]


@pytest.mark.parametrize(("record_type", "field", "parent_type"), PARENT_CASES)
def test_another_athletes_parent_id_is_refused(users, athlete, record_type, field, parent_type):
    write = build_write(record_type, **{field: athlete.save(parent_type)["id"]})

    (result,) = users.create_athlete().upload(record_type, write)

    assert result["error"]["code"] == "foreign_record"


@pytest.mark.parametrize(("record_type", "field", "parent_type"), PARENT_CASES)
def test_record_may_arrive_before_its_parent(athlete, record_type, field, parent_type):
    parent_id = str(uuid4())

    child = athlete.save(record_type, **{field: parent_id})

    assert child["data"][field] == athlete.save(parent_type, record_id=parent_id)["id"]


def test_concurrent_writers_get_distinct_versions(athlete):
    record_types = ["goals", "courses"] * 10

    records = run_concurrently(*[lambda name=name: athlete.save(name) for name in record_types])

    assert sorted(record["version"] for record in records) == list(range(1, 21))


def test_concurrent_writers_of_one_day_keep_the_latest_write(athlete):
    run_concurrently(
        *[
            lambda rating=rating: athlete.save("checkIns", physical=rating, updated_at=rating)
            for rating in (5, 4, 3, 2, 1)
        ]
    )

    assert get_ratings(athlete) == [5]


def test_statement_count_does_not_grow_with_the_batch(athlete, context):
    def count_statements(write_count):
        with record_statements(context) as statements:
            athlete.upload("goals", *[build_write("goals") for _ in range(write_count)])
        return len(statements)

    assert count_statements(100) == count_statements(1)


def test_upload_works_after_the_trial_has_ended(athlete, clock):
    clock.advance(days=30)

    assert athlete.save("routineItems")["version"] == 1


def test_adult_cannot_upload(users):
    response = users.create_parent().put("/records/goals", json={"records": []})

    assert get_error(response) == (403, "forbidden")
