from dev.environment import DevEnvironment
from dev.sample_data.people import SamplePeople


async def seed_drafts(environment: DevEnvironment, people: SamplePeople) -> None:
    pass
