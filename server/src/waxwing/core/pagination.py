"""Keyset pagination: a page costs the same at any depth, and inserts between requests shift nothing."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, cached_property
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Row, Select, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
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


@dataclass(frozen=True, eq=False)
class KeysetQuery:
    """A statement to read in pages. sort_columns must be unique together and not null.

    A module-level instance, with `bindparam` for its values, builds its SQL once instead of for each request.
    """

    statement: Select[*tuple[Any, ...]]
    sort_columns: Sequence[InstrumentedAttribute[Any]]
    is_descending: bool = True

    @cached_property
    def first_page_statement(self) -> Select[*tuple[Any, ...]]:
        sort_keys = [column.label(f"sort_key_{index}") for index, column in enumerate(self.sort_columns)]
        ordering = [column.desc() if self.is_descending else column for column in self.sort_columns]
        return self.statement.add_columns(*sort_keys).order_by(*ordering).limit(bindparam("row_limit", type_=Integer))

    async def fetch_page(
        self, executor: AsyncSession | AsyncConnection, page: PageRequest, **parameters: object
    ) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
        """Return one page of rows and the next cursor.

        Each row ends with the values of sort_columns, so read it by attribute: `row.Letter`, `row.title`.
        """
        statement = self.first_page_statement
        if page.cursor:
            sort_key, cursor_key = tuple_(*self.sort_columns), decode_cursor(page.cursor, self.sort_columns)
            statement = statement.where(sort_key < cursor_key if self.is_descending else sort_key > cursor_key)
        rows = (await executor.execute(statement, {**parameters, "row_limit": page.limit + 1})).all()
        if len(rows) <= page.limit:
            return rows, None
        last_key = rows[page.limit - 1][-len(self.sort_columns) :]
        return rows[: page.limit], urlsafe_b64encode(to_json(last_key)).decode()


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    page: PageRequest,
    *,
    is_descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of a statement that is built for one request. See `KeysetQuery`."""
    return await KeysetQuery(statement, sort_columns, is_descending).fetch_page(session, page)
