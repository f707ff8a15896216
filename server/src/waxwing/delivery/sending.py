"""What a sender does with a letter: send it, cancel it, or delete its draft."""

from datetime import datetime, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.limits import MAX_SCHEDULE_YEARS, MIN_SCHEDULE_MINUTES
from waxwing.delivery import errors
from waxwing.delivery.recipients import is_recipient_reachable
from waxwing.delivery.service import deliver_letters
from waxwing.letter_links.service import delete_link
from waxwing.letters import service as letter_service
from waxwing.letters.elements import ElementKind
from waxwing.letters.errors import DraftConflictError
from waxwing.letters.models import DELIVERED_STATES, EDITABLE_STATES, Letter, LetterState, RecipientKind
from waxwing.payments.letter_state import check_letter_orders
from waxwing.payments.ordering import detach_letter_orders
from waxwing.realtime.events import publish_event


async def send_letter(session: AsyncSession, sender_id: UUID, letter_id: UUID, revision: int, now: datetime) -> Letter:
    """Deliver or schedule one revision of a draft. Repeating the call for that revision changes nothing."""
    letter = await letter_service.lock_own_letter(session, sender_id, letter_id)
    if letter.state not in EDITABLE_STATES and letter.sent_revision == revision:
        return letter
    letter_service.check_editable(letter)
    if letter.revision != revision:
        raise DraftConflictError(f"revision={revision} differs from stored revision={letter.revision}")
    await check_sendable(session, letter, now)
    await check_letter_orders(session, letter, now)

    # A link shared before a cancellation must not show a letter that has since been readdressed.
    if letter.sent_revision is not None and letter.recipient_kind is not RecipientKind.LINK:
        await delete_link(session, letter.id)
    is_immediate = letter.send_at is None
    letter_service.mark_scheduled(letter, now)
    if is_immediate:
        await deliver_letters(session, [letter.id], now)
        await session.refresh(letter)
    await publish_sender_events(session, letter)
    return letter


async def check_sendable(session: AsyncSession, letter: Letter, now: datetime) -> None:
    if letter.recipient_kind is None:
        raise errors.MissingRecipientError(f"letter_id={letter.id} has no recipient")
    if not letter.title and set(letter.element_kinds) <= {ElementKind.TEXT}:
        raise errors.EmptyLetterError(f"letter_id={letter.id} has no content")
    if letter.send_at is not None:
        check_send_time(letter.send_at, now)
    if not await session.scalar(select(is_recipient_reachable()).select_from(Letter).where(Letter.id == letter.id)):
        raise errors.UnreachableRecipientError(f"the recipient of letter_id={letter.id} is not reachable")


def check_send_time(send_at: datetime, now: datetime) -> None:
    if send_at < now + timedelta(minutes=MIN_SCHEDULE_MINUTES):
        message = f"send_at={send_at} is less than minutes={MIN_SCHEDULE_MINUTES} ahead"
        raise errors.ScheduleTooSoonError(message, minutes=MIN_SCHEDULE_MINUTES)
    if send_at > now + relativedelta(years=MAX_SCHEDULE_YEARS):
        message = f"send_at={send_at} is more than years={MAX_SCHEDULE_YEARS} ahead"
        raise errors.ScheduleTooLateError(message, years=MAX_SCHEDULE_YEARS)


async def cancel_letter(session: AsyncSession, sender_id: UUID, letter_id: UUID, now: datetime) -> Letter:
    """Return a scheduled letter to Drafts. The row lock decides a race with delivery."""
    letter = await letter_service.lock_own_letter(session, sender_id, letter_id)
    if letter.state in DELIVERED_STATES:
        raise errors.LetterAlreadyDeliveredError(f"letter_id={letter_id} has state={letter.state}")
    if letter.state is LetterState.SCHEDULED:
        letter_service.mark_draft(letter, now)
        await publish_sender_events(session, letter)
    return letter


async def delete_draft(session: AsyncSession, sender_id: UUID, letter_id: UUID, now: datetime) -> None:
    letter = await letter_service.lock_own_letter(session, sender_id, letter_id)
    letter_service.check_editable(letter)
    await detach_letter_orders(session, letter_id, now)
    await session.delete(letter)
    await publish_event(session, [sender_id], letter_service.DRAFTS_TOPIC, letter_id)


async def publish_sender_events(session: AsyncSession, letter: Letter) -> None:
    await publish_event(session, [letter.sender_id], letter_service.DRAFTS_TOPIC, letter.id)
    await publish_event(session, [letter.sender_id], letter_service.LETTERS_TOPIC)
