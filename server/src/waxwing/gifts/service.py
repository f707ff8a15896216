from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.gifts.errors import GiftUnavailableError
from waxwing.gifts.models import Gift
from waxwing.gifts.schemas import CatalogueGift


async def get_active_gift(session: AsyncSession, gift_id: UUID) -> Gift:
    gift = await session.get(Gift, gift_id)
    if gift is None or not gift.is_active:
        raise GiftUnavailableError(f"gift_id={gift_id} is not an active gift")
    return gift


async def list_active_gifts(session: AsyncSession, page: PageRequest) -> Page[CatalogueGift]:
    statement = select(Gift).where(Gift.is_active)
    rows, next_cursor = await fetch_page(session, statement, [Gift.price_cents, Gift.id], page, is_descending=False)
    return Page(items=[CatalogueGift.model_validate(row.Gift) for row in rows], next_cursor=next_cursor)
