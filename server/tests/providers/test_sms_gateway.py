import json

import httpx
import pytest

from waxwing.providers.errors import ProviderError
from waxwing.providers.sms import HttpSmsSender, SmsGatewaySettings


def create_sender(handle_request):
    settings = SmsGatewaySettings(sms_gateway_url="http://127.0.0.1/sms", sms_gateway_token="token")
    return HttpSmsSender(settings, httpx.AsyncClient(transport=httpx.MockTransport(handle_request)))


async def test_request_follows_the_contract():
    requests = []

    def accept_request(request):
        requests.append((request.headers["Authorization"], json.loads(request.content)))
        return httpx.Response(202)

    await create_sender(accept_request).send_sms("+12025550143", "Hello")

    assert requests == [("Bearer token", {"to": "+12025550143", "text": "Hello"})]


async def test_refusal_raises_provider_error():
    with pytest.raises(ProviderError):
        await create_sender(lambda _: httpx.Response(402)).send_sms("+12025550143", "Hello")
