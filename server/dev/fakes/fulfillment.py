"""A fulfilment provider that speaks the contract in docs/fulfillment.md, so that the production adapter runs."""

from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

import httpx
from fastapi import APIRouter, FastAPI, File, Form, Header, HTTPException, Response
from pydantic import SecretStr

from dev.fakes.webhooks import create_webhook_headers
from waxwing.providers.fulfillment import (
    FulfillmentSettings,
    HttpFulfillmentService,
    Shipment,
    ShipmentEvent,
    ShipmentEventType,
)

API_TOKEN = "development-only-fulfillment-token"
WEBHOOK_SECRET = "whsec_ZGV2ZWxvcG1lbnQtb25seS1zaGlwbWVudHM="
CARRIER = "Swallow Post"

ShipmentOutcome = Literal["shipped", "delivered", "failed"]


class ShipmentStatus(Shipment):
    state: Literal["accepted"] | ShipmentOutcome = "accepted"


@dataclass
class ReceivedShipment:
    status: ShipmentStatus
    pdf_content: bytes | None


def create_shipment_event(order_id: UUID, outcome: ShipmentOutcome) -> ShipmentEvent:
    return ShipmentEvent(
        type=ShipmentEventType(f"shipment.{outcome}"),
        order_id=order_id,
        carrier=None if outcome == "failed" else CARRIER,
        tracking_number=None if outcome == "failed" else f"SP{order_id.int % 10**9:09}",
    )


class FakeFulfillmentProvider:
    def __init__(self, public_url: str) -> None:
        self.public_url = public_url
        self.webhook_client: httpx.AsyncClient | None = None
        self.reset()

    def reset(self) -> None:
        self.shipments: dict[UUID, ReceivedShipment] = {}
        # If set, every request for a shipment is answered with this status.
        self.error_status_code: int | None = None

    def create_service(self) -> HttpFulfillmentService:
        """Return the production adapter, connected to this provider without a socket."""
        settings = FulfillmentSettings(
            fulfillment_url=self.public_url,
            fulfillment_token=SecretStr(API_TOKEN),
            fulfillment_webhook_secret=SecretStr(WEBHOOK_SECRET),
        )
        transport = httpx.ASGITransport(create_provider_app(self))
        return HttpFulfillmentService(settings, httpx.AsyncClient(transport=transport))

    def mount_on(self, api: FastAPI) -> None:
        """Serve the /dev/shipments routes from api, and send webhooks to it."""
        api.include_router(create_console_router(self), include_in_schema=False)
        self.webhook_client = httpx.AsyncClient(transport=httpx.ASGITransport(api), base_url=self.public_url)

    async def send_event(self, event: ShipmentEvent) -> httpx.Response:
        if self.webhook_client is None:
            raise RuntimeError("send_event was called before mount_on")
        body = event.model_dump_json()
        headers = create_webhook_headers(WEBHOOK_SECRET, body)
        return await self.webhook_client.post("/webhooks/fulfillment", content=body, headers=headers)

    def get_shipment(self, order_id: UUID) -> ReceivedShipment:
        if order_id not in self.shipments:
            raise HTTPException(404, f"order_id={order_id} has no shipment")
        return self.shipments[order_id]


def create_provider_app(provider: FakeFulfillmentProvider) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.post("/shipments", status_code=204)
    async def create_shipment(
        authorization: Annotated[str, Header()],
        idempotency_key: Annotated[UUID, Header()],
        shipment: Annotated[str, Form()],
        document: Annotated[bytes | None, File()] = None,
    ) -> None:
        if authorization != f"Bearer {API_TOKEN}":
            raise HTTPException(401, "the Bearer token is not API_TOKEN")
        if provider.error_status_code:
            raise HTTPException(provider.error_status_code, "FakeFulfillmentProvider has an error_status_code")
        status = ShipmentStatus.model_validate_json(shipment)
        if (status.kind == "letter") != (document is not None):
            raise HTTPException(422, f"the document part does not match kind={status.kind}")
        provider.shipments.setdefault(idempotency_key, ReceivedShipment(status, document))

    return app


def create_console_router(provider: FakeFulfillmentProvider) -> APIRouter:
    router = APIRouter(prefix="/dev/shipments")

    @router.get("")
    async def list_shipments() -> list[ShipmentStatus]:
        return [shipment.status for shipment in provider.shipments.values()]

    @router.get("/{order_id}/pdf")
    async def get_shipment_pdf(order_id: UUID) -> Response:
        pdf_content = provider.get_shipment(order_id).pdf_content
        if pdf_content is None:
            raise HTTPException(404, f"the shipment of order_id={order_id} has no PDF")
        return Response(pdf_content, media_type="application/pdf")

    @router.post("/{order_id}/{outcome}", status_code=204)
    async def move_shipment(order_id: UUID, outcome: ShipmentOutcome) -> None:
        shipment = provider.get_shipment(order_id)
        (await provider.send_event(create_shipment_event(order_id, outcome))).raise_for_status()
        shipment.status.state = outcome

    return router
