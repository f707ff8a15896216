from uuid import UUID

from fastapi import APIRouter

from waxwing.context import DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.letters import drafts
from waxwing.letters.schemas import Draft, DraftInput
from waxwing.letters.service import DRAFTS_TOPIC
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/drafts", tags=[DRAFTS_TOPIC])


@router.get("")
async def list_drafts(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[Draft]:
    return await drafts.list_drafts(session, user.id, page)


@router.put("/{letter_id}")
async def save_draft(letter_id: UUID, body: DraftInput, user: CurrentUser, session: DatabaseSession, now: Now) -> Draft:
    """Create or update a draft. The app chooses letter_id, so that it can write offline."""
    return await drafts.save_draft(session, user.id, letter_id, body, now)
