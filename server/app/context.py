from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from app.database import create_database_engine
from app.events.hub import EventHub
from app.services import Services
from app.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What the routes and jobs of one worker share."""

    settings: Settings
    services: Services
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    event_hub: EventHub


def create_context(settings: Settings, services: Services) -> AppContext:
    engine = create_database_engine(settings)
    return AppContext(
        settings=settings,
        services=services,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        event_hub=EventHub(settings.database_url),
    )
