"""Every use of an upload. A table that stores a media key needs an entry in both lists."""

from collections.abc import Callable

from sqlalchemy import ColumnElement, exists, false

from waxwing.gallery.models import GalleryPost
from waxwing.gallery.posts import is_post_readable
from waxwing.gifts.models import Gift
from waxwing.intimate_accounts.conditions import is_visible_to
from waxwing.intimate_accounts.models import IntimateAccount, IntimateEntry
from waxwing.letters.models import LetterElement, MailboxEntry
from waxwing.media.models import Media
from waxwing.moderation.cases import is_element_reported
from waxwing.users.models import Role, User


def is_own_upload(viewer: User) -> ColumnElement[bool]:
    return Media.owner_id == viewer.id


def is_avatar(_viewer: User) -> ColumnElement[bool]:
    return exists().where(User.avatar_media_key == Media.key)


def is_in_mailbox_letter(viewer: User) -> ColumnElement[bool]:
    return exists().where(
        LetterElement.media_key == Media.key,
        MailboxEntry.letter_id == LetterElement.letter_id,
        MailboxEntry.user_id == viewer.id,
    )


def is_gift_picture(_viewer: User) -> ColumnElement[bool]:
    return exists().where(Gift.image_media_key == Media.key)


def is_in_intimate_entry(viewer: User) -> ColumnElement[bool]:
    return exists().where(
        IntimateEntry.media_key == Media.key, IntimateAccount.id == IntimateEntry.account_id, is_visible_to(viewer.id)
    )


def is_in_readable_post(viewer: User) -> ColumnElement[bool]:
    return exists().where(
        LetterElement.media_key == Media.key,
        GalleryPost.letter_id == LetterElement.letter_id,
        is_post_readable(viewer.id),
    )


def is_in_reported_letter(viewer: User) -> ColumnElement[bool]:
    if viewer.role is not Role.MODERATOR:
        return false()
    return exists().where(LetterElement.media_key == Media.key, is_element_reported())


# Each rule returns a condition on Media. A viewer may see an upload for which any rule holds.
ACCESS_RULES: list[Callable[[User], ColumnElement[bool]]] = [
    is_own_upload,
    is_avatar,
    is_in_mailbox_letter,
    is_gift_picture,
    is_in_intimate_entry,
    is_in_readable_post,
    is_in_reported_letter,
]

# The clean-up keeps an upload that any of these indexed columns names.
REFERENCE_COLUMNS = [
    LetterElement.media_key,
    User.avatar_media_key,
    Gift.image_media_key,
    IntimateEntry.media_key,
]
