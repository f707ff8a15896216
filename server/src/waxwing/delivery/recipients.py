from sqlalchemy import ColumnElement, case, true

from waxwing.friends.conditions import are_friends
from waxwing.letters.models import Letter, RecipientKind


def is_recipient_reachable() -> ColumnElement[bool]:
    """Return the SQL condition that the sender of a `Letter` row may still write to its recipient."""
    return case(
        (Letter.recipient_kind == RecipientKind.FRIEND, are_friends(Letter.sender_id, Letter.recipient_user_id)),
        else_=true(),
    )
