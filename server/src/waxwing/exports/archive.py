import asyncio
from collections.abc import Sequence
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.media.models import Media, MediaKind
from waxwing.providers.storage import MediaStorage
from waxwing.web_pages.rendering import MediaPaths


class Archive:
    """A ZIP file under construction. Pages sit one directory below the root, beside `media/`."""

    def __init__(self, zip_file: ZipFile) -> None:
        self.zip_file = zip_file
        # The stored objects that pages refer to, copied last and one chunk at a time.
        self.object_names: set[str] = set()

    async def write_file(self, path: str, content: str | bytes) -> None:
        await asyncio.to_thread(self.zip_file.writestr, path, content, ZIP_DEFLATED)

    async def write_json(self, path: str, value: object) -> None:
        await self.write_file(path, to_json(value, indent=2))

    async def include_media(self, session: AsyncSession, keys: Sequence[UUID]) -> dict[UUID, MediaPaths]:
        paths = {}
        for media in await session.scalars(select(Media).where(Media.key.in_(keys))):
            poster_name = media.thumbnail_name if media.kind is MediaKind.VIDEO else None
            self.object_names.update(filter(None, [media.object_name, poster_name]))
            paths[media.key] = MediaPaths(f"../{media.object_name}", f"../{poster_name or media.object_name}")
        return paths

    async def copy_object(self, storage: MediaStorage, name: str) -> None:
        with self.zip_file.open(name, "w") as entry:
            async for chunk in storage.stream_object(name):
                await asyncio.to_thread(entry.write, chunk)
