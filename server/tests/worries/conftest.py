import pytest

from tests.support.worries import post_worry


@pytest.fixture
async def worry_id(lena):
    """A worry whose author is Lena."""
    return await post_worry(lena)
