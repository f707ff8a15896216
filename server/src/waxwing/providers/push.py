import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Protocol

import httpx
import structlog
from pydantic import SecretStr
from pydantic_settings import BaseSettings

from waxwing.providers.errors import ProviderError

logger = structlog.get_logger()

MAX_MESSAGES_PER_REQUEST = 100
MAX_MESSAGES_PER_SECOND = 600
MIXED_PROJECTS_CODE = "PUSH_TOO_MANY_EXPERIENCE_IDS"


@dataclass(frozen=True)
class PushMessage:
    token: str
    body: str
    path: str


@dataclass(frozen=True)
class PushOutcome:
    # Tokens of messages that the service accepted, by the id under which it will publish their receipts.
    tokens_by_ticket_id: dict[str, str]
    unregistered_tokens: list[str]


class PushService(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> PushOutcome: ...

    async def find_unregistered_tickets(self, ticket_ids: Sequence[str]) -> list[str]:
        """Return those of ticket_ids whose receipt says that the app is no longer installed."""


class ExpoPushSettings(BaseSettings):
    expo_push_url: str = "https://exp.host/--/api/v2/push"
    expo_access_token: SecretStr | None = None


def is_unregistered(ticket_or_receipt: dict[str, Any]) -> bool:
    error_name = (ticket_or_receipt.get("details") or {}).get("error")
    if ticket_or_receipt["status"] == "error" and error_name != "DeviceNotRegistered":
        logger.error("push_rejected", error_name=error_name)
    return bool(error_name == "DeviceNotRegistered")


def list_tokens_by_project(result: dict[str, Any]) -> list[list[str]]:
    """Return the tokens of each Expo project if the request was refused because it mixed projects."""
    errors = result.get("errors") or []
    return [tokens for error in errors if error["code"] == MIXED_PROJECTS_CODE for tokens in error["details"].values()]


class ExpoPushService:
    def __init__(self, settings: ExpoPushSettings, http_client: httpx.AsyncClient) -> None:
        self.settings = settings
        self.http_client = http_client

    async def send_messages(self, messages: Sequence[PushMessage]) -> PushOutcome:
        outcome = PushOutcome({}, [])
        for start in range(0, len(messages), MAX_MESSAGES_PER_REQUEST):
            await self.send_batch(messages[start : start + MAX_MESSAGES_PER_REQUEST], outcome)
        return outcome

    async def send_batch(self, batch: Sequence[PushMessage], outcome: PushOutcome) -> None:
        body = [
            {"to": message.token, "body": message.body, "data": {"path": message.path}}
            | {"title": "Waxwing", "sound": "default", "priority": "high", "channelId": "default"}
            for message in batch
        ]
        result, _ = await asyncio.gather(
            self.post_json("send", body), asyncio.sleep(len(batch) / MAX_MESSAGES_PER_SECOND)
        )
        for project_tokens in list_tokens_by_project(result):
            await self.send_batch([message for message in batch if message.token in project_tokens], outcome)
        for message, ticket in zip(batch, result.get("data") or [], strict=False):
            if ticket["status"] == "ok":
                outcome.tokens_by_ticket_id[ticket["id"]] = message.token
            elif is_unregistered(ticket):
                outcome.unregistered_tokens.append(message.token)

    async def find_unregistered_tickets(self, ticket_ids: Sequence[str]) -> list[str]:
        receipts = (await self.post_json("getReceipts", {"ids": list(ticket_ids)})).get("data") or {}
        return [ticket_id for ticket_id, receipt in receipts.items() if is_unregistered(receipt)]

    async def post_json(self, endpoint: str, body: object) -> dict[str, Any]:
        """Return the response body. It has no `data` after a refusal that a retry would not change."""
        access_token = self.settings.expo_access_token
        headers = {"Authorization": f"Bearer {access_token.get_secret_value()}"} if access_token else {}
        try:
            response = await self.http_client.post(
                f"{self.settings.expo_push_url}/{endpoint}", json=body, headers=headers
            )
        except httpx.TransportError as error:
            raise ProviderError(f"Expo push endpoint={endpoint} failed with {type(error).__name__}") from error
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
            raise ProviderError(f"Expo push endpoint={endpoint} returned status_code={response.status_code}")
        if response.is_error:
            logger.error("push_request_refused", endpoint=endpoint, status_code=response.status_code)
            if "json" not in response.headers.get("Content-Type", ""):
                return {}
        return dict(response.json())
