from datetime import timedelta

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.errors import NotFoundError
from waxwing.core.rate_limits import RateLimit
from waxwing.exports import service
from waxwing.exports.models import ExportState
from waxwing.exports.schemas import ExportDownload, LatestExport
from waxwing.media.service import SIGNED_URL_TTL
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/me/export", tags=[service.EXPORTS_TOPIC])

EXPORTS_PER_USER = RateLimit("exports_per_user", max_requests=10, window=timedelta(days=1))


@router.get("")
async def get_latest_export(user: CurrentUser, session: DatabaseSession) -> LatestExport:
    return LatestExport.model_validate({"export": await service.find_export(session, user.id)})


@router.post("")
async def start_export(user: CurrentUser, context: Context, session: DatabaseSession, now: Now) -> LatestExport:
    await context.rate_limiter.enforce_limit(EXPORTS_PER_USER, user.id)
    return LatestExport.model_validate({"export": await service.start_export(session, user, now)})


@router.get("/download")
async def get_export_download(user: CurrentUser, context: Context, session: DatabaseSession) -> ExportDownload:
    export = await service.find_export(session, user.id)
    if export is None or export.state is not ExportState.READY:
        raise NotFoundError("the caller has no finished export")
    urls = await context.providers.media_storage.sign_urls([export.object_name], SIGNED_URL_TTL)
    return ExportDownload(url=urls[export.object_name])
