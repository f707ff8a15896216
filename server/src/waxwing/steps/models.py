from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base
from waxwing.core.limits import MAX_DAILY_STEPS


class StepDay(Base):
    """The health store's total for one calendar date in the phone's time zone."""

    __tablename__ = "step_days"
    __table_args__ = (CheckConstraint(f"step_count BETWEEN 0 AND {MAX_DAILY_STEPS}", name="step_count_range"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    step_count: Mapped[int]
    synced_at: Mapped[datetime]


class StepSharingOptOut(Base):
    """Marks a user who has switched step sharing off."""

    __tablename__ = "step_sharing_opt_outs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
