import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from app.events.service import Topic, publish


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def assert_no_pending_event(socket, user, run_in_transaction):
    """Events arrive in commit order, so a marker that arrives first proves there was no other."""
    run_in_transaction(publish, topic=Topic.TEAMS, user_ids=[user.id])
    assert socket.receive_json() == {"topic": "teams"}


def test_upload_notifies_the_athletes_other_phone(users, athlete):
    with users.sign_in(athlete.email).open_events() as socket:
        athlete.save("goals")

        assert socket.receive_json() == {"topic": "records"}


def test_profile_change_publishes_account(athlete):
    with athlete.open_events() as socket:
        athlete.patch("/account", json={"sport": "Golf"})

        assert socket.receive_json() == {"topic": "account"}


def test_event_does_not_reach_another_user(users, athlete, run_in_transaction):
    stranger = users.create_athlete()
    with stranger.open_events() as socket:
        athlete.save("checkIns")

        assert_no_pending_event(socket, stranger, run_in_transaction)


def test_losing_write_publishes_nothing(athlete, run_in_transaction):
    athlete.save("checkIns", updated_at=2)
    with athlete.open_events() as socket:
        athlete.save("checkIns", updated_at=1)

        assert_no_pending_event(socket, athlete, run_in_transaction)


def test_rolled_back_transaction_publishes_nothing(athlete, run_in_transaction):
    async def publish_and_fail(db):
        await publish(db, Topic.NOTES, [athlete.id])
        raise RuntimeError

    with athlete.open_events() as socket:
        with pytest.raises(RuntimeError):
            run_in_transaction(publish_and_fail)

        assert_no_pending_event(socket, athlete, run_in_transaction)


@pytest.mark.parametrize("message", ['{"token": "wrong"}', '{"token": 1}', "{}", "not JSON"])
def test_invalid_handshake_closes_with_4401(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_silent_socket_is_closed_without_signing_the_phone_out(client, monkeypatch):
    monkeypatch.setattr("app.events.router.HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 1013


def test_idle_socket_receives_heartbeats(client, athlete, monkeypatch):
    monkeypatch.setattr("app.events.router.HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": athlete.token})

        assert {"topic": "heartbeat"} in [socket.receive_json(), socket.receive_json()]


def test_sign_out_closes_only_that_sessions_socket(users, athlete, run_in_transaction):
    other_phone = users.sign_in(athlete.email)
    with athlete.open_events() as socket, other_phone.open_events() as other_socket:
        athlete.post("/auth/sign-out")

        assert receive_close_code(socket) == 4401
        assert other_socket.receive_json() == {"topic": "account"}


def test_account_deletion_closes_every_socket(users, athlete):
    with users.sign_in(athlete.email).open_events() as socket:
        athlete.delete("/account")

        assert receive_close_code(socket) == 4401


def test_events_resume_after_the_listener_loses_its_connection(athlete, db):
    with athlete.open_events() as socket:
        db.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )
        assert receive_close_code(socket) == 1013

    with athlete.open_events() as socket:
        athlete.save("goals")
        assert socket.receive_json() == {"topic": "records"}
