from tests.support.processes import connect_events, create_http_client, receive_event
from tests.support.pushes import receive_pushes, register_push_token
from tests.support.rooms import list_message_texts, send_message


async def receive_topic_after_message(server_url, author, room_id, listener):
    """Send a message and then a marker event. Return the topic of the first event that listener receives."""
    async with connect_events(server_url, listener) as websocket:
        await send_message(author, room_id, "Hello")
        await listener.put("/steps/sharing", json={"isSharing": False})
        return (await receive_event(websocket))["topic"]


async def test_message_sent_to_one_process_reaches_a_member_on_another(server_urls, lena, mei, room_id):
    async with create_http_client(server_urls[0], lena) as sender, connect_events(server_urls[1], mei) as websocket:
        await send_message(sender, room_id, "Hello")

        assert await receive_event(websocket) == {"topic": "rooms", "resourceId": room_id}
        assert await list_message_texts(mei, room_id) == ["Hello"]


async def test_reconnect_misses_and_repeats_nothing(server_urls, lena, mei, room_id):
    async with connect_events(server_urls[0], mei) as websocket:
        await send_message(lena, room_id, "Connected")
        await receive_event(websocket)

    await send_message(lena, room_id, "Disconnected")

    async with connect_events(server_urls[1], mei) as websocket:
        assert await list_message_texts(mei, room_id) == ["Connected", "Disconnected"]
        await send_message(lena, room_id, "Reconnected")
        await receive_event(websocket)
        assert await list_message_texts(mei, room_id) == ["Connected", "Disconnected", "Reconnected"]


async def test_outsider_receives_no_room_event(server_urls, lena, outsider, room_id):
    assert await receive_topic_after_message(server_urls[0], lena, room_id, outsider) == "steps"


async def test_member_who_left_receives_no_room_event(server_urls, lena, mei, room_id):
    await mei.delete(f"/rooms/{room_id}/members/me")

    assert await receive_topic_after_message(server_urls[0], lena, room_id, mei) == "steps"


async def test_only_the_first_unread_message_is_pushed(environment, lena, mei, room_id):
    await environment.run_worker_tasks()
    await register_push_token(mei)

    await send_message(lena, room_id, "First")
    await send_message(lena, room_id, "Second")

    assert [push.body for push in await receive_pushes(environment, mei)] == ["Lena wrote in “Lunch walk”"]


async def test_member_who_left_receives_no_push(environment, lena, mei, room_id):
    await environment.run_worker_tasks()
    await register_push_token(mei)
    await mei.delete(f"/rooms/{room_id}/members/me")

    await send_message(lena, room_id, "Hello")

    assert await receive_pushes(environment, mei) == []
