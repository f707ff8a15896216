from uuid import UUID

from fastapi import APIRouter

from waxwing.context import DatabaseSession
from waxwing.core.pagination import Page, Pagination
from waxwing.orders import queries
from waxwing.orders.models import Order, OrderState
from waxwing.orders.schemas import OrderDetail
from waxwing.orders.service import ORDERS_TOPIC
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=[ORDERS_TOPIC])


@router.get("/orders")
async def list_orders(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[OrderDetail]:
    return await queries.list_orders(session, user.id, page)


@router.get("/pending-orders")
async def list_pending_orders(user: CurrentUser, session: DatabaseSession) -> list[OrderDetail]:
    return await queries.find_orders(session, user.id, Order.state == OrderState.PENDING)


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, user: CurrentUser, session: DatabaseSession) -> OrderDetail:
    return await queries.get_order_detail(session, user.id, order_id)


@router.get("/letters/{letter_id}/orders")
async def list_letter_orders(letter_id: UUID, user: CurrentUser, session: DatabaseSession) -> list[OrderDetail]:
    """Return the caller's orders on a letter or draft, at most one of each kind."""
    return await queries.find_orders(session, user.id, Order.letter_id == letter_id)
