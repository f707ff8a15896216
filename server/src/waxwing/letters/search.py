"""Searches one user's Mailbox by person and text.

Terms match as substrings, because Chinese has no spaces between words. The query walks the user's Mailbox index,
so its cost depends on that user's letters only.
"""

import re
from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.pagination import KeysetQuery, Page, PageRequest
from waxwing.core.text import remove_control_characters, truncate_characters
from waxwing.letters.content import MAX_EXCERPT_CHARACTERS
from waxwing.letters.elements import ELEMENT_ADAPTER, Element, ElementKind, extract_text_with_captions
from waxwing.letters.mailbox import (
    IS_SEALED,
    MAILBOX_SORT_COLUMNS,
    RECIPIENT_USER,
    SELECT_MAILBOX_SUMMARIES,
    SENDER,
    fetch_summary_page,
)
from waxwing.letters.models import Letter, LetterElement, LetterSearchText, MailboxEntry, RecipientKind
from waxwing.letters.schemas import LetterSummary
from waxwing.letters.search_text import normalize_search_text

MAX_TERM_COUNT = 8
# The characters of context before a match. A result row shows two lines of about 15 Chinese characters.
SNIPPET_LEAD_CHARACTERS = 16


def build_term_condition(user_id: UUID, term: str) -> ColumnElement[bool]:
    """Return whether term is in the other person's name, or in the text of a letter that is not sealed."""
    names = func.concat_ws(
        " ",
        case((SENDER.c.id != user_id, SENDER.c.nickname)),
        case((RECIPIENT_USER.c.id != user_id, RECIPIENT_USER.c.nickname)),
        case(
            (
                and_(MailboxEntry.is_sent, Letter.recipient_kind.not_in([RecipientKind.FRIEND, RecipientKind.SELF])),
                Letter.recipient_name,
            )
        ),
    )
    # As a subquery, the term is normalized once and not for each row, also in a prepared statement's generic plan.
    normalized_term = select(normalize_search_text(term)).scalar_subquery()
    return or_(
        and_(~IS_SEALED, func.strpos(LetterSearchText.normalized_text, normalized_term) > 0),
        func.strpos(normalize_search_text(names), normalized_term) > 0,
    )


def create_snippet(text: str, terms: list[str]) -> str | None:
    """Return the part of text that starts just before the first of terms, or None if it has none literally."""
    line = " ".join(text.split())
    match = re.search("|".join(re.escape(term) for term in terms), line, re.IGNORECASE)
    if match is None:
        return None
    if match.start() <= SNIPPET_LEAD_CHARACTERS:
        return truncate_characters(line, MAX_EXCERPT_CHARACTERS)
    lead = line[match.start() - SNIPPET_LEAD_CHARACTERS : match.start()]
    lead_words = lead.split(" ", maxsplit=1)[-1]
    return "…" + truncate_characters(lead_words + line[match.start() :], MAX_EXCERPT_CHARACTERS)


async def load_searchable_texts(session: AsyncSession, letter_ids: list[UUID]) -> dict[UUID, str]:
    rows = await session.execute(
        select(LetterElement.letter_id, LetterElement.content)
        .where(LetterElement.letter_id.in_(letter_ids), LetterElement.kind.in_([ElementKind.TEXT, ElementKind.PHOTO]))
        .order_by(LetterElement.sort_index)
    )
    elements: defaultdict[UUID, list[Element]] = defaultdict(list)
    for letter_id, content in rows:
        elements[letter_id].append(ELEMENT_ADAPTER.validate_python(content))
    return {letter_id: extract_text_with_captions(elements[letter_id]) for letter_id in letter_ids}


async def search_mailbox(session: AsyncSession, user_id: UUID, query: str, page: PageRequest) -> Page[LetterSummary]:
    """Return the letters that match every term of query, newest first, with the matching passage as excerpt."""
    terms = remove_control_characters(query).split()[:MAX_TERM_COUNT]
    if not terms:
        return Page(items=[], next_cursor=None)
    statement = SELECT_MAILBOX_SUMMARIES.outerjoin(LetterSearchText, LetterSearchText.letter_id == Letter.id).where(
        *(build_term_condition(user_id, term) for term in terms)
    )
    results = await fetch_summary_page(session, KeysetQuery(statement, MAILBOX_SORT_COLUMNS), user_id, page)
    readable_items = [item for item in results.items if item.excerpt is not None]
    texts = await load_searchable_texts(session, [item.id for item in readable_items])
    for item in readable_items:
        item.excerpt = create_snippet(texts[item.id], terms) or item.excerpt
    return results
