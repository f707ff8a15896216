import asyncio

import pytest
from sqlalchemy import text

from tests.support.account_deletion import delete_account, request_deletion
from tests.support.clients import get_error_code
from tests.support.money import create_event, send_envelope
from tests.support.waiting import wait_until
from waxwing.core.errors import UnauthorizedError
from waxwing.payments.webhooks import apply_payment_event
from waxwing.red_envelopes.claims import claim_envelope
from waxwing.wallet.ledger import get_balance_cents

pytestmark = pytest.mark.usefixtures("reconciled_ledger")

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def test_deletion_sees_the_balance_of_a_claim_in_progress(environment, begin_transaction, clock, lena, mei):
    order = await send_envelope(environment, lena, mei)

    async def count_lock_waits():
        async with begin_transaction() as session:
            return await session.scalar(COUNT_LOCK_WAITS)

    async with begin_transaction() as session:
        await claim_envelope(session, mei.user, order["id"], clock.now())
        deletion = asyncio.create_task(request_deletion(mei))
        await wait_until(count_lock_waits)

    assert get_error_code(await deletion) == "wallet_not_empty"


async def test_claim_authenticated_before_a_deletion_is_refused(environment, begin_transaction, clock, lena, mei):
    order = await send_envelope(environment, lena, mei)
    await delete_account(mei)

    with pytest.raises(UnauthorizedError):
        async with begin_transaction() as session:
            await claim_envelope(session, mei.user, order["id"], clock.now())


async def test_failed_refund_of_a_late_payment_credits_no_deleted_wallet(begin_transaction, clock, lena, pending_order):
    await delete_account(lena)

    async with begin_transaction() as session:
        for event_type in ("payment.succeeded", "refund.failed"):
            await apply_payment_event(session, create_event(event_type, pending_order), "CNY", clock.now())

        assert await get_balance_cents(session, lena.user.id) == 0
