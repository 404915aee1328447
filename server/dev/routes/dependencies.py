from typing import Annotated, cast

from fastapi import Depends

from app.dependencies import Context
from dev.fakes import FakeServices


async def get_fakes(context: Context) -> FakeServices:
    return cast(FakeServices, context.services)


Fakes = Annotated[FakeServices, Depends(get_fakes)]
