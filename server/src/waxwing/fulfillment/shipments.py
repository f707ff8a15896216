"""Hands gifts and printed letters to the fulfilment provider once their letter is delivered."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from typing import ClassVar
from uuid import UUID

import structlog
from sqlalchemy import any_, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.database import create_uuid_array
from waxwing.core.limits import MAX_PRINT_PAGES
from waxwing.fulfillment.tracking import fail_shipment
from waxwing.gifts.models import Gift
from waxwing.jobs.runner import JobHandler
from waxwing.jobs.service import JobPayload, enqueue_jobs
from waxwing.letter_links.service import ensure_link_url
from waxwing.orders.models import Order, OrderKind, OrderState
from waxwing.orders.service import ORDERS_TOPIC, lock_order
from waxwing.printing.service import create_pdf, load_printable_letter
from waxwing.providers.fulfillment import Shipment, ShipmentRejectedError
from waxwing.realtime.events import publish_event
from waxwing.users.models import User

logger = structlog.get_logger()

# With the runner's back-off, the attempts span about two days.
MAX_SUBMISSION_ATTEMPTS = 56


class SubmitShipmentPayload(JobPayload):
    kind: ClassVar[str] = "submit_shipment"

    order_id: UUID


async def start_fulfillment(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    """Enqueue a shipment for each paid gift and print on letter_ids, which session has locked and delivered."""
    statement = (
        update(Order)
        .where(
            Order.letter_id == any_(create_uuid_array(letter_ids)),
            Order.kind != OrderKind.ENVELOPE,
            Order.state == OrderState.PAID,
        )
        .values(fulfillment_started_at=now)
        .returning(Order.id, Order.user_id)
        .execution_options(synchronize_session=False)
    )
    rows = (await session.execute(statement)).all()
    await enqueue_jobs(session, [SubmitShipmentPayload(order_id=order_id) for order_id, _ in rows], now)
    await publish_event(session, [user_id for _, user_id in rows], ORDERS_TOPIC)


async def submit_shipment(context: AppContext, job_id: UUID, payload: SubmitShipmentPayload) -> None:
    async with context.session_factory() as session:
        order = await session.get_one(Order, payload.order_id)
        buyer = await session.get_one(User, order.user_id)
        gift = await session.get_one(Gift, order.gift_id) if order.gift_id else None
    if order.state is not OrderState.PAID:
        return
    shipment = Shipment(
        order_id=order.id, kind="gift" if gift else "letter", sku=gift.sku if gift else None, address=order.address
    )
    try:
        pdf_content = None if gift else await render_print(context, order, buyer)
        await context.providers.fulfillment_service.create_shipment(shipment, pdf_content)
    except ShipmentRejectedError as error:
        logger.warning("shipment_rejected", reason=str(error))
        await abandon_shipment(context, job_id, payload)


async def render_print(context: AppContext, order: Order, buyer: User) -> bytes:
    if order.letter_id is None:
        raise ShipmentRejectedError(f"order_id={order.id} has no letter")
    letter = await load_printable_letter(context, order.letter_id, buyer)
    if letter.has_recordings:
        async with context.session_factory.begin() as session:
            letter = replace(letter, link_url=await ensure_link_url(session, context.settings, order.letter_id))
    pdf = await create_pdf(context, letter)
    if pdf.page_count > MAX_PRINT_PAGES:
        raise ShipmentRejectedError(f"order_id={order.id} has page_count={pdf.page_count} over limit={MAX_PRINT_PAGES}")
    return pdf.content


async def abandon_shipment(context: AppContext, _job_id: UUID, payload: SubmitShipmentPayload) -> None:
    async with context.session_factory.begin() as session:
        order = await lock_order(session, payload.order_id)
        # A webhook can show that an attempt which seemed to fail was accepted.
        if order.state is OrderState.PAID:
            await fail_shipment(session, order, context.providers.clock.now())


SUBMIT_SHIPMENT_HANDLER = JobHandler(
    SubmitShipmentPayload,
    submit_shipment,
    handle_exhaustion=abandon_shipment,
    max_attempts=MAX_SUBMISSION_ATTEMPTS,
    concurrency=2,
    lease_duration=timedelta(minutes=5),
)
