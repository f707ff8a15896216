"""The writing in an export that is not a letter: intimate accounts, comments, worries, answers and messages."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.exports.letters import is_not_withheld_from
from waxwing.gallery.models import Comment
from waxwing.intimate_accounts.conditions import is_visible_to
from waxwing.intimate_accounts.models import IntimateAccount, IntimateEntry
from waxwing.letters.models import Letter
from waxwing.rooms.models import RoomMessage
from waxwing.users.models import User
from waxwing.web_pages.rendering import PageRenderer
from waxwing.worries.models import Answer, Worry


@dataclass(frozen=True)
class CollectionEntry:
    created_at: datetime
    text: str
    author_name: str | None = None
    media_key: UUID | None = None
    letter_path: str | None = None


@dataclass(frozen=True)
class Collection:
    file_stem: str
    title: str
    entries: list[CollectionEntry]


def select_short_texts(user_id: UUID) -> dict[str, Select[datetime, str]]:
    return {
        "comments": select(Comment.created_at, Comment.text).where(Comment.author_id == user_id),
        "worries": select(Worry.created_at, Worry.text).where(Worry.author_id == user_id),
        "answers": select(Answer.created_at, Answer.text).where(Answer.author_id == user_id),
        "received_answers": select(Answer.created_at, Answer.text)
        .join(Worry)
        .where(Worry.author_id == user_id, ~Answer.is_by_worry_author, Answer.is_visible_to(user_id, Answer.author_id)),
        "room_messages": select(RoomMessage.created_at, RoomMessage.text).where(RoomMessage.author_id == user_id),
    }


async def load_collections(
    session: AsyncSession, renderer: PageRenderer, user_id: UUID, letter_paths: dict[UUID | None, str]
) -> AsyncIterator[Collection]:
    for account in (await session.scalars(select(IntimateAccount).where(is_visible_to(user_id)))).all():
        timeline = await session.execute(
            select(IntimateEntry, User, Letter.title)
            .join(User, User.id == IntimateEntry.author_id)
            .outerjoin(Letter, (Letter.id == IntimateEntry.letter_id) & is_not_withheld_from(user_id))
            .where(IntimateEntry.account_id == account.id)
            .order_by(IntimateEntry.created_at)
        )
        entries = [
            CollectionEntry(
                created_at=entry.created_at,
                text=letter_title or entry.text,
                author_name=renderer.get_display_name(author),
                media_key=entry.media_key,
                letter_path=letter_paths.get(entry.letter_id),
            )
            for entry, author, letter_title in timeline
        ]
        yield Collection(f"intimate-account-{account.id}", account.name, entries)

    for name, statement in select_short_texts(user_id).items():
        if rows := (await session.execute(statement.order_by("created_at"))).all():
            yield Collection(name, renderer.translate(name), [CollectionEntry(*row) for row in rows])
