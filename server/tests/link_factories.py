"""Steps of linking, teams and families, taken through the API."""

from uuid import UUID, uuid4

from tests.factories import SignedInUser, build_athlete_onboarding

UNDER_13_BIRTH_YEAR = 2017
ADULT_BIRTH_YEAR = 2006


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def create_invite_code(athlete):
    return read_json(athlete.post("/invites"))["code"]


def link_athlete(athlete, adult):
    body = {"code": create_invite_code(athlete), "consent": True}
    return read_json(adult.post("/links", json=body))


def list_links(user):
    return read_json(user.get("/links"))["links"]


def get_detail(adult, athlete):
    return read_json(adult.get(f"/athletes/{athlete.id}"))


def send_note(adult, athlete, **overrides):
    body = {"id": str(uuid4()), "athleteId": str(athlete.id), "body": "Proud of you", **overrides}
    return adult.post("/notes", json=body)


def stop_notes(parent, athlete, link_id, *, is_stopped=True):
    return parent.put(f"/athletes/{athlete.id}/links/{link_id}/notes", json={"stopped": is_stopped})


def create_team(coach, name="Varsity"):
    return read_json(coach.post("/teams", json={"name": name}))


def request_to_join(team, athlete):
    return read_json(athlete.post("/join-requests", json={"code": team["joinCode"]}))["requestId"]


def approve_requests(team, coach, *request_ids):
    return read_json(coach.post(f"/teams/{team['id']}/approve", json={"requestIds": request_ids}))


def add_member(team, athlete, coach):
    """Return the id of the link between `athlete` and `coach`."""
    approve_requests(team, coach, request_to_join(team, athlete))
    return get_detail(coach, athlete)["linkId"]


def build_child(**overrides):
    body = build_athlete_onboarding(
        displayName="Leo", birthYear=UNDER_13_BIRTH_YEAR, level="rookie"
    )
    del body["journalKeyId"]
    return {**body, "consent": True, **overrides}


def create_child_code(parent, child_id):
    return read_json(parent.post(f"/children/{child_id}/sign-in-code"))["code"]


def add_child(parent, **overrides):
    """Add a child without an email address, and sign their phone in."""
    child_id = read_json(parent.post("/children", json=build_child(**overrides)))["athleteId"]
    body = {"code": create_child_code(parent, child_id), "deviceName": "Leo's phone"}
    token = read_json(parent.client.post("/auth/verify-child-code", json=body))["token"]
    return SignedInUser(parent.client, UUID(child_id), None, token)
