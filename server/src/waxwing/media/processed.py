from dataclasses import dataclass
from pathlib import Path

from waxwing.media.models import MediaKind


@dataclass(frozen=True)
class ProcessedMedia:
    """The files to serve for an upload, and their measurements."""

    kind: MediaKind
    content_type: str
    path: Path
    thumbnail_path: Path | None = None
    width: int | None = None
    height: int | None = None
    duration_seconds: float | None = None
    waveform: list[int] | None = None
