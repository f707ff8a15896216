from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Entity


class ExportState(StrEnum):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class Export(Entity):
    """A user's latest export."""

    __tablename__ = "exports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    state: Mapped[ExportState] = mapped_column(default=ExportState.BUILDING)
    progress_percent: Mapped[int] = mapped_column(default=0)
    byte_size: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def object_name(self) -> str:
        return f"exports/{self.id}/Waxwing.zip"
