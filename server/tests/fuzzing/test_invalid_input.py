"""Sends every route of the OpenAPI file invalid variants of a request that succeeds."""

import json
import re
from dataclasses import dataclass, replace
from datetime import timedelta
from urllib.parse import quote, urlencode

import pytest
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.websockets import WebSocketDisconnect

from app.entitlements.clubs import create_club, create_club_code
from app.events.router import Handshake
from app.records.enums import RecordType
from app.records.registry import RECORD_SPECS
from app.services import VerifiedPurchase
from dev.fakes import create_fake_receipt
from tests.authorization.routes import ROUTES
from tests.fuzzing.mutations import MALFORMED_BODIES, OPENAPI, list_mutations
from tests.link_factories import (
    create_child_code,
    create_invite_code,
    create_team,
    link_athlete,
    request_to_join,
)
from tests.record_factories import DEFAULT_DATA
from tests.support import NOW, NOW_MS
from tests.world import insert_ids

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class Request:
    route: str
    path_values: dict
    query: dict
    content: str | bytes

    def send(self, user):
        method, template = self.route.split()
        # `surrogatepass` puts a lone surrogate in the URL as invalid UTF-8.
        segments = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in self.path_values.items()
        }
        url = f"{insert_ids(template, segments)}?{urlencode(self.query, errors='surrogatepass')}"
        headers = {"Content-Type": "application/json"}
        return user.request(method, url, content=self.content, headers=headers)

    def list_variants(self):
        """Yield `(description, request)` for each mutation of one parameter or of the body."""
        operation = OPERATIONS[self.route]
        for parameter in operation.get("parameters", []):
            name = parameter["name"]
            field = "query" if parameter["in"] == "query" else "path_values"
            others = {key: value for key, value in getattr(self, field).items() if key != name}
            if field == "query":
                yield f"{name} is missing", replace(self, query=others)
            for description, value in list_mutations(parameter["schema"]):
                yield name + description, replace(self, **{field: {**others, name: value}})

        if "requestBody" in operation:
            schema = operation["requestBody"]["content"]["application/json"]["schema"]
            for description, body in list_mutations(schema, json.loads(self.content)):
                yield f"body{description}", replace(self, content=json.dumps(body))
            for content in MALFORMED_BODIES:
                yield f"body = {content[:10]}", replace(self, content=content)


def is_valid(schema, data):
    try:
        schema.model_validate(data)
    except ValidationError:
        return False
    return True


@pytest.fixture
def live_bodies(world, users, client, mailer, settings, run_in_transaction):
    """The bodies of the routes that succeed only with a code or an id that exists."""

    def request_code(sender, path, email):
        sender.post(path, json={"email": email})
        return {"email": email, "code": re.search(r"\d{6}", mailer.sent[-1].text).group()}

    child, parent = world.child, world.parent
    club = run_in_transaction(create_club, name="Riverside AC")
    club_options = {"seat_limit": None, "expires_at": None, "secret_key": settings.secret_key}
    run_in_transaction(create_club_code, club_id=club.id, code="RIVER", now=NOW, **club_options)
    purchase = VerifiedPurchase("purchase-1", "annual", NOW + timedelta(days=365))
    invite = {"code": create_invite_code(users.create_athlete())}
    team_code = {"code": create_team(users.create_coach())["joinCode"]}
    teams = world.coach.get("/teams").json()["teams"]
    team = next(team for team in teams if team["id"] == world.ids["teamId"])
    return {
        "POST /auth/verify": request_code(client, "/auth/request-code", parent.email),
        "POST /auth/verify-child-code": {"code": create_child_code(parent, child.id)},
        "POST /entitlements/store": {"receipt": create_fake_receipt(purchase)},
        "POST /entitlements/club": {"code": "RIVER"},
        "POST /invites/preview": invite,
        "POST /links": invite,
        "POST /join-requests/preview": team_code,
        "POST /join-requests": team_code,
        "POST /teams/{teamId}/approve": {
            "requestIds": [request_to_join(team, users.create_athlete())]
        },
        "POST /children/{athleteId}/hand-over": {
            "linkId": link_athlete(child, users.create_parent())["id"]
        },
        "PUT /children/{athleteId}/email": request_code(
            parent, f"/children/{child.id}/email-code", "leo@example.com"
        ),
    }


def test_no_route_answers_invalid_input_with_a_server_error(world, users, live_bodies, monkeypatch):
    candidates = [world.child, world.parent, world.coach, users.sign_in()]
    # Every request rolls back, so that none uses up a code, an id or a rate limit.
    monkeypatch.setattr(AsyncSession, "commit", AsyncSession.flush)

    failures = []
    for route in OPERATIONS:
        body = insert_ids(json.dumps(live_bodies.get(route, ROUTES[route].body)), world.ids)
        request = Request(route, world.ids, ROUTES[route].query or {}, body)
        caller = next((user for user in candidates if request.send(user).is_success), None)
        assert caller, f"{route} succeeds for no user. Add a valid body to live_bodies."
        failures += [
            f"{route}: {description}"
            for description, variant in request.list_variants()
            if variant.send(caller).is_server_error
        ]

    assert failures == []


@pytest.mark.parametrize("record_type", RecordType)
def test_extreme_record_that_is_stored_stays_readable(athlete, parent, parent_link, record_type):
    spec = RECORD_SPECS[record_type]
    schema = OPENAPI["components"]["schemas"][spec.schema.__name__]

    failures = []
    for index, (description, data) in enumerate(list_mutations(schema, DEFAULT_DATA[record_type])):
        if not is_valid(spec.schema, data):
            continue
        record = athlete.save(record_type, updated_at=NOW_MS + index, **data)
        responses = [
            athlete.get(f"/records/{record_type}", params={"since": record["version"] - 1}),
            parent.get(f"/athletes/{athlete.id}"),
        ]
        if not all(response.is_success for response in responses):
            failures.append(description)

    assert failures == []


def test_invalid_first_message_closes_the_event_socket(client, athlete):
    mutations = list_mutations(Handshake.model_json_schema(), {"token": athlete.token})
    texts = [json.dumps(message) for _, message in mutations]
    texts += [body.decode(errors="replace") for body in MALFORMED_BODIES]

    close_codes = set()
    for frame in [*({"text": text} for text in texts), {"bytes": b"\xff"}]:
        with client.websocket_connect("/events") as socket:
            socket.send({"type": "websocket.receive", **frame})
            with pytest.raises(WebSocketDisconnect) as disconnect:
                socket.receive_json()
        close_codes.add(disconnect.value.code)

    assert close_codes == {4401}


@pytest.mark.parametrize("token", [b"", b"..", b"a.b.c", b"\xff\xfe", b"a" * 10_000], ids=len)
def test_malformed_token_is_refused(client, token):
    response = client.get("/account", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401
