from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base, Entity


class ReportTargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    WORRY = "worry"
    ANSWER = "answer"
    LETTER = "letter"
    ROOM_MESSAGE = "roomMessage"
    USER = "user"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    SEXUAL_OR_VIOLENT = "sexualOrViolent"
    PRIVACY = "privacy"
    SELF_HARM = "selfHarm"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ModerationCase(Entity):
    """All reports and decisions about one target. A new reporter reopens a decided case."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        UniqueConstraint("target_type", "target_id"),
        Index("ix_cases_open", "reporter_count", "updated_at", "id", postgresql_where=text("state = 'open'")),
        Index("ix_cases_decided", "updated_at", "id", postgresql_where=text("state <> 'open'")),
        Index("ix_cases_suspended", "updated_at", "id", postgresql_where=text("suspension_reason IS NOT NULL")),
    )

    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    is_author_anonymous: Mapped[bool]
    # A copy, so that deleting the target does not erase the evidence.
    reported_text: Mapped[str]
    state: Mapped[ReportState]
    # The number of reporters since the case was last opened.
    reporter_count: Mapped[int]
    # A suspension belongs to its case. Showing the user's state instead would link an anonymous case to a named one.
    suspension_reason: Mapped[ReportReason | None]
    updated_at: Mapped[datetime]


class Report(Base):
    __tablename__ = "reports"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id", ondelete="CASCADE"), primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[datetime]


class ActionKind(StrEnum):
    REMOVE = "remove"
    RESTORE = "restore"
    SUSPEND = "suspend"
    LIFT_SUSPENSION = "liftSuspension"
    CURATE = "curate"
    UNCURATE = "uncurate"
    ADD_HISTORICAL_LETTER = "addHistoricalLetter"
    WITHDRAW_HISTORICAL_LETTER = "withdrawHistoricalLetter"


class ModerationAction(Entity):
    """The audit log. It outlives its targets."""

    __tablename__ = "moderation_actions"

    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ActionKind]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(index=True)
