"""The record types. A new type needs a model, a schema, a migration and an entry here."""

from app.records.enums import RecordType
from app.records.models.days import AwayPeriodRow, CheckInRow, DayStatusRow, FuelLogRow
from app.records.models.goals import CourseRow, GoalRow, GpaResultRow
from app.records.models.habits import (
    BadgeRow,
    RoutineItemRow,
    RoutineLogRow,
    TrainingItemRow,
    TrainingLogRow,
)
from app.records.models.mindset import BreathingSessionRow, JournalEntryRow
from app.records.schemas.days import AwayPeriod, CheckIn, DayStatus, FuelLog
from app.records.schemas.goals import Course, Goal, GpaResult
from app.records.schemas.habits import Badge, RoutineItem, RoutineLog, TrainingItem, TrainingLog
from app.records.schemas.mindset import BreathingSession, JournalEntry
from app.records.spec import ParentReference, RecordSpec

_SPECS = [
    RecordSpec(
        RecordType.ROUTINE_ITEMS,
        RoutineItemRow,
        RoutineItem,
        is_deletable=False,
        affects_reports=True,
    ),
    RecordSpec(
        RecordType.TRAINING_ITEMS,
        TrainingItemRow,
        TrainingItem,
        is_deletable=False,
        affects_reports=True,
    ),
    RecordSpec(RecordType.CHECK_INS, CheckInRow, CheckIn, affects_reports=True),
    RecordSpec(RecordType.DAY_STATUSES, DayStatusRow, DayStatus, affects_reports=True),
    RecordSpec(RecordType.AWAY_PERIODS, AwayPeriodRow, AwayPeriod, affects_reports=True),
    RecordSpec(RecordType.FUEL_LOGS, FuelLogRow, FuelLog, affects_reports=True),
    RecordSpec(
        RecordType.ROUTINE_LOGS,
        RoutineLogRow,
        RoutineLog,
        parent=ParentReference("item_id", RoutineItemRow),
        affects_reports=True,
    ),
    RecordSpec(
        RecordType.TRAINING_LOGS,
        TrainingLogRow,
        TrainingLog,
        parent=ParentReference("item_id", TrainingItemRow),
        affects_reports=True,
    ),
    RecordSpec(RecordType.BADGES, BadgeRow, Badge, is_deletable=False, affects_reports=True),
    RecordSpec(RecordType.GOALS, GoalRow, Goal, parent=ParentReference("parent_goal_id", GoalRow)),
    RecordSpec(RecordType.COURSES, CourseRow, Course),
    RecordSpec(RecordType.GPA_RESULTS, GpaResultRow, GpaResult),
    RecordSpec(RecordType.BREATHING_SESSIONS, BreathingSessionRow, BreathingSession),
    RecordSpec(RecordType.JOURNAL_ENTRIES, JournalEntryRow, JournalEntry, page_size=100),
]

RECORD_SPECS = {spec.record_type: spec for spec in _SPECS}
