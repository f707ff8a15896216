from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import InvalidRequestError
from waxwing.core.limits import MAX_DAILY_HEARTS
from waxwing.intimate_accounts import service
from waxwing.intimate_accounts.errors import HeartLimitError
from waxwing.intimate_accounts.models import HeartCounter, IntimateAccountKind
from waxwing.intimate_accounts.notices import HEART_RECEIVED, notify_other_party, publish_account_event
from waxwing.users.models import User


def count_sent_hearts(counter: HeartCounter | None, today: date) -> int:
    """Return the hearts sent today. Only a later date resets the count, so moving west grants no new hearts."""
    return counter.heart_count if counter is not None and counter.local_date >= today else 0


async def count_remaining_hearts(session: AsyncSession, user: User, account_id: UUID, now: datetime) -> int:
    counter = await session.get(HeartCounter, (account_id, user.id))
    return MAX_DAILY_HEARTS - count_sent_hearts(counter, user.get_local_date(now))


async def send_heart(session: AsyncSession, user: User, account_id: UUID, now: datetime) -> None:
    account = await service.lock_account(session, user.id, account_id)
    if account.kind is not IntimateAccountKind.PARTNER:
        raise InvalidRequestError(f"an account of kind={account.kind} has no intimacy")
    service.check_activated(account)
    service.check_open(account)

    today = user.get_local_date(now)
    counter = await session.get(HeartCounter, (account_id, user.id))
    sent_count = count_sent_hearts(counter, today)
    if sent_count >= MAX_DAILY_HEARTS:
        raise HeartLimitError(f"heart_count={sent_count} has reached limit={MAX_DAILY_HEARTS}", limit=MAX_DAILY_HEARTS)
    if counter is None:
        counter = HeartCounter(account_id=account_id, user_id=user.id, local_date=today)
        session.add(counter)
    counter.local_date = max(counter.local_date, today)
    counter.heart_count = sent_count + 1
    account.intimacy += 1

    # Hearts come in bursts, so only the first of the day sends a push.
    if sent_count == 0:
        notify_other_party(session, account, user, HEART_RECEIVED, now)
    await publish_account_event(session, account)
