from enum import StrEnum
from uuid import UUID

from pydantic import Field

from waxwing.core.schemas import ApiModel


class DeletionBlocker(StrEnum):
    """Money or goods in flight, whose outcome still needs the account."""

    ENVELOPE = "envelope"
    PAYOUT = "payout"
    REFUND = "refund"
    SHIPMENT = "shipment"


class UnactivatedAccount(ApiModel):
    id: UUID
    name: str


class DeletionPreview(ApiModel):
    draft_count: int
    scheduled_count: int
    post_count: int
    unactivated_accounts: list[UnactivatedAccount]
    # Paid items in undelivered letters. Deletion refunds them first.
    refundable_cents: int
    balance_cents: int
    blockers: list[DeletionBlocker]


class DeletionInput(ApiModel):
    should_delete_posts: bool
    # The balance that the user agreed to give up. It must equal the balance.
    forfeited_cents: int = Field(ge=0)


class DeletionResult(ApiModel):
    # False when the request only started refunds, which the user should see settle before asking again.
    is_deleted: bool
