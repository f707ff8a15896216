"""Creation, payment, activation, revocation and refund of envelopes."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import create_uuid_array
from waxwing.core.errors import NotFoundError
from waxwing.core.limits import ENVELOPE_TTL_HOURS
from waxwing.core.text import LocalizedText
from waxwing.orders.models import Order, OrderKind, OrderState, RefundReason
from waxwing.orders.refunds import refund_to_wallet
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.red_envelopes.errors import TooManySharesError
from waxwing.red_envelopes.models import RedEnvelope, RedEnvelopeClaimant, RedEnvelopeState
from waxwing.red_envelopes.schemas import EnvelopeTerms

RED_ENVELOPES_TOPIC = "redEnvelopes"
ENVELOPE_TTL = timedelta(hours=ENVELOPE_TTL_HOURS)

REWARD_ARRIVED = LocalizedText(
    en="Someone you helped has sent a thank-you red envelope", zh="你帮助过的人发来了一个感谢红包"
)


def get_envelope_path(envelope_id: UUID) -> str:
    return f"/red-envelopes/{envelope_id}"


async def create_envelope_order(
    session: AsyncSession,
    order_id: UUID,
    user_id: UUID,
    terms: EnvelopeTerms,
    now: datetime,
    *,
    letter_id: UUID | None = None,
    share_count: int = 1,
    claimant_ids: Collection[UUID] = (),
) -> None:
    """Create a pending order and its envelope. Without letter_id it is a reward that claimant_ids may claim."""
    if share_count > terms.amount_cents:
        raise TooManySharesError(f"share_count={share_count} exceeds amount_cents={terms.amount_cents}")
    session.add(
        Order(
            id=order_id,
            user_id=user_id,
            kind=OrderKind.ENVELOPE,
            amount_cents=terms.amount_cents,
            letter_id=letter_id,
            created_at=now,
        )
    )
    await session.flush()
    session.add(
        RedEnvelope(
            id=order_id,
            is_reward=letter_id is None,
            greeting=terms.greeting,
            total_cents=terms.amount_cents,
            share_count=share_count,
            remaining_cents=terms.amount_cents,
            remaining_count=share_count,
        )
    )
    await session.flush()
    session.add_all(RedEnvelopeClaimant(envelope_id=order_id, user_id=user_id) for user_id in set(claimant_ids))


async def lock_envelope(session: AsyncSession, envelope_id: UUID) -> RedEnvelope:
    envelope = await session.get(RedEnvelope, envelope_id, with_for_update={"key_share": True}, populate_existing=True)
    if envelope is None:
        raise NotFoundError(f"envelope_id={envelope_id} is not visible to the caller")
    return envelope


async def list_claimant_ids(session: AsyncSession, envelope_id: UUID) -> list[UUID]:
    statement = select(RedEnvelopeClaimant.user_id).where(RedEnvelopeClaimant.envelope_id == envelope_id)
    return list(await session.scalars(statement))


async def publish_envelope_event(session: AsyncSession, envelope_id: UUID, sender_id: UUID) -> None:
    user_ids = [sender_id, *await list_claimant_ids(session, envelope_id)]
    await publish_event(session, user_ids, RED_ENVELOPES_TOPIC, envelope_id)


async def mark_envelope_paid(session: AsyncSession, order: Order, now: datetime) -> None:
    """Activate the reward of a locked, paid order. An envelope in a letter waits for delivery instead."""
    envelope = await lock_envelope(session, order.id)
    envelope.state = RedEnvelopeState.PAID
    if envelope.is_reward:
        await activate_envelopes(session, [envelope.id], now, now + ENVELOPE_TTL)
        claimant_ids = await list_claimant_ids(session, envelope.id)
        path = get_envelope_path(envelope.id)
        enqueue_pushes(
            session, [Push(user_id, PushCategory.MONEY, REWARD_ARRIVED, path) for user_id in claimant_ids], now
        )
    await publish_envelope_event(session, envelope.id, order.user_id)


async def deliver_envelopes(session: AsyncSession, claimant_ids: Mapping[UUID, UUID | None], now: datetime) -> None:
    """Activate the envelopes of delivered letters. claimant_ids maps each envelope id to its letter's recipient."""
    recipient_ids = {envelope_id: user_id for envelope_id, user_id in claimant_ids.items() if user_id}
    if recipient_ids:
        await activate_envelopes(session, recipient_ids.keys(), now, now + ENVELOPE_TTL)
        rows = select(
            func.unnest(create_uuid_array(recipient_ids.keys())), func.unnest(create_uuid_array(recipient_ids.values()))
        )
        await session.execute(insert(RedEnvelopeClaimant).from_select(["envelope_id", "user_id"], rows))
    # An envelope that nobody can claim expires at once, which refunds it.
    if unclaimable_ids := claimant_ids.keys() - recipient_ids.keys():
        await activate_envelopes(session, unclaimable_ids, now, now)


async def activate_envelopes(
    session: AsyncSession, envelope_ids: Collection[UUID], now: datetime, expires_at: datetime
) -> None:
    ids = create_uuid_array(envelope_ids)
    await session.execute(
        update(Order)
        .where(Order.id == any_(ids))
        .values(state=OrderState.DELIVERED, delivered_at=now)
        .execution_options(synchronize_session=False)
    )
    await session.execute(
        update(RedEnvelope)
        .where(RedEnvelope.id == any_(ids))
        .values(state=RedEnvelopeState.ACTIVE, expires_at=expires_at)
        .execution_options(synchronize_session=False)
    )


async def revoke_envelopes(session: AsyncSession, letter_ids: Collection[UUID], now: datetime) -> None:
    """End the claim period of the envelopes in letters that their recipient has lost. Expiry then refunds them."""
    envelope_ids = select(Order.id).where(Order.letter_id == any_(create_uuid_array(letter_ids)))
    await session.execute(
        update(RedEnvelope)
        .where(RedEnvelope.id.in_(envelope_ids), RedEnvelope.state == RedEnvelopeState.ACTIVE)
        .values(expires_at=now)
        .execution_options(synchronize_session=False)
    )
    await session.execute(delete(RedEnvelopeClaimant).where(RedEnvelopeClaimant.envelope_id.in_(envelope_ids)))


async def refund_envelope(session: AsyncSession, order: Order, now: datetime) -> None:
    """Refund the envelope of a locked, paid order to the sender's wallet, before its letter is delivered."""
    envelope = await lock_envelope(session, order.id)
    envelope.state = RedEnvelopeState.REFUNDED
    envelope.refunded_cents, envelope.remaining_cents = envelope.remaining_cents, 0
    await refund_to_wallet(session, order, RefundReason.REMOVED, now)
    await publish_envelope_event(session, envelope.id, order.user_id)
