"""Loaders for each kind of target. Each raises NotFoundError unless the reporter can see the target."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.gallery.authors import get_author
from waxwing.gallery.comments import get_readable_comment
from waxwing.gallery.posts import get_readable_post
from waxwing.letters.models import Letter, MailboxEntry
from waxwing.rooms.queries import get_visible_message
from waxwing.worries.queries import get_visible_answer, get_visible_worry


@dataclass(frozen=True)
class ReportedContent:
    author_id: UUID | None
    text: str
    is_author_anonymous: bool = False


async def load_post_content(session: AsyncSession, reporter_id: UUID, post_id: UUID) -> ReportedContent:
    post = await get_readable_post(session, reporter_id, post_id)
    return ReportedContent(post.author_id, "\n".join(filter(None, [post.title, post.note, post.excerpt])))


async def load_comment_content(session: AsyncSession, reporter_id: UUID, comment_id: UUID) -> ReportedContent:
    comment = await get_readable_comment(session, reporter_id, comment_id)
    return ReportedContent(comment.author_id, comment.text)


async def load_worry_content(session: AsyncSession, reporter_id: UUID, worry_id: UUID) -> ReportedContent:
    worry = await get_visible_worry(session, worry_id, reporter_id)
    return ReportedContent(worry.author_id, worry.text, is_author_anonymous=True)


async def load_answer_content(session: AsyncSession, reporter_id: UUID, answer_id: UUID) -> ReportedContent:
    answer = await get_visible_answer(session, answer_id, reporter_id)
    return ReportedContent(answer.author_id, answer.text, is_author_anonymous=answer.is_by_worry_author)


async def load_message_content(session: AsyncSession, reporter_id: UUID, message_id: UUID) -> ReportedContent:
    message = await get_visible_message(session, message_id, reporter_id)
    return ReportedContent(message.author_id, message.text)


async def load_letter_content(session: AsyncSession, reporter_id: UUID, letter_id: UUID) -> ReportedContent:
    if await session.get(MailboxEntry, (letter_id, reporter_id)) is None:
        raise NotFoundError(f"letter_id={letter_id} is not in the caller's mailbox")
    letter = await session.get_one(Letter, letter_id)
    return ReportedContent(letter.sender_id, letter.excerpt)


async def load_user_content(session: AsyncSession, _reporter_id: UUID, user_id: UUID) -> ReportedContent:
    user = await get_author(session, user_id)
    return ReportedContent(user.id, user.nickname)
