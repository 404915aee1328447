from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.dependencies import Db
from app.devices import service
from app.devices.schemas import DeviceRegistration

router = APIRouter(tags=["devices"])


@router.put("/device", status_code=204)
async def register_device(body: DeviceRegistration, db: Db, caller: CurrentUser) -> None:
    """Call after every sign-in, in any role: the token then stops serving the previous account."""
    await service.register_device(db, session_id=caller.session_id, token=body.token)
