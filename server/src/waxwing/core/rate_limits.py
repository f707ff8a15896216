"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from fastapi import Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base
from waxwing.core.errors import RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


class RateLimiter:
    """Counts on an autocommit engine of its own, so a count survives the rollback of its request."""

    def __init__(self, engine: AsyncEngine) -> None:
        self.engine = engine

    async def enforce_limit(self, limit: RateLimit, subject: object) -> None:
        """Count one request by subject (a user id, contact or IP address); raise RateLimitedError beyond limit."""
        now = datetime.now(UTC)
        is_expired = RateLimitCounter.resets_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(
                key_hash=hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest(),
                request_count=1,
                resets_at=now + limit.window,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                    "resets_at": case((is_expired, now + limit.window), else_=RateLimitCounter.resets_at),
                },
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
        )
        async with self.engine.connect() as connection:
            request_count, resets_at = (await connection.execute(statement)).one()
        if request_count > limit.max_requests:
            raise RateLimitedError(
                f"rate limit name={limit.name} exceeds max_requests={limit.max_requests}",
                seconds=math.ceil((resets_at - now).total_seconds()),
            )

    async def delete_expired_counters(self) -> None:
        async with self.engine.connect() as connection:
            await connection.execute(delete(RateLimitCounter).where(RateLimitCounter.resets_at <= datetime.now(UTC)))


def get_client_ip(request: Request) -> str | None:
    return request.client.host if request.client else None
