from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from waxwing.core.limits import MAX_SHORT_TEXT_CHARACTERS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.moderation.models import ReportReason, ReportState, ReportTargetType
from waxwing.users.schemas import UserSummary


class ReportInput(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, create_text_validator(MAX_SHORT_TEXT_CHARACTERS, is_multiline=True, is_required=False)] = ""


class CaseFilter(StrEnum):
    OPEN = "open"
    DECIDED = "decided"
    SUSPENDED = "suspended"


class ReasonCount(ApiModel):
    reason: ReportReason
    report_count: int
    # What the latest reporters with this reason wrote. Reporters are never named.
    details: list[str]


class CaseSummary(ApiModel):
    id: UUID
    target_type: ReportTargetType
    # Null for a worry, for a reply by a worry's author, and for a post without an author.
    author: UserSummary | None
    can_suspend: bool
    reported_text: str
    state: ReportState
    is_auto_hidden: bool
    reporter_count: int
    reasons: list[ReasonCount]
    suspension_reason: ReportReason | None
    updated_at: datetime


class Suspension(ApiModel):
    reason: ReportReason
