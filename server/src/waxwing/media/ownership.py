from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import ApiError
from waxwing.media.models import Media, MediaKind


class UnknownMediaError(ApiError):
    status_code = 422
    code = "unknown_media"


async def get_owned_media(
    session: AsyncSession, owner_id: UUID, expected_kinds: Mapping[UUID, MediaKind]
) -> dict[UUID, Media]:
    """Return the uploads named by the keys of expected_kinds. Each must belong to owner_id and have its kind."""
    if not expected_kinds:
        return {}
    # The lock keeps the clean-up from deleting an upload before the caller's reference to it is committed.
    uploads = await session.scalars(
        select(Media)
        .where(Media.key.in_(expected_kinds), Media.owner_id == owner_id)
        .with_for_update(read=True, key_share=True)
    )
    media_by_key = {media.key: media for media in uploads}
    for key, kind in expected_kinds.items():
        if key not in media_by_key or media_by_key[key].kind is not kind:
            raise UnknownMediaError(f"media_key={key} is not an upload of kind={kind} by the caller", mediaKey=str(key))
    return media_by_key
