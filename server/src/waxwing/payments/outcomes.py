"""What a pending order becomes: paid, declined or timed out. Callers lock the rows that they pass."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.jobs.tasks import process_rows_individually
from waxwing.letters.models import Letter
from waxwing.orders.models import ORDER_TIMEOUT, FailureReason, Order, OrderKind, OrderState, RefundReason
from waxwing.orders.refunds import refund_to_card
from waxwing.orders.service import mark_order_failed, publish_order_event
from waxwing.payments.letter_state import lock_order_with_letter, mark_payment_needed, restore_draft_state
from waxwing.red_envelopes.service import mark_envelope_paid
from waxwing.wallet.ledger import record_entry
from waxwing.wallet.models import EntryKind

TIMEOUT_BATCH_SIZE = 1000


async def record_payment(session: AsyncSession, order: Order, letter: Letter | None, now: datetime) -> None:
    """Mark a pending order paid, or refund the payment of a failed one. A second payment event changes nothing."""
    if order.paid_at is not None:
        return
    await time_out_if_overdue(session, order, letter, now)
    await record_entry(session, EntryKind.PAYMENT, order.amount_cents, now, debit_id=order.id, credit_id=order.id)
    order.paid_at = now
    if order.state is OrderState.FAILED:
        await refund_to_card(session, order, RefundReason.LATE_PAYMENT, now)
        return
    order.state = OrderState.PAID
    if order.kind is OrderKind.ENVELOPE:
        await mark_envelope_paid(session, order, now)
    if letter:
        await restore_draft_state(session, letter, now)
    await publish_order_event(session, order)


async def record_decline(session: AsyncSession, order: Order, letter: Letter | None, now: datetime) -> None:
    await time_out_if_overdue(session, order, letter, now)
    if order.state is OrderState.PENDING:
        mark_order_failed(order, FailureReason.DECLINED, now)
        await publish_order_event(session, order)


async def time_out_if_overdue(session: AsyncSession, order: Order, letter: Letter | None, now: datetime) -> None:
    if order.state is not OrderState.PENDING or now < order.expires_at:
        return
    mark_order_failed(order, FailureReason.TIMED_OUT, now)
    if letter:
        await mark_payment_needed(session, letter, now)
    await publish_order_event(session, order)


async def time_out_due_orders(context: AppContext) -> None:
    """Fail overdue orders one transaction at a time. Each is rechecked under its lock, so workers may overlap."""
    now = context.providers.clock.now()
    statement = select(Order.id).where(Order.state == OrderState.PENDING, Order.created_at <= now - ORDER_TIMEOUT)
    async with context.session_factory() as session:
        order_ids = (await session.scalars(statement.order_by(Order.created_at).limit(TIMEOUT_BATCH_SIZE))).all()
    await process_rows_individually(context, order_ids, time_out_order)


async def time_out_order(session: AsyncSession, order_id: UUID, now: datetime) -> None:
    order, letter = await lock_order_with_letter(session, order_id)
    await time_out_if_overdue(session, order, letter, now)
