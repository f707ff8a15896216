from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from waxwing.core.limits import MAX_LETTER_ELEMENTS, MAX_TITLE_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.letters.elements import Element, ElementKind
from waxwing.letters.models import LetterState, OpeningTrigger, RecipientKind
from waxwing.letters.stationery import Paper, Stamp
from waxwing.media.schemas import MediaInfo
from waxwing.orders.models import OrderKind
from waxwing.users.schemas import UserSummary

EARLIEST_SEND_AT = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_SEND_AT = datetime(9000, 1, 1, tzinfo=UTC)


class LetterBody(ApiModel):
    """All that is needed to render a letter, and nothing about who receives it."""

    paper: Paper
    stamp: Stamp
    elements: list[Element]
    media: list[MediaInfo]


class Recipient(ApiModel):
    kind: RecipientKind
    # The user id of a friend, or the id of an intimate account. Null for the other kinds.
    id: UUID | None
    name: Annotated[str, create_text_validator(MAX_TITLE_CHARACTERS, is_required=False)]


class DraftContent(ApiModel):
    recipient: Recipient | None
    trigger: OpeningTrigger
    paper: Paper
    stamp: Stamp
    # The bounds keep the value representable in every time zone. Send applies the schedule limits.
    send_at: Annotated[AwareDatetime, Field(gt=EARLIEST_SEND_AT, lt=LATEST_SEND_AT)] | None
    elements: list[Element] = Field(max_length=MAX_LETTER_ELEMENTS)


class DraftInput(ApiModel):
    # The server revision that this edit started from; 0 for a new draft.
    base_revision: int = Field(ge=0)
    content: DraftContent


class Draft(ApiModel):
    id: UUID
    revision: int
    state: LetterState
    is_undeliverable: bool
    updated_at: datetime
    content: DraftContent
    media: list[MediaInfo]


class DraftRevision(ApiModel):
    id: UUID
    revision: int


class MailboxFilter(StrEnum):
    ALL = "all"
    RECEIVED = "received"
    SENT = "sent"


class LetterSummary(ApiModel):
    id: UUID
    state: LetterState
    sender: UserSummary
    recipient_kind: RecipientKind
    recipient_user: UserSummary | None
    recipient_name: str
    is_sent: bool
    is_received: bool
    is_unread: bool
    # Both are null while the letter is sealed for the caller.
    title: str | None
    excerpt: str | None
    trigger: OpeningTrigger
    stamp: Stamp
    element_kinds: list[ElementKind]
    attachment_kinds: list[OrderKind]
    sent_at: datetime
    send_at: datetime | None
    delivered_at: datetime | None
    opened_at: datetime | None


class LetterDetail(LetterSummary):
    intimate_account_id: UUID | None
    body: LetterBody


class UnreadCount(ApiModel):
    unread_count: int
