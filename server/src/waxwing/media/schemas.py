from uuid import UUID

from waxwing.core.schemas import ApiModel
from waxwing.media.models import MediaKind


class MediaInfo(ApiModel):
    key: UUID
    kind: MediaKind
    byte_size: int
    width: int | None
    height: int | None
    duration_seconds: float | None
    waveform: list[int] | None


class MediaUrls(ApiModel):
    """Signed URLs, which expire. For a video, thumbnail_url is its poster."""

    key: UUID
    url: str
    thumbnail_url: str | None
