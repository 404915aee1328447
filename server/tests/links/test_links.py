import pytest

from app.links.jobs import send_notice_mails
from tests.link_factories import ADULT_BIRTH_YEAR, link_athlete, list_links
from tests.support import get_error


def list_notices(user):
    notices = user.get("/notices").json()["notices"]
    return [(notice["kind"], notice["personName"]) for notice in notices]


@pytest.mark.parametrize("side", ["athlete", "parent"])
def test_either_side_ends_access_by_unlinking(request, athlete, parent, parent_link, side):
    response = request.getfixturevalue(side).delete(f"/links/{parent_link['id']}")

    assert response.status_code == 204
    assert get_error(parent.get(f"/athletes/{athlete.id}")) == (404, "not_found")


def test_change_to_pro_removes_every_link(athlete, parent_link, coach_link):
    athlete.patch("/account", json={"level": "pro"})

    assert list_links(athlete) == []


def test_other_level_changes_keep_links(athlete, parent_link):
    athlete.patch("/account", json={"level": "rookie"})

    assert list_links(athlete) == [parent_link]


def test_only_the_adult_sees_a_mute(athlete, parent, parent_link):
    parent.patch(f"/links/{parent_link['id']}", json={"muted": True})

    assert [list_links(user)[0]["muted"] for user in (parent, athlete)] == [True, False]


def test_athlete_is_told_of_a_new_link(athlete, coach_link):
    assert list_notices(athlete) == [("link_added", "Coach Lee")]


def test_acknowledged_notice_is_no_longer_listed(athlete, coach_link):
    (notice,) = athlete.get("/notices").json()["notices"]

    athlete.delete(f"/notices/{notice['id']}")

    assert list_notices(athlete) == []


def test_parent_is_told_when_a_minor_removes_them(athlete, parent, parent_link):
    athlete.delete(f"/links/{parent_link['id']}")

    assert list_notices(parent) == [("link_removed", "Maya")]


def test_parent_is_told_when_a_minor_changes_to_pro(athlete, parent, parent_link):
    athlete.patch("/account", json={"level": "pro"})

    assert list_notices(parent) == [("link_removed", "Maya")]


def test_parent_is_told_without_a_name_when_a_minor_deletes_the_account(
    athlete, parent, parent_link
):
    athlete.delete("/account")

    assert list_notices(parent) == [("link_removed", None)]


def test_removed_parent_gets_one_email(athlete, parent, parent_link, run_job, mailer):
    athlete.delete(f"/links/{parent_link['id']}")

    run_job(send_notice_mails)
    run_job(send_notice_mails)

    assert [mail.to for mail in mailer.sent] == [parent.email]


def test_parent_is_not_told_of_their_own_unlinking(parent, parent_link):
    parent.delete(f"/links/{parent_link['id']}")

    assert list_notices(parent) == []


def test_parent_is_not_told_when_an_adult_athlete_removes_them(users, parent):
    athlete = users.create_athlete(birthYear=ADULT_BIRTH_YEAR)

    athlete.delete(f"/links/{link_athlete(athlete, parent)['id']}")

    assert list_notices(parent) == []


def test_new_link_reaches_the_athletes_open_screen(athlete, parent, collect_topics):
    code = athlete.post("/invites").json()["code"]

    assert "links" in collect_topics(athlete, lambda: parent.post("/links", json={"code": code}))


def test_unlinking_refreshes_the_adults_roster_and_coverage(
    athlete, parent, parent_link, collect_topics
):
    topics = collect_topics(parent, lambda: athlete.delete(f"/links/{parent_link['id']}"))

    assert topics >= {"links", "reports", "entitlement"}


def test_athlete_is_told_of_an_adult_who_linked_and_left(athlete, coach, coach_link):
    coach.delete(f"/links/{coach_link['id']}")

    assert list_notices(athlete) == [("link_added", "Coach Lee")]


def test_removing_an_adult_clears_the_athletes_notice(athlete, coach_link):
    athlete.delete(f"/links/{coach_link['id']}")

    assert list_notices(athlete) == []


def test_deleting_an_adult_leaves_no_nameless_notice(athlete, coach, coach_link):
    coach.delete("/account")

    assert list_notices(athlete) == []


def test_linking_again_clears_the_parents_removal_notice(athlete, parent, parent_link):
    athlete.delete(f"/links/{parent_link['id']}")

    link_athlete(athlete, parent)

    assert list_notices(parent) == []
