from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import DevEnvironment
from dev.sample_data.people import SamplePeople
from waxwing.orders.models import Order
from waxwing.payments.outcomes import record_payment
from waxwing.worries.models import Worry
from waxwing.worries.rewards import create_reward_order
from waxwing.worries.schemas import RewardItem, WorryTextInput
from waxwing.worries.service import create_answer, create_worry

ANSWER_INTERVAL = timedelta(minutes=25)


async def seed_reward(environment: DevEnvironment, session: AsyncSession, worry: Worry, answer_id: UUID) -> None:
    now, order_id = environment.clock.now(), uuid4()
    item = RewardItem(
        kind="reward",
        worry_id=worry.id,
        answer_id=answer_id,
        amount_cents=888,
        share_count=1,
        greeting="She knew the photo",
    )
    await create_reward_order(session, environment.context.settings, worry.author_id, order_id, item, now)
    await record_payment(session, await session.get_one(Order, order_id), None, now)


async def seed_worries(environment: DevEnvironment, people: SamplePeople) -> None:
    # Each thread is (age, author, text, answers).
    threads = [
        (
            timedelta(minutes=20),
            people.noor,
            "I moved here for a job in autumn and I still eat lunch alone. How do grown-ups make friends?",
            [],
        ),
        (
            timedelta(hours=2),
            people.sam,
            "My brother and I haven’t spoken in three years. I’ve started the letter eleven times.",
            [(people.amara, "Send the twelfth, even if it only says that there were eleven before it.")],
        ),
        (
            timedelta(hours=7),
            people.lena,
            "I was offered the job I always wanted, in another city. Why do I only feel like crying?",
            [
                (people.jonas, "Because you’d be leaving something good. That doesn’t make it the wrong choice."),
                (people.amara, "I cried all the way to my new flat. A year on, I have two homes instead of one."),
                (people.lena, "Two homes. I hadn’t thought of it as adding one."),
            ],
        ),
        (
            timedelta(days=2),
            people.jonas,
            "My grandmother has started to forget my name. I don’t know what to say when I visit.",
            [
                (people.lena, "Bring something she can hold, like a photograph. She may know you without the name."),
                (people.mei, "Mine still knew every song from her twenties. We sang instead of talking."),
            ],
        ),
    ]
    now = environment.clock.now()
    async with environment.context.session_factory.begin() as session:
        for age, author, text, answers in threads:
            worry = await create_worry(session, author.id, WorryTextInput(text=text), now - age)
            for number, (answerer, answer_text) in enumerate(answers, start=1):
                answered_at = worry.created_at + number * ANSWER_INTERVAL
                answer = await create_answer(session, worry, answerer.id, WorryTextInput(text=answer_text), answered_at)
                answer.is_thanked = number == 1
                if answerer is people.lena and author is not people.lena:
                    await seed_reward(environment, session, worry, answer.id)
