"""Add links, notes, alerts, teams and families"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_invites_athlete_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["used_by"], ["users.id"], name=op.f("fk_invites_used_by"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_athlete_id"), "invites", ["athlete_id"], unique=False)
    op.create_index(op.f("ix_invites_used_by"), "invites", ["used_by"], unique=False)
    op.create_table(
        "links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("adult_id", sa.Uuid(), nullable=False),
        sa.Column(
            "adult_role",
            sa.Enum("athlete", "parent", "coach", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_muted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_team_only", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_guardian", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["adult_id"], ["users.id"], name=op.f("fk_links_adult_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_links_athlete_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_links")),
        sa.UniqueConstraint("athlete_id", "adult_id", name=op.f("uq_links_athlete_id_adult_id")),
    )
    op.create_index(op.f("ix_links_adult_id"), "links", ["adult_id"], unique=False)
    op.create_table(
        "note_blocks",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_note_blocks_athlete_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_note_blocks_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("athlete_id", "coach_id", name=op.f("pk_note_blocks")),
    )
    op.create_index(op.f("ix_note_blocks_coach_id"), "note_blocks", ["coach_id"], unique=False)
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("from_adult_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_visible_to_parents", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_notes_athlete_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["from_adult_id"], ["users.id"], name=op.f("fk_notes_from_adult_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index(
        op.f("ix_notes_athlete_id_sequence_number"),
        "notes",
        ["athlete_id", "sequence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_notes_from_adult_id"), "notes", ["from_adult_id"], unique=False)
    op.create_index(
        "ix_notes_unread",
        "notes",
        ["athlete_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("link_added", "link_removed", name="noticekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("other_user_id", sa.Uuid(), nullable=True),
        sa.Column("is_mail_pending", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["other_user_id"],
            ["users.id"],
            name=op.f("fk_notices_other_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(
        "ix_notices_mail_pending",
        "notices",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_mail_pending"),
    )
    op.create_index(op.f("ix_notices_other_user_id"), "notices", ["other_user_id"], unique=False)
    op.create_index(op.f("ix_notices_user_id"), "notices", ["user_id"], unique=False)
    op.create_table(
        "summary_cache",
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("trend", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_summary_cache_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("athlete_id", name=op.f("pk_summary_cache")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_teams_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("join_code", name=op.f("uq_teams_join_code")),
    )
    op.create_index(op.f("ix_teams_coach_id"), "teams", ["coach_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("missed_day_count", sa.Integer(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_send_pending", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("fk_alerts_link_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_link_id_date"), "alerts", ["link_id", "date"], unique=False)
    op.create_index(
        "ix_alerts_send_pending",
        "alerts",
        ["link_id"],
        unique=False,
        postgresql_where=sa.text("is_send_pending"),
    )
    op.create_table(
        "child_sign_in_codes",
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["links.id"],
            name=op.f("fk_child_sign_in_codes_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("link_id", name=op.f("pk_child_sign_in_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_child_sign_in_codes_code_hash")),
    )
    op.create_table(
        "consents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "child_creation",
                "invite",
                "existing_link",
                name="consentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notice_version", sa.Integer(), nullable=False),
        sa.Column("given_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_consents_athlete_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("fk_consents_link_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["users.id"], name=op.f("fk_consents_parent_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consents")),
        sa.UniqueConstraint("link_id", name=op.f("uq_consents_link_id")),
    )
    op.create_index(op.f("ix_consents_athlete_id"), "consents", ["athlete_id"], unique=False)
    op.create_index(op.f("ix_consents_parent_id"), "consents", ["parent_id"], unique=False)
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False
    )
    op.create_table(
        "join_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("athlete_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_join_requests_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_join_requests_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_join_requests")),
        sa.UniqueConstraint(
            "team_id", "athlete_id", name=op.f("uq_join_requests_team_id_athlete_id")
        ),
    )
    op.create_index(
        op.f("ix_join_requests_athlete_id"), "join_requests", ["athlete_id"], unique=False
    )
    op.create_table(
        "team_members",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("fk_team_members_link_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_team_members_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "link_id", name=op.f("pk_team_members")),
    )
    op.create_index(op.f("ix_team_members_link_id"), "team_members", ["link_id"], unique=False)
    op.add_column(
        "athletes",
        sa.Column("is_under_13", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "athletes",
        sa.Column(
            "alerts_due_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )
    op.add_column("athletes", sa.Column("alerts_evaluated_date", sa.Date(), nullable=True))
    op.create_index(op.f("ix_athletes_alerts_due_at"), "athletes", ["alerts_due_at"], unique=False)
    op.create_index(
        op.f("ix_athletes_birth_year"),
        "athletes",
        ["birth_year"],
        unique=False,
        postgresql_where=sa.text("is_under_13"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_athletes_birth_year"),
        table_name="athletes",
        postgresql_where=sa.text("is_under_13"),
    )
    op.drop_index(op.f("ix_athletes_alerts_due_at"), table_name="athletes")
    op.drop_column("athletes", "alerts_evaluated_date")
    op.drop_column("athletes", "alerts_due_at")
    op.drop_column("athletes", "is_under_13")
    op.drop_index(op.f("ix_team_members_link_id"), table_name="team_members")
    op.drop_table("team_members")
    op.drop_index(op.f("ix_join_requests_athlete_id"), table_name="join_requests")
    op.drop_table("join_requests")
    op.drop_index(op.f("ix_device_tokens_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_consents_parent_id"), table_name="consents")
    op.drop_index(op.f("ix_consents_athlete_id"), table_name="consents")
    op.drop_table("consents")
    op.drop_table("child_sign_in_codes")
    op.drop_index(
        "ix_alerts_send_pending", table_name="alerts", postgresql_where=sa.text("is_send_pending")
    )
    op.drop_index(op.f("ix_alerts_link_id_date"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("ix_teams_coach_id"), table_name="teams")
    op.drop_table("teams")
    op.drop_table("summary_cache")
    op.drop_index(op.f("ix_notices_user_id"), table_name="notices")
    op.drop_index(op.f("ix_notices_other_user_id"), table_name="notices")
    op.drop_index(
        "ix_notices_mail_pending", table_name="notices", postgresql_where=sa.text("is_mail_pending")
    )
    op.drop_table("notices")
    op.drop_index(
        "ix_notes_unread", table_name="notes", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_notes_from_adult_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_athlete_id_sequence_number"), table_name="notes")
    op.drop_table("notes")
    op.drop_index(op.f("ix_note_blocks_coach_id"), table_name="note_blocks")
    op.drop_table("note_blocks")
    op.drop_index(op.f("ix_links_adult_id"), table_name="links")
    op.drop_table("links")
    op.drop_index(op.f("ix_invites_used_by"), table_name="invites")
    op.drop_index(op.f("ix_invites_athlete_id"), table_name="invites")
    op.drop_table("invites")
