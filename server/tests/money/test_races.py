import asyncio
from collections import Counter
from datetime import timedelta
from itertools import cycle

import httpx
import pytest

from tests.support.money import (
    claim_envelope,
    create_reward,
    create_withdrawal_body,
    fund_wallet,
    get_balance_cents,
    get_order,
    send_envelope,
    send_event,
)
from tests.support.processes import create_http_client
from waxwing.red_envelopes import claims
from waxwing.red_envelopes.errors import EnvelopeExpiredError
from waxwing.red_envelopes.expiry import expire_due_envelopes

pytestmark = pytest.mark.usefixtures("reconciled_ledger")


async def post_concurrently(server_urls, clients, path, create_body=lambda: None):
    """Post to path once as each of clients, all at the same time, alternating between the server processes."""
    async with httpx.AsyncClient(timeout=60, trust_env=False, limits=httpx.Limits(max_keepalive_connections=0)) as http:
        requests = [
            http.post(server_url + path, json=create_body(), headers=client.headers)
            for server_url, client in zip(cycle(server_urls), clients)
        ]
        return await asyncio.gather(*requests)


async def test_200_claimants_share_a_20_share_envelope_exactly(environment, server_urls, create_client, lena):
    claimants = [await create_client() for _ in range(200)]
    order = await create_reward(environment, lena, claimants, 20_000, share_count=20)
    await send_event(environment, "payment.succeeded", order)

    responses = await post_concurrently(server_urls, claimants, f"/red-envelopes/{order['id']}/claim")

    assert Counter(response.json().get("code") for response in responses) == {None: 20, "envelope_exhausted": 180}
    assert sum(response.json()["ownClaimCents"] for response in responses if response.is_success) == 20_000


async def test_two_withdrawals_of_one_balance_have_one_winner(environment, server_urls, lena, mei):
    await fund_wallet(environment, lena, mei, 1000)

    responses = await post_concurrently(
        server_urls, [mei, mei], "/wallet/withdrawals", lambda: create_withdrawal_body(1000)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await get_balance_cents(mei) == 0


async def test_expiry_loses_to_a_claim_in_progress(environment, begin_transaction, clock, lena, mei):
    order = await send_envelope(environment, lena, mei)

    async with begin_transaction() as session:
        await claims.claim_envelope(session, mei.user, order["id"], clock.now())
        clock.advance_by(timedelta(hours=24))
        await expire_due_envelopes(environment.context)
    await expire_due_envelopes(environment.context)

    assert (await get_balance_cents(mei), await get_balance_cents(lena)) == (520, 0)


async def test_claim_that_started_in_time_loses_to_a_committed_expiry(environment, begin_transaction, clock, lena, mei):
    order = await send_envelope(environment, lena, mei)
    claim_time = clock.now()
    clock.advance_by(timedelta(hours=24))
    await expire_due_envelopes(environment.context)

    with pytest.raises(EnvelopeExpiredError):
        async with begin_transaction() as session:
            await claims.claim_envelope(session, mei.user, order["id"], claim_time)

    assert (await get_balance_cents(mei), await get_balance_cents(lena)) == (0, 520)


async def test_claims_racing_expiry_pay_each_envelope_once(environment, server_urls, clock, lena, mei):
    orders = [await send_envelope(environment, lena, mei) for _ in range(10)]
    # Only this process sees the envelopes as overdue, so the server processes still accept claims.
    clock.advance_by(timedelta(hours=24))

    async with create_http_client(server_urls[0], mei) as client:
        await client.get("/wallet")
        claim_requests = [claim_envelope(client, order) for order in orders]
        *responses, _ = await asyncio.gather(*claim_requests, expire_due_envelopes(environment.context))
    await expire_due_envelopes(environment.context)

    claim_count = sum(response.is_success for response in responses)
    assert await get_balance_cents(mei) == 520 * claim_count
    assert await get_balance_cents(lena) == 520 * (10 - claim_count)


async def test_payment_racing_removal_is_refunded(environment, lena, pending_order):
    await asyncio.gather(
        send_event(environment, "payment.succeeded", pending_order), lena.delete(f"/orders/{pending_order['id']}")
    )

    assert (await get_order(lena, pending_order))["state"] == "refunded"
