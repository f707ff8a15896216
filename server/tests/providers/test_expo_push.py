import json

import httpx
import pytest

from waxwing.providers.errors import ProviderError
from waxwing.providers.push import ExpoPushService, ExpoPushSettings, PushMessage

UNREGISTERED = {"status": "error", "message": "not registered", "details": {"error": "DeviceNotRegistered"}}


def create_service(handle_request):
    client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    return ExpoPushService(ExpoPushSettings(expo_push_url="http://127.0.0.1/push"), client)


def create_messages(count):
    return [PushMessage(f"token-{index}", "Hello", "/") for index in range(count)]


async def test_requests_hold_at_most_100_messages():
    batch_sizes = []

    def record_batch(request):
        batch_sizes.append(len(json.loads(request.content)))
        return httpx.Response(200, json={"data": []})

    await create_service(record_batch).send_messages(create_messages(101))

    assert batch_sizes == [100, 1]


async def test_error_ticket_in_a_200_response_reports_its_token():
    service = create_service(lambda _: httpx.Response(200, json={"data": [{"status": "ok", "id": "a"}, UNREGISTERED]}))

    outcome = await service.send_messages(create_messages(2))

    assert (outcome.tokens_by_ticket_id, outcome.unregistered_tokens) == ({"a": "token-0"}, ["token-1"])


@pytest.mark.parametrize("status_code", [429, 500, 503])
async def test_transient_status_raises_for_a_retry(status_code):
    with pytest.raises(ProviderError):
        await create_service(lambda _: httpx.Response(status_code)).send_messages(create_messages(1))


async def test_permanent_refusal_is_not_retried():
    outcome = await create_service(lambda _: httpx.Response(400)).send_messages(create_messages(1))

    assert outcome.tokens_by_ticket_id == {}


async def test_receipts_name_the_unregistered_tickets():
    service = create_service(lambda _: httpx.Response(200, json={"data": {"a": {"status": "ok"}, "b": UNREGISTERED}}))

    assert await service.find_unregistered_tickets(["a", "b"]) == ["b"]


async def test_token_of_another_project_does_not_drop_the_batch():
    details = {"@waxwing/app": ["token-0"], "@other/app": ["token-1"]}

    def refuse_mixed_batch(request):
        [message, *other_messages] = json.loads(request.content)
        if other_messages:
            return httpx.Response(400, json={"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS", "details": details}]})
        return httpx.Response(200, json={"data": [{"status": "ok", "id": message["to"]}]})

    outcome = await create_service(refuse_mixed_batch).send_messages(create_messages(2))

    assert list(outcome.tokens_by_ticket_id) == ["token-0", "token-1"]
