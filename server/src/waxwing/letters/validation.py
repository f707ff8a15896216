"""The limits that apply to the sum of a letter's elements."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core import limits
from waxwing.core.errors import InvalidRequestError
from waxwing.core.text import check_character_limit
from waxwing.letters import errors
from waxwing.letters.elements import Element, MediaElement, PhotoElement, extract_plain_text
from waxwing.media.models import Media, MediaKind
from waxwing.media.ownership import get_owned_media
from waxwing.media.service import BYTES_PER_MEGABYTE

MEDIA_KINDS = {
    "photo": MediaKind.IMAGE,
    "handwriting": MediaKind.IMAGE,
    "audio": MediaKind.AUDIO,
    "video": MediaKind.VIDEO,
}


async def validate_elements(session: AsyncSession, owner_id: UUID, elements: list[Element]) -> None:
    check_character_limit(extract_plain_text(elements), limits.MAX_LETTER_CHARACTERS)

    photo_count = sum(isinstance(element, PhotoElement) for element in elements)
    if photo_count > limits.MAX_LETTER_PHOTOS:
        message = f"photo_count={photo_count} exceeds limit={limits.MAX_LETTER_PHOTOS}"
        raise errors.TooManyPhotosError(message, limit=limits.MAX_LETTER_PHOTOS)

    media_elements = [element for element in elements if isinstance(element, MediaElement)]
    expected_kinds = {element.media_key: MEDIA_KINDS[element.kind] for element in media_elements}
    if any(expected_kinds[element.media_key] is not MEDIA_KINDS[element.kind] for element in media_elements):
        raise InvalidRequestError("elements of different media kinds share one media_key")
    media_by_key = await get_owned_media(session, owner_id, expected_kinds)
    uploads = [media_by_key[element.media_key] for element in media_elements]
    check_duration(uploads, MediaKind.AUDIO, limits.MAX_LETTER_AUDIO_SECONDS, errors.AudioTooLongError)
    check_duration(uploads, MediaKind.VIDEO, limits.MAX_LETTER_VIDEO_SECONDS, errors.VideoTooLongError)
    check_total_size(uploads)


def check_duration(
    uploads: list[Media],
    kind: MediaKind,
    limit_seconds: int,
    error_class: type[errors.AudioTooLongError | errors.VideoTooLongError],
) -> None:
    seconds = sum(upload.duration_seconds or 0 for upload in uploads if upload.kind is kind)
    if seconds > limit_seconds + limits.DURATION_TOLERANCE_SECONDS:
        message = f"{kind} duration_seconds={seconds:.2f} exceeds limit={limit_seconds}"
        raise error_class(message, seconds=round(seconds), limit=limit_seconds)


def check_total_size(uploads: list[Media]) -> None:
    byte_size = sum(upload.byte_size for upload in uploads)
    if byte_size > limits.MAX_LETTER_MEDIA_BYTES:
        raise errors.LetterTooLargeError(
            f"byte_size={byte_size} exceeds limit={limits.MAX_LETTER_MEDIA_BYTES}",
            megabytes=round(byte_size / BYTES_PER_MEGABYTE, 1),
            limit=limits.MAX_LETTER_MEDIA_BYTES // BYTES_PER_MEGABYTE,
        )
