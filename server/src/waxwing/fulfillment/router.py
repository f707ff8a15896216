from fastapi import APIRouter, Request

from waxwing.context import Context, DatabaseSession, Now
from waxwing.fulfillment import recent_addresses
from waxwing.fulfillment.tracking import apply_shipment_event
from waxwing.gifts.addresses import PostalAddress
from waxwing.orders.service import ORDERS_TOPIC
from waxwing.providers.fulfillment import ShipmentEvent
from waxwing.providers.webhooks import verify_webhook
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=[ORDERS_TOPIC])


@router.get("/recent-addresses")
async def list_recent_addresses(user: CurrentUser, session: DatabaseSession) -> list[PostalAddress]:
    return await recent_addresses.list_recent_addresses(session, user.id)


@router.post("/webhooks/fulfillment", status_code=204, include_in_schema=False)
async def receive_shipment_event(request: Request, session: DatabaseSession, context: Context, now: Now) -> None:
    secret = context.providers.fulfillment_service.webhook_secret
    event = verify_webhook(secret, await request.body(), request.headers, ShipmentEvent)
    await apply_shipment_event(session, event, now)
