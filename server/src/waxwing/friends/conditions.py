"""SQL conditions on the relationship between two users. Each argument is a user id or a column of user ids."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, or_

from waxwing.friends.models import Block, Friendship

UserIdExpression = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def are_friends(user_id: UserIdExpression, other_id: UserIdExpression) -> ColumnElement[bool]:
    return exists().where(Friendship.user_id == user_id, Friendship.friend_id == other_id).correlate_except(Friendship)


def has_blocked(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id).correlate_except(Block)


def is_blocked_either_way(user_id: UserIdExpression, other_id: UserIdExpression) -> ColumnElement[bool]:
    return or_(has_blocked(user_id, other_id), has_blocked(other_id, user_id))
