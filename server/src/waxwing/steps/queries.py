from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.friends.models import Friendship
from waxwing.steps.models import StepDay, StepSharingOptOut
from waxwing.steps.schemas import StepRankingEntry
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary


def is_sharing_steps(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return ~exists().where(StepSharingOptOut.user_id == user_id).correlate_except(StepSharingOptOut)


def is_shared_today(viewer: User, now: datetime) -> ColumnElement[bool]:
    """Return the condition that a StepDay is shared and has the current date in viewer's time zone."""
    return and_(StepDay.local_date == viewer.get_local_date(now), is_sharing_steps(StepDay.user_id))


async def list_ranking(session: AsyncSession, viewer: User, now: datetime, page: PageRequest) -> Page[StepRankingEntry]:
    friend_ids = select(Friendship.friend_id).where(Friendship.user_id == viewer.id)
    statement = (
        select(User, StepDay)
        .join(StepDay, StepDay.user_id == User.id)
        .where(StepDay.user_id.in_(friend_ids.union_all(select(literal(viewer.id)))), is_shared_today(viewer, now))
    )
    rows, next_cursor = await fetch_page(session, statement, [StepDay.step_count, StepDay.user_id], page)
    entries = [
        StepRankingEntry(
            id=row.User.id,
            user=UserSummary.model_validate(row.User),
            step_count=row.StepDay.step_count,
            synced_at=row.StepDay.synced_at,
        )
        for row in rows
    ]
    return Page(items=entries, next_cursor=next_cursor)
