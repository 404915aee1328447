from enum import StrEnum, auto


class RecordType(StrEnum):
    """In upload order: parents come before the records that name them."""

    ROUTINE_ITEMS = "routineItems"
    TRAINING_ITEMS = "trainingItems"
    CHECK_INS = "checkIns"
    DAY_STATUSES = "dayStatuses"
    AWAY_PERIODS = "awayPeriods"
    FUEL_LOGS = "fuelLogs"
    ROUTINE_LOGS = "routineLogs"
    TRAINING_LOGS = "trainingLogs"
    BADGES = "badges"
    GOALS = "goals"
    COURSES = "courses"
    GPA_RESULTS = "gpaResults"
    BREATHING_SESSIONS = "breathingSessions"
    JOURNAL_ENTRIES = "journalEntries"


class Area(StrEnum):
    PHYSICAL = auto()
    MENTAL = auto()
    SPIRITUAL = auto()
    EMOTIONAL = auto()
    FUTURE = auto()


class RoutineSlot(StrEnum):
    MORNING = auto()
    NIGHT = auto()


class TrainingUnit(StrEnum):
    REPS = auto()
    MINUTES = auto()
    COUNT = auto()


class DayStatusKind(StrEnum):
    REST = auto()
    GAME = auto()
    TRAVEL = auto()
    SICK = auto()
    INJURED = auto()


class GoalHorizon(StrEnum):
    YEAR = auto()
    Q90 = auto()
    D30 = auto()
    WEEK = auto()


class GoalStatus(StrEnum):
    ACTIVE = auto()
    DONE = auto()
    DROPPED = auto()


class Grade(StrEnum):
    A_PLUS = "A+"
    A = "A"
    A_MINUS = "A-"
    B_PLUS = "B+"
    B = "B"
    B_MINUS = "B-"
    C_PLUS = "C+"
    C = "C"
    C_MINUS = "C-"
    D_PLUS = "D+"
    D = "D"
    D_MINUS = "D-"
    F = "F"


class CourseType(StrEnum):
    REGULAR = auto()
    HONORS = auto()
    AP = auto()
    IB = auto()
    DUAL = auto()


class JournalEntryType(StrEnum):
    GRATITUDE = auto()
    DOWNLOAD = auto()
