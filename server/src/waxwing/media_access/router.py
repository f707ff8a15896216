from uuid import UUID

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession
from waxwing.core.errors import NotFoundError
from waxwing.media.schemas import MediaUrls
from waxwing.media.service import sign_media_urls
from waxwing.media_access.schemas import MediaKeys
from waxwing.media_access.service import list_visible_media
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=["media"])


@router.get("/media/{key}")
async def get_media_urls(key: UUID, user: CurrentUser, session: DatabaseSession, context: Context) -> MediaUrls:
    uploads = await list_visible_media(session, user, [key])
    if not uploads:
        raise NotFoundError(f"media_key={key} is not visible to the caller")
    return (await sign_media_urls(context.providers.media_storage, uploads))[key]


@router.post("/media-urls")
async def list_media_urls(
    body: MediaKeys, user: CurrentUser, session: DatabaseSession, context: Context
) -> list[MediaUrls]:
    """Sign several keys at once. A key that the caller may not see is omitted."""
    uploads = await list_visible_media(session, user, body.keys)
    return list((await sign_media_urls(context.providers.media_storage, uploads)).values())
