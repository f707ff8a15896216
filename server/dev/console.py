"""The /dev page, and the routes behind it that the end-to-end tests also call."""

from datetime import datetime, timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from dev.environment import Environment
from dev.factories import create_onboarded_user
from dev.fakes.inbox import InboxMessage
from dev.sample_data.seed import seed_sample_data
from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.errors import NotFoundError
from waxwing.core.schemas import ApiModel
from waxwing.providers.push import PushMessage
from waxwing.users.models import Role, User
from waxwing.users.sessions import create_session_token

router = APIRouter(prefix="/dev")


class ResetInput(ApiModel):
    has_sample_data: bool


class UserInput(ApiModel):
    nickname: str
    role: Role = Role.USER


class LoginInput(ApiModel):
    nickname: str


class Login(ApiModel):
    token: str
    user_id: UUID
    public_id: str
    nickname: str


class ClockInput(ApiModel):
    seconds: float


class ClockState(ApiModel):
    now: datetime
    offset_seconds: float


async def create_login(session: DatabaseSession, context: Context, user: User) -> Login:
    token = await create_session_token(session, context.settings, user.id)
    return Login(token=token, user_id=user.id, public_id=user.public_id, nickname=user.nickname)


@router.post("/reset", status_code=204)
async def reset_data(body: ResetInput, environment: Environment) -> None:
    await environment.reset()
    if body.has_sample_data:
        await seed_sample_data(environment)


@router.post("/users")
async def create_test_user(body: UserInput, session: DatabaseSession, context: Context, now: Now) -> Login:
    user = await create_onboarded_user(session, body.nickname, now)
    user.role = body.role
    return await create_login(session, context, user)


@router.post("/logins")
async def create_test_login(body: LoginInput, session: DatabaseSession, context: Context) -> Login:
    user = await session.scalar(select(User).where(User.nickname == body.nickname).order_by(User.created_at))
    if user is None:
        raise NotFoundError(f"no user has nickname={body.nickname}")
    return await create_login(session, context, user)


@router.get("/inbox")
async def list_inbox_messages(environment: Environment) -> list[InboxMessage]:
    return environment.inbox.messages


@router.get("/pushes")
async def list_pushes(environment: Environment, token: str | None = None) -> list[PushMessage]:
    return [message for message in environment.push_service.messages if token in (None, message.token)]


@router.get("/clock")
async def get_clock(environment: Environment) -> ClockState:
    return ClockState(now=environment.clock.now(), offset_seconds=environment.clock.offset.total_seconds())


@router.post("/clock/advance", status_code=204)
async def advance_clock(body: ClockInput, environment: Environment) -> None:
    environment.clock.advance_by(timedelta(seconds=body.seconds))
    await environment.run_worker_tasks()
