from fastapi import APIRouter

from app.alerts import service
from app.auth.dependencies import CurrentAdult
from app.dependencies import Db
from app.paths import AlertId

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.post("/{alertId}/dismiss", status_code=204)
async def dismiss_alert(alert_id: AlertId, db: Db, caller: CurrentAdult) -> None:
    await service.dismiss_alert(db, alert_id=alert_id, adult_id=caller.user_id)
