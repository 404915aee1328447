from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base
from app.records.enums import Area


class ContentDayRow(Base):
    """One day of Morning Start, repeated every year."""

    __tablename__ = "content_days"

    # MM-DD
    month_day: Mapped[str] = mapped_column(primary_key=True)
    theme: Mapped[str]
    verse: Mapped[str]
    verse_ref: Mapped[str]
    message: Mapped[str]
    prayer: Mapped[str]
    quote: Mapped[str]
    quote_author: Mapped[str | None]
    prompt: Mapped[str]


class AreaPromptsRow(Base):
    """The evening prompts that replace the day's own when an area is rated low."""

    __tablename__ = "area_prompts"

    area: Mapped[Area] = mapped_column(primary_key=True)
    prompts: Mapped[list[str]] = mapped_column(ARRAY(Text))
