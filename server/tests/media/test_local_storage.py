from datetime import timedelta

import pytest

OBJECT_NAME = "media/clip.mp4"


@pytest.fixture
async def sign_url(environment, tmp_path):
    path = tmp_path / "clip"
    path.write_bytes(b"0123456789")
    await environment.media_storage.put_object(OBJECT_NAME, path, "video/mp4")

    async def sign_object_url(ttl=timedelta(minutes=1)):
        return (await environment.media_storage.sign_urls([OBJECT_NAME], ttl))[OBJECT_NAME]

    return sign_object_url


async def test_signed_url_serves_a_range(anonymous, sign_url):
    response = await anonymous.get(await sign_url(), headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content, response.headers["Content-Type"]) == (206, b"234", "video/mp4")


async def test_expired_url_is_refused(anonymous, sign_url):
    assert (await anonymous.get(await sign_url(timedelta(seconds=-1)))).status_code == 403


async def test_signature_is_valid_for_one_object_only(anonymous, sign_url):
    assert (await anonymous.get((await sign_url()).replace("clip", "other"))).status_code == 403
