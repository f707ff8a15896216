from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, false, func, select, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from waxwing.core.database import Base, Entity
from waxwing.letters.elements import ElementKind
from waxwing.letters.stationery import Paper, Stamp
from waxwing.orders.models import PAID_STATES, Order, OrderKind


class LetterState(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    DELIVERED = "delivered"
    OPENED = "opened"
    FAILED = "failed"


EDITABLE_STATES = (LetterState.DRAFT, LetterState.FAILED)
DELIVERED_STATES = (LetterState.DELIVERED, LetterState.OPENED)


class OpeningTrigger(StrEnum):
    NONE = "none"
    TAP_SEAL = "tapSeal"
    ANIMATION = "animation"
    MUSIC = "music"


class RecipientKind(StrEnum):
    FRIEND = "friend"
    SELF = "self"
    INTIMATE_ACCOUNT = "intimateAccount"
    ADDRESS = "address"
    LINK = "link"
    OPEN = "open"


class Letter(Entity):
    __tablename__ = "letters"
    __table_args__ = (
        CheckConstraint("(state IN ('delivered', 'opened')) = (delivered_at IS NOT NULL)", name="delivery_time"),
        CheckConstraint("state <> 'scheduled' OR send_at IS NOT NULL", name="schedule_time"),
        CheckConstraint("state IN ('draft', 'failed') OR recipient_kind IS NOT NULL", name="recipient"),
        Index("ix_letters_due", "send_at", postgresql_where=text("state = 'scheduled'")),
        Index("ix_letters_scheduled", "sender_id", "send_at", "id", postgresql_where=text("state = 'scheduled'")),
        Index("ix_letters_drafts", "sender_id", "id", postgresql_where=text("state IN ('draft', 'failed')")),
    )

    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient_kind: Mapped[RecipientKind | None]
    # The user whose Mailbox receives the letter. For an intimate account, delivery or activation sets it.
    recipient_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    intimate_account_id: Mapped[UUID | None]
    # The name on the envelope, as the sender chose it. For a user, lists show the current nickname instead.
    recipient_name: Mapped[str] = mapped_column(default="")
    trigger: Mapped[OpeningTrigger]
    paper: Mapped[Paper]
    stamp: Mapped[Stamp]
    state: Mapped[LetterState] = mapped_column(default=LetterState.DRAFT)
    # Raised by every edit and every change of state before delivery.
    revision: Mapped[int] = mapped_column(default=0)
    # The revision of the latest edit. A later change of state does not conflict with another edit.
    content_revision: Mapped[int] = mapped_column(server_default="0")
    # The revision that Send accepted. A repeated Send of that revision changes nothing.
    sent_revision: Mapped[int | None]
    # Set when delivery returned the letter to Drafts because its recipient was gone.
    is_undeliverable: Mapped[bool] = mapped_column(default=False)
    # Set while a moderator has removed the letter. Only its writer can read it then.
    is_removed: Mapped[bool] = mapped_column(server_default=false())

    # Derived from the elements, so that lists need not load them.
    title: Mapped[str]
    excerpt: Mapped[str]
    element_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text))

    updated_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    send_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    opened_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def attachment_kinds(cls) -> Mapped[list[OrderKind]]:
        """The kinds of the paid orders on the letter, read with its row."""
        kinds = select(Order.kind).where(Order.letter_id == cls.id, Order.state.in_(PAID_STATES))
        return column_property(func.array(kinds.correlate_except(Order).scalar_subquery()), expire_on_flush=False)


class LetterElement(Base):
    __tablename__ = "letter_elements"

    letter_id: Mapped[UUID] = mapped_column(ForeignKey("letters.id", ondelete="CASCADE"), primary_key=True)
    sort_index: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[ElementKind]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"), index=True)
    # The JSON form of an `Element`.
    content: Mapped[dict[str, Any]]


class MailboxEntry(Base):
    """A delivered letter in one user's Mailbox. A letter to "Future me" has one entry, both sent and received."""

    __tablename__ = "mailbox_entries"
    __table_args__ = (
        Index("ix_mailbox_all", "user_id", "delivered_at", "letter_id"),
        Index("ix_mailbox_received", "user_id", "delivered_at", "letter_id", postgresql_where=text("is_received")),
        Index("ix_mailbox_sent", "user_id", "delivered_at", "letter_id", postgresql_where=text("is_sent")),
        Index("ix_mailbox_unread", "user_id", postgresql_where=text("is_unread")),
    )

    letter_id: Mapped[UUID] = mapped_column(ForeignKey("letters.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    is_sent: Mapped[bool]
    is_received: Mapped[bool]
    is_unread: Mapped[bool]
    delivered_at: Mapped[datetime]


class LetterSearchText(Base):
    """A letter's text as search compares it. It is apart from `Letter`, so that lists and delivery keep narrow rows."""

    __tablename__ = "letter_search_texts"

    letter_id: Mapped[UUID] = mapped_column(ForeignKey("letters.id", ondelete="CASCADE"), primary_key=True)
    normalized_text: Mapped[str]
