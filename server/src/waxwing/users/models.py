from datetime import date, datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Entity
from waxwing.core.text import Language


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (Index("ix_users_moderators", "role", postgresql_where=text("role = 'moderator'")),)

    public_id: Mapped[str] = mapped_column(unique=True)
    # Empty before onboarding and after deletion.
    nickname: Mapped[str] = mapped_column(default="")
    avatar_media_key: Mapped[UUID | None] = mapped_column(index=True)
    avatar_color_index: Mapped[int] = mapped_column(default=0)
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(default=Role.USER)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    created_at: Mapped[datetime]
    terms_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    # A deleted user's row stays, without personal data, as the sender of letters that others keep.
    deleted_at: Mapped[datetime | None]

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def is_onboarded(self) -> bool:
        return self.terms_accepted_at is not None

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()


class UserSession(Entity):
    """One sign-in on one phone. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
