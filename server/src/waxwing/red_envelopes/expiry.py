from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.text import LocalizedText
from waxwing.jobs.tasks import process_rows_individually
from waxwing.orders.models import Order
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.red_envelopes.models import RedEnvelope, RedEnvelopeState
from waxwing.red_envelopes.service import publish_envelope_event
from waxwing.wallet.ledger import record_entry
from waxwing.wallet.models import EntryKind

EXPIRY_BATCH_SIZE = 1000
ENVELOPE_EXPIRED = LocalizedText(
    en="Your red envelope has expired. What wasn't claimed is back in your wallet.",
    zh="你的红包已过期，未领取的金额已退回钱包。",
)


def is_overdue(now: datetime) -> ColumnElement[bool]:
    return (RedEnvelope.state == RedEnvelopeState.ACTIVE) & (RedEnvelope.expires_at <= now)


async def expire_due_envelopes(context: AppContext) -> None:
    """Expire each overdue envelope in a transaction of its own, so that no transaction locks two wallets."""
    statement = select(RedEnvelope.id).where(is_overdue(context.providers.clock.now())).order_by(RedEnvelope.expires_at)
    async with context.session_factory() as session:
        envelope_ids = (await session.scalars(statement.limit(EXPIRY_BATCH_SIZE))).all()
    await process_rows_individually(context, envelope_ids, expire_if_overdue)


async def expire_if_overdue(session: AsyncSession, envelope_id: UUID, now: datetime) -> None:
    """Expire the envelope, unless a claim or another worker holds the envelope or has settled it."""
    statement = select(RedEnvelope).where(RedEnvelope.id == envelope_id, is_overdue(now))
    envelope = await session.scalar(statement.with_for_update(key_share=True, skip_locked=True))
    if envelope is not None:
        await expire_envelope(session, envelope, now)


async def expire_envelope(session: AsyncSession, envelope: RedEnvelope, now: datetime) -> None:
    sender_id = (await session.get_one(Order, envelope.id)).user_id
    envelope.state = RedEnvelopeState.EXPIRED
    envelope.refunded_cents, envelope.remaining_cents = envelope.remaining_cents, 0
    await record_entry(
        session, EntryKind.ENVELOPE_EXPIRY, envelope.refunded_cents, now, debit_id=envelope.id, credit_id=sender_id
    )
    enqueue_pushes(session, [Push(sender_id, PushCategory.MONEY, ENVELOPE_EXPIRED, "/wallet")], now)
    await publish_envelope_event(session, envelope.id, sender_id)
