from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from app.main import create_app
from app.settings import Settings
from dev.fakes import FakeServices
from dev.routes import billing, clock, jobs, logins, messages

DEV_SECRET_KEY = SecretStr("fivefold-development-only-secret-key")
DEV_ROUTERS = [billing.router, clock.router, jobs.router, logins.router, messages.router]


def create_dev_app(settings: Settings, services: FakeServices) -> FastAPI:
    app = create_app(settings, services)
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev")
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
