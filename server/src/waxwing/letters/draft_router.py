from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from waxwing.context import DatabaseSession, Now
from waxwing.core.pagination import MAX_PAGE_SIZE, Page, Pagination
from waxwing.letters import drafts
from waxwing.letters.schemas import Draft, DraftInput, DraftRevision
from waxwing.letters.service import DRAFTS_TOPIC
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/drafts", tags=[DRAFTS_TOPIC])


@router.get("")
async def list_drafts(
    user: CurrentUser,
    session: DatabaseSession,
    page: Pagination,
    ids: Annotated[list[UUID] | None, Query(max_length=MAX_PAGE_SIZE)] = None,
) -> Page[Draft]:
    """List the caller's drafts with their content, or only those in ids."""
    return await drafts.list_drafts(session, user.id, ids, page)


@router.get("/revisions")
async def list_draft_revisions(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[DraftRevision]:
    """List the caller's drafts without their content, so that the app downloads only those that changed."""
    return await drafts.list_draft_revisions(session, user.id, page)


@router.put("/{letter_id}")
async def save_draft(letter_id: UUID, body: DraftInput, user: CurrentUser, session: DatabaseSession, now: Now) -> Draft:
    """Create or update a draft. The app chooses letter_id, so that it can write offline."""
    return await drafts.save_draft(session, user.id, letter_id, body, now)
