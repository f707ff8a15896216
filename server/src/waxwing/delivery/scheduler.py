from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import Select, all_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.database import create_uuid_array
from waxwing.delivery.service import deliver_letters
from waxwing.jobs.tasks import process_rows_individually
from waxwing.letters.models import Letter, LetterState

logger = structlog.get_logger()

BATCH_SIZE = 2000


def select_due_letter_ids(now: datetime) -> Select[UUID]:
    return (
        select(Letter.id)
        .where(Letter.state == LetterState.SCHEDULED, Letter.send_at <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )


async def deliver_due_letters(context: AppContext) -> None:
    """Deliver every due letter, however late. A letter that raises an error waits for the next run."""
    failed_ids: list[UUID] = []
    while True:
        now = context.providers.clock.now()
        statement = select_due_letter_ids(now).where(Letter.id != all_(create_uuid_array(failed_ids)))
        async with context.session_factory() as session:
            letter_ids = (await session.scalars(statement.order_by(Letter.send_at).limit(BATCH_SIZE))).all()
            if not letter_ids:
                return
            try:
                await deliver_letters(session, letter_ids, now)
                await session.commit()
                continue
            except Exception:
                logger.exception("delivery_batch_failed", letter_count=len(letter_ids))
        failed_ids += await process_rows_individually(context, letter_ids, deliver_if_due)


async def deliver_if_due(session: AsyncSession, letter_id: UUID, now: datetime) -> None:
    if await session.scalar(select_due_letter_ids(now).where(Letter.id == letter_id)):
        await deliver_letters(session, [letter_id], now)
