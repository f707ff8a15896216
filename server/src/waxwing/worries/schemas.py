from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from waxwing.core.limits import MAX_SHORT_TEXT_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.users.schemas import UserSummary


class WorryFeed(StrEnum):
    NEEDS_ANSWER = "needsAnswer"
    LATEST = "latest"
    MINE = "mine"


class WorryTextInput(ApiModel):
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
