import pytest

from tests.support.rooms import create_room


@pytest.fixture
async def room_id(lena, mei):
    """A room whose members are Lena and Mei."""
    return await create_room(lena, mei)
