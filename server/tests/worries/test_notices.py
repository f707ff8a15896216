from tests.support.processes import connect_events, receive_event
from tests.support.pushes import receive_pushes, register_push_token
from tests.support.worries import post_answer


async def test_answer_is_pushed_to_the_author(environment, lena, mei, worry_id):
    await register_push_token(lena)

    await post_answer(mei, worry_id)

    assert [push.path for push in await receive_pushes(environment, lena)] == [f"/blue-bird/{worry_id}"]


async def test_answer_reaches_the_author_live(server_urls, lena, mei, worry_id):
    async with connect_events(server_urls[0], lena) as websocket:
        await post_answer(mei, worry_id)

        assert await receive_event(websocket) == {"topic": "worries", "resourceId": worry_id}


async def test_repeated_thanks_are_pushed_once(environment, lena, mei, worry_id):
    await register_push_token(mei)
    answer_id = await post_answer(mei, worry_id)

    for _ in range(2):
        await lena.post(f"/worries/{worry_id}/answers/{answer_id}/thanks")

    assert [push.body for push in await receive_pushes(environment, mei)] == ["Someone thanked you for your answer"]
