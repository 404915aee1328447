"""The goals, courses and breathing sessions of the Varsity demo athlete."""

from collections.abc import Iterator
from datetime import timedelta

from app.records.enums import Area, CourseType, GoalHorizon, GoalStatus, Grade
from app.records.schemas.goals import Course, Goal, GpaResult
from app.records.schemas.mindset import BreathingSession
from dev.demo.history import DemoRecord
from dev.demo.seeder import DemoAthlete

# Each goal is the parent of the next: horizon, title, elapsed days, total days, progress.
GOAL_CHAIN = [
    (GoalHorizon.YEAR, "Earn a starting spot in midfield", 140, 365, (64, 150, "extra sessions")),
    (GoalHorizon.Q90, "Make my left foot a weapon", 50, 90, (21, 36, "sessions")),
    (GoalHorizon.D30, "Score 200 left-footed finishes", 15, 30, (70, 200, "finishes")),
    (GoalHorizon.WEEK, "Stay after practice three times", 3, 7, (2, 3, "practices")),
]
COURSES = [
    ("AP Biology", Grade.A_MINUS, 1, CourseType.AP),
    ("Honors English", Grade.A, 1, CourseType.HONORS),
    ("Algebra II", Grade.B_PLUS, 1, CourseType.REGULAR),
    ("Spanish III", Grade.A, 1, CourseType.REGULAR),
    ("Sports Medicine", Grade.A, 0.5, CourseType.DUAL),
]


def generate_goals(athlete: DemoAthlete) -> Iterator[DemoRecord]:
    parent_goal_id = None
    for horizon, title, elapsed_days, total_days, (current, target, unit) in GOAL_CHAIN:
        start_date = athlete.today - timedelta(elapsed_days)
        goal = Goal(
            horizon=horizon,
            parent_goal_id=parent_goal_id,
            title=title,
            why="" if parent_goal_id else "I want my team to count on me when it matters.",
            area=Area.PHYSICAL,
            start_date=start_date,
            due_date=start_date + timedelta(total_days),
            target_value=target,
            current_value=current,
            unit=unit,
            status=GoalStatus.ACTIVE,
        )
        parent_goal_id = athlete.derive_id(title)
        yield parent_goal_id, goal


def generate_grades(athlete: DemoAthlete) -> Iterator[DemoRecord]:
    courses = [
        Course(name=name, grade=grade, credits=credits, type=course_type, order=order)
        for order, (name, grade, credits, course_type) in enumerate(COURSES)
    ]
    for course in courses:
        yield athlete.derive_id(course.name), course
    saved_at = athlete.get_instant(athlete.start_date + timedelta(70), 17)
    result = GpaResult(term_name="First quarter", courses=courses[:4], saved_at=saved_at)
    yield athlete.derive_id(result.term_name), result


def generate_breathing_sessions(athlete: DemoAthlete) -> Iterator[DemoRecord]:
    for offset in range(2, (athlete.today - athlete.start_date).days, 5):
        completed_at = athlete.get_instant(athlete.start_date + timedelta(offset), 15, 30)
        session = BreathingSession(minutes=2 + offset % 4, completed_at=completed_at)
        yield athlete.derive_id(f"breathing:{offset}"), session
