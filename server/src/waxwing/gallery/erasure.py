from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.visibility import Visibility
from waxwing.gallery.models import Comment, Follow, GalleryPost, PostLike


async def erase_gallery_data(session: AsyncSession, user_id: UUID, *, should_delete_posts: bool) -> None:
    """Delete the likes, comments and follows of user_id, and make their public posts anonymous or delete them."""
    await session.execute(
        update(GalleryPost)
        .where(GalleryPost.id.in_(select(PostLike.post_id).filter_by(user_id=user_id)))
        .values(like_count=GalleryPost.like_count - 1)
    )
    await session.execute(delete(PostLike).filter_by(user_id=user_id))

    comment_counts = (
        select(Comment.post_id, func.count().label("comment_count"))
        .filter_by(author_id=user_id, visibility=Visibility.VISIBLE)
        .group_by(Comment.post_id)
        .subquery()
    )
    await session.execute(
        update(GalleryPost)
        .where(GalleryPost.id == comment_counts.c.post_id)
        .values(comment_count=GalleryPost.comment_count - comment_counts.c.comment_count)
    )
    await session.execute(delete(Comment).filter_by(author_id=user_id))
    await session.execute(delete(Follow).where(or_(Follow.follower_id == user_id, Follow.author_id == user_id)))

    post_deletion = delete(GalleryPost).filter_by(author_id=user_id)
    is_not_public = or_(GalleryPost.withdrawn_at.is_not(None), GalleryPost.visibility == Visibility.REMOVED)
    await session.execute(post_deletion if should_delete_posts else post_deletion.where(is_not_public))
    await session.execute(update(GalleryPost).filter_by(author_id=user_id).values(author_id=None))
