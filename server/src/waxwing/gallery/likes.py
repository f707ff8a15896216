from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.gallery.models import GalleryPost, PostLike
from waxwing.gallery.posts import get_readable_post


async def add_like(session: AsyncSession, user_id: UUID, post_id: UUID) -> None:
    await get_readable_post(session, user_id, post_id)
    statement = insert(PostLike).values(post_id=post_id, user_id=user_id).on_conflict_do_nothing()
    if await session.scalar(statement.returning(PostLike.post_id)):
        await adjust_like_count(session, post_id, 1)


async def remove_like(session: AsyncSession, user_id: UUID, post_id: UUID) -> None:
    if await session.scalar(delete(PostLike).filter_by(post_id=post_id, user_id=user_id).returning(PostLike.post_id)):
        await adjust_like_count(session, post_id, -1)


async def adjust_like_count(session: AsyncSession, post_id: UUID, difference: int) -> None:
    await session.execute(
        update(GalleryPost).filter_by(id=post_id).values(like_count=GalleryPost.like_count + difference)
    )
