import pytest

from tests.support.clients import get_error_code
from tests.support.letters import create_content, put_draft
from tests.support.media import (
    create_media_element,
    generate_audio,
    generate_photo,
    generate_video,
    pad_file,
    upload_elements,
    upload_media,
)


async def save_letter(client, *contents):
    return await put_draft(client, create_content(elements=await upload_elements(client, *contents)))


async def test_nine_photos_are_accepted(lena):
    assert (await save_letter(lena, *[generate_photo()] * 9)).is_success


async def test_ten_photos_are_refused(lena):
    assert get_error_code(await save_letter(lena, *[generate_photo()] * 10)) == "too_many_photos"


async def test_audio_sum_within_the_tolerance_is_accepted(lena):
    assert (await save_letter(lena, *[generate_audio(90.1)] * 2)).is_success


async def test_audio_sum_beyond_the_tolerance_is_refused(lena):
    assert get_error_code(await save_letter(lena, *[generate_audio(90.4)] * 2)) == "audio_too_long"


@pytest.mark.parametrize("durations", [[60.03], [30.25, 30.25]])
async def test_video_sum_within_the_tolerance_is_accepted(lena, durations):
    assert (await save_letter(lena, *map(generate_video, durations))).is_success


@pytest.mark.parametrize("durations", [[40, 40], [30.3, 30.3]])
async def test_video_sum_beyond_the_tolerance_is_refused(lena, durations):
    assert get_error_code(await save_letter(lena, *map(generate_video, durations))) == "video_too_long"


async def test_repeated_upload_counts_each_time(lena):
    video = await upload_media(lena, generate_video(40))
    content = create_content(elements=[create_media_element(video), create_media_element(video)])

    assert get_error_code(await put_draft(lena, content)) == "video_too_long"


async def test_exactly_fifty_megabytes_are_accepted(lena):
    response = await save_letter(lena, pad_file(generate_video(), 47_000_000), pad_file(generate_photo(), 3_000_000))

    assert response.is_success


async def test_one_byte_beyond_fifty_megabytes_is_refused(lena):
    response = await save_letter(lena, pad_file(generate_video(), 47_000_001), pad_file(generate_photo(), 3_000_000))

    assert get_error_code(response) == "letter_too_large"


async def test_refusal_names_the_size_and_the_limit(lena):
    photo = pad_file(generate_photo(), 3_000_000)

    response = await save_letter(lena, pad_file(generate_video(), 45_000_000), photo, photo)

    assert response.json()["params"] == {"megabytes": 51, "limit": 50}


async def test_upload_of_another_user_cannot_be_attached(lena, mei):
    elements = await upload_elements(mei, generate_photo())

    assert get_error_code(await put_draft(lena, create_content(elements=elements))) == "unknown_media"


async def test_video_cannot_be_attached_as_a_photo(lena):
    video = await upload_media(lena, generate_video())
    content = create_content(elements=[create_media_element({**video, "kind": "image"})])

    assert get_error_code(await put_draft(lena, content)) == "unknown_media"
