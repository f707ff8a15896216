from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories import create_onboarded_user
from waxwing.friends.service import create_friendship, request_friendship
from waxwing.users.models import User


@dataclass(frozen=True)
class SamplePeople:
    """Lena is the main test login. Noor has asked to be her friend; the others are her friends."""

    lena: User
    mei: User
    dad: User
    jonas: User
    amara: User
    sam: User
    noor: User


async def seed_people(session: AsyncSession, now: datetime) -> SamplePeople:
    joined_at = now - timedelta(days=800)

    async def create_person(nickname: str, avatar_color_index: int) -> User:
        user = await create_onboarded_user(session, nickname, joined_at, email=f"{nickname.lower()}@example.com")
        user.avatar_color_index = avatar_color_index
        return user

    people = SamplePeople(
        lena=await create_person("Lena", 0),
        mei=await create_person("Mei", 1),
        dad=await create_person("Dad", 3),
        jonas=await create_person("Jonas", 4),
        amara=await create_person("Amara", 5),
        sam=await create_person("Sam", 2),
        noor=await create_person("Noor", 3),
    )
    for friend in (people.mei, people.dad, people.jonas, people.amara, people.sam):
        await create_friendship(session, people.lena.id, friend.id, joined_at)
    await create_friendship(session, people.mei.id, people.jonas.id, joined_at)
    await request_friendship(session, people.noor, people.lena, now - timedelta(hours=5))
    return people
