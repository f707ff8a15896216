from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.intimate_accounts.activation import get_undo_deadline, get_valid_code
from waxwing.intimate_accounts.conditions import get_other_party_column, is_visible_to, is_writable_by
from waxwing.intimate_accounts.hearts import count_remaining_hearts
from waxwing.intimate_accounts.models import IntimateAccount
from waxwing.intimate_accounts.schemas import IntimateAccountDetail, IntimateAccountSummary
from waxwing.intimate_accounts.service import get_account
from waxwing.letters.models import Letter, LetterState
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary


async def find_other_party_id(session: AsyncSession, user_id: UUID, account_id: UUID) -> UUID | None:
    """Return who receives a letter from user_id to the account: None unless it is activated, open and theirs."""
    statement = select(get_other_party_column(user_id)).where(IntimateAccount.id == account_id, is_writable_by(user_id))
    other_party_id: UUID | None = await session.scalar(statement)
    return other_party_id


def summarize_account(account: IntimateAccount, user_id: UUID, other_party: User | None) -> IntimateAccountSummary:
    return IntimateAccountSummary(
        id=account.id,
        kind=account.kind,
        name=account.name,
        due_date=account.due_date,
        entry_count=account.entry_count,
        is_owner=account.owner_id == user_id,
        is_closed=account.closed_at is not None,
        other_party=UserSummary.model_validate(other_party) if other_party else None,
    )


async def list_accounts(session: AsyncSession, user_id: UUID, page: PageRequest) -> Page[IntimateAccountSummary]:
    statement = (
        select(IntimateAccount, User)
        .outerjoin(User, User.id == get_other_party_column(user_id))
        .where(is_visible_to(user_id))
    )
    rows, next_cursor = await fetch_page(session, statement, [IntimateAccount.created_at, IntimateAccount.id], page)
    items = [summarize_account(row.IntimateAccount, user_id, row.User) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_scheduled_letters(session: AsyncSession, sender_id: UUID, account_id: UUID) -> int:
    statement = select(func.count()).where(
        Letter.sender_id == sender_id, Letter.state == LetterState.SCHEDULED, Letter.intimate_account_id == account_id
    )
    return (await session.execute(statement)).scalar_one()


async def get_account_detail(
    session: AsyncSession, user: User, account_id: UUID, now: datetime
) -> IntimateAccountDetail:
    account = await get_account(session, user.id, account_id)
    other_party_id = account.get_other_party_id(user.id)
    summary = summarize_account(account, user.id, await session.get(User, other_party_id) if other_party_id else None)
    is_past_due = account.due_date is not None and account.due_date < user.get_local_date(now)
    can_edit = summary.is_owner and not summary.is_closed
    return IntimateAccountDetail(
        **dict(summary),
        intimacy=account.intimacy,
        remaining_heart_count=await count_remaining_hearts(session, user, account_id, now),
        scheduled_letter_count=await count_scheduled_letters(session, user.id, account_id),
        has_child_offer=can_edit and is_past_due and not account.is_child_offer_dismissed,
        activation_code=get_valid_code(account, now),
        undo_deadline=get_undo_deadline(account, now) if summary.is_owner else None,
    )
