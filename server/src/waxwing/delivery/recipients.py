from sqlalchemy import ColumnElement, case, exists, true

from waxwing.friends.conditions import are_friends
from waxwing.intimate_accounts.conditions import is_writable_by
from waxwing.intimate_accounts.models import IntimateAccount
from waxwing.letters.models import Letter, RecipientKind


def is_recipient_reachable() -> ColumnElement[bool]:
    """Return the SQL condition that the sender of a `Letter` row may still write to its recipient."""
    is_account_writable = (
        exists()
        .where(IntimateAccount.id == Letter.intimate_account_id, is_writable_by(Letter.sender_id))
        .correlate_except(IntimateAccount)
    )
    return case(
        (Letter.recipient_kind == RecipientKind.FRIEND, are_friends(Letter.sender_id, Letter.recipient_user_id)),
        (Letter.recipient_kind == RecipientKind.INTIMATE_ACCOUNT, is_account_writable),
        else_=true(),
    )
