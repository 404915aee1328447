import re

import pytest

from app.families.sign_in import FAILURES_PER_ADDRESS
from tests.factories import JOURNAL_KEY_ID
from tests.link_factories import add_child, build_child, create_child_code, link_athlete, list_links
from tests.support import get_error

CHILD_EMAIL = "leo@example.com"


@pytest.fixture
def child(parent):
    return add_child(parent)


@pytest.fixture
def add_email(parent, mailer):
    def request_and_confirm_code(child, email=CHILD_EMAIL):
        parent.post(f"/children/{child.id}/email-code", json={"email": email})
        code = re.search(r"\d{6}", mailer.sent[-1].text).group()
        return parent.put(f"/children/{child.id}/email", json={"email": email, "code": code})

    return request_and_confirm_code


def verify_code(client, code):
    return client.post("/auth/verify-child-code", json={"code": code})


def list_children(parent):
    return parent.get("/children").json()["children"]


def unlink(adult):
    return adult.delete(f"/links/{list_links(adult)[0]['id']}")


def hand_over(parent, child, other_parent):
    body = {"code": parent.post(f"/children/{child.id}/invites").json()["code"], "consent": True}
    link_id = other_parent.post("/links", json=body).json()["id"]
    return parent.post(f"/children/{child.id}/hand-over", json={"linkId": link_id})


def test_child_has_a_login_of_their_own_that_can_upload(child):
    account = child.get("/account").json()

    assert (account["role"], account["displayName"], account["email"]) == ("athlete", "Leo", None)
    assert child.save("checkIns")


def test_childs_phone_registers_the_journal_key(child):
    body = {"keyId": JOURNAL_KEY_ID, "previousKeyId": None}

    assert child.put("/account/journal-key", json=body).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"consent": False}, (422, "validation_failed")),
        ({"birthYear": 2008}, (422, "validation_failed")),
        ({"birthYear": 2010, "level": "pro"}, (409, "pro_unavailable")),
    ],
)
def test_refused_child_is_not_created(parent, overrides, expected):
    assert get_error(parent.post("/children", json=build_child(**overrides))) == expected
    assert list_children(parent) == []


def test_retried_request_adds_one_child(parent):
    parent.post("/children", json=build_child())

    response = parent.post("/children", json=build_child())

    assert response.status_code == 200
    assert len(list_children(parent)) == 1


def test_twins_get_an_account_each(parent):
    parent.post("/children", json=build_child(displayName="Leo"))
    parent.post("/children", json=build_child(displayName="Nina"))

    assert len(list_children(parent)) == 2


def test_sign_in_code_works_once(client, parent, child):
    code = create_child_code(parent, child.id)

    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_sign_in_code_expires_after_ten_minutes(client, parent, child, clock):
    code = create_child_code(parent, child.id)
    clock.advance(minutes=10)

    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_new_sign_in_code_voids_the_earlier_one(client, parent, child):
    code = create_child_code(parent, child.id)
    create_child_code(parent, child.id)

    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_removing_the_guardian_voids_their_sign_in_code(client, parent, child):
    code = create_child_code(parent, child.id)
    unlink(child)

    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_wrong_sign_in_codes_count_towards_the_failure_limit(client, parent, child):
    for _ in range(FAILURES_PER_ADDRESS.max_count):
        verify_code(client, "00000000")

    assert get_error(verify_code(client, create_child_code(parent, child.id))) == (
        429,
        "rate_limited",
    )


def test_child_sees_which_phones_are_signed_in(client, parent, child, clock):
    clock.advance(minutes=1)
    verify_code(client, create_child_code(parent, child.id))

    phones = child.get("/auth/sessions").json()["phones"]

    assert [(phone["deviceName"], phone["isCurrent"]) for phone in phones] == [
        (None, False),
        ("Leo's phone", True),
    ]


def test_parent_signs_a_phone_out(parent, child):
    (phone,) = list_children(parent)[0]["account"]["phones"]

    parent.delete(f"/children/{child.id}/sessions/{phone['id']}")

    assert get_error(child.get("/account")) == (401, "unauthenticated")


def test_parent_deletes_the_child_and_then_their_own_account(parent, child):
    parent.delete(f"/children/{child.id}")

    assert get_error(child.get("/account")) == (401, "unauthenticated")
    assert parent.delete("/account").status_code == 204


def test_other_linked_parent_cannot_sign_in_as_the_child(users, child):
    other_parent = users.create_parent()
    link_athlete(child, other_parent)

    assert get_error(other_parent.post(f"/children/{child.id}/sign-in-code")) == (403, "forbidden")


def test_parent_does_not_manage_an_athlete_who_signed_up_alone(athlete, parent, parent_link):
    assert get_error(parent.post(f"/children/{athlete.id}/sign-in-code")) == (403, "forbidden")
    assert get_error(parent.delete(f"/children/{athlete.id}")) == (403, "forbidden")


def test_guardian_cannot_unlink(parent, child):
    assert get_error(unlink(parent)) == (409, "child_depends_on_parent")


def test_guardian_cannot_delete_their_account_and_keeps_other_links(parent, parent_link, child):
    assert get_error(parent.delete("/account")) == (409, "child_depends_on_parent")
    assert len(list_links(parent)) == 2


def test_hand_over_moves_the_guardianship(users, parent, child):
    other_parent = users.create_parent()

    hand_over(parent, child, other_parent)

    assert unlink(parent).status_code == 204
    assert get_error(unlink(other_parent)) == (409, "child_depends_on_parent")


def test_hand_over_voids_the_former_guardians_code(client, users, parent, child):
    code = create_child_code(parent, child.id)

    hand_over(parent, child, users.create_parent())

    assert get_error(verify_code(client, code)) == (401, "invalid_code")


def test_child_cannot_be_handed_to_a_coach(parent, child, coach):
    assert get_error(hand_over(parent, child, coach)) == (404, "not_found")


def test_next_parent_to_link_becomes_guardian_of_a_child_without_one(users, child):
    unlink(child)
    new_parent = users.create_parent()

    link_athlete(child, new_parent)

    assert [family["athleteId"] for family in list_children(new_parent)] == [str(child.id)]


def test_remaining_parent_becomes_guardian_when_the_child_removes_theirs(users, parent, child):
    other_parent = users.create_parent()
    link_athlete(child, other_parent)

    child.delete(f"/links/{list_links(parent)[0]['id']}")

    assert [family["athleteId"] for family in list_children(other_parent)] == [str(child.id)]


def test_added_email_signs_in_to_the_childs_account(users, child, add_email):
    add_email(child)

    assert users.sign_in(CHILD_EMAIL).id == child.id


def test_added_email_lets_the_parent_unlink(parent, child, add_email):
    add_email(child)

    assert unlink(parent).status_code == 204


def test_added_email_ends_control_of_a_teenagers_account(parent, add_email):
    add_email(add_child(parent, birthYear=2011))

    assert list_children(parent) == []


def test_add_email_needs_the_code_sent_to_it(parent, child):
    body = {"email": CHILD_EMAIL, "code": "000000"}

    response = parent.put(f"/children/{child.id}/email", json=body)

    assert get_error(response) == (422, "invalid_email_code")


def test_add_email_refuses_the_address_of_another_account(parent, child, add_email):
    assert get_error(add_email(child, parent.email)) == (409, "email_taken")


def test_add_email_takes_over_an_address_that_never_onboarded(users, child, add_email):
    users.sign_in(CHILD_EMAIL)

    assert add_email(child).json()["account"]["email"] == CHILD_EMAIL


@pytest.mark.parametrize("is_handed_over", [False, True])
def test_removed_guardian_cannot_link_with_their_own_invite(users, parent, child, is_handed_over):
    code = parent.post(f"/children/{child.id}/invites").json()["code"]
    if is_handed_over:
        hand_over(parent, child, users.create_parent())
    child.delete(f"/links/{list_links(parent)[0]['id']}")

    response = parent.post("/links", json={"code": code, "consent": True})

    assert get_error(response) == (409, "invite_unavailable")


def test_sign_in_code_ends_with_the_guardians_control(client, parent, add_email):
    teenager = add_child(parent, birthYear=2011)
    code = create_child_code(parent, teenager.id)

    add_email(teenager)

    assert get_error(verify_code(client, code)) == (401, "invalid_code")
