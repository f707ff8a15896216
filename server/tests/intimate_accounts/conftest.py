import pytest

from tests.support.intimate_accounts import create_account


@pytest.fixture
async def sam(create_client):
    """A user who is not a friend of Lena."""
    return await create_client("Sam")


@pytest.fixture
async def new_account(lena):
    """Lena's partner account, not activated."""
    return await create_account(lena)


@pytest.fixture
async def shared_account(lena, sam):
    """Lena's partner account, held by Sam."""
    return await create_account(lena, holder=sam)
