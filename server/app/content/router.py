from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUser
from app.content import service
from app.content.schemas import ContentResponse
from app.dependencies import Db
from app.schemas import LocalDate

router = APIRouter(tags=["content"])


@router.get("/content")
async def get_content(
    db: Db,
    _caller: CurrentUser,
    start_date: Annotated[LocalDate, Query(alias="startDate")],
    end_date: Annotated[LocalDate, Query(alias="endDate")],
) -> ContentResponse:
    days = await service.list_daily_content(db, start_date=start_date, end_date=end_date)
    return ContentResponse(days=days)
