from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.jobs.runner import JobHandler, PayloadT, run_due_jobs

logger = structlog.get_logger()

POLL_INTERVAL = timedelta(seconds=1)


@dataclass(frozen=True)
class PeriodicTask:
    """Work that every worker process runs at an interval. It claims its rows with FOR UPDATE SKIP LOCKED."""

    name: str
    run_task: Callable[[AppContext], Awaitable[None]]
    interval: timedelta = POLL_INTERVAL


def create_job_task(handler: JobHandler[PayloadT]) -> PeriodicTask:
    """Return the task that drains the jobs of one kind, so that a slow service delays no other kind."""
    return PeriodicTask(handler.payload_class.kind, partial(run_due_jobs, handler))


async def process_rows_individually(
    context: AppContext, row_ids: Iterable[UUID], process_row: Callable[[AsyncSession, UUID, datetime], Awaitable[None]]
) -> list[UUID]:
    """Process each row in its own transaction, so that an error delays no other. Return the ids that raised one."""
    failed_ids = []
    for row_id in row_ids:
        try:
            async with context.session_factory.begin() as session:
                await process_row(session, row_id, context.providers.clock.now())
        except Exception:
            logger.exception("row_processing_failed", operation=process_row.__name__, row_id=str(row_id))
            failed_ids.append(row_id)
    return failed_ids
