from typing import Annotated

from app.accounts.schemas import Account
from app.schemas import Email, Schema, TextLimit, TypedCode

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
