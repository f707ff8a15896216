from uuid import UUID

from pypdfium2 import PdfDocument

from dev.fakes.fulfillment import create_shipment_event
from dev.sample_data.gift_catalogue import SAMPLE_GIFTS, create_sample_gift
from tests.support.letters import create_draft, send_draft
from tests.support.money import ADDRESS, create_paid_order, create_physical_item


async def create_gift(environment, index=0):
    return await create_sample_gift(environment, SAMPLE_GIFTS[index])


def create_gift_item(draft, gift, address=ADDRESS):
    return {"kind": "gift", "letterId": draft["id"], "giftId": str(gift.id), "address": address}


async def send_with_order(environment, sender, gift=None, **content_options):
    """Send a letter with a paid gift, or without one a paid print, and return the order."""
    draft = await create_draft(sender, **content_options)
    item = create_gift_item(draft, gift) if gift else create_physical_item(draft)
    order = await create_paid_order(environment, sender, item)
    (await send_draft(sender, draft)).raise_for_status()
    return order


async def collect_shipments(environment):
    """Run the worker once, and return every shipment that the provider has accepted."""
    await environment.run_worker_tasks()
    return list(environment.fulfillment_provider.shipments.values())


async def send_shipment_event(environment, order, outcome):
    return await environment.fulfillment_provider.send_event(create_shipment_event(UUID(order["id"]), outcome))


def extract_page_texts(pdf_content):
    with PdfDocument(pdf_content) as document:
        return [page.get_textpage().get_text_range() for page in document]
