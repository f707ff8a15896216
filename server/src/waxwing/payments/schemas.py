from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waxwing.core.schemas import ApiModel
from waxwing.gifts.addresses import PostalAddress
from waxwing.gifts.schemas import GiftSummary
from waxwing.red_envelopes.schemas import EnvelopeTerms
from waxwing.worries.schemas import RewardItem


class EnvelopeItem(EnvelopeTerms):
    kind: Literal["envelope"]
    letter_id: UUID


class GiftItem(ApiModel):
    kind: Literal["gift"]
    letter_id: UUID
    gift_id: UUID
    address: PostalAddress


class PhysicalItem(ApiModel):
    kind: Literal["physical"]
    letter_id: UUID
    address: PostalAddress


LetterItem = EnvelopeItem | GiftItem | PhysicalItem


class OrderInput(ApiModel):
    # Chosen by the app. A repeated id returns the first order.
    id: UUID
    item: Annotated[LetterItem | RewardItem, Field(discriminator="kind")]


class Checkout(ApiModel):
    checkout_url: str
    return_url: str


class LetterAttachments(ApiModel):
    """What both sides of a letter may know about its paid items: no price and no address."""

    red_envelope_id: UUID | None
    gift: GiftSummary | None
    has_printed_copy: bool
