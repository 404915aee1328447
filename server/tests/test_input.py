import json

import pytest

from app.middleware import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.record_factories import build_write
from tests.support import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
UNSTORABLE_TEXTS = ["a\x00b", "a\ud83db"]


def send_json(user, method, path, body):
    """Escape non-ASCII text, which is the only way to put a lone surrogate in JSON."""
    return user.request(method, path, content=json.dumps(body), headers=JSON_HEADERS)


@pytest.mark.parametrize("name", ["José", "李小龙", "محمد", "O'Neil <b>", "x" * 59 + "\U0001f600"])
def test_name_takes_any_script_and_counts_code_points(athlete, name):
    athlete.patch("/account", json={"displayName": name})

    assert athlete.get("/account").json()["displayName"] == name


def test_name_one_code_point_over_the_limit_is_refused(athlete):
    response = athlete.patch("/account", json={"displayName": "x" * 60 + "\U0001f600"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["displayName"])


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
@pytest.mark.parametrize("field", ["displayName", "sport", "timezone", "level", "nightReminder"])
def test_unstorable_profile_text_is_refused(athlete, field, text):
    response = send_json(athlete, "PATCH", "/account", {field: text})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
@pytest.mark.parametrize("field", ["email", "code", "deviceName"])
def test_unstorable_sign_in_text_is_refused(athlete, field, text):
    body = {"email": "a@example.com", "code": "123456", field: f"{text}@example.com"}

    assert get_error(send_json(athlete, "POST", "/auth/verify", body)) == (422, "validation_failed")


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
def test_unstorable_field_name_is_refused(athlete, text):
    assert send_json(athlete, "PATCH", "/account", {text: 1}).status_code == 422


@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=ascii)
def test_unstorable_record_text_rejects_the_record(athlete, text):
    body = {"records": [build_write("checkIns", notes={"mental": text})]}

    (result,) = send_json(athlete, "PUT", "/records/checkIns", body).json()["results"]

    assert list(result["error"]["fields"]) == ["notes.mental"]


def test_not_a_number_rejects_the_record(athlete):
    body = {"records": [build_write("trainingLogs", amount=float("nan"))]}

    (result,) = send_json(athlete, "PUT", "/records/trainingLogs", body).json()["results"]

    assert list(result["error"]["fields"]) == ["amount"]


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000], ids=lambda body: ascii(body[:4])
)
def test_malformed_body_is_refused(athlete, content):
    response = athlete.patch("/account", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [("/account/journal-key", MAX_BODY_BYTES), ("/records/goals", MAX_UPLOAD_BODY_BYTES)],
)
def test_oversized_body_is_refused(athlete, path, max_bytes):
    response = athlete.put(path, content=b" " * (max_bytes + 1), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_body_without_content_length_is_refused(athlete):
    chunks = iter([b" " * MAX_BODY_BYTES, b"{}"])

    response = athlete.patch("/account", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_full_batch_of_longest_journal_entries_fits(athlete):
    writes = [build_write("journalEntries", ciphertext="A" * 60_000) for _ in range(100)]

    assert {result["error"] for result in athlete.upload("journalEntries", *writes)} == {None}


def test_oversized_batch_is_refused(athlete):
    body = {"records": [build_write("goals") for _ in range(101)]}

    assert get_error(athlete.put("/records/goals", json=body)) == (422, "validation_failed")


def test_unknown_route_uses_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not found."}


def test_unknown_method_uses_the_error_shape(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")
