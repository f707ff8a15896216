from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Request

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.rate_limits import RateLimit
from waxwing.orders.queries import get_order_detail
from waxwing.orders.schemas import OrderDetail
from waxwing.orders.service import ORDERS_TOPIC
from waxwing.payments import attachments, checkout, ordering
from waxwing.payments.schemas import Checkout, LetterAttachments, OrderInput
from waxwing.payments.webhooks import apply_payment_event
from waxwing.providers.payments import PaymentEvent
from waxwing.providers.webhooks import verify_webhook
from waxwing.users.dependencies import CurrentUser

ORDER_RATE_LIMIT = RateLimit("order", max_requests=60, window=timedelta(hours=1))

router = APIRouter(tags=[ORDERS_TOPIC])


@router.post("/orders")
async def create_order(
    body: OrderInput, user: CurrentUser, session: DatabaseSession, context: Context, now: Now
) -> OrderDetail:
    """Create a pending order. It replaces an unpaid order of the same kind on the same letter."""
    await context.rate_limiter.enforce_limit(ORDER_RATE_LIMIT, user.id)
    await ordering.create_order(session, context.settings, user.id, body, now)
    return await get_order_detail(session, user.id, body.id)


@router.post("/orders/{order_id}/checkout")
async def create_checkout(
    order_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context, now: Now
) -> Checkout:
    order = await get_order_detail(session, user.id, order_id)
    # Releases the connection, so that a slow gateway cannot exhaust the pool.
    await session.commit()
    return await checkout.create_checkout(context, order, user.language, now)


@router.delete("/orders/{order_id}", status_code=204)
async def remove_order(order_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    """Take an item off its draft. A pending order fails, and a paid one is refunded."""
    await ordering.remove_order(session, user.id, order_id, now)


@router.get("/letters/{letter_id}/attachments")
async def get_letter_attachments(letter_id: UUID, user: CurrentUser, session: DatabaseSession) -> LetterAttachments:
    return await attachments.get_letter_attachments(session, user.id, letter_id)


@router.post("/webhooks/payments", status_code=204, include_in_schema=False)
async def receive_payment_event(request: Request, session: DatabaseSession, context: Context, now: Now) -> None:
    secret = context.providers.payment_gateway.webhook_secret
    event = verify_webhook(secret, await request.body(), request.headers, PaymentEvent)
    await apply_payment_event(session, event, context.settings.currency, now)
