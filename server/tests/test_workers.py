"""Two uvicorn processes on one database. Each has its own socket, so a test can pick one."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta
from functools import partial
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import func, select
from websockets.sync.client import connect

from app.alerts.models import Alert
from tests.link_factories import link_athlete
from tests.support import NOW, run_concurrently

TIMEOUT_SECONDS = 60


@contextmanager
def start_worker(settings):
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SCHEDULER_ENABLED": "false",
    }
    # Bound here, so that requests queue until the worker has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "tests.worker_app:create_worker_app"]
        process = subprocess.Popen(
            [*command, "--factory", "--fd", str(listener.fileno())],
            cwd=Path(__file__).parents[1],
            env=environment,
            pass_fds=[listener.fileno()],
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        with httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            yield client
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def workers(settings):
    with start_worker(settings) as first, start_worker(settings) as second:
        for worker in (first, second):
            worker.get("/health").raise_for_status()
        yield first, second


def test_live_event_crosses_between_workers(workers, athlete, parent, parent_link):
    url = workers[0].base_url.copy_with(scheme="ws", path="/events")
    with connect(str(url), proxy=None) as events:
        events.send(json.dumps({"token": parent.token}))
        assert json.loads(events.recv(TIMEOUT_SECONDS)) == {"topic": "ready"}

        replace(athlete, client=workers[1]).save("checkIns")

        assert json.loads(events.recv(TIMEOUT_SECONDS)) == {"topic": "reports"}


def test_job_on_two_workers_makes_one_alert_and_one_push(workers, users, athlete, db):
    adults = [users.create_parent() for _ in range(5)]
    for adult in adults:
        link_athlete(athlete, adult)
        adult.put("/device", json={"token": str(adult.id)})
    for worker in workers:
        worker.put("/dev/clock", json={"now": (NOW + timedelta(days=1)).isoformat()})

    responses = run_concurrently(*(partial(each.post, "/dev/jobs/alerts") for each in workers * 2))

    assert {response.status_code for response in responses} == {204}
    assert db.scalar(select(func.count(Alert.id))) == len(adults)
    tokens = [push["token"] for worker in workers for push in worker.get("/dev/pushes").json()]
    assert sorted(tokens) == sorted(str(adult.id) for adult in adults)
