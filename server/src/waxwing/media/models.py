from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, SmallInteger, false, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base

FILE_EXTENSIONS = {"image/jpeg": "jpg", "image/png": "png", "audio/mp4": "m4a", "video/mp4": "mp4"}


class MediaKind(StrEnum):
    IMAGE = "image"
    AUDIO = "audio"
    VIDEO = "video"


class Media(Base):
    """An upload. Every measurement is taken from its bytes."""

    __tablename__ = "media"

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null for an operator's upload, such as the picture of a gift.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    # The size as uploaded, which the app can check beforehand. The served file is converted and can differ.
    byte_size: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    # Peak levels of audio, from 0 to 100, at even intervals.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    created_at: Mapped[datetime]
    # The time and result of the clean-up's latest search for references.
    checked_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    was_referenced: Mapped[bool] = mapped_column(server_default=false())

    @property
    def file_extension(self) -> str:
        return FILE_EXTENSIONS[self.content_type]

    @property
    def object_name(self) -> str:
        return f"media/{self.key}.{self.file_extension}"

    @property
    def thumbnail_content_type(self) -> str:
        return self.content_type if self.kind is MediaKind.IMAGE else "image/jpeg"

    @property
    def thumbnail_name(self) -> str | None:
        """The object name of a picture's thumbnail or a video's poster."""
        if self.kind is MediaKind.AUDIO:
            return None
        return f"thumbnails/{self.key}.{FILE_EXTENSIONS[self.thumbnail_content_type]}"

    @property
    def object_names(self) -> list[str]:
        return [name for name in (self.object_name, self.thumbnail_name) if name]
