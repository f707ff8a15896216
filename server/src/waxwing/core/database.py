import enum
from collections.abc import Iterable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import ColumnElement, DateTime, Enum, MetaData, Text, Uuid, cast, literal, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from waxwing.core.pool import FairPool

MAX_ENUM_VALUE_LENGTH = 32


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=MAX_ENUM_VALUE_LENGTH,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A table with a random UUID as its primary key."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def create_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    # hide_parameters keeps letter text and contact details out of exception messages.
    return create_async_engine(
        url, poolclass=FairPool, hide_parameters=True, json_deserializer=from_json, **engine_options
    )


def create_uuid_array(ids: Iterable[UUID]) -> ColumnElement[Any]:
    """Return ids as one array parameter for `any_()`. Unlike `in_()`, the SQL text does not grow with the count."""
    return cast(literal(list(ids), ARRAY(Uuid)), ARRAY(Uuid))
