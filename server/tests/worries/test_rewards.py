import pytest

from tests.support.clients import get_error_code
from tests.support.money import claim_envelope, create_order, create_paid_order, get_balance_cents, post_order
from tests.support.worries import create_reward_item, post_answer, post_worry


@pytest.fixture
async def answer_id(mei, worry_id):
    """Mei's answer to Lena's worry."""
    return await post_answer(mei, worry_id)


async def test_reward_for_one_answer_goes_to_its_author_only(environment, lena, mei, outsider, worry_id, answer_id):
    await post_answer(outsider, worry_id)
    order = await create_paid_order(environment, lena, create_reward_item(worry_id, answer_id))

    assert (await claim_envelope(outsider, order)).status_code == 404
    assert await outsider.get_json(f"/worries/{worry_id}/rewards") == []
    assert await mei.get_json(f"/worries/{worry_id}/rewards") == [{"envelopeId": order["id"], "answerId": answer_id}]


async def test_shared_reward_is_split_among_those_who_answered(environment, lena, mei, outsider, worry_id, answer_id):
    await post_answer(outsider, worry_id)
    order = await create_paid_order(environment, lena, create_reward_item(worry_id, share_count=2))

    for client in (mei, outsider):
        (await claim_envelope(client, order)).raise_for_status()

    assert await get_balance_cents(mei) + await get_balance_cents(outsider) == 520


async def test_later_answer_earns_no_share(environment, lena, outsider, worry_id, answer_id):
    order = await create_paid_order(environment, lena, create_reward_item(worry_id))

    await post_answer(outsider, worry_id)

    assert (await claim_envelope(outsider, order)).status_code == 404


async def test_unpaid_reward_is_not_listed(lena, mei, worry_id, answer_id):
    await create_order(lena, create_reward_item(worry_id))

    assert await mei.get_json(f"/worries/{worry_id}/rewards") == []


async def test_reward_outlives_its_worry(environment, lena, mei, worry_id, answer_id):
    order = await create_paid_order(environment, lena, create_reward_item(worry_id, answer_id))
    (await lena.delete(f"/worries/{worry_id}")).raise_for_status()

    await claim_envelope(mei, order)

    assert await get_balance_cents(mei) == 520


async def test_shares_cannot_exceed_the_other_people_who_answered(lena, mei, worry_id, answer_id):
    await post_answer(mei, worry_id)
    await post_answer(lena, worry_id)

    assert get_error_code(await post_order(lena, create_reward_item(worry_id, share_count=2))) == "too_few_claimants"


async def test_reader_cannot_send_a_reward(outsider, worry_id, answer_id):
    assert (await post_order(outsider, create_reward_item(worry_id, answer_id))).status_code == 404


async def test_answer_to_another_worry_cannot_be_rewarded(lena, answer_id):
    assert (await post_order(lena, create_reward_item(await post_worry(lena), answer_id))).status_code == 404


async def test_setting_turns_rewards_off(environment, monkeypatch, lena, worry_id, answer_id):
    monkeypatch.setattr(environment.context.settings, "are_rewards_enabled", False)

    assert get_error_code(await post_order(lena, create_reward_item(worry_id))) == "rewards_disabled"
    assert (await lena.get_json("/config"))["areRewardsEnabled"] is False


async def test_reward_of_a_deleted_worry_is_listed_as_claimable(environment, lena, mei, worry_id, answer_id):
    order = await create_paid_order(environment, lena, create_reward_item(worry_id, answer_id))

    await lena.delete(f"/worries/{worry_id}")

    assert await mei.get_json("/red-envelopes/claimable-rewards") == [order["id"]]


async def test_claimed_share_is_no_longer_listed_as_claimable(environment, lena, mei, outsider, worry_id, answer_id):
    await post_answer(outsider, worry_id)
    order = await create_paid_order(environment, lena, create_reward_item(worry_id, share_count=2))

    await claim_envelope(mei, order)

    assert await mei.get_json("/red-envelopes/claimable-rewards") == []
