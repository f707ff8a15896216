from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base, Entity
from waxwing.core.visibility import VisibilityMixin


class Worry(VisibilityMixin, Entity):
    __tablename__ = "worries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "priority", "created_at", "id", postgresql_where="NOT is_resolved"),
    )

    # Never leaves the server, not even for a moderator.
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    is_resolved: Mapped[bool] = mapped_column(default=False)
    # Visible answers, without the author's own replies.
    answer_count: Mapped[int] = mapped_column(default=0)
    # Negated, so that "fewest answers, then newest" is one descending keyset.
    priority: Mapped[int] = mapped_column(Computed("-answer_count", persisted=True))
    created_at: Mapped[datetime]


class Answer(VisibilityMixin, Entity):
    __tablename__ = "answers"
    __table_args__ = (Index(None, "worry_id", "created_at", "id"),)

    worry_id: Mapped[UUID] = mapped_column(ForeignKey("worries.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A reply by the worry's author. Its author_id never leaves the server either.
    is_by_worry_author: Mapped[bool]
    text: Mapped[str]
    is_thanked: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class HiddenWorry(Base):
    """A worry that one reader has hidden from their feeds."""

    __tablename__ = "hidden_worries"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    worry_id: Mapped[UUID] = mapped_column(ForeignKey("worries.id", ondelete="CASCADE"), primary_key=True, index=True)


class WorryReward(Base):
    """Places an envelope in a thread. The envelope stays claimable if the worry or answer is deleted."""

    __tablename__ = "worry_rewards"

    envelope_id: Mapped[UUID] = mapped_column(ForeignKey("red_envelopes.id"), primary_key=True)
    worry_id: Mapped[UUID] = mapped_column(ForeignKey("worries.id", ondelete="CASCADE"), index=True)
    # None for an envelope shared among everyone who answered.
    answer_id: Mapped[UUID | None] = mapped_column(ForeignKey("answers.id", ondelete="CASCADE"), index=True)
