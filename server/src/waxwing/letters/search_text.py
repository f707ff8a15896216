"""Keeps the text that Mailbox search compares with."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, literal_column
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.letters.elements import Element, extract_text_with_captions
from waxwing.letters.models import LetterSearchText

COMBINING_ACCENT_PATTERN = r"[\u0300-\u036f]"


def normalize_search_text(text: str | ColumnElement[str]) -> ColumnElement[str]:
    """Return SQL for text without differences of letter case, accents, character width or quotation marks."""
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    unaccented_text = func.regexp_replace(decomposed_text, COMBINING_ACCENT_PATTERN, "", "g")
    return func.lower(func.translate(unaccented_text, "‘’“”", "''\"\""))


async def store_search_text(session: AsyncSession, letter_id: UUID, elements: list[Element]) -> None:
    statement = insert(LetterSearchText).values(
        letter_id=letter_id, normalized_text=normalize_search_text(extract_text_with_captions(elements))
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LetterSearchText.letter_id], set_={"normalized_text": statement.excluded.normalized_text}
        )
    )
