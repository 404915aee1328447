from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, map_user_id


class ConsentMethod(StrEnum):
    """The step at which the parent accepted the consent screen."""

    CHILD_CREATION = auto()
    INVITE = auto()
    EXISTING_LINK = auto()


class Consent(Base):
    """A parent's consent to storing a child's records."""

    __tablename__ = "consents"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    athlete_id: Mapped[UUID] = map_user_id(index=True)
    parent_id: Mapped[UUID] = map_user_id(index=True)
    # The consent is in force for as long as this link exists. The row then stays as a record.
    link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("links.id", ondelete="SET NULL"), unique=True
    )
    method: Mapped[ConsentMethod]
    notice_version: Mapped[int]
    given_at: Mapped[datetime]


class ChildSignInCode(Base):
    """The one live code with which a guardian signs a child's phone in."""

    __tablename__ = "child_sign_in_codes"

    # The guardian's link, so that removing the guardian voids the code.
    link_id: Mapped[UUID] = mapped_column(
        ForeignKey("links.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
