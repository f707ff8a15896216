from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.limits import MAX_ROOM_MEMBERS
from waxwing.core.text import LocalizedText
from waxwing.friends.models import Friendship
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.rooms.errors import RoomFullError, RoomMemberNotFriendError
from waxwing.rooms.models import Room, RoomMember, RoomMessage
from waxwing.rooms.queries import get_membership
from waxwing.users.models import User

ROOMS_TOPIC = "rooms"

ADDED_TO_ROOM = LocalizedText(en="{nickname} added you to “{room_name}”", zh="{nickname} 把你加入了“{room_name}”")


async def lock_room(session: AsyncSession, room_id: UUID, user_id: UUID) -> Room:
    """Lock a room of which user_id is a member. Membership is checked under the lock, since leaving also takes it."""
    room = await session.get(Room, room_id, with_for_update=True)
    if room is None:
        raise NotFoundError(f"the caller is not a member of room_id={room_id}")
    await get_membership(session, room_id, user_id)
    return room


async def list_member_ids(session: AsyncSession, room_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(RoomMember.user_id).where(RoomMember.room_id == room_id)))


async def publish_room_change(session: AsyncSession, room_id: UUID) -> None:
    await publish_event(session, await list_member_ids(session, room_id), ROOMS_TOPIC, room_id)


def enqueue_room_pushes(
    session: AsyncSession, room: Room, actor: User, user_ids: Collection[UUID], text: LocalizedText, now: datetime
) -> None:
    values = {"nickname": actor.nickname, "room_name": room.name}
    pushes = [Push(user_id, PushCategory.ROOMS, text, f"/rooms/{room.id}", values) for user_id in user_ids]
    enqueue_pushes(session, pushes, now)


def create_member(room: Room, user_id: UUID) -> RoomMember:
    return RoomMember(
        room_id=room.id, user_id=user_id, joined_sequence=room.last_sequence, read_sequence=room.last_sequence
    )


async def create_room(
    session: AsyncSession, creator: User, name: str, friend_ids: Collection[UUID], now: datetime
) -> Room:
    room = Room(name=name, last_activity_at=now)
    session.add(room)
    await session.flush()
    session.add(create_member(room, creator.id))
    await add_members(session, room, creator, friend_ids, now)
    return room


async def add_members(
    session: AsyncSession, room: Room, inviter: User, friend_ids: Collection[UUID], now: datetime
) -> None:
    """Add friends of inviter to room, which the caller has locked. Existing members are skipped."""
    member_ids = await list_member_ids(session, room.id)
    new_ids = set(friend_ids) - member_ids
    friendships = select(Friendship.friend_id).where(
        Friendship.user_id == inviter.id, Friendship.friend_id.in_(new_ids)
    )
    if set(await session.scalars(friendships)) != new_ids:
        raise RoomMemberNotFriendError("friend_ids contains a user who is not the caller's friend")
    if len(member_ids) + len(new_ids) > MAX_ROOM_MEMBERS:
        raise RoomFullError(f"room_id={room.id} would exceed limit={MAX_ROOM_MEMBERS} members", limit=MAX_ROOM_MEMBERS)

    session.add_all(create_member(room, user_id) for user_id in new_ids)
    enqueue_room_pushes(session, room, inviter, new_ids, ADDED_TO_ROOM, now)
    await publish_room_change(session, room.id)


async def leave_room(session: AsyncSession, room_id: UUID, user_id: UUID) -> None:
    """Remove user_id from the room. Nobody can rejoin an empty room, so it is deleted with its messages."""
    await lock_room(session, room_id, user_id)
    await session.execute(delete(RoomMember).filter_by(room_id=room_id, user_id=user_id))
    if member_ids := await list_member_ids(session, room_id):
        await publish_event(session, member_ids, ROOMS_TOPIC, room_id)
    else:
        await session.execute(delete(RoomMessage).filter_by(room_id=room_id))
        await session.execute(delete(Room).filter_by(id=room_id))
