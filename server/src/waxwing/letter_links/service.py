import secrets
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import ApiError, ForbiddenError, NotFoundError
from waxwing.core.settings import Settings
from waxwing.letter_links.models import LetterLink
from waxwing.letter_links.schemas import LetterLinkStatus
from waxwing.letters.models import EDITABLE_STATES, Letter, MailboxEntry

TOKEN_BYTES = 18


class LinkTakenDownError(ApiError):
    status_code = 409
    code = "link_taken_down"


def format_link_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url.rstrip('/')}/l/{token}"


async def ensure_link_url(session: AsyncSession, settings: Settings, letter_id: UUID) -> str | None:
    """Return the URL of the letter's link, creating one if needed, or None if its recipient took it down."""
    new_token = secrets.token_urlsafe(TOKEN_BYTES)
    await session.execute(
        insert(LetterLink)
        .values(letter_id=letter_id, token=new_token)
        .on_conflict_do_update(
            index_elements=[LetterLink.letter_id],
            set_={"token": new_token},
            where=LetterLink.token.is_(None) & ~LetterLink.is_taken_down,
        )
    )
    token = await session.scalar(select(LetterLink.token).where(LetterLink.letter_id == letter_id))
    return format_link_url(settings, token) if token else None


async def get_sent_letter(session: AsyncSession, user_id: UUID, letter_id: UUID) -> Letter:
    """Return a letter that user_id has sent or scheduled, or holds in their Mailbox."""
    letter = await session.get(Letter, letter_id)
    if letter is not None and letter.state not in EDITABLE_STATES:
        is_in_mailbox = await session.get(MailboxEntry, (letter_id, user_id)) is not None
        if letter.sender_id == user_id or is_in_mailbox:
            return letter
    raise NotFoundError(f"letter_id={letter_id} is not visible to the caller")


async def get_link_status(
    session: AsyncSession, settings: Settings, user_id: UUID, letter_id: UUID
) -> LetterLinkStatus:
    letter = await get_sent_letter(session, user_id, letter_id)
    if letter.is_removed:
        return LetterLinkStatus(is_active=False, is_taken_down=True, url=None)
    link = await session.get(LetterLink, letter_id)
    token = link.token if link else None
    return LetterLinkStatus(
        is_active=token is not None,
        is_taken_down=link is not None and link.is_taken_down,
        url=format_link_url(settings, token) if token and letter.sender_id == user_id else None,
    )


async def create_link(session: AsyncSession, settings: Settings, user_id: UUID, letter_id: UUID) -> LetterLinkStatus:
    letter = await get_sent_letter(session, user_id, letter_id)
    if letter.sender_id != user_id:
        raise ForbiddenError(f"only the writer of letter_id={letter_id} can create its link")
    url = None if letter.is_removed else await ensure_link_url(session, settings, letter_id)
    if url is None:
        raise LinkTakenDownError(f"the link of letter_id={letter_id} was taken down")
    return LetterLinkStatus(is_active=True, is_taken_down=False, url=url)


async def revoke_link(session: AsyncSession, user_id: UUID, letter_id: UUID) -> None:
    letter = await get_sent_letter(session, user_id, letter_id)
    if link := await session.get(LetterLink, letter_id, with_for_update=True):
        link.token = None
        link.is_taken_down = link.is_taken_down or letter.sender_id != user_id


async def delete_link(session: AsyncSession, letter_id: UUID) -> None:
    await session.execute(delete(LetterLink).filter_by(letter_id=letter_id))


async def find_linked_letter(session: AsyncSession, token: str) -> Letter | None:
    """Return the scheduled or delivered letter of token. A letter that is removed or back in Drafts has no page."""
    statement = (
        select(Letter)
        .join(LetterLink)
        .where(LetterLink.token == token, Letter.state.not_in(EDITABLE_STATES), ~Letter.is_removed)
    )
    letter: Letter | None = await session.scalar(statement)
    return letter
