from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.errors import NotFoundError
from waxwing.moderation import decisions, reports
from waxwing.moderation.moderator_router import router as moderator_router
from waxwing.moderation.notices import MODERATION_TOPIC
from waxwing.moderation.schemas import ReportInput, Suspension
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=[MODERATION_TOPIC])
router.include_router(moderator_router)


@router.post("/reports", status_code=204)
async def create_report(
    body: ReportInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> None:
    await context.rate_limiter.enforce_limit(reports.REPORTS_PER_USER, user.id)
    await reports.create_report(session, user.id, body, now)


@router.get("/me/suspension")
async def get_suspension(user: CurrentUser, session: DatabaseSession) -> Suspension:
    reason = await decisions.get_suspension_reason(session, user.id)
    if reason is None:
        raise NotFoundError(f"user_id={user.id} is not suspended")
    return Suspension(reason=reason)
