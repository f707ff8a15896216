"""The state machine of a letter. No other module writes `Letter.state`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, delete, false, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import create_uuid_array
from waxwing.core.errors import NotFoundError
from waxwing.letters.errors import LetterAlreadySentError
from waxwing.letters.models import EDITABLE_STATES, Letter, LetterState, MailboxEntry, RecipientKind
from waxwing.realtime.events import publish_event

LETTERS_TOPIC = "letters"
DRAFTS_TOPIC = "drafts"

MAILBOX_COLUMNS = ["letter_id", "user_id", "is_sent", "is_received", "is_unread", "delivered_at"]


async def lock_own_letter(session: AsyncSession, sender_id: UUID, letter_id: UUID) -> Letter:
    letter: Letter | None = await session.scalar(
        select(Letter)
        .where(Letter.id == letter_id, Letter.sender_id == sender_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if letter is None:
        raise NotFoundError(f"letter_id={letter_id} is not a letter by the caller")
    return letter


def check_editable(letter: Letter) -> None:
    if letter.state not in EDITABLE_STATES:
        raise LetterAlreadySentError(f"letter_id={letter.id} has state={letter.state}")


def change_state(letter: Letter, state: LetterState, now: datetime) -> None:
    letter.state = state
    letter.revision += 1
    letter.updated_at = now


def mark_scheduled(letter: Letter, now: datetime) -> None:
    """Accept the current revision of a locked letter. Without a send_at it is due at once."""
    letter.sent_revision = letter.revision
    letter.sent_at = now
    letter.send_at = letter.send_at or now
    letter.is_undeliverable = False
    change_state(letter, LetterState.SCHEDULED, now)


def mark_draft(letter: Letter, now: datetime) -> None:
    change_state(letter, LetterState.DRAFT, now)


def mark_failed(letter: Letter, now: datetime) -> None:
    change_state(letter, LetterState.FAILED, now)


async def mark_undeliverable(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    await session.execute(
        update(Letter)
        .where(Letter.id == any_(create_uuid_array(letter_ids)))
        .values(
            state=LetterState.DRAFT, is_undeliverable=True, send_at=None, revision=Letter.revision + 1, updated_at=now
        )
        .execution_options(synchronize_session=False)
    )


async def mark_delivered(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    """Deliver locked letters to the Mailboxes of their senders and recipient users."""
    is_selected = Letter.id == any_(create_uuid_array(letter_ids))
    await session.execute(
        update(Letter)
        .where(is_selected)
        .values(state=LetterState.DELIVERED, delivered_at=now, revision=Letter.revision + 1, updated_at=now)
        .execution_options(synchronize_session=False)
    )
    is_to_self = func.coalesce(Letter.recipient_user_id == Letter.sender_id, false())
    sender_entries = select(Letter.id, Letter.sender_id, true(), is_to_self, is_to_self, literal(now)).where(
        is_selected
    )
    recipient_entries = select(Letter.id, Letter.recipient_user_id, false(), true(), true(), literal(now)).where(
        is_selected, Letter.recipient_user_id != Letter.sender_id
    )
    await session.execute(
        insert(MailboxEntry).from_select(MAILBOX_COLUMNS, sender_entries.union_all(recipient_entries))
    )


async def assign_recipient(session: AsyncSession, letter_ids: Sequence[UUID], user_id: UUID) -> None:
    """Put delivered letters that have no recipient user in the Mailbox of user_id, unread."""
    is_selected = Letter.id == any_(create_uuid_array(letter_ids))
    await session.execute(
        update(Letter).where(is_selected).values(recipient_user_id=user_id).execution_options(synchronize_session=False)
    )
    entries = select(Letter.id, Letter.recipient_user_id, false(), true(), true(), Letter.delivered_at)
    await session.execute(insert(MailboxEntry).from_select(MAILBOX_COLUMNS, entries.where(is_selected)))


async def unassign_recipient(session: AsyncSession, letter_ids: Sequence[UUID]) -> None:
    """Take delivered letters back from their recipient user, and make them unopened again."""
    id_array = create_uuid_array(letter_ids)
    await session.execute(
        update(Letter)
        .where(Letter.id == any_(id_array))
        .values(recipient_user_id=None, state=LetterState.DELIVERED, opened_at=None)
        .execution_options(synchronize_session=False)
    )
    await session.execute(delete(MailboxEntry).where(MailboxEntry.letter_id == any_(id_array), ~MailboxEntry.is_sent))


async def mark_opened(session: AsyncSession, user_id: UUID, letter_id: UUID, now: datetime) -> None:
    """Record the first view by the recipient. A view by the sender, or a later view, changes nothing."""
    entry = await session.get(MailboxEntry, (letter_id, user_id))
    if entry is None:
        raise NotFoundError(f"letter_id={letter_id} is not in the caller's mailbox")
    if not entry.is_unread:
        return
    letter = await session.get_one(Letter, letter_id, with_for_update={"key_share": True})
    # A deletion, or the undo of an activation, can remove the entry while this transaction waits for the letter.
    entry_update = update(MailboxEntry).filter_by(letter_id=letter_id, user_id=user_id).values(is_unread=False)
    if await session.scalar(entry_update.returning(MailboxEntry.letter_id)) is None:
        return
    letter.state = LetterState.OPENED
    letter.opened_at = letter.opened_at or now
    await publish_event(session, [letter.sender_id, user_id], LETTERS_TOPIC, letter_id)


async def mark_opened_by_link(session: AsyncSession, letter: Letter, now: datetime) -> None:
    """Record the first view of a link page, for a letter whose reader has no Mailbox."""
    if letter.recipient_kind in (RecipientKind.LINK, RecipientKind.ADDRESS) and letter.state is LetterState.DELIVERED:
        letter.state = LetterState.OPENED
        letter.opened_at = now
        await publish_event(session, [letter.sender_id], LETTERS_TOPIC, letter.id)
