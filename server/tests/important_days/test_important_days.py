from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.intimate_accounts import create_account

DAY = {
    "title": "Birthday",
    "date": "2027-08-27",
    "isLunar": False,
    "repeat": "yearly",
    "leadDays": 1,
    "recipient": None,
}


async def put_day(client, day_id=None, **changes):
    return await client.put(f"/important-days/{day_id or uuid4()}", json=DAY | changes)


def create_friend_json(client):
    return {"kind": "friend", "id": str(client.user.id), "name": client.user.nickname}


async def list_recipients(client):
    return [day["recipient"] for day in await client.get_items("/important-days")]


async def test_second_save_replaces_the_day(lena):
    day_id = str(uuid4())
    await put_day(lena, day_id)

    await put_day(lena, day_id, title="Wedding")

    assert await lena.get_items("/important-days") == [DAY | {"id": day_id, "title": "Wedding"}]


async def test_another_user_can_neither_see_nor_change_a_day(lena, mei):
    day_id = uuid4()
    await put_day(lena, day_id)

    assert await mei.get_items("/important-days") == []
    assert (await put_day(mei, day_id)).status_code == 404
    assert (await mei.delete(f"/important-days/{day_id}")).status_code == 404


async def test_deleted_day_leaves_the_list(lena):
    day_id = uuid4()
    await put_day(lena, day_id)

    await lena.delete(f"/important-days/{day_id}")

    assert await lena.get_items("/important-days") == []


@pytest.mark.parametrize("changes", [{"title": " "}, {"leadDays": 2}, {"date": "1899-12-31"}, {"date": "2027-02-29"}])
async def test_invalid_day_is_refused(lena, changes):
    assert (await put_day(lena, **changes)).status_code == 422


async def test_day_names_a_friend(lena, mei):
    await put_day(lena, recipient=create_friend_json(mei))

    assert await list_recipients(lena) == [create_friend_json(mei)]


async def test_day_cannot_name_an_outsider(lena, outsider):
    assert get_error_code(await put_day(lena, recipient=create_friend_json(outsider))) == "invalid_recipient"


async def test_day_outlives_the_friendship(lena, mei):
    await put_day(lena, recipient=create_friend_json(mei))

    await lena.delete(f"/friends/{mei.user.id}")

    assert await list_recipients(lena) == [None]


async def test_day_outlives_the_intimate_account(lena):
    account = await create_account(lena)
    await put_day(lena, recipient=account.recipient.model_dump(mode="json"))

    await lena.delete(account.path)

    assert await list_recipients(lena) == [None]


async def test_holder_sees_the_owners_nickname_as_the_recipient(lena, mei):
    account = await create_account(lena, holder=mei)

    await put_day(mei, recipient=account.recipient.model_dump(mode="json"))

    assert [recipient["name"] for recipient in await list_recipients(mei)] == ["Lena"]
