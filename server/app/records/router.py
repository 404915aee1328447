from typing import Annotated, Any

from fastapi import APIRouter, Query
from pydantic.alias_generators import to_snake

from app.auth.dependencies import CurrentAthlete
from app.dependencies import Db, Now
from app.errors import ApiError, ErrorCode
from app.records import service
from app.records.registry import RECORD_SPECS
from app.records.schemas.sync import (
    MAX_SAFE_INTEGER,
    RecordPage,
    SyncState,
    UploadRequest,
    UploadResponse,
)
from app.records.spec import RecordSpec
from app.records.upload import store_records
from app.schemas import LocalDate

router = APIRouter(tags=["sync"])


@router.get("/sync/state")
async def get_sync_state(db: Db, caller: CurrentAthlete, now: Now) -> SyncState:
    return await service.get_sync_state(db, athlete_id=caller.user_id, now=now)


def add_record_routes(spec: RecordSpec) -> None:
    path = f"/records/{spec.record_type}"
    name = to_snake(spec.record_type)
    request_schema = spec.parametrize(UploadRequest)
    response_schema = spec.parametrize(UploadResponse)

    @router.put(path, name=f"upload_{name}", response_model=response_schema)
    async def upload_records(
        body: request_schema,  # type: ignore[valid-type]
        db: Db,
        caller: CurrentAthlete,
        now: Now,
    ) -> Any:
        if caller.uploads_paused:
            raise ApiError(ErrorCode.CONSENT_REQUIRED)
        request: UploadRequest[Any] = body
        results = await store_records(
            db, spec=spec, athlete_id=caller.user_id, writes=request.records, now=now
        )
        return response_schema(results=results)

    @router.get(path, name=f"download_{name}", response_model=spec.parametrize(RecordPage))
    async def download_records(
        db: Db,
        caller: CurrentAthlete,
        since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
        from_date: Annotated[LocalDate | None, Query(alias="fromDate")] = None,
    ) -> Any:
        return await service.list_records(
            db, spec=spec, athlete_id=caller.user_id, since=since, from_date=from_date
        )


for record_spec in RECORD_SPECS.values():
    add_record_routes(record_spec)
