from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.limits import MAX_SEARCH_CHARACTERS
from waxwing.core.pagination import Page, Pagination
from waxwing.letters import mailbox, search, service
from waxwing.letters.schemas import LetterDetail, LetterSummary, MailboxFilter, UnreadCount
from waxwing.users.dependencies import CurrentUser, UserSessionId
from waxwing.users.sessions import get_session_user_id

router = APIRouter(tags=[service.LETTERS_TOPIC])


# The busiest route. The ORM session and transaction of DatabaseSession would be a large share of its CPU time.
@router.get("/mailbox")
async def list_mailbox(
    user_session_id: UserSessionId,
    context: Context,
    page: Pagination,
    mailbox_filter: Annotated[MailboxFilter, Query(alias="filter")] = MailboxFilter.ALL,
) -> Page[LetterSummary]:
    async with context.autocommit_engine.connect() as connection:
        user_id = await get_session_user_id(connection, user_session_id)
        return await mailbox.list_mailbox(connection, user_id, mailbox_filter, page)


@router.get("/mailbox/unread-count")
async def get_unread_count(user: CurrentUser, session: DatabaseSession) -> UnreadCount:
    return UnreadCount(unread_count=await mailbox.count_unread_letters(session, user.id))


@router.get("/mailbox/scheduled")
async def list_scheduled_letters(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[LetterSummary]:
    return await mailbox.list_scheduled_letters(session, user.id, page)


@router.get("/mailbox/search")
async def search_mailbox(
    query: Annotated[str, Query(max_length=MAX_SEARCH_CHARACTERS)],
    user: CurrentUser,
    session: DatabaseSession,
    page: Pagination,
) -> Page[LetterSummary]:
    return await search.search_mailbox(session, user.id, query, page)


@router.get("/letters/{letter_id}")
async def get_letter(letter_id: UUID, user: CurrentUser, session: DatabaseSession) -> LetterDetail:
    """Return a letter without marking it opened."""
    return await mailbox.get_letter_detail(session, user.id, letter_id)


@router.post("/letters/{letter_id}/open", status_code=204)
async def open_letter(letter_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await service.mark_opened(session, user.id, letter_id, now)


@router.delete("/letters/{letter_id}", status_code=204)
async def delete_letter(letter_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Remove a delivered letter from the caller's Mailbox only."""
    await mailbox.delete_mailbox_entry(session, user.id, letter_id)
