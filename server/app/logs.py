"""Production logging, which holds no tokens, codes, emails or users' text."""

import logging
import logging.config
import traceback
from typing import Any

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"


class RedactingFormatter(logging.Formatter):
    """Logs an exception's class and stack but not its message, which can quote a row or input."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler may have cached the unredacted text.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        parts: list[str] = []
        error = exc_info[1]
        while error is not None:
            parts.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
            parts.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(parts).rstrip()


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter, "fmt": LOG_FORMAT}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"handlers": ["stderr"], "level": "WARNING"},
            "loggers": {
                "app": {"level": "INFO"},
                "uvicorn": {"handlers": [], "propagate": True},
                # Uvicorn's access log holds full URLs. `RequestLogMiddleware` replaces it.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
