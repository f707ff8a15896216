"""SQL conditions between RoomMessage and the RoomMember who reads it."""

from sqlalchemy import ColumnElement, and_, or_

from waxwing.core.visibility import Visibility
from waxwing.friends.conditions import is_blocked_either_way
from waxwing.rooms.models import RoomMember, RoomMessage

IS_READABLE: ColumnElement[bool] = and_(
    RoomMessage.room_id == RoomMember.room_id,
    RoomMessage.sequence > RoomMember.joined_sequence,
    or_(
        RoomMessage.visibility == Visibility.VISIBLE,
        and_(RoomMessage.visibility == Visibility.UNDER_REVIEW, RoomMessage.author_id == RoomMember.user_id),
    ),
    ~is_blocked_either_way(RoomMember.user_id, RoomMessage.author_id),
)

IS_UNREAD: ColumnElement[bool] = and_(IS_READABLE, RoomMessage.sequence > RoomMember.read_sequence)
