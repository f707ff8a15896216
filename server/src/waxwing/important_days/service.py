from uuid import UUID

from sqlalchemy import and_, case, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from waxwing.core.errors import NotFoundError
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.friends.conditions import are_friends
from waxwing.important_days.models import ImportantDay
from waxwing.important_days.schemas import ImportantDayDetail, ImportantDayInput
from waxwing.intimate_accounts.conditions import is_writable_by
from waxwing.intimate_accounts.models import IntimateAccount
from waxwing.letters.errors import InvalidRecipientError
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient
from waxwing.realtime.events import publish_event
from waxwing.users.models import User

IMPORTANT_DAYS_TOPIC = "importantDays"

Friend = aliased(User, name="friend")
Owner = aliased(User, name="owner")


def describe_day(day: ImportantDay, friend_name: str | None, account_name: str | None) -> ImportantDayDetail:
    recipient = None
    if friend_name is not None:
        recipient = Recipient(kind=RecipientKind.FRIEND, id=day.friend_id, name=friend_name)
    if account_name is not None:
        recipient = Recipient(kind=RecipientKind.INTIMATE_ACCOUNT, id=day.intimate_account_id, name=account_name)
    return ImportantDayDetail.model_validate(
        {
            "id": day.id,
            "title": day.title,
            "date": day.date,
            "is_lunar": day.is_lunar,
            "repeat": day.repeat,
            "lead_days": day.lead_days,
            "recipient": recipient,
        }
    )


async def list_days(session: AsyncSession, user_id: UUID, page: PageRequest) -> Page[ImportantDayDetail]:
    # An account is named after its holder, so the holder addresses it by the owner's nickname.
    account_name = case((Owner.id == user_id, IntimateAccount.name), else_=Owner.nickname).label("account_name")
    statement = (
        select(ImportantDay, Friend.nickname.label("friend_name"), account_name)
        .select_from(ImportantDay)
        .outerjoin(Friend, and_(Friend.id == ImportantDay.friend_id, are_friends(user_id, Friend.id)))
        .outerjoin(
            IntimateAccount, and_(IntimateAccount.id == ImportantDay.intimate_account_id, is_writable_by(user_id))
        )
        .outerjoin(Owner, Owner.id == IntimateAccount.owner_id)
        .where(ImportantDay.user_id == user_id)
    )
    rows, next_cursor = await fetch_page(session, statement, [ImportantDay.id], page)
    items = [describe_day(row.ImportantDay, row.friend_name, row.account_name) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def resolve_recipient(
    session: AsyncSession, user_id: UUID, recipient: Recipient | None
) -> tuple[UUID | None, UUID | None]:
    """Return the friend id and the intimate account id of recipient, to whom user_id must be able to write."""
    match recipient:
        case None:
            return None, None
        case Recipient(kind=RecipientKind.FRIEND, id=UUID() as friend_id):
            if await session.scalar(select(are_friends(user_id, friend_id))):
                return friend_id, None
        case Recipient(kind=RecipientKind.INTIMATE_ACCOUNT, id=UUID() as account_id):
            if await session.scalar(select(exists().where(IntimateAccount.id == account_id, is_writable_by(user_id)))):
                return None, account_id
    raise InvalidRecipientError("recipient is neither a friend nor an open intimate account of the caller")


async def save_day(session: AsyncSession, user_id: UUID, day_id: UUID, values: ImportantDayInput) -> None:
    """Create or replace a day. The client chooses day_id, so a retry after a lost response adds nothing."""
    friend_id, account_id = await resolve_recipient(session, user_id, values.recipient)
    columns = values.model_dump(by_alias=False, exclude={"recipient"})
    columns |= {"friend_id": friend_id, "intimate_account_id": account_id}
    saved_id = await session.scalar(
        insert(ImportantDay)
        .values(id=day_id, user_id=user_id, **columns)
        .on_conflict_do_update(index_elements=[ImportantDay.id], set_=columns, where=ImportantDay.user_id == user_id)
        .returning(ImportantDay.id)
    )
    if saved_id is None:
        raise NotFoundError(f"day_id={day_id} is not a day of the caller")
    await publish_event(session, [user_id], IMPORTANT_DAYS_TOPIC)


async def delete_day(session: AsyncSession, user_id: UUID, day_id: UUID) -> None:
    statement = delete(ImportantDay).filter_by(id=day_id, user_id=user_id).returning(ImportantDay.id)
    if await session.scalar(statement) is None:
        raise NotFoundError(f"day_id={day_id} is not a day of the caller")
    await publish_event(session, [user_id], IMPORTANT_DAYS_TOPIC)
