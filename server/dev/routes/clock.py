from datetime import timedelta

from fastapi import APIRouter

from app.schemas import Instant, Schema
from dev.routes.dependencies import Fakes

router = APIRouter()


class ClockState(Schema):
    offset_ms: int
    now: Instant


class ClockUpdate(Schema):
    now: Instant | None


@router.get("/clock")
async def get_clock(fakes: Fakes) -> ClockState:
    offset_ms = fakes.clock.offset // timedelta(milliseconds=1)
    return ClockState(offset_ms=offset_ms, now=fakes.clock.get_now())


@router.put("/clock")
async def set_clock(body: ClockUpdate, fakes: Fakes) -> ClockState:
    """The clock keeps running from `now`. Null returns it to the real time."""
    fakes.clock.set_now(body.now)
    return await get_clock(fakes)
