import pytest
from sqlalchemy import select

from app.records.enums import RecordType
from app.records.registry import RECORD_SPECS
from tests.record_factories import DEFAULT_DATA, ITEM_ID, SCHEDULE, build_deletion, build_write
from tests.support import NOW_MS

PERMANENT_TYPES = ["routineItems", "trainingItems", "badges"]
DELETABLE_TYPES = [name for name in RecordType if name not in PERMANENT_TYPES]


@pytest.mark.parametrize("record_type", RecordType)
def test_download_returns_what_was_uploaded(athlete, record_type):
    write = build_write(record_type)

    (result,) = athlete.upload(record_type, write)

    expected = {"id": write["id"], "version": 1, "updatedAt": NOW_MS, "data": write["data"]}
    assert result["record"] == expected
    assert athlete.download(record_type) == [expected]


@pytest.mark.parametrize("record_type", RecordType)
def test_download_excludes_other_athletes(users, athlete, record_type):
    athlete.save(record_type)

    assert users.create_athlete().download(record_type) == []


@pytest.mark.parametrize("record_type", DELETABLE_TYPES)
def test_deletion_erases_content(athlete, db, record_type):
    spec = RECORD_SPECS[record_type]
    record = athlete.save(record_type)

    athlete.upload(record_type, build_deletion(record["id"]))

    row = db.execute(select(spec.table)).mappings().one()
    assert {row[name] for name in spec.schema.model_fields if name not in spec.key_names} == {None}
    assert [record["data"] for record in athlete.download(record_type)] == [None]


@pytest.mark.parametrize("record_type", PERMANENT_TYPES)
def test_deletion_is_rejected_for_permanent_types(athlete, record_type):
    record = athlete.save(record_type)

    (result,) = athlete.upload(record_type, build_deletion(record["id"]))

    assert result["error"]["code"] == "deletion_not_allowed"
    assert athlete.download(record_type) == [record]


@pytest.mark.parametrize(
    ("record_type", "fields"),
    [
        ("checkIns", {"physical": 0}),
        ("checkIns", {"future": 6}),
        ("checkIns", {"mental": None}),
        ("checkIns", {"gratitude": "in the clear"}),
        ("checkIns", {"notes": {"mental": "x" * 501}}),
        ("checkIns", {"notes": {"social": "unknown area"}}),
        ("checkIns", {"completedAt": "2027-01-13T12:00:00"}),
        ("checkIns", {"completedAt": "0001-01-01T00:00:00+14:00"}),
        ("checkIns", {"date": "2027-02-30"}),
        ("fuelLogs", {"sleepHours": 7.1}),
        ("fuelLogs", {"waterCups": 31}),
        ("awayPeriods", {"startDate": "2027-03-01", "endDate": "2027-03-31"}),
        ("awayPeriods", {"startDate": "2027-03-02", "endDate": "2027-03-01"}),
        ("awayPeriods", {"startDate": 0, "endDate": 0}),
        ("routineItems", {"schedules": []}),
        ("routineItems", {"schedules": [{**SCHEDULE, "weekdays": [0]}]}),
        ("routineItems", {"order": 2**31}),
        ("trainingItems", {"schedules": [{**SCHEDULE, "dailyTarget": 0}]}),
        ("trainingLogs", {"amount": -1}),
        ("badges", {"kind": "checkIn:4"}),
        ("goals", {"dueDate": "2027-01-01"}),
        ("goals", {"targetValue": 0}),
        ("courses", {"grade": "F+"}),
        ("courses", {"credits": 2.25}),
        ("journalEntries", {"ciphertext": "plain text"}),
    ],
)
def test_upload_rejects_invalid_data(athlete, record_type, fields):
    (result,) = athlete.upload(record_type, build_write(record_type, **fields))

    assert (result["error"]["code"], result["record"]) == ("validation_failed", None)


@pytest.mark.parametrize(
    ("record_type", "record_id"),
    [
        ("checkIns", "2027-01-12"),
        ("checkIns", "20270113"),
        ("goals", "not-a-uuid"),
        ("goals", ITEM_ID.upper()),
        ("routineLogs", ITEM_ID),
        ("badges", "checkIn:7"),
    ],
)
def test_upload_rejects_id_that_does_not_name_the_record(athlete, record_type, record_id):
    (result,) = athlete.upload(record_type, build_write(record_type, record_id=record_id))

    assert list(result["error"]["fields"]) == ["id"]


def test_upload_accepts_away_period_of_30_days(athlete):
    record = athlete.save("awayPeriods", startDate="2027-03-01", endDate="2027-03-30")

    assert record["data"]["endDate"] == "2027-03-30"


def test_sync_state_lists_every_type(athlete):
    assert athlete.get("/sync/state").json()["versions"] == dict.fromkeys(DEFAULT_DATA, 0)
