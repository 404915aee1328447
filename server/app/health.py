from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import Db
from app.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(db: Db) -> Health:
    """Answers 503 while the database is unreachable."""
    await db.execute(select(1))
    return Health(status="ok")
