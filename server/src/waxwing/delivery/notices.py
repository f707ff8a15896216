"""Pushes, e-mails and live updates about delivery."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import ClassVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import any_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.database import create_uuid_array
from waxwing.core.limits import LONG_SCHEDULE_DAYS
from waxwing.core.text import LocalizedText
from waxwing.jobs.runner import JobHandler
from waxwing.jobs.service import JobPayload, enqueue_jobs
from waxwing.letters.models import Letter
from waxwing.letters.service import DRAFTS_TOPIC, LETTERS_TOPIC
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.users.models import User

LETTER_ARRIVED = LocalizedText(en="A letter from {nickname} has arrived", zh="{nickname} 的来信到了")
OWN_LETTER_ARRIVED = LocalizedText(en="A letter from your past self has arrived", zh="过去的你寄来了一封信")
LETTER_RETURNED = LocalizedText(
    en="A letter of yours couldn't be delivered. It's back in Drafts.", zh="你有一封信未能送达，已退回草稿箱。"
)
ARRIVAL_EMAIL_BODY = LocalizedText(
    en="It was written on {written_on:%d %B %Y} and has waited for today.\n\n"
    "To read it, open the Waxwing app and sign in with this e-mail address.",
    zh="这封信写于 {written_on.year} 年 {written_on.month} 月 {written_on.day} 日，一直等到今天。\n\n"
    "打开 Waxwing，用这个邮箱登录即可阅读。",
)


class ArrivalEmailPayload(JobPayload):
    kind: ClassVar[str] = "send_arrival_email"

    letter_id: UUID


def get_arrival_text(sender_id: UUID, recipient_id: UUID) -> LocalizedText:
    return OWN_LETTER_ARRIVED if sender_id == recipient_id else LETTER_ARRIVED


async def announce_delivered_letters(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    is_long_scheduled = Letter.send_at - Letter.sent_at > timedelta(days=LONG_SCHEDULE_DAYS)
    statement = (
        select(Letter.id, Letter.sender_id, Letter.recipient_user_id, User.nickname, is_long_scheduled)
        .join(User, User.id == Letter.sender_id)
        .where(Letter.id == any_(create_uuid_array(letter_ids)))
    )
    user_ids: set[UUID] = set()
    pushes: list[Push] = []
    emails: list[JobPayload] = []
    for letter_id, sender_id, recipient_id, nickname, needs_email in await session.execute(statement):
        user_ids.add(sender_id)
        if recipient_id is None:
            continue
        user_ids.add(recipient_id)
        text = get_arrival_text(sender_id, recipient_id)
        pushes.append(Push(recipient_id, PushCategory.LETTERS, text, f"/letters/{letter_id}", {"nickname": nickname}))
        if needs_email:
            emails.append(ArrivalEmailPayload(letter_id=letter_id))
    enqueue_pushes(session, pushes, now)
    await enqueue_jobs(session, emails, now)
    await publish_event(session, user_ids, LETTERS_TOPIC)


async def announce_returned_letters(session: AsyncSession, letter_ids: Sequence[UUID], now: datetime) -> None:
    statement = select(Letter.sender_id).where(Letter.id == any_(create_uuid_array(letter_ids)))
    sender_ids = set(await session.scalars(statement))
    pushes = [Push(sender_id, PushCategory.LETTERS, LETTER_RETURNED, "/drafts") for sender_id in sender_ids]
    enqueue_pushes(session, pushes, now)
    await publish_event(session, sender_ids, LETTERS_TOPIC)
    await publish_event(session, sender_ids, DRAFTS_TOPIC)


async def send_arrival_email(context: AppContext, _job_id: UUID, payload: ArrivalEmailPayload) -> None:
    async with context.session_factory() as session:
        letter = await session.get(Letter, payload.letter_id)
        if letter is None or letter.recipient_user_id is None or letter.sent_at is None:
            return
        sender = await session.get_one(User, letter.sender_id)
        recipient = await session.get_one(User, letter.recipient_user_id)
    if recipient.email is None:
        return
    subject = get_arrival_text(sender.id, recipient.id).render(recipient.language, nickname=sender.nickname)
    written_on = letter.sent_at.astimezone(ZoneInfo(recipient.time_zone))
    body = ARRIVAL_EMAIL_BODY.render(recipient.language, written_on=written_on)
    await context.providers.email_sender.send_email(recipient.email, subject, body)


ARRIVAL_EMAIL_HANDLER = JobHandler(ArrivalEmailPayload, send_arrival_email, max_attempts=30, concurrency=8)
