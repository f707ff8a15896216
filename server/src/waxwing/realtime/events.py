"""Live updates. An event names a topic and carries no content: the app refetches the queries with that OpenAPI tag."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "waxwing_events"
# A NOTIFY payload holds 8,000 bytes, and each id takes 39.
MAX_USER_IDS_PER_NOTIFICATION = 180
SESSION_REVOKED_TOPIC = "sessionRevoked"


class Notification(BaseModel):
    user_ids: list[UUID]
    topic: str
    resource_id: UUID | None


async def publish_event(
    session: AsyncSession, user_ids: Iterable[UUID], topic: str, resource_id: UUID | None = None
) -> None:
    """Send an event to the connected apps of user_ids when session commits."""
    unique_ids = list(set(user_ids))
    batches = [
        unique_ids[start : start + MAX_USER_IDS_PER_NOTIFICATION]
        for start in range(0, len(unique_ids), MAX_USER_IDS_PER_NOTIFICATION)
    ]
    payloads = [Notification(user_ids=ids, topic=topic, resource_id=resource_id).model_dump_json() for ids in batches]
    if payloads:
        await session.execute(select(func.pg_notify(CHANNEL, func.unnest(literal(payloads, ARRAY(Text))))))
