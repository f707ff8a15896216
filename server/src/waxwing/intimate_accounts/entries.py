from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import ForbiddenError, NotFoundError
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.intimate_accounts import service
from waxwing.intimate_accounts.models import IntimateEntry
from waxwing.intimate_accounts.notices import ENTRY_ADDED, notify_other_party, publish_account_event
from waxwing.intimate_accounts.schemas import EntryInput, PhotoEntryInput, TimelineEntry
from waxwing.letters import mailbox
from waxwing.letters.models import Letter
from waxwing.media.models import Media, MediaKind
from waxwing.media.ownership import get_owned_media
from waxwing.media.schemas import MediaInfo
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary


async def list_entries(
    session: AsyncSession, user_id: UUID, account_id: UUID, page: PageRequest
) -> Page[TimelineEntry]:
    await service.get_account(session, user_id, account_id)
    statement = (
        select(IntimateEntry, User, Media)
        .join(User, User.id == IntimateEntry.author_id)
        .outerjoin(Media, Media.key == IntimateEntry.media_key)
        .where(IntimateEntry.account_id == account_id)
    )
    rows, next_cursor = await fetch_page(session, statement, [IntimateEntry.created_at, IntimateEntry.id], page)
    letter_ids = [row.IntimateEntry.letter_id for row in rows if row.IntimateEntry.letter_id]
    letters_by_id = await mailbox.load_mailbox_letters(session, user_id, letter_ids)
    items = [
        TimelineEntry(
            id=entry.id,
            kind=entry.kind,
            author=UserSummary.model_validate(author),
            text=entry.text,
            photo=MediaInfo.model_validate(photo) if photo else None,
            letter=letters_by_id.get(entry.letter_id),
            created_at=entry.created_at,
        )
        for entry, author, photo, *_ in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def add_entry(
    session: AsyncSession, author: User, account_id: UUID, entry_id: UUID, values: EntryInput, now: datetime
) -> None:
    """Add a note or a photo. The client chooses entry_id, so a retry after a lost response adds nothing."""
    account = await service.lock_account(session, author.id, account_id)
    service.check_open(account)
    if isinstance(values, PhotoEntryInput):
        await get_owned_media(session, author.id, {values.media_key: MediaKind.IMAGE})
    inserted_id = await session.scalar(
        insert(IntimateEntry)
        .values(id=entry_id, account_id=account_id, author_id=author.id, created_at=now, **dict(values))
        .on_conflict_do_nothing()
        .returning(IntimateEntry.id)
    )
    if inserted_id is None:
        return
    account.entry_count += 1
    notify_other_party(session, account, author, ENTRY_ADDED, now)
    await publish_account_event(session, account)


async def get_entry(session: AsyncSession, account_id: UUID, entry_id: UUID) -> IntimateEntry:
    entry = await session.get(IntimateEntry, entry_id)
    if entry is None or entry.account_id != account_id:
        raise NotFoundError(f"entry_id={entry_id} is not in account_id={account_id}")
    return entry


async def delete_entry(session: AsyncSession, user_id: UUID, account_id: UUID, entry_id: UUID) -> None:
    """Remove an entry from the timeline. A letter stays in the Mailboxes that it has reached."""
    account = await service.lock_account(session, user_id, account_id)
    entry = await get_entry(session, account_id, entry_id)
    if entry.author_id != user_id:
        raise ForbiddenError(f"the caller is not the author of entry_id={entry_id}")
    service.check_open(account)
    await session.delete(entry)
    account.entry_count -= 1
    await publish_account_event(session, account)


async def restore_letter(session: AsyncSession, user_id: UUID, account_id: UUID, entry_id: UUID) -> None:
    """Return the letter of an entry to the Mailbox of user_id, who removed it from there."""
    await service.lock_account(session, user_id, account_id)
    entry = await get_entry(session, account_id, entry_id)
    if entry.letter_id is None:
        raise NotFoundError(f"entry_id={entry_id} has kind={entry.kind} and no letter")
    letter = await session.get_one(Letter, entry.letter_id)
    if letter.is_removed and letter.sender_id != user_id:
        raise NotFoundError(f"letter_id={letter.id} was removed by a moderator")
    await mailbox.restore_mailbox_entry(session, user_id, letter)
