from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import DevEnvironment
from dev.factories import create_draft_content, create_friend_recipient, create_sent_letter, create_text_element
from dev.sample_data.people import SamplePeople
from waxwing.letters.models import Letter
from waxwing.letters.service import mark_opened
from waxwing.letters.stationery import Stamp
from waxwing.orders.service import lock_order
from waxwing.payments.attachments import deliver_letter_envelopes
from waxwing.payments.outcomes import record_payment
from waxwing.red_envelopes.claims import claim_envelope
from waxwing.red_envelopes.expiry import expire_envelope
from waxwing.red_envelopes.schemas import EnvelopeTerms
from waxwing.red_envelopes.service import ENVELOPE_TTL, create_envelope_order, lock_envelope
from waxwing.users.models import User
from waxwing.wallet.schemas import WithdrawalInput
from waxwing.wallet.withdrawals import create_withdrawal, settle_payout

CLAIM_DELAY = timedelta(hours=2, minutes=13)


async def seed_money(environment: DevEnvironment, people: SamplePeople) -> None:
    """Give Lena a wallet history, oldest first, and an envelope to claim in her newest letter from Mei."""
    now, lena = environment.clock.now(), people.lena
    async with environment.context.session_factory.begin() as session:
        newest_letter = await session.scalar(
            select(Letter)
            .where(Letter.sender_id == people.mei.id, Letter.recipient_user_id == lena.id)
            .order_by(Letter.sent_at.desc())
        )

        sent_at = now - timedelta(days=52, hours=9)
        text = "Happy birthday, kiddo\nBuy the good boots, not the cheap ones."
        letter = await send_opened_letter(session, people.dad, lena, text, Stamp.TRAIN, sent_at)
        envelope_id = await add_envelope(session, letter, 12_000, "For the boots", sent_at)
        await claim_envelope(session, lena, envelope_id, sent_at + CLAIM_DELAY)

        withdrawn_at = now - timedelta(days=47, hours=4)
        request = WithdrawalInput(
            id=uuid4(), amount_cents=6000, account_name="Lena Brandt", account_number="6222 0212 3456 7891"
        )
        withdrawal = await create_withdrawal(session, lena.id, request, withdrawn_at)
        await settle_payout(session, withdrawal, withdrawn_at, is_successful=True)

        sent_at = now - timedelta(days=28, hours=7)
        text = "I lost the bet\nYou were right about the ferry. One coffee, as agreed."
        letter = await send_opened_letter(session, lena, people.jonas, text, Stamp.WHALE, sent_at)
        envelope_id = await add_envelope(session, letter, 888, "One coffee", sent_at)
        await expire_envelope(session, await lock_envelope(session, envelope_id), sent_at + ENVELOPE_TTL)

        sent_at = now - timedelta(days=22, hours=11)
        text = "My half of the tree\nIt leans, but so do we."
        letter = await send_opened_letter(session, people.sam, lena, text, Stamp.WAXWING, sent_at)
        envelope_id = await add_envelope(session, letter, 1752, "Merry everything", sent_at)
        await claim_envelope(session, lena, envelope_id, sent_at + CLAIM_DELAY)

        if newest_letter and newest_letter.delivered_at:
            await add_envelope(session, newest_letter, 520, "For dumplings", newest_letter.delivered_at)


async def send_opened_letter(
    session: AsyncSession, sender: User, recipient: User, text: str, stamp: Stamp, now: datetime
) -> Letter:
    content = create_draft_content(create_friend_recipient(recipient), [create_text_element(text)], stamp=stamp)
    letter = await create_sent_letter(session, sender.id, content, now)
    await mark_opened(session, recipient.id, letter.id, now + CLAIM_DELAY)
    return letter


async def add_envelope(session: AsyncSession, letter: Letter, amount_cents: int, greeting: str, now: datetime) -> UUID:
    """Put a paid envelope in a delivered letter, as if it had been sent with it, and return its id."""
    order_id = uuid4()
    terms = EnvelopeTerms(amount_cents=amount_cents, greeting=greeting)
    await create_envelope_order(session, order_id, letter.sender_id, terms, now, letter_id=letter.id)
    await record_payment(session, await lock_order(session, order_id), letter, now)
    await deliver_letter_envelopes(session, [letter.id], now)
    return order_id
