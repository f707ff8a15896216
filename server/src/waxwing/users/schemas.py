from uuid import UUID

from waxwing.core.schemas import ApiModel


class UserSummary(ApiModel):
    """What other users may know about a user."""

    id: UUID
    nickname: str
    avatar_media_key: UUID | None
    avatar_color_index: int
    is_deleted: bool
