from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary
from waxwing.wallet.models import AccountKind, EntryKind, LedgerEntry, Withdrawal, WithdrawalState
from waxwing.wallet.schemas import WalletEntry


async def list_wallet_entries(session: AsyncSession, user_id: UUID, page: PageRequest) -> Page[WalletEntry]:
    statement = (
        select(LedgerEntry, User, Withdrawal.state)
        .outerjoin(User, User.id == LedgerEntry.counterparty_id)
        .outerjoin(Withdrawal, (LedgerEntry.kind == EntryKind.WITHDRAWAL) & (Withdrawal.id == LedgerEntry.credit_id))
        .where(LedgerEntry.wallet_user_id == user_id)
    )
    rows, next_cursor = await fetch_page(session, statement, [LedgerEntry.id], page)
    return Page(items=[describe_entry(row.LedgerEntry, row.User, row.state) for row in rows], next_cursor=next_cursor)


def describe_entry(
    entry: LedgerEntry, counterparty: User | None, withdrawal_state: WithdrawalState | None
) -> WalletEntry:
    is_credit = entry.credit_kind is AccountKind.WALLET
    return WalletEntry(
        id=str(entry.id),
        kind=entry.kind.value,
        amount_cents=entry.amount_cents if is_credit else -entry.amount_cents,
        reference_id=entry.debit_id if is_credit else entry.credit_id,
        counterparty=UserSummary.model_validate(counterparty) if counterparty else None,
        withdrawal_state=withdrawal_state,
        created_at=entry.created_at,
    )
