from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.text import LocalizedText
from waxwing.jobs.service import JobPayload, enqueue_job

MAX_PUSHES_PER_JOB = 100


class PushCategory(StrEnum):
    """A group of pushes that a user can switch off."""

    LETTERS = "letters"
    PEOPLE = "people"
    MONEY = "money"
    COMMUNITY = "community"
    ROOMS = "rooms"


@dataclass(frozen=True)
class Push:
    """A notice for one user. It never contains letter text."""

    user_id: UUID
    category: PushCategory
    text: LocalizedText
    # The app route that a tap opens.
    path: str
    values: dict[str, str] = field(default_factory=dict)


class SendPushesPayload(JobPayload):
    kind: ClassVar[str] = "send_pushes"

    pushes: list[Push]


def enqueue_pushes(session: AsyncSession, pushes: Sequence[Push], now: datetime) -> None:
    for start in range(0, len(pushes), MAX_PUSHES_PER_JOB):
        enqueue_job(session, SendPushesPayload(pushes=list(pushes[start : start + MAX_PUSHES_PER_JOB])), now)
