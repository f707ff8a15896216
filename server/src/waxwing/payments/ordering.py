"""Adding items to a letter and removing them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.settings import Settings
from waxwing.gifts.service import get_active_gift
from waxwing.letters.service import check_editable, lock_own_letter
from waxwing.orders.models import PAID_STATES, FailureReason, Order, OrderKind, OrderState, RefundReason
from waxwing.orders.refunds import refund_to_card
from waxwing.orders.service import ORDERS_TOPIC, lock_letter_orders, mark_order_failed, publish_order_event
from waxwing.payments.errors import ItemAlreadyPaidError, ItemAlreadySentError
from waxwing.payments.letter_state import check_envelope_recipient, lock_order_with_letter, restore_draft_state
from waxwing.payments.schemas import EnvelopeItem, GiftItem, LetterItem, OrderInput
from waxwing.realtime.events import publish_event
from waxwing.red_envelopes.service import create_envelope_order, refund_envelope
from waxwing.worries.rewards import create_reward_order
from waxwing.worries.schemas import RewardItem


async def create_order(
    session: AsyncSession, settings: Settings, user_id: UUID, body: OrderInput, now: datetime
) -> None:
    """Create a pending order. A repeated body.id changes nothing."""
    # The row does not exist yet, so an advisory lock makes a concurrent repeat wait for it.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(body.id)))))
    if await session.get(Order, body.id):
        return
    if isinstance(body.item, RewardItem):
        await create_reward_order(session, settings, user_id, body.id, body.item, now)
    else:
        await create_letter_order(session, settings, user_id, body.id, body.item, now)
    await publish_event(session, [user_id], ORDERS_TOPIC, body.id)


async def create_letter_order(
    session: AsyncSession, settings: Settings, user_id: UUID, order_id: UUID, item: LetterItem, now: datetime
) -> None:
    letter = await lock_own_letter(session, user_id, item.letter_id)
    check_editable(letter)
    await detach_unpaid_order(session, letter.id, OrderKind(item.kind), now)
    if isinstance(item, EnvelopeItem):
        await check_envelope_recipient(session, letter)
        await create_envelope_order(session, order_id, user_id, item, now, letter_id=letter.id)
        return
    gift = await get_active_gift(session, item.gift_id) if isinstance(item, GiftItem) else None
    session.add(
        Order(
            id=order_id,
            user_id=user_id,
            kind=OrderKind(item.kind),
            amount_cents=gift.price_cents if gift else settings.print_fee_cents,
            letter_id=letter.id,
            gift_id=gift.id if gift else None,
            address=item.address.model_dump(mode="json"),
            created_at=now,
        )
    )


async def detach_unpaid_order(session: AsyncSession, letter_id: UUID, kind: OrderKind, now: datetime) -> None:
    """Make room for a new order of kind on a locked letter."""
    for order in await lock_letter_orders(session, letter_id):
        if order.kind is not kind:
            continue
        if order.state in PAID_STATES:
            raise ItemAlreadyPaidError(f"letter_id={letter_id} has a paid order of kind={kind}")
        await detach_order(session, order, now)


async def remove_order(session: AsyncSession, user_id: UUID, order_id: UUID, now: datetime) -> None:
    """Take an item off its draft, or cancel a pending reward. A repeated call changes nothing."""
    order, letter = await lock_order_with_letter(session, order_id)
    if order.user_id != user_id:
        raise NotFoundError(f"order_id={order_id} is not an order by the caller")
    if letter:
        check_editable(letter)
    elif order.state in PAID_STATES:
        raise ItemAlreadySentError(f"order_id={order_id} has state={order.state}")
    await detach_order(session, order, now)
    if letter:
        await restore_draft_state(session, letter, now)


async def detach_letter_orders(session: AsyncSession, letter_id: UUID, now: datetime) -> None:
    """Cancel or refund every order of a locked letter that is not delivered."""
    for order in await lock_letter_orders(session, letter_id):
        await detach_order(session, order, now)


async def detach_order(session: AsyncSession, order: Order, now: datetime) -> None:
    order.letter_id = None
    if order.state is OrderState.PENDING:
        mark_order_failed(order, FailureReason.CANCELLED, now)
    elif order.state is OrderState.PAID and order.kind is OrderKind.ENVELOPE:
        await refund_envelope(session, order, now)
    elif order.state is OrderState.PAID:
        await refund_to_card(session, order, RefundReason.REMOVED, now)
    await session.flush()
    await publish_order_event(session, order)
