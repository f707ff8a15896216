import math
from datetime import datetime

from waxwing.context import AppContext
from waxwing.core.text import Language, LocalizedText
from waxwing.orders.models import OrderKind, OrderState
from waxwing.orders.schemas import OrderDetail
from waxwing.payments.errors import OrderNotPendingError
from waxwing.payments.schemas import Checkout
from waxwing.providers.payments import CheckoutRequest

DESCRIPTIONS = {
    OrderKind.ENVELOPE: LocalizedText(en="Red envelope", zh="红包"),
    OrderKind.GIFT: LocalizedText(en="Gift", zh="礼物"),
    OrderKind.PHYSICAL: LocalizedText(en="Printed letter", zh="纸质信"),
}


async def create_checkout(context: AppContext, order: OrderDetail, language: Language, now: datetime) -> Checkout:
    if order.state is not OrderState.PENDING or now >= order.expires_at:
        raise OrderNotPendingError(f"order_id={order.id} has state={order.state} and expires_at={order.expires_at}")
    return_url = f"waxwing://payment/{order.id}"
    checkout_url = await context.providers.payment_gateway.create_checkout(
        CheckoutRequest(
            reference=order.id,
            amount_cents=order.amount_cents,
            currency=context.settings.currency,
            description=DESCRIPTIONS[order.kind].render(language),
            language=language,
            expires_in_seconds=math.ceil((order.expires_at - now).total_seconds()),
            return_url=return_url,
        )
    )
    return Checkout(checkout_url=checkout_url, return_url=return_url)
