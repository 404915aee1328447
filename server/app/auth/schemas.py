from typing import Annotated
from uuid import UUID

from app.accounts.schemas import Account
from app.schemas import Email, Instant, Schema, TextLimit, TypedCode

DeviceName = Annotated[str, TextLimit(0, 100, trim=True)]


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: TypedCode
    device_name: DeviceName | None = None


class SignInResponse(Schema):
    token: str
    account: Account


class SignedInPhone(Schema):
    id: UUID
    device_name: str | None
    signed_in_at: Instant
    is_current: bool


class SignedInPhoneList(Schema):
    phones: list[SignedInPhone]
