"""What each route answers to a signed-in user who has no right to the world's data."""

from dataclasses import dataclass
from uuid import uuid4

from app.records.enums import RecordType
from tests.factories import JOURNAL_KEY_ID, build_athlete_onboarding
from tests.link_factories import build_child
from tests.record_factories import build_write
from tests.support import TODAY

WRONG_CODE = {"code": "000000"}
EMAIL = {"email": "someone@example.com"}
NOTE = {"id": str(uuid4()), "body": "Hello"}


@dataclass(frozen=True)
class Route:
    """The expected status by role. `{name}` in a body's text stands for that id of the world."""

    athlete: int
    parent: int
    coach: int
    body: dict | None = None
    query: dict | None = None
    anonymous: int = 401


def describe_public_route(status, body=None):
    return Route(status, status, status, body, anonymous=status)


ROUTES = {
    "GET /health": describe_public_route(200),
    "POST /auth/request-code": describe_public_route(204, EMAIL),
    "POST /auth/verify": describe_public_route(401, {**EMAIL, "code": "wrong"}),
    "POST /auth/verify-child-code": describe_public_route(401, WRONG_CODE),
    "GET /auth/sessions": Route(200, 200, 200),
    "DELETE /auth/sessions/{sessionId}": Route(204, 204, 204),
    "GET /account": Route(200, 200, 200),
    "PATCH /account": Route(200, 200, 200, {"displayName": "Renamed"}),
    "POST /account/athlete": Route(409, 409, 409, build_athlete_onboarding()),
    "POST /account/adult": Route(409, 409, 409, {"displayName": "Renamed", "role": "coach"}),
    "PUT /account/journal-key": Route(
        200, 403, 403, {"keyId": JOURNAL_KEY_ID, "previousKeyId": None}
    ),
    "GET /content": Route(200, 200, 200, query={"startDate": TODAY, "endDate": TODAY}),
    "GET /entitlements": Route(200, 200, 200),
    "GET /entitlements/plans": Route(200, 200, 200),
    "POST /entitlements/store": Route(422, 403, 403, {"receipt": "made up"}),
    "POST /entitlements/club": Route(404, 403, 403, WRONG_CODE),
    "GET /sync/state": Route(200, 403, 403),
    **{f"GET /records/{name}": Route(200, 403, 403) for name in RecordType},
    **{
        f"PUT /records/{name}": Route(200, 403, 403, {"records": [build_write(name)]})
        for name in RecordType
    },
    "PUT /device": Route(204, 204, 204, {"token": "other-phone"}),
    "GET /invites": Route(200, 403, 403),
    "POST /invites": Route(200, 403, 403),
    "DELETE /invites/{inviteId}": Route(404, 403, 403),
    "POST /invites/preview": Route(403, 409, 409, WRONG_CODE),
    "GET /links": Route(200, 200, 200),
    "POST /links": Route(403, 409, 409, WRONG_CODE),
    "PATCH /links/{linkId}": Route(403, 404, 404, {"muted": True}),
    "DELETE /links/{linkId}": Route(404, 404, 404),
    "GET /notices": Route(200, 200, 200),
    "DELETE /notices/{noticeId}": Route(404, 404, 404),
    "GET /notes": Route(200, 403, 403),
    "POST /notes": Route(403, 404, 404, {**NOTE, "athleteId": "{athleteId}"}),
    "POST /notes/{noteId}/read": Route(404, 403, 403),
    "POST /alerts/{alertId}/dismiss": Route(403, 404, 404),
    "GET /athletes": Route(403, 200, 200),
    "GET /athletes/{athleteId}": Route(403, 404, 404),
    "GET /athletes/{athleteId}/notes": Route(403, 404, 404),
    "GET /athletes/{athleteId}/family": Route(403, 404, 403),
    "POST /athletes/{athleteId}/consent": Route(403, 404, 403),
    "PUT /athletes/{athleteId}/age": Route(403, 404, 403, {"birthYear": 2010}),
    "PUT /athletes/{athleteId}/links/{linkId}/notes": Route(403, 404, 403, {"stopped": True}),
    "GET /teams": Route(403, 403, 200),
    "POST /teams": Route(403, 403, 200, {"name": "Own team"}),
    "PATCH /teams/{teamId}": Route(403, 403, 404, {"name": "Renamed"}),
    "POST /teams/{teamId}/rotate-code": Route(403, 403, 404),
    "POST /teams/{teamId}/approve": Route(403, 403, 404, {"requestIds": ["{requestId}"]}),
    "POST /teams/{teamId}/notes": Route(403, 403, 404, NOTE),
    "POST /teams/{teamId}/close": Route(403, 403, 404),
    "DELETE /teams/{teamId}/members/{athleteId}": Route(404, 404, 404),
    "GET /memberships": Route(200, 403, 403),
    "POST /join-requests/preview": Route(404, 403, 403, WRONG_CODE),
    "POST /join-requests": Route(404, 403, 403, WRONG_CODE),
    "DELETE /join-requests/{requestId}": Route(404, 404, 404),
    "GET /children": Route(403, 200, 403),
    "POST /children/{athleteId}/sign-in-code": Route(403, 404, 403),
    "POST /children/{athleteId}/invites": Route(403, 404, 403),
    "POST /children/{athleteId}/hand-over": Route(403, 404, 403, {"linkId": "{linkId}"}),
    "POST /children/{athleteId}/email-code": Route(403, 404, 403, EMAIL),
    "PUT /children/{athleteId}/email": Route(403, 404, 403, {**EMAIL, **WRONG_CODE}),
    "DELETE /children/{athleteId}/sessions/{sessionId}": Route(403, 404, 403),
    "DELETE /children/{athleteId}": Route(403, 404, 403),
    "POST /auth/sign-out": Route(204, 204, 204),
    # Last, because a parent with a child cannot delete their account.
    "POST /children": Route(403, 200, 403, build_child()),
    "DELETE /account": Route(204, 409, 204),
}
