import asyncio

from tests.support.gallery import create_comment, create_post, list_post_ids
from waxwing.gallery.erasure import erase_gallery_data


async def test_paging_through_latest_while_posts_arrive_repeats_and_skips_nothing(lena, outsider):
    expected_ids = [await create_post(lena) for _ in range(5)][::-1]

    received_ids, cursor = [], ""
    while cursor is not None:
        page = await outsider.get_json("/posts", limit=2, cursor=cursor)
        received_ids += [post["id"] for post in page["items"]]
        cursor = page["nextCursor"]
        await create_post(lena)

    assert received_ids == expected_ids


async def test_following_feed_holds_only_followed_authors(lena, mei, outsider):
    post_id = await create_post(lena)
    await create_post(mei)

    await outsider.put(f"/authors/{lena.user.id}/follow")

    assert await list_post_ids(outsider, "following") == [post_id]


async def test_following_is_one_directional(lena, outsider):
    await create_post(outsider)

    await outsider.put(f"/authors/{lena.user.id}/follow")

    assert await list_post_ids(lena, "following") == []


async def test_user_cannot_follow_themselves(lena):
    assert (await lena.put(f"/authors/{lena.user.id}/follow")).status_code == 422


async def test_block_hides_posts_both_ways(lena, outsider):
    lena_post_id, outsider_post_id = await create_post(lena), await create_post(outsider)

    await lena.put(f"/blocks/{outsider.user.id}")

    assert (await list_post_ids(lena), await list_post_ids(outsider)) == ([lena_post_id], [outsider_post_id])


async def test_author_page_does_not_announce_a_block(lena, outsider):
    await create_post(lena)
    await lena.put(f"/blocks/{outsider.user.id}")

    profile = await outsider.get_json(f"/authors/{lena.user.id}")

    assert (profile["postCount"], profile["isBlockedByCaller"]) == (0, False)


async def test_concurrent_likes_by_one_user_count_once(lena, mei):
    post_id = await create_post(lena)

    await asyncio.gather(*(mei.put(f"/posts/{post_id}/like") for _ in range(3)))

    post = await mei.get_json(f"/posts/{post_id}")
    assert (post["likeCount"], post["isLiked"]) == (1, True)


async def test_repeated_unlike_counts_once(lena, mei):
    post_id = await create_post(lena)
    await lena.put(f"/posts/{post_id}/like")
    await mei.put(f"/posts/{post_id}/like")

    await mei.delete(f"/posts/{post_id}/like")
    await mei.delete(f"/posts/{post_id}/like")

    assert (await mei.get_json(f"/posts/{post_id}"))["likeCount"] == 1


async def test_erasure_makes_posts_anonymous(begin_transaction, lena, outsider):
    await create_post(lena)

    async with begin_transaction() as session:
        await erase_gallery_data(session, lena.user.id, should_delete_posts=False)

    assert [post["author"] for post in await outsider.get_items("/posts")] == [None]


async def test_erasure_deletes_posts_on_request(begin_transaction, lena, outsider):
    await create_post(lena)

    async with begin_transaction() as session:
        await erase_gallery_data(session, lena.user.id, should_delete_posts=True)

    assert await list_post_ids(outsider) == []


async def test_erasure_corrects_the_counts_of_other_posts(begin_transaction, lena, mei):
    post_id = await create_post(lena)
    await mei.put(f"/posts/{post_id}/like")
    await create_comment(mei, post_id)
    await create_comment(mei, post_id)

    async with begin_transaction() as session:
        await erase_gallery_data(session, mei.user.id, should_delete_posts=False)

    post = await lena.get_json(f"/posts/{post_id}")
    assert (post["likeCount"], post["commentCount"]) == (0, 0)
