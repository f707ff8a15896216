"""What a user sees of delivered and scheduled letters."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from waxwing.core.errors import NotFoundError
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.letters.content import load_body
from waxwing.letters.models import Letter, LetterState, MailboxEntry, OpeningTrigger
from waxwing.letters.schemas import LetterDetail, LetterSummary, MailboxFilter
from waxwing.users.models import User

Sender = aliased(User, name="sender")
RecipientUser = aliased(User, name="recipient_user")

SELECT_LETTERS = (
    select(Letter, Sender, RecipientUser)
    .join(Sender, Sender.id == Letter.sender_id)
    .outerjoin(RecipientUser, RecipientUser.id == Letter.recipient_user_id)
)
SELECT_MAILBOX_LETTERS = SELECT_LETTERS.add_columns(MailboxEntry).join(
    MailboxEntry, MailboxEntry.letter_id == Letter.id
)


def summarize_letter(
    letter: Letter, sender: User, recipient_user: User | None, entry: MailboxEntry | None
) -> LetterSummary:
    """Return the summary that the owner of entry sees. A scheduled letter has no entry and is seen by its sender."""
    is_unread = entry is not None and entry.is_unread
    is_sealed = is_unread and letter.trigger is not OpeningTrigger.NONE
    return LetterSummary.model_validate(
        {
            "id": letter.id,
            "state": letter.state,
            "sender": sender,
            "recipient_kind": letter.recipient_kind,
            "recipient_user": recipient_user,
            "recipient_name": letter.recipient_name,
            "is_sent": entry is None or entry.is_sent,
            "is_received": entry is not None and entry.is_received,
            "is_unread": is_unread,
            "title": None if is_sealed else letter.title,
            "excerpt": None if is_sealed else letter.excerpt,
            "trigger": letter.trigger,
            "stamp": letter.stamp,
            "element_kinds": letter.element_kinds,
            "attachment_kinds": letter.attachment_kinds,
            "sent_at": letter.sent_at,
            "send_at": letter.send_at,
            "delivered_at": letter.delivered_at,
            "opened_at": letter.opened_at,
        }
    )


async def list_mailbox(
    session: AsyncSession, user_id: UUID, mailbox_filter: MailboxFilter, page: PageRequest
) -> Page[LetterSummary]:
    statement = SELECT_MAILBOX_LETTERS.where(MailboxEntry.user_id == user_id)
    if mailbox_filter is MailboxFilter.RECEIVED:
        statement = statement.where(MailboxEntry.is_received)
    if mailbox_filter is MailboxFilter.SENT:
        statement = statement.where(MailboxEntry.is_sent)
    rows, next_cursor = await fetch_page(session, statement, [MailboxEntry.delivered_at, MailboxEntry.letter_id], page)
    items = [summarize_letter(row.Letter, row.sender, row.recipient_user, row.MailboxEntry) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def load_mailbox_letters(
    session: AsyncSession, user_id: UUID, letter_ids: Sequence[UUID]
) -> dict[UUID, LetterSummary]:
    """Return the summaries of those of letter_ids that are in the Mailbox of user_id."""
    statement = SELECT_MAILBOX_LETTERS.where(MailboxEntry.user_id == user_id, Letter.id.in_(letter_ids))
    return {row.Letter.id: summarize_letter(*row) for row in await session.execute(statement)}


async def list_scheduled_letters(session: AsyncSession, sender_id: UUID, page: PageRequest) -> Page[LetterSummary]:
    statement = SELECT_LETTERS.where(Letter.sender_id == sender_id, Letter.state == LetterState.SCHEDULED)
    rows, next_cursor = await fetch_page(session, statement, [Letter.send_at, Letter.id], page, is_descending=False)
    items = [summarize_letter(row.Letter, row.sender, row.recipient_user, None) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_letter_detail(session: AsyncSession, user_id: UUID, letter_id: UUID) -> LetterDetail:
    row = (await session.execute(SELECT_LETTERS.where(Letter.id == letter_id))).one_or_none()
    entry = await session.get(MailboxEntry, (letter_id, user_id))
    is_own_scheduled = row is not None and row.Letter.sender_id == user_id and row.Letter.state is LetterState.SCHEDULED
    if row is None or not (entry or is_own_scheduled):
        raise NotFoundError(f"letter_id={letter_id} is not visible to the caller")
    return LetterDetail(
        **dict(summarize_letter(row.Letter, row.sender, row.recipient_user, entry)),
        intimate_account_id=row.Letter.intimate_account_id,
        body=await load_body(session, row.Letter),
    )


async def delete_mailbox_entry(session: AsyncSession, user_id: UUID, letter_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(MailboxEntry).filter_by(letter_id=letter_id, user_id=user_id).returning(MailboxEntry.letter_id)
    )
    if deleted_id is None:
        raise NotFoundError(f"letter_id={letter_id} is not in the caller's mailbox")


async def restore_mailbox_entry(session: AsyncSession, user_id: UUID, letter: Letter) -> None:
    """Reverse `delete_mailbox_entry` for user_id, the sender or the recipient of letter."""
    is_received = letter.recipient_user_id == user_id
    await session.execute(
        insert(MailboxEntry)
        .values(
            letter_id=letter.id,
            user_id=user_id,
            is_sent=letter.sender_id == user_id,
            is_received=is_received,
            is_unread=is_received and letter.opened_at is None,
            delivered_at=letter.delivered_at,
        )
        .on_conflict_do_nothing()
    )


async def count_unread_letters(session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.count()).where(MailboxEntry.user_id == user_id, MailboxEntry.is_unread)
    return (await session.execute(statement)).scalar_one()


async def count_mailbox_letters(session: AsyncSession, user_id: UUID) -> tuple[int, int]:
    """Return the number of sent and of received letters."""
    statement = select(func.count().filter(MailboxEntry.is_sent), func.count().filter(MailboxEntry.is_received))
    sent_count, received_count = (await session.execute(statement.where(MailboxEntry.user_id == user_id))).one()
    return sent_count, received_count
