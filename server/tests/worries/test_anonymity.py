from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.moderation import create_moderator, decide_first_case, post_report
from tests.support.money import claim_envelope, create_paid_order
from tests.support.processes import connect_events, receive_event
from tests.support.pushes import receive_pushes, register_push_token
from tests.support.worries import create_reward_item, post_answer, post_worry
from waxwing.users.models import User

AVATAR_MEDIA_KEY = uuid4()


@pytest.fixture
async def author(create_client, begin_transaction):
    client = await create_client("Philippa Quill")
    async with begin_transaction() as session:
        await session.execute(update(User).filter_by(id=client.user.id).values(avatar_media_key=AVATAR_MEDIA_KEY))
    return client


def record_responses(client, transcript):
    async def append_response(response):
        await response.aread()
        response.raise_for_status()
        transcript.append(f"{dict(response.headers)} {response.text}")

    client.event_hooks["response"].append(append_response)


async def run_reward_flow(environment, author, readers):
    """Post, answer, reply, thank, reward, claim and resolve. Return the ids of the worry and the author's reply."""
    worry_id = await post_worry(author)
    answer_ids = [await post_answer(reader, worry_id) for reader in readers]
    reply_id = await post_answer(author, worry_id, "That helps, thank you.")
    await author.post(f"/worries/{worry_id}/answers/{answer_ids[0]}/thanks")
    rewards = [
        (create_reward_item(worry_id, answer_ids[0]), readers[:1]),
        (create_reward_item(worry_id, share_count=len(readers)), readers),
    ]
    for item, claimants in rewards:
        order = await create_paid_order(environment, author, item)
        for claimant in claimants:
            await claimant.get(f"/red-envelopes/{order['id']}")
            await claim_envelope(claimant, order)
    await author.put(f"/worries/{worry_id}/resolution", json={"isResolved": True})
    return worry_id, reply_id


async def read_every_view(client, worry_id):
    feed_paths = [f"/worries?feed={feed}" for feed in ("needsAnswer", "latest", "mine")]
    thread_paths = [f"/worries/{worry_id}{suffix}" for suffix in ("", "/answers", "/rewards")]
    for path in [*feed_paths, *thread_paths, "/wallet", "/wallet/entries", "/orders"]:
        await client.get(path)


async def run_moderation_flow(reporter, moderator, worry_id, reply_id):
    await post_report(reporter, "answer", reply_id)
    await post_report(reporter, "worry", worry_id)
    for decision in ("suspend", "remove"):
        await decide_first_case(moderator, decision)
    for case_filter in ("open", "decided", "suspended"):
        await moderator.get("/moderation/cases", params={"filter": case_filter})


async def receive_all_events(client, websocket):
    """Return the events that precede a marker event, which client causes now."""
    await client.put("/steps/sharing", json={"isSharing": False})
    events = []
    while (event := await receive_event(websocket))["topic"] != "steps":
        events.append(event)
    return events


async def test_nothing_that_others_receive_identifies_the_author(
    environment, server_urls, create_client, begin_transaction, author, outsider
):
    friend = await create_client("Mei", friend_of=author)
    moderator = await create_moderator(create_client, begin_transaction)
    observers = [friend, outsider, moderator]
    responses = []
    for observer in observers:
        record_responses(observer, responses)
        await register_push_token(observer)

    async with (
        connect_events(server_urls[0], friend) as friend_socket,
        connect_events(server_urls[0], outsider) as outsider_socket,
        connect_events(server_urls[1], moderator) as moderator_socket,
    ):
        worry_id, reply_id = await run_reward_flow(environment, author, [friend, outsider])
        for observer in observers:
            await read_every_view(observer, worry_id)
        await run_moderation_flow(friend, moderator, worry_id, reply_id)
        sockets = zip(observers, [friend_socket, outsider_socket, moderator_socket], strict=True)
        events = [event for observer, socket in sockets for event in await receive_all_events(observer, socket)]
    pushes = [push for observer in observers for push in await receive_pushes(environment, observer)]

    identifiers = [author.user.id, author.user.nickname, author.user.public_id, author.user.email, AVATAR_MEDIA_KEY]
    for transcript in (str(responses), str(pushes), str(events)):
        assert worry_id in transcript
        assert [identifier for identifier in identifiers if str(identifier) in transcript] == []
