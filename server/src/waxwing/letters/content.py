"""Reads and writes the elements of letters."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.limits import MAX_TITLE_CHARACTERS
from waxwing.core.text import truncate_characters
from waxwing.letters.elements import ELEMENT_ADAPTER, Element, ElementKind, MediaElement, extract_plain_text
from waxwing.letters.models import Letter, LetterElement
from waxwing.letters.schemas import LetterBody
from waxwing.letters.search_text import store_search_text
from waxwing.media.models import Media
from waxwing.media.schemas import MediaInfo

MAX_EXCERPT_CHARACTERS = 160


async def load_bodies(session: AsyncSession, letters: Sequence[Letter]) -> dict[UUID, LetterBody]:
    rows = await session.execute(
        select(LetterElement, Media)
        .outerjoin(Media)
        .where(LetterElement.letter_id.in_([letter.id for letter in letters]))
        .order_by(LetterElement.sort_index)
    )
    elements: defaultdict[UUID, list[Element]] = defaultdict(list)
    media: defaultdict[UUID, list[MediaInfo]] = defaultdict(list)
    for element, upload in rows:
        elements[element.letter_id].append(ELEMENT_ADAPTER.validate_python(element.content))
        if upload is not None:
            media[element.letter_id].append(MediaInfo.model_validate(upload))
    return {
        letter.id: LetterBody(
            paper=letter.paper, stamp=letter.stamp, elements=elements[letter.id], media=media[letter.id]
        )
        for letter in letters
    }


async def load_body(session: AsyncSession, letter: Letter) -> LetterBody:
    return (await load_bodies(session, [letter]))[letter.id]


async def store_elements(session: AsyncSession, letter: Letter, elements: list[Element]) -> None:
    """Replace the elements of letter, and the columns derived from them."""
    lines = [line.strip() for line in extract_plain_text(elements).splitlines() if line.strip()]
    letter.title = truncate_characters(lines[0], MAX_TITLE_CHARACTERS) if lines else ""
    letter.excerpt = truncate_characters(" ".join(lines), MAX_EXCERPT_CHARACTERS)
    letter.element_kinds = list(dict.fromkeys(element.kind for element in elements))
    await store_search_text(session, letter.id, elements)
    await session.execute(delete(LetterElement).where(LetterElement.letter_id == letter.id))
    session.add_all(
        LetterElement(
            letter_id=letter.id,
            sort_index=sort_index,
            kind=ElementKind(element.kind),
            media_key=element.media_key if isinstance(element, MediaElement) else None,
            content=element.model_dump(mode="json"),
        )
        for sort_index, element in enumerate(elements)
    )
