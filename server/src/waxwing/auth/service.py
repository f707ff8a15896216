from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.auth.contacts import Contact, ContactKind
from waxwing.auth.errors import ContactTakenError
from waxwing.realtime.events import SESSION_REVOKED_TOPIC, publish_event
from waxwing.users.models import User, UserSession
from waxwing.users.service import create_user


async def find_user_by_contact(session: AsyncSession, contact: Contact) -> User | None:
    column = User.phone if contact.kind is ContactKind.PHONE else User.email
    user: User | None = await session.scalar(select(User).where(column == contact.value))
    return user


async def get_or_create_user(session: AsyncSession, contact: Contact, now: datetime) -> User:
    if user := await find_user_by_contact(session, contact):
        return user
    if contact.kind is ContactKind.PHONE:
        return await create_user(session, now, phone=contact.value, email=None)
    return await create_user(session, now, phone=None, email=contact.value)


async def set_contact(session: AsyncSession, user: User, contact: Contact) -> None:
    owner = await find_user_by_contact(session, contact)
    if owner is not None and owner.id != user.id:
        raise ContactTakenError(f"contact kind={contact.kind} belongs to another user")
    if contact.kind is ContactKind.PHONE:
        user.phone = contact.value
    else:
        user.email = contact.value


async def revoke_session(session: AsyncSession, user_id: UUID, user_session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user_session_id))
    await publish_event(session, [user_id], SESSION_REVOKED_TOPIC, user_session_id)
