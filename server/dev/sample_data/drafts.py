from datetime import timedelta
from uuid import uuid4

from dev.environment import DevEnvironment
from dev.factories import create_draft_content, create_friend_recipient, create_text_element
from dev.sample_data.people import SamplePeople
from waxwing.letters.drafts import save_draft
from waxwing.letters.elements import StickerElement
from waxwing.letters.models import OpeningTrigger, RecipientKind
from waxwing.letters.schemas import DraftInput, Recipient
from waxwing.letters.stationery import Paper, Stamp, Sticker

TO_DAD = """Dear Dad,
I finally tried your bread recipe. You wrote “bake until it sounds right”, so I stood in the kitchen knocking on a \
loaf like a neighbour.
It did not sound right. Please send the missing step."""

TO_FUTURE_LENA = """Things I hope you still do:
Take the long way home along the canal. Buy the ugly pears. Ring Grandma on Sundays, even when there is no news."""


async def seed_drafts(environment: DevEnvironment, people: SamplePeople) -> None:
    now = environment.clock.now()
    to_dad = create_draft_content(
        create_friend_recipient(people.dad),
        [create_text_element(TO_DAD), StickerElement(id=uuid4(), kind="sticker", sticker=Sticker.TEACUP)],
        trigger=OpeningTrigger.TAP_SEAL,
        stamp=Stamp.TEAPOT,
    )
    to_future_lena = create_draft_content(
        Recipient(kind=RecipientKind.SELF, id=None, name=""),
        [create_text_element(TO_FUTURE_LENA)],
        trigger=OpeningTrigger.MUSIC,
        paper=Paper.AIRMAIL,
        stamp=Stamp.MOON,
        send_at=(now + timedelta(days=365)).replace(hour=8, minute=0, second=0, microsecond=0),
    )
    async with environment.context.session_factory.begin() as session:
        for content, age in ((to_dad, timedelta(hours=3)), (to_future_lena, timedelta(days=4))):
            await save_draft(session, people.lena.id, uuid4(), DraftInput(base_revision=0, content=content), now - age)
