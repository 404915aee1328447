"""Add streak checkpoints to the summary cache"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("TRUNCATE summary_cache")
    op.add_column("summary_cache", sa.Column("checkpoint_date", sa.Date(), nullable=False))
    op.add_column(
        "summary_cache", sa.Column("checkpoint_current_streak", sa.Integer(), nullable=False)
    )
    op.add_column(
        "summary_cache", sa.Column("checkpoint_best_streak", sa.Integer(), nullable=False)
    )


def downgrade() -> None:
    op.drop_column("summary_cache", "checkpoint_best_streak")
    op.drop_column("summary_cache", "checkpoint_current_streak")
    op.drop_column("summary_cache", "checkpoint_date")
