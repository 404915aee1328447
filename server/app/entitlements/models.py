from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class EntitlementSource(StrEnum):
    TRIAL = auto()
    STORE = auto()
    CLUB = auto()


class Club(Base):
    __tablename__ = "clubs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)


class ClubCode(Base):
    __tablename__ = "club_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    seat_limit: Mapped[int | None]
    # Ends both redemption and the seats that were taken with the code.
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Grant(Base):
    """A trial, a store subscription or a club seat. The one that lasts longest applies."""

    __tablename__ = "entitlement_grants"
    __table_args__ = (
        UniqueConstraint("user_id", "club_code_id"),
        CheckConstraint("(source = 'store') = (purchase_id IS NOT NULL)", name="purchase"),
        CheckConstraint("(source = 'club') = (club_code_id IS NOT NULL)", name="club_code"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = map_user_id()
    source: Mapped[EntitlementSource]
    # Null for a club seat with no end.
    expires_at: Mapped[datetime | None]
    # Unique, which binds a purchase to one account.
    purchase_id: Mapped[str | None] = mapped_column(unique=True)
    plan_id: Mapped[str | None]
    club_code_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("club_codes.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]
