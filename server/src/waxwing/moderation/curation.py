from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import InvalidRequestError
from waxwing.gallery.historical import create_historical_post
from waxwing.gallery.models import GalleryPost, PostKind
from waxwing.gallery.posts import get_readable_post
from waxwing.gallery.schemas import HistoricalLetterInput
from waxwing.moderation.audit_log import record_action
from waxwing.moderation.models import ActionKind, ReportTargetType


async def set_curation(
    session: AsyncSession, moderator_id: UUID, post_id: UUID, now: datetime, *, is_curated: bool
) -> None:
    post = await get_readable_post(session, moderator_id, post_id)
    post.curated_at = (post.curated_at or now) if is_curated else None
    kind = ActionKind.CURATE if is_curated else ActionKind.UNCURATE
    record_action(session, moderator_id, kind, (ReportTargetType.POST, post_id), now)


async def add_historical_letter(
    session: AsyncSession, moderator_id: UUID, letter: HistoricalLetterInput, now: datetime
) -> GalleryPost:
    post = await create_historical_post(session, letter, now)
    record_action(session, moderator_id, ActionKind.ADD_HISTORICAL_LETTER, (ReportTargetType.POST, post.id), now)
    return post


async def withdraw_historical_letter(session: AsyncSession, moderator_id: UUID, post_id: UUID, now: datetime) -> None:
    post = await get_readable_post(session, moderator_id, post_id)
    if post.kind is not PostKind.HISTORICAL:
        raise InvalidRequestError(f"post_id={post_id} has kind={post.kind}")
    post.withdrawn_at = now
    record_action(session, moderator_id, ActionKind.WITHDRAW_HISTORICAL_LETTER, (ReportTargetType.POST, post_id), now)
