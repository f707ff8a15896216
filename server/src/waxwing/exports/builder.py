import asyncio
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import update

from waxwing.context import AppContext
from waxwing.core.text import LocalizedText
from waxwing.exports.archive import Archive
from waxwing.exports.collections import load_collections
from waxwing.exports.letters import SECTIONS, IndexRow, list_letter_ids, write_letters
from waxwing.exports.models import Export, ExportState
from waxwing.exports.records import load_records
from waxwing.exports.service import EXPORTS_TOPIC, BuildExportPayload
from waxwing.jobs.runner import JobHandler
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.users.models import User
from waxwing.web_pages.assets import load_assets
from waxwing.web_pages.rendering import PageRenderer

LETTER_BATCH_SIZE = 50
# Progress runs to PAGES_PERCENT over the letters, and to MEDIA_PERCENT over the media. The rest is the upload.
PAGES_PERCENT = 30
MEDIA_PERCENT = 90

EXPORT_READY = LocalizedText(en="Your export is ready to download", zh="你的导出文件已经可以下载了")


async def update_export(context: AppContext, export_id: UUID, **values: object) -> bool:
    """Store values and tell the app. Return False if the export was deleted meanwhile."""
    async with context.session_factory.begin() as session:
        user_id = await session.scalar(update(Export).filter_by(id=export_id).values(values).returning(Export.user_id))
        if user_id is None:
            return False
        await publish_event(session, [user_id], EXPORTS_TOPIC)
        if values.get("state") is ExportState.READY:
            push = Push(user_id, PushCategory.LETTERS, EXPORT_READY, "/settings/export")
            enqueue_pushes(session, [push], context.providers.clock.now())
        return True


class ExportBuilder:
    def __init__(self, context: AppContext, export: Export, user: User, archive: Archive) -> None:
        self.context = context
        self.export = export
        self.user = user
        self.archive = archive
        self.renderer = PageRenderer(user.language, user.time_zone)
        self.progress_percent = 0

    async def write_archive(self) -> None:
        for name, content in load_assets(self.context.settings.font_directory).items():
            await self.archive.write_file(f"assets/{name}", content)
        rows = await self.write_letter_pages()
        collection_titles = await self.write_collections(rows)
        await self.write_index(rows, collection_titles)
        await self.write_records()
        await self.write_media()

    async def write_letter_pages(self) -> list[IndexRow]:
        async with self.context.session_factory() as session:
            letter_ids = await list_letter_ids(session, self.user.id)
        rows: list[IndexRow] = []
        for start in range(0, len(letter_ids), LETTER_BATCH_SIZE):
            batch = letter_ids[start : start + LETTER_BATCH_SIZE]
            async with self.context.session_factory() as session:
                rows += await write_letters(session, self.archive, self.renderer, self.user.id, batch)
            await self.report_progress(PAGES_PERCENT * start // len(letter_ids))
        return sorted(rows, key=lambda row: row.dated_at, reverse=True)

    async def write_collections(self, rows: list[IndexRow]) -> dict[str, str]:
        """Return the title of each page, by its path."""
        titles = {}
        letter_paths: dict[UUID | None, str] = {row.letter_id: row.path for row in rows}
        async with self.context.session_factory() as session:
            async for collection in load_collections(session, self.renderer, self.user.id, letter_paths):
                media_keys = [entry.media_key for entry in collection.entries if entry.media_key]
                media_paths = await self.archive.include_media(session, media_keys)
                stem = f"collections/{collection.file_stem}"
                page = self.renderer.render_page(
                    "archived_collection.html", "../", collection=collection, media_paths=media_paths
                )
                await self.archive.write_file(f"{stem}.html", page)
                await self.archive.write_json(f"{stem}.json", collection)
                titles[f"{stem}.html"] = collection.title
        return titles

    async def write_index(self, rows: list[IndexRow], collection_titles: dict[str, str]) -> None:
        page = await asyncio.to_thread(
            self.renderer.render_page,
            "archive_index.html",
            user=self.user,
            exported_at=self.export.created_at,
            rows_by_section={section: [row for row in rows if row.section == section] for section in SECTIONS},
            collection_titles=collection_titles,
        )
        await self.archive.write_file("index.html", page)

    async def write_records(self) -> None:
        async with self.context.session_factory() as session:
            await self.archive.write_json("account.json", await load_records(session, self.user.id))
            if self.user.avatar_media_key:
                await self.archive.include_media(session, [self.user.avatar_media_key])

    async def write_media(self) -> None:
        names = sorted(self.archive.object_names)
        for index, name in enumerate(names, 1):
            await self.archive.copy_object(self.context.providers.media_storage, name)
            await self.report_progress(PAGES_PERCENT + (MEDIA_PERCENT - PAGES_PERCENT) * index // len(names))

    async def report_progress(self, percent: int) -> None:
        if percent > self.progress_percent:
            self.progress_percent = percent
            await update_export(self.context, self.export.id, progress_percent=percent)


async def build_export(context: AppContext, _job_id: UUID, payload: BuildExportPayload) -> None:
    async with context.session_factory() as session:
        export = await session.get(Export, payload.export_id)
        if export is None or export.state is not ExportState.BUILDING:
            return
        user = await session.get_one(User, export.user_id)

    storage = context.providers.media_storage
    with TemporaryDirectory() as directory:
        path = Path(directory) / "export.zip"
        with ZipFile(path, "w") as zip_file:
            await ExportBuilder(context, export, user, Archive(zip_file)).write_archive()
        await storage.put_object(export.object_name, path, "application/zip")
        byte_size = path.stat().st_size
    if not await update_export(context, export.id, state=ExportState.READY, progress_percent=100, byte_size=byte_size):
        await storage.delete_object(export.object_name)


async def fail_export(context: AppContext, _job_id: UUID, payload: BuildExportPayload) -> None:
    await update_export(context, payload.export_id, state=ExportState.FAILED)


BUILD_EXPORT_HANDLER = JobHandler(
    BuildExportPayload, build_export, fail_export, max_attempts=4, concurrency=1, lease_duration=timedelta(minutes=30)
)
