from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waxwing.core.error_handlers import create_error_response
from waxwing.core.errors import BodyTooLargeError


def is_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == BodyTooLargeError.status_code
        and Headers(raw=message["headers"]).get("content-type") != "application/json"
    )


class BodyLimitErrorMiddleware:
    """Gives the API's error schema to the plain-text 413 of `max_body_size`, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_refusal(message):
                is_replaced = True
                response = create_error_response(BodyTooLargeError("Content-Length exceeds the route's max_body_size"))
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
