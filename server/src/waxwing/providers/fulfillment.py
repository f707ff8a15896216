"""The service that packs gifts and prints letters. docs/fulfillment.md is its contract."""

from enum import StrEnum
from typing import Annotated, Any, Literal, Protocol
from uuid import UUID

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings

from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.providers.errors import ProviderError
from waxwing.providers.webhooks import WebhookSecret

MAX_TRACKING_CHARACTERS = 100
UPLOAD_TIMEOUT_SECONDS = 60

TrackingText = Annotated[str, create_text_validator(MAX_TRACKING_CHARACTERS, is_required=False)]


class Shipment(ApiModel):
    order_id: UUID
    kind: Literal["gift", "letter"]
    # Null for a letter.
    sku: str | None
    address: dict[str, Any]


class ShipmentEventType(StrEnum):
    SHIPPED = "shipment.shipped"
    DELIVERED = "shipment.delivered"
    FAILED = "shipment.failed"


class ShipmentEvent(ApiModel):
    type: ShipmentEventType
    order_id: UUID
    carrier: TrackingText | None = None
    tracking_number: TrackingText | None = None


class ShipmentRejectedError(Exception):
    """The provider will never accept the shipment, so a retry is pointless."""


class FulfillmentService(Protocol):
    webhook_secret: SecretStr

    async def create_shipment(self, shipment: Shipment, pdf_content: bytes | None) -> None:
        """Hand shipment over. Repeating the call for one order_id creates no second shipment."""


class FulfillmentSettings(BaseSettings):
    fulfillment_url: str
    fulfillment_token: SecretStr
    fulfillment_webhook_secret: WebhookSecret


class HttpFulfillmentService:
    def __init__(self, settings: FulfillmentSettings, http_client: httpx.AsyncClient) -> None:
        self.settings = settings
        self.http_client = http_client
        self.webhook_secret = settings.fulfillment_webhook_secret

    async def create_shipment(self, shipment: Shipment, pdf_content: bytes | None) -> None:
        parts: dict[str, tuple[str | None, bytes, str]] = {
            "shipment": (None, shipment.model_dump_json().encode(), "application/json")
        }
        if pdf_content is not None:
            parts["document"] = ("letter.pdf", pdf_content, "application/pdf")
        try:
            response = await self.http_client.post(
                f"{self.settings.fulfillment_url.rstrip('/')}/shipments",
                files=parts,
                headers={
                    "Authorization": f"Bearer {self.settings.fulfillment_token.get_secret_value()}",
                    "Idempotency-Key": str(shipment.order_id),
                },
                timeout=UPLOAD_TIMEOUT_SECONDS,
            )
            if response.status_code == httpx.codes.UNPROCESSABLE_ENTITY:
                raise ShipmentRejectedError(f"fulfilment provider rejected order_id={shipment.order_id}")
            response.raise_for_status()
        except httpx.HTTPError as error:
            raise ProviderError(f"fulfilment request failed with {type(error).__name__}") from error
