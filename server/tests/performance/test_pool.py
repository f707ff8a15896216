import asyncio

import pytest
from sqlalchemy import exc

from waxwing.core.database import create_engine


@pytest.fixture
async def engine(database_url):
    engine = create_engine(database_url, pool_size=1, max_overflow=0, pool_timeout=1)
    yield engine
    await engine.dispose()


async def test_caller_that_returns_a_connection_queues_behind_the_waiters(engine):
    checkout_order = []

    async def check_out_twice(name):
        for _ in range(2):
            async with engine.connect() as connection:
                await connection.exec_driver_sql("SELECT 1")
                checkout_order.append(name)

    await asyncio.gather(*(check_out_twice(name) for name in "abc"))

    assert checkout_order == list("abcabc")


async def test_every_waiter_times_out_while_the_pool_is_exhausted(engine):
    async with engine.connect():
        results = await asyncio.gather(*(engine.connect().start() for _ in range(3)), return_exceptions=True)

    assert [type(result) for result in results] == [exc.TimeoutError] * 3
