import pytest

from tests.support.gallery import create_post
from tests.support.letters import send_letter
from tests.support.media import create_media_element, upload_media
from tests.support.moderation import create_reports, post_report


@pytest.fixture
async def photo(lena):
    return await upload_media(lena)


@pytest.fixture
async def post_id(lena, photo):
    return await create_post(lena, elements=[create_media_element(photo)])


async def is_signed_for(client, media):
    return (await client.get(f"/media/{media['key']}")).is_success


async def test_media_of_a_visible_post_is_signed(outsider, photo, post_id):
    assert await is_signed_for(outsider, photo)


async def test_media_of_a_withdrawn_post_is_not_signed(lena, outsider, photo, post_id):
    await lena.delete(f"/posts/{post_id}")

    assert not await is_signed_for(outsider, photo)


async def test_media_of_a_hidden_post_is_signed_only_for_moderators(create_client, outsider, moderator, photo, post_id):
    await create_reports(create_client, "post", post_id)

    assert (await is_signed_for(outsider, photo), await is_signed_for(moderator, photo)) == (False, True)


async def test_media_of_a_private_letter_is_signed_for_a_moderator_only_after_a_report(lena, mei, moderator, photo):
    letter_id = await send_letter(lena, to=mei, elements=[create_media_element(photo)])
    assert not await is_signed_for(moderator, photo)

    await post_report(mei, "letter", letter_id)

    assert await is_signed_for(moderator, photo)


async def test_report_of_one_letter_opens_no_other_letter(lena, mei, moderator, photo):
    await send_letter(lena, to=mei, elements=[create_media_element(photo)])

    await post_report(mei, "letter", await send_letter(lena, to=mei))

    assert not await is_signed_for(moderator, photo)
