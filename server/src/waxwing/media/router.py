import asyncio
import shutil
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from fastapi import APIRouter, Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from waxwing.context import Context
from waxwing.core.errors import InvalidRequestError
from waxwing.core.limits import MAX_LETTER_MEDIA_BYTES
from waxwing.core.rate_limits import RateLimit
from waxwing.media.schemas import MediaInfo
from waxwing.media.service import ingest_media
from waxwing.users.dependencies import UserSessionId
from waxwing.users.sessions import get_session_user

MULTIPART_OVERHEAD_BYTES = 100_000
UPLOAD_LIMIT = RateLimit("media_upload", max_requests=300, window=timedelta(hours=1))
FILE_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}

router = APIRouter(tags=["media"])


def save_file(source: BinaryIO, path: Path) -> None:
    with path.open("wb") as destination:
        shutil.copyfileobj(source, destination)


async def receive_file(request: Request, path: Path) -> None:
    try:
        async with request.form(max_files=1, max_fields=0) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidRequestError("multipart body has no file in the part named file")
            await asyncio.to_thread(save_file, upload.file, path)
    except ClientDisconnect as error:
        raise InvalidRequestError("client disconnected during the upload") from error


# An UploadFile parameter would be read before authentication, and CurrentUser would hold a connection throughout.
@router.post(
    "/media",
    status_code=201,
    max_body_size=MAX_LETTER_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": FILE_FORM_SCHEMA}}}},
)
async def upload_media(request: Request, user_session_id: UserSessionId, context: Context) -> MediaInfo:
    async with context.session_factory() as session:
        user = await get_session_user(session, user_session_id)
    await context.rate_limiter.enforce_limit(UPLOAD_LIMIT, user.id)
    with TemporaryDirectory() as directory:
        path = Path(directory) / "upload"
        await receive_file(request, path)
        return MediaInfo.model_validate(await ingest_media(context, user.id, path))
