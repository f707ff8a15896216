from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from waxwing.core.errors import NotFoundError
from waxwing.core.limits import MAX_BADGE_COUNT
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.core.visibility import Visibility
from waxwing.friends.conditions import has_blocked
from waxwing.rooms.conditions import IS_READABLE, IS_UNREAD
from waxwing.rooms.models import Room, RoomMember, RoomMessage
from waxwing.rooms.schemas import RoomDetail, RoomMemberView, RoomMessageView, RoomSummary
from waxwing.steps.models import StepDay
from waxwing.steps.queries import is_shared_today
from waxwing.users.models import User
from waxwing.users.schemas import UserSummary


async def get_membership(session: AsyncSession, room_id: UUID, user_id: UUID) -> RoomMember:
    member = await session.get(RoomMember, (room_id, user_id))
    if member is None:
        raise NotFoundError(f"the caller is not a member of room_id={room_id}")
    return member


def create_message_view(message: RoomMessage, author: User) -> RoomMessageView:
    return RoomMessageView(
        id=message.id,
        sequence=message.sequence,
        author=UserSummary.model_validate(author),
        text=message.text,
        is_under_review=message.visibility is Visibility.UNDER_REVIEW,
        created_at=message.created_at,
    )


def select_readable_messages(user_id: UUID) -> Select[RoomMessage]:
    return select(RoomMessage).join_from(RoomMessage, RoomMember, IS_READABLE).where(RoomMember.user_id == user_id)


async def get_visible_message(session: AsyncSession, message_id: UUID, viewer_id: UUID) -> RoomMessage:
    statement = select_readable_messages(viewer_id).where(RoomMessage.id == message_id)
    message: RoomMessage | None = await session.scalar(statement)
    if message is None:
        raise NotFoundError(f"message_id={message_id} is not visible to the caller")
    return message


async def list_messages(
    session: AsyncSession, room_id: UUID, user_id: UUID, page: PageRequest
) -> Page[RoomMessageView]:
    await get_membership(session, room_id, user_id)
    statement = (
        select_readable_messages(user_id)
        .add_columns(User)
        .join_from(RoomMessage, User, User.id == RoomMessage.author_id)
        .where(RoomMessage.room_id == room_id)
    )
    rows, next_cursor = await fetch_page(session, statement, [RoomMessage.sequence], page)
    return Page(items=[create_message_view(row.RoomMessage, row.User) for row in rows], next_cursor=next_cursor)


def select_unread_count() -> ScalarSelect[int]:
    """Return the unread count of the enclosing query's RoomMember. Counting stops one above MAX_BADGE_COUNT."""
    unread_ids = select(RoomMessage.id).where(IS_UNREAD).correlate(RoomMember).limit(MAX_BADGE_COUNT + 1)
    return select(func.count()).select_from(unread_ids.subquery()).scalar_subquery()


async def count_unread_messages(session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.sum(select_unread_count())).select_from(RoomMember).where(RoomMember.user_id == user_id)
    return int(await session.scalar(statement) or 0)


async def list_rooms(session: AsyncSession, user_id: UUID, page: PageRequest) -> Page[RoomSummary]:
    any_member = aliased(RoomMember)
    last_message = aliased(RoomMessage, name="last_message")
    member_count = select(func.count()).where(any_member.room_id == Room.id).scalar_subquery()
    last_message_id = (
        select(RoomMessage.id).where(IS_READABLE).correlate(RoomMember).order_by(RoomMessage.sequence.desc()).limit(1)
    )
    statement = (
        select(Room, last_message, User, member_count.label("member_count"), select_unread_count().label("unread"))
        .select_from(Room)
        .join(RoomMember, RoomMember.room_id == Room.id)
        .outerjoin(last_message, last_message.id == last_message_id.scalar_subquery())
        .outerjoin(User, User.id == last_message.author_id)
        .where(RoomMember.user_id == user_id)
    )
    rows, next_cursor = await fetch_page(session, statement, [Room.last_activity_at, Room.id], page)
    summaries = [
        RoomSummary(
            id=row.Room.id,
            name=row.Room.name,
            member_count=row.member_count,
            unread_count=row.unread,
            last_activity_at=row.Room.last_activity_at,
            last_message=create_message_view(row.last_message, row.User) if row.last_message else None,
        )
        for row in rows
    ]
    return Page(items=summaries, next_cursor=next_cursor)


async def get_room_detail(session: AsyncSession, room_id: UUID, viewer: User, now: datetime) -> RoomDetail:
    await get_membership(session, room_id, viewer.id)
    room = await session.get_one(Room, room_id)
    is_visible_step_day = and_(
        StepDay.user_id == User.id, is_shared_today(viewer, now), ~has_blocked(User.id, viewer.id)
    )
    statement = (
        select(User, StepDay.step_count)
        .join(RoomMember, RoomMember.user_id == User.id)
        .outerjoin(StepDay, is_visible_step_day)
        .where(RoomMember.room_id == room_id)
        .order_by(StepDay.step_count.desc().nulls_last(), User.nickname, User.id)
    )
    members = [
        RoomMemberView(user=UserSummary.model_validate(user), step_count=step_count)
        for user, step_count in await session.execute(statement)
    ]
    return RoomDetail(id=room.id, name=room.name, members=members)
