import json

import pytest

from tests.support.moderation import create_reports, decide_first_case, post_report
from tests.support.rooms import create_room, list_message_texts, send_message
from tests.support.worries import post_answer, post_worry


@pytest.fixture
async def worry_id(lena):
    return await post_worry(lena)


async def test_three_reporters_hide_a_worry(create_client, outsider, worry_id):
    await create_reports(create_client, "worry", worry_id)

    assert (await outsider.get(f"/worries/{worry_id}")).status_code == 404


async def test_three_reporters_hide_an_answer(create_client, lena, mei, worry_id):
    await create_reports(create_client, "answer", await post_answer(mei, worry_id))

    assert await lena.get_items(f"/worries/{worry_id}/answers") == []


async def test_moderator_never_learns_the_author_of_a_worry(lena, outsider, moderator, worry_id):
    await post_report(outsider, "worry", worry_id)
    await post_report(outsider, "answer", await post_answer(lena, worry_id))
    await decide_first_case(moderator, "suspend")

    pages = [await moderator.get_json("/moderation/cases", filter=name) for name in ("open", "decided", "suspended")]

    assert [len(page["items"]) for page in pages] == [1, 1, 1]
    assert [value for value in (str(lena.user.id), "Lena", lena.user.public_id) if value in json.dumps(pages)] == []


async def test_suspending_a_worry_author_does_not_change_their_named_case(lena, outsider, moderator, worry_id):
    await post_report(outsider, "user", lena.user.id)
    [named_case] = await moderator.get_items("/moderation/cases")
    await post_report(outsider, "worry", worry_id)

    await decide_first_case(moderator, "suspend")

    assert (await lena.get_json("/me"))["isSuspended"] is True
    assert await moderator.get_items("/moderation/cases") == [named_case]


async def test_only_a_member_can_report_a_room_message(lena, mei, outsider):
    message = (await send_message(lena, await create_room(lena, mei), "Hello")).json()

    assert (await post_report(outsider, "roomMessage", message["id"])).status_code == 404


async def test_removed_room_message_is_gone(lena, mei, moderator):
    room_id = await create_room(lena, mei)
    await post_report(mei, "roomMessage", (await send_message(lena, room_id, "Hello")).json()["id"])

    await decide_first_case(moderator, "remove")

    assert await list_message_texts(mei, room_id) == []
