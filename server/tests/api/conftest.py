import pytest

from tests.support.resources import create_resources


@pytest.fixture
async def resources(environment, lena, mei, create_client, begin_transaction):
    return await create_resources(environment, lena, mei, create_client, begin_transaction)
