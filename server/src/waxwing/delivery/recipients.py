from sqlalchemy import ColumnElement, case, exists, true

from waxwing.friends.conditions import are_friends
from waxwing.intimate_accounts.conditions import is_writable_by
from waxwing.intimate_accounts.models import IntimateAccount
from waxwing.letters.models import Letter, RecipientKind
from waxwing.users.models import User


def is_recipient_reachable() -> ColumnElement[bool]:
    """Return the SQL condition that the sender of a `Letter` row may still write to its recipient."""
    is_account_writable = (
        exists()
        .where(IntimateAccount.id == Letter.intimate_account_id, is_writable_by(Letter.sender_id))
        .correlate_except(IntimateAccount)
    )
    is_sender_suspended = exists().where(User.id == Letter.sender_id, User.suspended_at.is_not(None))
    return case(
        (Letter.recipient_kind == RecipientKind.FRIEND, are_friends(Letter.sender_id, Letter.recipient_user_id)),
        (Letter.recipient_kind == RecipientKind.INTIMATE_ACCOUNT, is_account_writable),
        (Letter.recipient_kind == RecipientKind.OPEN, ~is_sender_suspended.correlate_except(User)),
        else_=true(),
    )
