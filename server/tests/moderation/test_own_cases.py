import pytest

from tests.support.moderation import create_moderator, post_report


@pytest.fixture
async def case_id(create_client, begin_transaction, outsider, moderator):
    """The case of a report about the `moderator` fixture."""
    await post_report(outsider, "user", moderator.user.id)
    other_moderator = await create_moderator(create_client, begin_transaction)
    [case] = await other_moderator.get_items("/moderation/cases")
    return case["id"]


async def test_queue_omits_a_case_about_its_reader(moderator, case_id):
    assert await moderator.get_items("/moderation/cases") == []


@pytest.mark.parametrize(("method", "action"), [("POST", "restore"), ("DELETE", "suspension")])
async def test_moderator_cannot_decide_their_own_case(moderator, case_id, method, action):
    assert (await moderator.request(method, f"/moderation/cases/{case_id}/{action}")).status_code == 404
