from uuid import UUID

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession
from waxwing.letter_links import service
from waxwing.letter_links.page_router import router as page_router
from waxwing.letter_links.schemas import LetterLinkStatus
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=["letterLinks"])
router.include_router(page_router, include_in_schema=False)


@router.get("/letters/{letter_id}/link")
async def get_letter_link(
    letter_id: UUID, user: CurrentUser, context: Context, session: DatabaseSession
) -> LetterLinkStatus:
    return await service.get_link_status(session, context.settings, user.id, letter_id)


@router.put("/letters/{letter_id}/link")
async def create_letter_link(
    letter_id: UUID, user: CurrentUser, context: Context, session: DatabaseSession
) -> LetterLinkStatus:
    return await service.create_link(session, context.settings, user.id, letter_id)


@router.delete("/letters/{letter_id}/link", status_code=204)
async def revoke_letter_link(letter_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.revoke_link(session, user.id, letter_id)
