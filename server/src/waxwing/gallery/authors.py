"""Author pages and following. A user who has blocked the viewer looks like one who has published nothing."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import InvalidRequestError, NotFoundError
from waxwing.friends.conditions import has_blocked
from waxwing.gallery.models import Follow, GalleryPost
from waxwing.gallery.posts import is_post_readable
from waxwing.gallery.schemas import AuthorProfile
from waxwing.users.models import User


async def get_author(session: AsyncSession, author_id: UUID) -> User:
    author = await session.get(User, author_id)
    if author is None or author.is_deleted or not author.is_onboarded:
        raise NotFoundError(f"author_id={author_id} is not an active user")
    return author


async def get_author_profile(session: AsyncSession, viewer_id: UUID, author_id: UUID) -> AuthorProfile:
    author = await get_author(session, author_id)
    statement = select(
        select(func.count()).where(GalleryPost.author_id == author_id, is_post_readable(viewer_id)).label("post_count"),
        select(func.count()).where(Follow.author_id == author_id).label("follower_count"),
        exists().where(Follow.follower_id == viewer_id, Follow.author_id == author_id).label("is_followed"),
        has_blocked(viewer_id, author_id).label("is_blocked_by_caller"),
    )
    return AuthorProfile.model_validate({"user": author, **(await session.execute(statement)).mappings().one()})


async def create_follow(session: AsyncSession, follower_id: UUID, author_id: UUID) -> None:
    if follower_id == author_id:
        raise InvalidRequestError(f"author_id={author_id} is the caller")
    await get_author(session, author_id)
    await session.execute(insert(Follow).values(follower_id=follower_id, author_id=author_id).on_conflict_do_nothing())


async def delete_follow(session: AsyncSession, follower_id: UUID, author_id: UUID) -> None:
    await session.execute(delete(Follow).filter_by(follower_id=follower_id, author_id=author_id))
