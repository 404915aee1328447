"""Walks every route as each kind of outsider, against a child with a parent and a coach."""

import json

import pytest

from app.main import create_api
from app.records.enums import RecordType
from tests.authorization.routes import ROUTES
from tests.link_factories import link_athlete
from tests.world import PRIVATE_TEXT, insert_ids

OUTSIDERS = [
    pytest.param(None, False, id="anonymous"),
    pytest.param("athlete", False, id="stranger athlete"),
    pytest.param("parent", False, id="unlinked parent"),
    pytest.param("coach", False, id="unlinked coach"),
    pytest.param("parent", True, id="formerly linked parent"),
    pytest.param("coach", True, id="formerly linked coach"),
]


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
