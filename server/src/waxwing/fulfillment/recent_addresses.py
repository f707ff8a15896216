from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.gifts.addresses import PostalAddress
from waxwing.orders.models import Order

MAX_RECENT_ADDRESSES = 5
SCANNED_ORDER_COUNT = 100


async def list_recent_addresses(session: AsyncSession, user_id: UUID) -> list[PostalAddress]:
    """Return the distinct addresses of the latest orders of user_id, newest first."""
    statement = (
        select(Order.address)
        .where(Order.user_id == user_id)
        .order_by(Order.created_at.desc(), Order.id.desc())
        .limit(SCANNED_ORDER_COUNT)
    )
    documents = [document for document in await session.scalars(statement) if document]
    distinct_documents = [document for index, document in enumerate(documents) if document not in documents[:index]]
    return [PostalAddress.model_validate(document) for document in distinct_documents[:MAX_RECENT_ADDRESSES]]
