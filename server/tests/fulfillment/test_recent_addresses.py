from tests.support.letters import create_draft
from tests.support.money import ADDRESS, create_order, create_physical_item


async def create_print_order(client, name):
    item = create_physical_item(await create_draft(client))
    await create_order(client, {**item, "address": {**ADDRESS, "name": name}})


async def test_addresses_are_distinct_and_newest_first(lena):
    for name in ("Grandma", "Mei", "Grandma"):
        await create_print_order(lena, name)

    assert [address["name"] for address in await lena.get_json("/recent-addresses")] == ["Grandma", "Mei"]


async def test_addresses_of_other_users_are_absent(lena, mei):
    await create_print_order(lena, "Grandma")

    assert await mei.get_json("/recent-addresses") == []
