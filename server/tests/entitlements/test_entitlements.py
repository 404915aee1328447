from datetime import timedelta

import pytest

from app.services import VerifiedPurchase
from dev.fakes import create_fake_receipt
from tests.support import NOW, get_error


def submit_purchase(athlete, *, days, plan_id="monthly"):
    receipt = create_fake_receipt(VerifiedPurchase("purchase-1", plan_id, NOW + timedelta(days)))
    return athlete.post("/entitlements/store", json={"receipt": receipt})


def test_trial_starts_at_onboarding(athlete):
    assert athlete.get("/entitlements").json() == {
        "source": "trial",
        "active": True,
        "expiresAt": "2027-01-20T17:00:00.000Z",
        "clubName": None,
        "planId": None,
    }


@pytest.mark.parametrize(("offset_seconds", "expected_active"), [(-1, True), (0, False)])
def test_trial_ends_after_seven_days(athlete, clock, offset_seconds, expected_active):
    clock.advance(days=7, seconds=offset_seconds)

    assert athlete.get("/entitlements").json()["active"] is expected_active


def test_signing_in_again_does_not_restart_the_trial(users, athlete, clock):
    clock.advance(days=8)

    assert users.sign_in(athlete.email).get("/entitlements").json()["active"] is False


def test_plans_take_their_prices_from_settings(athlete, settings):
    plans = athlete.get("/entitlements/plans").json()["plans"]

    assert {plan["id"]: plan["priceCents"] for plan in plans} == {
        "monthly": settings.monthly_price_cents,
        "annual": settings.annual_price_cents,
    }


def test_verified_purchase_activates_a_store_entitlement(athlete, clock):
    clock.advance(days=8)

    body = submit_purchase(athlete, days=30).json()

    assert (body["source"], body["active"], body["planId"]) == ("store", True, "monthly")


def test_renewed_purchase_updates_its_plan_and_expiry(athlete):
    submit_purchase(athlete, days=30)

    body = submit_purchase(athlete, days=365, plan_id="annual").json()

    assert (body["planId"], body["expiresAt"]) == ("annual", "2028-01-13T17:00:00.000Z")


def test_lapsed_purchase_does_not_cut_the_trial_short(athlete):
    body = submit_purchase(athlete, days=-1).json()

    assert (body["source"], body["active"]) == ("trial", True)


def test_purchase_binds_to_one_account(users, athlete):
    other_athlete = users.create_athlete()
    submit_purchase(athlete, days=30)

    response = submit_purchase(other_athlete, days=30)

    assert get_error(response) == (409, "receipt_already_used")
    assert other_athlete.get("/entitlements").json()["source"] == "trial"


def test_purchase_notifies_the_athletes_phones(athlete):
    with athlete.open_events() as socket:
        submit_purchase(athlete, days=30)

        assert socket.receive_json() == {"topic": "entitlement"}


def test_unlinked_adult_has_no_entitlement(users):
    body = users.create_parent().get("/entitlements").json()

    assert (body["source"], body["active"]) == (None, False)
