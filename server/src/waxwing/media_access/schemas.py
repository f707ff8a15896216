from uuid import UUID

from pydantic import Field

from waxwing.core.limits import MAX_SIGNED_MEDIA_KEYS
from waxwing.core.schemas import ApiModel


class MediaKeys(ApiModel):
    keys: list[UUID] = Field(max_length=MAX_SIGNED_MEDIA_KEYS)
