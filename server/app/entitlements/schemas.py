from typing import Annotated, Literal

from pydantic import Field

from app.entitlements.models import EntitlementSource
from app.schemas import Instant, Schema, TextLimit, TypedCode

PlanId = Literal["monthly", "annual"]


class Entitlement(Schema):
    source: EntitlementSource | None = Field(description="Null if there has never been any.")
    active: bool
    expires_at: Instant | None = Field(description="Null while active means no end.")
    club_name: str | None
    plan_id: str | None


class Plan(Schema):
    id: PlanId
    period: Literal["month", "year"]
    price_cents: int
    currency: str


class PlanList(Schema):
    plans: list[Plan]
    trial_days: int


class StoreReceipt(Schema):
    receipt: Annotated[str, TextLimit(1, 100_000)]


class ClubCodeRequest(Schema):
    code: TypedCode
