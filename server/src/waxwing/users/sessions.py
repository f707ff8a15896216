"""Session tokens: JWTs that name a revocable row of user_sessions."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from waxwing.core.errors import UnauthorizedError
from waxwing.core.settings import Settings
from waxwing.users.models import User, UserSession

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "waxwing:session"
TOKEN_TTL = timedelta(days=365)

SELECT_SESSION_USER = select(User).join(UserSession).where(UserSession.id == bindparam("user_session_id"))
SELECT_SESSION_USER_ID = select(UserSession.user_id).where(UserSession.id == bindparam("user_session_id"))


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def create_session_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    issued_at = datetime.now(UTC)
    user_session = UserSession(user_id=user_id, created_at=issued_at)
    session.add(user_session)
    await session.flush()
    claims = {"sid": str(user_session.id), "aud": TOKEN_AUDIENCE, "exp": issued_at + TOKEN_TTL}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


def decode_session_id(token: str, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session token is invalid or expired") from error
    return UUID(claims["sid"])


async def get_session_user(session: AsyncSession, user_session_id: UUID) -> User:
    user: User | None = await session.scalar(SELECT_SESSION_USER, {"user_session_id": user_session_id})
    if user is None:
        raise UnauthorizedError(f"user_session_id={user_session_id} is revoked")
    return user


async def get_session_user_id(connection: AsyncConnection, user_session_id: UUID) -> UUID:
    user_id: UUID | None = await connection.scalar(SELECT_SESSION_USER_ID, {"user_session_id": user_session_id})
    if user_id is None:
        raise UnauthorizedError(f"user_session_id={user_session_id} is revoked")
    return user_id
