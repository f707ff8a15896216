from datetime import datetime, timedelta
from uuid import uuid4

from dev.environment import DevEnvironment
from dev.factories import create_draft_content, create_friend_recipient, create_sent_letter
from dev.sample_data import media
from dev.sample_data.markup import create_rich_text_element as create_text
from dev.sample_data.media import Scene
from dev.sample_data.people import SamplePeople
from waxwing.delivery.service import deliver_letters
from waxwing.letters.elements import Element, StickerElement
from waxwing.letters.models import OpeningTrigger, RecipientKind
from waxwing.letters.schemas import DraftContent, Recipient
from waxwing.letters.service import mark_opened
from waxwing.letters.stationery import Paper, Stamp, Sticker
from waxwing.users.models import User

FUTURE_ME = Recipient(kind=RecipientKind.SELF, id=None, name="")


def create_sticker(sticker: Sticker) -> StickerElement:
    return StickerElement(id=uuid4(), kind="sticker", sticker=sticker)


async def send_sample_letter(
    environment: DevEnvironment, sender: User, content: DraftContent, sent_at: datetime, *, is_opened: bool = False
) -> None:
    async with environment.context.session_factory.begin() as session:
        letter = await create_sent_letter(session, sender.id, content, sent_at)
        if content.send_at and content.send_at <= environment.clock.now():
            await deliver_letters(session, [letter.id], content.send_at)
        if is_opened and letter.recipient_user_id:
            await mark_opened(session, letter.recipient_user_id, letter.id, sent_at + timedelta(hours=3))


async def seed_letters(environment: DevEnvironment, people: SamplePeople) -> None:
    await seed_unread_letters(environment, people)
    await seed_opened_letters(environment, people)
    await seed_sent_letters(environment, people)
    await seed_future_me_letters(environment, people)


async def seed_unread_letters(environment: DevEnvironment, people: SamplePeople) -> None:
    now, to_lena = environment.clock.now(), create_friend_recipient(people.lena)
    elements: list[Element] = [
        create_text(
            "Dear Lena,",
            "The plum tree flowered early this year, and I thought of you. I walked up to _our_ hill to tell you so.",
        ),
        await media.create_photo_element(environment, people.mei.id, Scene.SUNSET),
        await media.create_audio_element(environment, people.mei.id),
        await media.create_handwriting_element(environment, people.mei.id, "Come home before it's over.\n— Mei"),
    ]
    content = create_draft_content(to_lena, elements, trigger=OpeningTrigger.TAP_SEAL, stamp=Stamp.PLUM)
    await send_sample_letter(environment, people.mei, content, now - timedelta(minutes=25))

    elements = [
        create_text(
            "Lena!",
            "# We got the flat.",
            "Fourth floor, no lift, and a kitchen the size of a stamp. But if you lean out of the bathroom window "
            "you can see the *actual sea*.",
        ),
        await media.create_photo_element(environment, people.sam.id, Scene.SEA, "The view (leaning required)"),
        create_text("I measured, and the cot fits under the window. We get the keys in March.", "Sam"),
        create_sticker(Sticker.HOUSE),
    ]
    content = create_draft_content(
        to_lena, elements, trigger=OpeningTrigger.ANIMATION, paper=Paper.AIRMAIL, stamp=Stamp.LIGHTHOUSE
    )
    await send_sample_letter(environment, people.sam, content, now - timedelta(days=2, hours=2))

    elements = [
        create_text(
            "Dear Lena,",
            "I finally had Oma’s music box mended. The man found a sequin in the works, which I believe is yours, "
            "from the summer we were nine and you were a mermaid.",
            "It snowed all night and the town has gone quiet. I wound it up and it sounded like her kitchen.",
        ),
        await media.create_photo_element(environment, people.jonas.id, Scene.SNOW, "From the attic, 7 a.m."),
        await media.create_handwriting_element(environment, people.jonas.id, "Yours, Jonas", media.BLACK_INK),
    ]
    content = create_draft_content(to_lena, elements, trigger=OpeningTrigger.MUSIC, stamp=Stamp.WAXWING)
    await send_sample_letter(environment, people.jonas, content, now - timedelta(days=5))


async def seed_opened_letters(environment: DevEnvironment, people: SamplePeople) -> None:
    now, to_lena = environment.clock.now(), create_friend_recipient(people.lena)
    elements: list[Element] = [
        create_text(
            "Hello love,",
            "Found your old kite in the shed. It still flies, though it pulls to the left, same as you on a bicycle.",
            "I took it down to the beach and tried to film it. Your mother says I have mostly filmed the sea.",
        ),
        await media.create_video_element(environment, people.dad.id),
        create_text("No need to ring. But do ring.", "Dad"),
    ]
    content = create_draft_content(to_lena, elements, paper=Paper.KRAFT, stamp=Stamp.KITE)
    await send_sample_letter(environment, people.dad, content, now - timedelta(days=3, hours=4), is_opened=True)

    elements = [
        create_text(
            "# Three things I never thanked you for",
            "*One.* The night bus to Leeds, when you stayed awake so that I could sleep.",
            "*Two.* Not saying “I told you so” about Daniel. You had told me so.",
            "*Three.* What you wrote inside my notebook before the interview:",
            "> You don’t have to be ready. You only have to be there at ten.",
        ),
        await media.create_photo_element(environment, people.amara.id, Scene.AUTUMN, "Our bench, October"),
        await media.create_photo_element(environment, people.amara.id, Scene.LAKE, "The swim we nearly had"),
        create_text("All my love,", "Amara"),
        create_sticker(Sticker.GINKGO),
    ]
    content = create_draft_content(to_lena, elements, paper=Paper.BLOSSOM, stamp=Stamp.TEAPOT)
    await send_sample_letter(environment, people.amara, content, now - timedelta(days=17), is_opened=True)

    elements = [
        create_text(
            "亲爱的 Lena：",
            "外婆今天包了白菜猪肉饺子，数来数去，还是多包了你的那一份。",
            "她让我告诉你：天冷了，围巾要戴好，别总喝凉水。我替你答应了。",
            "想你的，梅",
        ),
        create_sticker(Sticker.DUMPLING),
    ]
    content = create_draft_content(to_lena, elements, stamp=Stamp.LANTERN)
    await send_sample_letter(environment, people.mei, content, now - timedelta(days=40), is_opened=True)


async def seed_sent_letters(environment: DevEnvironment, people: SamplePeople) -> None:
    now = environment.clock.now()
    elements: list[Element] = [
        create_text(
            "Dear Jonas,",
            "A proper reply at last, written on the slow train because the fast one has no tables.",
            "You asked whether I am happy here. On weekdays I am too busy to check. On Sundays, yes, I think I am.",
        ),
        await media.create_handwriting_element(environment, people.lena.id, "love, Lena", media.RED_INK),
    ]
    content = create_draft_content(
        create_friend_recipient(people.jonas),
        elements,
        trigger=OpeningTrigger.MUSIC,
        paper=Paper.RULED,
        stamp=Stamp.TRAIN,
    )
    await send_sample_letter(environment, people.lena, content, now - timedelta(days=8), is_opened=True)

    elements = [
        create_text(
            "Dear Dad,",
            "Happy first day of retirement. You are not allowed to reorganise the shed until at least Thursday.",
            "Thank you for thirty-one years of leaving before it was light. I always heard the gate.",
        ),
        create_sticker(Sticker.TEACUP),
    ]
    content = create_draft_content(
        create_friend_recipient(people.dad),
        elements,
        trigger=OpeningTrigger.ANIMATION,
        stamp=Stamp.SUNSET,
        send_at=(now + timedelta(days=27)).replace(hour=8, minute=0, second=0, microsecond=0),
    )
    await send_sample_letter(environment, people.lena, content, now - timedelta(days=4))


async def seed_future_me_letters(environment: DevEnvironment, people: SamplePeople) -> None:
    now = environment.clock.now()
    text = create_text(
        "Dear me,",
        "By now you’ll know whether the move was a mistake. Tonight it is forty boxes and one fork.",
        "I hope you have found a bakery, and somebody who notices when you don’t turn up. I hope the lemon tree lived.",
        "If it all went wrong, please remember that I was _very_ brave and had very little information.",
    )
    content = create_draft_content(
        FUTURE_ME,
        [text, create_sticker(Sticker.MOON)],
        paper=Paper.RULED,
        stamp=Stamp.MOON,
        send_at=now - timedelta(days=1),
    )
    await send_sample_letter(environment, people.lena, content, now - timedelta(days=366))

    text = create_text(
        "Dear Lena,",
        "Ten years. Do you still cut your own fringe?",
        "Here is an ordinary day, in case you have forgotten: rain, the 8:14 tram, soup with Amara, Dad on the phone "
        "about gutters. I suspect these are the good old days, so I am writing one down.",
    )
    content = create_draft_content(
        FUTURE_ME,
        [text],
        trigger=OpeningTrigger.TAP_SEAL,
        paper=Paper.KRAFT,
        stamp=Stamp.WHALE,
        send_at=(now + timedelta(days=3652)).replace(hour=9, minute=0, second=0, microsecond=0),
    )
    await send_sample_letter(environment, people.lena, content, now - timedelta(hours=20))
