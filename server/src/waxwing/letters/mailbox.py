"""What a user sees of delivered and scheduled letters."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Row, bindparam, case, delete, false, func, or_, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.pagination import KeysetQuery, Page, PageRequest
from waxwing.letters.content import load_body
from waxwing.letters.models import Letter, LetterState, MailboxEntry, OpeningTrigger
from waxwing.letters.schemas import LetterDetail, LetterSummary, MailboxFilter
from waxwing.users.models import User

SELECT_USER_SUMMARIES = select(
    User.id,
    User.nickname,
    User.avatar_media_key,
    User.avatar_color_index,
    User.deleted_at.is_not(None).label("is_deleted"),
)
SENDER = SELECT_USER_SUMMARIES.subquery("sender_summary")
RECIPIENT_USER = SELECT_USER_SUMMARIES.subquery("recipient_summary")

USER_ID = bindparam("user_id", type_=User.id.type)
IS_IN_MAILBOX = MailboxEntry.user_id == USER_ID
IS_OWN_SCHEDULED = (Letter.sender_id == USER_ID) & (Letter.state == LetterState.SCHEDULED)
IS_SEALED = MailboxEntry.is_unread & (Letter.trigger != OpeningTrigger.NONE)

# The fields of `LetterSummary` as the parameter user_id sees them. A scheduled letter has no entry.
# The Mailbox is the busiest route, and loading four entities for each row would add half to its CPU time.
SELECT_SUMMARIES = (
    select(
        Letter.id,
        Letter.state,
        func.to_json(SENDER.table_valued(), type_=JSON).label("sender"),
        Letter.recipient_kind,
        func.to_json(RECIPIENT_USER.table_valued(), type_=JSON).label("recipient_user"),
        Letter.recipient_name,
        func.coalesce(MailboxEntry.is_sent, true()).label("is_sent"),
        func.coalesce(MailboxEntry.is_received, false()).label("is_received"),
        func.coalesce(MailboxEntry.is_unread, false()).label("is_unread"),
        case((IS_SEALED, None), else_=Letter.title).label("title"),
        case((IS_SEALED, None), else_=Letter.excerpt).label("excerpt"),
        Letter.trigger,
        Letter.stamp,
        Letter.element_kinds,
        Letter.attachment_kinds,
        Letter.sent_at,
        Letter.send_at,
        Letter.delivered_at,
        Letter.opened_at,
    )
    .select_from(Letter)
    .join(SENDER, SENDER.c.id == Letter.sender_id)
    .outerjoin(RECIPIENT_USER, RECIPIENT_USER.c.id == Letter.recipient_user_id)
    .outerjoin(MailboxEntry, (MailboxEntry.letter_id == Letter.id) & IS_IN_MAILBOX)
)
SUMMARY_FIELD_NAMES = SELECT_SUMMARIES.selected_columns.keys()
SELECT_MAILBOX_SUMMARIES = SELECT_SUMMARIES.where(IS_IN_MAILBOX)
SELECT_VISIBLE_LETTER = SELECT_SUMMARIES.add_columns(Letter).where(
    Letter.id == bindparam("letter_id"), or_(IS_IN_MAILBOX, IS_OWN_SCHEDULED)
)

MAILBOX_SORT_COLUMNS = [MailboxEntry.delivered_at, MailboxEntry.letter_id]
MAILBOX_QUERIES = {
    MailboxFilter.ALL: KeysetQuery(SELECT_MAILBOX_SUMMARIES, MAILBOX_SORT_COLUMNS),
    MailboxFilter.RECEIVED: KeysetQuery(SELECT_MAILBOX_SUMMARIES.where(MailboxEntry.is_received), MAILBOX_SORT_COLUMNS),
    MailboxFilter.SENT: KeysetQuery(SELECT_MAILBOX_SUMMARIES.where(MailboxEntry.is_sent), MAILBOX_SORT_COLUMNS),
}
SCHEDULED_QUERY = KeysetQuery(
    SELECT_SUMMARIES.where(IS_OWN_SCHEDULED), [Letter.send_at, Letter.id], is_descending=False
)


def summarize_letter(row: Row[*tuple[Any, ...]]) -> LetterSummary:
    """Return the summary in a row of SELECT_SUMMARIES, ignoring any added columns."""
    return LetterSummary.model_validate(dict(zip(SUMMARY_FIELD_NAMES, row, strict=False)))


async def fetch_summary_page(
    executor: AsyncSession | AsyncConnection, query: KeysetQuery, user_id: UUID, page: PageRequest
) -> Page[LetterSummary]:
    rows, next_cursor = await query.fetch_page(executor, page, user_id=user_id)
    return Page[LetterSummary](items=[summarize_letter(row) for row in rows], next_cursor=next_cursor)


async def list_mailbox(
    connection: AsyncConnection, user_id: UUID, mailbox_filter: MailboxFilter, page: PageRequest
) -> Page[LetterSummary]:
    return await fetch_summary_page(connection, MAILBOX_QUERIES[mailbox_filter], user_id, page)


async def load_mailbox_letters(
    session: AsyncSession, user_id: UUID, letter_ids: Sequence[UUID]
) -> dict[UUID, LetterSummary]:
    """Return the summaries of those of letter_ids that are in the Mailbox of user_id."""
    rows = await session.execute(SELECT_MAILBOX_SUMMARIES.where(Letter.id.in_(letter_ids)), {"user_id": user_id})
    return {row.id: summarize_letter(row) for row in rows}


async def list_scheduled_letters(session: AsyncSession, sender_id: UUID, page: PageRequest) -> Page[LetterSummary]:
    return await fetch_summary_page(session, SCHEDULED_QUERY, sender_id, page)


async def get_letter_detail(session: AsyncSession, user_id: UUID, letter_id: UUID) -> LetterDetail:
    row = (await session.execute(SELECT_VISIBLE_LETTER, {"user_id": user_id, "letter_id": letter_id})).one_or_none()
    if row is None:
        raise NotFoundError(f"letter_id={letter_id} is not visible to the caller")
    return LetterDetail(
        **dict(summarize_letter(row)),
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
    # Each count reads only its own partial index, and no table row.
    counts = [
        select(func.count()).where(MailboxEntry.user_id == user_id, condition).scalar_subquery()
        for condition in (MailboxEntry.is_sent, MailboxEntry.is_received)
    ]
    sent_count, received_count = (await session.execute(select(*counts))).one()
    return sent_count, received_count
