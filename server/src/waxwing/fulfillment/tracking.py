"""Applies the provider's events to orders. Events can repeat and arrive in any order; a state never moves back."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.text import LocalizedText
from waxwing.orders.models import Order, OrderKind, OrderState, RefundReason
from waxwing.orders.refunds import refund_to_card
from waxwing.orders.service import lock_order, publish_order_event
from waxwing.providers.fulfillment import ShipmentEvent, ShipmentEventType
from waxwing.push.service import Push, PushCategory, enqueue_pushes

IN_FLIGHT_STATES = (OrderState.PAID, OrderState.SHIPPED)
PUSH_TEXTS = {
    OrderKind.GIFT: {
        OrderState.SHIPPED: LocalizedText(en="Your gift is on its way", zh="你的礼物已寄出"),
        OrderState.DELIVERED: LocalizedText(en="Your gift has arrived", zh="你的礼物已送达"),
        OrderState.REFUNDED: LocalizedText(
            en="Your gift couldn't be delivered, so we're refunding it", zh="你的礼物未能送达，我们正在为你退款"
        ),
    },
    OrderKind.PHYSICAL: {
        OrderState.SHIPPED: LocalizedText(en="Your printed letter is in the post", zh="你的纸质信已寄出"),
        OrderState.DELIVERED: LocalizedText(en="Your printed letter has arrived", zh="你的纸质信已送达"),
        OrderState.REFUNDED: LocalizedText(
            en="Your printed letter couldn't be delivered, so we're refunding it",
            zh="你的纸质信未能送达，我们正在为你退款",
        ),
    },
}


async def apply_shipment_event(session: AsyncSession, event: ShipmentEvent, now: datetime) -> None:
    order = await lock_order(session, event.order_id)
    if order.fulfillment_started_at is None:
        raise NotFoundError(f"order_id={order.id} has no shipment")
    order.carrier = order.carrier or event.carrier or None
    order.tracking_number = order.tracking_number or event.tracking_number or None

    if event.type is ShipmentEventType.SHIPPED and order.state is OrderState.PAID:
        order.state, order.shipped_at = OrderState.SHIPPED, now
        enqueue_state_push(session, order, now)
    elif event.type is ShipmentEventType.DELIVERED and order.state in IN_FLIGHT_STATES:
        order.state, order.shipped_at, order.delivered_at = OrderState.DELIVERED, order.shipped_at or now, now
        enqueue_state_push(session, order, now)
    elif event.type is ShipmentEventType.FAILED and order.state in IN_FLIGHT_STATES:
        await fail_shipment(session, order, now)
    await publish_order_event(session, order)


async def fail_shipment(session: AsyncSession, order: Order, now: datetime) -> None:
    await refund_to_card(session, order, RefundReason.FULFILLMENT_FAILED, now)
    enqueue_state_push(session, order, now)


def enqueue_state_push(session: AsyncSession, order: Order, now: datetime) -> None:
    text = PUSH_TEXTS[order.kind][order.state]
    enqueue_pushes(session, [Push(order.user_id, PushCategory.MONEY, text, f"/orders/{order.id}")], now)
