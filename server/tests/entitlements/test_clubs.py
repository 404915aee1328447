import re
from datetime import datetime

import pytest

from tests.support import get_error, run_concurrently

CLUB_NAME = "Riverside AC"


@pytest.fixture(autouse=True)
def club(run_command, clock):
    # Commands read the system clock, so the app's clock must be later than that.
    clock.set_now(datetime.fromisoformat("2150-01-01T00:00:00Z"))
    run_command("club", "create", CLUB_NAME)


@pytest.fixture
def create_code(run_command):
    def create_and_read_code(*options):
        output = run_command("club", "create-code", CLUB_NAME, *options).output
        return re.search(r"Code: (\S+)", output).group(1)

    return create_and_read_code


@pytest.fixture
def list_ids(run_command):
    """Return the ids of each "Code" or "Seat" line of `club list-seats`."""
    return lambda label: re.findall(
        rf"{label} (\S+):", run_command("club", "list-seats", CLUB_NAME).output
    )


@pytest.fixture
def create_lapsed_athlete(users, clock):
    def create_athlete_and_end_trial():
        athlete = users.create_athlete(birthYear=2134)
        clock.advance(days=8)
        return athlete

    return create_athlete_and_end_trial


@pytest.fixture
def athlete(create_lapsed_athlete):
    return create_lapsed_athlete()


def redeem(athlete, code):
    return athlete.post("/entitlements/club", json={"code": code})


def is_entitled(athlete):
    return athlete.get("/entitlements").json()["active"]


def test_valid_code_activates_a_club_entitlement(athlete, create_code):
    assert redeem(athlete, create_code()).json() == {
        "source": "club",
        "active": True,
        "expiresAt": None,
        "clubName": CLUB_NAME,
        "planId": None,
    }


def test_code_ignores_case_spaces_and_hyphens(athlete, create_code):
    assert redeem(athlete, create_code().lower().replace("-", "  ")).json()["source"] == "club"


def test_unknown_code_is_not_found(athlete):
    assert get_error(redeem(athlete, "NOPE")) == (404, "invalid_club_code")


def test_failures_are_limited(athlete, create_code):
    for _ in range(10):
        redeem(athlete, "NOPE")

    assert get_error(redeem(athlete, create_code())) == (429, "rate_limited")


def test_last_day_ends_the_code_and_its_seats(athlete, create_code, clock):
    code = create_code("--last-day", "2150-06-30")
    assert redeem(athlete, code).json()["expiresAt"] == "2150-07-01T00:00:00.000Z"

    clock.advance(days=365)

    assert not is_entitled(athlete)
    assert get_error(redeem(athlete, code)) == (404, "invalid_club_code")


def test_seat_limit_holds_under_parallel_redemption(create_lapsed_athlete, create_code):
    code = create_code("--seats", "2")
    athletes = [create_lapsed_athlete() for _ in range(5)]

    responses = run_concurrently(*[lambda user=user: redeem(user, code) for user in athletes])

    assert sorted(map(get_error, responses)) == [(200, None)] * 2 + [(409, "club_full")] * 3


def test_redeeming_twice_takes_one_seat(athlete, create_code, list_ids):
    code = create_code("--seats", "1")
    redeem(athlete, code)

    assert redeem(athlete, code).status_code == 200
    assert len(list_ids("Seat")) == 1


def test_revoked_seat_goes_to_another_athlete(
    athlete, create_lapsed_athlete, create_code, list_ids, run_command
):
    code = create_code("--seats", "1")
    redeem(athlete, code)

    run_command("club", "revoke-seat", *list_ids("Seat"))

    assert not is_entitled(athlete)
    assert get_error(redeem(athlete, code)) == (404, "invalid_club_code")
    assert redeem(create_lapsed_athlete(), code).status_code == 200


def test_revoked_code_ends_its_seats(
    athlete, create_lapsed_athlete, create_code, list_ids, run_command
):
    code = create_code()
    redeem(athlete, code)

    run_command("club", "revoke-code", *list_ids("Code"))

    assert not is_entitled(athlete)
    assert get_error(redeem(create_lapsed_athlete(), code)) == (404, "invalid_club_code")


def test_command_names_an_unknown_club(run_command):
    result = run_command("club", "create-code", "Lakeside")

    assert result.exit_code == 1
    assert "No club is named 'Lakeside'" in result.output
