"""An operator's changes to the catalogue."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import InvalidRequestError, NotFoundError
from waxwing.core.limits import MAX_SHORT_TEXT_CHARACTERS, MAX_TITLE_CHARACTERS
from waxwing.core.text import create_text_validator
from waxwing.gifts.models import Gift

MAX_PRICE_CENTS = 10_000_000

Name = Annotated[str, create_text_validator(MAX_TITLE_CHARACTERS)]
Description = Annotated[str, create_text_validator(MAX_SHORT_TEXT_CHARACTERS)]
PriceCents = Annotated[int, Field(gt=0, le=MAX_PRICE_CENTS)]


class NewGift(BaseModel):
    sku: Name
    name_en: Name
    name_zh: Name
    description_en: Description
    description_zh: Description
    price_cents: PriceCents


class GiftChanges(BaseModel):
    """A field that is None keeps its value."""

    name_en: Name | None = None
    name_zh: Name | None = None
    description_en: Description | None = None
    description_zh: Description | None = None
    price_cents: PriceCents | None = None
    image_media_key: UUID | None = None
    is_active: bool | None = None


async def add_gift(session: AsyncSession, new_gift: NewGift, image_media_key: UUID, now: datetime) -> Gift:
    if await session.scalar(select(Gift.id).where(Gift.sku == new_gift.sku)):
        raise InvalidRequestError(f"a gift with sku={new_gift.sku} exists")
    gift = Gift(**new_gift.model_dump(), image_media_key=image_media_key, created_at=now)
    session.add(gift)
    await session.flush()
    return gift


async def update_gift(session: AsyncSession, sku: str, changes: GiftChanges) -> None:
    """Apply changes. Existing orders keep the price at which they were placed."""
    gift = await session.scalar(select(Gift).where(Gift.sku == sku))
    if gift is None:
        raise NotFoundError(f"no gift has sku={sku}")
    for field_name, value in changes.model_dump(exclude_none=True).items():
        setattr(gift, field_name, value)


async def list_all_gifts(session: AsyncSession) -> list[Gift]:
    return list(await session.scalars(select(Gift).order_by(Gift.sku)))
