from datetime import datetime
from secrets import SystemRandom
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError, UnauthorizedError
from waxwing.core.pagination import MAX_PAGE_SIZE
from waxwing.core.text import LocalizedText
from waxwing.orders.models import Order
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.red_envelopes import errors
from waxwing.red_envelopes.models import RedEnvelope, RedEnvelopeClaim, RedEnvelopeClaimant, RedEnvelopeState
from waxwing.red_envelopes.schemas import ClaimDetail, RedEnvelopeDetail
from waxwing.red_envelopes.service import get_envelope_path, lock_envelope, publish_envelope_event
from waxwing.red_envelopes.shares import calculate_share_cents
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary
from waxwing.wallet.ledger import lock_wallet_owner, record_entry
from waxwing.wallet.models import EntryKind

ENVELOPE_CLAIMED = LocalizedText(en="{nickname} claimed your red envelope", zh="{nickname} 领取了你的红包")


async def check_claimant(session: AsyncSession, envelope_id: UUID, user_id: UUID) -> None:
    """Raise NotFoundError unless the envelope has been activated and lists user_id as a claimant."""
    statement = (
        select(RedEnvelope.id)
        .join(RedEnvelopeClaimant)
        .where(
            RedEnvelope.id == envelope_id, RedEnvelope.expires_at.is_not(None), RedEnvelopeClaimant.user_id == user_id
        )
    )
    if await session.scalar(statement) is None:
        raise NotFoundError(f"envelope_id={envelope_id} is not visible to the caller")


def get_effective_state(envelope: RedEnvelope, now: datetime) -> RedEnvelopeState:
    """Return the state at now, even if the worker has yet to expire the envelope."""
    is_overdue = envelope.expires_at is not None and envelope.expires_at <= now
    return RedEnvelopeState.EXPIRED if envelope.state is RedEnvelopeState.ACTIVE and is_overdue else envelope.state


async def claim_envelope(session: AsyncSession, user: User, envelope_id: UUID, now: datetime) -> None:
    """Move one share to the wallet of user. The envelope's row lock orders claims and expiry."""
    await check_claimant(session, envelope_id, user.id)
    if not await lock_wallet_owner(session, user.id):
        raise UnauthorizedError(f"user_id={user.id} was deleted during the request")
    envelope = await lock_envelope(session, envelope_id)
    if await session.get(RedEnvelopeClaim, (envelope_id, user.id)):
        raise errors.AlreadyClaimedError(f"user_id={user.id} has claimed envelope_id={envelope_id}")
    if envelope.state is RedEnvelopeState.EXHAUSTED:
        raise errors.EnvelopeExhaustedError(f"envelope_id={envelope_id} has remaining_count=0")
    if get_effective_state(envelope, now) is not RedEnvelopeState.ACTIVE:
        raise errors.EnvelopeExpiredError(f"envelope_id={envelope_id} has expires_at={envelope.expires_at}")

    share_cents = calculate_share_cents(envelope.remaining_cents, envelope.remaining_count, SystemRandom())
    envelope.remaining_cents -= share_cents
    envelope.remaining_count -= 1
    if envelope.remaining_count == 0:
        envelope.state = RedEnvelopeState.EXHAUSTED
    session.add(RedEnvelopeClaim(envelope_id=envelope_id, user_id=user.id, amount_cents=share_cents, claimed_at=now))

    sender_id = (await session.get_one(Order, envelope_id)).user_id
    await record_entry(
        session,
        EntryKind.ENVELOPE_CLAIM,
        share_cents,
        now,
        debit_id=envelope_id,
        credit_id=user.id,
        counterparty_id=None if envelope.is_reward else sender_id,
    )
    if envelope.share_count == 1:
        values = {"nickname": user.nickname}
        push = Push(sender_id, PushCategory.MONEY, ENVELOPE_CLAIMED, get_envelope_path(envelope_id), values)
        enqueue_pushes(session, [push], now)
    await publish_envelope_event(session, envelope_id, sender_id)


async def get_envelope_detail(
    session: AsyncSession, user_id: UUID, envelope_id: UUID, now: datetime
) -> RedEnvelopeDetail:
    statement = select(Order.user_id).join(RedEnvelope).where(RedEnvelope.id == envelope_id)
    is_own = await session.scalar(statement) == user_id
    if not is_own:
        await check_claimant(session, envelope_id, user_id)
    envelope = await session.get_one(RedEnvelope, envelope_id, populate_existing=True)
    claims = await list_claims(session, envelope_id)
    own_claim_cents = next((claim.amount_cents for claim in claims if claim.user.id == user_id), None)
    is_total_visible = is_own or own_claim_cents is not None or envelope.state is RedEnvelopeState.EXHAUSTED
    return RedEnvelopeDetail(
        id=envelope.id,
        state=get_effective_state(envelope, now),
        is_reward=envelope.is_reward,
        is_own=is_own,
        greeting=envelope.greeting,
        total_cents=envelope.total_cents if is_total_visible else None,
        share_count=envelope.share_count,
        own_claim_cents=own_claim_cents,
        refunded_cents=envelope.refunded_cents if is_own else None,
        expires_at=envelope.expires_at,
        claims=claims,
    )


async def list_claimable_reward_ids(session: AsyncSession, user_id: UUID, now: datetime) -> list[UUID]:
    has_claimed = exists().where(RedEnvelopeClaim.envelope_id == RedEnvelope.id, RedEnvelopeClaim.user_id == user_id)
    statement = (
        select(RedEnvelope.id)
        .join(RedEnvelopeClaimant)
        .where(RedEnvelopeClaimant.user_id == user_id, RedEnvelope.is_reward, ~has_claimed)
        .where(RedEnvelope.state == RedEnvelopeState.ACTIVE, RedEnvelope.expires_at > now)
        .order_by(RedEnvelope.expires_at)
        .limit(MAX_PAGE_SIZE)
    )
    return list(await session.scalars(statement))


async def list_claims(session: AsyncSession, envelope_id: UUID) -> list[ClaimDetail]:
    rows = await session.execute(
        select(RedEnvelopeClaim, User)
        .join(User)
        .where(RedEnvelopeClaim.envelope_id == envelope_id)
        .order_by(RedEnvelopeClaim.claimed_at)
    )
    return [
        ClaimDetail(user=UserSummary.model_validate(user), amount_cents=claim.amount_cents, claimed_at=claim.claimed_at)
        for claim, user in rows
    ]
