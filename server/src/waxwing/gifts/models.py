from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Entity


class Gift(Entity):
    """An item of the catalogue. Orders refer to it, so it is deactivated and never deleted."""

    __tablename__ = "gifts"
    __table_args__ = (
        CheckConstraint("price_cents > 0", name="price"),
        Index("ix_gifts_catalogue", "price_cents", "id", postgresql_where=text("is_active")),
    )

    # The fulfilment provider's identifier of the item.
    sku: Mapped[str] = mapped_column(unique=True)
    name_en: Mapped[str]
    name_zh: Mapped[str]
    description_en: Mapped[str]
    description_zh: Mapped[str]
    price_cents: Mapped[int]
    image_media_key: Mapped[UUID] = mapped_column(ForeignKey("media.key"), index=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
