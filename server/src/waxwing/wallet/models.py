from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base, Entity


class AccountKind(StrEnum):
    """An account is a kind and an id. GATEWAY is the outside world, under the id of an order or withdrawal."""

    GATEWAY = "gateway"
    ORDER = "order"
    WALLET = "wallet"
    WITHDRAWAL = "withdrawal"
    FORFEITED = "forfeited"


class EntryKind(StrEnum):
    PAYMENT = "payment"
    CARD_REFUND = "cardRefund"
    WALLET_REFUND = "walletRefund"
    ENVELOPE_CLAIM = "envelopeClaim"
    ENVELOPE_EXPIRY = "envelopeExpiry"
    WITHDRAWAL = "withdrawal"
    PAYOUT = "payout"
    PAYOUT_REVERSAL = "payoutReversal"
    FORFEITURE = "forfeiture"


class LedgerEntry(Base):
    """A debit and its equal credit in one row, so the ledger cannot be unbalanced. A trigger forbids changes."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount"),
        # No business event moves money twice between the same accounts.
        UniqueConstraint("kind", "debit_id", "credit_id"),
        Index(None, "wallet_user_id", "id", postgresql_where=text("wallet_user_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[EntryKind]
    debit_kind: Mapped[AccountKind]
    debit_id: Mapped[UUID]
    credit_kind: Mapped[AccountKind]
    credit_id: Mapped[UUID]
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    # The owner of the wallet on either side, for the wallet's history.
    wallet_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The user whom that history names. Null for a Blue bird reward, whose sender is anonymous.
    counterparty_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]


class Wallet(Base):
    """The running balance of a wallet account. A user without a row has a balance of 0."""

    __tablename__ = "wallets"
    __table_args__ = (CheckConstraint("balance_cents >= 0", name="balance"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    balance_cents: Mapped[int] = mapped_column(BigInteger)


class WithdrawalState(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class Withdrawal(Entity):
    __tablename__ = "withdrawals"
    __table_args__ = (CheckConstraint("amount_cents > 0", name="amount"), Index(None, "user_id", "created_at"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    state: Mapped[WithdrawalState] = mapped_column(default=WithdrawalState.PENDING)
    account_name: Mapped[str]
    account_number: Mapped[str]
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]
