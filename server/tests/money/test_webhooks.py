import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest

from dev.fakes.payments import WEBHOOK_SECRET
from dev.fakes.webhooks import create_webhook_headers
from tests.support.clients import get_error_code
from tests.support.letters import send_draft
from tests.support.money import (
    claim_envelope,
    create_event,
    create_order,
    create_physical_item,
    get_balance_cents,
    get_order,
    send_event,
)

pytestmark = pytest.mark.usefixtures("reconciled_ledger")

OTHER_SECRET = "whsec_YW5vdGhlci1zZWNyZXQ="


@pytest.mark.parametrize(
    "create_headers",
    [
        pytest.param(lambda body: {}, id="unsigned"),
        pytest.param(lambda body: create_webhook_headers(OTHER_SECRET, body), id="other secret"),
        pytest.param(
            lambda body: create_webhook_headers(WEBHOOK_SECRET, body.replace("succeeded", "failed")), id="altered"
        ),
        pytest.param(
            lambda body: create_webhook_headers(WEBHOOK_SECRET, body, datetime.now(UTC) - timedelta(minutes=6)),
            id="stale",
        ),
        pytest.param(
            lambda body: create_webhook_headers(WEBHOOK_SECRET, body) | {"webhook-timestamp": "nan"},
            id="malformed timestamp",
        ),
    ],
)
async def test_unverified_event_changes_nothing(anonymous, lena, pending_order, create_headers):
    body = create_event("payment.succeeded", pending_order).model_dump_json()

    response = await anonymous.post("/webhooks/payments", content=body, headers=create_headers(body))

    assert response.status_code == 401
    assert await get_order(lena, pending_order) == pending_order


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"amount_cents": 519}, 422),
        ({"amount_cents": 521}, 422),
        ({"currency": "USD"}, 422),
        ({"reference": uuid4()}, 404),
    ],
)
async def test_mismatched_event_changes_nothing(environment, lena, pending_order, overrides, expected_status):
    event = create_event("payment.succeeded", pending_order, **overrides)

    response = await environment.payment_service.send_event(event)

    assert response.status_code == expected_status
    assert await get_order(lena, pending_order) == pending_order


async def test_signed_body_that_is_not_json_is_refused(anonymous):
    response = await anonymous.post(
        "/webhooks/payments", content="{", headers=create_webhook_headers(WEBHOOK_SECRET, "{")
    )

    assert response.status_code == 422


@pytest.mark.parametrize("event_type", ["payment.disputed", "refund.succeeded", "refund.failed"])
async def test_inapplicable_event_is_ignored(environment, lena, pending_order, event_type):
    await send_event(environment, event_type, pending_order)

    assert await get_order(lena, pending_order) == pending_order


async def test_repeated_paid_event_funds_one_envelope(environment, clock, lena, mei, draft, pending_order):
    await asyncio.gather(*(send_event(environment, "payment.succeeded", pending_order) for _ in range(2)))
    await send_draft(lena, draft)
    await claim_envelope(mei, pending_order)
    clock.advance_by(timedelta(hours=1))

    await send_event(environment, "payment.succeeded", pending_order)
    await environment.run_worker_tasks()

    assert (await get_balance_cents(mei), await get_balance_cents(lena)) == (520, 0)
    assert environment.payment_service.refunds == {}


async def test_repeated_paid_event_ships_once(environment, clock, lena, draft):
    order = await create_order(lena, create_physical_item(draft))
    await asyncio.gather(*(send_event(environment, "payment.succeeded", order) for _ in range(2)))
    await send_draft(lena, draft)
    clock.advance_by(timedelta(hours=1))

    await send_event(environment, "payment.succeeded", order)
    await environment.run_worker_tasks()

    assert len(await lena.get_json("/dev/shipments")) == 1


@pytest.mark.parametrize("has_worker_run", [True, False])
async def test_late_payment_is_refunded_once_and_nothing_ships(environment, clock, lena, draft, has_worker_run):
    order = await create_order(lena, create_physical_item(draft))
    clock.advance_by(timedelta(minutes=11))
    if has_worker_run:
        await environment.run_worker_tasks()

    for _ in range(2):
        await send_event(environment, "payment.succeeded", order)
        await environment.run_worker_tasks()

    assert list(environment.payment_service.refunds) == [UUID(order["id"])]
    assert (await get_order(lena, order))["refundReason"] == "latePayment"
    assert get_error_code(await send_draft(lena, (await lena.get_items("/drafts"))[0])) == "payment_needed"
    assert await lena.get_json("/dev/shipments") == []


async def test_failure_event_never_undoes_a_payment(environment, lena, pending_order):
    await send_event(environment, "payment.succeeded", pending_order)

    await send_event(environment, "payment.failed", pending_order)

    assert (await get_order(lena, pending_order))["state"] == "paid"
