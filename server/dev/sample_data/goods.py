from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from dev.environment import DevEnvironment
from dev.factories import create_draft_content, create_friend_recipient, create_text_element
from dev.fakes.fulfillment import ShipmentOutcome, create_shipment_event
from dev.sample_data.gift_catalogue import seed_gift_catalogue
from dev.sample_data.people import SamplePeople
from waxwing.delivery.sending import send_letter
from waxwing.fulfillment.shipments import SubmitShipmentPayload, submit_shipment
from waxwing.fulfillment.tracking import apply_shipment_event
from waxwing.gifts.addresses import PostalAddress
from waxwing.gifts.models import Gift
from waxwing.letters.drafts import save_draft
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import DraftInput, Recipient
from waxwing.letters.service import mark_opened
from waxwing.letters.stationery import Paper, Stamp
from waxwing.payments.letter_state import lock_order_with_letter
from waxwing.payments.ordering import create_order
from waxwing.payments.outcomes import record_payment
from waxwing.payments.schemas import GiftItem, OrderInput, PhysicalItem
from waxwing.users.models import User

# The time from sending to each event of a shipment.
EVENT_DELAYS = {"shipped": timedelta(hours=21), "delivered": timedelta(hours=94), "failed": timedelta(hours=140)}


@dataclass(frozen=True)
class SampleOrder:
    sender: User
    # None for a letter to the address alone.
    recipient: User | None
    address: PostalAddress
    # None for a printed letter.
    gift: Gift | None
    stamp: Stamp
    text: str
    age_days: int
    outcomes: list[ShipmentOutcome]


def create_address(name: str, line1: str, city: str, postcode: str, country: str, phone: str = "") -> PostalAddress:
    return PostalAddress(
        name=name, line1=line1, line2="", city=city, region="", postcode=postcode, country=country, phone=phone
    )


async def seed_goods(environment: DevEnvironment, people: SamplePeople) -> None:
    gifts = await seed_gift_catalogue(environment)
    sample_orders = [
        SampleOrder(
            sender=people.lena,
            recipient=None,
            address=create_address("Grandma Ilse", "Lindenweg 4", "Freiburg", "79098", "DE"),
            gift=None,
            stamp=Stamp.TEAPOT,
            text="Dear Grandma,\nI made your apple cake on Sunday. It sank in the middle, and nobody minded.\n"
            "Put the kettle on for the 15th.\nLena",
            age_days=2,
            outcomes=["shipped"],
        ),
        SampleOrder(
            sender=people.dad,
            recipient=people.lena,
            address=create_address("Lena Brandt", "27 Harbour Terrace", "Bristol", "BS1 4ST", "GB"),
            gift=gifts["wool-socks"],
            stamp=Stamp.LIGHTHOUSE,
            text="For that cold flat of yours\nYour mother says I should write more than one line. This is the second.",
            age_days=19,
            outcomes=["shipped", "delivered"],
        ),
        SampleOrder(
            sender=people.lena,
            recipient=people.mei,
            address=create_address("Mei Lin", "18 Plum Garden Road", "Hangzhou", "310007", "CN", "131 2345 6789"),
            gift=gifts["jasmine-tea"],
            stamp=Stamp.PLUM,
            text="Something for the late shifts\nBrew it twice. The second cup is the good one.",
            age_days=34,
            outcomes=["shipped", "delivered"],
        ),
        SampleOrder(
            sender=people.lena,
            recipient=people.jonas,
            address=create_address("Jonas Berg", "Strandgaten 9", "Bergen", "5013", "NO"),
            gift=gifts["beeswax-candles"],
            stamp=Stamp.MOON,
            text="A little light for your first northern winter\nTell me when the sun comes back.",
            age_days=61,
            outcomes=["shipped", "failed"],
        ),
    ]
    for sample_order in sample_orders:
        await create_sample_order(environment, sample_order)


async def create_sample_order(environment: DevEnvironment, sample: SampleOrder) -> None:
    context, order_id = environment.context, uuid4()
    sent_at = environment.clock.now() - timedelta(days=sample.age_days)
    postal_recipient = Recipient(kind=RecipientKind.ADDRESS, id=None, name=sample.address.name)
    recipient = create_friend_recipient(sample.recipient) if sample.recipient else postal_recipient
    content = create_draft_content(
        recipient, [create_text_element(sample.text)], paper=Paper.AIRMAIL, stamp=sample.stamp
    )
    async with context.session_factory.begin() as session:
        draft = await save_draft(
            session, sample.sender.id, uuid4(), DraftInput(base_revision=0, content=content), sent_at
        )
        item = (
            GiftItem(kind="gift", letter_id=draft.id, gift_id=sample.gift.id, address=sample.address)
            if sample.gift
            else PhysicalItem(kind="physical", letter_id=draft.id, address=sample.address)
        )
        await create_order(session, context.settings, sample.sender.id, OrderInput(id=order_id, item=item), sent_at)
        await record_payment(session, *await lock_order_with_letter(session, order_id), sent_at)
        await send_letter(session, sample.sender.id, draft.id, draft.revision, sent_at)
        if sample.recipient:
            await mark_opened(session, sample.recipient.id, draft.id, sent_at + timedelta(hours=3))

    await submit_shipment(context, uuid4(), SubmitShipmentPayload(order_id=order_id))
    async with context.session_factory.begin() as session:
        for outcome in sample.outcomes:
            event_time = sent_at + EVENT_DELAYS[outcome]
            await apply_shipment_event(session, create_shipment_event(order_id, outcome), event_time)
            environment.fulfillment_provider.get_shipment(order_id).status.state = outcome
