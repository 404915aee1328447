"""One throwaway database and one running app per test run. Each test starts with empty tables."""

from threading import Thread
from uuid import uuid4

import pytest
from click.testing import CliRunner
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text
from sqlalchemy.orm import Session

from app.alerts.jobs import send_alerts, store_alerts
from app.cli import cli
from app.database import Base, parse_database_url
from app.events.service import Topic, publish
from app.main import create_app
from app.records.models.sync import SyncEpoch
from app.settings import Settings
from dev import databases
from dev.fakes import create_fake_services
from tests.factories import UserFactory
from tests.link_factories import link_athlete
from tests.smtp_listener import SmtpListener
from tests.support import NOW, FrozenClock
from tests.world import create_world


@pytest.fixture(scope="session")
def database_url():
    name = f"fivefold_test_{uuid4().hex}"
    try:
        databases.create_database_if_missing(name)
    except databases.DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    try:
        url = databases.build_database_url(name)
        databases.migrate_database(url)
        yield url
    finally:
        databases.drop_database(name)


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(database_url=database_url, secret_key="t" * 32, scheduler_enabled=False)


@pytest.fixture(scope="session")
def sync_engine(database_url):
    url = parse_database_url(database_url)
    engine = create_engine(url, isolation_level="AUTOCOMMIT", pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def running_client(settings):
    with TestClient(create_app(settings, create_fake_services(FrozenClock()))) as client:
        yield client


@pytest.fixture
def db(sync_engine):
    """A synchronous session for arranging and inspecting rows. Each statement commits."""
    tables = [table for table in Base.metadata.sorted_tables if table is not SyncEpoch.__table__]
    with Session(sync_engine) as session:
        session.execute(text(";".join(f"DELETE FROM {table.name}" for table in reversed(tables))))
        yield session


@pytest.fixture
def client(running_client, db):
    """An anonymous HTTP client, with the fakes reset and the clock stopped at `NOW`."""
    services = running_client.app.state.context.services
    services.clock.set_now(NOW)
    for sender in (services.mailer, services.push_sender):
        sender.sent.clear()
        sender.is_failing = False
    return running_client


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def clock(context):
    return context.services.clock


@pytest.fixture
def mailer(context):
    return context.services.mailer


@pytest.fixture
def push_sender(context):
    return context.services.push_sender


@pytest.fixture
def run_in_transaction(client, context):
    """Call `function(db, **arguments)` on the app's event loop, and commit."""

    async def call_and_commit(function, arguments):
        async with context.session_factory.begin() as db:
            return await function(db, **arguments)

    return lambda function, **arguments: client.portal.call(call_and_commit, function, arguments)


@pytest.fixture
def users(client, context, run_in_transaction):
    return UserFactory(client, context, run_in_transaction)


@pytest.fixture
def athlete(users):
    return users.create_athlete()


@pytest.fixture
def run_command(settings, db):
    """Run `python -m app.cli` against the test database."""
    runner = CliRunner(
        env={
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
        },
        catch_exceptions=False,
    )
    return lambda *arguments, **options: runner.invoke(cli, arguments, **options)


@pytest.fixture
def smtp_listener():
    with SmtpListener() as listener:
        Thread(target=listener.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield listener
        listener.shutdown()


@pytest.fixture
def parent(users):
    return users.create_parent()


@pytest.fixture
def coach(users):
    return users.create_coach()


@pytest.fixture
def parent_link(athlete, parent):
    return link_athlete(athlete, parent)


@pytest.fixture
def coach_link(athlete, coach):
    return link_athlete(athlete, coach)


@pytest.fixture
def run_job(client, context):
    return lambda job: client.portal.call(job, context)


@pytest.fixture
def run_alert_job(run_job):
    def store_and_send_alerts():
        run_job(store_alerts)
        run_job(send_alerts)

    return store_and_send_alerts


@pytest.fixture
def world(parent, coach, clock, run_alert_job):
    return create_world(parent, coach, clock, run_alert_job)


@pytest.fixture
def collect_topics(run_in_transaction):
    """Return the topics that `user`'s phone receives while `action` runs."""

    def run_and_collect(user, action, *, marker=Topic.RECORDS):
        with user.open_events() as socket:
            action()
            topics = set()
            # Topics that are pending together arrive in alphabetical order, so the first marker
            # can overtake some. The second cannot.
            for _ in range(2):
                run_in_transaction(publish, topic=marker, user_ids=[user.id])
                while (topic := socket.receive_json()["topic"]) != marker:
                    topics.add(topic)
            return topics

    return run_and_collect
