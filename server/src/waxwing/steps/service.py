from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.limits import STEP_SYNC_DAYS
from waxwing.friends.models import Friendship
from waxwing.realtime.events import publish_event
from waxwing.steps.errors import StepDateOutOfRangeError
from waxwing.steps.models import StepDay, StepSharingOptOut
from waxwing.steps.schemas import StepSyncInput

STEPS_TOPIC = "steps"


async def replace_step_days(session: AsyncSession, user_id: UUID, sync: StepSyncInput, now: datetime) -> None:
    today = (now + timedelta(minutes=sync.utc_offset_minutes)).date()
    # One date more than the app sends, for a sync that crosses midnight.
    earliest_date = today - timedelta(days=STEP_SYNC_DAYS)
    step_counts = {day.date: day.step_count for day in sync.days}
    if min(step_counts) < earliest_date or max(step_counts) > today:
        raise StepDateOutOfRangeError(f"each date must be between {earliest_date} and {today}")

    # Sorted, so that concurrent syncs lock their rows in the same order.
    rows = [
        {"user_id": user_id, "local_date": date, "step_count": step_count, "synced_at": now}
        for date, step_count in sorted(step_counts.items())
    ]
    statement = insert(StepDay).values(rows)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[StepDay.user_id, StepDay.local_date],
            set_={"step_count": statement.excluded.step_count, "synced_at": now},
        )
    )
    await publish_ranking_change(session, user_id)


async def delete_step_days(session: AsyncSession, user_id: UUID) -> None:
    deleted_dates = await session.scalars(
        delete(StepDay).where(StepDay.user_id == user_id).returning(StepDay.local_date)
    )
    if deleted_dates.all():
        await publish_ranking_change(session, user_id)


async def set_sharing(session: AsyncSession, user_id: UUID, is_sharing: bool) -> None:
    if is_sharing:
        await session.execute(delete(StepSharingOptOut).where(StepSharingOptOut.user_id == user_id))
    else:
        await session.execute(insert(StepSharingOptOut).values(user_id=user_id).on_conflict_do_nothing())
    await publish_ranking_change(session, user_id)


async def publish_ranking_change(session: AsyncSession, user_id: UUID) -> None:
    friend_ids = await session.scalars(select(Friendship.friend_id).where(Friendship.user_id == user_id))
    await publish_event(session, [user_id, *friend_ids], STEPS_TOPIC)
