import asyncio

from sqlalchemy import select

from tests.support.clients import get_error_code
from tests.support.rooms import add_member, create_room, list_message_texts, send_message
from tests.support.steps import sync_steps
from waxwing.core.limits import MAX_ROOM_MEMBERS
from waxwing.rooms.models import Room, RoomMessage


async def get_step_counts(client, room_id):
    room = await client.get_json(f"/rooms/{room_id}")
    return [(member["user"]["nickname"], member["stepCount"]) for member in room["members"]]


async def test_member_adds_their_own_friend(mei, room_id, create_client):
    jonas = await create_client("Jonas", friend_of=mei)

    await add_member(mei, room_id, jonas)

    assert [room["memberCount"] for room in await jonas.get_items("/rooms")] == [3]


async def test_member_cannot_add_a_stranger(lena, outsider, room_id):
    assert get_error_code(await add_member(lena, room_id, outsider)) == "room_member_not_friend"


async def test_concurrent_additions_stop_at_the_member_limit(lena, create_client):
    friends = [await create_client(friend_of=lena) for _ in range(MAX_ROOM_MEMBERS)]
    room_id = await create_room(lena, *friends[2:])

    responses = await asyncio.gather(*(add_member(lena, room_id, friend) for friend in friends[:2]))

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_new_member_sees_no_earlier_messages(lena, room_id, create_client):
    jonas = await create_client("Jonas", friend_of=lena)
    await send_message(lena, room_id, "Before")

    await add_member(lena, room_id, jonas)
    await send_message(lena, room_id, "After")

    assert await list_message_texts(jonas, room_id) == ["After"]


async def test_outsider_is_refused_by_every_room_route(outsider, room_id):
    responses = [
        await outsider.get(f"/rooms/{room_id}"),
        await outsider.get(f"/rooms/{room_id}/messages"),
        await outsider.put(f"/rooms/{room_id}/name", json={"name": "Mine"}),
        await outsider.put(f"/rooms/{room_id}/read", json={"sequence": 1}),
        await outsider.delete(f"/rooms/{room_id}/members/me"),
        await add_member(outsider, room_id, outsider),
        await send_message(outsider, room_id, "Hello"),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_member_who_left_cannot_read_messages(lena, mei, room_id):
    await send_message(lena, room_id, "Hello")

    await mei.delete(f"/rooms/{room_id}/members/me")

    assert (await mei.get(f"/rooms/{room_id}/messages")).status_code == 404
    assert await mei.get_items("/rooms") == []


async def test_members_show_only_shared_steps(lena, mei, room_id, clock):
    await sync_steps(lena, {clock.now().date(): 9000})
    await sync_steps(mei, {clock.now().date(): 6980})

    await lena.put("/steps/sharing", json={"isSharing": False})

    assert await get_step_counts(mei, room_id) == [("Mei", 6980), ("Lena", None)]


async def test_blocked_member_does_not_see_the_blocker_steps(lena, mei, room_id, clock):
    await sync_steps(lena, {clock.now().date(): 9000})

    await lena.put(f"/blocks/{mei.user.id}")

    assert ("Lena", None) in await get_step_counts(mei, room_id)


async def test_room_is_deleted_when_its_last_member_leaves(begin_transaction, lena, mei, room_id):
    await send_message(lena, room_id, "Last one out")

    for member in (lena, mei):
        (await member.delete(f"/rooms/{room_id}/members/me")).raise_for_status()

    async with begin_transaction() as session:
        assert (await session.scalar(select(Room)), await session.scalar(select(RoomMessage))) == (None, None)
