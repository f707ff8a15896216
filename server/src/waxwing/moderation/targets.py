"""How moderation reads and hides each kind of target."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import Entity
from waxwing.core.visibility import Visibility
from waxwing.gallery.comments import set_comment_visibility
from waxwing.gallery.models import Comment, GalleryPost
from waxwing.gallery.publishing import set_post_visibility
from waxwing.letters.mailbox import restore_mailbox_entry
from waxwing.letters.models import Letter, MailboxEntry
from waxwing.letters.service import LETTERS_TOPIC
from waxwing.moderation import reported_content as loaders
from waxwing.moderation.models import ModerationCase, ReportTargetType
from waxwing.moderation.reported_content import ReportedContent
from waxwing.realtime.events import publish_event
from waxwing.rooms.messages import set_message_visibility
from waxwing.rooms.models import RoomMessage
from waxwing.users.models import User
from waxwing.worries.models import Answer, Worry
from waxwing.worries.service import set_answer_visibility, set_worry_visibility


async def set_letter_visibility(session: AsyncSession, letter_id: UUID, visibility: Visibility) -> None:
    """Take a letter from its recipient and its link page, or put it back. Its writer keeps their copy."""
    letter = await session.get_one(Letter, letter_id, with_for_update={"key_share": True})
    letter.is_removed = visibility is not Visibility.VISIBLE
    if letter.recipient_user_id is None:
        return
    if letter.is_removed:
        await session.execute(delete(MailboxEntry).filter_by(letter_id=letter_id, user_id=letter.recipient_user_id))
    else:
        await restore_mailbox_entry(session, letter.recipient_user_id, letter)
    await publish_event(session, [letter.recipient_user_id], LETTERS_TOPIC)


@dataclass(frozen=True)
class TargetHandler:
    model: type[Entity]
    load_content: Callable[[AsyncSession, UUID, UUID], Awaitable[ReportedContent]]
    set_visibility: Callable[[AsyncSession, UUID, Visibility], Awaitable[None]] | None


TARGET_HANDLERS = {
    ReportTargetType.POST: TargetHandler(GalleryPost, loaders.load_post_content, set_post_visibility),
    ReportTargetType.COMMENT: TargetHandler(Comment, loaders.load_comment_content, set_comment_visibility),
    ReportTargetType.WORRY: TargetHandler(Worry, loaders.load_worry_content, set_worry_visibility),
    ReportTargetType.ANSWER: TargetHandler(Answer, loaders.load_answer_content, set_answer_visibility),
    ReportTargetType.ROOM_MESSAGE: TargetHandler(RoomMessage, loaders.load_message_content, set_message_visibility),
    ReportTargetType.LETTER: TargetHandler(Letter, loaders.load_letter_content, set_letter_visibility),
    ReportTargetType.USER: TargetHandler(User, loaders.load_user_content, None),
}


async def load_reported_content(
    session: AsyncSession, reporter_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> ReportedContent:
    return await TARGET_HANDLERS[target_type].load_content(session, reporter_id, target_id)


async def set_target_visibility(session: AsyncSession, case: ModerationCase, visibility: Visibility) -> None:
    """Apply visibility to the target of case, unless the target has been deleted."""
    handler = TARGET_HANDLERS[case.target_type]
    if handler.set_visibility and await session.scalar(select(exists().where(handler.model.id == case.target_id))):
        await handler.set_visibility(session, case.target_id, visibility)
