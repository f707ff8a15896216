import secrets
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.codes import generate_code
from waxwing.core.errors import ApiError
from waxwing.core.limits import AVATAR_COLOR_COUNT, PUBLIC_ID_LENGTH
from waxwing.users.models import User


class SuspendedError(ApiError):
    status_code = 403
    code = "suspended"


async def create_user(session: AsyncSession, now: datetime, *, phone: str | None, email: str | None) -> User:
    user = User(
        public_id=generate_code(PUBLIC_ID_LENGTH),
        avatar_color_index=secrets.randbelow(AVATAR_COLOR_COUNT),
        phone=phone,
        email=email,
        created_at=now,
    )
    session.add(user)
    await session.flush()
    return user


def check_not_suspended(user: User) -> None:
    if user.is_suspended:
        raise SuspendedError(f"user_id={user.id} is suspended")
