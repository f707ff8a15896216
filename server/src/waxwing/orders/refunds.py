from datetime import datetime
from typing import ClassVar
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.text import LocalizedText
from waxwing.jobs.runner import JobHandler
from waxwing.jobs.service import JobPayload, enqueue_job
from waxwing.orders.models import Order, OrderState, RefundDestination, RefundReason
from waxwing.orders.service import lock_order, publish_order_event
from waxwing.providers.payments import GatewayRequest, TransferStatus
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.wallet.ledger import lock_wallet_owner, record_entry
from waxwing.wallet.models import EntryKind
from waxwing.wallet.withdrawals import MAX_TRANSFER_ATTEMPTS

logger = structlog.get_logger()

REFUNDED_TO_CARD = LocalizedText(en="An order of yours was refunded to your card", zh="你有一笔订单已原路退款")
REFUNDED_TO_WALLET = LocalizedText(en="An order of yours was refunded to your wallet", zh="你有一笔订单已退款至钱包")


class CardRefundPayload(JobPayload):
    kind: ClassVar[str] = "request_card_refund"

    order_id: UUID


def mark_order_refunded(order: Order, reason: RefundReason, now: datetime) -> None:
    order.state = OrderState.REFUNDED
    order.refund_reason = reason
    order.refunded_at = now


async def refund_to_card(session: AsyncSession, order: Order, reason: RefundReason, now: datetime) -> None:
    """Start the refund of a locked order that was paid. A repeated call changes nothing."""
    if order.state is OrderState.REFUNDED:
        return
    mark_order_refunded(order, reason, now)
    enqueue_job(session, CardRefundPayload(order_id=order.id), now)
    await publish_order_event(session, order)


async def refund_to_wallet(session: AsyncSession, order: Order, reason: RefundReason, now: datetime) -> None:
    mark_order_refunded(order, reason, now)
    await settle_refund(session, order, RefundDestination.WALLET, now)


async def settle_card_refund(session: AsyncSession, order: Order, now: datetime, *, is_successful: bool) -> None:
    """Record the gateway's outcome. A failed refund goes to the wallet, or stays owed if its buyer was deleted."""
    if is_successful:
        await settle_refund(session, order, RefundDestination.CARD, now)
    elif await lock_wallet_owner(session, order.user_id):
        await settle_refund(session, order, RefundDestination.WALLET, now)
    else:
        logger.error("refund_owed_to_deleted_user", order_id=str(order.id))


async def settle_refund(session: AsyncSession, order: Order, destination: RefundDestination, now: datetime) -> None:
    """Move the money of a locked, refunded order to destination. Only the first destination counts."""
    if order.state is not OrderState.REFUNDED or order.refund_destination is not None:
        return
    order.refund_destination = destination
    if destination is RefundDestination.CARD:
        kind, credit_id, text, path = EntryKind.CARD_REFUND, order.id, REFUNDED_TO_CARD, "/orders"
    else:
        kind, credit_id, text, path = EntryKind.WALLET_REFUND, order.user_id, REFUNDED_TO_WALLET, "/wallet"
    await record_entry(session, kind, order.amount_cents, now, debit_id=order.id, credit_id=credit_id)
    enqueue_pushes(session, [Push(order.user_id, PushCategory.MONEY, text, path)], now)
    await publish_order_event(session, order)


async def request_card_refund(context: AppContext, _job_id: UUID, payload: CardRefundPayload) -> None:
    async with context.session_factory() as session:
        order = await session.get_one(Order, payload.order_id)
    if order.refund_destination is not None:
        return
    status = await context.providers.payment_gateway.create_refund(
        GatewayRequest(reference=order.id, amount_cents=order.amount_cents, currency=context.settings.currency)
    )
    if status is TransferStatus.PROCESSING:
        return
    async with context.session_factory.begin() as session:
        order = await lock_order(session, order.id)
        now = context.providers.clock.now()
        await settle_card_refund(session, order, now, is_successful=status is TransferStatus.SUCCEEDED)


# Exhaustion credits no wallet: a request that timed out may still have refunded the card.
CARD_REFUND_HANDLER = JobHandler(CardRefundPayload, request_card_refund, max_attempts=MAX_TRANSFER_ATTEMPTS)
