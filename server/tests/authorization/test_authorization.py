"""Walks every route as each kind of outsider, against a child with a parent and a coach."""

import json
import re
from dataclasses import dataclass

import pytest

from app.main import create_api
from app.records.enums import RecordType
from tests.authorization.routes import ROUTES
from tests.link_factories import (
    add_child,
    add_member,
    create_team,
    get_detail,
    link_athlete,
    request_to_join,
    send_note,
)

PRIVATE_TEXT = "Confidential"
OUTSIDERS = [
    pytest.param(None, False, id="anonymous"),
    pytest.param("athlete", False, id="stranger athlete"),
    pytest.param("parent", False, id="unlinked parent"),
    pytest.param("coach", False, id="unlinked coach"),
    pytest.param("parent", True, id="formerly linked parent"),
    pytest.param("coach", True, id="formerly linked coach"),
]


@dataclass
class World:
    child: object
    parent: object
    coach: object
    # By the name of the path parameter.
    ids: dict

    def read_state(self):
        child_paths = ["/account", "/invites", "/links", "/notices", "/notes", "/auth/sessions"]
        requests = [
            *((self.child, path) for path in child_paths),
            *((self.child, f"/records/{name}") for name in RecordType),
            *((self.coach, path) for path in ("/athletes", "/teams")),
            (self.parent, "/children"),
        ]
        return {path: user.get(path).json() for user, path in requests}


@pytest.fixture
def world(parent, coach, clock, run_alert_job):
    child = add_child(parent, sport=PRIVATE_TEXT)
    team = create_team(coach, PRIVATE_TEXT)
    link_id = add_member(team, child, coach)
    record_ids = [child.save(record_type)["id"] for record_type in RecordType]
    clock.advance(days=2)
    run_alert_job()
    ids = {
        "athleteId": str(child.id),
        "linkId": link_id,
        "teamId": team["id"],
        "requestId": request_to_join(create_team(coach), child),
        "inviteId": child.post("/invites").json()["id"],
        "noteId": send_note(coach, child, body=PRIVATE_TEXT).json()["id"],
        "noticeId": child.get("/notices").json()["notices"][0]["id"],
        "alertId": get_detail(coach, child)["alert"]["id"],
        "sessionId": child.get("/auth/sessions").json()["phones"][0]["id"],
        "journalEntryId": record_ids[-1],
    }
    return World(child, parent, coach, ids)


def insert_ids(text, ids):
    return re.sub(r"\{(\w+)\}", lambda match: ids[match[1]], text)


def call_route(sender, name, ids):
    method, path = insert_ids(name, ids).split()
    body = json.loads(insert_ids(json.dumps(ROUTES[name].body), ids))
    return sender.request(method, path, json=body, params=ROUTES[name].query)


def test_table_covers_every_route():
    paths = create_api().openapi()["paths"]

    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == set(ROUTES)


@pytest.mark.parametrize(("role", "was_linked"), OUTSIDERS)
def test_outsider_can_neither_read_nor_change_anything(client, users, world, role, was_linked):
    outsider = getattr(users, f"create_{role}")() if role else None
    if was_linked:
        world.child.delete(f"/links/{link_athlete(world.child, outsider)['id']}")
    state = world.read_state()

    # A new session for each request, because one route signs out.
    responses = {
        name: call_route(users.sign_in(outsider.email) if outsider else client, name, world.ids)
        for name in ROUTES
    }

    assert {name: response.status_code for name, response in responses.items()} == {
        name: getattr(route, role or "anonymous") for name, route in ROUTES.items()
    }
    secrets = [PRIVATE_TEXT, *world.ids.values()]
    assert [name for name in ROUTES if any(s in responses[name].text for s in secrets)] == []
    assert world.read_state() == state


@pytest.mark.parametrize("role", ["parent", "coach"])
def test_linked_adult_cannot_download_records(world, role):
    adult = getattr(world, role)

    assert {adult.get(f"/records/{name}").status_code for name in RecordType} == {403}
