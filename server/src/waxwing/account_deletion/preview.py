from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.account_deletion.schemas import DeletionBlocker, DeletionPreview, UnactivatedAccount
from waxwing.gallery.models import GalleryPost
from waxwing.intimate_accounts.models import IntimateAccount
from waxwing.letters.models import DELIVERED_STATES, EDITABLE_STATES, Letter, LetterState
from waxwing.orders.models import Order, OrderKind, OrderState
from waxwing.red_envelopes.models import RedEnvelope, RedEnvelopeState
from waxwing.wallet.ledger import get_balance_cents
from waxwing.wallet.models import Withdrawal, WithdrawalState


def is_undelivered_letter_of(user_id: UUID) -> ColumnElement[bool]:
    return (Letter.sender_id == user_id) & Letter.state.not_in(DELIVERED_STATES)


async def list_blockers(session: AsyncSession, user_id: UUID) -> list[DeletionBlocker]:
    is_own_order = Order.user_id == user_id
    is_unpaid_reward = RedEnvelope.is_reward & (Order.state == OrderState.PENDING)
    conditions = {
        DeletionBlocker.ENVELOPE: exists().where(
            is_own_order,
            RedEnvelope.id == Order.id,
            or_(RedEnvelope.state == RedEnvelopeState.ACTIVE, is_unpaid_reward),
        ),
        DeletionBlocker.PAYOUT: exists().where(
            Withdrawal.user_id == user_id, Withdrawal.state == WithdrawalState.PENDING
        ),
        # A card refund that fails goes to the wallet.
        DeletionBlocker.REFUND: exists().where(
            is_own_order, Order.state == OrderState.REFUNDED, Order.refund_destination.is_(None)
        ),
        DeletionBlocker.SHIPMENT: exists().where(
            is_own_order,
            Order.kind != OrderKind.ENVELOPE,
            Order.fulfillment_started_at.is_not(None),
            Order.state.in_([OrderState.PAID, OrderState.SHIPPED]),
        ),
    }
    results = (await session.execute(select(*conditions.values()))).one()
    return [blocker for blocker, is_blocking in zip(conditions, results, strict=True) if is_blocking]


async def sum_refundable_cents(session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.sum(Order.amount_cents)).join(Letter, Letter.id == Order.letter_id)
    is_own_paid_order = (Order.user_id == user_id) & (Order.state == OrderState.PAID)
    return await session.scalar(statement.where(is_own_paid_order, is_undelivered_letter_of(user_id))) or 0


async def get_preview(session: AsyncSession, user_id: UUID) -> DeletionPreview:
    async def count_rows(*conditions: ColumnElement[bool]) -> int:
        return (await session.execute(select(func.count()).where(*conditions))).scalar_one()

    accounts = await session.scalars(select(IntimateAccount).filter_by(owner_id=user_id, activated_at=None))
    return DeletionPreview(
        draft_count=await count_rows(Letter.sender_id == user_id, Letter.state.in_(EDITABLE_STATES)),
        scheduled_count=await count_rows(Letter.sender_id == user_id, Letter.state == LetterState.SCHEDULED),
        post_count=await count_rows(GalleryPost.author_id == user_id, GalleryPost.withdrawn_at.is_(None)),
        unactivated_accounts=[UnactivatedAccount.model_validate(account) for account in accounts],
        refundable_cents=await sum_refundable_cents(session, user_id),
        balance_cents=await get_balance_cents(session, user_id),
        blockers=await list_blockers(session, user_id),
    )
