from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base


class RedEnvelopeState(StrEnum):
    UNPAID = "unpaid"
    # Paid, in a letter that is not yet delivered.
    PAID = "paid"
    ACTIVE = "active"
    EXHAUSTED = "exhausted"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class RedEnvelope(Base):
    """It shares its id with its order, which alone names the sender and whose ledger account holds the money."""

    __tablename__ = "red_envelopes"
    __table_args__ = (
        CheckConstraint("share_count BETWEEN 1 AND total_cents", name="share_count"),
        CheckConstraint("remaining_count BETWEEN 0 AND share_count", name="remaining_count"),
        CheckConstraint("remaining_cents >= 0 AND remaining_cents + refunded_cents <= total_cents", name="balance"),
        CheckConstraint("state <> 'active' OR expires_at IS NOT NULL", name="expiry_time"),
        Index("ix_red_envelopes_active", "expires_at", postgresql_where=text("state = 'active'")),
    )

    id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    state: Mapped[RedEnvelopeState] = mapped_column(default=RedEnvelopeState.UNPAID)
    # A Blue bird reward, whose sender is anonymous.
    is_reward: Mapped[bool]
    greeting: Mapped[str]
    total_cents: Mapped[int]
    share_count: Mapped[int]
    remaining_cents: Mapped[int]
    remaining_count: Mapped[int]
    refunded_cents: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime | None]


class RedEnvelopeClaimant(Base):
    """A user who may claim a share."""

    __tablename__ = "red_envelope_claimants"

    envelope_id: Mapped[UUID] = mapped_column(ForeignKey("red_envelopes.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class RedEnvelopeClaim(Base):
    __tablename__ = "red_envelope_claims"
    __table_args__ = (CheckConstraint("amount_cents > 0", name="amount"),)

    envelope_id: Mapped[UUID] = mapped_column(ForeignKey("red_envelopes.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    amount_cents: Mapped[int]
    claimed_at: Mapped[datetime]
