from typing import Annotated

from pydantic import Field

from app.schemas import Schema


class DeviceRegistration(Schema):
    token: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=1000)]
