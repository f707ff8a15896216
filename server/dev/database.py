import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine

from waxwing.core.database import Base
from waxwing.core.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///waxwing_dev"


def get_database_url(suffix: str = "") -> str:
    """Return DATABASE_URL with suffix appended to its database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database at database_url if it is absent, and migrate it."""
    url = make_url(database_url)
    name = sql.Identifier(str(url.database))
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if drop_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [url.database]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))
    upgrade_database(database_url)


async def truncate_tables(engine: AsyncEngine) -> None:
    """Empty every table. A short lock_timeout yields to running requests instead of deadlocking with them."""
    table_names = ", ".join(Base.metadata.tables)
    while True:
        try:
            async with engine.begin() as connection:
                await connection.execute(text("SET LOCAL lock_timeout = '200ms'"))
                await connection.execute(text(f"TRUNCATE {table_names} RESTART IDENTITY"))
            return
        except OperationalError as error:
            if not isinstance(error.orig, psycopg.errors.LockNotAvailable):
                raise
