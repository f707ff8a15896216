from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Entity
from waxwing.core.limits import ORDER_TIMEOUT_MINUTES

ORDER_TIMEOUT = timedelta(minutes=ORDER_TIMEOUT_MINUTES)


class OrderKind(StrEnum):
    GIFT = "gift"
    PHYSICAL = "physical"
    ENVELOPE = "envelope"


class OrderState(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    FAILED = "failed"
    REFUNDED = "refunded"


PAID_STATES = (OrderState.PAID, OrderState.SHIPPED, OrderState.DELIVERED)


class FailureReason(StrEnum):
    DECLINED = "declined"
    TIMED_OUT = "timedOut"
    CANCELLED = "cancelled"


class RefundReason(StrEnum):
    REMOVED = "removed"
    LATE_PAYMENT = "latePayment"
    FULFILLMENT_FAILED = "fulfillmentFailed"


class RefundDestination(StrEnum):
    CARD = "card"
    WALLET = "wallet"


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount"),
        CheckConstraint("(state IN ('pending', 'failed')) = (paid_at IS NULL)", name="payment_time"),
        CheckConstraint("(state = 'refunded') = (refunded_at IS NOT NULL)", name="refund_time"),
        CheckConstraint("(kind = 'gift') = (gift_id IS NOT NULL)", name="gift"),
        UniqueConstraint("letter_id", "kind"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_orders_pending", "created_at", postgresql_where=text("state = 'pending'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[OrderKind]
    state: Mapped[OrderState] = mapped_column(default=OrderState.PENDING)
    amount_cents: Mapped[int]
    # Null for a Blue bird reward, and once the item is removed from its letter.
    letter_id: Mapped[UUID | None] = mapped_column(ForeignKey("letters.id", ondelete="SET NULL"))
    gift_id: Mapped[UUID | None] = mapped_column(ForeignKey("gifts.id"))
    # The JSON form of a `PostalAddress`.
    address: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    carrier: Mapped[str | None]
    tracking_number: Mapped[str | None]
    failure_reason: Mapped[FailureReason | None]
    refund_reason: Mapped[RefundReason | None]
    # Null while a card refund is in progress.
    refund_destination: Mapped[RefundDestination | None]

    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    # When the delivery of its letter released a gift or print to the fulfilment provider.
    fulfillment_started_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]

    @property
    def expires_at(self) -> datetime:
        return self.created_at + ORDER_TIMEOUT
