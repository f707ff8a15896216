import asyncio
from datetime import timedelta
from typing import ClassVar

import pytest
from sqlalchemy import select

from waxwing.jobs.models import Job
from waxwing.jobs.runner import JobHandler, lease_jobs, run_due_jobs
from waxwing.jobs.service import JobPayload, enqueue_jobs


class NumberPayload(JobPayload):
    kind: ClassVar[str] = "record_number"

    number: int


class RecordingHandler:
    def __init__(self, context):
        self.context = context
        self.numbers = []
        self.is_failing = False
        self.job_handler = JobHandler(NumberPayload, self.record_number, max_attempts=2)

    async def record_number(self, _context, _job_id, payload):
        self.numbers.append(payload.number)
        if self.is_failing:
            raise RuntimeError("is_failing=True")

    async def enqueue_numbers(self, count):
        async with self.context.session_factory.begin() as session:
            payloads = [NumberPayload(number=number) for number in range(count)]
            await enqueue_jobs(session, payloads, self.context.providers.clock.now())

    async def run_jobs(self):
        await run_due_jobs(self.job_handler, self.context)

    async def list_jobs(self):
        async with self.context.session_factory() as session:
            return (await session.scalars(select(Job))).all()


@pytest.fixture
def handler(environment):
    return RecordingHandler(environment.context)


async def test_successful_job_is_deleted(handler):
    await handler.enqueue_numbers(1)

    await handler.run_jobs()

    assert await handler.list_jobs() == []


async def test_concurrent_workers_run_each_job_once(handler):
    await handler.enqueue_numbers(40)

    await asyncio.gather(*(handler.run_jobs() for _ in range(4)))

    assert sorted(handler.numbers) == list(range(40))


async def test_failed_job_waits_for_its_backoff(handler, clock):
    handler.is_failing = True
    await handler.enqueue_numbers(1)

    await handler.run_jobs()
    attempts_before_backoff = len(handler.numbers)
    clock.advance_by(timedelta(seconds=10))
    await handler.run_jobs()

    assert (attempts_before_backoff, len(handler.numbers)) == (1, 2)


async def test_exhausted_job_is_kept_and_not_run_again(handler, clock):
    handler.is_failing = True
    await handler.enqueue_numbers(1)

    for _ in range(3):
        await handler.run_jobs()
        clock.advance_by(timedelta(days=1))

    [job] = await handler.list_jobs()
    assert (job.attempt_count, job.last_error, job.exhausted_at is not None) == (2, "RuntimeError", True)


async def test_job_of_a_dead_worker_runs_after_its_lease(handler, clock):
    await handler.enqueue_numbers(1)
    await lease_jobs(handler.job_handler, handler.context)

    clock.advance_by(handler.job_handler.lease_duration)
    await handler.run_jobs()

    assert handler.numbers == [0]
