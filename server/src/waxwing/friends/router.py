from uuid import UUID

from fastapi import APIRouter

from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.pagination import Page, Pagination
from waxwing.friends import queries, service
from waxwing.friends.schemas import FriendRequestInput, FriendRequestLists, FriendRequestResult
from waxwing.users.dependencies import CurrentUser
from waxwing.users.schemas import UserSummary

router = APIRouter(tags=[service.FRIENDS_TOPIC])


@router.get("/friends")
async def list_friends(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[UserSummary]:
    return await queries.list_friends(session, user.id, page)


@router.delete("/friends/{user_id}", status_code=204)
async def remove_friend(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.end_friendship(session, user.id, user_id)


@router.get("/friend-requests")
async def list_friend_requests(user: CurrentUser, session: DatabaseSession) -> FriendRequestLists:
    return await queries.list_friend_requests(session, user.id)


@router.post("/friend-requests")
async def send_friend_request(
    body: FriendRequestInput, user: CurrentUser, context: Context, session: DatabaseSession, now: Now
) -> FriendRequestResult:
    await context.rate_limiter.enforce_limit(service.FRIEND_REQUESTS_PER_USER, user.id)
    recipient = await service.get_user_by_public_id(session, body.public_id)
    status = await service.request_friendship(session, user, recipient, now)
    return FriendRequestResult(user=UserSummary.model_validate(recipient), status=status)


@router.post("/friend-requests/{user_id}/accept", status_code=204)
async def accept_friend_request(user_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await service.accept_request(session, user, user_id, now)


@router.delete("/friend-requests/{user_id}", status_code=204)
async def delete_friend_request(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Decline a request from user_id, or withdraw one to user_id."""
    await service.delete_requests(session, user.id, user_id)
