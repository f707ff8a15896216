"""The installed wheel's entry points, against real PostgreSQL, S3 and SMTP servers."""

import json
import re
from io import BytesIO

import pytest
from PIL import Image
from websockets import CloseCode
from websockets.asyncio.client import connect

from integration_tests.support import users
from integration_tests.support.servers import HttpClient
from tests.support.letters import create_draft, send_letter
from tests.support.media import create_media_element, upload_media
from tests.support.money import ADDRESS, create_physical_item
from waxwing.auth.router import CODES_PER_IP
from waxwing.main import MAX_WEBSOCKET_MESSAGE_BYTES


async def test_emailed_code_signs_a_user_in(lena):
    assert (await lena.get_json("/me"))["email"] == lena.user.email


async def test_worker_delivers_a_letter_with_a_photo(deployment, lena, mei):
    photo = await upload_media(lena)

    letter_id = await users.send_year_old_letter(deployment, lena, to=mei, elements=[create_media_element(photo)])

    await users.wait_for_push(deployment, letter_id)
    content = await users.download_photo(mei, photo)
    assert Image.open(BytesIO(content)).size == (photo["width"], photo["height"])


async def test_link_page_renders_from_packaged_templates(deployment, lena, mei):
    letter_id = await send_letter(lena, to=mei, text="The plums are ripe")
    link = (await lena.put(f"/letters/{letter_id}/link")).raise_for_status().json()

    response = await HttpClient(deployment.api).get(link["url"])

    assert "The plums are ripe" in response.text


async def test_pdf_renders_from_packaged_artwork(lena, mei):
    letter_id = await send_letter(lena, to=mei, text="梅子熟了")

    response = await lena.get(f"/letters/{letter_id}/pdf")

    assert response.content.startswith(b"%PDF")


async def test_worker_serves_its_metrics(deployment):
    response = await HttpClient(deployment.worker).get("/metrics")

    assert "waxwing_delivery_lag_seconds" in response.text


async def test_logs_hold_no_personal_data(deployment, lena, mei):
    text = "The plums are ripe"
    await users.create_paid_order(lena, create_physical_item(await create_draft(lena, to=mei, text=text)))
    letter_id = await users.send_year_old_letter(deployment, lena, to=mei, text=text)
    await users.wait_for_arrival_email(deployment, mei)
    link_url = (await lena.put(f"/letters/{letter_id}/link")).raise_for_status().json()["url"]
    await lena.get(link_url)
    await mei.get_json("/mailbox/search", query="plums")
    await lena.put("/steps", json={"days": [{"date": "not a date", "stepCount": 123_457}]})
    await lena.post("/auth/code", json={"contact": {"kind": "phone", "value": "+447400123456"}})

    logs = deployment.read_logs()

    tokens = [lena.token, mei.user.push_token, link_url.rpartition("/")[2]]
    personal_values = [lena.user.email, mei.user.email, "7400123456", ADDRESS["line1"], "plums"]
    assert "search_mailbox" in logs
    assert [value for value in tokens + personal_values if value in logs] == []
    # Word boundaries and a leading dot exclude digits of request ids and timestamps.
    assert not re.search(rf"(?<!\.)\b({lena.user.code}|123457)\b", logs)


async def test_every_log_line_is_json(deployment, lena):
    assert all("level" in json.loads(line) for line in deployment.read_logs().splitlines())


async def test_websocket_message_beyond_the_limit_closes_the_connection(deployment):
    async with connect(f"{deployment.api.url.replace('http', 'ws')}/events", proxy=None) as websocket:
        await websocket.send("x" * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))
        await websocket.wait_closed()

    assert websocket.close_code == CloseCode.MESSAGE_TOO_BIG


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("127.0.0.1", 200), ("", 429)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(deployment, trusted_proxies, expected_status):
    async def request_code(forwarded_address):
        headers = {"X-Forwarded-For": forwarded_address}
        return await HttpClient(api).post("/auth/code", json={"contact": users.create_contact()}, headers=headers)

    async with deployment.create_api(TRUSTED_PROXIES=trusted_proxies) as api:
        for _ in range(CODES_PER_IP.max_requests):
            (await request_code("192.0.2.1")).raise_for_status()

        response = await request_code("192.0.2.2")

    assert response.status_code == expected_status
