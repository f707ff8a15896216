from datetime import UTC, datetime

import typer
from sqlalchemy import select, update

from waxwing.cli.runtime import run_transaction
from waxwing.jobs.models import Job

commands = typer.Typer(name="jobs", help="Inspect and retry jobs that used all their attempts.", no_args_is_help=True)


@commands.command("list")
def list_exhausted_jobs() -> None:
    """Print the exhausted jobs, oldest first."""
    statement = select(Job).where(Job.exhausted_at.is_not(None)).order_by(Job.exhausted_at)
    for job in run_transaction(lambda session: session.scalars(statement)):
        typer.echo(f"{job.id}\t{job.kind}\t{job.exhausted_at:%Y-%m-%d %H:%M}\t{job.last_error}")


@commands.command("retry")
def retry_exhausted_jobs(kind: str) -> None:
    """Give every exhausted job of KIND a new set of attempts."""
    statement = (
        update(Job)
        .where(Job.kind == kind, Job.exhausted_at.is_not(None))
        .values(exhausted_at=None, attempt_count=0, run_at=datetime.now(UTC))
        .returning(Job.id)
    )
    job_ids = run_transaction(lambda session: session.scalars(statement)).all()
    typer.echo(f"Queued {len(job_ids)} jobs")
