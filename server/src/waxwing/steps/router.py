from fastapi import APIRouter
from sqlalchemy import select

from waxwing.context import DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.steps import queries, service
from waxwing.steps.schemas import StepRankingEntry, StepSharing, StepSyncInput
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/steps", tags=[service.STEPS_TOPIC])


@router.put("", status_code=204)
async def replace_step_days(body: StepSyncInput, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await service.replace_step_days(session, user.id, body, now)


@router.delete("", status_code=204)
async def delete_step_days(user: CurrentUser, session: DatabaseSession) -> None:
    """The app calls this when it finds that step access is denied."""
    await service.delete_step_days(session, user.id)


@router.get("/ranking")
async def list_step_ranking(
    user: CurrentUser, session: DatabaseSession, now: Now, page: Pagination
) -> Page[StepRankingEntry]:
    return await queries.list_ranking(session, user, now, page)


@router.get("/sharing")
async def get_step_sharing(user: CurrentUser, session: DatabaseSession) -> StepSharing:
    return StepSharing(is_sharing=(await session.execute(select(queries.is_sharing_steps(user.id)))).scalar_one())


@router.put("/sharing", status_code=204)
async def update_step_sharing(body: StepSharing, user: CurrentUser, session: DatabaseSession) -> None:
    await service.set_sharing(session, user.id, body.is_sharing)
