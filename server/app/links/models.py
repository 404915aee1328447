from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Role
from app.database import Base, map_user_id


class Link(Base):
    """An adult's access to an athlete. Deleting it deletes its alerts and team memberships."""

    __tablename__ = "links"
    __table_args__ = (UniqueConstraint("athlete_id", "adult_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    athlete_id: Mapped[UUID] = map_user_id()
    adult_id: Mapped[UUID] = map_user_id(index=True)
    adult_role: Mapped[Role]
    is_muted: Mapped[bool] = mapped_column(server_default=false())
    # The link ends with its last team membership. False once an invite code has been redeemed.
    is_team_only: Mapped[bool] = mapped_column(server_default=false())
    # This parent added the child, or was handed the child.
    is_guardian: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Not hashed, because the athlete can show an open code again.
    code: Mapped[str] = mapped_column(unique=True)
    athlete_id: Mapped[UUID] = map_user_id(index=True)
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = map_user_id(index=True)


class NoticeKind(StrEnum):
    # To an athlete, about an adult.
    LINK_ADDED = auto()
    # To a parent, about a minor.
    LINK_REMOVED = auto()


class Notice(Base):
    """A change of links that `user_id` has not yet acknowledged."""

    __tablename__ = "notices"
    __table_args__ = (
        Index("ix_notices_mail_pending", "created_at", postgresql_where=text("is_mail_pending")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = map_user_id(index=True)
    kind: Mapped[NoticeKind]
    # The other side of the link. Null once that account is deleted.
    other_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_mail_pending: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
