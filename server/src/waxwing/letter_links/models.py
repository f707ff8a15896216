from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base


class LetterLink(Base):
    __tablename__ = "letter_links"
    __table_args__ = (CheckConstraint("token IS NULL OR NOT is_taken_down", name="taken_down"),)

    letter_id: Mapped[UUID] = mapped_column(ForeignKey("letters.id", ondelete="CASCADE"), primary_key=True)
    # Null once revoked. A new link has a new token.
    token: Mapped[str | None] = mapped_column(unique=True)
    # Set when the letter's recipient revoked the link. The writer cannot create another.
    is_taken_down: Mapped[bool] = mapped_column(default=False)
