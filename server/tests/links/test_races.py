"""Requests that overlap another transaction, which commits while they wait for its locks."""

from concurrent.futures import ThreadPoolExecutor
from time import sleep
from uuid import uuid4

import pytest
from sqlalchemy import delete, insert, select, text, update

from app.accounts.models import User
from app.links.models import Link
from app.records.models.sync import ClampedMutation, SyncCounter
from app.teams.models import Team
from tests.link_factories import (
    add_child,
    add_member,
    approve_requests,
    build_child,
    create_invite_code,
    create_team,
    link_athlete,
    request_to_join,
    send_note,
)
from tests.support import get_error

COUNT_WAITING_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def run_overlapping(sync_engine, db):
    """Run `request` in the middle of a transaction: after `before`, and waiting during `after`."""

    def run_request(request, *, before, after=()):
        engine = sync_engine.execution_options(isolation_level="READ COMMITTED")
        with ThreadPoolExecutor(1) as executor, engine.begin() as connection:
            for statement in before:
                connection.execute(statement)
            future = executor.submit(request)
            while not future.done() and not db.scalar(COUNT_WAITING_SESSIONS):
                sleep(0.01)
            for statement in after:
                connection.execute(statement)
        return future.result()

    return run_request


@pytest.fixture
def team(coach):
    return create_team(coach)


def build_lock(column, value):
    return select(column).where(column == value).with_for_update(key_share=True)


def build_deletion(user):
    return delete(User).where(User.id == user.id)


def test_season_closes_while_a_member_is_deleted(athlete, coach, team, run_overlapping):
    add_member(team, athlete, coach)

    response = run_overlapping(
        lambda: coach.post(f"/teams/{team['id']}/close"), before=[build_deletion(athlete)]
    )

    assert response.status_code == 200


def test_approval_ignores_an_athlete_who_is_being_deleted(athlete, coach, team, run_overlapping):
    request_id = request_to_join(team, athlete)

    result = run_overlapping(
        lambda: approve_requests(team, coach, request_id), before=[build_deletion(athlete)]
    )

    assert result == {"approvedCount": 0, "refused": []}


def test_note_to_an_athlete_being_deleted_is_refused(athlete, coach, coach_link, run_overlapping):
    response = run_overlapping(lambda: send_note(coach, athlete), before=[build_deletion(athlete)])

    assert get_error(response) == (404, "not_found")


def test_team_note_skips_a_member_who_is_unlinking(athlete, coach, team, run_overlapping):
    add_member(team, athlete, coach)
    body = {"id": str(uuid4()), "body": "Great practice"}

    response = run_overlapping(
        lambda: coach.post(f"/teams/{team['id']}/notes", json=body),
        before=[build_lock(User.id, athlete.id), delete(Link)],
    )

    assert response.json()["sentCount"] == 0


def test_adult_is_deleted_while_an_athlete_unlinks(athlete, coach, coach_link, run_overlapping):
    response = run_overlapping(
        lambda: coach.delete("/account"), before=[build_lock(User.id, athlete.id), delete(Link)]
    )

    assert response.status_code == 204


def test_parent_is_not_deleted_while_being_handed_a_child(users, parent, run_overlapping):
    child, other_parent = add_child(parent), users.create_parent()
    link_athlete(child, other_parent)
    transfer = update(Link).values(is_guardian=Link.adult_id == other_parent.id)

    response = run_overlapping(
        lambda: other_parent.delete("/account"), before=[build_lock(User.id, child.id), transfer]
    )

    assert get_error(response) == (409, "child_depends_on_parent")


def test_parent_who_is_being_deleted_adds_no_child(parent, run_overlapping):
    response = run_overlapping(
        lambda: parent.post("/children", json=build_child()), before=[build_deletion(parent)]
    )

    assert get_error(response) == (401, "unauthenticated")


def test_adult_who_is_being_deleted_redeems_no_invite(athlete, parent, run_overlapping):
    body = {"code": create_invite_code(athlete)}

    response = run_overlapping(
        lambda: parent.post("/links", json=body), before=[build_deletion(parent)]
    )

    assert get_error(response) == (401, "unauthenticated")


def test_coach_is_deleted_during_a_team_change(athlete, coach, team, run_overlapping):
    add_member(team, athlete, coach)

    response = run_overlapping(
        lambda: coach.delete("/account"),
        before=[build_lock(Team.coach_id, coach.id)],
        after=[build_lock(User.id, athlete.id)],
    )

    assert response.status_code == 204


def test_athlete_is_deleted_during_an_upload(athlete, run_overlapping):
    response = run_overlapping(
        lambda: athlete.delete("/account"),
        before=[build_lock(SyncCounter.athlete_id, athlete.id)],
        after=[insert(ClampedMutation).values(athlete_id=athlete.id, mutation_id=uuid4())],
    )

    assert response.status_code == 204
