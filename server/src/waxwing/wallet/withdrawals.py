from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.context import AppContext
from waxwing.core.errors import NotFoundError
from waxwing.core.text import LocalizedText
from waxwing.jobs.runner import JobHandler
from waxwing.jobs.service import JobPayload, enqueue_job
from waxwing.providers.payments import PayoutRequest, TransferStatus
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.wallet.ledger import WALLET_TOPIC, record_entry
from waxwing.wallet.models import EntryKind, Withdrawal, WithdrawalState
from waxwing.wallet.schemas import WithdrawalInput

# About three days, with the job queue's backoff.
MAX_TRANSFER_ATTEMPTS = 80

PAYOUT_SUCCEEDED = LocalizedText(en="Your withdrawal has been paid out", zh="你的提现已到账")
PAYOUT_FAILED = LocalizedText(
    en="Your withdrawal didn't go through. The money is back in your wallet.", zh="提现未成功，款项已退回钱包。"
)


class PayoutPayload(JobPayload):
    kind: ClassVar[str] = "request_payout"

    withdrawal_id: UUID


async def create_withdrawal(session: AsyncSession, user_id: UUID, body: WithdrawalInput, now: datetime) -> Withdrawal:
    """Debit the wallet and queue the payout. A repeated body.id returns the first withdrawal and moves no money."""
    inserted_id = await session.scalar(
        insert(Withdrawal)
        .values(**body.model_dump(by_alias=False), user_id=user_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(Withdrawal.id)
    )
    if inserted_id:
        await record_entry(session, EntryKind.WITHDRAWAL, body.amount_cents, now, debit_id=user_id, credit_id=body.id)
        enqueue_job(session, PayoutPayload(withdrawal_id=body.id), now)
    withdrawal = await session.get_one(Withdrawal, body.id)
    if withdrawal.user_id != user_id:
        raise NotFoundError(f"withdrawal_id={body.id} is not a withdrawal by the caller")
    return withdrawal


async def get_latest_withdrawal(session: AsyncSession, user_id: UUID) -> Withdrawal | None:
    statement = select(Withdrawal).where(Withdrawal.user_id == user_id).order_by(Withdrawal.created_at.desc())
    return (await session.scalars(statement.limit(1))).first()


async def lock_withdrawal(session: AsyncSession, withdrawal_id: UUID) -> Withdrawal:
    withdrawal = await session.get(Withdrawal, withdrawal_id, with_for_update=True, populate_existing=True)
    if withdrawal is None:
        raise NotFoundError(f"withdrawal_id={withdrawal_id} does not exist")
    return withdrawal


async def settle_payout(session: AsyncSession, withdrawal: Withdrawal, now: datetime, *, is_successful: bool) -> None:
    """Record the outcome of a locked withdrawal. Only the first outcome counts."""
    if withdrawal.state is not WithdrawalState.PENDING:
        return
    if is_successful:
        withdrawal.state = WithdrawalState.PAID
        kind, credit_id, text = EntryKind.PAYOUT, withdrawal.id, PAYOUT_SUCCEEDED
    else:
        withdrawal.state = WithdrawalState.FAILED
        kind, credit_id, text = EntryKind.PAYOUT_REVERSAL, withdrawal.user_id, PAYOUT_FAILED
    withdrawal.settled_at = now
    await record_entry(session, kind, withdrawal.amount_cents, now, debit_id=withdrawal.id, credit_id=credit_id)
    enqueue_pushes(session, [Push(withdrawal.user_id, PushCategory.MONEY, text, "/wallet")], now)
    await publish_event(session, [withdrawal.user_id], WALLET_TOPIC)


async def request_payout(context: AppContext, _job_id: UUID, payload: PayoutPayload) -> None:
    async with context.session_factory() as session:
        withdrawal = await session.get_one(Withdrawal, payload.withdrawal_id)
    if withdrawal.state is not WithdrawalState.PENDING:
        return
    status = await context.providers.payment_gateway.create_payout(
        PayoutRequest(
            reference=withdrawal.id,
            amount_cents=withdrawal.amount_cents,
            currency=context.settings.currency,
            account_name=withdrawal.account_name,
            account_number=withdrawal.account_number,
        )
    )
    if status is TransferStatus.PROCESSING:
        return
    async with context.session_factory.begin() as session:
        withdrawal = await lock_withdrawal(session, withdrawal.id)
        now = context.providers.clock.now()
        await settle_payout(session, withdrawal, now, is_successful=status is TransferStatus.SUCCEEDED)


# Exhaustion credits nothing back: a request that timed out may still have been paid.
PAYOUT_HANDLER = JobHandler(PayoutPayload, request_payout, max_attempts=MAX_TRANSFER_ATTEMPTS)
