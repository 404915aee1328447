"""The app that tests/test_workers.py runs under uvicorn."""

from app.settings import Settings
from dev.fakes import create_fake_services
from dev.main import create_dev_app
from tests.support import FrozenClock


def create_worker_app():
    return create_dev_app(Settings(), create_fake_services(FrozenClock()))
