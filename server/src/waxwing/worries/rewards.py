"""Red envelopes from a worry's author to those who answered."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.blocked_words import check_blocked_words
from waxwing.core.pagination import MAX_PAGE_SIZE
from waxwing.core.settings import Settings
from waxwing.red_envelopes.models import RedEnvelope, RedEnvelopeClaimant
from waxwing.red_envelopes.service import create_envelope_order
from waxwing.worries.errors import RewardsDisabledError, TooFewClaimantsError
from waxwing.worries.models import Worry, WorryReward
from waxwing.worries.schemas import RewardItem, RewardView
from waxwing.worries.service import get_counted_answer, list_answerer_ids, lock_own_worry


async def create_reward_order(
    session: AsyncSession, settings: Settings, user_id: UUID, order_id: UUID, item: RewardItem, now: datetime
) -> None:
    """Create a pending reward. Its claimants are fixed now, so an answer written later earns no share."""
    if not settings.are_rewards_enabled:
        raise RewardsDisabledError("are_rewards_enabled is false")
    check_blocked_words(item.greeting, settings.blocked_words)
    worry = await lock_own_worry(session, item.worry_id, user_id)
    if item.answer_id:
        claimant_ids = {(await get_counted_answer(session, worry, item.answer_id)).author_id}
    else:
        claimant_ids = await list_answerer_ids(session, worry.id)
    if item.share_count > len(claimant_ids):
        raise TooFewClaimantsError(f"share_count={item.share_count} exceeds claimant_count={len(claimant_ids)}")

    await create_envelope_order(
        session, order_id, user_id, item, now, share_count=item.share_count, claimant_ids=claimant_ids
    )
    session.add(WorryReward(envelope_id=order_id, worry_id=worry.id, answer_id=item.answer_id))


async def list_rewards(session: AsyncSession, worry: Worry, viewer_id: UUID) -> list[RewardView]:
    """Return the newest MAX_PAGE_SIZE paid rewards that viewer_id sent or may claim."""
    statement = (
        select(WorryReward)
        .join(RedEnvelope)
        .where(WorryReward.worry_id == worry.id, RedEnvelope.expires_at.is_not(None))
        .order_by(RedEnvelope.expires_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    if viewer_id != worry.author_id:
        statement = statement.where(
            exists().where(RedEnvelopeClaimant.envelope_id == RedEnvelope.id, RedEnvelopeClaimant.user_id == viewer_id)
        )
    return [RewardView.model_validate(reward) for reward in await session.scalars(statement)]
