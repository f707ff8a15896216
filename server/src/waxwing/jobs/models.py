from datetime import datetime
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Entity


class Job(Entity):
    """A call to an outside service, written in the transaction that made it necessary."""

    __tablename__ = "jobs"
    __table_args__ = (Index(None, "kind", "run_at", postgresql_where=text("exhausted_at IS NULL")),)

    kind: Mapped[str]
    payload: Mapped[dict[str, Any]]
    # While a worker runs the job, run_at is the end of its lease.
    run_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    exhausted_at: Mapped[datetime | None]
