"""The only module that moves money."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.realtime.events import publish_event
from waxwing.users.models import User
from waxwing.wallet.errors import InsufficientBalanceError
from waxwing.wallet.models import AccountKind, EntryKind, LedgerEntry, Wallet

WALLET_TOPIC = "wallet"

# The debited and the credited account of each kind of entry.
ACCOUNT_KINDS = {
    EntryKind.PAYMENT: (AccountKind.GATEWAY, AccountKind.ORDER),
    EntryKind.CARD_REFUND: (AccountKind.ORDER, AccountKind.GATEWAY),
    EntryKind.WALLET_REFUND: (AccountKind.ORDER, AccountKind.WALLET),
    EntryKind.ENVELOPE_CLAIM: (AccountKind.ORDER, AccountKind.WALLET),
    EntryKind.ENVELOPE_EXPIRY: (AccountKind.ORDER, AccountKind.WALLET),
    EntryKind.WITHDRAWAL: (AccountKind.WALLET, AccountKind.WITHDRAWAL),
    EntryKind.PAYOUT: (AccountKind.WITHDRAWAL, AccountKind.GATEWAY),
    EntryKind.PAYOUT_REVERSAL: (AccountKind.WITHDRAWAL, AccountKind.WALLET),
    EntryKind.FORFEITURE: (AccountKind.WALLET, AccountKind.FORFEITED),
}


async def record_entry(
    session: AsyncSession,
    kind: EntryKind,
    amount_cents: int,
    now: datetime,
    *,
    debit_id: UUID,
    credit_id: UUID,
    counterparty_id: UUID | None = None,
) -> None:
    """Move amount_cents from account debit_id to account credit_id. A wallet's account id is its user's id."""
    debit_kind, credit_kind = ACCOUNT_KINDS[kind]
    wallet_user_id = None
    if debit_kind is AccountKind.WALLET:
        wallet_user_id = debit_id
        await debit_wallet(session, debit_id, amount_cents)
    if credit_kind is AccountKind.WALLET:
        wallet_user_id = credit_id
        await credit_wallet(session, credit_id, amount_cents)
    await session.execute(
        insert(LedgerEntry).values(
            kind=kind,
            debit_kind=debit_kind,
            debit_id=debit_id,
            credit_kind=credit_kind,
            credit_id=credit_id,
            amount_cents=amount_cents,
            wallet_user_id=wallet_user_id,
            counterparty_id=counterparty_id,
            created_at=now,
        )
    )
    if wallet_user_id:
        await publish_event(session, [wallet_user_id], WALLET_TOPIC)


async def debit_wallet(session: AsyncSession, user_id: UUID, amount_cents: int) -> None:
    debited_user_id = await session.scalar(
        update(Wallet)
        .where(Wallet.user_id == user_id, Wallet.balance_cents >= amount_cents)
        .values(balance_cents=Wallet.balance_cents - amount_cents)
        .returning(Wallet.user_id)
    )
    if debited_user_id is None:
        raise InsufficientBalanceError(f"amount_cents={amount_cents} exceeds the balance of user_id={user_id}")


async def credit_wallet(session: AsyncSession, user_id: UUID, amount_cents: int) -> None:
    await session.execute(
        insert(Wallet)
        .values(user_id=user_id, balance_cents=amount_cents)
        .on_conflict_do_update(
            index_elements=[Wallet.user_id], set_={"balance_cents": Wallet.balance_cents + amount_cents}
        )
    )


async def get_balance_cents(session: AsyncSession, user_id: UUID) -> int:
    return await session.scalar(select(Wallet.balance_cents).where(Wallet.user_id == user_id)) or 0


async def lock_wallet_owner(session: AsyncSession, user_id: UUID) -> bool:
    """Return whether user_id can still be credited. If so, their deletion waits until the transaction ends."""
    statement = select(User.id).filter_by(id=user_id, deleted_at=None).with_for_update(read=True, key_share=True)
    return await session.scalar(statement) is not None
