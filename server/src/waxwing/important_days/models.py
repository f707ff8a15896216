import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Entity


class DayRepeat(StrEnum):
    NONE = "none"
    YEARLY = "yearly"


class ImportantDay(Entity):
    __tablename__ = "important_days"
    __table_args__ = (
        CheckConstraint("lead_days IN (0, 1, 3, 7)", name="lead_days"),
        CheckConstraint("friend_id IS NULL OR intimate_account_id IS NULL", name="one_recipient"),
        Index(None, "user_id", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    # Always a Gregorian date. The app derives the lunar month and day, and the next occurrence, from it.
    date: Mapped[datetime.date]
    is_lunar: Mapped[bool]
    repeat: Mapped[DayRepeat]
    lead_days: Mapped[int]
    friend_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    intimate_account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("intimate_accounts.id", ondelete="SET NULL"), index=True
    )
