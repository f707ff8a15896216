from fastapi import APIRouter

from waxwing.context import DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.users.dependencies import CurrentUser
from waxwing.wallet import history, withdrawals
from waxwing.wallet.ledger import WALLET_TOPIC, get_balance_cents
from waxwing.wallet.schemas import PayoutAccount, WalletBalance, WalletEntry, WithdrawalInput, WithdrawalSummary

router = APIRouter(prefix="/wallet", tags=[WALLET_TOPIC])


@router.get("")
async def get_wallet(user: CurrentUser, session: DatabaseSession) -> WalletBalance:
    return WalletBalance(balance_cents=await get_balance_cents(session, user.id))


@router.get("/entries")
async def list_wallet_entries(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[WalletEntry]:
    return await history.list_wallet_entries(session, user.id, page)


@router.get("/payout-account")
async def get_payout_account(user: CurrentUser, session: DatabaseSession) -> PayoutAccount | None:
    """Return the account of the caller's latest withdrawal."""
    withdrawal = await withdrawals.get_latest_withdrawal(session, user.id)
    return PayoutAccount.model_validate(withdrawal) if withdrawal else None


@router.post("/withdrawals")
async def create_withdrawal(
    body: WithdrawalInput, user: CurrentUser, session: DatabaseSession, now: Now
) -> WithdrawalSummary:
    return WithdrawalSummary.model_validate(await withdrawals.create_withdrawal(session, user.id, body, now))
