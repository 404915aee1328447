"""The push and the email that report one adult's new alerts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from app.delivery import format_name
from app.services import Mail, Push

MAX_PUSHED_NAME_COUNT = 3


@dataclass(frozen=True)
class AlertSummary:
    athlete_id: UUID
    athlete_name: str
    date: date
    missed_day_count: int


def build_push(token: str, alerts: Sequence[AlertSummary]) -> Push:
    data = {"topic": "reports"}
    if len(alerts) == 1:
        body = f"{_describe_gap(alerts[0])}. A short note can help."
        data["athleteId"] = str(alerts[0].athlete_id)
    else:
        body = ", ".join(format_name(a.athlete_name) for a in alerts[:MAX_PUSHED_NAME_COUNT])
        if len(alerts) > MAX_PUSHED_NAME_COUNT:
            body += f" and {len(alerts) - MAX_PUSHED_NAME_COUNT} more"
    return Push(token=token, title=_build_title(alerts), body=body, data=data)


def build_mail(email: str, alerts: Sequence[AlertSummary]) -> Mail:
    lines = "".join(
        f"- {format_name(alert.athlete_name)}: {_describe_gap(alert)}\n" for alert in alerts
    )
    return Mail(
        to=email,
        subject=_build_title(alerts),
        text=(
            f"{lines}\n"
            "A check-in made offline appears once that phone connects. "
            "Open Fivefold to see the latest or to send a note.\n\n"
            "You can turn these emails off in Fivefold's Settings.\n"
        ),
    )


def _build_title(alerts: Sequence[AlertSummary]) -> str:
    subject = format_name(alerts[0].athlete_name) if len(alerts) == 1 else f"{len(alerts)} athletes"
    return f"No check-in from {subject}"


def _describe_gap(alert: AlertSummary) -> str:
    day = f"{alert.date:%A}, {alert.date:%B} {alert.date.day}"
    if alert.missed_day_count == 1:
        return f"No check-in on {day}"
    return f"No check-in for {alert.missed_day_count} days, through {day}"
