"""What the delivery of letters changes in accounts. Each function runs a fixed number of statements."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, any_, case, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import create_uuid_array
from waxwing.core.limits import INTIMACY_PER_LETTER
from waxwing.intimate_accounts.conditions import get_other_party_column, is_shared_between
from waxwing.intimate_accounts.models import IntimateAccount, IntimateAccountKind, IntimateEntry, IntimateEntryKind
from waxwing.intimate_accounts.notices import INTIMATE_ACCOUNTS_TOPIC
from waxwing.letters.models import Letter, RecipientKind
from waxwing.realtime.events import publish_event

IS_PARTNER_ACCOUNT = IntimateAccount.kind == IntimateAccountKind.PARTNER


def select_account_letters(letter_ids: Sequence[UUID]) -> Subquery:
    """Return a row for each letter and each account that it affects.

    A letter to an account adds an entry. A letter to a partner as a friend adds only intimacy.
    """
    is_selected = Letter.id == any_(create_uuid_array(letter_ids))
    to_account = select(Letter.intimate_account_id.label("account_id"), literal(1).label("entry_count")).where(
        is_selected, Letter.intimate_account_id.is_not(None)
    )
    to_partner = (
        select(IntimateAccount.id, literal(0))
        .join(Letter, is_shared_between(Letter.sender_id, Letter.recipient_user_id))
        .where(is_selected, Letter.recipient_kind == RecipientKind.FRIEND, IS_PARTNER_ACCOUNT)
    )
    return to_account.union_all(to_partner).subquery()


async def lock_affected_accounts(session: AsyncSession, letter_ids: Sequence[UUID]) -> Sequence[UUID]:
    """Lock the accounts that letter_ids affect, in id order, so that concurrent batches cannot deadlock."""
    # Two statements, because PostgreSQL re-evaluates a locking query's subquery for each row that it waited for.
    account_ids = set(await session.scalars(select(select_account_letters(letter_ids).c.account_id)))
    if not account_ids:
        return []
    statement = (
        select(IntimateAccount.id)
        .where(IntimateAccount.id == any_(create_uuid_array(account_ids)))
        .order_by(IntimateAccount.id)
        .with_for_update(key_share=True)
    )
    return (await session.scalars(statement)).all()


async def record_letters(
    session: AsyncSession, account_ids: Sequence[UUID], letter_ids: Sequence[UUID], now: datetime
) -> None:
    """Address letters to the other party of their accounts, and add their entries and intimacy.

    account_ids is the result of `lock_affected_accounts`. Call this before the letters reach any Mailbox.
    """
    if not account_ids:
        return
    is_to_account = (Letter.id == any_(create_uuid_array(letter_ids))) & Letter.intimate_account_id.is_not(None)
    await session.execute(
        update(Letter)
        .where(is_to_account, IntimateAccount.id == Letter.intimate_account_id)
        .values(recipient_user_id=get_other_party_column(Letter.sender_id))
        .execution_options(synchronize_session=False)
    )
    entry_columns = {
        "id": func.gen_random_uuid(),
        "account_id": Letter.intimate_account_id,
        "author_id": Letter.sender_id,
        "kind": literal(IntimateEntryKind.LETTER.value),
        "letter_id": Letter.id,
        "text": literal(""),
        "created_at": literal(now),
    }
    entries = select(*entry_columns.values()).where(is_to_account)
    await session.execute(insert(IntimateEntry).from_select(list(entry_columns), entries))
    await update_totals(session, account_ids, letter_ids)


async def update_totals(session: AsyncSession, account_ids: Sequence[UUID], letter_ids: Sequence[UUID]) -> None:
    letters = select_account_letters(letter_ids).c
    totals = (
        select(
            letters.account_id, func.count().label("letter_count"), func.sum(letters.entry_count).label("entry_count")
        )
        .group_by(letters.account_id)
        .subquery()
    )
    has_intimacy = IS_PARTNER_ACCOUNT & IntimateAccount.holder_user_id.is_not(None)
    added_intimacy = case((has_intimacy, totals.c.letter_count * INTIMACY_PER_LETTER), else_=0)
    parties = await session.execute(
        update(IntimateAccount)
        .where(IntimateAccount.id == totals.c.account_id, IntimateAccount.id == any_(create_uuid_array(account_ids)))
        .values(
            entry_count=IntimateAccount.entry_count + totals.c.entry_count,
            intimacy=IntimateAccount.intimacy + added_intimacy,
        )
        .returning(IntimateAccount.owner_id, IntimateAccount.holder_user_id)
        .execution_options(synchronize_session=False)
    )
    await publish_event(session, [user_id for row in parties for user_id in row if user_id], INTIMATE_ACCOUNTS_TOPIC)
