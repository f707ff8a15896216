from enum import StrEnum

from pydantic import Field

from waxwing.core.schemas import ApiModel
from waxwing.users.schemas import UserSummary


class FriendRequestInput(ApiModel):
    public_id: str = Field(max_length=40)


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"


class FriendRequestResult(ApiModel):
    user: UserSummary
    status: FriendshipStatus


class FriendRequestLists(ApiModel):
    incoming: list[UserSummary]
    outgoing: list[UserSummary]
