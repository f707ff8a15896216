import asyncio

import pytest

from tests.support.clients import get_error_code
from tests.support.worries import post_answer, post_worry


async def list_feed_ids(client, feed):
    return [worry["id"] for worry in await client.get_items("/worries", feed=feed)]


async def test_fewest_answers_come_first_and_then_the_newest(lena, mei):
    older_id, newer_id, answered_id = [await post_worry(lena) for _ in range(3)]
    await post_answer(mei, answered_id)

    first_page = await mei.get_json("/worries", limit=1)
    second_page = await mei.get_json("/worries", cursor=first_page["nextCursor"])

    assert [worry["id"] for worry in first_page["items"] + second_page["items"]] == [newer_id, older_id, answered_id]


async def test_mine_lists_posted_and_answered_worries(lena, mei, worry_id):
    await post_worry(lena)
    posted_id = await post_worry(mei)
    await post_answer(mei, worry_id)

    assert await list_feed_ids(mei, "mine") == [posted_id, worry_id]


async def test_author_reply_does_not_count_as_an_answer(lena, mei, worry_id):
    await post_answer(lena, worry_id)

    assert await mei.get_json("/worries/unanswered-count") == {"worryCount": 1}


async def test_concurrent_answers_are_all_counted(lena, mei, worry_id):
    await asyncio.gather(*(post_answer(mei, worry_id) for _ in range(4)))

    assert (await lena.get_json(f"/worries/{worry_id}"))["answerCount"] == 4


async def test_deleted_answer_is_not_counted(lena, mei, worry_id):
    answer_id = await post_answer(mei, worry_id)

    await mei.delete(f"/worries/{worry_id}/answers/{answer_id}")

    assert (await lena.get_json(f"/worries/{worry_id}"))["answerCount"] == 0


async def test_resolved_worry_takes_no_more_answers(lena, mei, worry_id):
    await lena.put(f"/worries/{worry_id}/resolution", json={"isResolved": True})

    response = await mei.post(f"/worries/{worry_id}/answers", json={"text": "One more thought"})

    assert get_error_code(response) == "worry_resolved"
    assert await list_feed_ids(mei, "needsAnswer") == []


async def test_hiding_affects_one_reader_only(mei, outsider, worry_id):
    await mei.post(f"/worries/{worry_id}/hide")

    assert await list_feed_ids(mei, "latest") == []
    assert await list_feed_ids(outsider, "latest") == [worry_id]


async def test_author_thanks_an_answer(lena, mei, worry_id):
    answer_id = await post_answer(mei, worry_id)

    await lena.post(f"/worries/{worry_id}/answers/{answer_id}/thanks")

    assert [answer["isThanked"] for answer in await mei.get_items(f"/worries/{worry_id}/answers")] == [True]


async def test_author_deletes_an_answered_worry(lena, mei, worry_id):
    await post_answer(mei, worry_id)

    await lena.delete(f"/worries/{worry_id}")

    assert (await mei.get(f"/worries/{worry_id}")).status_code == 404


async def test_reader_cannot_change_what_others_wrote(mei, outsider, worry_id):
    answer_id = await post_answer(mei, worry_id)

    responses = [
        await outsider.delete(f"/worries/{worry_id}"),
        await outsider.put(f"/worries/{worry_id}/resolution", json={"isResolved": True}),
        await outsider.post(f"/worries/{worry_id}/answers/{answer_id}/thanks"),
        await outsider.delete(f"/worries/{worry_id}/answers/{answer_id}"),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_block_has_no_effect_between_author_and_reader(lena, mei, worry_id):
    await mei.put(f"/blocks/{lena.user.id}")

    answer_ids = [await post_answer(mei, worry_id), await post_answer(lena, worry_id)]

    assert await list_feed_ids(mei, "latest") == [worry_id]
    for client in (lena, mei):
        assert [answer["id"] for answer in await client.get_items(f"/worries/{worry_id}/answers")] == answer_ids


async def test_block_hides_answers_between_readers(mei, outsider, worry_id):
    await post_answer(outsider, worry_id)

    await mei.put(f"/blocks/{outsider.user.id}")

    assert await mei.get_items(f"/worries/{worry_id}/answers") == []


@pytest.mark.parametrize("character", ["信", "👨‍👩‍👧‍👦"])
async def test_limit_counts_grapheme_clusters(lena, character):
    assert (await lena.post("/worries", json={"text": character * 500})).status_code == 201
    assert get_error_code(await lena.post("/worries", json={"text": character * 501})) == "text_too_long"
