from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.profiles import service
from waxwing.profiles.schemas import LocaleInput, Profile, ProfileInput, ProfileStatistics, ServerConfig
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=["profile"])


@router.get("/config")
async def get_config(context: Context) -> ServerConfig:
    return ServerConfig.model_validate(context.settings)


@router.get("/me")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.put("/me")
async def update_profile(body: ProfileInput, user: CurrentUser, session: DatabaseSession, now: Now) -> Profile:
    await service.update_profile(session, user, body, now)
    return Profile.model_validate(user)


@router.put("/me/locale", status_code=204)
async def update_locale(body: LocaleInput, user: CurrentUser) -> None:
    user.language = body.language
    user.time_zone = body.time_zone


@router.get("/me/statistics")
async def get_profile_statistics(user: CurrentUser, session: DatabaseSession) -> ProfileStatistics:
    return await service.get_statistics(session, user.id)
