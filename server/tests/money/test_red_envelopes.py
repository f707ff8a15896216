from datetime import timedelta

import pytest

from tests.support.clients import get_error_code
from tests.support.intimate_accounts import create_account
from tests.support.letters import create_draft
from tests.support.money import (
    claim_envelope,
    create_envelope_item,
    get_balance_cents,
    post_order,
    send_envelope,
)
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient

pytestmark = pytest.mark.usefixtures("reconciled_ledger")


@pytest.fixture
async def envelope(environment, lena, mei):
    """The order of a delivered envelope of 520 cents from Lena to Mei."""
    return await send_envelope(environment, lena, mei)


async def get_envelope(client, order):
    return await client.get_json(f"/red-envelopes/{order['id']}")


async def test_claim_credits_the_wallet(mei, envelope):
    await claim_envelope(mei, envelope)

    assert await get_balance_cents(mei) == 520


async def test_second_claim_is_refused(mei, envelope):
    await claim_envelope(mei, envelope)

    response = await claim_envelope(mei, envelope)

    assert get_error_code(response) == "envelope_already_claimed"
    assert await get_balance_cents(mei) == 520


async def test_only_the_recipient_can_claim(lena, outsider, envelope):
    responses = [await claim_envelope(client, envelope) for client in (lena, outsider)]

    assert [response.status_code for response in responses] == [404, 404]


async def test_outsider_cannot_see_the_envelope(outsider, envelope):
    assert (await outsider.get(f"/red-envelopes/{envelope['id']}")).status_code == 404


async def test_amount_is_hidden_until_claimed(mei, envelope):
    assert (await get_envelope(mei, envelope))["totalCents"] is None


async def test_sender_sees_the_claim(lena, mei, envelope):
    await claim_envelope(mei, envelope)

    detail = await get_envelope(lena, envelope)

    assert detail["state"] == "exhausted"
    assert [(claim["user"]["nickname"], claim["amountCents"]) for claim in detail["claims"]] == [("Mei", 520)]


async def test_expiry_refunds_the_sender(environment, clock, lena, mei, envelope):
    clock.advance_by(timedelta(hours=24))

    await environment.run_worker_tasks()

    assert (await get_envelope(mei, envelope))["state"] == "expired"
    assert await get_balance_cents(lena) == 520


async def test_claim_after_24_hours_is_refused_before_the_worker_runs(clock, mei, envelope):
    clock.advance_by(timedelta(hours=24))

    assert get_error_code(await claim_envelope(mei, envelope)) == "envelope_expired"


async def test_envelope_in_a_scheduled_letter_is_hidden(environment, clock, lena, mei):
    order = await send_envelope(environment, lena, mei, send_at=clock.now() + timedelta(days=3))

    assert (await claim_envelope(mei, order)).status_code == 404
    assert (await mei.get(f"/letters/{order['letterId']}/attachments")).status_code == 404


async def test_claim_period_starts_at_delivery(environment, clock, lena, mei):
    order = await send_envelope(environment, lena, mei, send_at=clock.now() + timedelta(days=3))
    clock.advance_by(timedelta(days=3))
    await environment.run_worker_tasks()
    clock.advance_by(timedelta(hours=23))
    await environment.run_worker_tasks()

    assert (await claim_envelope(mei, order)).status_code == 200


async def test_mailbox_flags_the_envelope(mei, envelope):
    assert (await mei.get_items("/mailbox"))[0]["attachmentKinds"] == ["envelope"]


@pytest.mark.parametrize("kind", [RecipientKind.SELF, RecipientKind.LINK, RecipientKind.OPEN, RecipientKind.ADDRESS])
async def test_recipient_must_be_able_to_claim(lena, kind):
    draft = await create_draft(lena, recipient=Recipient(kind=kind, id=None, name=""))

    assert get_error_code(await post_order(lena, create_envelope_item(draft))) == "envelope_recipient_invalid"


async def test_account_without_a_holder_takes_no_envelope(lena):
    draft = await create_draft(lena, recipient=(await create_account(lena)).recipient)

    assert get_error_code(await post_order(lena, create_envelope_item(draft))) == "envelope_recipient_invalid"


async def test_holder_of_an_intimate_account_can_claim(environment, lena, outsider):
    account = await create_account(lena, holder=outsider)
    order = await send_envelope(environment, lena, None, recipient=account.recipient)

    await claim_envelope(outsider, order)

    assert await get_balance_cents(outsider) == 520


async def test_undoing_an_activation_refunds_the_unclaimed_envelope(environment, lena, outsider):
    account = await create_account(lena, holder=outsider)
    order = await send_envelope(environment, lena, None, recipient=account.recipient)

    await account.undo_activation(lena)

    assert (await claim_envelope(outsider, order)).status_code == 404
    await environment.run_worker_tasks()
    assert await get_balance_cents(lena) == 520


async def test_envelope_delivered_to_nobody_is_refunded(environment, clock, lena, outsider):
    account = await create_account(lena, holder=outsider)
    await send_envelope(environment, lena, None, recipient=account.recipient, send_at=clock.now() + timedelta(hours=1))
    await account.undo_activation(lena)
    clock.advance_by(timedelta(hours=1))

    await environment.run_worker_tasks()

    assert await get_balance_cents(lena) == 520


@pytest.mark.parametrize("amount_cents", [0, -1, 20_001, 5.2, "520", True])
async def test_invalid_amount_is_refused(lena, mei, amount_cents):
    draft = await create_draft(lena, to=mei)

    assert (await post_order(lena, create_envelope_item(draft, amount_cents))).status_code == 422
