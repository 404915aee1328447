import json
from datetime import date, timedelta

import pytest

from app.content.service import get_area_prompt
from app.records.enums import Area
from tests.support import get_error

TEXT_FIELDS = ["theme", "verse", "verseRef", "message", "prayer", "quote", "prompt"]


def build_content(*month_days, **overrides):
    return {
        "days": [
            {**dict.fromkeys(TEXT_FIELDS, month_day), "monthDay": month_day, "quoteAuthor": None}
            for month_day in month_days
        ],
        "areaPrompts": {area: [f"{area} 1", f"{area} 2"] for area in Area},
        **overrides,
    }


@pytest.fixture
def import_content(run_command):
    return lambda content: run_command("import-content", "-", input=json.dumps(content))


def get_themes(user, start_date, end_date):
    response = user.get("/content", params={"startDate": start_date, "endDate": end_date})
    return {day["date"]: day["theme"] for day in response.json()["days"]}


def test_date_resolves_to_its_month_and_day(athlete, import_content):
    import_content(build_content("01-01", "02-29", "12-31"))

    assert get_themes(athlete, "2027-12-31", "2028-01-01") == {
        "2027-12-31": "12-31",
        "2028-01-01": "01-01",
    }


def test_absent_dates_cycle_through_the_days_present(athlete, import_content):
    import_content(build_content("01-01", "01-02"))

    themes = get_themes(athlete, "2027-07-01", "2027-07-31")

    assert (len(themes), set(themes.values())) == (31, {"01-01", "01-02"})


def test_content_is_empty_before_the_first_import(athlete):
    assert get_themes(athlete, "2027-07-01", "2027-07-02") == {}


@pytest.mark.parametrize("end_date", ["2027-06-30", "2027-08-01", "9999-12-31"])
def test_range_outside_1_to_31_days_is_refused(athlete, end_date):
    response = athlete.get("/content", params={"startDate": "2027-07-01", "endDate": end_date})

    assert get_error(response) == (422, "validation_failed")


def test_import_replaces_earlier_content(athlete, import_content):
    import_content(build_content("01-01"))

    import_content(build_content("03-03"))

    assert get_themes(athlete, "2027-01-01", "2027-01-01") == {"2027-01-01": "03-03"}


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_content(), "at least 1 item"),
        (build_content("02-30"), "days.0.monthDay"),
        (build_content("03-03", "03-03"), "repeats monthDay 03-03"),
        (build_content("03-03", areaPrompts={"mental": ["Why?"]}), "lacks physical"),
    ],
)
def test_invalid_file_imports_nothing(athlete, import_content, content, expected_message):
    import_content(build_content("01-01"))

    result = import_content(content)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert get_themes(athlete, "2027-03-03", "2027-03-03") == {"2027-03-03": "01-01"}


def test_area_prompt_changes_from_day_to_day(import_content, run_in_transaction):
    import_content(build_content("01-01"))
    days = [date(2027, 1, 13) + timedelta(offset) for offset in range(2)]

    prompts = {run_in_transaction(get_area_prompt, area=Area.MENTAL, day=day) for day in days}

    assert prompts == {"mental 1", "mental 2"}
