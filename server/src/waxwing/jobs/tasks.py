from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from waxwing.context import AppContext
from waxwing.jobs.runner import JobHandler, PayloadT, run_due_jobs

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
