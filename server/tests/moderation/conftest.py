import pytest

from tests.support.gallery import create_post
from tests.support.moderation import create_moderator


@pytest.fixture
async def moderator(create_client, begin_transaction):
    return await create_moderator(create_client, begin_transaction)


@pytest.fixture
async def post_id(lena):
    return await create_post(lena, text="To the ferry crew\nYou let me sit by the engine.")
