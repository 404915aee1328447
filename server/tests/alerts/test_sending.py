import pytest

from app.alerts import evaluation, jobs
from tests.link_factories import get_detail, link_athlete

ALERT_TIME = "2027-01-14 10:00"
TOKEN = "parent-phone"


@pytest.fixture(autouse=True)
def register_parent_phone(parent, parent_link):
    assert parent.put("/device", json={"token": TOKEN}).status_code == 204


def test_alert_is_pushed_and_emailed_once(athlete, parent, run_job_at, push_sender, mailer):
    run_job_at(ALERT_TIME)
    run_job_at("2027-01-14 10:01")

    (push,), (mail,) = push_sender.sent, mailer.sent
    assert (push.token, push.title) == (TOKEN, "No check-in from Maya")
    assert push.data["athleteId"] == str(athlete.id)
    assert mail.to == parent.email
    assert "Maya: No check-in on Wednesday, January 13" in mail.text


def test_replacing_alert_is_pushed_too(run_job_at, push_sender):
    run_job_at(ALERT_TIME)
    run_job_at("2027-01-15 10:00")

    assert push_sender.sent[1].body.startswith("No check-in for 2 days")


def test_alerts_of_several_batches_make_one_push(
    users, parent, run_job_at, push_sender, monkeypatch
):
    monkeypatch.setattr(evaluation, "BATCH_SIZE", 2)
    monkeypatch.setattr(jobs, "ADULT_BATCH_SIZE", 1)
    for name in ("Ana", "Bea", "Cat", "Dee"):
        link_athlete(users.create_athlete(displayName=name), parent)

    run_job_at(ALERT_TIME)

    assert [(push.title, push.body) for push in push_sender.sent] == [
        ("No check-in from 5 athletes", "Ana, Bea, Cat and 2 more")
    ]


def test_sending_waits_while_athletes_are_still_due(
    users, parent, clock, run_in_transaction, run_job, push_sender, monkeypatch
):
    monkeypatch.setattr(evaluation, "BATCH_SIZE", 1)
    link_athlete(users.create_athlete(), parent)
    clock.advance(days=1)
    run_in_transaction(evaluation.evaluate_batch, now=clock.get_now())

    run_job(jobs.send_alerts)

    assert push_sender.sent == []


def test_muted_athletes_alert_is_listed_but_not_sent(
    athlete, parent, parent_link, run_job_at, push_sender, mailer
):
    parent.patch(f"/links/{parent_link['id']}", json={"muted": True})

    run_job_at(ALERT_TIME)

    assert get_detail(parent, athlete)["alert"]
    assert push_sender.sent == mailer.sent == []


def test_adult_turns_off_alert_emails(parent, run_job_at, push_sender, mailer):
    parent.patch("/account", json={"alertEmailsEnabled": False})

    run_job_at(ALERT_TIME)

    assert (len(push_sender.sent), len(mailer.sent)) == (1, 0)


def test_failed_push_leaves_the_alert_and_the_email(
    athlete, parent, run_job_at, push_sender, mailer
):
    push_sender.is_failing = True

    run_job_at(ALERT_TIME)

    assert get_detail(parent, athlete)["alert"]
    assert len(mailer.sent) == 1


def test_unlinked_adult_is_sent_nothing(parent, parent_link, run_job_at, push_sender, mailer):
    parent.delete(f"/links/{parent_link['id']}")

    run_job_at(ALERT_TIME)

    assert push_sender.sent == mailer.sent == []


def test_name_with_a_line_break_stays_on_the_subject_line(athlete, run_job_at, mailer):
    athlete.patch("/account", json={"displayName": "Maya\r\nBcc: x@example.com"})

    run_job_at(ALERT_TIME)

    assert mailer.sent[0].subject == "No check-in from Maya Bcc: x@example.com"


def test_every_phone_of_the_adult_is_pushed(users, parent, run_job_at, push_sender):
    users.sign_in(parent.email).put("/device", json={"token": "tablet"})

    run_job_at(ALERT_TIME)

    assert sorted(push.token for push in push_sender.sent) == [TOKEN, "tablet"]


def test_new_token_replaces_the_sessions_old_one(parent, run_job_at, push_sender):
    parent.put("/device", json={"token": "renewed"})

    run_job_at(ALERT_TIME)

    assert [push.token for push in push_sender.sent] == ["renewed"]


def test_signed_out_phone_is_not_pushed(parent, run_job_at, push_sender):
    parent.post("/auth/sign-out")

    run_job_at(ALERT_TIME)

    assert push_sender.sent == []


def test_token_moves_to_the_account_that_registers_it(coach, run_job_at, push_sender):
    coach.put("/device", json={"token": TOKEN})

    run_job_at(ALERT_TIME)

    assert push_sender.sent == []
