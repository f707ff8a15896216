import pytest

from tests.support.clients import get_error_code
from tests.support.gallery import create_comment, create_post, post_comment
from waxwing.users.posting import PUBLIC_POSTS_PER_USER

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


@pytest.fixture
async def post_id(lena):
    return await create_post(lena)


@pytest.mark.parametrize("character", ["信", FAMILY_EMOJI])
async def test_comment_of_500_characters_is_accepted(mei, post_id, character):
    assert (await post_comment(mei, post_id, character * 500)).status_code == 201


@pytest.mark.parametrize("character", ["信", FAMILY_EMOJI])
async def test_comment_of_501_characters_is_refused(mei, post_id, character):
    assert get_error_code(await post_comment(mei, post_id, character * 501)) == "text_too_long"


async def test_blank_comment_is_refused(mei, post_id):
    assert (await post_comment(mei, post_id, " \n ")).status_code == 422


async def test_thread_is_paginated_newest_first(mei, post_id):
    comment_ids = [await create_comment(mei, post_id) for _ in range(3)]

    first_page = await mei.get_json(f"/posts/{post_id}/comments", limit=2)
    second_page = await mei.get_json(f"/posts/{post_id}/comments", limit=2, cursor=first_page["nextCursor"])

    assert [comment["id"] for comment in first_page["items"] + second_page["items"]] == comment_ids[::-1]


async def test_deleting_a_comment_lowers_the_count(mei, post_id):
    await create_comment(mei, post_id)

    await mei.delete(f"/comments/{await create_comment(mei, post_id)}")

    assert (await mei.get_json(f"/posts/{post_id}"))["commentCount"] == 1


async def test_only_its_author_deletes_a_comment(mei, outsider, post_id):
    assert (await outsider.delete(f"/comments/{await create_comment(mei, post_id)}")).status_code == 404


async def test_block_hides_comments(mei, outsider, post_id):
    await create_comment(outsider, post_id)

    await outsider.put(f"/blocks/{mei.user.id}")

    assert await mei.get_items(f"/posts/{post_id}/comments") == []


async def test_blocked_user_cannot_comment(lena, outsider, post_id):
    await lena.put(f"/blocks/{outsider.user.id}")

    assert (await post_comment(outsider, post_id)).status_code == 404


async def test_comments_are_rate_limited(environment, mei, post_id):
    for _ in range(PUBLIC_POSTS_PER_USER.max_requests):
        await environment.context.rate_limiter.enforce_limit(PUBLIC_POSTS_PER_USER, mei.user.id)

    assert (await post_comment(mei, post_id)).status_code == 429
