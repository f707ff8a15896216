from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """System time plus an offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def advance_by(self, duration: timedelta) -> None:
        self.offset += duration

    def set_time(self, time: datetime) -> None:
        self.offset = time - datetime.now(UTC)
