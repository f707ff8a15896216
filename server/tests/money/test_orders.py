import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.letters import create_content, create_draft, put_draft, send_draft
from tests.support.money import (
    create_envelope_item,
    create_order,
    create_paid_order,
    create_physical_item,
    get_balance_cents,
    get_order,
    post_order,
    send_event,
)
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient

pytestmark = pytest.mark.usefixtures("reconciled_ledger")


async def get_draft(client):
    (draft,) = await client.get_items("/drafts")
    return draft


async def time_out_orders(environment):
    environment.clock.advance_by(timedelta(minutes=10))
    await environment.run_worker_tasks()


async def test_new_order_is_pending(pending_order):
    assert pending_order["state"] == "pending"


async def test_server_sets_the_price(environment, lena, draft):
    order = await create_order(lena, {**create_physical_item(draft), "amountCents": 1})

    assert order["amountCents"] == environment.context.settings.print_fee_cents


async def test_concurrent_repeats_create_one_order(lena, draft):
    order_id = uuid4()

    responses = await asyncio.gather(*(post_order(lena, create_envelope_item(draft), order_id) for _ in range(3)))

    assert [response.json()["state"] for response in responses] == ["pending"] * 3
    assert len(await lena.get_items("/orders")) == 1


async def test_order_is_hidden_from_other_users(mei, draft, pending_order):
    path = f"/orders/{pending_order['id']}"

    responses = [
        await mei.get(path),
        await mei.delete(path),
        await mei.post(f"{path}/checkout"),
        await post_order(mei, create_envelope_item(draft), pending_order["id"]),
        await post_order(mei, create_envelope_item(draft)),
    ]

    assert [response.status_code for response in responses] == [404] * 5


async def test_new_order_replaces_a_pending_one(lena, draft, pending_order):
    replacement = await create_order(lena, create_envelope_item(draft, 888))

    assert await lena.get_json(f"/letters/{draft['id']}/orders") == [replacement]
    assert (await get_order(lena, pending_order))["failureReason"] == "cancelled"


async def test_new_order_cannot_replace_a_paid_one(environment, lena, draft):
    await create_paid_order(environment, lena, create_envelope_item(draft))

    assert get_error_code(await post_order(lena, create_envelope_item(draft))) == "item_already_paid"


async def test_sent_letter_takes_no_order(lena, draft):
    await send_draft(lena, draft)

    assert get_error_code(await post_order(lena, create_envelope_item(draft))) == "letter_already_sent"


async def test_paying_on_the_checkout_page_marks_the_order_paid(lena, anonymous, pending_order):
    checkout = (await lena.post(f"/orders/{pending_order['id']}/checkout")).json()

    await anonymous.post(checkout["checkoutUrl"], data={"outcome": "succeeded"})

    assert (await get_order(lena, pending_order))["state"] == "paid"


async def test_checkout_reports_a_gateway_outage(environment, lena, pending_order):
    environment.payment_service.is_available = False

    assert get_error_code(await lena.post(f"/orders/{pending_order['id']}/checkout")) == "service_unavailable"


async def test_overdue_order_has_no_checkout(clock, lena, pending_order):
    clock.advance_by(timedelta(minutes=10))

    assert get_error_code(await lena.post(f"/orders/{pending_order['id']}/checkout")) == "order_not_pending"


async def test_send_is_refused_while_an_order_is_pending(lena, draft, pending_order):
    assert get_error_code(await send_draft(lena, draft)) == "payment_pending"


async def test_decline_fails_the_order_and_keeps_the_draft(environment, lena, pending_order):
    await send_event(environment, "payment.failed", pending_order)

    assert (await get_order(lena, pending_order))["state"] == "failed"
    assert (await get_draft(lena))["state"] == "draft"


async def test_send_with_a_failed_order_fails_the_letter(environment, lena, draft, pending_order):
    await send_event(environment, "payment.failed", pending_order)

    response = await send_draft(lena, draft)

    assert get_error_code(response) == "payment_needed"
    assert (await get_draft(lena))["state"] == "failed"


async def test_order_is_pending_before_the_timeout(environment, clock, lena, pending_order):
    clock.advance_by(timedelta(minutes=9))

    await environment.run_worker_tasks()

    assert (await get_order(lena, pending_order))["state"] == "pending"


async def test_timeout_fails_the_order_and_the_letter(environment, lena, pending_order):
    await time_out_orders(environment)

    assert (await get_order(lena, pending_order))["failureReason"] == "timedOut"
    assert (await get_draft(lena))["state"] == "failed"


async def test_failed_letter_is_a_draft_once_paid(environment, lena, draft, pending_order):
    await time_out_orders(environment)

    await create_paid_order(environment, lena, create_envelope_item(draft))

    assert (await get_draft(lena))["state"] == "draft"


async def test_failed_letter_is_a_draft_once_the_item_is_removed(environment, lena, pending_order):
    await time_out_orders(environment)

    await lena.delete(f"/orders/{pending_order['id']}")

    assert (await get_draft(lena))["state"] == "draft"


async def test_letter_stays_failed_while_another_item_is_unpaid(environment, lena, draft, pending_order):
    await create_order(lena, create_physical_item(draft))
    await time_out_orders(environment)

    await create_paid_order(environment, lena, create_envelope_item(draft))

    assert (await get_draft(lena))["state"] == "failed"


async def test_send_rechecks_the_recipient_of_an_envelope(environment, lena, draft):
    await create_paid_order(environment, lena, create_envelope_item(draft))
    content = create_content(recipient=Recipient(kind=RecipientKind.SELF, id=None, name=""))
    edited_draft = (await put_draft(lena, content, draft["id"], draft["revision"])).json()

    assert get_error_code(await send_draft(lena, edited_draft)) == "envelope_recipient_invalid"


async def test_letter_to_an_address_needs_a_printed_copy(lena):
    draft = await create_draft(lena, recipient=Recipient(kind=RecipientKind.ADDRESS, id=None, name="Grandma"))

    assert get_error_code(await send_draft(lena, draft)) == "printed_copy_required"


async def test_goods_are_scheduled_at_most_a_year_ahead(environment, clock, lena, mei):
    draft = await create_draft(lena, to=mei, send_at=clock.now() + timedelta(days=367))
    await create_paid_order(environment, lena, create_physical_item(draft))

    assert get_error_code(await send_draft(lena, draft)) == "goods_schedule_too_late"


async def test_undeliverable_letter_keeps_its_paid_order(environment, clock, lena, mei):
    draft = await create_draft(lena, to=mei, send_at=clock.now() + timedelta(days=1))
    order = await create_paid_order(environment, lena, create_envelope_item(draft))
    await send_draft(lena, draft)
    (await mei.delete(f"/friends/{lena.user.id}")).raise_for_status()
    clock.advance_by(timedelta(days=3))

    await environment.run_worker_tasks()

    assert [(item["id"], item["state"]) for item in await lena.get_json(f"/letters/{draft['id']}/orders")] == [
        (order["id"], "paid")
    ]
    assert await get_balance_cents(lena) == 0


async def test_recipient_sees_no_price_or_address(environment, lena, mei, draft):
    await create_paid_order(environment, lena, create_physical_item(draft))
    await send_draft(lena, draft)

    attachments = await mei.get_json(f"/letters/{draft['id']}/attachments")

    assert attachments == {"redEnvelopeId": None, "gift": None, "hasPrintedCopy": True}
    assert await mei.get_json(f"/letters/{draft['id']}/orders") == []
