import asyncio

from alembic import context
from sqlalchemy import Connection

import waxwing.app  # noqa: F401 (imports every model)
from waxwing.core.database import Base, create_engine
from waxwing.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
