"""What users and the payment gateway do, over HTTP."""

import re
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

import httpx

from dev.fakes.webhooks import create_webhook_headers
from integration_tests.support.deployment import WEBHOOK_SECRET
from integration_tests.support.servers import HttpClient
from tests.support.letters import send_letter
from tests.support.money import create_event, create_order
from tests.support.waiting import wait_until


def create_contact():
    return {"kind": "email", "value": f"{uuid4().hex}@example.com"}


async def sign_in(deployment, nickname):
    """Sign a new user in with an e-mailed code, and return their client."""
    contact = create_contact()
    anonymous = HttpClient(deployment.api)
    (await anonymous.post("/auth/code", json={"contact": contact})).raise_for_status()
    [message] = await wait_until(lambda: deployment.smtp.list_messages(contact["value"]))
    code = re.search(r"\d{6}", message["Snippet"]).group()
    grant = (await anonymous.post("/auth/verify", json={"contact": contact, "code": code})).raise_for_status().json()

    client = HttpClient(deployment.api, grant["token"])
    push_token = f"ExponentPushToken[{uuid4().hex}]"
    profile = {"nickname": nickname, "avatarMediaKey": None, "avatarColorIndex": 0}
    (await client.put("/me", json=profile)).raise_for_status()
    (await client.put("/push/token", json={"token": push_token})).raise_for_status()
    client.user = SimpleNamespace(
        id=grant["userId"], nickname=nickname, email=contact["value"], code=code, push_token=push_token
    )
    return client


async def create_friendship(requester, addressee):
    body = {"publicId": (await addressee.get_json("/me"))["publicId"]}
    (await requester.post("/friend-requests", json=body)).raise_for_status()
    (await addressee.post(f"/friend-requests/{requester.user.id}/accept")).raise_for_status()


async def create_paid_order(client, item):
    order = await create_order(client, item)
    (await client.post(f"/orders/{order['id']}/checkout")).raise_for_status()
    body = create_event("payment.succeeded", order).model_dump_json()
    headers = create_webhook_headers(WEBHOOK_SECRET, body)
    (await client.post("/webhooks/payments", content=body, headers=headers)).raise_for_status()
    return order


async def download_photo(client, photo):
    url = (await client.get_json(f"/media/{photo['key']}"))["url"]
    # A signed URL must be fetched without the client's Authorization header.
    async with httpx.AsyncClient(trust_env=False, timeout=60) as storage_client:
        return (await storage_client.get(url)).raise_for_status().content


def get_future_send_time():
    return datetime.now(UTC) + timedelta(hours=1)


async def expire_schedules(deployment, sender, written_days_ago=0):
    """Make sender's scheduled letters due. The production clock cannot be advanced, so their rows are backdated."""
    await deployment.postgres.execute_sql(
        "UPDATE letters SET send_at = now(), sent_at = now() - %s "
        "WHERE sender_id = %s AND state = 'scheduled' AND send_at > now()",
        [timedelta(days=written_days_ago), sender.user.id],
    )


async def send_year_old_letter(deployment, sender, **content_options):
    """Send a letter that the worker delivers at once and announces by e-mail, and return its id."""
    letter_id = await send_letter(sender, send_at=get_future_send_time(), **content_options)
    await expire_schedules(deployment, sender, written_days_ago=365)
    return letter_id


async def wait_for_push(deployment, letter_id):
    async def find_push():
        messages = [message for batch in deployment.push.list_bodies("/send") for message in batch]
        return next((message for message in messages if message["data"]["path"] == f"/letters/{letter_id}"), None)

    return await wait_until(find_push)


async def wait_for_arrival_email(deployment, recipient):
    async def find_email():
        messages = await deployment.smtp.list_messages(recipient.user.email)
        return next((message for message in messages if "has arrived" in message["Subject"]), None)

    return await wait_until(find_email)
