from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import create_uuid_array
from waxwing.media.models import Media
from waxwing.media_access.rules import ACCESS_RULES
from waxwing.users.models import User


async def list_visible_media(session: AsyncSession, viewer: User, keys: Sequence[UUID]) -> Sequence[Media]:
    is_visible = or_(*(rule(viewer) for rule in ACCESS_RULES))
    return (await session.scalars(select(Media).where(Media.key == any_(create_uuid_array(keys)), is_visible))).all()
