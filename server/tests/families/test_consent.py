from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from app.families.jobs import lift_age_restrictions
from app.families.models import Consent
from tests.factories import build_athlete_onboarding
from tests.link_factories import (
    ADULT_BIRTH_YEAR,
    UNDER_13_BIRTH_YEAR,
    create_invite_code,
    link_athlete,
    list_links,
)
from tests.record_factories import build_write
from tests.support import NOW, get_error


@pytest.fixture
def child(users):
    return users.create_athlete(birthYear=UNDER_13_BIRTH_YEAR)


def is_paused(athlete):
    return athlete.get("/account").json()["uploadsPaused"]


def get_family(parent, athlete):
    return parent.get(f"/athletes/{athlete.id}/family").json()


@pytest.mark.parametrize(
    ("birth_year", "has_had_birthday", "expected"),
    [
        (2015, True, True),
        (2014, False, True),
        (2014, None, True),
        (2014, True, False),
        (2013, False, False),
    ],
)
def test_onboarding_pauses_uploads_under_13(users, birth_year, has_had_birthday, expected):
    athlete = users.create_athlete(birthYear=birth_year, hasHadBirthday=has_had_birthday)

    assert is_paused(athlete) == expected


def test_paused_athlete_cannot_upload(child):
    response = child.put("/records/checkIns", json={"records": [build_write("checkIns")]})

    assert get_error(response) == (403, "consent_required")


def test_preview_tells_a_parent_that_consent_is_required(child, parent):
    body = {"code": create_invite_code(child)}

    assert parent.post("/invites/preview", json=body).json()["requiresConsent"]


def test_redemption_without_consent_leaves_the_code_open(child, parent):
    response = parent.post("/links", json={"code": create_invite_code(child)})

    assert get_error(response) == (403, "consent_required")
    assert len(child.get("/invites").json()["invites"]) == 1


def test_consent_resumes_uploads_on_the_open_phone(child, parent, collect_topics):
    assert "account" in collect_topics(child, lambda: link_athlete(child, parent))
    assert child.save("checkIns")


def test_consent_stays_on_record_after_unlinking(child, parent, db):
    child.delete(f"/links/{link_athlete(child, parent)['id']}")

    consent = db.scalars(select(Consent)).one()

    assert (consent.parent_id, consent.given_at, consent.link_id) == (parent.id, NOW, None)


def test_only_removing_the_last_parent_pauses_uploads(users, child):
    links = [link_athlete(child, users.create_parent()) for _ in range(2)]

    child.delete(f"/links/{links[0]['id']}")
    assert not is_paused(child)
    child.delete(f"/links/{links[1]['id']}")
    assert is_paused(child)


def test_deleting_the_last_parents_account_pauses_uploads(child, parent):
    link_athlete(child, parent)

    parent.delete("/account")

    assert is_paused(child)


def test_coach_cannot_link_before_a_parent(child, coach):
    response = coach.post("/links", json={"code": create_invite_code(child), "consent": True})

    assert get_error(response) == (409, "parent_required")


@pytest.mark.parametrize(
    ("now", "expected"),
    [(datetime(2030, 12, 31, 23, tzinfo=UTC), True), (datetime(2031, 1, 2, tzinfo=UTC), False)],
)
def test_pause_ends_after_the_year_of_the_13th_birthday(child, clock, run_job, now, expected):
    clock.set_now(now)

    run_job(lift_age_restrictions)

    account = child.get("/account").json()
    assert account["uploadsPaused"] == account["profile"]["isUnder13"] == expected


def test_child_cannot_make_themselves_older(child):
    response = child.patch("/account", json={"birthYear": 2010})

    assert get_error(response) == (403, "birth_year_locked")


def test_child_cannot_change_the_birthday_answer(users):
    child = users.create_athlete(birthYear=2014, hasHadBirthday=False)

    child.patch("/account", json={"birthYear": 2014, "hasHadBirthday": True})

    assert is_paused(child)


def test_parent_confirms_the_13th_birthday(users, parent):
    child = users.create_athlete(birthYear=2014, hasHadBirthday=False)
    link_athlete(child, parent)

    parent.put(f"/athletes/{child.id}/age", json={"birthYear": 2014, "hasHadBirthday": True})

    assert not child.get("/account").json()["profile"]["isUnder13"]


def test_parent_cannot_change_a_teenagers_age(athlete, parent, parent_link):
    response = parent.put(f"/athletes/{athlete.id}/age", json={"birthYear": UNDER_13_BIRTH_YEAR})

    assert get_error(response) == (403, "forbidden")


def test_linked_parent_consents_after_a_correction_to_under_13(athlete, parent, parent_link):
    athlete.patch("/account", json={"birthYear": UNDER_13_BIRTH_YEAR})
    assert is_paused(athlete)
    assert get_family(parent, athlete)["needsConsent"]

    parent.post(f"/athletes/{athlete.id}/consent")

    assert not is_paused(athlete)


def test_child_cannot_onboard_as_pro(users):
    body = build_athlete_onboarding(birthYear=UNDER_13_BIRTH_YEAR, level="pro")

    assert get_error(users.sign_in().post("/account/athlete", json=body)) == (
        409,
        "pro_unavailable",
    )


def test_child_cannot_change_to_pro(child):
    assert get_error(child.patch("/account", json={"level": "pro"})) == (409, "pro_unavailable")


def test_parent_sees_and_removes_a_childs_coach(child, parent, coach):
    link_athlete(child, parent)
    link_athlete(child, coach)
    (adult,) = get_family(parent, child)["adults"]
    assert (adult["displayName"], adult["canRemove"]) == ("Coach Lee", True)

    parent.delete(f"/links/{adult['linkId']}")

    assert list_links(coach) == []


def test_parent_cannot_remove_a_teenagers_coach(parent, parent_link, coach_link):
    assert get_error(parent.delete(f"/links/{coach_link['id']}")) == (403, "forbidden")


def test_no_adult_can_remove_a_parent(users, child, parent, coach):
    other_parent = users.create_parent()
    link = link_athlete(child, parent)

    for adult in (other_parent, coach):
        link_athlete(child, adult)
        assert get_error(adult.delete(f"/links/{link['id']}")) == (403, "forbidden")


def test_parent_does_not_see_an_adult_athletes_coaches(users, parent, coach):
    athlete = users.create_athlete(birthYear=ADULT_BIRTH_YEAR)
    link_athlete(athlete, parent)
    link_athlete(athlete, coach)

    assert get_family(parent, athlete)["adults"] == []


def test_minor_with_a_parent_cannot_become_an_adult(athlete, parent_link):
    response = athlete.patch("/account", json={"birthYear": ADULT_BIRTH_YEAR})

    assert get_error(response) == (403, "birth_year_locked")


def test_minor_with_a_parent_corrects_the_year_to_another_minors(athlete, parent_link):
    assert athlete.patch("/account", json={"birthYear": 2009}).status_code == 200


def test_teenager_without_a_parent_corrects_the_year_to_an_adults(athlete, coach_link):
    assert athlete.patch("/account", json={"birthYear": ADULT_BIRTH_YEAR}).status_code == 200


def test_end_of_the_under_13_rules_reaches_the_parent(
    child, parent, clock, run_job, collect_topics
):
    link_athlete(child, parent)
    clock.set_now(datetime(2031, 1, 2, tzinfo=UTC))

    assert collect_topics(parent, lambda: run_job(lift_age_restrictions)) == {"links", "reports"}
