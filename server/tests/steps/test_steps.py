from datetime import UTC, datetime

import pytest

from tests.support.clients import get_error_code
from tests.support.steps import get_ranking, sync_steps
from waxwing.core.limits import MAX_DAILY_STEPS


@pytest.fixture(autouse=True)
def set_evening_time(clock):
    clock.set_time(datetime(2027, 1, 10, 18, 0, tzinfo=UTC))


async def test_ranking_orders_the_user_and_friends_by_step_count(lena, mei):
    await sync_steps(lena, {"2027-01-10": 7639})
    await sync_steps(mei, {"2027-01-10": 9000})

    assert await get_ranking(lena) == [("Mei", 9000), ("Lena", 7639)]


async def test_repeated_sync_replaces_the_day(lena):
    await sync_steps(lena, {"2027-01-10": 9000})

    await sync_steps(lena, {"2027-01-10": 7639})

    assert await get_ranking(lena) == [("Lena", 7639)]


async def test_ranking_excludes_users_who_are_not_friends(lena, outsider):
    await sync_steps(outsider, {"2027-01-10": 9000})

    assert await get_ranking(lena) == []


async def test_ranking_uses_the_date_in_the_viewer_time_zone(lena):
    await lena.put("/me/locale", json={"language": "zh", "timeZone": "Asia/Shanghai"})

    await sync_steps(lena, {"2027-01-10": 9000, "2027-01-11": 12}, utc_offset_minutes=480)

    assert await get_ranking(lena) == [("Lena", 12)]


@pytest.mark.parametrize("date", ["2027-01-11", "2027-01-02"])
async def test_date_outside_the_last_week_is_refused(lena, date):
    assert get_error_code(await sync_steps(lena, {date: 100})) == "step_date_out_of_range"


@pytest.mark.parametrize("step_count", [-1, MAX_DAILY_STEPS + 1])
async def test_impossible_step_count_is_refused(lena, step_count):
    assert get_error_code(await sync_steps(lena, {"2027-01-10": step_count})) == "invalid_request"


async def test_denied_access_removes_the_user_from_rankings(lena, mei):
    await sync_steps(lena, {"2027-01-10": 7639})

    await lena.delete("/steps")

    assert await get_ranking(mei) == []


async def test_sync_does_not_undo_switching_sharing_off(lena, mei):
    await lena.put("/steps/sharing", json={"isSharing": False})

    await sync_steps(lena, {"2027-01-10": 7639})

    assert await get_ranking(mei) == []
    assert await lena.get_json("/steps/sharing") == {"isSharing": False}


async def test_switching_sharing_on_restores_the_ranking_entry(lena, mei):
    await sync_steps(lena, {"2027-01-10": 7639})
    await lena.put("/steps/sharing", json={"isSharing": False})

    await lena.put("/steps/sharing", json={"isSharing": True})

    assert await get_ranking(mei) == [("Lena", 7639)]
