from datetime import datetime
from uuid import UUID

from waxwing.core.schemas import ApiModel
from waxwing.gifts.addresses import PostalAddress
from waxwing.gifts.schemas import GiftSummary
from waxwing.orders.models import FailureReason, OrderKind, OrderState, RefundDestination, RefundReason


class OrderDetail(ApiModel):
    """An order as its buyer sees it. The id of an envelope order is also the id of its red envelope."""

    id: UUID
    kind: OrderKind
    state: OrderState
    amount_cents: int
    letter_id: UUID | None
    gift: GiftSummary | None
    address: PostalAddress | None
    carrier: str | None
    tracking_number: str | None
    failure_reason: FailureReason | None
    refund_reason: RefundReason | None
    refund_destination: RefundDestination | None
    created_at: datetime
    expires_at: datetime
    paid_at: datetime | None
    fulfillment_started_at: datetime | None
    shipped_at: datetime | None
    delivered_at: datetime | None
    failed_at: datetime | None
    refunded_at: datetime | None
