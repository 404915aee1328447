from alembic import command
from alembic.script import ScriptDirectory

from dev.databases import create_alembic_config


def test_migrations_match_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_have_one_head(database_url):
    assert len(ScriptDirectory.from_config(create_alembic_config(database_url)).get_heads()) == 1
