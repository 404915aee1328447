from datetime import timedelta

import pytest

from app.services import VerifiedPurchase
from dev.fakes import create_fake_receipt
from tests.link_factories import link_athlete, send_note
from tests.support import NOW, get_error


@pytest.fixture
def subscriber(users):
    return users.create_athlete()


@pytest.fixture
def coach(users, athlete, subscriber, clock):
    """Linked to `athlete` and `subscriber`, whose trials have both ended."""
    coach = users.create_coach()
    link_athlete(athlete, coach)
    link_athlete(subscriber, coach)
    clock.advance(days=8)
    return coach


def subscribe(athlete):
    receipt = create_fake_receipt(VerifiedPurchase("1", "annual", NOW + timedelta(days=365)))
    assert athlete.post("/entitlements/store", json={"receipt": receipt}).status_code == 200


def test_uncovered_adult_cannot_send_a_note(coach, athlete):
    assert get_error(send_note(coach, athlete)) == (403, "entitlement_required")


def test_uncovered_adult_still_sees_the_athlete(coach, athlete):
    assert coach.get(f"/athletes/{athlete.id}").status_code == 200


def test_one_entitled_athlete_covers_the_whole_roster(coach, athlete, subscriber):
    subscribe(subscriber)

    assert send_note(coach, athlete).is_success


def test_coverage_does_not_reveal_the_athletes_plan(coach, subscriber):
    subscribe(subscriber)

    body = coach.get("/entitlements").json()

    assert (body["active"], body["planId"]) == (True, None)


def test_coverage_does_not_pass_to_other_athletes(coach, athlete, subscriber):
    subscribe(subscriber)

    assert athlete.get("/entitlements").json()["active"] is False


def test_coverage_ends_with_the_link(coach, subscriber):
    subscribe(subscriber)

    subscriber.delete("/account")

    assert coach.get("/entitlements").json()["active"] is False


def test_purchase_notifies_linked_adults(coach, subscriber):
    with coach.open_events() as socket:
        subscribe(subscriber)

        assert socket.receive_json() == {"topic": "entitlement"}
