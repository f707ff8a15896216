"""Letters from the past. A moderator types them in, so they have no `Letter` row."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import InvalidRequestError
from waxwing.core.text import truncate_characters
from waxwing.gallery.models import GalleryPost, HistoricalLetter, PostKind
from waxwing.gallery.schemas import HistoricalLetterInput
from waxwing.letters.content import MAX_EXCERPT_CHARACTERS
from waxwing.letters.elements import RichText, TextBlock, TextBlockType, TextElement, TextSpan
from waxwing.letters.schemas import LetterBody
from waxwing.letters.stationery import Paper


async def create_historical_post(session: AsyncSession, letter: HistoricalLetterInput, now: datetime) -> GalleryPost:
    if letter.year > now.year:
        raise InvalidRequestError(f"year={letter.year} is after the current year={now.year}")
    post = GalleryPost(
        kind=PostKind.HISTORICAL,
        title=letter.title,
        excerpt=truncate_characters(" ".join(letter.text.split()), MAX_EXCERPT_CHARACTERS),
        stamp=letter.stamp,
        published_at=now,
        curated_at=now,
    )
    session.add(post)
    await session.flush()
    session.add(
        HistoricalLetter(
            post_id=post.id, author_name=letter.author_name, year=letter.year, source=letter.source, text=letter.text
        )
    )
    return post


async def load_historical_body(session: AsyncSession, post: GalleryPost) -> LetterBody:
    text = (await session.scalars(select(HistoricalLetter.text).filter_by(post_id=post.id))).one()
    blocks = [
        TextBlock(type=TextBlockType.PARAGRAPH, spans=[TextSpan(text=line, marks=[])]) for line in text.splitlines()
    ]
    element = TextElement(id=post.id, kind="text", rich_text=RichText(version=1, blocks=blocks))
    return LetterBody(paper=Paper.CREAM, stamp=post.stamp, elements=[element], media=[])
