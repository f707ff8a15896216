from datetime import timedelta
from random import Random
from uuid import uuid4

import pytest
from pydantic import SecretStr

from tests.support.waiting import wait_until
from waxwing.providers.errors import ProviderError
from waxwing.providers.storage import CHUNK_BYTES, S3MediaStorage

CONTENT = Random(1).randbytes(3 * CHUNK_BYTES + 1)


@pytest.fixture
def storage(minio):
    return S3MediaStorage(minio.settings)


@pytest.fixture
def file_path(tmp_path):
    path = tmp_path / "clip"
    path.write_bytes(CONTENT)
    return path


@pytest.fixture
async def object_name(storage, file_path):
    name = f"media/{uuid4()}.mp4"
    await storage.put_object(name, file_path, "video/mp4")
    return name


async def sign_url(storage, name, ttl=timedelta(minutes=1)):
    return (await storage.sign_urls([name], ttl))[name]


async def read_chunks(storage, name):
    return [chunk async for chunk in storage.stream_object(name)]


async def test_object_is_streamed_in_bounded_chunks(storage, object_name):
    chunks = await read_chunks(storage, object_name)

    assert (b"".join(chunks), max(map(len, chunks))) == (CONTENT, CHUNK_BYTES)


async def test_signed_url_serves_the_content_and_its_type(storage, object_name, http_client):
    response = await http_client.get(await sign_url(storage, object_name))

    assert (response.content, response.headers["Content-Type"]) == (CONTENT, "video/mp4")


async def test_signed_url_serves_a_range(storage, object_name, http_client):
    response = await http_client.get(await sign_url(storage, object_name), headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, CONTENT[10:20])


async def test_unsigned_url_is_refused(storage, object_name, http_client):
    url = (await sign_url(storage, object_name)).partition("?")[0]

    assert (await http_client.get(url)).status_code == 403


async def test_signed_url_expires(storage, object_name, http_client):
    url = await sign_url(storage, object_name, timedelta(seconds=1))

    async def is_refused():
        return (await http_client.get(url)).status_code == 403

    assert await wait_until(is_refused, timeout_seconds=10)


async def test_deleted_object_cannot_be_read(storage, object_name):
    await storage.delete_object(object_name)

    with pytest.raises(ProviderError):
        await read_chunks(storage, object_name)


async def test_deletion_can_be_repeated(storage, object_name, http_client):
    await storage.delete_object(object_name)
    await storage.delete_object(object_name)

    assert (await http_client.get(await sign_url(storage, object_name))).status_code == 404


async def test_wrong_secret_raises_provider_error(minio, file_path):
    storage = S3MediaStorage(minio.settings.model_copy(update={"s3_secret_access_key": SecretStr("wrong-secret")}))

    with pytest.raises(ProviderError):
        await storage.put_object("media/refused.mp4", file_path, "video/mp4")
