from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from waxwing.core.limits import MAX_ROOM_MEMBERS, MAX_SHORT_TEXT_CHARACTERS, MAX_TITLE_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.users.schemas import UserSummary


class RoomNameInput(ApiModel):
    name: Annotated[str, create_text_validator(MAX_TITLE_CHARACTERS)]


class RoomMembersInput(ApiModel):
    friend_ids: list[UUID] = Field(max_length=MAX_ROOM_MEMBERS)


class RoomInput(RoomNameInput, RoomMembersInput):
    pass


class RoomMessageInput(ApiModel):
    text: Annotated[str, create_text_validator(MAX_SHORT_TEXT_CHARACTERS, is_multiline=True)]


class RoomReadInput(ApiModel):
    sequence: int = Field(ge=0, lt=2**31)


class RoomMessageView(ApiModel):
    id: UUID
    sequence: int
    author: UserSummary
    text: str
    is_under_review: bool
    created_at: datetime


class RoomSummary(ApiModel):
    id: UUID
    name: str
    member_count: int
    unread_count: int
    last_activity_at: datetime
    last_message: RoomMessageView | None


class RoomMemberView(ApiModel):
    user: UserSummary
    # None if the member has shared no steps today.
    step_count: int | None


class RoomDetail(ApiModel):
    id: UUID
    name: str
    members: list[RoomMemberView]


class RoomUnreadCount(ApiModel):
    unread_count: int
