from dev.environment import DevEnvironment
from dev.sample_data.people import SamplePeople


async def seed_steps(environment: DevEnvironment, people: SamplePeople) -> None:
    pass
