from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from waxwing.core.limits import MAX_DAILY_STEPS, STEP_SYNC_DAYS
from waxwing.core.schemas import ApiModel
from waxwing.users.schemas import UserSummary


class DailySteps(ApiModel):
    date: date
    step_count: int = Field(ge=0, le=MAX_DAILY_STEPS)


class StepSyncInput(ApiModel):
    days: list[DailySteps] = Field(min_length=1, max_length=STEP_SYNC_DAYS)
    # The profile's time zone is stale when a background sync follows a journey.
    utc_offset_minutes: int = Field(ge=-12 * 60, le=14 * 60)


class StepSharing(ApiModel):
    is_sharing: bool


class StepRankingEntry(ApiModel):
    id: UUID
    user: UserSummary
    step_count: int
    synced_at: datetime
