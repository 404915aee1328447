from datetime import datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from dev.databases import DatabaseSetupError, create_database_if_missing
from dev.demo import DEMO_LOGINS, seed_demo_data
from dev.demo.athletes import VARSITY_LOGIN
from dev.demo.club import CLUB_CODE
from dev.demo.family import PARENT_LOGIN
from dev.demo.teams import COACH_LOGIN, MISSED_DAY_COUNTS
from dev.fakes import OffsetClock, create_fake_services
from dev.main import create_dev_app
from tests.factories import SignedInUser, build_athlete_onboarding
from tests.link_factories import add_child, link_athlete
from tests.support import NOW


@pytest.fixture
def dev_client(settings, db):
    with TestClient(create_dev_app(settings, create_fake_services(OffsetClock()))) as client:
        yield client


def seed_demo(dev_client):
    dev_client.portal.call(seed_demo_data, dev_client.app.state.context)


def sign_in(dev_client, email=VARSITY_LOGIN.email):
    body = dev_client.post("/dev/sign-in", json={"email": email}).json()
    return SignedInUser(dev_client, body["account"]["id"], email, body["token"])


def test_every_demo_login_signs_in_with_its_role(dev_client):
    seed_demo(dev_client)

    logins = dev_client.get("/dev/logins").json()

    roles = [sign_in(dev_client, login["email"]).get("/account").json()["role"] for login in logins]
    assert roles == [login.role for login in DEMO_LOGINS]


def test_varsity_demo_has_every_record_type_but_the_journal(dev_client):
    seed_demo(dev_client)

    versions = sign_in(dev_client).get("/sync/state").json()["versions"]

    assert [name for name, version in versions.items() if version == 0] == ["journalEntries"]


def test_seeding_again_changes_no_record(dev_client):
    seed_demo(dev_client)
    athlete = sign_in(dev_client)
    versions = athlete.get("/sync/state").json()["versions"]

    seed_demo(dev_client)

    assert athlete.get("/sync/state").json()["versions"] == versions


def test_demo_billing_expires_purchases_and_redeems(dev_client):
    seed_demo(dev_client)
    athlete = sign_in(dev_client)

    expired = athlete.post("/dev/billing/expire").json()
    receipt = athlete.post("/dev/billing/receipt", json={"planId": "monthly"}).json()
    purchased = athlete.post("/entitlements/store", json=receipt).json()
    redeemed = athlete.post("/entitlements/club", json={"code": CLUB_CODE}).json()

    assert expired["active"] is False
    assert (purchased["planId"], redeemed["source"]) == ("monthly", "club")


def test_clock_can_be_moved_and_reset(dev_client):
    moved = dev_client.put("/dev/clock", json={"now": "2100-05-01T10:00:00Z"}).json()
    reset = dev_client.put("/dev/clock", json={"now": None}).json()

    assert moved["now"].startswith("2100-05-01")
    assert reset["offsetMs"] == 0


def test_mail_is_listed_by_recipient(dev_client):
    for email in ("a@example.com", "b@example.com"):
        dev_client.post("/auth/request-code", json={"email": email})

    mails = dev_client.get("/dev/mail", params={"email": "A@example.com"}).json()

    assert [mail["to"] for mail in mails] == ["a@example.com"]


def test_missing_database_server_names_the_fix_in_one_line(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///fivefold_dev?host={tmp_path}")

    with pytest.raises(DatabaseSetupError, match=r"\AStart PostgreSQL.*DATABASE_URL.*\Z"):
        create_database_if_missing("fivefold_dev")


def test_demo_adults_have_their_athletes_and_alerts(dev_client):
    # Noon in this computer's time zone, which the demo athletes take.
    dev_client.put("/dev/clock", json={"now": datetime(2027, 1, 13, 12).astimezone().isoformat()})
    seed_demo(dev_client)

    rosters = [
        sign_in(dev_client, login.email).get("/athletes").json()
        for login in (PARENT_LOGIN, COACH_LOGIN)
    ]

    assert [(roster["athleteCount"], roster["alertCount"]) for roster in rosters] == [
        (3, 1),
        (40, len(MISSED_DAY_COUNTS)),
    ]


def test_alert_job_runs_again_after_the_clock_moves_back(dev_client, athlete, parent):
    link_athlete(athlete, parent)
    parent.put("/device", json={"token": "phone"})

    for day_count in (5, 1):
        dev_client.put("/dev/clock", json={"now": (NOW + timedelta(day_count)).isoformat()})
        dev_client.post("/dev/jobs/alerts")

    assert len(dev_client.get("/dev/pushes").json()) == 2


def test_seeding_on_a_later_day_extends_only_the_demo_histories(dev_client):
    seed_demo(dev_client)
    parent = sign_in(dev_client, PARENT_LOGIN.email)
    add_child(parent, displayName="Own child")
    later = datetime.now().astimezone() + timedelta(days=40)
    dev_client.put("/dev/clock", json={"now": later.isoformat()})

    seed_demo(dev_client)

    roster = parent.get("/athletes").json()["athletes"]
    is_active = {item["displayName"]: any(item["summary"]["recentScores"]) for item in roster}
    assert is_active == {
        "Maya Torres": True,
        "Leo Torres": True,
        "Nina Torres": True,
        "Own child": False,
    }


def test_scenario_that_a_developer_ruled_out_is_skipped(dev_client):
    body = build_athlete_onboarding(level="pro")
    sign_in(dev_client).post("/account/athlete", json=body)

    seed_demo(dev_client)

    assert {login["role"] for login in dev_client.get("/dev/logins").json()} == {"athlete"}
