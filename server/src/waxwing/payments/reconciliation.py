"""Compares the ledger with the tables that it accounts for. Each check is one statement, hence one snapshot."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.orders.models import Order, OrderState, RefundDestination
from waxwing.red_envelopes.models import RedEnvelope, RedEnvelopeClaim
from waxwing.wallet.models import AccountKind, LedgerEntry, Wallet, Withdrawal, WithdrawalState

# Rows of an id and a number of cents. Rows with the same id add up.
Amounts = Select[UUID, Any]


@dataclass(frozen=True)
class Discrepancy:
    check_name: str
    id: UUID
    # What the ledger or the claims say, minus what the checked table says.
    difference_cents: int


def select_ledger_amounts(kind: AccountKind) -> list[Amounts]:
    return [
        select(LedgerEntry.credit_id, LedgerEntry.amount_cents).where(LedgerEntry.credit_kind == kind),
        select(LedgerEntry.debit_id, -LedgerEntry.amount_cents).where(LedgerEntry.debit_kind == kind),
    ]


def create_checks() -> dict[str, list[Amounts]]:
    """Return, by check name, the amounts that must add up to zero for each id."""
    held_cents = case(
        (Order.refund_destination.is_not(None), 0),
        (Order.state == OrderState.REFUNDED, Order.amount_cents),
        else_=func.coalesce(RedEnvelope.remaining_cents, Order.amount_cents),
    )
    is_paid = Order.paid_at.is_not(None)
    return {
        "wallet": [*select_ledger_amounts(AccountKind.WALLET), select(Wallet.user_id, -Wallet.balance_cents)],
        "order": [
            *select_ledger_amounts(AccountKind.ORDER),
            select(Order.id, -held_cents).outerjoin(RedEnvelope).where(is_paid),
        ],
        "red_envelope": [
            select(RedEnvelopeClaim.envelope_id, RedEnvelopeClaim.amount_cents),
            select(RedEnvelope.id, RedEnvelope.remaining_cents + RedEnvelope.refunded_cents - RedEnvelope.total_cents),
        ],
        "withdrawal": [
            *select_ledger_amounts(AccountKind.WITHDRAWAL),
            select(Withdrawal.id, -Withdrawal.amount_cents).where(Withdrawal.state == WithdrawalState.PENDING),
        ],
        "gateway": [
            *select_ledger_amounts(AccountKind.GATEWAY),
            select(Order.id, Order.amount_cents).where(is_paid),
            select(Order.id, -Order.amount_cents).where(Order.refund_destination == RefundDestination.CARD),
            select(Withdrawal.id, -Withdrawal.amount_cents).where(Withdrawal.state == WithdrawalState.PAID),
        ],
    }


async def find_discrepancies(session: AsyncSession) -> list[Discrepancy]:
    discrepancies = []
    for check_name, amounts in create_checks().items():
        id_column, cents_column = union_all(*amounts).subquery().columns
        total_cents = func.sum(cents_column)
        rows = await session.execute(select(id_column, total_cents).group_by(id_column).having(total_cents != 0))
        discrepancies += [Discrepancy(check_name, row_id, int(difference)) for row_id, difference in rows]
    return discrepancies


async def calculate_account_totals(session: AsyncSession) -> dict[AccountKind, int]:
    """Return the sum of the balances of each kind of account."""
    movements = union_all(
        select(LedgerEntry.credit_kind, LedgerEntry.amount_cents),
        select(LedgerEntry.debit_kind, -LedgerEntry.amount_cents),
    )
    kind_column, cents_column = movements.subquery().columns
    rows = await session.execute(select(kind_column, func.sum(cents_column)).group_by(kind_column))
    return dict.fromkeys(AccountKind, 0) | {kind: int(total_cents) for kind, total_cents in rows}
