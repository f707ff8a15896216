from dev.environment import DevEnvironment
from dev.sample_data.people import SamplePeople


async def seed_money(environment: DevEnvironment, people: SamplePeople) -> None:
    pass
