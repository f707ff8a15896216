from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from waxwing.core.limits import MAX_ENVELOPE_SHARES, MAX_SHORT_TEXT_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.red_envelopes.schemas import EnvelopeTerms
from waxwing.users.schemas import UserSummary


class WorryFeed(StrEnum):
    NEEDS_ANSWER = "needsAnswer"
    LATEST = "latest"
    MINE = "mine"


class WorryTextInput(ApiModel):
    # Chosen by the app, so that a retry after a lost response posts nothing.
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[str, create_text_validator(MAX_SHORT_TEXT_CHARACTERS, is_multiline=True)]


class WorryResolutionInput(ApiModel):
    is_resolved: bool


class WorryView(ApiModel):
    id: UUID
    text: str
    answer_count: int
    is_mine: bool
    is_resolved: bool
    is_under_review: bool
    created_at: datetime


class WorryDetail(WorryView):
    # The number of people who could claim a shared reward.
    answerer_count: int


class AnswerView(ApiModel):
    id: UUID
    # None for a reply by the worry's author.
    author: UserSummary | None
    text: str
    is_mine: bool
    is_thanked: bool
    is_under_review: bool
    created_at: datetime


class UnansweredWorryCount(ApiModel):
    worry_count: int


class RewardItem(EnvelopeTerms):
    kind: Literal["reward"]
    worry_id: UUID
    # None shares the envelope among everyone who answered.
    answer_id: UUID | None
    share_count: int = Field(ge=1, le=MAX_ENVELOPE_SHARES)


class RewardView(ApiModel):
    envelope_id: UUID
    answer_id: UUID | None
