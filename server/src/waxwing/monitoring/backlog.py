from prometheus_client import Gauge
from sqlalchemy import func, select

from waxwing.context import AppContext
from waxwing.jobs.models import Job
from waxwing.letters.models import Letter, LetterState

DELIVERY_LAG = Gauge("waxwing_delivery_lag_seconds", "How long the oldest due, undelivered letter has waited")
JOB_COUNT = Gauge("waxwing_jobs", "Jobs that are due or exhausted", ["kind", "state"])


async def measure_backlog(context: AppContext) -> None:
    now = context.providers.clock.now()
    is_exhausted = Job.exhausted_at.is_not(None)
    async with context.session_factory() as session:
        oldest_send_at = await session.scalar(select(func.min(Letter.send_at)).filter_by(state=LetterState.SCHEDULED))
        job_counts = await session.execute(
            select(Job.kind, is_exhausted, func.count())
            .where(is_exhausted | (Job.run_at <= now))
            .group_by(Job.kind, is_exhausted)
        )

    DELIVERY_LAG.set(max(0, (now - oldest_send_at).total_seconds()) if oldest_send_at else 0)
    JOB_COUNT.clear()
    for kind, has_exhausted, job_count in job_counts:
        JOB_COUNT.labels(kind, "exhausted" if has_exhausted else "due").set(job_count)
