from uuid import UUID

from waxwing.core.schemas import ApiModel


class GiftSummary(ApiModel):
    """A gift without its price, so that its recipient may see it."""

    id: UUID
    name_en: str
    name_zh: str
    description_en: str
    description_zh: str
    image_media_key: UUID


class CatalogueGift(GiftSummary):
    price_cents: int
