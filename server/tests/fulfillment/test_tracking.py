from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from dev.fakes.fulfillment import CARRIER, WEBHOOK_SECRET, create_shipment_event
from dev.fakes.payments import WEBHOOK_SECRET as PAYMENT_WEBHOOK_SECRET
from dev.fakes.webhooks import create_webhook_headers
from tests.support.goods import create_gift, send_shipment_event, send_with_order
from tests.support.letters import create_draft
from tests.support.money import create_paid_order, create_physical_item, get_order
from tests.support.pushes import receive_pushes, register_push_token


@pytest.fixture
async def order(environment, lena, mei):
    return await send_with_order(environment, lena, await create_gift(environment), to=mei)


@pytest.mark.parametrize(
    ("outcomes", "expected_state"),
    [
        (["shipped"], "shipped"),
        (["shipped", "delivered"], "delivered"),
        (["delivered", "shipped"], "delivered"),
        (["delivered", "failed"], "delivered"),
        (["shipped", "failed"], "refunded"),
        (["failed", "shipped", "delivered"], "refunded"),
    ],
)
async def test_events_never_move_an_order_back(environment, lena, order, outcomes, expected_state):
    for outcome in outcomes:
        (await send_shipment_event(environment, order, outcome)).raise_for_status()

    assert (await get_order(lena, order))["state"] == expected_state


async def test_shipped_event_stores_the_carrier_and_tracking_number(environment, lena, order):
    await send_shipment_event(environment, order, "shipped")

    order = await get_order(lena, order)
    expected_number = create_shipment_event(UUID(order["id"]), "shipped").tracking_number
    assert (order["carrier"], order["trackingNumber"]) == (CARRIER, expected_number)


async def test_repeated_event_sends_one_push(environment, lena, order):
    await register_push_token(lena)

    await send_shipment_event(environment, order, "shipped")
    await send_shipment_event(environment, order, "shipped")

    assert [push.body for push in await receive_pushes(environment, lena)] == ["Your gift is on its way"]


async def test_event_for_an_order_on_a_draft_returns_not_found(environment, lena, mei):
    order = await create_paid_order(environment, lena, create_physical_item(await create_draft(lena, to=mei)))

    assert (await send_shipment_event(environment, order, "shipped")).status_code == 404


@pytest.mark.parametrize(
    "create_headers",
    [
        pytest.param(lambda body: {}, id="unsigned"),
        pytest.param(lambda body: create_webhook_headers(WEBHOOK_SECRET, f"{body} "), id="altered"),
        pytest.param(lambda body: create_webhook_headers(PAYMENT_WEBHOOK_SECRET, body), id="other_secret"),
        pytest.param(
            lambda body: create_webhook_headers(WEBHOOK_SECRET, body, datetime.now(UTC) - timedelta(minutes=6)),
            id="stale",
        ),
    ],
)
async def test_event_without_a_valid_signature_changes_nothing(anonymous, lena, order, create_headers):
    body = create_shipment_event(UUID(order["id"]), "failed").model_dump_json()

    response = await anonymous.post("/webhooks/fulfillment", content=body, headers=create_headers(body))

    assert response.status_code == 401
    assert (await get_order(lena, order))["state"] == "paid"
