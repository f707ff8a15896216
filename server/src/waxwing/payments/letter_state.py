"""How the orders of a letter decide whether it can be sent."""

from datetime import datetime
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.limits import MAX_GOODS_SCHEDULE_YEARS
from waxwing.intimate_accounts.queries import find_other_party_id
from waxwing.letters import service as letter_service
from waxwing.letters.models import Letter, LetterState, RecipientKind
from waxwing.orders.models import PAID_STATES, Order, OrderKind, OrderState
from waxwing.orders.service import lock_letter_orders, lock_order
from waxwing.payments import errors
from waxwing.realtime.events import publish_event


async def lock_order_with_letter(session: AsyncSession, order_id: UUID) -> tuple[Order, Letter | None]:
    """Lock an order after its letter, as the lock order requires. The letter is None if the order has none."""
    letter = await session.scalar(
        select(Letter)
        .where(Letter.id == select(Order.letter_id).where(Order.id == order_id).scalar_subquery())
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    order = await lock_order(session, order_id)
    # The order can be detached while this transaction waits for the letter.
    return order, letter if order.letter_id else None


async def mark_payment_needed(session: AsyncSession, letter: Letter, now: datetime) -> None:
    if letter.state is LetterState.DRAFT:
        letter_service.mark_failed(letter, now)
        await publish_event(session, [letter.sender_id], letter_service.DRAFTS_TOPIC, letter.id)


async def restore_draft_state(session: AsyncSession, letter: Letter, now: datetime) -> None:
    """Return a locked, failed letter to the draft state if all of its items are paid."""
    if letter.state is not LetterState.FAILED:
        return
    if all(order.state in PAID_STATES for order in await lock_letter_orders(session, letter.id)):
        letter_service.mark_draft(letter, now)
        await publish_event(session, [letter.sender_id], letter_service.DRAFTS_TOPIC, letter.id)


async def check_letter_orders(session: AsyncSession, letter: Letter, now: datetime) -> None:
    """Raise unless the orders of a locked letter allow Send. A failed order also commits the `failed` state."""
    orders = await lock_letter_orders(session, letter.id)
    if any(order.state is OrderState.PENDING for order in orders):
        raise errors.PaymentPendingError(f"letter_id={letter.id} has a pending order")
    if any(order.state not in PAID_STATES for order in orders):
        await mark_payment_needed(session, letter, now)
        await session.commit()
        raise errors.PaymentNeededError(f"letter_id={letter.id} has a failed order")

    kinds = {order.kind for order in orders}
    if OrderKind.ENVELOPE in kinds:
        await check_envelope_recipient(session, letter)
    if letter.recipient_kind is RecipientKind.ADDRESS and OrderKind.PHYSICAL not in kinds:
        raise errors.PrintedCopyRequiredError(f"letter_id={letter.id} has a postal recipient and no physical order")
    has_goods = bool(kinds - {OrderKind.ENVELOPE})
    if has_goods and letter.send_at and letter.send_at > now + relativedelta(years=MAX_GOODS_SCHEDULE_YEARS):
        raise errors.GoodsScheduleTooLateError(
            f"send_at={letter.send_at} is more than years={MAX_GOODS_SCHEDULE_YEARS} ahead"
        )


async def check_envelope_recipient(session: AsyncSession, letter: Letter) -> None:
    account_id = letter.intimate_account_id
    has_holder = account_id is not None and await find_other_party_id(session, letter.sender_id, account_id) is not None
    if letter.recipient_kind is not RecipientKind.FRIEND and not has_holder:
        raise errors.EnvelopeRecipientError(f"the recipient of letter_id={letter.id} cannot claim an envelope")
