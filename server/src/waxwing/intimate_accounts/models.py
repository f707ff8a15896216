from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base, Entity


class IntimateAccountKind(StrEnum):
    CHILD = "child"
    FUTURE_CHILD = "futureChild"
    PARTNER = "partner"
    PARENT = "parent"
    FRIEND = "friend"


class IntimateEntryKind(StrEnum):
    LETTER = "letter"
    NOTE = "note"
    PHOTO = "photo"


class IntimateAccount(Entity):
    """A mailbox for one person. Its parties are the owner and, after activation, the holder."""

    __tablename__ = "intimate_accounts"
    __table_args__ = (
        CheckConstraint("owner_id <> holder_user_id", name="distinct_parties"),
        CheckConstraint("(holder_user_id IS NULL) = (activated_at IS NULL)", name="activation_time"),
        CheckConstraint("closed_at IS NULL OR activated_at IS NOT NULL", name="closed_after_activation"),
        CheckConstraint("(activation_code IS NULL) = (activation_code_expires_at IS NULL)", name="code_expiry"),
        CheckConstraint("due_date IS NULL OR kind = 'futureChild'", name="due_date"),
        CheckConstraint("intimacy = 0 OR (intimacy > 0 AND kind = 'partner')", name="intimacy"),
        Index(None, "owner_id", "holder_user_id"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    holder_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[IntimateAccountKind]
    name: Mapped[str]
    due_date: Mapped[date | None]
    is_child_offer_dismissed: Mapped[bool] = mapped_column(default=False)
    intimacy: Mapped[int] = mapped_column(default=0)
    entry_count: Mapped[int] = mapped_column(default=0)
    # Kept after activation, so that a second use is reported as "used" and not as "wrong".
    activation_code: Mapped[str | None] = mapped_column(unique=True)
    activation_code_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    activated_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    # Deleting a closed account hides it from one party. The row is deleted with the second party's view.
    is_deleted_by_owner: Mapped[bool] = mapped_column(default=False)
    is_deleted_by_holder: Mapped[bool] = mapped_column(default=False)

    @property
    def party_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.owner_id, self.holder_user_id) if user_id is not None]

    def get_other_party_id(self, user_id: UUID) -> UUID | None:
        return self.holder_user_id if user_id == self.owner_id else self.owner_id


class IntimateEntry(Entity):
    __tablename__ = "intimate_entries"
    __table_args__ = (
        CheckConstraint("(kind = 'letter') = (letter_id IS NOT NULL)", name="letter"),
        CheckConstraint("(kind = 'photo') = (media_key IS NOT NULL)", name="photo"),
        Index(None, "account_id", "created_at", "id"),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey("intimate_accounts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[IntimateEntryKind]
    letter_id: Mapped[UUID | None] = mapped_column(ForeignKey("letters.id"), unique=True)
    # The text of a note, or the caption of a photo.
    text: Mapped[str]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"), index=True)
    created_at: Mapped[datetime]


class HeartCounter(Base):
    """The hearts that one partner sent on local_date, the latest date on which they sent any."""

    __tablename__ = "heart_counters"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("intimate_accounts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    local_date: Mapped[date]
    heart_count: Mapped[int]
