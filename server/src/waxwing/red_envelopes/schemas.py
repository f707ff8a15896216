from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from waxwing.core.limits import MAX_ENVELOPE_CENTS, MAX_GREETING_CHARACTERS, MIN_ENVELOPE_CENTS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.red_envelopes.models import RedEnvelopeState
from waxwing.users.schemas import UserSummary


class EnvelopeTerms(ApiModel):
    amount_cents: int = Field(strict=True, ge=MIN_ENVELOPE_CENTS, le=MAX_ENVELOPE_CENTS)
    greeting: Annotated[str, create_text_validator(MAX_GREETING_CHARACTERS, is_required=False)]


class ClaimDetail(ApiModel):
    user: UserSummary
    amount_cents: int
    claimed_at: datetime


class RedEnvelopeDetail(ApiModel):
    """An envelope as the caller sees it. No field identifies its sender to anyone else."""

    id: UUID
    state: RedEnvelopeState
    is_reward: bool
    is_own: bool
    greeting: str
    # Null until the caller has claimed or the envelope is exhausted, except for its sender.
    total_cents: int | None
    share_count: int
    own_claim_cents: int | None
    # What went back to the sender's wallet. Null for anyone else.
    refunded_cents: int | None
    expires_at: datetime | None
    claims: list[ClaimDetail]
