from datetime import timedelta

import pytest

from tests.support.clients import get_error_code
from tests.support.money import claim_envelope, create_reward, get_balance_cents, send_event
from tests.support.pushes import receive_pushes, register_push_token
from waxwing.red_envelopes.errors import TooManySharesError

pytestmark = pytest.mark.usefixtures("reconciled_ledger")


@pytest.fixture
async def reward(environment, lena, mei, outsider):
    """A paid envelope of 1000 cents from Lena, in two shares for Mei and Outsider."""
    order = await create_reward(environment, lena, [mei, outsider], 1000, share_count=2)
    await send_event(environment, "payment.succeeded", order)
    return order


async def test_unpaid_reward_cannot_be_claimed(environment, lena, mei):
    order = await create_reward(environment, lena, [mei], 1000)

    assert (await claim_envelope(mei, order)).status_code == 404


async def test_total_must_cover_one_cent_a_share(environment, lena, mei, outsider):
    with pytest.raises(TooManySharesError):
        await create_reward(environment, lena, [mei, outsider], 1, share_count=2)


async def test_expiry_refunds_only_the_unclaimed_part(environment, clock, lena, mei, reward):
    await claim_envelope(mei, reward)
    clock.advance_by(timedelta(hours=24))

    await environment.run_worker_tasks()

    assert await get_balance_cents(lena) == 1000 - await get_balance_cents(mei)


async def test_paid_reward_cannot_be_taken_back(lena, reward):
    assert get_error_code(await lena.delete(f"/orders/{reward['id']}")) == "item_already_sent"


async def test_nothing_that_a_claimant_receives_names_the_sender(environment, lena, mei, reward):
    await register_push_token(mei)

    claim_response = await claim_envelope(mei, reward)

    (push,) = await receive_pushes(environment, mei)
    received_text = claim_response.text + (await mei.get("/wallet/entries")).text + repr(push)
    assert "Lena" not in received_text
    assert str(lena.user.id) not in received_text
