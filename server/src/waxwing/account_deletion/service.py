from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.account_deletion.erasure import erase_user
from waxwing.account_deletion.errors import TransferInFlightError, WalletNotEmptyError
from waxwing.account_deletion.preview import is_undelivered_letter_of, list_blockers, sum_refundable_cents
from waxwing.account_deletion.schemas import DeletionInput
from waxwing.delivery.sending import cancel_letter
from waxwing.letters.models import Letter
from waxwing.orders.models import Order
from waxwing.payments.ordering import detach_letter_orders
from waxwing.users.models import User
from waxwing.wallet.ledger import get_balance_cents, record_entry
from waxwing.wallet.models import EntryKind


async def delete_account(session: AsyncSession, user: User, request: DeletionInput, now: datetime) -> bool:
    """Delete the account and return True, or only refund its undelivered orders and return False."""
    # The locks keep delivery and payment events away from these letters until the transaction ends.
    undelivered_letters = select(Letter.id).where(is_undelivered_letter_of(user.id)).order_by(Letter.id)
    await session.execute(undelivered_letters.with_for_update(key_share=True))

    # Waits for transactions that credit the user or insert a row that names them, and holds back later ones.
    await session.refresh(user, with_for_update=True)
    if blockers := await list_blockers(session, user.id):
        raise TransferInFlightError(f"user_id={user.id} has blockers={','.join(blockers)}")

    refundable_cents = await sum_refundable_cents(session, user.id)
    letters_with_orders = undelivered_letters.where(exists().where(Order.letter_id == Letter.id))
    for letter_id in (await session.scalars(letters_with_orders)).all():
        await cancel_letter(session, user.id, letter_id, now)
        await detach_letter_orders(session, letter_id, now)
    if refundable_cents > 0:
        return False

    await forfeit_balance(session, user, request.forfeited_cents, now)
    await erase_user(session, user, now, should_delete_posts=request.should_delete_posts)
    return True


async def forfeit_balance(session: AsyncSession, user: User, forfeited_cents: int, now: datetime) -> None:
    balance_cents = await get_balance_cents(session, user.id)
    if balance_cents == 0:
        return
    if balance_cents != forfeited_cents:
        raise WalletNotEmptyError(f"balance_cents={balance_cents} differs from forfeited_cents={forfeited_cents}")
    await record_entry(session, EntryKind.FORFEITURE, balance_cents, now, debit_id=user.id, credit_id=user.id)
