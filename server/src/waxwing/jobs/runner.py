"""Runs jobs at least once. A handler must be idempotent; the job id serves as its idempotency key."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Generic, TypeVar
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from waxwing.context import AppContext
from waxwing.jobs.models import Job
from waxwing.jobs.service import JobPayload

logger = structlog.get_logger()

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)

PayloadT = TypeVar("PayloadT", bound=JobPayload)


@dataclass(frozen=True)
class JobHandler(Generic[PayloadT]):
    payload_class: type[PayloadT]
    handle_job: Callable[[AppContext, UUID, PayloadT], Awaitable[None]]
    # Called once the last attempt has failed, to compensate (for example, with a refund).
    handle_exhaustion: Callable[[AppContext, UUID, PayloadT], Awaitable[None]] | None = None
    max_attempts: int = 12
    concurrency: int = 4
    lease_duration: timedelta = timedelta(minutes=2)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    delay: timedelta = FIRST_RETRY_DELAY * 2 ** min(attempt_count - 1, 20)
    return min(delay, MAX_RETRY_DELAY)


async def run_due_jobs(handler: JobHandler[PayloadT], context: AppContext) -> None:
    while jobs := await lease_jobs(handler, context):
        await asyncio.gather(*(run_job(handler, context, job) for job in jobs))


async def lease_jobs(handler: JobHandler[PayloadT], context: AppContext) -> Sequence[Job]:
    now = context.providers.clock.now()
    due_jobs = (
        select(Job.id)
        .where(Job.kind == handler.payload_class.kind, Job.run_at <= now, Job.exhausted_at.is_(None))
        .order_by(Job.run_at)
        .limit(handler.concurrency)
        .with_for_update(skip_locked=True)
        .cte()
    )
    async with context.session_factory.begin() as session:
        jobs = await session.scalars(
            update(Job)
            .where(Job.id == due_jobs.c.id)
            .values(run_at=now + handler.lease_duration, attempt_count=Job.attempt_count + 1)
            .returning(Job)
        )
        return jobs.all()


async def run_job(handler: JobHandler[PayloadT], context: AppContext, job: Job) -> None:
    payload = handler.payload_class.model_validate(job.payload)
    try:
        await handler.handle_job(context, job.id, payload)
    except Exception as error:
        logger.exception("job_failed", job_id=str(job.id), kind=job.kind, attempt_count=job.attempt_count)
        is_exhausted = job.attempt_count >= handler.max_attempts
        if is_exhausted and handler.handle_exhaustion:
            await handler.handle_exhaustion(context, job.id, payload)
        await record_failure(context, job, error, is_exhausted=is_exhausted)
    else:
        async with context.session_factory.begin() as session:
            await session.execute(delete(Job).where(Job.id == job.id))


async def record_failure(context: AppContext, job: Job, error: Exception, *, is_exhausted: bool) -> None:
    now = context.providers.clock.now()
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Job)
            .where(Job.id == job.id)
            .values(
                run_at=now + calculate_retry_delay(job.attempt_count),
                last_error=type(error).__name__,
                exhausted_at=now if is_exhausted else None,
            )
        )
