"""A payment service that speaks the contract in docs/payment-gateway.md, so that the production adapter runs."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from pathlib import Path
from typing import Annotated
from uuid import UUID

import httpx
from babel.numbers import get_currency_symbol
from fastapi import APIRouter, Depends, FastAPI, Form, HTTPException
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from jinja2 import Template
from pydantic import HttpUrl, SecretStr

from dev.fakes.webhooks import create_webhook_headers
from waxwing.core.clock import Clock
from waxwing.providers.payments import (
    CheckoutRequest,
    CheckoutResponse,
    GatewayRequest,
    HttpPaymentGateway,
    PaymentEvent,
    PaymentGatewaySettings,
    PayoutRequest,
    TransferResponse,
    TransferStatus,
)

MOUNT_PATH = "/dev/payments"
API_TOKEN = "development-only-payment-token"
WEBHOOK_SECRET = "whsec_ZGV2ZWxvcG1lbnQtb25seS1wYXltZW50cw=="
# A payout to an account number with this ending fails.
FAILING_ACCOUNT_SUFFIX = "0000"
CHECKOUT_TEMPLATE = Template(Path(__file__).with_name("checkout.html").read_text("utf-8"), autoescape=True)


class CheckoutOutcome(StrEnum):
    PAID = "succeeded"
    DECLINED = "failed"


@dataclass
class CheckoutSession:
    request: CheckoutRequest
    expires_at: datetime
    outcome: CheckoutOutcome | None = None


class FakePaymentService:
    def __init__(self, public_url: str, clock: Clock) -> None:
        self.public_url = public_url
        self.clock = clock
        self.app = create_service_app(self)
        self.webhook_client: httpx.AsyncClient | None = None
        self.reset()

    def reset(self) -> None:
        self.checkouts: dict[UUID, CheckoutSession] = {}
        self.refunds: dict[UUID, GatewayRequest] = {}
        self.payouts: dict[UUID, PayoutRequest] = {}
        self.transfer_status = TransferStatus.SUCCEEDED
        self.is_available = True

    def create_gateway(self) -> HttpPaymentGateway:
        """Return the production adapter, connected to this service without a socket."""
        settings = PaymentGatewaySettings(
            payment_gateway_url=self.public_url,
            payment_gateway_token=SecretStr(API_TOKEN),
            payment_webhook_secret=SecretStr(WEBHOOK_SECRET),
        )
        return HttpPaymentGateway(settings, httpx.AsyncClient(transport=httpx.ASGITransport(self.app)))

    def mount_on(self, api: FastAPI) -> None:
        """Serve the checkout page from api, and send webhooks to it."""
        api.mount(MOUNT_PATH, self.app)
        self.webhook_client = httpx.AsyncClient(transport=httpx.ASGITransport(api), base_url=self.public_url)

    async def send_event(self, event: PaymentEvent) -> httpx.Response:
        if self.webhook_client is None:
            raise RuntimeError("send_event was called before mount_on")
        body = event.model_dump_json()
        headers = create_webhook_headers(WEBHOOK_SECRET, body)
        return await self.webhook_client.post("/webhooks/payments", content=body, headers=headers)

    def get_checkout(self, reference: UUID) -> CheckoutSession:
        if reference not in self.checkouts:
            raise HTTPException(404, f"reference={reference} has no checkout")
        return self.checkouts[reference]

    def is_open(self, checkout: CheckoutSession) -> bool:
        return checkout.outcome is None and self.clock.now() < checkout.expires_at


def create_service_app(service: FakePaymentService) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.include_router(create_api_router(service))
    app.include_router(create_page_router(service))
    return app


def create_api_router(service: FakePaymentService) -> APIRouter:
    async def check_access(credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]) -> None:
        if credentials.credentials != API_TOKEN:
            raise HTTPException(401, "the Bearer token is not API_TOKEN")
        if not service.is_available:
            raise HTTPException(503, "FakePaymentService has is_available=False")

    router = APIRouter(dependencies=[Depends(check_access)])

    @router.post("/checkouts")
    async def create_checkout(request: CheckoutRequest) -> CheckoutResponse:
        expires_at = service.clock.now() + timedelta(seconds=request.expires_in_seconds)
        service.checkouts.setdefault(request.reference, CheckoutSession(request, expires_at))
        return CheckoutResponse(checkout_url=HttpUrl(f"{service.public_url}{MOUNT_PATH}/pages/{request.reference}"))

    @router.post("/refunds")
    async def create_refund(request: GatewayRequest) -> TransferResponse:
        service.refunds.setdefault(request.reference, request)
        return TransferResponse(status=service.transfer_status)

    @router.post("/payouts")
    async def create_payout(request: PayoutRequest) -> TransferResponse:
        service.payouts.setdefault(request.reference, request)
        is_failing = request.account_number.endswith(FAILING_ACCOUNT_SUFFIX)
        return TransferResponse(status=TransferStatus.FAILED if is_failing else service.transfer_status)

    return router


def create_page_router(service: FakePaymentService) -> APIRouter:
    router = APIRouter(prefix="/pages")

    @router.get("/{reference}")
    async def show_checkout(reference: UUID) -> HTMLResponse:
        checkout = service.get_checkout(reference)
        request = checkout.request
        return HTMLResponse(
            CHECKOUT_TEMPLATE.render(
                request=request,
                total=f"{get_currency_symbol(request.currency, 'zh')}{request.amount_cents / 100:,.2f}",
                state="open" if service.is_open(checkout) else checkout.outcome or "expired",
            )
        )

    @router.post("/{reference}")
    async def complete_checkout(reference: UUID, outcome: Annotated[CheckoutOutcome, Form()]) -> RedirectResponse:
        checkout = service.get_checkout(reference)
        if service.is_open(checkout):
            event = PaymentEvent(
                type=f"payment.{outcome}",
                reference=reference,
                amount_cents=checkout.request.amount_cents,
                currency=checkout.request.currency,
            )
            (await service.send_event(event)).raise_for_status()
            checkout.outcome = outcome
        return RedirectResponse(str(reference), status_code=303)

    return router
