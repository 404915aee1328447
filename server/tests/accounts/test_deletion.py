import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import psycopg
import pytest
from sqlalchemy import select, text

from app.entitlements.clubs import create_club, create_club_code
from app.links.models import Link
from app.records.enums import RecordType
from tests.link_factories import (
    add_child,
    add_member,
    create_team,
    link_athlete,
    request_to_join,
    send_note,
    stop_notes,
)
from tests.record_factories import build_write
from tests.support import NOW, NOW_MS, get_error

# The tables that hold nothing about any one user. Every other table must be filled below.
IMPERSONAL_TABLES = {
    "alembic_version",
    "area_prompts",
    "club_codes",
    "clubs",
    "content_days",
    "rate_limit_counters",
    "sync_epoch",
}
CLUB_CODE = "RIVERSIDE"


def list_tables(db):
    return set(db.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")))


def find_tables_that_mention(db, *users):
    """Search whole rows as text, so that a column without a foreign key is found too."""
    values = [value for user in users for value in (user.id, user.email, *user.owned_ids)]
    patterns = [f"%{value}%" for value in values if value]
    return {
        name
        for name in list_tables(db)
        if db.scalar(
            text(f'SELECT count(*) FROM "{name}" AS t WHERE t::text LIKE ANY (:patterns)'),
            {"patterns": patterns},
        )
    }


@pytest.fixture(autouse=True)
def club_code(run_in_transaction, settings):
    club = run_in_transaction(create_club, name="Riverside AC")
    run_in_transaction(
        create_club_code,
        club_id=club.id,
        code=CLUB_CODE,
        seat_limit=None,
        expires_at=None,
        secret_key=settings.secret_key,
        now=NOW,
    )


@pytest.fixture
def create_active_users(users, client, db, clock, run_alert_job):
    """Create an athlete and their adults, with rows in every personal table between them."""

    def create_users_and_fill_tables():
        clock.set_now(NOW - timedelta(days=1))
        athlete, parent, coach = users.create_athlete(), users.create_parent(), users.create_coach()
        clock.set_now(NOW)
        link_athlete(athlete, parent)
        team = create_team(coach)
        coach_link_id = add_member(team, athlete, coach)
        request_to_join(create_team(coach), athlete)
        child = add_child(parent)
        parent.post(f"/children/{child.id}/sign-in-code")
        send_note(coach, athlete)
        stop_notes(parent, athlete, coach_link_id)
        run_alert_job()
        coach.get("/athletes")
        coach.put("/device", json={"token": str(coach.id)})
        for adult in (parent, coach):
            adult.owned_ids = list(db.scalars(select(Link.id).where(Link.adult_id == adult.id)))
        for record_type in RecordType:
            # A future timestamp also fills clamped_mutations.
            athlete.save(record_type, updated_at=NOW_MS + 1000)
        athlete.post("/entitlements/club", json={"code": CLUB_CODE})
        client.post("/auth/request-code", json={"email": athlete.email})
        return [athlete, child, parent, coach]

    return create_users_and_fill_tables


def test_fixture_fills_every_personal_table(create_active_users, db):
    mentioned_tables = find_tables_that_mention(db, *create_active_users())

    assert mentioned_tables == list_tables(db) - IMPERSONAL_TABLES


def test_deletion_leaves_no_row_of_the_user(create_active_users, db):
    for user in create_active_users():
        assert user.delete("/account").status_code == 204

        assert find_tables_that_mention(db, user) == set()


def test_deletion_keeps_the_rows_of_other_users(create_active_users, db):
    deleted_users, other_users = create_active_users(), create_active_users()

    for user in deleted_users:
        user.delete("/account")

    assert find_tables_that_mention(db, *other_users) == list_tables(db) - IMPERSONAL_TABLES


def test_deletion_signs_out_every_phone(users, athlete):
    other_phone = users.sign_in(athlete.email)

    athlete.delete("/account")

    assert get_error(other_phone.get("/sync/state")) == (401, "unauthenticated")


def wait_for_blocked_sessions(db, expected_count):
    statement = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    for _ in range(1000):
        if db.scalar(statement) == expected_count:
            return
        time.sleep(0.01)
    pytest.fail(f"Expected {expected_count} sessions to wait for a lock.")


def test_deletion_waits_for_an_upload_in_progress(athlete, db, database_url):
    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        # Pauses the upload just before it inserts its row.
        connection.execute("LOCK TABLE goals IN SHARE MODE")
        body = {"records": [build_write("goals")]}
        upload = executor.submit(athlete.put, "/records/goals", json=body)
        wait_for_blocked_sessions(db, 1)
        deletion = executor.submit(athlete.delete, "/account")
        wait_for_blocked_sessions(db, 2)

    assert (upload.result().status_code, deletion.result().status_code) == (200, 204)
