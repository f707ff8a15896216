from datetime import timedelta
from uuid import UUID

import pytest

from tests.support.clients import get_error_code
from tests.support.money import (
    create_envelope_item,
    create_paid_order,
    create_physical_item,
    get_balance_cents,
    get_order,
    send_envelope,
    send_event,
)
from tests.support.pushes import receive_pushes, register_push_token
from waxwing.providers.payments import TransferStatus

pytestmark = pytest.mark.usefixtures("reconciled_ledger")


@pytest.fixture
async def removed_goods_order(environment, lena, draft):
    """A paid print order whose card refund is queued."""
    order = await create_paid_order(environment, lena, create_physical_item(draft))
    (await lena.delete(f"/orders/{order['id']}")).raise_for_status()
    return order


async def test_removed_envelope_is_refunded_to_the_wallet_once(environment, lena, draft):
    order = await create_paid_order(environment, lena, create_envelope_item(draft))

    await lena.delete(f"/orders/{order['id']}")
    await lena.delete(f"/orders/{order['id']}")

    assert await get_balance_cents(lena) == 520


async def test_removed_goods_are_refunded_to_the_card(environment, lena, removed_goods_order):
    await environment.run_worker_tasks()

    refund = environment.payment_service.refunds[UUID(removed_goods_order["id"])]
    assert refund.amount_cents == removed_goods_order["amountCents"]
    assert (await get_order(lena, removed_goods_order))["refundDestination"] == "card"
    assert await get_balance_cents(lena) == 0


async def test_failed_card_refund_goes_to_the_wallet(environment, lena, removed_goods_order):
    environment.payment_service.transfer_status = TransferStatus.FAILED

    await environment.run_worker_tasks()

    assert await get_balance_cents(lena) == removed_goods_order["amountCents"]


async def test_webhook_settles_a_processing_refund_once(environment, lena, removed_goods_order):
    environment.payment_service.transfer_status = TransferStatus.PROCESSING
    await environment.run_worker_tasks()

    await send_event(environment, "refund.succeeded", removed_goods_order)
    await send_event(environment, "refund.failed", removed_goods_order)

    assert (await get_order(lena, removed_goods_order))["refundDestination"] == "card"
    assert await get_balance_cents(lena) == 0


async def test_card_refund_is_retried_after_an_outage(environment, clock, lena, removed_goods_order):
    environment.payment_service.is_available = False
    await environment.run_worker_tasks()
    environment.payment_service.is_available = True
    clock.advance_by(timedelta(minutes=1))

    await environment.run_worker_tasks()

    assert (await get_order(lena, removed_goods_order))["refundDestination"] == "card"


async def test_user_is_told_of_a_refund(environment, lena, removed_goods_order):
    await register_push_token(lena)

    (push,) = await receive_pushes(environment, lena)

    assert "refunded to your card" in push.body


async def test_deleting_a_draft_refunds_its_paid_orders(environment, lena, draft):
    await create_paid_order(environment, lena, create_envelope_item(draft))
    await create_paid_order(environment, lena, create_physical_item(draft))

    await lena.delete(f"/drafts/{draft['id']}")
    await environment.run_worker_tasks()

    destinations = {order["kind"]: order["refundDestination"] for order in await lena.get_items("/orders")}
    assert destinations == {"envelope": "wallet", "physical": "card"}


async def test_deleting_a_draft_fails_its_pending_order(lena, draft, pending_order):
    await lena.delete(f"/drafts/{draft['id']}")

    assert (await get_order(lena, pending_order))["state"] == "failed"


async def test_delivered_envelope_cannot_be_taken_back(environment, lena, mei):
    order = await send_envelope(environment, lena, mei)

    assert get_error_code(await lena.delete(f"/orders/{order['id']}")) == "letter_already_sent"
