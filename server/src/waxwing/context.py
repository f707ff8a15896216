"""The resources of one server process, and the FastAPI dependencies that expose them."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from waxwing.core.database import create_engine
from waxwing.core.rate_limits import RateLimiter
from waxwing.core.settings import Settings
from waxwing.providers.registry import Providers

RATE_LIMIT_POOL_SIZE = 2


class AppContext:
    def __init__(self, settings: Settings, providers: Providers) -> None:
        self.settings = settings
        self.providers = providers
        self.engine = create_engine(settings.database_url, pool_size=settings.database_pool_size, max_overflow=0)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        # For reads only. It shares the pool, and saves the round trips of BEGIN and COMMIT.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.rate_limiter = RateLimiter(
            create_engine(
                settings.database_url, pool_size=RATE_LIMIT_POOL_SIZE, max_overflow=0, isolation_level="AUTOCOMMIT"
            )
        )

    async def close(self) -> None:
        await self.engine.dispose()
        await self.rate_limiter.engine.dispose()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_database_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session
        await session.commit()


async def get_current_time(context: Context) -> datetime:
    return context.providers.clock.now()


# scope="function" commits before the response is sent. An exception rolls back.
DatabaseSession = Annotated[AsyncSession, Depends(get_database_session, scope="function")]
Now = Annotated[datetime, Depends(get_current_time)]
