from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import Select, all_, select

from waxwing.context import AppContext
from waxwing.core.database import create_uuid_array
from waxwing.delivery.service import deliver_letters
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
        failed_ids += await deliver_individually(context, letter_ids)


async def deliver_individually(context: AppContext, letter_ids: Sequence[UUID]) -> list[UUID]:
    """Deliver each letter in a transaction of its own, and return the ids of those that raised an error."""
    failed_ids = []
    for letter_id in letter_ids:
        now = context.providers.clock.now()
        try:
            async with context.session_factory.begin() as session:
                if await session.scalar(select_due_letter_ids(now).where(Letter.id == letter_id)):
                    await deliver_letters(session, [letter_id], now)
        except Exception:
            logger.exception("delivery_failed", letter_id=str(letter_id))
            failed_ids.append(letter_id)
    return failed_ids
