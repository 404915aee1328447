"""The production entry point: `python -m app.production --workers 4`."""

from datetime import UTC, datetime

import click
import uvicorn
from fastapi import FastAPI

from app.commands import load_settings
from app.logs import configure_logging
from app.mail import SmtpMailer
from app.main import create_app
from app.services import Push, Services, VerifiedPurchase
from app.settings import ProductionSettings

# A phone sends only its token over the WebSocket.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


class NullPushSender:
    """No push provider is connected. Alerts reach adults in the app and by email."""

    async def send_push(self, push: Push) -> None:
        return None


class RejectingPurchaseVerifier:
    """No store is connected, so no receipt can be confirmed."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        return None


def create_production_services(settings: ProductionSettings) -> Services:
    return Services(
        mailer=SmtpMailer(settings),
        push_sender=NullPushSender(),
        purchase_verifier=RejectingPurchaseVerifier(),
        clock=SystemClock(),
    )


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_logging()
    return create_app(settings, create_production_services(settings))


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True, type=click.IntRange(min=1))
def serve(host: str, port: int, workers: int) -> None:
    """Run the API."""
    # Checked here too, because uvicorn restarts a worker that exits.
    load_settings(ProductionSettings)
    uvicorn.run(
        "app.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


if __name__ == "__main__":
    serve()
