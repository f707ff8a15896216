from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base, Entity
from waxwing.core.visibility import VisibilityMixin
from waxwing.letters.stationery import Stamp


class PostKind(StrEnum):
    OPEN_LETTER = "openLetter"
    SHARED_LETTER = "sharedLetter"
    HISTORICAL = "historical"


class GalleryPost(VisibilityMixin, Entity):
    """A letter has at most one post. Withdrawal keeps the row, so that publishing again cannot undo moderation."""

    __tablename__ = "gallery_posts"
    __table_args__ = (
        CheckConstraint("(kind = 'historical') = (letter_id IS NULL)", name="letter"),
        CheckConstraint("like_count >= 0 AND comment_count >= 0", name="counts"),
        Index("ix_gallery_posts_latest", "published_at", "id"),
        Index("ix_gallery_posts_curated", "curated_at", "id", postgresql_where=text("curated_at IS NOT NULL")),
        Index("ix_gallery_posts_author", "author_id", "published_at", "id"),
    )

    kind: Mapped[PostKind]
    letter_id: Mapped[UUID | None] = mapped_column(ForeignKey("letters.id", ondelete="CASCADE"), unique=True)
    # Null for a historical letter, and after the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    excerpt: Mapped[str]
    stamp: Mapped[Stamp]
    like_count: Mapped[int] = mapped_column(default=0)
    # Counts visible comments only.
    comment_count: Mapped[int] = mapped_column(default=0)
    published_at: Mapped[datetime]
    curated_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]
    # Set when the letter's recipient withdrew the post. The author cannot publish it again.
    is_taken_down: Mapped[bool] = mapped_column(default=False)


class HistoricalLetter(Base):
    __tablename__ = "historical_letters"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("gallery_posts.id", ondelete="CASCADE"), primary_key=True)
    author_name: Mapped[str]
    year: Mapped[int]
    source: Mapped[str]
    text: Mapped[str] = mapped_column(deferred=True)


class PostLike(Base):
    __tablename__ = "post_likes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("gallery_posts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Comment(VisibilityMixin, Entity):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("gallery_posts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (CheckConstraint("follower_id <> author_id", name="distinct_users"),)

    follower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
