from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from app import health
from app.accounts.router import router as accounts_router
from app.alerts.router import router as alerts_router
from app.auth.router import router as auth_router
from app.content.router import router as content_router
from app.context import AppContext, create_context
from app.devices.router import router as devices_router
from app.entitlements.router import router as entitlements_router
from app.error_handlers import add_error_handlers
from app.errors import ErrorResponse
from app.events.router import router as events_router
from app.families.router import router as families_router
from app.jobs import create_scheduler
from app.links.router import router as links_router
from app.middleware import BodyLimitMiddleware, NoStoreMiddleware, RequestLogMiddleware
from app.notes.router import router as notes_router
from app.records.router import router as records_router
from app.reports.router import router as reports_router
from app.services import Services
from app.settings import Settings
from app.teams.router import router as teams_router

ROUTERS = [
    records_router,
    reports_router,
    auth_router,
    accounts_router,
    content_router,
    entitlements_router,
    links_router,
    notes_router,
    alerts_router,
    devices_router,
    teams_router,
    families_router,
    events_router,
    health.router,
]


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        await stack.enter_async_context(context.event_hub.run_listener())
        if context.settings.scheduler_enabled:
            scheduler = create_scheduler(context)
            scheduler.start()
            stack.callback(scheduler.shutdown)
        yield


def create_api() -> FastAPI:
    """Build the routes alone, which is enough to describe the API."""
    app = FastAPI(
        title="Fivefold API",
        version="1.0.0",
        lifespan=run_background_tasks,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        openapi_url=None,
        telemetry={"auto_configure": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, services)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
