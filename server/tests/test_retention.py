import pytest
from sqlalchemy import func, select

from app.alerts.models import Alert
from app.retention import delete_expired_rows


@pytest.mark.parametrize(("day_count", "expected_count"), [(12, 1), (13, 0)])
def test_alert_is_deleted_once_it_has_left_the_chart(
    parent_link, clock, db, run_alert_job, run_job, day_count, expected_count
):
    clock.advance(days=1)
    run_alert_job()
    clock.advance(days=day_count)

    run_job(delete_expired_rows)

    assert db.scalar(select(func.count()).select_from(Alert)) == expected_count
