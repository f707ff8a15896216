from datetime import date, timedelta
from uuid import uuid4

from dev.environment import DevEnvironment
from dev.factories import create_friend_recipient
from dev.sample_data.people import SamplePeople
from waxwing.important_days.schemas import ImportantDayInput
from waxwing.important_days.service import save_day

LUNAR_NEW_YEAR = date(2024, 2, 10)


async def seed_important_days(environment: DevEnvironment, people: SamplePeople) -> None:
    today = environment.clock.now().date()
    days = [
        ("Grandma’s birthday", today + timedelta(days=5), True, "yearly", 7, None),
        ("Lunar New Year", LUNAR_NEW_YEAR, True, "yearly", 7, None),
        ("Six years with Sam", today + timedelta(days=70), False, "yearly", 3, people.sam),
        ("Dad retires", today + timedelta(days=89), False, "none", 1, people.dad),
        ("Mei’s birthday", today + timedelta(days=143), False, "yearly", 0, people.mei),
        ("We moved to the coast", today - timedelta(days=412), False, "none", 0, None),
    ]
    async with environment.context.session_factory.begin() as session:
        for title, day_date, is_lunar, repeat, lead_days, friend in days:
            values = ImportantDayInput(
                title=title,
                date=day_date,
                is_lunar=is_lunar,
                repeat=repeat,
                lead_days=lead_days,
                recipient=create_friend_recipient(friend) if friend else None,
            )
            await save_day(session, people.lena.id, uuid4(), values)
