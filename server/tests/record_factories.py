from uuid import uuid4

from app.records.registry import RECORD_SPECS
from tests.support import NOW_MS, TODAY

INSTANT = "2027-01-13T16:59:00.250Z"
ITEM_ID = "01941f29-7c00-7000-8000-000000000001"
SCHEDULE = {"effectiveFrom": "2027-01-01", "weekdays": [1, 2, 3, 4, 5, 6, 7]}
COURSE = {"name": "Biology", "grade": "A-", "credits": 0.5, "type": "ap", "order": 0}

DEFAULT_DATA = {
    "routineItems": {
        "slot": "morning",
        "title": "Stretch",
        "order": 0,
        "archivedOn": None,
        "schedules": [SCHEDULE],
    },
    "trainingItems": {
        "name": "Free throws",
        "unit": "reps",
        "order": 0,
        "archivedOn": None,
        "schedules": [{**SCHEDULE, "dailyTarget": 50}],
    },
    "checkIns": {
        "date": TODAY,
        "physical": 5,
        "mental": 5,
        "spiritual": 5,
        "emotional": 5,
        "future": 5,
        "notes": {"mental": "Focused"},
        "completedAt": INSTANT,
    },
    "dayStatuses": {"date": TODAY, "status": "rest"},
    "awayPeriods": {"startDate": "2027-02-01", "endDate": "2027-02-07"},
    "fuelLogs": {"date": TODAY, "waterCups": 8, "meals": 3, "sleepHours": 8.25},
    "routineLogs": {"itemId": ITEM_ID, "date": TODAY, "done": True},
    "trainingLogs": {"itemId": ITEM_ID, "date": TODAY, "amount": 50},
    "badges": {"kind": "checkIn:3", "earnedAt": INSTANT},
    "goals": {
        "horizon": "d30",
        "parentGoalId": None,
        "title": "Make varsity",
        "why": "",
        "area": "physical",
        "startDate": "2027-01-01",
        "dueDate": "2027-01-31",
        "targetValue": 10,
        "currentValue": 0.1,
        "unit": "sessions",
        "status": "active",
    },
    "courses": COURSE,
    "gpaResults": {"termName": "Fall", "courses": [COURSE], "savedAt": INSTANT},
    "breathingSessions": {"minutes": 3, "completedAt": INSTANT},
    "journalEntries": {
        "type": "gratitude",
        "date": TODAY,
        "keyId": "a" * 32,
        "ciphertext": "c2VhbGVkIHRleHQ=",
        "createdAt": INSTANT,
    },
}


def build_write(record_type, *, record_id=None, updated_at=NOW_MS, **fields):
    """Build a valid write. `fields` override the default data, by their JSON names."""
    data = {**DEFAULT_DATA[record_type], **fields}
    key = {"id": uuid4(), "item_id": data.get("itemId"), **data}
    return {
        "id": record_id or RECORD_SPECS[record_type].format_id(key),
        "mutationId": str(uuid4()),
        "updatedAt": updated_at,
        "data": data,
    }


def build_deletion(record_id, *, updated_at=NOW_MS + 1):
    return {"id": record_id, "mutationId": str(uuid4()), "updatedAt": updated_at, "data": None}
