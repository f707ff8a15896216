from random import Random

import pytest

from tests.support.clients import get_error_code
from tests.support.media import generate_audio, generate_photo, generate_video, pad_file, post_media, upload_media
from waxwing.core.limits import MAX_LETTER_MEDIA_BYTES
from waxwing.providers.errors import ProviderError

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}


async def stream_photo(on_read):
    on_read()
    yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    yield generate_photo() + b"\r\n--part--\r\n"


async def test_anonymous_upload_is_refused_before_its_body_is_read(anonymous):
    reads = []

    response = await anonymous.post("/media", content=stream_photo(lambda: reads.append(1)), headers=MULTIPART_HEADERS)

    assert (response.status_code, reads) == (401, [])


async def test_no_database_connection_is_held_while_the_body_arrives(lena, environment):
    connection_counts = []
    body = stream_photo(lambda: connection_counts.append(environment.context.engine.pool.checkedout()))

    response = await lena.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, connection_counts) == (201, [0])


async def test_file_at_the_size_limit_is_accepted(lena):
    media = await upload_media(lena, pad_file(generate_video(), MAX_LETTER_MEDIA_BYTES))

    assert media["byteSize"] == MAX_LETTER_MEDIA_BYTES


async def test_file_one_byte_beyond_the_size_limit_is_refused(lena):
    response = await post_media(lena, pad_file(generate_video(), MAX_LETTER_MEDIA_BYTES + 1))

    assert (get_error_code(response), response.json()["params"]) == (
        "media_too_large",
        {"megabytes": 50.1, "limit": 50},
    )


async def test_body_far_beyond_the_size_limit_is_refused(lena):
    assert (await post_media(lena, bytes(MAX_LETTER_MEDIA_BYTES + 1_000_000))).status_code == 413


@pytest.mark.parametrize(
    "content",
    [b"", b"Dear Mei,", generate_photo()[:900], generate_video()[:600], b"<svg/>", b"#EXTM3U\n#EXTINF:1,\nclip.ts\n"],
    ids=["empty", "text", "truncated photo", "truncated video", "svg", "playlist"],
)
async def test_unusable_file_is_refused(lena, content):
    assert get_error_code(await post_media(lena, content)) == "unsupported_media"


@pytest.mark.parametrize(
    "content",
    [
        generate_photo((40, 30), orientation=6),
        generate_photo((40, 30), image_format="PNG"),
        generate_audio(0.3),
        generate_video(audio_codec="aac"),
        generate_video(codec="libvpx", container_format="webm", audio_codec="libopus"),
    ],
    ids=["jpeg", "png", "m4a", "mp4", "webm"],
)
@pytest.mark.filterwarnings("ignore::UserWarning")
async def test_damaged_file_is_accepted_or_refused_without_a_server_error(lena, content):
    rng = Random(1)
    status_codes = set()
    for _ in range(15):
        damaged = bytearray(content)
        for _ in range(4):
            damaged[rng.randrange(len(damaged))] = rng.randrange(256)
        status_codes.add((await post_media(lena, bytes(damaged))).status_code)

    assert status_codes <= {201, 422}


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": {}},
        {"files": {"photo": b"x"}},
        {"files": [("file", b"x"), ("file", b"y")]},
        {"content": b"no parts", "headers": MULTIPART_HEADERS},
    ],
)
async def test_malformed_body_is_refused(lena, request_options):
    assert get_error_code(await lena.post("/media", **request_options)) == "invalid_request"


async def test_upload_beyond_the_quota_is_refused(lena, environment, monkeypatch):
    monkeypatch.setattr(environment.context.settings, "media_quota_bytes", 2 * len(generate_photo()))
    await upload_media(lena)
    await upload_media(lena)

    assert get_error_code(await post_media(lena, generate_photo())) == "storage_quota_exceeded"


async def test_quota_counts_each_user_separately(lena, mei, environment, monkeypatch):
    monkeypatch.setattr(environment.context.settings, "media_quota_bytes", len(generate_photo()))
    await upload_media(lena)

    assert (await post_media(mei, generate_photo())).status_code == 201


async def test_storage_outage_is_a_transient_error(lena, environment, monkeypatch):
    async def fail_put(*_arguments):
        raise ProviderError("storage is unreachable")

    monkeypatch.setattr(environment.media_storage, "put_object", fail_put)

    assert (await post_media(lena, generate_photo())).status_code == 503
