from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A digest, so that the table holds no email or network address.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
