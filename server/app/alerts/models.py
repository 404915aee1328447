import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class AlertKind(StrEnum):
    MISSED_1 = "missed1"
    MISSED_2_PLUS = "missed2plus"


class Alert(Base):
    """One gap in an athlete's check-ins, as reported to one linked adult."""

    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "link_id", "date"),
        Index("ix_alerts_send_pending", "link_id", postgresql_where=text("is_send_pending")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    link_id: Mapped[UUID] = mapped_column(ForeignKey("links.id", ondelete="CASCADE"))
    first_date: Mapped[dt.date]
    # The last day of the gap.
    date: Mapped[dt.date]
    # The days from `first_date` to `date` that were not away days.
    missed_day_count: Mapped[int]
    is_dismissed: Mapped[bool] = mapped_column(server_default=false())
    # The push and the email have not been tried yet.
    is_send_pending: Mapped[bool] = mapped_column(server_default=false())
