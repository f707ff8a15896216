from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from waxwing.context import Context, DatabaseSession
from waxwing.core.errors import UnauthorizedError
from waxwing.users.models import User
from waxwing.users.sessions import decode_session_id, get_session_user

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_user_session_id(credentials: BearerCredentials, context: Context) -> UUID:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no Bearer token")
    return decode_session_id(credentials.credentials, context.settings)


UserSessionId = Annotated[UUID, Depends(get_user_session_id)]


async def get_current_user(user_session_id: UserSessionId, session: DatabaseSession) -> User:
    return await get_session_user(session, user_session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
