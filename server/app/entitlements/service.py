from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.entitlements.models import Club, ClubCode, EntitlementSource, Grant
from app.entitlements.schemas import Entitlement, Plan, PlanList
from app.errors import ApiError, ErrorCode
from app.events.service import Topic, publish
from app.links.access import list_adult_ids
from app.links.models import Link
from app.services import VerifiedPurchase
from app.settings import Settings

TRIAL_DAYS = 7
NO_ENTITLEMENT = Entitlement(
    source=None, active=False, expires_at=None, club_name=None, plan_id=None
)


def list_plans(settings: Settings) -> PlanList:
    currency = settings.price_currency
    return PlanList(
        plans=[
            Plan(
                id="monthly",
                period="month",
                price_cents=settings.monthly_price_cents,
                currency=currency,
            ),
            Plan(
                id="annual",
                period="year",
                price_cents=settings.annual_price_cents,
                currency=currency,
            ),
        ],
        trial_days=TRIAL_DAYS,
    )


def is_active(expires_at: datetime | None, now: datetime) -> bool:
    return expires_at is None or expires_at > now


async def start_trial(db: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    expires_at = now + timedelta(days=TRIAL_DAYS)
    db.add(
        Grant(
            user_id=user_id, source=EntitlementSource.TRIAL, expires_at=expires_at, created_at=now
        )
    )
    await publish_entitlement_change(db, athlete_ids=[user_id])


async def get_entitlement(db: AsyncSession, *, user_id: UUID, now: datetime) -> Entitlement:
    """Describe the grant that lasts longest, whether or not it has ended.

    An adult has no grants, and is covered by those of every linked athlete.
    """
    linked_athlete_ids = select(Link.athlete_id).where(Link.adult_id == user_id)
    result = await db.execute(
        select(Grant, Club.name)
        .outerjoin(ClubCode, ClubCode.id == Grant.club_code_id)
        .outerjoin(Club, Club.id == ClubCode.club_id)
        .where(Grant.user_id.in_(linked_athlete_ids.union_all(select(literal(user_id)))))
        .order_by(Grant.expires_at.desc().nulls_first(), Grant.created_at.desc())
        .limit(1)
    )
    row = result.first()
    if row is None:
        return NO_ENTITLEMENT
    grant, club_name = row
    is_own = grant.user_id == user_id
    return Entitlement(
        source=grant.source,
        active=is_active(grant.expires_at, now),
        expires_at=grant.expires_at,
        club_name=club_name if is_own else None,
        plan_id=grant.plan_id if is_own else None,
    )


async def record_purchase(
    db: AsyncSession, *, user_id: UUID, purchase: VerifiedPurchase, now: datetime
) -> None:
    """Bind `purchase` to the user, or update it after a renewal, a plan change or a refund."""
    terms = {"plan_id": purchase.plan_id, "expires_at": purchase.expires_at}
    grant_id = await db.scalar(
        insert(Grant)
        .values(
            user_id=user_id,
            source=EntitlementSource.STORE,
            purchase_id=purchase.purchase_id,
            created_at=now,
            **terms,
        )
        .on_conflict_do_update(
            index_elements=[Grant.purchase_id], set_=terms, where=Grant.user_id == user_id
        )
        .returning(Grant.id)
    )
    if grant_id is None:
        raise ApiError(ErrorCode.RECEIPT_ALREADY_USED)
    await publish_entitlement_change(db, athlete_ids=[user_id])


async def end_grants(db: AsyncSession, condition: ColumnElement[bool], *, now: datetime) -> int:
    result = await db.scalars(
        update(Grant)
        .where(condition, match_active_grants(now))
        .values(expires_at=now)
        .returning(Grant.user_id)
    )
    athlete_ids = list(result)
    await publish_entitlement_change(db, athlete_ids=athlete_ids)
    return len(athlete_ids)


def match_active_grants(now: datetime) -> ColumnElement[bool]:
    return or_(Grant.expires_at.is_(None), Grant.expires_at > now)


async def publish_entitlement_change(db: AsyncSession, *, athlete_ids: list[UUID]) -> None:
    adult_ids = await list_adult_ids(db, athlete_ids=athlete_ids)
    await publish(db, Topic.ENTITLEMENT, [*athlete_ids, *adult_ids])


async def require_entitlement(db: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    if not (await get_entitlement(db, user_id=user_id, now=now)).active:
        raise ApiError(ErrorCode.ENTITLEMENT_REQUIRED)
