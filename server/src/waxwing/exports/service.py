from datetime import datetime, timedelta
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.exports.models import Export, ExportState
from waxwing.jobs.service import JobPayload, enqueue_job, enqueue_jobs
from waxwing.media_access.cleanup import DeleteObjectsPayload
from waxwing.users.models import User

EXPORTS_TOPIC = "exports"
EXPORT_TTL = timedelta(days=7)


class BuildExportPayload(JobPayload):
    kind: ClassVar[str] = "build_export"

    export_id: UUID


async def find_export(session: AsyncSession, user_id: UUID) -> Export | None:
    export: Export | None = await session.scalar(select(Export).where(Export.user_id == user_id))
    return export


async def start_export(session: AsyncSession, user: User, now: datetime) -> Export:
    """Replace the user's export with a new one, unless one is being built."""
    await session.refresh(user, with_for_update={"key_share": True})
    current_export = await find_export(session, user.id)
    if current_export and current_export.state is ExportState.BUILDING:
        return current_export
    await delete_exports(session, Export.user_id == user.id, now)
    export = Export(user_id=user.id, created_at=now, expires_at=now + EXPORT_TTL)
    session.add(export)
    await session.flush()
    enqueue_job(session, BuildExportPayload(export_id=export.id), now)
    return export


async def delete_exports(session: AsyncSession, condition: ColumnElement[bool], now: datetime) -> None:
    exports = await session.scalars(delete(Export).where(condition).returning(Export))
    await enqueue_jobs(session, [DeleteObjectsPayload(object_names=[export.object_name]) for export in exports], now)


async def delete_expired_exports(context: AppContext) -> None:
    now = context.providers.clock.now()
    async with context.session_factory.begin() as session:
        await delete_exports(session, Export.expires_at <= now, now)
