from tests.support.gallery import create_comment, create_post, put_publication
from tests.support.letters import send_letter
from tests.support.pushes import receive_pushes, register_push_token


async def test_author_gets_a_push_for_a_comment_without_its_text(environment, lena, mei):
    await register_push_token(lena)

    await create_comment(mei, await create_post(lena), "Lovely.")

    assert [push.body for push in await receive_pushes(environment, lena)] == ["Mei commented on your letter."]


async def test_author_gets_no_push_for_their_own_comment(environment, lena):
    await register_push_token(lena)

    await create_comment(lena, await create_post(lena))

    assert await receive_pushes(environment, lena) == []


async def test_recipient_is_told_when_a_letter_is_published(environment, lena, mei):
    letter_id = await send_letter(lena, to=mei)
    await environment.run_worker_tasks()
    await register_push_token(mei)

    await put_publication(lena, letter_id)

    [push] = await receive_pushes(environment, mei)
    assert "You can take it down" in push.body
