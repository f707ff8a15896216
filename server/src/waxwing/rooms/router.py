from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.blocked_words import check_blocked_words
from waxwing.core.pagination import Page, Pagination
from waxwing.core.rate_limits import RateLimit
from waxwing.rooms import messages, queries, service
from waxwing.rooms.schemas import (
    RoomDetail,
    RoomInput,
    RoomMembersInput,
    RoomMessageInput,
    RoomMessageView,
    RoomNameInput,
    RoomReadInput,
    RoomSummary,
    RoomUnreadCount,
)
from waxwing.users.dependencies import CurrentUser

INVITATIONS_PER_USER = RateLimit("room_invitations", max_requests=60, window=timedelta(hours=1))
MESSAGES_PER_USER = RateLimit("room_messages", max_requests=120, window=timedelta(minutes=1))

router = APIRouter(prefix="/rooms", tags=[service.ROOMS_TOPIC])


@router.get("")
async def list_rooms(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[RoomSummary]:
    return await queries.list_rooms(session, user.id, page)


@router.post("", status_code=201)
async def create_room(
    body: RoomInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> RoomDetail:
    await context.rate_limiter.enforce_limit(INVITATIONS_PER_USER, user.id)
    room = await service.create_room(session, user, body.name, body.friend_ids, now)
    return await queries.get_room_detail(session, room.id, user, now)


@router.get("/unread-count")
async def get_room_unread_count(user: CurrentUser, session: DatabaseSession) -> RoomUnreadCount:
    return RoomUnreadCount(unread_count=await queries.count_unread_messages(session, user.id))


@router.get("/{room_id}")
async def get_room(room_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> RoomDetail:
    return await queries.get_room_detail(session, room_id, user, now)


@router.put("/{room_id}/name", status_code=204)
async def rename_room(room_id: UUID, body: RoomNameInput, user: CurrentUser, session: DatabaseSession) -> None:
    room = await service.lock_room(session, room_id, user.id)
    room.name = body.name
    await service.publish_room_change(session, room_id)


@router.post("/{room_id}/members", status_code=204)
async def add_room_members(
    room_id: UUID, body: RoomMembersInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> None:
    await context.rate_limiter.enforce_limit(INVITATIONS_PER_USER, user.id)
    room = await service.lock_room(session, room_id, user.id)
    await service.add_members(session, room, user, body.friend_ids, now)


@router.delete("/{room_id}/members/me", status_code=204)
async def leave_room(room_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.leave_room(session, room_id, user.id)


@router.get("/{room_id}/messages")
async def list_room_messages(
    room_id: UUID, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[RoomMessageView]:
    """Newest first."""
    return await queries.list_messages(session, room_id, user.id, page)


@router.put("/{room_id}/messages/{message_id}")
async def send_room_message(
    room_id: UUID,
    message_id: UUID,
    body: RoomMessageInput,
    user: CurrentUser,
    context: Context,
    session: DatabaseSession,
    now: Now,
) -> RoomMessageView:
    await context.rate_limiter.enforce_limit(MESSAGES_PER_USER, user.id)
    check_blocked_words(body.text, context.settings.blocked_words)
    message = await messages.send_message(session, room_id, user, message_id, body.text, now)
    return queries.create_message_view(message, user)


@router.put("/{room_id}/read", status_code=204)
async def mark_room_read(room_id: UUID, body: RoomReadInput, user: CurrentUser, session: DatabaseSession) -> None:
    await messages.mark_read(session, room_id, user.id, body.sequence)
