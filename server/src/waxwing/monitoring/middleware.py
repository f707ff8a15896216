import time
from uuid import uuid4

import structlog
from prometheus_client import Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()

REQUEST_SECONDS = Histogram("waxwing_request_seconds", "Time to answer a request", ["route", "status_code"])


class RequestMonitor:
    """Gives each request an id, and logs and times it under its route's name.

    The path and query are never recorded, since they can hold a link token or search text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message.get("headers", []), (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            seconds = time.perf_counter() - started_at
            route_name = getattr(scope.get("route"), "name", "unmatched")
            REQUEST_SECONDS.labels(route_name, status_code).observe(seconds)
            logger.info("request", route=route_name, status_code=status_code, duration_ms=round(seconds * 1000, 1))
