from uuid import uuid4

from tests.support.letters import create_draft, send_draft
from waxwing.providers.payments import PaymentEvent
from waxwing.red_envelopes.schemas import EnvelopeTerms
from waxwing.red_envelopes.service import create_envelope_order

ADDRESS = {
    "name": "Mei Lin",
    "line1": "12 Plum Tree Lane",
    "line2": "",
    "city": "Bristol",
    "region": "",
    "postcode": "BS1 4ST",
    "country": "GB",
    "phone": "07400 123456",
}


def create_envelope_item(draft, amount_cents=520):
    return {"kind": "envelope", "letterId": draft["id"], "amountCents": amount_cents, "greeting": "For dumplings"}


def create_physical_item(draft):
    return {"kind": "physical", "letterId": draft["id"], "address": ADDRESS}


async def post_order(client, item, order_id=None):
    return await client.post("/orders", json={"id": str(order_id or uuid4()), "item": item})


async def create_order(client, item):
    return (await post_order(client, item)).raise_for_status().json()


def create_event(event_type, subject, **overrides):
    """Return the gateway's event about subject, the JSON of an order or withdrawal."""
    fields = {"reference": subject["id"], "amount_cents": subject["amountCents"], "currency": "CNY", **overrides}
    return PaymentEvent(type=event_type, **fields)


async def send_event(environment, event_type, subject):
    (await environment.payment_service.send_event(create_event(event_type, subject))).raise_for_status()


async def create_paid_order(environment, client, item):
    order = await create_order(client, item)
    await send_event(environment, "payment.succeeded", order)
    return order


async def get_order(client, order):
    return await client.get_json(f"/orders/{order['id']}")


async def get_balance_cents(client):
    return (await client.get_json("/wallet"))["balanceCents"]


async def send_envelope(environment, sender, to, amount_cents=520, **content_options):
    """Send a letter with a paid envelope, and return the envelope's order."""
    draft = await create_draft(sender, to=to, **content_options)
    order = await create_paid_order(environment, sender, create_envelope_item(draft, amount_cents))
    (await send_draft(sender, draft)).raise_for_status()
    return order


async def create_reward(environment, sender, claimants, amount_cents, share_count=1):
    """Return the pending order of a reward that claimants may claim, without the worry that would authorise it."""
    order_id = uuid4()
    terms = EnvelopeTerms(amount_cents=amount_cents, greeting="")
    async with environment.context.session_factory.begin() as session:
        await create_envelope_order(
            session,
            order_id,
            sender.user.id,
            terms,
            environment.clock.now(),
            share_count=share_count,
            claimant_ids=[claimant.user.id for claimant in claimants],
        )
    return await sender.get_json(f"/orders/{order_id}")


async def claim_envelope(client, order):
    return await client.post(f"/red-envelopes/{order['id']}/claim")


async def fund_wallet(environment, sender, recipient, amount_cents):
    order = await send_envelope(environment, sender, recipient, amount_cents)
    (await claim_envelope(recipient, order)).raise_for_status()


def create_withdrawal_body(amount_cents, withdrawal_id=None, account_number="6222 0212 3456 7891"):
    return {
        "id": str(withdrawal_id or uuid4()),
        "amountCents": amount_cents,
        "accountName": "Mei Lin",
        "accountNumber": account_number,
    }


async def post_withdrawal(client, amount_cents, withdrawal_id=None, **account):
    return await client.post("/wallet/withdrawals", json=create_withdrawal_body(amount_cents, withdrawal_id, **account))
