"""Fails if the migrations do not produce the schema that the models declare."""

from alembic import command

from dev.database import get_database_url, prepare_database
from waxwing.core.migrations import create_alembic_config

database_url = get_database_url("_migrations")
prepare_database(database_url, drop_existing=True)
command.check(create_alembic_config(database_url))
