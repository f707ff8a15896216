from collections.abc import Sequence
from datetime import datetime
from typing import ClassVar

from pydantic import BaseModel
from sqlalchemy import bindparam, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.jobs.models import Job


class JobPayload(BaseModel):
    """The arguments of a job. Each subclass sets a unique `kind`."""

    kind: ClassVar[str]


def enqueue_job(session: AsyncSession, payload: JobPayload, run_at: datetime) -> None:
    session.add(Job(kind=payload.kind, payload=payload.model_dump(mode="json"), run_at=run_at))


async def enqueue_jobs(session: AsyncSession, payloads: Sequence[JobPayload], run_at: datetime) -> None:
    """Insert one job for each of payloads, which share a kind, in one statement."""
    if not payloads:
        return
    documents = bindparam("payloads", [payload.model_dump(mode="json") for payload in payloads], JSONB)
    rows = select(
        func.gen_random_uuid(), literal(payloads[0].kind), func.jsonb_array_elements(documents), literal(run_at)
    )
    await session.execute(insert(Job).from_select(["id", "kind", "payload", "run_at"], rows))
