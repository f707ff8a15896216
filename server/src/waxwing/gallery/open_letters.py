"""Letters addressed to the gallery, which become posts at delivery."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.database import create_uuid_array
from waxwing.core.limits import MAX_TITLE_CHARACTERS
from waxwing.core.text import count_characters
from waxwing.gallery.models import GalleryPost, PostKind
from waxwing.gallery.posts import GALLERY_TOPIC
from waxwing.gallery.publishing import create_excerpt, load_public_text
from waxwing.letters.models import EDITABLE_STATES, Letter, RecipientKind
from waxwing.letters.service import lock_own_letter
from waxwing.realtime.events import publish_event
from waxwing.users.models import User
from waxwing.users.posting import check_public_posting


async def check_open_letter(context: AppContext, session: AsyncSession, author: User, letter_id: UUID) -> None:
    """Apply the rules for public text to a draft that is addressed to the gallery. The draft stays locked."""
    letter = await lock_own_letter(session, author.id, letter_id)
    if letter.recipient_kind is RecipientKind.OPEN and letter.state in EDITABLE_STATES:
        await check_public_posting(context, author, await load_public_text(session, letter))


async def publish_open_letters(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    """Create a post for each open letter among the newly delivered letter_ids."""
    statement = select(Letter).where(
        Letter.id == any_(create_uuid_array(letter_ids)), Letter.recipient_kind == RecipientKind.OPEN
    )
    letters = (await session.scalars(statement)).all()
    for letter in letters:
        # A first line that was cut at the limit is a paragraph, not a title.
        title = letter.title if count_characters(letter.title) < MAX_TITLE_CHARACTERS else ""
        session.add(
            GalleryPost(
                kind=PostKind.OPEN_LETTER,
                letter_id=letter.id,
                author_id=letter.sender_id,
                title=title,
                excerpt=create_excerpt(letter, title),
                stamp=letter.stamp,
                published_at=now,
            )
        )
    await publish_event(session, [letter.sender_id for letter in letters], GALLERY_TOPIC)
