from collections import defaultdict
from datetime import timedelta
from typing import ClassVar
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.text import Language
from waxwing.jobs.models import Job
from waxwing.jobs.runner import JobHandler
from waxwing.jobs.service import JobPayload, enqueue_job
from waxwing.providers.push import PushMessage
from waxwing.push.models import MutedPushCategory, PushToken
from waxwing.push.service import Push, SendPushesPayload
from waxwing.users.models import User, UserSession

RECEIPT_DELAY = timedelta(minutes=15)


class CheckReceiptsPayload(JobPayload):
    kind: ClassVar[str] = "check_push_receipts"

    tokens_by_ticket_id: dict[str, str]


async def create_messages(session: AsyncSession, pushes: list[Push]) -> list[PushMessage]:
    """Return one message for each phone of each push's user, in that user's language, unless the category is muted."""
    user_ids = {push.user_id for push in pushes}
    mutes = await session.scalars(select(MutedPushCategory).where(MutedPushCategory.user_id.in_(user_ids)))
    muted_pairs = {(mute.user_id, mute.category) for mute in mutes}

    devices: defaultdict[UUID, list[tuple[str, Language]]] = defaultdict(list)
    statement = select(User.id, PushToken.token, User.language).select_from(PushToken).join(UserSession).join(User)
    for user_id, token, language in await session.execute(statement.where(User.id.in_(user_ids))):
        devices[user_id].append((token, language))

    return [
        PushMessage(token, push.text.render(language, **push.values), push.path)
        for push in pushes
        if (push.user_id, push.category) not in muted_pairs
        for token, language in devices[push.user_id]
    ]


async def send_pushes(context: AppContext, _job_id: UUID, payload: SendPushesPayload) -> None:
    async with context.session_factory() as session:
        messages = await create_messages(session, payload.pushes)
    if not messages:
        return
    outcome = await context.providers.push_service.send_messages(messages)
    async with context.session_factory.begin() as session:
        await session.execute(delete(PushToken).where(PushToken.token.in_(outcome.unregistered_tokens)))
        if outcome.tokens_by_ticket_id:
            receipts = CheckReceiptsPayload(tokens_by_ticket_id=outcome.tokens_by_ticket_id)
            enqueue_job(session, receipts, context.providers.clock.now() + RECEIPT_DELAY)


async def check_receipts(context: AppContext, _job_id: UUID, payload: CheckReceiptsPayload) -> None:
    ticket_ids = await context.providers.push_service.find_unregistered_tickets(list(payload.tokens_by_ticket_id))
    tokens = [payload.tokens_by_ticket_id[ticket_id] for ticket_id in ticket_ids]
    async with context.session_factory.begin() as session:
        await session.execute(delete(PushToken).where(PushToken.token.in_(tokens)))


async def discard_job(context: AppContext, job_id: UUID, _payload: JobPayload) -> None:
    """A push that is hours late is of no use to an operator, and its payload holds nicknames."""
    async with context.session_factory.begin() as session:
        await session.execute(delete(Job).where(Job.id == job_id))


# concurrency=1 lets the adapter's pacing hold this process to the service's rate limit.
SEND_PUSHES_HANDLER = JobHandler(SendPushesPayload, send_pushes, discard_job, concurrency=1)
CHECK_RECEIPTS_HANDLER = JobHandler(CheckReceiptsPayload, check_receipts, discard_job, concurrency=1)
