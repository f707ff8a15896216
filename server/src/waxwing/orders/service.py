from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.orders.models import FailureReason, Order, OrderState
from waxwing.realtime.events import publish_event

ORDERS_TOPIC = "orders"


async def lock_order(session: AsyncSession, order_id: UUID) -> Order:
    order = await session.get(Order, order_id, with_for_update={"key_share": True}, populate_existing=True)
    if order is None:
        raise NotFoundError(f"order_id={order_id} does not exist")
    return order


async def lock_letter_orders(session: AsyncSession, letter_id: UUID) -> Sequence[Order]:
    """Lock the orders attached to a letter that session has locked."""
    statement = select(Order).where(Order.letter_id == letter_id).with_for_update(key_share=True)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()


async def publish_order_event(session: AsyncSession, order: Order) -> None:
    await publish_event(session, [order.user_id], ORDERS_TOPIC, order.id)


def mark_order_failed(order: Order, reason: FailureReason, now: datetime) -> None:
    order.state = OrderState.FAILED
    order.failure_reason = reason
    order.failed_at = now
