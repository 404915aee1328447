from collections.abc import Iterable
from enum import StrEnum, auto

from pydantic import Field
from pydantic_core import ErrorDetails

from app.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 20


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    INVALID_CODE = auto()
    MAIL_FAILED = auto()
    ALREADY_ONBOARDED = auto()
    JOURNAL_KEY_CONFLICT = auto()
    CONSENT_REQUIRED = auto()
    FOREIGN_RECORD = auto()
    DELETION_NOT_ALLOWED = auto()
    ENTITLEMENT_REQUIRED = auto()
    INVALID_RECEIPT = auto()
    RECEIPT_ALREADY_USED = auto()
    INVALID_CLUB_CODE = auto()
    CLUB_FULL = auto()
    INVITE_UNAVAILABLE = auto()
    ALREADY_LINKED = auto()
    PARENT_REQUIRED = auto()
    PRO_CANNOT_LINK = auto()
    PRO_UNAVAILABLE = auto()
    LIMIT_REACHED = auto()
    NOTES_STOPPED = auto()
    NOTE_ID_CONFLICT = auto()
    INVALID_TEAM_CODE = auto()
    BIRTH_YEAR_LOCKED = auto()
    CHILD_DEPENDS_ON_PARENT = auto()
    INVALID_EMAIL_CODE = auto()
    EMAIL_TAKEN = auto()


# The HTTP status and the default message of each code.
ERROR_DEFINITIONS: dict[ErrorCode, tuple[int, str]] = {
    ErrorCode.VALIDATION_FAILED: (422, "Some values are missing or invalid."),
    ErrorCode.UNAUTHENTICATED: (401, "Sign in to continue."),
    ErrorCode.FORBIDDEN: (403, "This account cannot do that."),
    ErrorCode.NOT_FOUND: (404, "Not found."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "This route does not accept that method."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The request body is too large."),
    ErrorCode.RATE_LIMITED: (429, "Too many attempts. Try again later."),
    ErrorCode.INTERNAL_ERROR: (500, "Something went wrong on our side."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "The service is unavailable. Try again shortly."),
    ErrorCode.INVALID_CODE: (401, "That code is wrong or has expired."),
    ErrorCode.MAIL_FAILED: (503, "We could not send the email. Try again shortly."),
    ErrorCode.ALREADY_ONBOARDED: (409, "This account is already set up."),
    ErrorCode.JOURNAL_KEY_CONFLICT: (409, "The journal key was changed on another phone."),
    ErrorCode.CONSENT_REQUIRED: (403, "A parent needs to give consent first."),
    ErrorCode.FOREIGN_RECORD: (403, "The record or its parent belongs to another athlete."),
    ErrorCode.DELETION_NOT_ALLOWED: (409, "Records of this type cannot be deleted."),
    ErrorCode.ENTITLEMENT_REQUIRED: (403, "A linked athlete needs an active plan."),
    ErrorCode.INVALID_RECEIPT: (422, "The purchase could not be verified."),
    ErrorCode.RECEIPT_ALREADY_USED: (409, "That purchase belongs to another account."),
    ErrorCode.INVALID_CLUB_CODE: (404, "That club code is not valid."),
    ErrorCode.CLUB_FULL: (409, "That club code has no seats left."),
    ErrorCode.INVITE_UNAVAILABLE: (409, "Code expired or already used"),
    ErrorCode.ALREADY_LINKED: (409, "You are already linked to this athlete."),
    ErrorCode.PARENT_REQUIRED: (409, "A parent needs to link before a coach can."),
    ErrorCode.PRO_CANNOT_LINK: (409, "At the Pro level, no parent or coach can be linked."),
    ErrorCode.PRO_UNAVAILABLE: (409, "Pro is for athletes aged 13 or over who sign in by email."),
    ErrorCode.LIMIT_REACHED: (409, "The limit has been reached."),
    ErrorCode.NOTES_STOPPED: (403, "A parent has turned off your notes to this athlete."),
    ErrorCode.NOTE_ID_CONFLICT: (409, "This note was already sent with different text."),
    ErrorCode.INVALID_TEAM_CODE: (
        404,
        "That team code is not valid. Ask your coach for the current one.",
    ),
    ErrorCode.BIRTH_YEAR_LOCKED: (403, "Ask a linked parent to correct your birth year."),
    ErrorCode.CHILD_DEPENDS_ON_PARENT: (
        409,
        "Your child signs in only through you. First hand them to another parent, "
        "add their email or delete their account.",
    ),
    ErrorCode.INVALID_EMAIL_CODE: (422, "That code is wrong or has expired."),
    ErrorCode.EMAIL_TAKEN: (409, "That email already has a Fivefold account."),
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, str] = Field(default_factory=dict, exclude_if=lambda fields: not fields)


class ApiError(Exception):
    """A refusal that reaches the client as an `ErrorResponse`. The transaction rolls back."""

    def __init__(
        self, code: ErrorCode, message: str | None = None, *, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.status, default_message = ERROR_DEFINITIONS[code]
        self.response = ErrorResponse(
            code=code, message=message or default_message, fields=fields or {}
        )


class FailedAttemptError(ApiError):
    """A refusal whose transaction commits, so that the attempt counts towards a rate limit."""


def create_validation_error(details: Iterable[ErrorDetails], *, path_start: int = 0) -> ApiError:
    """Name each invalid field by its dotted path, dropping the first `path_start` segments."""
    fields = {}
    for detail in list(details)[:MAX_REPORTED_FIELD_COUNT]:
        path = ".".join(str(segment) for segment in detail["loc"][path_start:])
        fields[path or "body"] = detail["msg"].removeprefix("Value error, ")
    return ApiError(ErrorCode.VALIDATION_FAILED, fields=fields)
