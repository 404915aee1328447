"""Age rules. The profile holds a birth year and no birthday."""

from datetime import datetime

from app.accounts.models import Athlete
from app.errors import ApiError, ErrorCode
from app.scoring.calendar import get_local_date

MIN_ATHLETE_AGE = 5
MAX_ATHLETE_AGE = 30
CONSENT_AGE = 13
ADULT_AGE = 18


def check_birth_year(birth_year: int, *, current_year: int, max_age: int = MAX_ATHLETE_AGE) -> None:
    min_year, max_year = current_year - max_age, current_year - MIN_ATHLETE_AGE
    if not min_year <= birth_year <= max_year:
        message = f"birthYear must be between {min_year} and {max_year}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"birthYear": message})


def is_under_13(birth_year: int, *, has_had_birthday: bool | None, current_year: int) -> bool:
    """In the year of the 13th birthday, no answer counts as under 13."""
    age = current_year - birth_year - (0 if has_had_birthday else 1)
    return age < CONSENT_AGE


def may_be_minor(athlete: Athlete, now: datetime) -> bool:
    """True through the whole year of the 18th birthday."""
    return get_local_date(now, athlete.timezone).year - athlete.birth_year <= ADULT_AGE
