from enum import StrEnum
from typing import Protocol, TypeVar
from uuid import UUID

import httpx
from pydantic import HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings

from waxwing.core.schemas import ApiModel
from waxwing.core.text import Language
from waxwing.providers.errors import ProviderError
from waxwing.providers.webhooks import WebhookSecret

ResponseT = TypeVar("ResponseT", bound=ApiModel)


class GatewayRequest(ApiModel):
    # The id of the order or withdrawal. The gateway acts once for each path and reference.
    reference: UUID
    amount_cents: int
    currency: str


class CheckoutRequest(GatewayRequest):
    description: str
    language: Language
    expires_in_seconds: int
    return_url: str


class PayoutRequest(GatewayRequest):
    account_name: str
    account_number: str


class CheckoutResponse(ApiModel):
    checkout_url: HttpUrl


class TransferStatus(StrEnum):
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # A webhook reports the outcome later.
    PROCESSING = "processing"


class TransferResponse(ApiModel):
    status: TransferStatus


class PaymentEvent(GatewayRequest):
    """The body of a webhook. `type` is open, so that a gateway can add types that this server ignores."""

    type: str


class PaymentGateway(Protocol):
    @property
    def webhook_secret(self) -> SecretStr: ...

    async def create_checkout(self, request: CheckoutRequest) -> str:
        """Return the URL of the page where the user pays."""

    async def create_refund(self, request: GatewayRequest) -> TransferStatus: ...

    async def create_payout(self, request: PayoutRequest) -> TransferStatus: ...


class PaymentGatewaySettings(BaseSettings):
    payment_gateway_url: str
    payment_gateway_token: SecretStr
    payment_webhook_secret: WebhookSecret


class HttpPaymentGateway:
    """Client for the contract in docs/payment-gateway.md."""

    def __init__(self, settings: PaymentGatewaySettings, http_client: httpx.AsyncClient) -> None:
        self.settings = settings
        self.http_client = http_client
        self.webhook_secret = settings.payment_webhook_secret

    async def create_checkout(self, request: CheckoutRequest) -> str:
        return str((await self.post_request("checkouts", request, CheckoutResponse)).checkout_url)

    async def create_refund(self, request: GatewayRequest) -> TransferStatus:
        return (await self.post_request("refunds", request, TransferResponse)).status

    async def create_payout(self, request: PayoutRequest) -> TransferStatus:
        return (await self.post_request("payouts", request, TransferResponse)).status

    async def post_request(self, path: str, request: GatewayRequest, response_class: type[ResponseT]) -> ResponseT:
        try:
            response = await self.http_client.post(
                f"{self.settings.payment_gateway_url.rstrip('/')}/{path}",
                json=request.model_dump(mode="json"),
                headers={
                    "Authorization": f"Bearer {self.settings.payment_gateway_token.get_secret_value()}",
                    "Idempotency-Key": f"{path}-{request.reference}",
                },
            )
            return response_class.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise ProviderError(f"payment gateway path={path} failed with {type(error).__name__}") from error
