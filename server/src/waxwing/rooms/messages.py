from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.idempotency import insert_once
from waxwing.core.text import LocalizedText
from waxwing.core.visibility import Visibility
from waxwing.friends.conditions import is_blocked_either_way
from waxwing.realtime.events import publish_event
from waxwing.rooms.conditions import IS_UNREAD
from waxwing.rooms.models import Room, RoomMember, RoomMessage
from waxwing.rooms.queries import get_membership
from waxwing.rooms.service import ROOMS_TOPIC, enqueue_room_pushes, lock_room, publish_room_change
from waxwing.users.models import User

MESSAGE_RECEIVED = LocalizedText(en="{nickname} wrote in “{room_name}”", zh="{nickname} 在“{room_name}”发了消息")


async def send_message(
    session: AsyncSession, room_id: UUID, author: User, message_id: UUID, text: str, now: datetime
) -> RoomMessage:
    """Store a message. A repeated message_id returns the stored message and notifies nobody."""
    room = await lock_room(session, room_id, author.id)
    identity = {"id": message_id, "room_id": room.id, "author_id": author.id}
    message, is_new = await insert_once(
        session, RoomMessage, identity, sequence=room.last_sequence + 1, text=text, created_at=now
    )
    if not is_new:
        return message
    room.last_sequence = message.sequence
    room.last_activity_at = now
    await mark_read(session, room.id, author.id, message.sequence)
    await announce_message(session, room, author, now)
    return message


async def announce_message(session: AsyncSession, room: Room, author: User, now: datetime) -> None:
    """Notify the members who can read the room's last message. Only a member's first unread message is pushed."""
    has_earlier_unread = exists().where(IS_UNREAD, RoomMessage.sequence < room.last_sequence).correlate(RoomMember)
    statement = select(RoomMember.user_id, has_earlier_unread).where(
        RoomMember.room_id == room.id, ~is_blocked_either_way(RoomMember.user_id, author.id)
    )
    readers = (await session.execute(statement)).all()
    pushed_ids = [user_id for user_id, has_unread in readers if not has_unread and user_id != author.id]
    enqueue_room_pushes(session, room, author, pushed_ids, MESSAGE_RECEIVED, now)
    await publish_event(session, [user_id for user_id, _ in readers], ROOMS_TOPIC, room.id)


async def mark_read(session: AsyncSession, room_id: UUID, user_id: UUID, sequence: int) -> None:
    await get_membership(session, room_id, user_id)
    last_sequence = select(Room.last_sequence).where(Room.id == room_id).scalar_subquery()
    await session.execute(
        update(RoomMember)
        .filter_by(room_id=room_id, user_id=user_id)
        .values(read_sequence=func.greatest(RoomMember.read_sequence, func.least(sequence, last_sequence)))
    )


async def set_message_visibility(session: AsyncSession, message_id: UUID, visibility: Visibility) -> None:
    message = await session.get_one(RoomMessage, message_id)
    message.visibility = visibility
    await publish_room_change(session, message.room_id)
