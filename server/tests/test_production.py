import logging
import re
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from app.logs import RedactingFormatter
from app.main import create_app
from app.production import create_production_app
from app.services import VerifiedPurchase
from dev.fakes import create_fake_receipt
from tests.record_factories import build_write
from tests.support import NOW, get_error


@pytest.fixture
def environment(monkeypatch, settings, smtp_listener):
    variables = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_listener.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "hello@example.com",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    # It would remove pytest's own log handlers.
    monkeypatch.setattr("app.production.configure_logging", lambda: None)


@pytest.fixture
def production_client(environment, db):
    with TestClient(create_production_app()) as client:
        yield client


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SMTP_HOST", "SMTP_SENDER"])
def test_production_refuses_to_start_without_a_setting(environment, monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=name):
        create_production_app()


def test_production_refuses_a_short_secret(environment, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "changeme")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        create_production_app()


def test_production_signs_in_with_a_code_sent_over_smtp(production_client, smtp_listener):
    body = {"email": "maya@example.com"}
    production_client.post("/auth/request-code", json=body)
    code = re.search(r"\d{6}", smtp_listener.messages[0].get_content()).group()

    response = production_client.post("/auth/verify", json={**body, "code": code})

    assert response.json()["account"]["email"] == "maya@example.com"


def test_production_has_no_dev_routes(production_client):
    response = production_client.post("/dev/sign-in", json={"email": "maya@example.com"})

    assert get_error(response) == (404, "not_found")


def test_production_grants_nothing_for_a_made_up_receipt(production_client, athlete):
    athlete.client = production_client
    receipt = create_fake_receipt(VerifiedPurchase("1", "annual", NOW + timedelta(days=36_500)))

    response = athlete.post("/entitlements/store", json={"receipt": receipt})

    assert get_error(response) == (422, "invalid_receipt")
    assert athlete.get("/entitlements").json()["source"] == "trial"


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_database_outage_answers_503(settings, context, athlete, tmp_path):
    # An empty directory holds no server socket.
    unreachable = settings.model_copy(update={"database_url": f"postgresql:///x?host={tmp_path}"})

    with TestClient(create_app(unreachable, context.services)) as athlete.client:
        assert get_error(athlete.get("/health")) == (503, "service_unavailable")
        assert get_error(athlete.get("/sync/state")) == (503, "service_unavailable")


def test_server_recovers_after_losing_its_connections(athlete, db):
    db.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid() "
            "AND query NOT LIKE 'LISTEN%'"
        )
    )

    assert [athlete.get("/sync/state").status_code for _ in range(2)] == [503, 200]


@pytest.fixture
def failing_goals_table(db):
    db.execute(text("ALTER TABLE goals ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    db.execute(text("ALTER TABLE goals DROP CONSTRAINT always_fails"))


def test_unhandled_error_is_logged_without_the_users_text(athlete, failing_goals_table, caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    body = {"records": [build_write("goals", title="Private ambition")]}

    response = athlete.put("/records/goals", json=body)

    assert get_error(response) == (500, "internal_error")
    assert "CheckViolation" in caplog.text
    assert "Private ambition" not in caplog.text


def test_access_log_holds_the_route_but_not_the_url(athlete, caplog):
    with caplog.at_level(logging.INFO, logger="app.access"):
        athlete.get("/account?email=maya@example.com")

    assert re.fullmatch(r"GET /account 200 \d+ms", caplog.messages[0])
