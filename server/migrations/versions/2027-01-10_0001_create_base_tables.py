"""Create accounts, records, content and entitlements"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "area_prompts",
        sa.Column(
            "area",
            sa.Enum(
                "physical",
                "mental",
                "spiritual",
                "emotional",
                "future",
                name="area",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("prompts", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("area", name=op.f("pk_area_prompts")),
    )
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
        sa.UniqueConstraint("name", name=op.f("uq_clubs_name")),
    )
    op.create_table(
        "content_days",
        sa.Column("month_day", sa.Text(), nullable=False),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.Column("verse", sa.Text(), nullable=False),
        sa.Column("verse_ref", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("prayer", sa.Text(), nullable=False),
        sa.Column("quote", sa.Text(), nullable=False),
        sa.Column("quote_author", sa.Text(), nullable=True),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("month_day", name=op.f("pk_content_days")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("value", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("athlete", "parent", "coach", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("display_name", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "alert_emails_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column("uploads_paused", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "athletes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("sport", sa.Text(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "rookie", "varsity", "elite", "pro", name="level", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("morning_reminder", sa.Text(), nullable=False),
        sa.Column("night_reminder", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("journal_key_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_athletes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_athletes")),
    )
    op.create_table(
        "away_periods",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(start_date, end_date) ELSE num_nulls(start_date, end_date) END = 0",
            name=op.f("ck_away_periods_tombstone"),
        ),
        sa.CheckConstraint(
            "end_date - start_date BETWEEN 0 AND 29", name=op.f("ck_away_periods_length")
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_away_periods_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_away_periods")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_away_periods_athlete_id_version")
        ),
    )
    op.create_index(op.f("ix_away_periods_id"), "away_periods", ["id"], unique=False)
    op.create_table(
        "badges",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("NOT is_deleted", name=op.f("ck_badges_not_deleted")),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_badges_athlete_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("athlete_id", "kind", name=op.f("pk_badges")),
        sa.UniqueConstraint("athlete_id", "version", name=op.f("uq_badges_athlete_id_version")),
    )
    op.create_table(
        "breathing_sessions",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(minutes, completed_at) ELSE num_nulls(minutes, completed_at) END = 0",
            name=op.f("ck_breathing_sessions_tombstone"),
        ),
        sa.CheckConstraint("minutes BETWEEN 1 AND 10", name=op.f("ck_breathing_sessions_minutes")),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_breathing_sessions_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_breathing_sessions")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_breathing_sessions_athlete_id_version")
        ),
    )
    op.create_index(op.f("ix_breathing_sessions_id"), "breathing_sessions", ["id"], unique=False)
    op.create_table(
        "check_ins",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("physical", sa.Integer(), nullable=True),
        sa.Column("mental", sa.Integer(), nullable=True),
        sa.Column("spiritual", sa.Integer(), nullable=True),
        sa.Column("emotional", sa.Integer(), nullable=True),
        sa.Column("future", sa.Integer(), nullable=True),
        sa.Column(
            "notes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(physical, mental, spiritual, emotional, future, notes, completed_at) ELSE num_nulls(physical, mental, spiritual, emotional, future, notes, completed_at) END = 0",
            name=op.f("ck_check_ins_tombstone"),
        ),
        sa.CheckConstraint(
            "physical BETWEEN 1 AND 5 AND mental BETWEEN 1 AND 5 AND spiritual BETWEEN 1 AND 5 AND emotional BETWEEN 1 AND 5 AND future BETWEEN 1 AND 5",
            name=op.f("ck_check_ins_ratings"),
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_check_ins_athlete_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("athlete_id", "date", name=op.f("pk_check_ins")),
        sa.UniqueConstraint("athlete_id", "version", name=op.f("uq_check_ins_athlete_id_version")),
    )
    op.create_table(
        "clamped_mutations",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_clamped_mutations_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "mutation_id", name=op.f("pk_clamped_mutations")),
    )
    op.create_table(
        "club_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("seat_limit", sa.Integer(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_codes_club_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_club_codes_code_hash")),
    )
    op.create_index(op.f("ix_club_codes_club_id"), "club_codes", ["club_id"], unique=False)
    op.create_table(
        "courses",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "grade",
            sa.Enum(
                "A+",
                "A",
                "A-",
                "B+",
                "B",
                "B-",
                "C+",
                "C",
                "C-",
                "D+",
                "D",
                "D-",
                "F",
                name="grade",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("credits", sa.Double(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "regular",
                "honors",
                "ap",
                "ib",
                "dual",
                name="coursetype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("order", sa.Integer(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            'CASE WHEN is_deleted THEN num_nonnulls(name, grade, credits, type, "order") ELSE num_nulls(name, grade, credits, type, "order") END = 0',
            name=op.f("ck_courses_tombstone"),
        ),
        sa.CheckConstraint("credits BETWEEN 0.25 AND 2", name=op.f("ck_courses_credits")),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_courses_athlete_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_courses")),
        sa.UniqueConstraint("athlete_id", "version", name=op.f("uq_courses_athlete_id_version")),
    )
    op.create_index(op.f("ix_courses_id"), "courses", ["id"], unique=False)
    op.create_table(
        "day_statuses",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "rest",
                "game",
                "travel",
                "sick",
                "injured",
                name="daystatuskind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(status) ELSE num_nulls(status) END = 0",
            name=op.f("ck_day_statuses_tombstone"),
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_day_statuses_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "date", name=op.f("pk_day_statuses")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_day_statuses_athlete_id_version")
        ),
    )
    op.create_table(
        "fuel_logs",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("water_cups", sa.Integer(), nullable=True),
        sa.Column("meals", sa.Integer(), nullable=True),
        sa.Column("sleep_hours", sa.Double(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(water_cups, meals, sleep_hours) ELSE num_nulls(water_cups, meals, sleep_hours) END = 0",
            name=op.f("ck_fuel_logs_tombstone"),
        ),
        sa.CheckConstraint("meals BETWEEN 0 AND 5", name=op.f("ck_fuel_logs_meals")),
        sa.CheckConstraint("sleep_hours BETWEEN 0 AND 16", name=op.f("ck_fuel_logs_sleep_hours")),
        sa.CheckConstraint("water_cups BETWEEN 0 AND 30", name=op.f("ck_fuel_logs_water_cups")),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_fuel_logs_athlete_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("athlete_id", "date", name=op.f("pk_fuel_logs")),
        sa.UniqueConstraint("athlete_id", "version", name=op.f("uq_fuel_logs_athlete_id_version")),
    )
    op.create_table(
        "goals",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "horizon",
            sa.Enum("year", "q90", "d30", "week", name="goalhorizon", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("parent_goal_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("why", sa.Text(), nullable=True),
        sa.Column(
            "area",
            sa.Enum(
                "physical",
                "mental",
                "spiritual",
                "emotional",
                "future",
                name="area",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("target_value", sa.Double(), nullable=True),
        sa.Column("current_value", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "done", "dropped", name="goalstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(horizon, title, why, area, start_date, due_date, target_value, current_value, unit, status, parent_goal_id) ELSE num_nulls(horizon, title, why, area, start_date, due_date, target_value, current_value, unit, status) END = 0",
            name=op.f("ck_goals_tombstone"),
        ),
        sa.CheckConstraint("due_date > start_date", name=op.f("ck_goals_dates")),
        sa.CheckConstraint("target_value > 0 AND current_value >= 0", name=op.f("ck_goals_values")),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_goals_athlete_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_goals")),
        sa.UniqueConstraint("athlete_id", "version", name=op.f("uq_goals_athlete_id_version")),
    )
    op.create_index(op.f("ix_goals_id"), "goals", ["id"], unique=False)
    op.create_table(
        "gpa_results",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("term_name", sa.Text(), nullable=True),
        sa.Column(
            "courses", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(term_name, courses, saved_at) ELSE num_nulls(term_name, courses, saved_at) END = 0",
            name=op.f("ck_gpa_results_tombstone"),
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_gpa_results_athlete_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_gpa_results")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_gpa_results_athlete_id_version")
        ),
    )
    op.create_index(op.f("ix_gpa_results_id"), "gpa_results", ["id"], unique=False)
    op.create_table(
        "journal_entries",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("gratitude", "download", name="journalentrytype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("key_id", sa.Text(), nullable=True),
        sa.Column("ciphertext", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(type, date, key_id, ciphertext, created_at) ELSE num_nulls(type, date, key_id, ciphertext, created_at) END = 0",
            name=op.f("ck_journal_entries_tombstone"),
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_journal_entries_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_journal_entries")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_journal_entries_athlete_id_version")
        ),
    )
    op.create_index(op.f("ix_journal_entries_id"), "journal_entries", ["id"], unique=False)
    op.create_table(
        "routine_items",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "slot",
            sa.Enum("morning", "night", name="routineslot", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("archived_on", sa.Date(), nullable=True),
        sa.Column("schedules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("NOT is_deleted", name=op.f("ck_routine_items_not_deleted")),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_routine_items_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_routine_items")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_routine_items_athlete_id_version")
        ),
    )
    op.create_index(op.f("ix_routine_items_id"), "routine_items", ["id"], unique=False)
    op.create_table(
        "routine_logs",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(done) ELSE num_nulls(done) END = 0",
            name=op.f("ck_routine_logs_tombstone"),
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_routine_logs_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "date", "item_id", name=op.f("pk_routine_logs")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_routine_logs_athlete_id_version")
        ),
    )
    op.create_table(
        "sync_counters",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "type_versions",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_sync_counters_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", name=op.f("pk_sync_counters")),
    )
    op.create_table(
        "training_items",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("reps", "minutes", "count", name="trainingunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("archived_on", sa.Date(), nullable=True),
        sa.Column("schedules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("NOT is_deleted", name=op.f("ck_training_items_not_deleted")),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_training_items_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "id", name=op.f("pk_training_items")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_training_items_athlete_id_version")
        ),
    )
    op.create_index(op.f("ix_training_items_id"), "training_items", ["id"], unique=False)
    op.create_table(
        "training_logs",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Double(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN is_deleted THEN num_nonnulls(amount) ELSE num_nulls(amount) END = 0",
            name=op.f("ck_training_logs_tombstone"),
        ),
        sa.CheckConstraint("amount BETWEEN 0 AND 100000", name=op.f("ck_training_logs_amount")),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_training_logs_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", "date", "item_id", name=op.f("pk_training_logs")),
        sa.UniqueConstraint(
            "athlete_id", "version", name=op.f("uq_training_logs_athlete_id_version")
        ),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "entitlement_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "trial", "store", "club", name="entitlementsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purchase_id", sa.Text(), nullable=True),
        sa.Column("plan_id", sa.Text(), nullable=True),
        sa.Column("club_code_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(source = 'club') = (club_code_id IS NOT NULL)",
            name=op.f("ck_entitlement_grants_club_code"),
        ),
        sa.CheckConstraint(
            "(source = 'store') = (purchase_id IS NOT NULL)",
            name=op.f("ck_entitlement_grants_purchase"),
        ),
        sa.ForeignKeyConstraint(
            ["club_code_id"],
            ["club_codes.id"],
            name=op.f("fk_entitlement_grants_club_code_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_entitlement_grants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlement_grants")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_entitlement_grants_purchase_id")),
        sa.UniqueConstraint(
            "user_id", "club_code_id", name=op.f("uq_entitlement_grants_user_id_club_code_id")
        ),
    )
    op.create_index(
        op.f("ix_entitlement_grants_club_code_id"),
        "entitlement_grants",
        ["club_code_id"],
        unique=False,
    )
    op.execute("INSERT INTO sync_epoch (value) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index(op.f("ix_entitlement_grants_club_code_id"), table_name="entitlement_grants")
    op.drop_table("entitlement_grants")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("training_logs")
    op.drop_index(op.f("ix_training_items_id"), table_name="training_items")
    op.drop_table("training_items")
    op.drop_table("sync_counters")
    op.drop_table("routine_logs")
    op.drop_index(op.f("ix_routine_items_id"), table_name="routine_items")
    op.drop_table("routine_items")
    op.drop_index(op.f("ix_journal_entries_id"), table_name="journal_entries")
    op.drop_table("journal_entries")
    op.drop_index(op.f("ix_gpa_results_id"), table_name="gpa_results")
    op.drop_table("gpa_results")
    op.drop_index(op.f("ix_goals_id"), table_name="goals")
    op.drop_table("goals")
    op.drop_table("fuel_logs")
    op.drop_table("day_statuses")
    op.drop_index(op.f("ix_courses_id"), table_name="courses")
    op.drop_table("courses")
    op.drop_index(op.f("ix_club_codes_club_id"), table_name="club_codes")
    op.drop_table("club_codes")
    op.drop_table("clamped_mutations")
    op.drop_table("check_ins")
    op.drop_index(op.f("ix_breathing_sessions_id"), table_name="breathing_sessions")
    op.drop_table("breathing_sessions")
    op.drop_table("badges")
    op.drop_index(op.f("ix_away_periods_id"), table_name="away_periods")
    op.drop_table("away_periods")
    op.drop_table("athletes")
    op.drop_table("users")
    op.drop_table("sync_epoch")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("content_days")
    op.drop_table("clubs")
    op.drop_table("area_prompts")
