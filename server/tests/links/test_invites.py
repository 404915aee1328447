from functools import partial

import pytest

from app.codes import CODE_ALPHABET
from app.links.invites import FAILURES_PER_USER, MAX_OPEN_INVITE_COUNT
from tests.link_factories import create_invite_code, link_athlete, list_links
from tests.support import get_error, run_concurrently


def redeem(adult, code):
    return adult.post("/links", json={"code": code})


def list_open_codes(athlete):
    return [invite["code"] for invite in athlete.get("/invites").json()["invites"]]


def test_invite_has_six_symbols_and_lasts_48_hours(athlete):
    invite = athlete.post("/invites").json()

    assert len(invite["code"]) == 6
    assert set(invite["code"]) <= set(CODE_ALPHABET)
    assert invite["expiresAt"] == "2027-01-15T17:00:00.000Z"


def test_redeem_invite_shows_the_link_to_both_sides(athlete, parent):
    link = redeem(parent, create_invite_code(athlete)).json()

    assert (link["athleteName"], link["adultName"], link["adultRole"]) == ("Maya", "Dana", "parent")
    assert list_links(athlete) == list_links(parent) == [link]


def test_redeem_invite_ignores_case_spaces_and_hyphens(athlete, parent):
    code = create_invite_code(athlete).lower()

    assert redeem(parent, f" {code[:3]}-{code[3:]} ").status_code == 200


def test_redeem_invite_rejects_used_code(athlete, parent):
    code = create_invite_code(athlete)
    redeem(parent, code)

    response = redeem(parent, code)

    assert get_error(response) == (409, "invite_unavailable")
    assert response.json()["message"] == "Code expired or already used"


def test_redeem_invite_rejects_expired_code(athlete, parent, clock):
    code = create_invite_code(athlete)
    clock.advance(hours=48)

    assert get_error(redeem(parent, code)) == (409, "invite_unavailable")


def test_redeem_invite_rejects_cancelled_code(athlete, parent):
    invite = athlete.post("/invites").json()
    athlete.delete(f"/invites/{invite['id']}")

    assert get_error(redeem(parent, invite["code"])) == (409, "invite_unavailable")


def test_one_of_several_parallel_redemptions_succeeds(users, athlete):
    code = create_invite_code(athlete)
    adults = [users.create_parent() for _ in range(4)]

    responses = run_concurrently(*(partial(redeem, adult, code) for adult in adults))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize("path", ["/links", "/invites/preview"])
def test_unknown_codes_count_towards_the_failure_limit(athlete, parent, path):
    for _ in range(FAILURES_PER_USER.max_count):
        assert get_error(parent.post(path, json={"code": "000000"})) == (409, "invite_unavailable")

    assert get_error(redeem(parent, create_invite_code(athlete))) == (429, "rate_limited")


def test_new_invite_keeps_the_earlier_one_open(athlete, clock):
    first_code = create_invite_code(athlete)
    clock.advance(minutes=1)
    second_code = create_invite_code(athlete)

    assert list_open_codes(athlete) == [second_code, first_code]


def test_create_invite_refuses_past_the_open_limit(athlete):
    for _ in range(MAX_OPEN_INVITE_COUNT):
        create_invite_code(athlete)

    assert get_error(athlete.post("/invites")) == (409, "limit_reached")


def test_preview_names_the_athlete_and_keeps_the_code_open(athlete, parent):
    code = create_invite_code(athlete)

    preview = parent.post("/invites/preview", json={"code": code}).json()

    assert preview == {"athleteName": "Maya", "sport": "Soccer", "requiresConsent": False}
    assert list_open_codes(athlete) == [code]


def test_linked_adult_does_not_use_up_another_code(athlete, parent, parent_link):
    code = create_invite_code(athlete)

    assert get_error(redeem(parent, code)) == (409, "already_linked")
    assert list_open_codes(athlete) == [code]


def test_coach_of_rookie_without_parent_is_refused_and_the_code_stays_open(users, coach):
    rookie = users.create_athlete(level="rookie")
    code = create_invite_code(rookie)

    assert get_error(redeem(coach, code)) == (409, "parent_required")
    assert list_open_codes(rookie) == [code]


def test_coach_links_to_rookie_after_a_parent(users, parent, coach):
    rookie = users.create_athlete(level="rookie")
    link_athlete(rookie, parent)

    assert redeem(coach, create_invite_code(rookie)).status_code == 200


def test_pro_cannot_create_an_invite(users):
    assert get_error(users.create_athlete(level="pro").post("/invites")) == (409, "pro_cannot_link")


def test_change_to_pro_voids_open_invites(athlete, parent):
    code = create_invite_code(athlete)
    athlete.patch("/account", json={"level": "pro"})
    athlete.patch("/account", json={"level": "elite"})

    assert get_error(redeem(parent, code)) == (409, "invite_unavailable")


def test_change_to_pro_during_a_redemption_leaves_no_link(users, parent):
    for _ in range(5):
        athlete = users.create_athlete()
        code = create_invite_code(athlete)

        redemption, change = run_concurrently(
            partial(redeem, parent, code), partial(athlete.patch, "/account", json={"level": "pro"})
        )

        assert redemption.status_code in (200, 409)
        assert change.status_code == 200
        assert list_links(athlete) == []
