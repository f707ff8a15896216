from uuid import uuid4


async def create_room(creator, *friends):
    body = {"name": "Lunch walk", "friendIds": [str(friend.user.id) for friend in friends]}
    return (await creator.post("/rooms", json=body)).raise_for_status().json()["id"]


async def add_member(inviter, room_id, friend):
    return await inviter.post(f"/rooms/{room_id}/members", json={"friendIds": [str(friend.user.id)]})


async def send_message(author, room_id, text, message_id=None):
    return await author.put(f"/rooms/{room_id}/messages/{message_id or uuid4()}", json={"text": text})


async def list_message_texts(reader, room_id):
    """Return the texts on the newest page, oldest first."""
    return [message["text"] for message in reversed(await reader.get_items(f"/rooms/{room_id}/messages"))]
