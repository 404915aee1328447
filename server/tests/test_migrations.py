from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import text

from dev.databases import create_alembic_config


def test_migrations_match_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_have_one_head(database_url):
    assert len(ScriptDirectory.from_config(create_alembic_config(database_url)).get_heads()) == 1


def test_every_foreign_key_leads_an_index(db):
    # Without one, each deletion of the referenced row scans the table.
    select_unindexed_keys = text(
        "SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS ("
        "SELECT FROM pg_index"
        " WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL)"
    )

    assert db.scalars(select_unindexed_keys).all() == []
