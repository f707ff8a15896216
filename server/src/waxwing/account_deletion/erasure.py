"""Removes a user's personal data. A new table that holds any needs a step here."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.account_deletion.preview import is_undelivered_letter_of
from waxwing.auth.models import SignInCode
from waxwing.exports.models import Export
from waxwing.exports.service import delete_exports
from waxwing.friends.models import Block, FriendRequest, Friendship
from waxwing.gallery.erasure import erase_gallery_data
from waxwing.gallery.models import GalleryPost
from waxwing.important_days.models import ImportantDay
from waxwing.intimate_accounts import service as account_service
from waxwing.intimate_accounts.conditions import is_visible_to
from waxwing.intimate_accounts.models import HeartCounter, IntimateAccount, IntimateEntry
from waxwing.letter_links.models import LetterLink
from waxwing.letters.models import DELIVERED_STATES, Letter, MailboxEntry
from waxwing.media.models import Media
from waxwing.media_access.cleanup import delete_if_unreferenced
from waxwing.moderation.erasure import erase_moderation_data
from waxwing.orders.models import Order
from waxwing.push.models import MutedPushCategory
from waxwing.realtime.events import SESSION_REVOKED_TOPIC, publish_event
from waxwing.red_envelopes.models import RedEnvelope
from waxwing.rooms.models import RoomMember, RoomMessage
from waxwing.rooms.service import leave_room
from waxwing.steps.models import StepDay, StepSharingOptOut
from waxwing.users.models import Role, User, UserSession
from waxwing.wallet.models import Withdrawal
from waxwing.worries.models import Answer, HiddenWorry, Worry
from waxwing.worries.service import refresh_answer_count

# Every row in which one of these columns names the user is deleted.
OWNER_COLUMNS = [
    UserSession.user_id,
    MutedPushCategory.user_id,
    Friendship.user_id,
    Friendship.friend_id,
    FriendRequest.sender_id,
    FriendRequest.recipient_id,
    Block.blocker_id,
    Block.blocked_id,
    MailboxEntry.user_id,
    ImportantDay.user_id,
    HeartCounter.user_id,
    StepDay.user_id,
    StepSharingOptOut.user_id,
    RoomMessage.author_id,
    HiddenWorry.user_id,
    Worry.author_id,
]


async def erase_user(session: AsyncSession, user: User, now: datetime, *, should_delete_posts: bool) -> None:
    await leave_intimate_accounts(session, user.id, now)
    await leave_rooms(session, user.id)
    await erase_answers(session, user.id)
    for column in OWNER_COLUMNS:
        await session.execute(delete(column.class_).where(column == user.id))
    await erase_gallery_data(session, user.id, should_delete_posts=should_delete_posts)
    await erase_letters(session, user.id)
    await erase_moderation_data(session, user.id)
    await erase_greetings(session, user.id)
    await delete_exports(session, Export.user_id == user.id, now)
    await session.execute(update(ImportantDay).filter_by(friend_id=user.id).values(friend_id=None))
    await session.execute(update(Order).filter_by(user_id=user.id).values(address=None, tracking_number=None))
    await session.execute(update(Withdrawal).filter_by(user_id=user.id).values(account_name="", account_number=""))
    await erase_profile(session, user, now)
    await delete_if_unreferenced(session, Media.owner_id == user.id, now)
    await publish_event(session, [user.id], SESSION_REVOKED_TOPIC)


async def leave_intimate_accounts(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    accounts = await session.scalars(select(IntimateAccount).where(is_visible_to(user_id)).order_by(IntimateAccount.id))
    for account in accounts.all():
        if account.activated_at is not None:
            await account_service.close_account(session, user_id, account.id, now)
        await account_service.delete_account(session, user_id, account.id)


async def leave_rooms(session: AsyncSession, user_id: UUID) -> None:
    room_ids = await session.scalars(select(RoomMember.room_id).filter_by(user_id=user_id).order_by(RoomMember.room_id))
    for room_id in room_ids.all():
        await leave_room(session, room_id, user_id)


async def erase_answers(session: AsyncSession, user_id: UUID) -> None:
    worry_ids = await session.scalars(delete(Answer).filter_by(author_id=user_id).returning(Answer.worry_id))
    for worry_id in sorted(set(worry_ids)):
        await refresh_answer_count(session, worry_id)


async def erase_letters(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's letters, except those that a Mailbox, an intimate account or a post still holds."""
    is_sent, is_addressed = Letter.sender_id == user_id, Letter.recipient_user_id == user_id
    is_kept = or_(
        exists().where(MailboxEntry.letter_id == Letter.id),
        exists().where(IntimateEntry.letter_id == Letter.id),
        exists().where(GalleryPost.letter_id == Letter.id),
    )
    # The rows stay, because they record that a recipient took a link down.
    is_linked = LetterLink.letter_id.in_(select(Letter.id).where(is_sent | is_addressed))
    await session.execute(update(LetterLink).where(is_linked).values(token=None))
    await session.execute(delete(Letter).where(is_undelivered_letter_of(user_id)))
    await session.execute(delete(Letter).where(is_sent | is_addressed, Letter.state.in_(DELIVERED_STATES), ~is_kept))
    # recipient_name copies the user's nickname, or the name on a postal address that the user entered.
    await session.execute(
        update(Letter).where(is_addressed | (is_sent & Letter.recipient_user_id.is_(None))).values(recipient_name="")
    )


async def erase_greetings(session: AsyncSession, user_id: UUID) -> None:
    """Blank the greetings of the user's envelopes, except in the letters that `erase_letters` kept."""
    envelope_ids = select(Order.id).filter_by(user_id=user_id, letter_id=None)
    await session.execute(update(RedEnvelope).where(RedEnvelope.id.in_(envelope_ids)).values(greeting=""))


async def erase_profile(session: AsyncSession, user: User, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.contact.in_([user.phone, user.email])))
    user.nickname = ""
    user.public_id = user.id.hex
    user.phone = user.email = user.avatar_media_key = None
    user.time_zone = "UTC"
    user.role = Role.USER
    user.deleted_at = now
    await session.flush()
