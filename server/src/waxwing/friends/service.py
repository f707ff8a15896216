from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.codes import normalize_code
from waxwing.core.errors import NotFoundError
from waxwing.core.rate_limits import RateLimit
from waxwing.core.text import LocalizedText
from waxwing.friends.conditions import are_friends, has_blocked
from waxwing.friends.errors import BlockedByCallerError, OwnPublicIdError, UnknownPublicIdError
from waxwing.friends.models import Block, FriendRequest, Friendship
from waxwing.friends.schemas import FriendshipStatus
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.users.models import User
from waxwing.users.service import check_not_suspended

FRIENDS_TOPIC = "friends"
FRIEND_REQUESTS_PER_USER = RateLimit("friend_requests_per_user", max_requests=60, window=timedelta(hours=1))

REQUEST_RECEIVED = LocalizedText(en="{nickname} would like to be your friend", zh="{nickname} 想加你为好友")
REQUEST_ACCEPTED = LocalizedText(en="{nickname} accepted your friend request", zh="{nickname} 接受了你的好友请求")


async def lock_user_pair(session: AsyncSession, user_id: UUID, other_id: UUID) -> None:
    """Serialize changes to the relationship of two users until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock((user_id.int ^ other_id.int) % 2**63)))


async def get_user_by_public_id(session: AsyncSession, typed_public_id: str) -> User:
    public_id = normalize_code(typed_public_id)
    user: User | None = await session.scalar(select(User).where(User.public_id == public_id))
    if user is None or user.is_deleted or not user.is_onboarded:
        raise UnknownPublicIdError("no user has this public_id")
    return user


async def request_friendship(session: AsyncSession, sender: User, recipient: User, now: datetime) -> FriendshipStatus:
    """Ask recipient to be a friend, or accept if recipient has asked already. A blocked sender sees `pending`."""
    check_not_suspended(sender)
    if sender.id == recipient.id:
        raise OwnPublicIdError(f"sender and recipient are both user_id={sender.id}")
    await lock_user_pair(session, sender.id, recipient.id)
    if await session.scalar(select(has_blocked(sender.id, recipient.id))):
        raise BlockedByCallerError(f"the caller has blocked user_id={recipient.id}")
    if await session.scalar(select(are_friends(sender.id, recipient.id))):
        return FriendshipStatus.ACCEPTED
    if await session.get(FriendRequest, (recipient.id, sender.id)):
        await accept_request(session, sender, recipient.id, now)
        return FriendshipStatus.ACCEPTED

    if await session.get(FriendRequest, (sender.id, recipient.id)) is None:
        session.add(FriendRequest(sender_id=sender.id, recipient_id=recipient.id, created_at=now))
        if not await session.scalar(select(has_blocked(recipient.id, sender.id))):
            await notify_user(session, recipient.id, REQUEST_RECEIVED, sender, now)
    return FriendshipStatus.PENDING


async def accept_request(session: AsyncSession, user: User, sender_id: UUID, now: datetime) -> None:
    await lock_user_pair(session, user.id, sender_id)
    request = await session.get(FriendRequest, (sender_id, user.id))
    if request is None or await session.scalar(select(has_blocked(user.id, sender_id))):
        raise NotFoundError(f"no friend request from sender_id={sender_id}")
    await create_friendship(session, user.id, sender_id, now)
    await notify_user(session, sender_id, REQUEST_ACCEPTED, user, now)


async def create_friendship(session: AsyncSession, user_id: UUID, friend_id: UUID, now: datetime) -> None:
    await delete_requests(session, user_id, friend_id)
    rows = [
        {"user_id": user_id, "friend_id": friend_id, "created_at": now},
        {"user_id": friend_id, "friend_id": user_id, "created_at": now},
    ]
    await session.execute(insert(Friendship).values(rows).on_conflict_do_nothing())


async def notify_user(session: AsyncSession, user_id: UUID, text: LocalizedText, actor: User, now: datetime) -> None:
    enqueue_pushes(session, [Push(user_id, PushCategory.PEOPLE, text, "/friends", {"nickname": actor.nickname})], now)
    await publish_event(session, [user_id], FRIENDS_TOPIC)


async def delete_requests(session: AsyncSession, user_id: UUID, other_id: UUID) -> None:
    pair = tuple_(FriendRequest.sender_id, FriendRequest.recipient_id)
    await session.execute(delete(FriendRequest).where(pair.in_([(user_id, other_id), (other_id, user_id)])))


async def end_friendship(session: AsyncSession, user_id: UUID, friend_id: UUID) -> None:
    await lock_user_pair(session, user_id, friend_id)
    pair = tuple_(Friendship.user_id, Friendship.friend_id)
    await session.execute(delete(Friendship).where(pair.in_([(user_id, friend_id), (friend_id, user_id)])))


async def create_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime) -> None:
    """Block a user. A request from that user stays, hidden from blocker_id, so that it still looks pending."""
    if blocker_id == blocked_id or await session.get(User, blocked_id) is None:
        raise NotFoundError(f"blocked_id={blocked_id} is not another user")
    await end_friendship(session, blocker_id, blocked_id)
    await session.execute(delete(FriendRequest).filter_by(sender_id=blocker_id, recipient_id=blocked_id))
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now).on_conflict_do_nothing()
    )


async def delete_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
