from datetime import timedelta
from uuid import uuid4

import pytest

from dev.sample_data.media import create_handwriting_element
from tests.support.letters import create_draft, send_letter
from tests.support.media import (
    generate_audio,
    generate_photo,
    generate_video,
    set_avatar,
    upload_elements,
    upload_media,
)


@pytest.fixture
async def elements(lena, environment):
    """One element of each kind that has an upload."""
    return [
        *await upload_elements(lena, generate_photo(), generate_audio(), generate_video()),
        await create_handwriting_element(environment, lena.user.id, "love"),
    ]


async def get_status_codes(client, elements):
    return {(await client.get(f"/media/{element.media_key}")).status_code for element in elements}


async def test_recipient_sees_every_key_of_a_delivered_letter(lena, mei, elements):
    await send_letter(lena, to=mei, elements=elements)

    assert await get_status_codes(mei, elements) == {200}


async def test_third_user_gets_404_for_the_letter_and_each_key(lena, mei, outsider, elements):
    letter_id = await send_letter(lena, to=mei, elements=elements)

    assert (await outsider.get(f"/letters/{letter_id}")).status_code == 404
    assert await get_status_codes(outsider, elements) == {404}


async def test_anonymous_caller_gets_401(anonymous, elements):
    assert await get_status_codes(anonymous, elements) == {401}


async def test_media_of_a_draft_is_hidden_from_its_recipient(lena, mei, elements):
    await create_draft(lena, to=mei, elements=elements)

    assert await get_status_codes(mei, elements) == {404}


async def test_media_of_a_scheduled_letter_is_hidden_until_delivery(lena, mei, elements, environment, clock):
    await send_letter(lena, to=mei, elements=elements, send_at=clock.now() + timedelta(days=30))
    assert await get_status_codes(mei, elements) == {404}

    clock.offset += timedelta(days=31)
    await environment.run_worker_tasks()

    assert await get_status_codes(mei, elements) == {200}


async def test_deleting_a_letter_ends_access_to_its_media(lena, mei, elements):
    letter_id = await send_letter(lena, to=mei, elements=elements)

    await mei.delete(f"/letters/{letter_id}")

    assert await get_status_codes(mei, elements) == {404}


async def test_avatar_is_visible_to_every_user(lena, outsider):
    photo = await upload_media(lena)
    await set_avatar(lena, photo["key"])

    assert (await outsider.get(f"/media/{photo['key']}")).status_code == 200


async def test_replaced_avatar_is_hidden(lena, outsider):
    photo = await upload_media(lena)
    await set_avatar(lena, photo["key"])

    await set_avatar(lena, None)

    assert (await outsider.get(f"/media/{photo['key']}")).status_code == 404


async def test_batch_omits_hidden_and_unknown_keys(lena, mei):
    own, hidden = await upload_media(lena), await upload_media(mei)

    response = await lena.post("/media-urls", json={"keys": [own["key"], hidden["key"], str(uuid4())]})

    assert [urls["key"] for urls in response.json()] == [own["key"]]
