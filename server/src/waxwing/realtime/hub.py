import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog

from waxwing.core.schemas import ApiModel
from waxwing.realtime.events import CHANNEL, Notification

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_EVENTS = 1000
READY_TOPIC = "ready"


class LiveEvent(ApiModel):
    topic: str
    resource_id: UUID | None = None


class EventHub:
    """Fans the notifications of one LISTEN connection out to the WebSockets of this process.

    A `ready` event means that events may have been missed before it, so the app refetches everything.
    """

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.queues_by_user_id: defaultdict[UUID, set[asyncio.Queue[LiveEvent]]] = defaultdict(set)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[LiveEvent]]:
        queue: asyncio.Queue[LiveEvent] = asyncio.Queue()
        self.queues_by_user_id[user_id].add(queue)
        try:
            yield queue
        finally:
            self.queues_by_user_id[user_id].remove(queue)
            if not self.queues_by_user_id[user_id]:
                del self.queues_by_user_id[user_id]

    def dispatch_event(self, user_ids: list[UUID], event: LiveEvent) -> None:
        for user_id in user_ids:
            for queue in self.queues_by_user_id.get(user_id, ()):
                if queue.qsize() < MAX_QUEUED_EVENTS:
                    queue.put_nowait(event)
                elif queue.qsize() == MAX_QUEUED_EVENTS:
                    queue.put_nowait(LiveEvent(topic=READY_TOPIC))

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.relay_notifications()
            except psycopg.OperationalError:
                self.is_listening.clear()
                logger.warning("event_listener_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(self.database_url, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            self.dispatch_event(list(self.queues_by_user_id), LiveEvent(topic=READY_TOPIC))
            async for message in connection.notifies():
                notification = Notification.model_validate_json(message.payload)
                self.dispatch_event(notification.user_ids, LiveEvent.model_validate(notification))
