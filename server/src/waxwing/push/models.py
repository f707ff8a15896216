from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base
from waxwing.push.service import PushCategory


class PushToken(Base):
    """A phone's push token. It belongs to one session, and revoking that session deletes it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)


class MutedPushCategory(Base):
    __tablename__ = "muted_push_categories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[PushCategory] = mapped_column(primary_key=True)
