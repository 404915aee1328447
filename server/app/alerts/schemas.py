import datetime as dt
from uuid import UUID

from pydantic import Field

from app.alerts.models import AlertKind
from app.schemas import Schema


class OpenAlert(Schema):
    id: UUID
    kind: AlertKind
    date: dt.date = Field(description="The latest day without a check-in.")
    missed_day_count: int
