"""Creates uploads and letter elements for sample data. Each function commits its upload, so the owner must exist."""

import asyncio
from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from dev.environment import DevEnvironment
from dev.sample_data.clips import encode_video, encode_voice_note
from dev.sample_data.cursive import create_drawing, render_png
from dev.sample_data.landscapes import Scene, draw_landscape
from waxwing.letters.elements import AudioElement, HandwritingElement, PhotoElement, VideoElement
from waxwing.media.models import Media
from waxwing.media.service import ingest_media

__all__ = [
    "BLACK_INK",
    "BLUE_INK",
    "RED_INK",
    "Scene",
    "create_audio_element",
    "create_handwriting_element",
    "create_photo",
    "create_photo_element",
    "create_video_element",
    "ingest_bytes",
]

BLUE_INK = "#234A70"
BLACK_INK = "#1C222B"
RED_INK = "#AE342B"
PHOTO_SIZE = (1080, 720)


@cache
def encode_photo(scene: Scene) -> bytes:
    output = BytesIO()
    draw_landscape(scene, *PHOTO_SIZE).save(output, "JPEG", quality=95)
    return output.getvalue()


async def ingest_bytes(environment: DevEnvironment, owner_id: UUID | None, content: bytes) -> Media:
    with TemporaryDirectory() as directory:
        path = Path(directory) / "sample"
        await asyncio.to_thread(path.write_bytes, content)
        return await ingest_media(environment.context, owner_id, path)


async def create_photo(environment: DevEnvironment, owner_id: UUID | None, scene: Scene) -> Media:
    return await ingest_bytes(environment, owner_id, encode_photo(scene))


async def create_photo_element(
    environment: DevEnvironment, owner_id: UUID, scene: Scene, caption: str = ""
) -> PhotoElement:
    media = await create_photo(environment, owner_id, scene)
    return PhotoElement(id=uuid4(), kind="photo", media_key=media.key, caption=caption)


async def create_audio_element(environment: DevEnvironment, owner_id: UUID) -> AudioElement:
    media = await ingest_bytes(environment, owner_id, encode_voice_note())
    return AudioElement(id=uuid4(), kind="audio", media_key=media.key)


async def create_video_element(environment: DevEnvironment, owner_id: UUID, scene: Scene = Scene.SEA) -> VideoElement:
    media = await ingest_bytes(environment, owner_id, encode_video(scene))
    return VideoElement(id=uuid4(), kind="video", media_key=media.key)


async def create_handwriting_element(
    environment: DevEnvironment, owner_id: UUID, text: str, color: str = BLUE_INK
) -> HandwritingElement:
    """text holds only characters of `glyphs.GLYPHS` and line breaks. Long lines wrap."""
    drawing = create_drawing(text, color)
    media = await ingest_bytes(environment, owner_id, render_png(drawing))
    return HandwritingElement(id=uuid4(), kind="handwriting", media_key=media.key, drawing=drawing)
