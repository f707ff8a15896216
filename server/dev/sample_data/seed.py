from dev.environment import DevEnvironment
from dev.sample_data.drafts import seed_drafts
from dev.sample_data.gallery import seed_gallery
from dev.sample_data.goods import seed_goods
from dev.sample_data.important_days import seed_important_days
from dev.sample_data.intimate_accounts import seed_intimate_accounts
from dev.sample_data.letters import seed_letters
from dev.sample_data.money import seed_money
from dev.sample_data.people import seed_people
from dev.sample_data.steps import seed_steps
from dev.sample_data.worries import seed_worries


async def seed_sample_data(environment: DevEnvironment) -> None:
    async with environment.context.session_factory.begin() as session:
        people = await seed_people(session, environment.clock.now())
    await seed_letters(environment, people)
    await seed_drafts(environment, people)
    await seed_money(environment, people)
    await seed_goods(environment, people)
    await seed_intimate_accounts(environment, people)
    await seed_important_days(environment, people)
    await seed_gallery(environment, people)
    await seed_worries(environment, people)
    await seed_steps(environment, people)
