from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waxwing.core.limits import MAX_PAYOUT_ACCOUNT_CHARACTERS, MAX_WITHDRAWAL_CENTS
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.users.schemas import UserSummary
from waxwing.wallet.models import WithdrawalState


class WalletBalance(ApiModel):
    balance_cents: int


class PayoutAccount(ApiModel):
    account_name: Annotated[str, create_text_validator(MAX_PAYOUT_ACCOUNT_CHARACTERS)]
    account_number: Annotated[str, create_text_validator(MAX_PAYOUT_ACCOUNT_CHARACTERS)]


class WithdrawalInput(PayoutAccount):
    # Chosen by the app. A repeated id returns the first withdrawal.
    id: UUID
    amount_cents: int = Field(strict=True, ge=1, le=MAX_WITHDRAWAL_CENTS)


class WithdrawalSummary(ApiModel):
    id: UUID
    amount_cents: int
    state: WithdrawalState


class WalletEntry(ApiModel):
    id: str
    kind: Literal["envelopeClaim", "envelopeExpiry", "walletRefund", "withdrawal", "payoutReversal", "forfeiture"]
    # Negative when money left the wallet.
    amount_cents: int
    # The id of the order, red envelope or withdrawal.
    reference_id: UUID
    counterparty: UserSummary | None
    withdrawal_state: WithdrawalState | None
    created_at: datetime
