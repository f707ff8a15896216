"""What a viewer sees of posts."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.core.visibility import Visibility
from waxwing.friends.conditions import is_blocked_either_way
from waxwing.gallery.historical import load_historical_body
from waxwing.gallery.models import Follow, GalleryPost, HistoricalLetter, PostLike
from waxwing.gallery.schemas import GalleryFeed, PostDetail, PostSummary
from waxwing.letters.content import load_body
from waxwing.letters.models import Letter
from waxwing.letters.schemas import LetterBody
from waxwing.users.models import User

GALLERY_TOPIC = "gallery"


def is_post_readable(viewer_id: UUID) -> ColumnElement[bool]:
    """Return the SQL condition that viewer_id may read a `GalleryPost` row, with its media and comments."""
    return and_(
        GalleryPost.withdrawn_at.is_(None),
        GalleryPost.is_visible_to(viewer_id, GalleryPost.author_id),
        ~is_blocked_either_way(viewer_id, GalleryPost.author_id),
    )


async def get_readable_post(session: AsyncSession, viewer_id: UUID, post_id: UUID) -> GalleryPost:
    post: GalleryPost | None = await session.scalar(
        select(GalleryPost).where(GalleryPost.id == post_id, is_post_readable(viewer_id))
    )
    if post is None:
        raise NotFoundError(f"post_id={post_id} is not visible to the caller")
    return post


def select_posts(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    is_liked = exists().where(PostLike.post_id == GalleryPost.id, PostLike.user_id == viewer_id)
    return (
        select(GalleryPost, User, HistoricalLetter, is_liked.label("is_liked"))
        .outerjoin(User, User.id == GalleryPost.author_id)
        .outerjoin(HistoricalLetter, HistoricalLetter.post_id == GalleryPost.id)
        .where(is_post_readable(viewer_id))
    )


def summarize_post(row: Row[*tuple[Any, ...]]) -> PostSummary:
    post: GalleryPost = row.GalleryPost
    return PostSummary(
        id=post.id,
        kind=post.kind,
        author=row.User,
        attribution=row.HistoricalLetter,
        title=post.title,
        excerpt=post.excerpt,
        stamp=post.stamp,
        like_count=post.like_count,
        comment_count=post.comment_count,
        is_liked=row.is_liked,
        is_curated=post.curated_at is not None,
        is_under_review=post.visibility is Visibility.UNDER_REVIEW,
        published_at=post.published_at,
    )


async def list_feed(session: AsyncSession, viewer_id: UUID, feed: GalleryFeed, page: PageRequest) -> Page[PostSummary]:
    statement = select_posts(viewer_id)
    if feed is GalleryFeed.CURATED:
        statement = statement.where(GalleryPost.curated_at.is_not(None))
    if feed is GalleryFeed.FOLLOWING:
        followed_ids = select(Follow.author_id).where(Follow.follower_id == viewer_id)
        statement = statement.where(GalleryPost.author_id.in_(followed_ids))
    time_column = GalleryPost.curated_at if feed is GalleryFeed.CURATED else GalleryPost.published_at
    rows, next_cursor = await fetch_page(session, statement, [time_column, GalleryPost.id], page)
    return Page(items=[summarize_post(row) for row in rows], next_cursor=next_cursor)


async def list_author_posts(
    session: AsyncSession, viewer_id: UUID, author_id: UUID, page: PageRequest
) -> Page[PostSummary]:
    statement = select_posts(viewer_id).where(GalleryPost.author_id == author_id)
    rows, next_cursor = await fetch_page(session, statement, [GalleryPost.published_at, GalleryPost.id], page)
    return Page(items=[summarize_post(row) for row in rows], next_cursor=next_cursor)


async def get_post_detail(session: AsyncSession, viewer_id: UUID, post_id: UUID) -> PostDetail:
    row = (await session.execute(select_posts(viewer_id).where(GalleryPost.id == post_id))).one_or_none()
    if row is None:
        raise NotFoundError(f"post_id={post_id} is not visible to the caller")
    post: GalleryPost = row.GalleryPost
    letter = await get_post_letter(session, post)
    return PostDetail(
        **dict(summarize_post(row)),
        note=post.note,
        body=await load_post_body(session, post),
        is_caller_recipient=letter is not None and letter.recipient_user_id == viewer_id,
    )


async def get_post_letter(session: AsyncSession, post: GalleryPost) -> Letter | None:
    return await session.get(Letter, post.letter_id) if post.letter_id else None


async def load_post_body(session: AsyncSession, post: GalleryPost) -> LetterBody:
    letter = await get_post_letter(session, post)
    return await load_body(session, letter) if letter else await load_historical_body(session, post)
