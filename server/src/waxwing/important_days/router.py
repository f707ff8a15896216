from uuid import UUID

from fastapi import APIRouter

from waxwing.context import DatabaseSession
from waxwing.core.pagination import Page, Pagination
from waxwing.important_days import service
from waxwing.important_days.schemas import ImportantDayDetail, ImportantDayInput
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/important-days", tags=[service.IMPORTANT_DAYS_TOPIC])


@router.get("")
async def list_important_days(
    user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[ImportantDayDetail]:
    return await service.list_days(session, user.id, page)


@router.put("/{day_id}", status_code=204)
async def save_important_day(
    day_id: UUID, body: ImportantDayInput, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.save_day(session, user.id, day_id, body)


@router.delete("/{day_id}", status_code=204)
async def delete_important_day(day_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_day(session, user.id, day_id)
