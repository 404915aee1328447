from uuid import uuid4

import pytest

from app.notes.service import PAGE_SIZE
from tests.link_factories import (
    ADULT_BIRTH_YEAR,
    get_detail,
    link_athlete,
    list_links,
    send_note,
    stop_notes,
)
from tests.support import get_error

pytestmark = pytest.mark.usefixtures("parent_link")


def list_bodies(user, path="/notes", **query):
    return [note["body"] for note in user.get(path, params=query).json()["notes"]]


def test_sent_note_is_unread_for_the_athlete(athlete, parent):
    note = send_note(parent, athlete).json()

    assert (note["fromName"], note["readAt"]) == ("Dana", None)
    assert athlete.get("/notes").json() == {"notes": [note], "nextCursor": None, "unreadCount": 1}


def test_sender_sees_when_the_note_was_first_read(athlete, parent, clock):
    path = f"/notes/{send_note(parent, athlete).json()['id']}/read"
    athlete.post(path)
    clock.advance(hours=1)
    athlete.post(path)

    (note,) = parent.get(f"/athletes/{athlete.id}/notes").json()["notes"]

    assert note["readAt"] == "2027-01-13T17:00:00.000Z"


def test_unread_only_leaves_out_read_notes(athlete, parent):
    read_note = send_note(parent, athlete, body="Read").json()
    send_note(parent, athlete, body="Unread")
    athlete.post(f"/notes/{read_note['id']}/read")

    assert list_bodies(athlete, unreadOnly=True) == ["Unread"]


def test_retry_does_not_send_twice(athlete, parent):
    note_id = str(uuid4())

    notes = [send_note(parent, athlete, id=note_id).json() for _ in range(2)]

    assert athlete.get("/notes").json()["notes"] == notes[:1] == notes[1:]


def test_reused_id_with_other_text_is_refused(athlete, parent):
    note_id = send_note(parent, athlete).json()["id"]

    response = send_note(parent, athlete, id=note_id, body="Edited")

    assert get_error(response) == (409, "note_id_conflict")


def test_id_of_another_adults_note_reveals_nothing(athlete, parent, coach, coach_link):
    note_id = send_note(parent, athlete).json()["id"]

    assert get_error(send_note(coach, athlete, id=note_id)) == (409, "note_id_conflict")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [("a" * 279 + "😀", 200), ("a" * 280 + "😀", 422), (" \n", 422), ("a\x00", 422)],
    ids=["280 code points", "281 code points", "blank", "NUL"],
)
def test_note_text_limits(athlete, parent, body, expected_status):
    assert send_note(parent, athlete, body=body).status_code == expected_status


def test_pages_cover_every_note_newest_first(athlete, parent):
    bodies = [str(index) for index in range(PAGE_SIZE + 2)]
    for body in bodies:
        send_note(parent, athlete, body=body)

    cursor = athlete.get("/notes").json()["nextCursor"]

    assert list_bodies(athlete) + list_bodies(athlete, cursor=cursor) == bodies[::-1]


def test_athlete_keeps_notes_after_unlinking(athlete, parent, parent_link):
    send_note(parent, athlete)
    athlete.delete(f"/links/{parent_link['id']}")

    assert list_bodies(athlete) == ["Proud of you"]


def test_note_reaches_the_athletes_open_screen(athlete, parent, collect_topics):
    assert collect_topics(athlete, lambda: send_note(parent, athlete)) == {"notes"}


def test_uncovered_adult_sees_the_athlete_but_cannot_send(athlete, parent, clock):
    clock.advance(days=7)

    assert get_detail(parent, athlete)["displayName"] == "Maya"
    assert get_error(send_note(parent, athlete)) == (403, "entitlement_required")


def test_one_entitled_athlete_covers_the_whole_roster(users, athlete, parent, clock):
    clock.advance(days=7)
    link_athlete(users.create_athlete(), parent)

    assert send_note(parent, athlete).status_code == 200


def test_parent_reads_a_coachs_note_to_a_minor(athlete, parent, coach, coach_link):
    send_note(coach, athlete, body="Good hustle")

    assert list_bodies(parent, f"/athletes/{athlete.id}/notes") == ["Good hustle"]


def test_coach_and_minor_are_told_that_parents_read_notes(athlete, coach, coach_link):
    assert get_detail(coach, athlete)["notesVisibleToParents"]
    assert {link["adultRole"]: link["notesVisibleToParents"] for link in list_links(athlete)} == {
        "parent": False,
        "coach": True,
    }


def test_parent_cannot_read_a_coachs_note_to_an_adult_athlete(users, parent, coach):
    athlete = users.create_athlete(birthYear=ADULT_BIRTH_YEAR)
    link_athlete(athlete, parent)
    link_athlete(athlete, coach)
    send_note(coach, athlete)

    assert list_bodies(parent, f"/athletes/{athlete.id}/notes") == []


def test_other_adults_cannot_read_a_parents_note(users, athlete, parent, coach, coach_link):
    other_parent = users.create_parent()
    link_athlete(athlete, other_parent)
    send_note(parent, athlete)

    for adult in (coach, other_parent):
        assert list_bodies(adult, f"/athletes/{athlete.id}/notes") == []


def test_coach_cannot_read_another_coachs_note(users, athlete, coach, coach_link):
    other_coach = users.create_coach()
    link_athlete(athlete, other_coach)
    send_note(coach, athlete)

    assert list_bodies(other_coach, f"/athletes/{athlete.id}/notes") == []


def test_parent_stops_a_coachs_notes(athlete, parent, coach, coach_link):
    stop_notes(parent, athlete, coach_link["id"])

    assert get_detail(coach, athlete)["notesStopped"]
    assert get_error(send_note(coach, athlete)) == (403, "notes_stopped")


def test_parent_allows_a_coachs_notes_again(athlete, parent, coach, coach_link):
    stop_notes(parent, athlete, coach_link["id"])
    stop_notes(parent, athlete, coach_link["id"], is_stopped=False)

    assert send_note(coach, athlete).status_code == 200


def test_relinking_does_not_lift_a_stop(athlete, parent, coach, coach_link):
    stop_notes(parent, athlete, coach_link["id"])
    coach.delete(f"/links/{coach_link['id']}")
    link_athlete(athlete, coach)

    assert get_error(send_note(coach, athlete)) == (403, "notes_stopped")


def test_parent_cannot_stop_notes_to_an_adult_athlete(users, parent, coach):
    athlete = users.create_athlete(birthYear=ADULT_BIRTH_YEAR)
    link_athlete(athlete, parent)

    response = stop_notes(parent, athlete, link_athlete(athlete, coach)["id"])

    assert get_error(response) == (403, "forbidden")
