"""Block routes. They rank above the packages whose shared state a block ends."""

from uuid import UUID

from fastapi import APIRouter

from waxwing.context import DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.friends import queries as friend_queries
from waxwing.friends import service as friend_service
from waxwing.intimate_accounts.service import close_shared_accounts
from waxwing.users.dependencies import CurrentUser
from waxwing.users.schemas import UserSummary

router = APIRouter(prefix="/blocks", tags=[friend_service.FRIENDS_TOPIC])


@router.get("")
async def list_blocked_users(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[UserSummary]:
    return await friend_queries.list_blocked_users(session, user.id, page)


@router.put("/{user_id}", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await friend_service.create_block(session, user.id, user_id, now)
    await close_shared_accounts(session, user.id, user_id, now)


@router.delete("/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await friend_service.delete_block(session, user.id, user_id)
