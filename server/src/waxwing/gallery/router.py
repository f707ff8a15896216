from uuid import UUID

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.gallery import authors, comments, likes, posts, publishing
from waxwing.gallery.schemas import (
    AuthorProfile,
    CommentInput,
    GalleryFeed,
    PostComment,
    PostDetail,
    PostInput,
    PostSummary,
    Publication,
)
from waxwing.users.dependencies import CurrentUser
from waxwing.users.posting import check_public_posting

router = APIRouter(tags=[posts.GALLERY_TOPIC])


@router.get("/posts")
async def list_posts(
    user: CurrentUser, session: DatabaseSession, page: Pagination, feed: GalleryFeed = GalleryFeed.LATEST
) -> Page[PostSummary]:
    return await posts.list_feed(session, user.id, feed, page)


@router.get("/posts/{post_id}")
async def get_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> PostDetail:
    return await posts.get_post_detail(session, user.id, post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def withdraw_post(post_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    """Withdraw a post as its author, or take it down as the recipient of its letter."""
    await publishing.withdraw_post(session, user.id, post_id, now)


@router.get("/letters/{letter_id}/publication")
async def get_publication(letter_id: UUID, user: CurrentUser, session: DatabaseSession) -> Publication:
    return await publishing.get_publication(session, user.id, letter_id)


@router.put("/letters/{letter_id}/publication")
async def publish_letter(
    letter_id: UUID, body: PostInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> PostDetail:
    post = await publishing.publish_letter(context, session, user, letter_id, body, now)
    return await posts.get_post_detail(session, user.id, post.id)


@router.put("/posts/{post_id}/like", status_code=204)
async def like_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await likes.add_like(session, user.id, post_id)


@router.delete("/posts/{post_id}/like", status_code=204)
async def unlike_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await likes.remove_like(session, user.id, post_id)


@router.get("/posts/{post_id}/comments")
async def list_comments(
    post_id: UUID, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[PostComment]:
    return await comments.list_comments(session, user.id, post_id, page)


@router.post("/posts/{post_id}/comments", status_code=201)
async def create_comment(
    post_id: UUID, body: CommentInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> PostComment:
    await check_public_posting(context, user, body.text)
    return comments.serialize_comment(await comments.create_comment(session, user, post_id, body, now), user)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await comments.delete_comment(session, user.id, comment_id)


@router.get("/authors/{author_id}")
async def get_author(author_id: UUID, user: CurrentUser, session: DatabaseSession) -> AuthorProfile:
    return await authors.get_author_profile(session, user.id, author_id)


@router.get("/authors/{author_id}/posts")
async def list_author_posts(
    author_id: UUID, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[PostSummary]:
    return await posts.list_author_posts(session, user.id, author_id, page)


@router.put("/authors/{author_id}/follow", status_code=204)
async def follow_author(author_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await authors.create_follow(session, user.id, author_id)


@router.delete("/authors/{author_id}/follow", status_code=204)
async def unfollow_author(author_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await authors.delete_follow(session, user.id, author_id)
