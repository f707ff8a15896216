"""Applies the payment gateway's events. Each depends on the stored state, so duplicates and reordering are safe."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import InvalidRequestError
from waxwing.orders.refunds import settle_card_refund
from waxwing.orders.service import lock_order
from waxwing.payments.letter_state import lock_order_with_letter
from waxwing.payments.outcomes import record_decline, record_payment
from waxwing.providers.payments import PaymentEvent
from waxwing.wallet.withdrawals import lock_withdrawal, settle_payout


async def apply_payment_event(session: AsyncSession, event: PaymentEvent, currency: str, now: datetime) -> None:
    is_successful = event.type.endswith(".succeeded")
    match event.type:
        case "payment.succeeded" | "payment.failed":
            order, letter = await lock_order_with_letter(session, event.reference)
            check_amount(event, order.amount_cents, currency)
            record_outcome = record_payment if is_successful else record_decline
            await record_outcome(session, order, letter, now)
        case "refund.succeeded" | "refund.failed":
            order = await lock_order(session, event.reference)
            check_amount(event, order.amount_cents, currency)
            await settle_card_refund(session, order, now, is_successful=is_successful)
        case "payout.succeeded" | "payout.failed":
            withdrawal = await lock_withdrawal(session, event.reference)
            check_amount(event, withdrawal.amount_cents, currency)
            await settle_payout(session, withdrawal, now, is_successful=is_successful)


def check_amount(event: PaymentEvent, expected_cents: int, expected_currency: str) -> None:
    if (event.amount_cents, event.currency) != (expected_cents, expected_currency):
        raise InvalidRequestError(
            f"event has amount_cents={event.amount_cents} and currency={event.currency}, "
            f"expected {expected_cents} and {expected_currency}"
        )
