"""SQL expressions on an `IntimateAccount` row. Each argument is a user id or a column of user ids."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, or_

from waxwing.friends.conditions import UserIdExpression
from waxwing.intimate_accounts.models import IntimateAccount


def is_visible_to(user_id: UserIdExpression) -> ColumnElement[bool]:
    return or_(
        and_(IntimateAccount.owner_id == user_id, ~IntimateAccount.is_deleted_by_owner),
        and_(IntimateAccount.holder_user_id == user_id, ~IntimateAccount.is_deleted_by_holder),
    )


def is_writable_by(user_id: UserIdExpression) -> ColumnElement[bool]:
    return and_(is_visible_to(user_id), IntimateAccount.closed_at.is_(None))


def is_shared_between(user_id: UserIdExpression, other_id: UserIdExpression) -> ColumnElement[bool]:
    """Return the condition that the account is open and has these two parties, in either role."""
    return and_(
        IntimateAccount.closed_at.is_(None),
        or_(
            and_(IntimateAccount.owner_id == user_id, IntimateAccount.holder_user_id == other_id),
            and_(IntimateAccount.owner_id == other_id, IntimateAccount.holder_user_id == user_id),
        ),
    )


def get_other_party_column(user_id: UserIdExpression) -> ColumnElement[UUID | None]:
    """Return the id of the party that is not user_id. It is NULL before activation."""
    return case((IntimateAccount.owner_id == user_id, IntimateAccount.holder_user_id), else_=IntimateAccount.owner_id)
