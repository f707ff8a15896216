"""The life cycle of an account. Every change to an account or its entries holds the account's row lock."""

from datetime import date, datetime
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import ForbiddenError, NotFoundError
from waxwing.core.limits import MAX_DUE_DATE_MONTHS
from waxwing.intimate_accounts import errors
from waxwing.intimate_accounts.conditions import is_shared_between, is_visible_to
from waxwing.intimate_accounts.models import IntimateAccount, IntimateAccountKind
from waxwing.intimate_accounts.notices import publish_account_event
from waxwing.intimate_accounts.schemas import IntimateAccountInput
from waxwing.users.models import User

SELECT_LOCKED_ACCOUNTS: Select[IntimateAccount] = (
    select(IntimateAccount)
    .order_by(IntimateAccount.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def find_visible_account(
    session: AsyncSession, statement: Select[IntimateAccount], user_id: UUID, account_id: UUID
) -> IntimateAccount:
    account: IntimateAccount | None = await session.scalar(
        statement.where(IntimateAccount.id == account_id, is_visible_to(user_id))
    )
    if account is None:
        raise NotFoundError(f"account_id={account_id} is not visible to the caller")
    return account


async def get_account(session: AsyncSession, user_id: UUID, account_id: UUID) -> IntimateAccount:
    return await find_visible_account(session, select(IntimateAccount), user_id, account_id)


async def lock_account(session: AsyncSession, user_id: UUID, account_id: UUID) -> IntimateAccount:
    return await find_visible_account(session, SELECT_LOCKED_ACCOUNTS, user_id, account_id)


async def lock_owned_account(session: AsyncSession, user_id: UUID, account_id: UUID) -> IntimateAccount:
    account = await lock_account(session, user_id, account_id)
    if account.owner_id != user_id:
        raise ForbiddenError(f"the caller does not own account_id={account_id}")
    return account


def check_open(account: IntimateAccount) -> None:
    if account.closed_at is not None:
        raise errors.AccountClosedError(f"account_id={account.id} is closed")


def check_activated(account: IntimateAccount) -> None:
    if account.activated_at is None:
        raise errors.AccountNotActivatedError(f"account_id={account.id} has no holder")


def check_due_date(due_date: date, today: date) -> None:
    if not today <= due_date <= today + relativedelta(months=MAX_DUE_DATE_MONTHS):
        message = f"due_date is not within months={MAX_DUE_DATE_MONTHS} after today={today}"
        raise errors.InvalidDueDateError(message, months=MAX_DUE_DATE_MONTHS)


def apply_input(account: IntimateAccount, values: IntimateAccountInput, today: date) -> None:
    due_date = values.due_date if values.kind is IntimateAccountKind.FUTURE_CHILD else None
    # An unchanged due date stays valid after it has passed.
    if due_date is not None and due_date != account.due_date:
        check_due_date(due_date, today)
    account.kind, account.name, account.due_date = values.kind, values.name, due_date


async def create_account(
    session: AsyncSession, owner: User, values: IntimateAccountInput, now: datetime
) -> IntimateAccount:
    account = IntimateAccount(owner_id=owner.id, created_at=now)
    apply_input(account, values, owner.get_local_date(now))
    session.add(account)
    await session.flush()
    return account


async def update_account(
    session: AsyncSession, owner: User, account_id: UUID, values: IntimateAccountInput, now: datetime
) -> None:
    account = await lock_owned_account(session, owner.id, account_id)
    check_open(account)
    becomes_child = (account.kind, values.kind) == (IntimateAccountKind.FUTURE_CHILD, IntimateAccountKind.CHILD)
    if account.activated_at is not None and values.kind is not account.kind and not becomes_child:
        raise errors.AccountActivatedError(f"kind={account.kind} cannot change to kind={values.kind} after activation")
    apply_input(account, values, owner.get_local_date(now))
    await publish_account_event(session, account)


async def dismiss_child_offer(session: AsyncSession, owner_id: UUID, account_id: UUID) -> None:
    account = await lock_owned_account(session, owner_id, account_id)
    account.is_child_offer_dismissed = True


async def close_account(session: AsyncSession, user_id: UUID, account_id: UUID, now: datetime) -> None:
    account = await lock_account(session, user_id, account_id)
    check_activated(account)
    account.closed_at = account.closed_at or now
    await publish_account_event(session, account)


async def close_shared_accounts(session: AsyncSession, user_id: UUID, other_id: UUID, now: datetime) -> None:
    for account in await session.scalars(SELECT_LOCKED_ACCOUNTS.where(is_shared_between(user_id, other_id))):
        account.closed_at = now
        await publish_account_event(session, account)


async def delete_account(session: AsyncSession, user_id: UUID, account_id: UUID) -> None:
    """Remove the view of user_id. The account and its entries are deleted once no party has a view."""
    account = await lock_account(session, user_id, account_id)
    if account.activated_at is not None and account.closed_at is None:
        raise errors.AccountNotClosedError(f"account_id={account_id} is activated and open")
    if user_id == account.owner_id:
        account.is_deleted_by_owner = True
    else:
        account.is_deleted_by_holder = True
    if account.is_deleted_by_owner and (account.holder_user_id is None or account.is_deleted_by_holder):
        await session.delete(account)
