"""The account data in an export, as JSON only."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.friends.models import Block, Friendship
from waxwing.gallery.models import Follow, GalleryPost
from waxwing.important_days.models import ImportantDay
from waxwing.orders.models import Order
from waxwing.red_envelopes.models import RedEnvelope
from waxwing.steps.models import StepDay
from waxwing.users.models import User
from waxwing.wallet.models import LedgerEntry, Withdrawal


def select_records(user_id: UUID) -> dict[str, Select[*tuple[Any, ...]]]:
    """Columns are listed by name, so that a column added later is not exported by accident."""
    return {
        "profile": select(
            User.nickname, User.public_id, User.phone, User.email, User.avatar_media_key, User.created_at
        ).where(User.id == user_id),
        "friends": select(User.nickname, Friendship.created_at)
        .join(Friendship, Friendship.friend_id == User.id)
        .where(Friendship.user_id == user_id),
        "blocked": select(User.nickname).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == user_id),
        "following": select(User.nickname)
        .join(Follow, Follow.author_id == User.id)
        .where(Follow.follower_id == user_id),
        "days": select(
            ImportantDay.title, ImportantDay.date, ImportantDay.is_lunar, ImportantDay.repeat, ImportantDay.lead_days
        ).where(ImportantDay.user_id == user_id),
        "posts": select(GalleryPost.letter_id, GalleryPost.title, GalleryPost.note, GalleryPost.published_at).where(
            GalleryPost.author_id == user_id
        ),
        "orders": select(
            Order.kind,
            Order.state,
            Order.amount_cents,
            Order.letter_id,
            Order.address,
            RedEnvelope.greeting,
            Order.created_at,
        )
        .outerjoin_from(Order, RedEnvelope)
        .where(Order.user_id == user_id),
        "wallet": select(LedgerEntry.kind, LedgerEntry.amount_cents, LedgerEntry.created_at).where(
            LedgerEntry.wallet_user_id == user_id
        ),
        "withdrawals": select(
            Withdrawal.state,
            Withdrawal.amount_cents,
            Withdrawal.account_name,
            Withdrawal.account_number,
            Withdrawal.created_at,
        ).where(Withdrawal.user_id == user_id),
        "steps": select(StepDay.local_date, StepDay.step_count).where(StepDay.user_id == user_id),
    }


async def load_records(session: AsyncSession, user_id: UUID) -> dict[str, list[dict[str, object]]]:
    records = {}
    for name, statement in select_records(user_id).items():
        rows = (await session.execute(statement)).mappings()
        records[name] = [{to_camel(column): value for column, value in row.items()} for row in rows]
    return records
