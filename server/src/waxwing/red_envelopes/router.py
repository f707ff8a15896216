from uuid import UUID

from fastapi import APIRouter

from waxwing.context import DatabaseSession, Now
from waxwing.red_envelopes import claims
from waxwing.red_envelopes.schemas import RedEnvelopeDetail
from waxwing.red_envelopes.service import RED_ENVELOPES_TOPIC
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/red-envelopes", tags=[RED_ENVELOPES_TOPIC])


@router.get("/claimable-rewards")
async def list_claimable_rewards(user: CurrentUser, session: DatabaseSession, now: Now) -> list[UUID]:
    """Return the ids of the rewards that the caller can claim, soonest expiry first. Their threads can be deleted."""
    return await claims.list_claimable_reward_ids(session, user.id, now)


@router.get("/{envelope_id}")
async def get_red_envelope(
    envelope_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> RedEnvelopeDetail:
    return await claims.get_envelope_detail(session, user.id, envelope_id, now)


@router.post("/{envelope_id}/claim")
async def claim_red_envelope(
    envelope_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> RedEnvelopeDetail:
    await claims.claim_envelope(session, user, envelope_id, now)
    return await claims.get_envelope_detail(session, user.id, envelope_id, now)
