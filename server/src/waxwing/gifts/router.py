from fastapi import APIRouter

from waxwing.context import DatabaseSession
from waxwing.core.pagination import Page, Pagination
from waxwing.gifts import service
from waxwing.gifts.schemas import CatalogueGift
from waxwing.users.dependencies import CurrentUser

router = APIRouter(tags=["gifts"])


@router.get("/gifts")
async def list_gifts(_user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[CatalogueGift]:
    return await service.list_active_gifts(session, page)
