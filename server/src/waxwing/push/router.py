from fastapi import APIRouter

from waxwing.context import DatabaseSession
from waxwing.push import registration
from waxwing.push.schemas import PushPreferences, PushTokenInput
from waxwing.users.dependencies import CurrentUser, UserSessionId

router = APIRouter(prefix="/push", tags=["push"])


@router.put("/token", status_code=204)
async def register_push_token(
    body: PushTokenInput, _user: CurrentUser, user_session_id: UserSessionId, session: DatabaseSession
) -> None:
    await registration.register_token(session, user_session_id, body.token)


@router.get("/preferences")
async def get_push_preferences(user: CurrentUser, session: DatabaseSession) -> PushPreferences:
    return PushPreferences(muted_categories=await registration.list_muted_categories(session, user.id))


@router.put("/preferences", status_code=204)
async def update_push_preferences(body: PushPreferences, user: CurrentUser, session: DatabaseSession) -> None:
    await registration.set_muted_categories(session, user.id, body.muted_categories)
