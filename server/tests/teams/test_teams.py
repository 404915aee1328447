from uuid import uuid4

import pytest

from app.teams.joining import FAILURES_PER_USER
from tests.link_factories import (
    UNDER_13_BIRTH_YEAR,
    add_member,
    approve_requests,
    create_team,
    get_detail,
    link_athlete,
    list_links,
    request_to_join,
    stop_notes,
)
from tests.support import get_error


@pytest.fixture
def team(coach):
    return create_team(coach)


def post_code(athlete, code, path="/join-requests"):
    return athlete.post(path, json={"code": code})


def get_team(coach):
    return coach.get("/teams").json()["teams"][0]


def list_memberships(athlete):
    return athlete.get("/memberships").json()["memberships"]


def close_season(coach, team):
    return coach.post(f"/teams/{team['id']}/close").json()


def send_team_note(coach, team, note_id=None):
    body = {"id": note_id or str(uuid4()), "body": "Bus leaves at 7"}
    return coach.post(f"/teams/{team['id']}/notes", json=body)


def test_preview_names_the_coach_and_requests_nothing(athlete, team):
    preview = post_code(athlete, team["joinCode"].lower(), "/join-requests/preview").json()

    assert preview == {
        "teamName": "Varsity",
        "coachName": "Coach Lee",
        "notesVisibleToParents": True,
    }
    assert list_memberships(athlete) == []


def test_request_gives_the_coach_no_access(athlete, coach, team):
    request_to_join(team, athlete)

    assert [request["displayName"] for request in get_team(coach)["requests"]] == ["Maya"]
    assert get_error(coach.get(f"/athletes/{athlete.id}")) == (404, "not_found")


def test_repeated_request_returns_the_pending_one(athlete, team):
    assert request_to_join(team, athlete) == request_to_join(team, athlete)


def test_request_reaches_the_coachs_open_screen(athlete, coach, team, collect_topics):
    assert collect_topics(coach, lambda: request_to_join(team, athlete)) == {"teams"}


def test_approval_links_the_athlete_and_puts_them_on_the_team(athlete, coach, team):
    approve_requests(team, coach, request_to_join(team, athlete))

    assert coach.get("/athletes").json()["athletes"][0]["teamIds"] == [team["id"]]
    assert [membership["requestId"] for membership in list_memberships(athlete)] == [None]


def test_one_code_serves_many_athletes(users, coach, team):
    request_ids = [request_to_join(team, users.create_athlete()) for _ in range(3)]

    assert approve_requests(team, coach, *request_ids) == {"approvedCount": 3, "refused": []}
    assert get_team(coach)["memberCount"] == 3


def test_approval_ignores_another_teams_request(users, athlete, coach, team):
    request_id = request_to_join(create_team(users.create_coach()), athlete)

    assert approve_requests(team, coach, request_id)["approvedCount"] == 0


def test_refused_approval_does_not_block_the_others(users, athlete, coach, team):
    rookie = users.create_athlete()
    request_ids = [request_to_join(team, each) for each in (rookie, athlete)]
    rookie.patch("/account", json={"level": "rookie"})

    result = approve_requests(team, coach, *request_ids)

    assert result["approvedCount"] == 1
    assert [refusal["error"]["code"] for refusal in result["refused"]] == ["parent_required"]


@pytest.mark.parametrize("side", ["athlete", "coach"])
def test_either_side_deletes_a_request(request, athlete, coach, team, side):
    request.getfixturevalue(side).delete(f"/join-requests/{request_to_join(team, athlete)}")

    assert get_team(coach)["requests"] == []


@pytest.mark.parametrize(
    ("profile", "expected_code"),
    [
        ({"level": "rookie"}, "parent_required"),
        ({"birthYear": UNDER_13_BIRTH_YEAR}, "parent_required"),
        ({"level": "pro"}, "pro_cannot_link"),
    ],
)
def test_linking_rules_hold_for_teams(users, team, profile, expected_code):
    response = post_code(users.create_athlete(**profile), team["joinCode"])

    assert get_error(response) == (409, expected_code)


def test_change_to_pro_withdraws_requests(athlete, coach, team):
    request_to_join(team, athlete)

    athlete.patch("/account", json={"level": "pro"})

    assert get_team(coach)["requests"] == []


def test_removing_a_coach_withdraws_requests_to_their_teams(athlete, coach, coach_link, team):
    request_to_join(team, athlete)

    athlete.delete(f"/links/{coach_link['id']}")

    assert get_team(coach)["requests"] == []


def test_rotation_replaces_the_code(athlete, coach, team):
    rotated = coach.post(f"/teams/{team['id']}/rotate-code").json()

    assert get_error(post_code(athlete, team["joinCode"])) == (404, "invalid_team_code")
    assert post_code(athlete, rotated["joinCode"]).status_code == 200


def test_wrong_codes_count_towards_the_failure_limit(athlete, team):
    for _ in range(FAILURES_PER_USER.max_count):
        post_code(athlete, "00000000")

    assert get_error(post_code(athlete, team["joinCode"])) == (429, "rate_limited")


def test_members_see_a_new_team_name(athlete, coach, team):
    add_member(team, athlete, coach)

    coach.patch(f"/teams/{team['id']}", json={"name": "Hawks"})

    assert list_memberships(athlete)[0]["teamName"] == "Hawks"


def test_team_note_reaches_each_member_once_despite_a_retry(users, coach, team):
    members = [users.create_athlete() for _ in range(2)]
    outsider = users.create_athlete()
    link_athlete(outsider, coach)
    for member in members:
        add_member(team, member, coach)
    note_id = str(uuid4())

    for _ in range(2):
        send_team_note(coach, team, note_id)

    assert [each.get("/notes").json()["unreadCount"] for each in (*members, outsider)] == [1, 1, 0]


def test_team_note_skips_a_member_whose_parent_stopped_notes(
    users, athlete, parent, parent_link, coach, team
):
    add_member(team, users.create_athlete(), coach)
    stop_notes(parent, athlete, add_member(team, athlete, coach))

    assert send_team_note(coach, team).json() == {"sentCount": 1, "stoppedCount": 1}
    assert athlete.get("/notes").json()["notes"] == []


def test_uncovered_coach_cannot_send_a_team_note(athlete, coach, team, clock):
    add_member(team, athlete, coach)
    clock.advance(days=7)

    assert get_error(send_team_note(coach, team)) == (403, "entitlement_required")


def test_closing_a_season_removes_the_team_and_its_links(athlete, coach, team):
    add_member(team, athlete, coach)

    assert close_season(coach, team) == {"removedLinkCount": 1, "keptLinkCount": 0}
    assert list_links(athlete) == coach.get("/teams").json()["teams"] == []


def test_closing_a_season_keeps_a_link_that_another_team_needs(athlete, coach, team):
    other_team = create_team(coach, "Futsal")
    for each in (team, other_team):
        add_member(each, athlete, coach)

    close_season(coach, team)

    assert get_detail(coach, athlete)["teamIds"] == [other_team["id"]]


def test_closing_a_season_keeps_a_link_made_by_invite(athlete, coach, coach_link, team):
    add_member(team, athlete, coach)

    assert close_season(coach, team) == {"removedLinkCount": 0, "keptLinkCount": 1}


def test_invite_redeemed_after_joining_outlasts_the_season(athlete, coach, team):
    add_member(team, athlete, coach)
    link = link_athlete(athlete, coach)

    close_season(coach, team)

    assert list_links(athlete) == [link]


@pytest.mark.parametrize("side", ["athlete", "coach"])
def test_leaving_the_last_team_ends_the_link(request, athlete, coach, team, side):
    add_member(team, athlete, coach)

    request.getfixturevalue(side).delete(f"/teams/{team['id']}/members/{athlete.id}")

    assert list_links(athlete) == []


def test_unlinking_leaves_the_team(athlete, coach, team):
    athlete.delete(f"/links/{add_member(team, athlete, coach)}")

    assert get_team(coach)["memberCount"] == 0
