from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.core.database import Entity
from waxwing.core.errors import InvalidRequestError

EntityT = TypeVar("EntityT", bound=Entity)


async def insert_once(
    session: AsyncSession, model: type[EntityT], identity: Mapping[str, UUID], **values: object
) -> tuple[EntityT, bool]:
    """Insert a row under a client-chosen id, or find the row of an earlier attempt. Return it and whether it is new.

    identity holds `id` and the columns that an earlier attempt must share, such as the author.
    """
    statement = insert(model).values(**identity, **values).on_conflict_do_nothing(index_elements=[model.id])
    if inserted_row := await session.scalar(statement.returning(model)):
        return inserted_row, True
    stored_row = await session.scalar(select(model).filter_by(**identity))
    if stored_row is None:
        raise InvalidRequestError(f"id={identity['id']} is in use")
    return stored_row, False
