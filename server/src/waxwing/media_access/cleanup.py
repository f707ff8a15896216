"""Deletes uploads that nothing uses."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ColumnElement, any_, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.database import create_uuid_array
from waxwing.jobs.runner import JobHandler
from waxwing.jobs.service import JobPayload, enqueue_jobs
from waxwing.media.models import Media
from waxwing.media_access.rules import REFERENCE_COLUMNS

CHECK_INTERVAL = timedelta(days=7)
BATCH_SIZE = 500


class DeleteObjectsPayload(JobPayload):
    kind: ClassVar[str] = "delete_objects"

    object_names: list[str]


async def delete_objects(context: AppContext, _job_id: UUID, payload: DeleteObjectsPayload) -> None:
    for name in payload.object_names:
        await context.providers.media_storage.delete_object(name)


OBJECT_DELETION_HANDLER = JobHandler(DeleteObjectsPayload, delete_objects)


def is_referenced() -> ColumnElement[bool]:
    return or_(*(exists().where(column == Media.key) for column in REFERENCE_COLUMNS))


async def delete_if_unreferenced(session: AsyncSession, condition: ColumnElement[bool], now: datetime) -> None:
    """Delete the unreferenced uploads that match condition, and enqueue the deletion of their objects."""
    uploads = await session.scalars(
        delete(Media).where(condition, ~is_referenced()).returning(Media).execution_options(synchronize_session=False)
    )
    await enqueue_jobs(session, [DeleteObjectsPayload(object_names=media.object_names) for media in uploads], now)


async def check_references(session: AsyncSession, keys: Sequence[UUID], now: datetime) -> None:
    """Delete each locked upload that is unreferenced both now and at its previous check."""
    is_selected = Media.key == any_(create_uuid_array(keys))
    await delete_if_unreferenced(session, is_selected & ~Media.was_referenced, now)
    await session.execute(
        update(Media)
        .where(is_selected)
        .values(was_referenced=is_referenced(), checked_at=now)
        .execution_options(synchronize_session=False)
    )


async def delete_unreferenced_media(context: AppContext) -> None:
    now = context.providers.clock.now()
    due_keys = (
        select(Media.key)
        .where(Media.checked_at <= now - CHECK_INTERVAL)
        .order_by(Media.checked_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with context.session_factory.begin() as session:
            keys = (await session.scalars(due_keys)).all()
            if not keys:
                return
            await check_references(session, keys, now)
