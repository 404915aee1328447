import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from app.errors import ApiError, ErrorCode, create_validation_error

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.InterfaceError,
    sqlalchemy_errors.TimeoutError,
)
# The statuses that FastAPI and the body size limit raise.
ERROR_CODES_BY_STATUS = {
    400: ErrorCode.VALIDATION_FAILED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.response.model_dump(mode="json"), status_code=error.status)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first segment of each location is "body", "query" or "path".
        return create_error_response(create_validation_error(error.errors(), path_start=1))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        return create_error_response(ApiError(ERROR_CODES_BY_STATUS[error.status_code]))

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return create_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE))

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
