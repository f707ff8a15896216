import pytest

from tests.support.clients import get_error_code
from waxwing.core.limits import MAX_JSON_BODY_BYTES, MAX_LETTER_MEDIA_BYTES

CHUNK_BYTES = 1_000_000
MULTIPART_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
ROUTES = [
    pytest.param("/auth/code", "application/json", MAX_JSON_BODY_BYTES, id="json"),
    pytest.param("/webhooks/payments", "application/json", MAX_JSON_BODY_BYTES, id="webhook"),
    pytest.param("/media", "multipart/form-data; boundary=boundary", MAX_LETTER_MEDIA_BYTES, id="upload"),
]


class CountingBody:
    """A request body of about byte_count bytes, which counts those that the server has asked for."""

    def __init__(self, byte_count):
        self.byte_count = byte_count
        self.read_byte_count = 0

    async def __aiter__(self):
        yield MULTIPART_START
        while self.read_byte_count < self.byte_count:
            self.read_byte_count += CHUNK_BYTES
            yield bytes(CHUNK_BYTES)


@pytest.mark.parametrize(("path", "content_type", "max_bytes"), ROUTES)
async def test_declared_length_beyond_the_limit_is_refused_unread(lena, path, content_type, max_bytes):
    body = CountingBody(max_bytes + CHUNK_BYTES)
    headers = {"Content-Type": content_type, "Content-Length": str(body.byte_count)}

    response = await lena.post(path, content=body, headers=headers)

    assert (response.status_code, get_error_code(response), body.read_byte_count) == (413, "body_too_large", 0)


@pytest.mark.parametrize(("path", "content_type", "max_bytes"), ROUTES)
async def test_chunked_body_is_refused_once_it_passes_the_limit(lena, path, content_type, max_bytes):
    body = CountingBody(2 * max_bytes)

    response = await lena.post(path, content=body, headers={"Content-Type": content_type})

    assert (response.status_code, get_error_code(response)) == (413, "body_too_large")
    assert body.read_byte_count <= max_bytes + CHUNK_BYTES
