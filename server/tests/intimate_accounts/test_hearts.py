import asyncio
from datetime import UTC, datetime, timedelta

from tests.support.clients import get_error_code
from tests.support.intimate_accounts import create_account
from waxwing.users.models import User


async def set_time_zone(begin_transaction, client, time_zone):
    async with begin_transaction() as session:
        (await session.get_one(User, client.user.id)).time_zone = time_zone


async def test_thirty_concurrent_hearts_add_ten(lena, shared_account):
    await asyncio.gather(*(shared_account.send_heart(lena) for _ in range(30)))

    assert (await shared_account.get_detail(lena))["intimacy"] == 10


async def test_each_partner_has_their_own_hearts(lena, sam, shared_account):
    await shared_account.send_heart(lena)

    assert (await shared_account.get_detail(lena))["remainingHeartCount"] == 9
    assert (await shared_account.get_detail(sam))["remainingHeartCount"] == 10


async def test_hearts_reset_at_local_midnight(lena, shared_account, clock, begin_transaction):
    await set_time_zone(begin_transaction, lena, "Asia/Shanghai")
    clock.set_time(datetime(2027, 1, 10, 15, 59, tzinfo=UTC))
    await shared_account.send_heart(lena)

    clock.advance_by(timedelta(minutes=2))

    assert (await shared_account.get_detail(lena))["remainingHeartCount"] == 10


async def test_time_zone_with_an_earlier_date_grants_no_hearts(lena, shared_account, clock, begin_transaction):
    clock.set_time(datetime(2027, 1, 10, 1, tzinfo=UTC))
    await shared_account.send_heart(lena)

    await set_time_zone(begin_transaction, lena, "America/Los_Angeles")

    assert (await shared_account.get_detail(lena))["remainingHeartCount"] == 9


async def test_heart_needs_a_holder(lena, new_account):
    assert get_error_code(await new_account.send_heart(lena)) == "intimate_account_not_activated"


async def test_heart_needs_a_partner_account(lena, sam):
    account = await create_account(lena, holder=sam, kind="friend")

    assert (await account.send_heart(lena)).status_code == 422
