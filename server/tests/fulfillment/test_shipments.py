import asyncio
import re
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.goods import collect_shipments, create_gift, create_gift_item, extract_page_texts, send_with_order
from tests.support.letters import create_draft, send_draft
from tests.support.media import generate_audio, upload_elements
from tests.support.money import ADDRESS, create_order, create_paid_order, get_order, send_envelope, send_event
from waxwing.core.limits import MAX_PRINT_PAGES
from waxwing.fulfillment.shipments import SUBMIT_SHIPMENT_HANDLER
from waxwing.jobs.runner import run_due_jobs
from waxwing.letter_links.models import LetterLink


@pytest.fixture
async def gift(environment):
    return await create_gift(environment)


async def test_gift_is_submitted_with_its_sku_and_address(environment, lena, mei, gift):
    await send_with_order(environment, lena, gift, to=mei)

    [shipment] = await collect_shipments(environment)

    assert (shipment.status.sku, shipment.status.address, shipment.pdf_content) == (gift.sku, ADDRESS, None)


async def test_print_is_submitted_with_the_pdf_of_its_letter(environment, lena, mei):
    await send_with_order(environment, lena, to=mei, text="The plum tree flowered")

    [shipment] = await collect_shipments(environment)

    assert "The plum tree flowered" in extract_page_texts(shipment.pdf_content)[0]


async def test_print_with_a_voice_note_links_to_the_letter_page(environment, anonymous, lena, mei):
    await send_with_order(environment, lena, to=mei, elements=await upload_elements(lena, generate_audio()))

    [shipment] = await collect_shipments(environment)

    [link_url] = re.findall(rb"/URI \((.+?)\)", shipment.pdf_content)
    assert "Lena" in (await anonymous.get(link_url.decode())).raise_for_status().text


async def test_print_without_recordings_creates_no_link(environment, begin_transaction, lena, mei):
    await send_with_order(environment, lena, to=mei)

    await collect_shipments(environment)

    async with begin_transaction() as session:
        assert await session.scalar(select(LetterLink)) is None


async def test_paid_gift_on_a_draft_is_not_submitted(environment, lena, mei, gift):
    await create_paid_order(environment, lena, create_gift_item(await create_draft(lena, to=mei), gift))

    assert await collect_shipments(environment) == []


async def test_declined_gift_is_not_submitted(environment, lena, mei, gift):
    draft = await create_draft(lena, to=mei)
    await send_event(environment, "payment.failed", await create_order(lena, create_gift_item(draft, gift)))
    await send_draft(lena, draft)

    assert await collect_shipments(environment) == []


async def test_red_envelope_is_not_submitted(environment, lena, mei):
    await send_envelope(environment, lena, mei)

    assert await collect_shipments(environment) == []


async def test_gift_of_a_scheduled_letter_is_submitted_at_delivery(environment, clock, lena, mei, gift):
    await send_with_order(environment, lena, gift, to=mei, send_at=clock.now() + timedelta(days=3))
    assert await collect_shipments(environment) == []

    clock.advance_by(timedelta(days=3))

    assert len(await collect_shipments(environment)) == 1


async def test_gift_of_an_undeliverable_letter_is_not_submitted(environment, clock, lena, mei, gift):
    await send_with_order(environment, lena, gift, to=mei, send_at=clock.now() + timedelta(days=3))
    (await mei.delete(f"/friends/{lena.user.id}")).raise_for_status()

    clock.advance_by(timedelta(days=3))

    assert await collect_shipments(environment) == []


async def test_concurrent_workers_submit_a_shipment_once(environment, lena, mei, gift, monkeypatch):
    await send_with_order(environment, lena, gift, to=mei)
    submitted_shipments = []

    async def record_shipment(shipment, _pdf_content):
        submitted_shipments.append(shipment)

    monkeypatch.setattr(environment.context.providers.fulfillment_service, "create_shipment", record_shipment)
    await asyncio.gather(*(run_due_jobs(SUBMIT_SHIPMENT_HANDLER, environment.context) for _ in range(4)))

    assert len(submitted_shipments) == 1


async def test_submission_is_retried_after_an_outage(environment, clock, lena, mei, gift):
    environment.fulfillment_provider.error_status_code = 503
    await send_with_order(environment, lena, gift, to=mei)
    assert await collect_shipments(environment) == []

    environment.fulfillment_provider.error_status_code = None
    clock.advance_by(timedelta(minutes=1))

    assert len(await collect_shipments(environment)) == 1


async def test_rejected_shipment_is_refunded_to_the_card(environment, lena, mei, gift):
    environment.fulfillment_provider.error_status_code = 422
    order = await send_with_order(environment, lena, gift, to=mei)

    await environment.run_worker_tasks()

    order = await get_order(lena, order)
    assert (order["refundReason"], order["refundDestination"]) == ("fulfillmentFailed", "card")


async def test_shipment_is_refunded_after_the_last_attempt(environment, lena, mei, gift):
    environment.fulfillment_provider.error_status_code = 503
    order = await send_with_order(environment, lena, gift, to=mei)

    await run_due_jobs(replace(SUBMIT_SHIPMENT_HANDLER, max_attempts=1), environment.context)

    assert (await get_order(lena, order))["state"] == "refunded"


async def test_print_over_the_page_limit_is_refunded(environment, lena, mei):
    order = await send_with_order(environment, lena, to=mei, text="a\n" * 25 * MAX_PRINT_PAGES)

    assert await collect_shipments(environment) == []
    assert (await get_order(lena, order))["state"] == "refunded"
