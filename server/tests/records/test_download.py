import pytest
from sqlalchemy import select

from app.records.models.sync import SyncCounter
from tests.record_factories import build_deletion, build_write
from tests.support import NOW, NOW_MS, get_error, record_statements, run_concurrently


@pytest.mark.parametrize(("record_type", "page_size"), [("courses", 500), ("journalEntries", 100)])
def test_download_is_paged_by_version(athlete, record_type, page_size):
    for _ in range(page_size // 100):
        athlete.upload(record_type, *[build_write(record_type) for _ in range(100)])
    last_record = athlete.save(record_type)

    first_page = athlete.get(f"/records/{record_type}").json()
    last_page = athlete.get(f"/records/{record_type}?since={page_size}").json()

    assert [record["version"] for record in first_page["records"]] == [*range(1, page_size + 1)]
    assert first_page["hasMore"] is True
    assert last_page == {"records": [last_record], "hasMore": False}


def test_edited_record_moves_past_the_cursor(athlete):
    athlete.save("checkIns", date="2027-01-11", updated_at=1)
    cursor = athlete.save("checkIns", date="2027-01-12")["version"]

    edited = athlete.save("checkIns", date="2027-01-11", updated_at=2)

    assert athlete.download("checkIns", since=cursor) == [edited]


def test_cursor_skips_no_record_while_writers_commit(athlete):
    downloaded = []

    def download_new_records():
        cursor = downloaded[-1]["version"] if downloaded else 0
        downloaded.extend(athlete.download("goals", since=cursor))

    run_concurrently(
        lambda: [download_new_records() for _ in range(30)],
        *[lambda: [athlete.save("goals") for _ in range(10)]] * 4,
    )
    download_new_records()

    assert len({record["id"] for record in downloaded}) == 40


def test_from_date_returns_recent_records_and_tombstones(athlete):
    athlete.save("checkIns", date="2027-01-10")
    athlete.save("checkIns", date="2027-01-11")
    athlete.upload("checkIns", build_deletion("2027-01-12"))

    records = athlete.download("checkIns", fromDate="2027-01-11")

    assert [record["id"] for record in records] == ["2027-01-11", "2027-01-12"]


def test_from_date_is_refused_for_an_undated_type(athlete):
    response = athlete.get("/records/journalEntries?fromDate=2027-01-11")

    assert get_error(response) == (422, "validation_failed")


def test_adult_cannot_download(users):
    assert get_error(users.create_coach().get("/records/journalEntries")) == (403, "forbidden")


def test_sync_state_holds_the_latest_version_of_each_type(athlete):
    for record_type in ("goals", "checkIns", "goals"):
        athlete.save(record_type)

    state = athlete.get("/sync/state").json()

    stored_versions = {name: version for name, version in state["versions"].items() if version}
    assert stored_versions == {"checkIns": 2, "goals": 3}
    assert state["serverTime"] == NOW_MS


def test_last_sync_time_is_written_at_most_once_a_minute(athlete, clock, db):
    def sync_after(seconds):
        clock.advance(seconds=seconds)
        athlete.get("/sync/state")
        return (db.scalar(select(SyncCounter.last_synced_at)) - NOW).total_seconds()

    assert [sync_after(0), sync_after(59), sync_after(1)] == [0, 0, 60]


def test_idle_sync_takes_two_statements(athlete, context):
    athlete.get("/sync/state")

    with record_statements(context) as statements:
        athlete.get("/sync/state")

    assert len(statements) == 2
