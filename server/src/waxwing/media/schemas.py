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
