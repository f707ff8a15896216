"""The app's one WebSocket. Its first message is the session token, which keeps the token out of URLs and logs."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect

from waxwing.context import AppContext, Context
from waxwing.core.errors import UnauthorizedError
from waxwing.realtime.events import SESSION_REVOKED_TOPIC
from waxwing.realtime.hub import READY_TOPIC, EventHub, LiveEvent
from waxwing.users.sessions import decode_session_id, get_session_user

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub(app.state.context.settings.database_url)
    listener = asyncio.create_task(app.state.event_hub.listen_forever())
    yield
    listener.cancel()


router = APIRouter(lifespan=lifespan)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_connection(websocket, context)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except TimeoutError:
            await websocket.close()


async def serve_connection(websocket: WebSocket, context: AppContext) -> None:
    hub: EventHub = websocket.app.state.event_hub
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        first_message = await websocket.receive()
        if first_message["type"] == "websocket.disconnect":
            return
        await hub.is_listening.wait()
    user_session_id = decode_session_id(first_message.get("text") or "", context.settings)

    with hub.subscribe(await get_session_user_id(context, user_session_id)) as queue:
        queue.put_nowait(LiveEvent(topic=READY_TOPIC))
        # The app sends nothing after its token, so any further message ends the connection.
        tasks = [
            asyncio.create_task(forward_events(queue, websocket, context, user_session_id)),
            asyncio.create_task(websocket.receive()),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            for task in finished_tasks:
                task.result()
        finally:
            for task in tasks:
                task.cancel()


async def get_session_user_id(context: AppContext, user_session_id: UUID) -> UUID:
    async with context.session_factory() as session:
        return (await get_session_user(session, user_session_id)).id


async def forward_events(
    queue: asyncio.Queue[LiveEvent], websocket: WebSocket, context: AppContext, user_session_id: UUID
) -> None:
    while True:
        event = await queue.get()
        # A revocation can be among the events missed before `ready`. The lookup raises if the session is gone.
        if event.topic in (READY_TOPIC, SESSION_REVOKED_TOPIC):
            await get_session_user_id(context, user_session_id)
        if event.topic != SESSION_REVOKED_TOPIC:
            await websocket.send_text(event.model_dump_json())
