from typing import Protocol

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings

from waxwing.providers.errors import ProviderError


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None: ...


class SmsGatewaySettings(BaseSettings):
    sms_gateway_url: str
    sms_gateway_token: SecretStr


class HttpSmsSender:
    """Client for the SMS gateway contract in docs/accounts.md."""

    def __init__(self, settings: SmsGatewaySettings, http_client: httpx.AsyncClient) -> None:
        self.settings = settings
        self.http_client = http_client

    async def send_sms(self, phone: str, text: str) -> None:
        try:
            response = await self.http_client.post(
                self.settings.sms_gateway_url,
                json={"to": phone, "text": text},
                headers={"Authorization": f"Bearer {self.settings.sms_gateway_token.get_secret_value()}"},
            )
            response.raise_for_status()
        except httpx.HTTPError as error:
            raise ProviderError(f"SMS gateway request failed with {type(error).__name__}") from error
