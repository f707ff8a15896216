"""Keyset pagination: a page costs the same at any depth, and inserts between requests shift nothing."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from waxwing.core.errors import InvalidRequestError
from waxwing.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str, Query(max_length=400)] = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor or None, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


@cache
def get_cursor_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    cursor_type: Any = GenericAlias(tuple, key_types)
    return TypeAdapter(cursor_type)


def decode_cursor(cursor: str, sort_columns: Sequence[InstrumentedAttribute[Any]]) -> tuple[Any, ...]:
    adapter = get_cursor_adapter(tuple(column.type.python_type for column in sort_columns))
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor is malformed") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    page: PageRequest,
    *,
    is_descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of statement's rows and the next cursor. sort_columns must be unique together and not null.

    Each row ends with the values of sort_columns, so read it by attribute: `row.Letter`, `row.title`.
    """
    if page.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), decode_cursor(page.cursor, sort_columns)
        statement = statement.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)
    statement = (
        statement.add_columns(*(column.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)))
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(page.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_key = rows[page.limit - 1][-len(sort_columns) :]
    return rows[: page.limit], urlsafe_b64encode(to_json(last_key)).decode()
