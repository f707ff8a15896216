from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.text import LocalizedText
from waxwing.push.service import Push, PushCategory, enqueue_pushes
from waxwing.realtime.events import publish_event
from waxwing.users.models import Role, User

MODERATION_TOPIC = "moderation"
PROFILE_TOPIC = "profile"

REMOVED_TEXT = LocalizedText(
    en="A moderator removed something that you posted, after it was reported.",
    zh="你发布的一条内容被举报，管理员已将其移除。",
)
SUSPENDED_TEXT = LocalizedText(
    en="Your account is suspended from public posting. Your letters are not affected.",
    zh="你的账号已被暂停公开发言，写信和收信不受影响。",
)
SUSPENSION_LIFTED_TEXT = LocalizedText(
    en="Your suspension has ended. You can post again.", zh="你的账号已恢复，可以再次公开发言了。"
)


async def notify_moderators(session: AsyncSession) -> None:
    moderator_ids = await session.scalars(select(User.id).filter_by(role=Role.MODERATOR))
    await publish_event(session, moderator_ids, MODERATION_TOPIC)


def notify_removal(session: AsyncSession, author_id: UUID, now: datetime) -> None:
    enqueue_pushes(session, [Push(author_id, PushCategory.COMMUNITY, REMOVED_TEXT, "/explore")], now)


async def notify_suspension_change(session: AsyncSession, user: User, now: datetime) -> None:
    text = SUSPENDED_TEXT if user.is_suspended else SUSPENSION_LIFTED_TEXT
    enqueue_pushes(session, [Push(user.id, PushCategory.COMMUNITY, text, "/me")], now)
    await publish_event(session, [user.id], PROFILE_TOPIC)
