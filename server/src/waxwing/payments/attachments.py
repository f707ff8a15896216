"""The paid items of letters that have been sent."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import create_uuid_array
from waxwing.core.errors import NotFoundError
from waxwing.letters.models import Letter, MailboxEntry
from waxwing.orders.models import PAID_STATES, Order, OrderKind, OrderState
from waxwing.orders.queries import SELECT_ORDERS
from waxwing.orders.service import ORDERS_TOPIC
from waxwing.payments.schemas import LetterAttachments
from waxwing.realtime.events import publish_event
from waxwing.red_envelopes.service import RED_ENVELOPES_TOPIC, deliver_envelopes


async def deliver_letter_envelopes(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    """Start the claim period of the envelopes in letters that session has locked and delivered."""
    statement = (
        select(Order.id, Order.user_id, func.nullif(Letter.recipient_user_id, Letter.sender_id))
        .join(Letter, Letter.id == Order.letter_id)
        .where(
            Order.letter_id == any_(create_uuid_array(letter_ids)),
            Order.kind == OrderKind.ENVELOPE,
            Order.state == OrderState.PAID,
        )
    )
    rows = (await session.execute(statement)).all()
    await deliver_envelopes(session, {order_id: claimant_id for order_id, _, claimant_id in rows}, now)
    sender_ids = [sender_id for _, sender_id, _ in rows]
    await publish_event(session, sender_ids, ORDERS_TOPIC)
    await publish_event(session, sender_ids, RED_ENVELOPES_TOPIC)


async def get_letter_attachments(session: AsyncSession, user_id: UUID, letter_id: UUID) -> LetterAttachments:
    is_sender = await session.scalar(select(Letter.sender_id).where(Letter.id == letter_id)) == user_id
    if not is_sender and await session.get(MailboxEntry, (letter_id, user_id)) is None:
        raise NotFoundError(f"letter_id={letter_id} is not visible to the caller")
    statement = SELECT_ORDERS.where(Order.letter_id == letter_id, Order.state.in_(PAID_STATES))
    rows = {row.Order.kind: row for row in await session.execute(statement)}
    return LetterAttachments(
        red_envelope_id=rows[OrderKind.ENVELOPE].Order.id if OrderKind.ENVELOPE in rows else None,
        gift=rows[OrderKind.GIFT].Gift if OrderKind.GIFT in rows else None,
        has_printed_copy=OrderKind.PHYSICAL in rows,
    )
