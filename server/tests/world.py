"""A child with a parent and a coach, and one of everything that a route's path can name."""

import re
from dataclasses import dataclass

from app.records.enums import RecordType
from tests.link_factories import (
    add_child,
    add_member,
    create_team,
    get_detail,
    request_to_join,
    send_note,
)

PRIVATE_TEXT = "Confidential"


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


def create_world(parent, coach, clock, run_alert_job):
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
