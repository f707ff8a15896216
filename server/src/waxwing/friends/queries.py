from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.pagination import MAX_PAGE_SIZE, Page, PageRequest, fetch_page
from waxwing.friends.conditions import has_blocked
from waxwing.friends.models import Block, FriendRequest, Friendship
from waxwing.friends.schemas import FriendRequestLists
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary


async def fetch_user_page(session: AsyncSession, statement: Select[User], page: PageRequest) -> Page[UserSummary]:
    rows, next_cursor = await fetch_page(session, statement, [User.nickname, User.id], page, is_descending=False)
    return Page(items=[UserSummary.model_validate(row.User) for row in rows], next_cursor=next_cursor)


async def list_friends(session: AsyncSession, user_id: UUID, page: PageRequest) -> Page[UserSummary]:
    friends = select(User).join(Friendship, Friendship.friend_id == User.id).where(Friendship.user_id == user_id)
    return await fetch_user_page(session, friends, page)


async def list_blocked_users(session: AsyncSession, user_id: UUID, page: PageRequest) -> Page[UserSummary]:
    blocked_users = select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == user_id)
    return await fetch_user_page(session, blocked_users, page)


def select_incoming_senders(user_id: UUID) -> Select[User]:
    return (
        select(User)
        .join(FriendRequest, FriendRequest.sender_id == User.id)
        .where(FriendRequest.recipient_id == user_id, ~has_blocked(user_id, User.id))
    )


async def list_friend_requests(session: AsyncSession, user_id: UUID) -> FriendRequestLists:
    """Return the newest MAX_PAGE_SIZE requests in each direction. Older ones appear as these are answered."""
    outgoing_recipients = (
        select(User)
        .join(FriendRequest, FriendRequest.recipient_id == User.id)
        .where(FriendRequest.sender_id == user_id)
    )

    async def fetch_newest(statement: Select[User]) -> list[UserSummary]:
        users = await session.scalars(statement.order_by(FriendRequest.created_at.desc()).limit(MAX_PAGE_SIZE))
        return [UserSummary.model_validate(user) for user in users]

    return FriendRequestLists(
        incoming=await fetch_newest(select_incoming_senders(user_id)), outgoing=await fetch_newest(outgoing_recipients)
    )


async def count_friends(session: AsyncSession, user_id: UUID) -> int:
    return (await session.execute(select(func.count()).where(Friendship.user_id == user_id))).scalar_one()
