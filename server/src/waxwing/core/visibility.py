from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_
from sqlalchemy.orm import Mapped, mapped_column


class Visibility(StrEnum):
    VISIBLE = "visible"
    UNDER_REVIEW = "underReview"
    REMOVED = "removed"


class VisibilityMixin:
    """The moderation state of a row that users can report. Only the moderation package changes it."""

    visibility: Mapped[Visibility] = mapped_column(default=Visibility.VISIBLE)

    @classmethod
    def is_visible_to(
        cls, viewer_id: UUID, author_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
    ) -> ColumnElement[bool]:
        """Return the SQL condition that a row is visible, or is under review and viewer_id is its author."""
        is_own_under_review = and_(cls.visibility == Visibility.UNDER_REVIEW, author_id == viewer_id)
        return or_(cls.visibility == Visibility.VISIBLE, is_own_under_review)
