from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.letters.content import load_bodies, store_elements
from waxwing.letters.errors import DraftConflictError, InvalidRecipientError
from waxwing.letters.models import EDITABLE_STATES, Letter, RecipientKind
from waxwing.letters.schemas import Draft, DraftContent, DraftInput, DraftRevision, Recipient
from waxwing.letters.service import DRAFTS_TOPIC, check_editable, lock_own_letter
from waxwing.letters.validation import validate_elements
from waxwing.realtime.events import publish_event
from waxwing.users.models import User


def is_draft_by(sender_id: UUID) -> ColumnElement[bool]:
    return and_(Letter.sender_id == sender_id, Letter.state.in_(EDITABLE_STATES))


async def list_draft_revisions(session: AsyncSession, sender_id: UUID, page: PageRequest) -> Page[DraftRevision]:
    statement = select(Letter.id, Letter.revision).where(is_draft_by(sender_id))
    rows, next_cursor = await fetch_page(session, statement, [Letter.id], page)
    return Page(items=[DraftRevision.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_drafts(
    session: AsyncSession, sender_id: UUID, letter_ids: Sequence[UUID] | None, page: PageRequest
) -> Page[Draft]:
    statement = select(Letter).where(is_draft_by(sender_id))
    if letter_ids is not None:
        statement = statement.where(Letter.id.in_(letter_ids))
    rows, next_cursor = await fetch_page(session, statement, [Letter.id], page)
    return Page(items=await load_drafts(session, [row.Letter for row in rows]), next_cursor=next_cursor)


async def load_drafts(session: AsyncSession, letters: Sequence[Letter]) -> list[Draft]:
    bodies = await load_bodies(session, letters)
    return [
        Draft(
            id=letter.id,
            revision=letter.revision,
            state=letter.state,
            is_undeliverable=letter.is_undeliverable,
            updated_at=letter.updated_at,
            content=DraftContent(
                recipient=get_recipient(letter),
                trigger=letter.trigger,
                paper=letter.paper,
                stamp=letter.stamp,
                send_at=letter.send_at,
                elements=bodies[letter.id].elements,
            ),
            media=bodies[letter.id].media,
        )
        for letter in letters
    ]


async def load_draft(session: AsyncSession, letter: Letter) -> Draft:
    return (await load_drafts(session, [letter]))[0]


def get_recipient(letter: Letter) -> Recipient | None:
    if letter.recipient_kind is None:
        return None
    is_friend = letter.recipient_kind is RecipientKind.FRIEND
    recipient_id = letter.recipient_user_id if is_friend else letter.intimate_account_id
    return Recipient(kind=letter.recipient_kind, id=recipient_id, name=letter.recipient_name)


async def save_draft(
    session: AsyncSession, sender_id: UUID, letter_id: UUID, draft: DraftInput, now: datetime
) -> Draft:
    """Store draft.content unless another edit followed draft.base_revision. Identical content never conflicts."""
    content = draft.content
    await validate_elements(session, sender_id, content.elements)
    if draft.base_revision == 0:
        await insert_blank_letter(session, sender_id, letter_id, content, now)
    letter = await lock_own_letter(session, sender_id, letter_id)
    check_editable(letter)

    if letter.revision > 0:
        stored_draft = await load_draft(session, letter)
        if stored_draft.content == content:
            return stored_draft
    if not letter.content_revision <= draft.base_revision <= letter.revision:
        raise DraftConflictError(
            f"base_revision={draft.base_revision} is outside revisions {letter.content_revision} to {letter.revision}"
        )

    await set_recipient(session, letter, content.recipient)
    letter.trigger, letter.paper, letter.stamp = content.trigger, content.paper, content.stamp
    letter.send_at = content.send_at
    letter.revision += 1
    letter.content_revision = letter.revision
    letter.updated_at = now
    await store_elements(session, letter, content.elements)
    await publish_event(session, [sender_id], DRAFTS_TOPIC, letter.id)
    return await load_draft(session, letter)


async def insert_blank_letter(
    session: AsyncSession, sender_id: UUID, letter_id: UUID, content: DraftContent, now: datetime
) -> None:
    await session.execute(
        insert(Letter)
        .values(
            id=letter_id,
            sender_id=sender_id,
            trigger=content.trigger,
            paper=content.paper,
            stamp=content.stamp,
            title="",
            excerpt="",
            element_kinds=[],
            updated_at=now,
        )
        .on_conflict_do_nothing()
    )


async def set_recipient(session: AsyncSession, letter: Letter, recipient: Recipient | None) -> None:
    """Store recipient as chosen. Send and delivery check that the sender may write to it."""
    if recipient != get_recipient(letter):
        letter.is_undeliverable = False
    letter.recipient_kind = recipient.kind if recipient else None
    letter.recipient_name = recipient.name if recipient else ""
    letter.recipient_user_id = letter.intimate_account_id = None
    match recipient:
        case Recipient(kind=RecipientKind.SELF):
            letter.recipient_user_id = letter.sender_id
        case Recipient(kind=RecipientKind.INTIMATE_ACCOUNT, id=account_id):
            letter.intimate_account_id = account_id
        case Recipient(kind=RecipientKind.FRIEND, id=friend_id):
            if friend_id is None or await session.get(User, friend_id) is None:
                raise InvalidRecipientError(f"recipient id={friend_id} is not a user")
            letter.recipient_user_id = friend_id
