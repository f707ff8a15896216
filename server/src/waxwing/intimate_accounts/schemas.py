from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waxwing.core.limits import MAX_CAPTION_CHARACTERS, MAX_NICKNAME_CHARACTERS, MAX_NOTE_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.intimate_accounts.models import IntimateAccountKind, IntimateEntryKind
from waxwing.letters.schemas import LetterSummary
from waxwing.media.schemas import MediaInfo
from waxwing.users.schemas import UserSummary


class IntimateAccountInput(ApiModel):
    kind: IntimateAccountKind
    name: Annotated[str, create_text_validator(MAX_NICKNAME_CHARACTERS)]
    # Ignored unless kind is futureChild.
    due_date: date | None


class IntimateAccountSummary(ApiModel):
    id: UUID
    kind: IntimateAccountKind
    name: str
    due_date: date | None
    entry_count: int
    is_owner: bool
    is_closed: bool
    # Null until activation.
    other_party: UserSummary | None


class ActivationCode(ApiModel):
    code: str
    expires_at: datetime


class IntimateAccountDetail(IntimateAccountSummary):
    intimacy: int
    remaining_heart_count: int
    # The caller's own letters that are not due yet.
    scheduled_letter_count: int
    # The remaining fields are null or false for the holder.
    has_child_offer: bool
    activation_code: ActivationCode | None
    undo_deadline: datetime | None


class ActivationInput(ApiModel):
    code: str = Field(max_length=64)


class NoteEntryInput(ApiModel):
    kind: Literal["note"]
    text: Annotated[str, create_text_validator(MAX_NOTE_CHARACTERS, is_multiline=True)]


class PhotoEntryInput(ApiModel):
    kind: Literal["photo"]
    media_key: UUID
    text: Annotated[str, create_text_validator(MAX_CAPTION_CHARACTERS, is_required=False)]


EntryInput = Annotated[NoteEntryInput | PhotoEntryInput, Field(discriminator="kind")]


class TimelineEntry(ApiModel):
    id: UUID
    kind: IntimateEntryKind
    author: UserSummary
    text: str
    photo: MediaInfo | None
    # Null for a note, a photo, and a letter that the caller has removed from their Mailbox.
    letter: LetterSummary | None
    created_at: datetime
