from uuid import UUID, uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.money import fund_wallet, get_balance_cents, post_withdrawal, send_event
from waxwing.providers.payments import TransferStatus

pytestmark = pytest.mark.usefixtures("reconciled_ledger")


@pytest.fixture(autouse=True)
async def funded_wallet(environment, lena, mei):
    await fund_wallet(environment, lena, mei, 1000)


async def test_withdrawal_debits_the_wallet_at_once(mei):
    await post_withdrawal(mei, 400)

    assert await get_balance_cents(mei) == 600


async def test_withdrawal_above_the_balance_is_refused(mei):
    assert get_error_code(await post_withdrawal(mei, 1001)) == "insufficient_balance"


async def test_user_without_a_wallet_row_cannot_withdraw(outsider):
    assert get_error_code(await post_withdrawal(outsider, 1)) == "insufficient_balance"


@pytest.mark.parametrize("amount_cents", [0, -100, 1.5, 2**63])
async def test_invalid_amount_is_refused(mei, amount_cents):
    assert (await post_withdrawal(mei, amount_cents)).status_code == 422


async def test_repeated_withdrawal_debits_once(mei):
    withdrawal_id = uuid4()
    await post_withdrawal(mei, 400, withdrawal_id)

    response = await post_withdrawal(mei, 400, withdrawal_id)

    assert response.status_code == 200
    assert await get_balance_cents(mei) == 600


async def test_withdrawal_id_of_another_user_is_not_found(lena, mei):
    withdrawal = (await post_withdrawal(mei, 400)).json()

    assert (await post_withdrawal(lena, 400, withdrawal["id"])).status_code == 404


async def test_payout_goes_to_the_given_account(environment, mei):
    withdrawal = (await post_withdrawal(mei, 400, account_number="6222 0212")).json()

    await environment.run_worker_tasks()

    payout = environment.payment_service.payouts[UUID(withdrawal["id"])]
    assert (payout.amount_cents, payout.account_number) == (400, "6222 0212")


async def test_failed_payout_is_credited_back(environment, mei):
    environment.payment_service.transfer_status = TransferStatus.FAILED
    await post_withdrawal(mei, 400)

    await environment.run_worker_tasks()

    assert await get_balance_cents(mei) == 1000


async def test_repeated_failure_event_credits_once(environment, mei):
    environment.payment_service.transfer_status = TransferStatus.PROCESSING
    withdrawal = (await post_withdrawal(mei, 400)).json()
    await environment.run_worker_tasks()

    await send_event(environment, "payout.failed", withdrawal)
    await send_event(environment, "payout.failed", withdrawal)

    assert await get_balance_cents(mei) == 1000


async def test_gateway_outage_credits_nothing_back(environment, mei):
    environment.payment_service.is_available = False
    await post_withdrawal(mei, 400)

    await environment.run_worker_tasks()

    assert await get_balance_cents(mei) == 600


async def test_history_lists_signed_amounts_newest_first(environment, mei):
    await post_withdrawal(mei, 400)
    await environment.run_worker_tasks()

    entries = await mei.get_items("/wallet/entries")

    assert [(entry["kind"], entry["amountCents"], entry["withdrawalState"]) for entry in entries] == [
        ("withdrawal", -400, "paid"),
        ("envelopeClaim", 1000, None),
    ]


async def test_history_names_the_sender_of_a_letter_envelope(mei):
    (entry,) = await mei.get_items("/wallet/entries")

    assert entry["counterparty"]["nickname"] == "Lena"


async def test_latest_payout_account_is_offered_again(mei):
    await post_withdrawal(mei, 400, account_number="6222 0212")

    assert (await mei.get_json("/wallet/payout-account"))["accountNumber"] == "6222 0212"
