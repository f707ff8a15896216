import asyncio
import math
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.limits import MAX_LETTER_MEDIA_BYTES
from waxwing.media.errors import MediaTooLargeError, StorageQuotaError
from waxwing.media.images import process_image
from waxwing.media.models import Media
from waxwing.media.processed import ProcessedMedia
from waxwing.media.recordings import process_recording
from waxwing.media.schemas import MediaUrls
from waxwing.providers.storage import MediaStorage

BYTES_PER_MEGABYTE = 1_000_000
BYTES_PER_GIGABYTE = 1_000_000_000
SIGNED_URL_TTL = timedelta(hours=1)
# A decoded picture can take 200 MB, so the thread count bounds the memory of the process.
PROCESSING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


def check_file_size(byte_size: int) -> None:
    if byte_size > MAX_LETTER_MEDIA_BYTES:
        raise MediaTooLargeError(
            f"byte_size={byte_size} exceeds limit={MAX_LETTER_MEDIA_BYTES}",
            megabytes=math.ceil(10 * byte_size / BYTES_PER_MEGABYTE) / 10,
            limit=MAX_LETTER_MEDIA_BYTES // BYTES_PER_MEGABYTE,
        )


async def check_quota(session: AsyncSession, owner_id: UUID, added_bytes: int, quota_bytes: int) -> None:
    used_bytes = await session.scalar(select(func.sum(Media.byte_size)).where(Media.owner_id == owner_id)) or 0
    if used_bytes + added_bytes > quota_bytes:
        message = f"used_bytes={used_bytes} plus added_bytes={added_bytes} exceeds quota_bytes={quota_bytes}"
        raise StorageQuotaError(message, limit=round(quota_bytes / BYTES_PER_GIGABYTE, 1))


def process_file(path: Path, output_directory: Path) -> ProcessedMedia:
    return process_image(path, output_directory) or process_recording(path, output_directory)


async def ingest_media(context: AppContext, owner_id: UUID | None, path: Path) -> Media:
    """Measure, convert and store the file at path, and commit its row. owner_id is None for an operator's upload."""
    byte_size = (await asyncio.to_thread(path.stat)).st_size
    check_file_size(byte_size)
    with TemporaryDirectory() as output_directory:
        loop = asyncio.get_running_loop()
        processed = await loop.run_in_executor(PROCESSING_EXECUTOR, process_file, path, Path(output_directory))
        # The row comes first: if storing fails, the clean-up finds the row and deletes whatever was stored.
        media = await insert_media(context, owner_id, processed, byte_size)
        storage = context.providers.media_storage
        await storage.put_object(media.object_name, processed.path, media.content_type)
        if processed.thumbnail_path and media.thumbnail_name:
            await storage.put_object(media.thumbnail_name, processed.thumbnail_path, media.thumbnail_content_type)
    return media


async def insert_media(context: AppContext, owner_id: UUID | None, processed: ProcessedMedia, byte_size: int) -> Media:
    now = context.providers.clock.now()
    media = Media(
        owner_id=owner_id,
        kind=processed.kind,
        content_type=processed.content_type,
        byte_size=byte_size,
        width=processed.width,
        height=processed.height,
        duration_seconds=processed.duration_seconds,
        waveform=processed.waveform,
        created_at=now,
        checked_at=now,
    )
    async with context.session_factory.begin() as session:
        if owner_id:
            await check_quota(session, owner_id, byte_size, context.settings.media_quota_bytes)
        session.add(media)
    return media


async def sign_media_urls(
    storage: MediaStorage, uploads: Sequence[Media], ttl: timedelta = SIGNED_URL_TTL
) -> dict[UUID, MediaUrls]:
    """Return the URLs of uploads by key. The caller has checked that the reader may see them."""
    urls = await storage.sign_urls([name for media in uploads for name in media.object_names], ttl)
    return {
        media.key: MediaUrls(
            key=media.key,
            url=urls[media.object_name],
            thumbnail_url=urls[media.thumbnail_name] if media.thumbnail_name else None,
        )
        for media in uploads
    }


async def read_media(storage: MediaStorage, media: Media, *, is_thumbnail: bool = False) -> bytes:
    """Return a whole picture, or with is_thumbnail its thumbnail or the poster of a video."""
    name = media.thumbnail_name if is_thumbnail and media.thumbnail_name else media.object_name
    return b"".join([chunk async for chunk in storage.stream_object(name)])
