from alembic import context
from sqlalchemy import NullPool, create_engine

import app.main  # noqa: F401  (imports every model)
from app.commands import load_settings
from app.database import Base, parse_database_url
from app.settings import DatabaseSettings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
