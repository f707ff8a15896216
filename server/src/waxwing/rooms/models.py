from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base, Entity
from waxwing.core.visibility import VisibilityMixin


class Room(Entity):
    """Locking this row serializes the room's messages and membership changes."""

    __tablename__ = "rooms"

    name: Mapped[str]
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_activity_at: Mapped[datetime]


class RoomMember(Base):
    __tablename__ = "room_members"

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # The room's last_sequence when the member joined. The member sees only later messages.
    joined_sequence: Mapped[int]
    read_sequence: Mapped[int]


class RoomMessage(VisibilityMixin, Entity):
    """The app chooses the id, so a retried request stores one message."""

    __tablename__ = "room_messages"
    __table_args__ = (UniqueConstraint("room_id", "sequence"),)

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    # Assigned under the room's lock, so messages commit in sequence order.
    sequence: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]
