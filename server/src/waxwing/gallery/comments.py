from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.idempotency import insert_once
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.core.text import LocalizedText
from waxwing.core.visibility import Visibility
from waxwing.friends.conditions import is_blocked_either_way
from waxwing.gallery.models import Comment, GalleryPost
from waxwing.gallery.posts import GALLERY_TOPIC, get_readable_post
from waxwing.gallery.schemas import CommentInput, PostComment
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary

COMMENT_ADDED_TEXT = LocalizedText(en="{name} commented on your letter.", zh="{name}评论了你的信。")
# The authors of this many recent comments get a live update when the thread grows.
LIVE_COMMENT_COUNT = 50


def is_comment_readable(viewer_id: UUID) -> ColumnElement[bool]:
    return and_(
        Comment.is_visible_to(viewer_id, Comment.author_id), ~is_blocked_either_way(viewer_id, Comment.author_id)
    )


def serialize_comment(comment: Comment, author: User) -> PostComment:
    return PostComment(
        id=comment.id,
        author=UserSummary.model_validate(author),
        text=comment.text,
        is_under_review=comment.visibility is Visibility.UNDER_REVIEW,
        created_at=comment.created_at,
    )


async def list_comments(session: AsyncSession, viewer_id: UUID, post_id: UUID, page: PageRequest) -> Page[PostComment]:
    await get_readable_post(session, viewer_id, post_id)
    statement = select(Comment, User).join(User).where(Comment.post_id == post_id, is_comment_readable(viewer_id))
    rows, next_cursor = await fetch_page(session, statement, [Comment.created_at, Comment.id], page)
    return Page(items=[serialize_comment(row.Comment, row.User) for row in rows], next_cursor=next_cursor)


async def get_readable_comment(session: AsyncSession, viewer_id: UUID, comment_id: UUID) -> Comment:
    comment: Comment | None = await session.scalar(
        select(Comment).where(Comment.id == comment_id, is_comment_readable(viewer_id))
    )
    if comment is None:
        raise NotFoundError(f"comment_id={comment_id} is not visible to the caller")
    await get_readable_post(session, viewer_id, comment.post_id)
    return comment


async def create_comment(
    session: AsyncSession, author: User, post_id: UUID, body: CommentInput, now: datetime
) -> Comment:
    post = await get_readable_post(session, author.id, post_id)
    identity = {"id": body.id, "post_id": post_id, "author_id": author.id}
    comment, is_new = await insert_once(session, Comment, identity, text=body.text, created_at=now)
    if not is_new:
        return comment
    await adjust_comment_count(session, post_id, 1)

    recent_comments = select(Comment.author_id).filter_by(post_id=post_id).order_by(Comment.created_at.desc())
    subscriber_ids = list(await session.scalars(recent_comments.limit(LIVE_COMMENT_COUNT)))
    if post.author_id and post.author_id != author.id:
        subscriber_ids.append(post.author_id)
        path, values = f"/posts/{post_id}", {"name": author.nickname}
        enqueue_pushes(session, [Push(post.author_id, PushCategory.COMMUNITY, COMMENT_ADDED_TEXT, path, values)], now)
    await publish_event(session, subscriber_ids, GALLERY_TOPIC, post_id)
    return comment


async def delete_comment(session: AsyncSession, author_id: UUID, comment_id: UUID) -> None:
    comment = await session.scalar(delete(Comment).filter_by(id=comment_id, author_id=author_id).returning(Comment))
    if comment is None:
        raise NotFoundError(f"comment_id={comment_id} is not a comment by the caller")
    if comment.visibility is Visibility.VISIBLE:
        await adjust_comment_count(session, comment.post_id, -1)


async def set_comment_visibility(session: AsyncSession, comment_id: UUID, visibility: Visibility) -> None:
    comment = await session.get(Comment, comment_id, with_for_update=True, populate_existing=True)
    if comment is None:
        return
    difference = (visibility is Visibility.VISIBLE) - (comment.visibility is Visibility.VISIBLE)
    comment.visibility = visibility
    await adjust_comment_count(session, comment.post_id, difference)
    await publish_event(session, [comment.author_id], GALLERY_TOPIC, comment.post_id)


async def adjust_comment_count(session: AsyncSession, post_id: UUID, difference: int) -> None:
    await session.execute(
        update(GalleryPost).filter_by(id=post_id).values(comment_count=GalleryPost.comment_count + difference)
    )
