import datetime as dt

import pytest

from app.scoring.calendar import get_local_date


def test_get_local_date_rejects_naive_instant():
    with pytest.raises(ValueError, match="instant must be timezone-aware"):
        get_local_date(dt.datetime.fromisoformat("2027-01-04T12:00:00"), "UTC")
