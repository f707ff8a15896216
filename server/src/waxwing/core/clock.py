from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    """Time source for business rules. Tokens, signatures and rate limits use system time instead."""

    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)
