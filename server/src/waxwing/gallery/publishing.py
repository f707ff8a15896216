"""How a letter enters and leaves the gallery."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.errors import NotFoundError
from waxwing.core.text import LocalizedText, count_characters
from waxwing.core.visibility import Visibility
from waxwing.friends.conditions import is_blocked_either_way
from waxwing.gallery.errors import LetterNotDeliveredError, PublicationBarredError
from waxwing.gallery.models import GalleryPost, PostKind
from waxwing.gallery.posts import GALLERY_TOPIC, get_post_letter
from waxwing.gallery.schemas import PostInput, Publication
from waxwing.letters.content import MAX_EXCERPT_CHARACTERS, load_body
from waxwing.letters.elements import extract_text_with_captions
from waxwing.letters.models import DELIVERED_STATES, Letter, RecipientKind
from waxwing.letters.service import lock_own_letter
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.users.models import User
from waxwing.users.posting import check_public_posting

LETTER_PUBLISHED_TEXT = LocalizedText(
    en="{name} shared a letter to you in Explore. You can take it down.",
    zh="{name} 把写给你的一封信分享到了“发现”。你可以将它撤下。",
)


async def load_public_text(session: AsyncSession, letter: Letter) -> str:
    return extract_text_with_captions((await load_body(session, letter)).elements)


def create_excerpt(letter: Letter, title: str) -> str:
    """Return the excerpt of letter, without its first line if that is also title."""
    excerpt = letter.excerpt.removeprefix(title).lstrip() if title == letter.title else letter.excerpt
    is_truncated = count_characters(letter.excerpt) >= MAX_EXCERPT_CHARACTERS
    return f"{excerpt.rstrip()}…" if is_truncated else excerpt


def is_publication_barred(letter: Letter, post: GalleryPost | None) -> bool:
    return letter.is_removed or (post is not None and (post.is_taken_down or post.visibility is not Visibility.VISIBLE))


async def publish_letter(
    context: AppContext, session: AsyncSession, author: User, letter_id: UUID, post_input: PostInput, now: datetime
) -> GalleryPost:
    """Publish a delivered letter by author. If it is public already, return its post unchanged."""
    letter = await lock_own_letter(session, author.id, letter_id)
    if letter.state not in DELIVERED_STATES:
        raise LetterNotDeliveredError(f"letter_id={letter_id} has state={letter.state}")
    post = await session.scalar(select(GalleryPost).filter_by(letter_id=letter_id).with_for_update(key_share=True))
    if is_publication_barred(letter, post):
        raise PublicationBarredError(f"letter_id={letter_id} or its post was taken down or hidden")
    if post and post.withdrawn_at is None:
        return post
    letter_text = await load_public_text(session, letter)
    await check_public_posting(context, author, "\n".join([post_input.title, post_input.note, letter_text]))

    kind = PostKind.OPEN_LETTER if letter.recipient_kind is RecipientKind.OPEN else PostKind.SHARED_LETTER
    post = post or GalleryPost(kind=kind, letter_id=letter.id, author_id=author.id, stamp=letter.stamp)
    post.title, post.note = post_input.title, post_input.note
    post.excerpt = create_excerpt(letter, post_input.title)
    post.published_at = now
    post.withdrawn_at = post.curated_at = None
    session.add(post)
    await session.flush()
    await notify_recipient(session, author, letter, now)
    return post


async def notify_recipient(session: AsyncSession, author: User, letter: Letter, now: datetime) -> None:
    recipient_id = letter.recipient_user_id
    if recipient_id is None or recipient_id == author.id:
        return
    await publish_event(session, [recipient_id], GALLERY_TOPIC)
    if not await session.scalar(select(is_blocked_either_way(author.id, recipient_id))):
        path, values = f"/letters/{letter.id}", {"name": author.nickname}
        enqueue_pushes(session, [Push(recipient_id, PushCategory.LETTERS, LETTER_PUBLISHED_TEXT, path, values)], now)


async def withdraw_post(session: AsyncSession, user_id: UUID, post_id: UUID, now: datetime) -> None:
    """Withdraw a post as its author, or take it down for good as the recipient of its letter."""
    post = await session.get(GalleryPost, post_id, with_for_update={"key_share": True})
    letter = await get_post_letter(session, post) if post else None
    if post is None or letter is None or user_id not in (letter.sender_id, letter.recipient_user_id):
        raise NotFoundError(f"post_id={post_id} is not a letter from or to the caller")
    post.withdrawn_at = post.withdrawn_at or now
    post.is_taken_down = post.is_taken_down or user_id != letter.sender_id
    await publish_event(session, [letter.sender_id, user_id], GALLERY_TOPIC)


async def withdraw_letter_post(session: AsyncSession, letter_id: UUID, now: datetime) -> None:
    await session.execute(
        update(GalleryPost).filter_by(letter_id=letter_id, withdrawn_at=None).values(withdrawn_at=now)
    )


async def get_publication(session: AsyncSession, user_id: UUID, letter_id: UUID) -> Publication:
    letter = await session.scalar(
        select(Letter).where(
            Letter.id == letter_id,
            Letter.state.in_(DELIVERED_STATES),
            or_(Letter.sender_id == user_id, Letter.recipient_user_id == user_id),
        )
    )
    if letter is None:
        raise NotFoundError(f"letter_id={letter_id} is not a delivered letter from or to the caller")
    post = await session.scalar(select(GalleryPost).filter_by(letter_id=letter_id))
    if post and post.withdrawn_at is None and post.visibility is not Visibility.REMOVED:
        return Publication(post_id=post.id, can_publish=False)
    return Publication(
        post_id=None, can_publish=letter.sender_id == user_id and not is_publication_barred(letter, post)
    )


async def set_post_visibility(session: AsyncSession, post_id: UUID, visibility: Visibility) -> None:
    post = await session.get_one(GalleryPost, post_id)
    post.visibility = visibility
    if post.author_id:
        await publish_event(session, [post.author_id], GALLERY_TOPIC)
