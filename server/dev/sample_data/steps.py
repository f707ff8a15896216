from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import DevEnvironment
from dev.sample_data.people import SamplePeople
from waxwing.rooms.messages import send_message
from waxwing.rooms.service import create_room
from waxwing.steps.models import StepDay

# The ranking stays filled in every time zone, and for a week after seeding.
SEEDED_DAY_OFFSETS = range(-1, 8)


def seed_step_days(session: AsyncSession, people: SamplePeople, now: datetime) -> None:
    step_counts = [(people.dad, 11_204), (people.mei, 6_980), (people.sam, 4_112), (people.jonas, 2_530)]
    session.add_all(
        StepDay(user_id=user.id, local_date=now.date() + timedelta(days=offset), step_count=step_count, synced_at=now)
        for user, step_count in step_counts
        for offset in SEEDED_DAY_OFFSETS
    )


async def seed_rooms(session: AsyncSession, people: SamplePeople, now: datetime) -> None:
    # Each message is (minutes ago, author, text).
    conversations = {
        "Dad and me": [
            (3_000, people.dad, "The dog has decided that we take the long way now."),
            (2_950, people.lena, "So that is how you keep winning."),
        ],
        "Sunday walkers": [
            (1_500, people.mei, "Canal path tomorrow? The herons are back."),
            (1_490, people.lena, "Yes! Ten o’clock at the footbridge."),
            (1_484, people.jonas, "I’ll come if there is cake at the end of it."),
            (95, people.lena, "On my way. I’ve got the flask."),
            (42, people.sam, "Overslept. Don’t wait, I’ll meet you at the lock."),
            (12, people.mei, "Two herons and a kingfisher so far."),
            (11, people.mei, "Jonas is counting the steps to the bakery."),
        ],
    }
    for name, messages in conversations.items():
        member_ids = {author.id for _, author, _ in messages}
        room = await create_room(session, people.lena, name, member_ids, now - timedelta(days=30))
        for minutes_ago, author, text in messages:
            await send_message(session, room.id, author, uuid4(), text, now - timedelta(minutes=minutes_ago))


async def seed_steps(environment: DevEnvironment, people: SamplePeople) -> None:
    now = environment.clock.now()
    async with environment.context.session_factory.begin() as session:
        seed_step_days(session, people, now)
        await seed_rooms(session, people, now)
