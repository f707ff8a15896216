from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.errors import NotFoundError
from waxwing.core.pagination import Page, PageRequest, fetch_page
from waxwing.gifts.models import Gift
from waxwing.orders.models import Order
from waxwing.orders.schemas import OrderDetail

SELECT_ORDERS = select(Order, Gift).outerjoin(Gift, Gift.id == Order.gift_id)


def describe_order(order: Order, gift: Gift | None) -> OrderDetail:
    order_fields = {name: getattr(order, name) for name in OrderDetail.model_fields if name != "gift"}
    return OrderDetail.model_validate({**order_fields, "gift": gift})


async def list_orders(session: AsyncSession, user_id: UUID, page: PageRequest) -> Page[OrderDetail]:
    statement = SELECT_ORDERS.where(Order.user_id == user_id)
    rows, next_cursor = await fetch_page(session, statement, [Order.created_at, Order.id], page)
    return Page(items=[describe_order(row.Order, row.Gift) for row in rows], next_cursor=next_cursor)


async def find_orders(session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]) -> list[OrderDetail]:
    """Return the orders of user_id that meet condition, newest first. condition must bound their number."""
    statement = SELECT_ORDERS.where(Order.user_id == user_id, condition).order_by(Order.created_at.desc())
    return [describe_order(order, gift) for order, gift in await session.execute(statement)]


async def get_order_detail(session: AsyncSession, user_id: UUID, order_id: UUID) -> OrderDetail:
    orders = await find_orders(session, user_id, Order.id == order_id)
    if not orders:
        raise NotFoundError(f"order_id={order_id} is not an order by the caller")
    return orders[0]
