from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base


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
    byte_size: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    # Peak levels of audio, from 0 to 100, at even intervals.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    created_at: Mapped[datetime]
