from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from waxwing.context import DatabaseSession, Now
from waxwing.core.errors import ForbiddenError
from waxwing.core.pagination import Page, Pagination
from waxwing.gallery.posts import get_post_detail
from waxwing.gallery.schemas import HistoricalLetterInput, PostDetail
from waxwing.letters.schemas import LetterBody
from waxwing.moderation import cases, curation, decisions
from waxwing.moderation.schemas import CaseFilter, CaseSummary, Suspension
from waxwing.users.dependencies import CurrentUser
from waxwing.users.models import Role


async def check_moderator_role(user: CurrentUser) -> None:
    if user.role is not Role.MODERATOR:
        raise ForbiddenError(f"user_id={user.id} has role={user.role}")


router = APIRouter(prefix="/moderation", dependencies=[Depends(check_moderator_role)])


@router.get("/cases")
async def list_cases(
    user: CurrentUser,
    session: DatabaseSession,
    page: Pagination,
    case_filter: Annotated[CaseFilter, Query(alias="filter")] = CaseFilter.OPEN,
) -> Page[CaseSummary]:
    return await cases.list_cases(session, user.id, case_filter, page)


@router.get("/cases/{case_id}/letter")
async def get_case_letter(case_id: UUID, session: DatabaseSession) -> LetterBody:
    return await cases.load_case_body(session, case_id)


@router.post("/cases/{case_id}/remove", status_code=204)
async def remove_case_target(case_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await decisions.remove_target(session, user.id, case_id, now)


@router.post("/cases/{case_id}/restore", status_code=204)
async def restore_case_target(case_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    """Dismiss the reports of a case, and show its target again if it was hidden or removed."""
    await decisions.restore_target(session, user.id, case_id, now)


@router.put("/cases/{case_id}/suspension", status_code=204)
async def suspend_case_author(
    case_id: UUID, body: Suspension, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await decisions.suspend_author(session, user.id, case_id, body.reason, now)


@router.delete("/cases/{case_id}/suspension", status_code=204)
async def lift_case_suspension(case_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await decisions.lift_suspension(session, user.id, case_id, now)


@router.put("/curated-posts/{post_id}", status_code=204)
async def curate_post(post_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await curation.set_curation(session, user.id, post_id, now, is_curated=True)


@router.delete("/curated-posts/{post_id}", status_code=204)
async def uncurate_post(post_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await curation.set_curation(session, user.id, post_id, now, is_curated=False)


@router.post("/historical-letters", status_code=201)
async def add_historical_letter(
    body: HistoricalLetterInput, user: CurrentUser, session: DatabaseSession, now: Now
) -> PostDetail:
    post = await curation.add_historical_letter(session, user.id, body, now)
    return await get_post_detail(session, user.id, post.id)


@router.delete("/historical-letters/{post_id}", status_code=204)
async def withdraw_historical_letter(post_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await curation.withdraw_historical_letter(session, user.id, post_id, now)
