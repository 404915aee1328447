from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class SignInCode(Base):
    """The one live code of an email address, which need not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """One signed-in phone. A token is valid for as long as its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = map_user_id(index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[datetime]
