import pytest

from tests.link_factories import UNDER_13_BIRTH_YEAR, get_detail, link_athlete

pytestmark = pytest.mark.usefixtures("parent_link")


def list_alerts(adult, athlete):
    alerts = get_detail(adult, athlete)["alerts"]
    return [(alert["kind"], alert["date"], alert["missedDayCount"]) for alert in alerts]


def dismiss_alert(adult, athlete):
    adult.post(f"/alerts/{get_detail(adult, athlete)['alert']['id']}/dismiss")


def test_each_linked_adult_gets_an_alert_at_10(athlete, parent, coach, coach_link, run_job_at):
    run_job_at("2027-01-14 10:00")

    for adult in (parent, coach):
        assert list_alerts(adult, athlete) == [("missed1", "2027-01-13", 1)]


def test_no_alert_before_10(athlete, parent, run_job_at):
    run_job_at("2027-01-14 09:59")

    assert list_alerts(parent, athlete) == []


def test_no_alert_after_a_check_in(athlete, parent, run_job_at):
    athlete.save("checkIns")

    run_job_at("2027-01-14 10:00")

    assert list_alerts(parent, athlete) == []


def test_todays_check_in_does_not_hide_a_missed_yesterday(athlete, parent, run_job_at):
    athlete.save("checkIns", date="2027-01-14")

    run_job_at("2027-01-14 10:00")

    assert list_alerts(parent, athlete) == [("missed1", "2027-01-13", 1)]


def test_days_before_onboarding_are_not_missed(users, parent, run_job_at):
    run_job_at("2027-01-14 08:00")
    newcomer = users.create_athlete()
    link_athlete(newcomer, parent)

    run_job_at("2027-01-14 10:00")

    assert list_alerts(parent, newcomer) == []


def test_job_follows_each_athletes_time_zone(users, athlete, parent, run_job_at):
    western_athlete = users.create_athlete(timezone="America/Los_Angeles")
    link_athlete(western_athlete, parent)

    run_job_at("2027-01-14 12:59")

    assert [len(list_alerts(parent, each)) for each in (athlete, western_athlete)] == [1, 0]


def test_job_stays_at_10_when_daylight_saving_time_starts(athlete, parent, run_job_at):
    athlete.save("checkIns", date="2027-03-12")
    run_job_at("2027-03-13 10:00")

    run_job_at("2027-03-14 10:00")

    assert list_alerts(parent, athlete) == [("missed1", "2027-03-13", 1)]


def test_time_zone_change_does_not_repeat_an_alert(athlete, parent, run_job_at):
    run_job_at("2027-01-14 10:00")
    dismiss_alert(parent, athlete)
    athlete.patch("/account", json={"timezone": "America/Los_Angeles"})

    run_job_at("2027-01-14 10:00", "America/Los_Angeles")

    assert list_alerts(parent, athlete) == []


def test_second_missed_day_replaces_the_alert(athlete, parent, run_job_at):
    run_job_at("2027-01-14 10:00")
    run_job_at("2027-01-15 10:00")

    assert list_alerts(parent, athlete) == [("missed2plus", "2027-01-14", 2)]


def test_separate_gaps_keep_separate_alerts(athlete, parent, run_job_at):
    run_job_at("2027-01-14 10:00")
    athlete.save("checkIns", date="2027-01-14")
    run_job_at("2027-01-16 10:00")

    assert [date for _, date, _ in list_alerts(parent, athlete)] == ["2027-01-15", "2027-01-13"]


def test_job_catches_up_after_downtime(athlete, parent, run_job_at):
    run_job_at("2027-01-17 03:00")

    assert list_alerts(parent, athlete) == [("missed2plus", "2027-01-15", 3)]


def test_away_day_raises_no_alert(athlete, parent, run_job_at):
    athlete.save("awayPeriods", startDate="2027-01-14", endDate="2027-01-15")

    run_job_at("2027-01-15 10:00")

    assert list_alerts(parent, athlete) == []


def test_away_days_do_not_count_towards_a_gap(athlete, parent, run_job_at):
    athlete.save("awayPeriods", startDate="2027-01-13", endDate="2027-01-15")

    run_job_at("2027-01-17 10:00")

    assert list_alerts(parent, athlete) == [("missed1", "2027-01-16", 1)]


def test_paused_uploads_raise_no_alert(athlete, parent, run_job_at):
    athlete.patch("/account", json={"birthYear": UNDER_13_BIRTH_YEAR})

    run_job_at("2027-01-14 10:00")

    assert list_alerts(parent, athlete) == []


@pytest.mark.parametrize(
    ("late_dates", "expected"),
    [
        (["2027-01-13"], [("missed1", "2027-01-14", 1)]),
        (["2027-01-14"], [("missed1", "2027-01-13", 1)]),
        (["2027-01-13", "2027-01-14"], []),
        (["2027-01-15"], [("missed2plus", "2027-01-14", 2)]),
    ],
)
def test_late_check_in_revises_the_alert(athlete, parent, run_job_at, late_dates, expected):
    run_job_at("2027-01-15 10:00")

    for date in late_dates:
        athlete.save("checkIns", date=date)

    assert list_alerts(parent, athlete) == expected


def test_late_away_period_withdraws_the_alert(athlete, parent, run_job_at):
    run_job_at("2027-01-14 10:00")

    athlete.save("awayPeriods", startDate="2027-01-13", endDate="2027-01-15")

    assert list_alerts(parent, athlete) == []


def test_dismissal_affects_only_that_adult(athlete, parent, coach, coach_link, run_job_at):
    run_job_at("2027-01-14 10:00")

    dismiss_alert(parent, athlete)

    assert [adult.get("/athletes").json()["alertCount"] for adult in (parent, coach)] == [0, 1]


def test_alert_closes_when_its_day_leaves_the_trend(athlete, parent, run_job_at, clock):
    run_job_at("2027-01-14 10:00")
    clock.advance(days=13)

    detail = get_detail(parent, athlete)

    assert (detail["alert"], detail["alerts"]) == (None, [])


def test_new_alert_reaches_the_adults_open_screen(parent, run_job_at, collect_topics):
    assert collect_topics(parent, lambda: run_job_at("2027-01-14 10:00")) == {"reports"}
