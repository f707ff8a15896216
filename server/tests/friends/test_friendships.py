import asyncio

from tests.support.clients import get_error_code
from tests.support.letters import create_draft, send_draft
from tests.support.pushes import receive_pushes, register_push_token

NO_REQUESTS = {"incoming": [], "outgoing": []}


async def request_friendship(sender, recipient):
    return await sender.post("/friend-requests", json={"publicId": recipient.user.public_id})


async def list_friend_nicknames(client):
    return [friend["nickname"] for friend in await client.get_items("/friends")]


async def test_accepted_request_makes_both_users_friends(lena, outsider):
    await request_friendship(lena, outsider)

    await outsider.post(f"/friend-requests/{lena.user.id}/accept")

    assert await list_friend_nicknames(lena) == ["Outsider"]
    assert await list_friend_nicknames(outsider) == ["Lena"]


async def test_public_id_ignores_case_spaces_and_dashes(lena, outsider):
    public_id = outsider.user.public_id.lower()

    response = await lena.post("/friend-requests", json={"publicId": f" {public_id[:4]}-{public_id[4:]} "})

    assert response.json()["status"] == "pending"


async def test_user_cannot_be_found_by_email(lena, create_client):
    other = await create_client()

    response = await lena.post("/friend-requests", json={"publicId": other.user.email[:40]})

    assert get_error_code(response) == "unknown_public_id"


async def test_own_public_id_is_refused(lena):
    assert get_error_code(await request_friendship(lena, lena)) == "own_public_id"


async def test_sender_cannot_accept_their_own_request(lena, outsider):
    await request_friendship(lena, outsider)

    assert (await lena.post(f"/friend-requests/{outsider.user.id}/accept")).status_code == 404


async def test_simultaneous_requests_become_one_friendship(lena, outsider):
    await asyncio.gather(request_friendship(lena, outsider), request_friendship(outsider, lena))

    assert await list_friend_nicknames(lena) == ["Outsider"]
    assert await lena.get_json("/friend-requests") == NO_REQUESTS


async def test_declined_request_disappears(lena, outsider):
    await request_friendship(lena, outsider)

    await outsider.delete(f"/friend-requests/{lena.user.id}")

    assert await lena.get_json("/friend-requests") == NO_REQUESTS


async def test_repeated_request_pushes_once(lena, outsider, environment):
    await register_push_token(outsider)

    await request_friendship(lena, outsider)
    await request_friendship(lena, outsider)

    assert len(await receive_pushes(environment, outsider)) == 1


async def test_removed_friend_cannot_send_a_letter(lena, mei):
    draft = await create_draft(mei, to=lena)

    await lena.delete(f"/friends/{mei.user.id}")

    assert get_error_code(await send_draft(mei, draft)) == "unreachable_recipient"


async def test_block_ends_the_friendship(lena, mei):
    await lena.put(f"/blocks/{mei.user.id}")

    assert await list_friend_nicknames(mei) == []


async def test_request_from_a_blocked_user_looks_pending(lena, mei):
    await lena.put(f"/blocks/{mei.user.id}")

    response = await request_friendship(mei, lena)

    assert response.json()["status"] == "pending"
    assert len((await mei.get_json("/friend-requests"))["outgoing"]) == 1


async def test_request_from_a_blocked_user_is_hidden_from_the_blocker(lena, mei, environment):
    await register_push_token(lena)
    await lena.put(f"/blocks/{mei.user.id}")

    await request_friendship(mei, lena)

    assert await lena.get_json("/friend-requests") == NO_REQUESTS
    assert await receive_pushes(environment, lena) == []


async def test_unblocked_user_can_be_asked_again(lena, mei):
    await lena.put(f"/blocks/{mei.user.id}")

    await lena.delete(f"/blocks/{mei.user.id}")

    assert (await request_friendship(lena, mei)).json()["status"] == "pending"
