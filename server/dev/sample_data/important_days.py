from dev.environment import DevEnvironment
from dev.sample_data.people import SamplePeople


async def seed_important_days(environment: DevEnvironment, people: SamplePeople) -> None:
    pass
