from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.environment import DevEnvironment
from dev.factories import create_draft_content, create_sent_letter, create_text_element
from dev.sample_data.landscapes import Scene
from dev.sample_data.media import create_photo, create_photo_element
from dev.sample_data.people import SamplePeople
from waxwing.intimate_accounts.activation import activate_account, create_activation_code
from waxwing.intimate_accounts.entries import add_entry
from waxwing.intimate_accounts.hearts import send_heart
from waxwing.intimate_accounts.models import IntimateAccount, IntimateAccountKind
from waxwing.intimate_accounts.schemas import IntimateAccountInput, NoteEntryInput, PhotoEntryInput
from waxwing.intimate_accounts.service import create_account
from waxwing.letters.models import OpeningTrigger, RecipientKind
from waxwing.letters.schemas import Recipient
from waxwing.letters.service import mark_opened
from waxwing.letters.stationery import Paper, Stamp
from waxwing.users.models import User

DAY = timedelta(days=1)
# Stands for two years of hearts and letters that the sample data does not hold.
EARLIER_INTIMACY = 1306


async def seed_intimate_accounts(environment: DevEnvironment, people: SamplePeople) -> None:
    await seed_held_account(environment, people)
    await seed_partner_account(environment, people)
    await seed_future_child_account(environment, people)


async def create_shared_account(
    session: AsyncSession, owner: User, holder: User, kind: IntimateAccountKind, now: datetime
) -> IntimateAccount:
    values = IntimateAccountInput(kind=kind, name=holder.nickname, due_date=None)
    account = await create_account(session, owner, values, now)
    activation_code = await create_activation_code(session, owner.id, account.id, now)
    return await activate_account(session, holder, activation_code.code, now)


async def add_note(session: AsyncSession, author: User, account_id: UUID, text: str, now: datetime) -> None:
    await add_entry(session, author, account_id, uuid4(), NoteEntryInput(kind="note", text=text), now)


async def seed_held_account(environment: DevEnvironment, people: SamplePeople) -> None:
    now, dad, lena = environment.clock.now(), people.dad, people.lena
    async with environment.context.session_factory.begin() as session:
        account = await create_shared_account(session, dad, lena, IntimateAccountKind.CHILD, now - 780 * DAY)
        text = "You were six when you asked who writes to the postman. We left him a drawing every Friday after that."
        await add_note(session, dad, account.id, text, now - 770 * DAY)
        await add_note(session, lena, account.id, "I still sharpen pencils the way you showed me.", now - 40 * DAY)


async def seed_partner_account(environment: DevEnvironment, people: SamplePeople) -> None:
    now, lena, sam = environment.clock.now(), people.lena, people.sam
    photo = await create_photo_element(environment, sam.id, Scene.NIGHT, "4 a.m., from the ward roof")
    async with environment.context.session_factory.begin() as session:
        account = await create_shared_account(session, lena, sam, IntimateAccountKind.PARTNER, now - 700 * DAY)
        account.intimacy = EARLIER_INTIMACY
        await add_note(session, sam, account.id, "You left the porch light on again. I noticed.", now - 19 * DAY)
        wish = "A wish for this year: one whole weekend with no plans at all."
        await add_note(session, lena, account.id, wish, now - 4 * DAY)

        text = (
            "From the night shift\nEveryone here is finally asleep. I keep saving things up to tell you at breakfast."
        )
        recipient = Recipient(kind=RecipientKind.INTIMATE_ACCOUNT, id=account.id, name=lena.nickname)
        content = create_draft_content(recipient, [create_text_element(text), photo], stamp=Stamp.LANTERN)
        letter = await create_sent_letter(session, sam.id, content, now - DAY)
        await mark_opened(session, lena.id, letter.id, now - DAY)
        for _ in range(3):
            await send_heart(session, lena, account.id, now)


async def seed_future_child_account(environment: DevEnvironment, people: SamplePeople) -> None:
    now, lena = environment.clock.now(), people.lena
    photo = await create_photo(environment, lena.id, Scene.MEADOW)
    due_date = (now + 128 * DAY).date()
    values = IntimateAccountInput(kind=IntimateAccountKind.FUTURE_CHILD, name="Little Bean", due_date=due_date)
    async with environment.context.session_factory.begin() as session:
        account = await create_account(session, lena, values, now - 100 * DAY)
        await add_note(
            session, lena, account.id, "Two lines on the test. We sat on the stairs for an hour.", now - 100 * DAY
        )
        photo_entry = PhotoEntryInput(kind="photo", media_key=photo.key, text="The view from your room")
        await add_entry(session, lena, account.id, uuid4(), photo_entry, now - 16 * DAY)

        text = "Before we’ve met\nWe don’t know your name yet, and already we save you the best of every day."
        content = create_draft_content(
            Recipient(kind=RecipientKind.INTIMATE_ACCOUNT, id=account.id, name=account.name),
            [create_text_element(text)],
            trigger=OpeningTrigger.TAP_SEAL,
            paper=Paper.BLOSSOM,
            stamp=Stamp.KITE,
        )
        await create_sent_letter(session, lena.id, content, now - 7 * DAY)
        await add_note(
            session, lena, account.id, "You kicked during the slow movement. We’re taking it as a review.", now
        )
