from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.friends.queries import count_friends
from waxwing.letters.mailbox import count_mailbox_letters
from waxwing.media.models import MediaKind
from waxwing.media.ownership import get_owned_media
from waxwing.profiles.schemas import ProfileInput, ProfileStatistics
from waxwing.users.models import User


async def update_profile(session: AsyncSession, user: User, profile: ProfileInput, now: datetime) -> None:
    """Store profile. The first call ends onboarding and records acceptance of the terms."""
    if profile.avatar_media_key:
        await get_owned_media(session, user.id, {profile.avatar_media_key: MediaKind.IMAGE})
    user.nickname = profile.nickname
    user.avatar_media_key = profile.avatar_media_key
    user.avatar_color_index = profile.avatar_color_index
    user.terms_accepted_at = user.terms_accepted_at or now


async def get_statistics(session: AsyncSession, user_id: UUID) -> ProfileStatistics:
    written_count, received_count = await count_mailbox_letters(session, user_id)
    return ProfileStatistics(
        written_count=written_count, received_count=received_count, friend_count=await count_friends(session, user_id)
    )
