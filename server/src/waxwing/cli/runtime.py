import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import create_engine
from waxwing.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run operation in one transaction on the database at DATABASE_URL."""

    async def run_operation() -> ResultT:
        engine = create_engine(DatabaseSettings().database_url)
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
