import jwt
import pytest

from tests.support import get_error


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not-a-token", "Basic abc"])
def test_malformed_authorization_is_unauthenticated(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


def test_token_signed_with_another_key_is_unauthenticated(athlete):
    claims = jwt.decode(athlete.token, options={"verify_signature": False})
    athlete.token = jwt.encode(claims, "x" * 32, "HS256")

    assert get_error(athlete.get("/account")) == (401, "unauthenticated")


def test_sign_out_revokes_only_that_session(users, athlete):
    other_phone = users.sign_in(athlete.email)

    assert athlete.post("/auth/sign-out").status_code == 204

    assert get_error(athlete.get("/account")) == (401, "unauthenticated")
    assert other_phone.get("/account").status_code == 200


def test_session_does_not_expire(athlete, clock):
    clock.advance(days=4 * 365)

    assert athlete.get("/account").status_code == 200
