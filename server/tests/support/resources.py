"""One resource of each kind, for the tests that walk every operation."""

from types import SimpleNamespace
from uuid import uuid4

from tests.support import gallery, money, rooms, worries
from tests.support.goods import create_gift
from tests.support.intimate_accounts import create_account
from tests.support.letters import create_draft, send_letter
from tests.support.media import create_media_element, upload_media
from tests.support.moderation import create_moderator, post_report

IMPORTANT_DAY = {
    "title": "Birthday",
    "date": "2027-08-27",
    "isLunar": False,
    "repeat": "yearly",
    "leadDays": 1,
    "recipient": None,
}


async def create_resources(environment, owner, friend, create_client, begin_transaction):
    """Return resources that belong to owner. `path_values` holds their ids by path parameter name."""
    moderator = await create_moderator(create_client, begin_transaction)
    photo = await upload_media(owner)
    letter_id = await send_letter(owner, to=friend, elements=[create_media_element(photo)])
    order = await money.send_envelope(environment, owner, friend)
    await money.fund_wallet(environment, friend, owner, 20_000)
    post_id = await gallery.create_post(owner)
    # The case is about a third user, so that a decision on it does not restrict owner.
    reported_post_id = await gallery.create_post(await create_client("Reported"))
    (await post_report(friend, "post", reported_post_id)).raise_for_status()
    [case] = await moderator.get_items("/moderation/cases")
    account = await create_account(owner, holder=friend)
    entry_id, day_id, message_id = uuid4(), uuid4(), uuid4()
    (await account.add_note(owner, entry_id=entry_id)).raise_for_status()
    (await owner.put(f"/important-days/{day_id}", json=IMPORTANT_DAY)).raise_for_status()
    room_id = await rooms.create_room(owner, friend)
    (await rooms.send_message(owner, room_id, "Hello", message_id)).raise_for_status()
    worry_id = await worries.post_worry(owner)

    path_values = {
        "account_id": account.id,
        "answer_id": await worries.post_answer(friend, worry_id),
        "author_id": friend.user.id,
        "case_id": case["id"],
        "comment_id": await gallery.create_comment(owner, post_id),
        "day_id": day_id,
        "entry_id": entry_id,
        "envelope_id": order["id"],
        "key": photo["key"],
        "letter_id": letter_id,
        "message_id": message_id,
        "order_id": order["id"],
        "post_id": post_id,
        "room_id": room_id,
        "user_id": friend.user.id,
        "worry_id": worry_id,
    }
    return SimpleNamespace(
        path_values={name: str(value) for name, value in path_values.items()},
        draft=await create_draft(owner, to=friend),
        gift=await create_gift(environment),
        moderator=moderator,
        today=environment.clock.now().date().isoformat(),
    )
