from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.push.models import MutedPushCategory, PushToken
from waxwing.push.service import PushCategory


async def register_token(session: AsyncSession, user_session_id: UUID, token: str) -> None:
    """Make token the only one of user_session_id, taking it from any other session."""
    await session.execute(delete(PushToken).where(PushToken.user_session_id == user_session_id))
    await session.execute(
        insert(PushToken)
        .values(token=token, user_session_id=user_session_id)
        .on_conflict_do_update(index_elements=[PushToken.token], set_={"user_session_id": user_session_id})
    )


async def list_muted_categories(session: AsyncSession, user_id: UUID) -> list[PushCategory]:
    return list(await session.scalars(select(MutedPushCategory.category).filter_by(user_id=user_id)))


async def set_muted_categories(session: AsyncSession, user_id: UUID, categories: Iterable[PushCategory]) -> None:
    await session.execute(delete(MutedPushCategory).filter_by(user_id=user_id))
    for category in categories:
        await session.execute(
            insert(MutedPushCategory).values(user_id=user_id, category=category).on_conflict_do_nothing()
        )
