import asyncio
from uuid import uuid4

from tests.support.clients import get_error_code
from tests.support.rooms import list_message_texts, send_message

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


async def get_unread_count(client):
    return (await client.get_json("/rooms/unread-count"))["unreadCount"]


async def test_concurrent_messages_get_consecutive_sequences(lena, mei, room_id):
    responses = await asyncio.gather(*(send_message(author, room_id, "Hello") for author in [lena, mei] * 3))

    assert sorted(response.json()["sequence"] for response in responses) == [1, 2, 3, 4, 5, 6]


async def test_retried_request_stores_one_message(lena, mei, room_id):
    message_id = uuid4()

    responses = await asyncio.gather(*(send_message(lena, room_id, "Hello", message_id) for _ in range(2)))

    assert responses[0].json()["sequence"] == responses[1].json()["sequence"]
    assert await list_message_texts(mei, room_id) == ["Hello"]


async def test_message_id_of_another_author_is_refused(lena, mei, room_id):
    message_id = uuid4()
    await send_message(lena, room_id, "Hello", message_id)

    assert get_error_code(await send_message(mei, room_id, "Hi", message_id)) == "invalid_request"


async def test_message_arriving_between_pages_shifts_nothing(lena, mei, room_id):
    for text in "abc":
        await send_message(lena, room_id, text)
    first_page = await mei.get_json(f"/rooms/{room_id}/messages", limit=2)

    await send_message(lena, room_id, "d")
    second_page = await mei.get_json(f"/rooms/{room_id}/messages", limit=2, cursor=first_page["nextCursor"])

    assert [message["text"] for message in first_page["items"] + second_page["items"]] == ["c", "b", "a"]


async def test_limit_counts_grapheme_clusters(lena, room_id):
    assert (await send_message(lena, room_id, FAMILY_EMOJI * 500)).status_code == 200
    assert get_error_code(await send_message(lena, room_id, FAMILY_EMOJI * 501)) == "text_too_long"


async def test_room_list_shows_the_last_message_and_unread_count(lena, mei, room_id):
    await send_message(lena, room_id, "First")
    await send_message(lena, room_id, "Second")

    [room] = await mei.get_items("/rooms")

    assert (room["lastMessage"]["text"], room["unreadCount"]) == ("Second", 2)


async def test_own_message_is_not_unread(lena, room_id):
    await send_message(lena, room_id, "Hello")

    assert await get_unread_count(lena) == 0


async def test_read_marker_does_not_pass_the_last_message(lena, mei, room_id):
    await send_message(lena, room_id, "First")
    await mei.put(f"/rooms/{room_id}/read", json={"sequence": 1000})

    await send_message(lena, room_id, "Second")

    assert await get_unread_count(mei) == 1


async def test_block_hides_messages_in_both_directions(lena, mei, room_id):
    await send_message(lena, room_id, "From Lena")
    await send_message(mei, room_id, "From Mei")

    await lena.put(f"/blocks/{mei.user.id}")

    assert await list_message_texts(lena, room_id) == ["From Lena"]
    assert await list_message_texts(mei, room_id) == ["From Mei"]
    assert await get_unread_count(lena) == 0
