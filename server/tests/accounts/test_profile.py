from datetime import datetime

import pytest

from tests.factories import JOURNAL_KEY_ID, build_athlete_onboarding
from tests.support import TODAY, get_error, run_concurrently


def test_athlete_onboarding_returns_the_profile(users):
    body = build_athlete_onboarding()

    account = users.sign_in().post("/account/athlete", json=body).json()

    assert (account["role"], account["displayName"]) == ("athlete", body.pop("displayName"))
    assert account["profile"] == {**body, "startDate": TODAY, "isUnder13": False}


@pytest.mark.parametrize(
    ("timezone", "expected_date"),
    [("America/Los_Angeles", "2027-03-13"), ("Asia/Calcutta", "2027-03-14")],
)
def test_start_date_is_the_local_date(users, clock, timezone, expected_date):
    clock.set_now(datetime.fromisoformat("2027-03-14T05:00:00Z"))

    athlete = users.create_athlete(timezone=timezone)

    assert athlete.get("/account").json()["profile"]["startDate"] == expected_date


def test_adult_onboarding_has_no_profile(users):
    account = users.create_coach().get("/account").json()

    assert (account["role"], account["profile"]) == ("coach", None)


def test_onboarding_happens_once(users):
    user = users.sign_in()

    responses = run_concurrently(
        lambda: user.post("/account/athlete", json=build_athlete_onboarding()),
        lambda: user.post("/account/athlete", json=build_athlete_onboarding()),
        lambda: user.post("/account/adult", json={"displayName": "Dana", "role": "parent"}),
    )

    assert sorted(map(get_error, responses)) == [(200, None), *[(409, "already_onboarded")] * 2]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "   "),
        ("birthYear", 2023),
        ("birthYear", 1996),
        ("birthYear", 10**30),
        ("level", "legend"),
        ("morningReminder", "24:00"),
        ("morningReminder", "07:00\n"),
        ("timezone", "Mars/Olympus"),
        ("journalKeyId", "short"),
    ],
)
def test_athlete_onboarding_names_the_invalid_field(users, field, value):
    body = build_athlete_onboarding(**{field: value})

    response = users.sign_in().post("/account/athlete", json=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_update_changes_only_the_given_fields(athlete):
    before = athlete.get("/account").json()

    athlete.patch("/account", json={"displayName": "May", "sport": "Golf", "timezone": None})

    expected = {**before, "displayName": "May", "profile": {**before["profile"], "sport": "Golf"}}
    assert athlete.get("/account").json() == expected


def test_update_accepts_an_unchanged_birth_year_past_the_age_limit(users, clock):
    athlete = users.create_athlete(birthYear=1997)
    clock.advance(days=400)

    assert athlete.patch("/account", json={"birthYear": 1997}).status_code == 200


def test_adult_can_turn_alert_emails_off(users):
    response = users.create_parent().patch("/account", json={"alertEmailsEnabled": False})

    assert response.json()["alertEmailsEnabled"] is False


def test_adult_cannot_set_profile_fields(users):
    response = users.create_parent().patch("/account", json={"sport": "Golf"})

    assert get_error(response) == (403, "forbidden")


def replace_key(athlete, key_id, previous_key_id=JOURNAL_KEY_ID):
    body = {"keyId": key_id, "previousKeyId": previous_key_id}
    return athlete.put("/account/journal-key", json=body)


def test_only_one_of_two_phones_replaces_the_journal_key(athlete):
    responses = run_concurrently(
        lambda: replace_key(athlete, "a" * 32), lambda: replace_key(athlete, "b" * 32)
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "journal_key_conflict")]


def test_retried_journal_key_replacement_succeeds(athlete):
    replace_key(athlete, "a" * 32)

    assert replace_key(athlete, "a" * 32).json()["profile"]["journalKeyId"] == "a" * 32
