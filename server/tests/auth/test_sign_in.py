import re

import pytest
from sqlalchemy import func, select

from app.auth.models import SignInCode
from app.auth.service import SENDS_PER_ADDRESS, SENDS_PER_EMAIL
from app.rate_limits.models import RateLimitCounter
from app.retention import delete_expired_rows
from tests.support import get_error, run_concurrently

EMAIL = "maya@example.com"
WRONG_CODE = "wrong"


@pytest.fixture
def post_request(client):
    return lambda email=EMAIL: client.post("/auth/request-code", json={"email": email})


@pytest.fixture
def request_code(post_request, mailer):
    def request_and_read_code(email=EMAIL):
        assert post_request(email).status_code == 204
        return re.search(r"\b\d{6}\b", mailer.sent[-1].text).group()

    return request_and_read_code


@pytest.fixture
def verify(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def test_verify_returns_a_working_token(client, request_code, verify):
    body = verify(request_code()).json()

    response = client.get("/account", headers={"Authorization": f"Bearer {body['token']}"})

    assert response.json() == body["account"]
    assert (body["account"]["email"], body["account"]["role"]) == (EMAIL, None)


def test_email_is_trimmed_and_case_insensitive(users, request_code, verify):
    user = users.sign_in(EMAIL)

    response = verify(request_code(" Maya@Example.com "), email="MAYA@example.COM")

    assert response.json()["account"]["id"] == str(user.id)


@pytest.mark.parametrize("separator", [" ", "-", " - ", "\u2013", "\u00a0"])
def test_code_ignores_spaces_and_hyphens(request_code, verify, separator):
    code = request_code()

    assert verify(f" {code[:3]}{separator}{code[3:]} ").status_code == 200


def test_code_is_single_use(request_code, verify):
    code = request_code()

    responses = run_concurrently(*[lambda: verify(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(
    request_code, verify, clock, elapsed_seconds, expected_status
):
    code = request_code()
    clock.advance(seconds=elapsed_seconds)

    assert verify(code).status_code == expected_status


def test_resend_voids_the_earlier_code(request_code, verify, monkeypatch):
    codes = iter(["111111", "222222"])
    monkeypatch.setattr("app.auth.service.generate_code", lambda *_: next(codes))
    first_code, second_code = request_code(), request_code()

    assert get_error(verify(first_code)) == (401, "invalid_code")
    assert verify(second_code).status_code == 200


def test_code_works_only_for_its_email(request_code, verify):
    assert get_error(verify(request_code(), email="leo@example.com")) == (401, "invalid_code")


def test_stored_hash_is_not_the_code(request_code, db):
    code = request_code()

    code_hash = db.scalar(select(SignInCode.code_hash))

    assert code_hash != code
    assert re.fullmatch(r"[0-9a-f]{64}", code_hash)


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_failures_void_the_code(request_code, verify, failure_count, expected_status):
    code = request_code()
    run_concurrently(*[lambda: verify(WRONG_CODE)] * failure_count)

    assert verify(code).status_code == expected_status


def test_twenty_failures_across_resends_block_the_email_for_a_day(request_code, verify, clock):
    for _ in range(5):
        request_code()
        assert {verify(WRONG_CODE).status_code for _ in range(4)} == {401}

    clock.advance(hours=23)
    assert get_error(verify(request_code())) == (429, "rate_limited")
    clock.advance(hours=1)
    assert verify(request_code()).status_code == 200


def test_successful_sign_ins_do_not_count_as_failures(request_code, verify, clock):
    for _ in range(21):
        clock.advance(minutes=30)
        assert verify(request_code()).status_code == 200


def test_sending_is_limited_per_email(post_request, request_code):
    for _ in range(SENDS_PER_EMAIL.max_count):
        request_code()

    assert get_error(post_request()) == (429, "rate_limited")
    assert post_request("leo@example.com").status_code == 204


def test_sending_is_limited_per_address(post_request):
    statuses = [
        post_request(f"player{index}@example.com").status_code
        for index in range(SENDS_PER_ADDRESS.max_count + 1)
    ]

    assert statuses == [204] * SENDS_PER_ADDRESS.max_count + [429]


def test_team_of_forty_signs_in_at_once_from_one_address(post_request):
    emails = [f"player{index}@example.com" for index in range(40)]

    responses = run_concurrently(*[lambda email=email: post_request(email) for email in emails])

    assert {response.status_code for response in responses} == {204}


def test_known_and_unknown_emails_get_the_same_answers(users, post_request, verify):
    users.sign_in(EMAIL)

    def collect_answers(email):
        responses = [post_request(email), verify(WRONG_CODE, email)]
        return [(response.status_code, response.content) for response in responses]

    assert collect_answers(EMAIL) == collect_answers("unknown@example.com")


def test_mail_failure_is_reported(post_request, mailer):
    mailer.is_failing = True

    assert get_error(post_request()) == (503, "mail_failed")


def test_cleanup_job_deletes_only_expired_rows(client, context, clock, db, request_code):
    request_code("old@example.com")
    clock.advance(hours=2)
    request_code()

    client.portal.call(delete_expired_rows, context)

    assert list(db.scalars(select(SignInCode.email))) == [EMAIL]
    assert db.scalar(select(func.count()).select_from(RateLimitCounter)) == 2


@pytest.mark.parametrize("local_part", ["=?utf-8?q?leo?=", "=?utf-8?q?a=0D=0Ab?=", "İ" * 100])
def test_address_that_mail_would_not_reach_is_refused(post_request, local_part):
    assert get_error(post_request(f"{local_part}@example.com")) == (422, "validation_failed")
