from datetime import timedelta

import pytest

from tests.support.clients import get_error_code
from tests.support.gallery import GALLERY_RECIPIENT, list_post_ids, post_comment
from tests.support.letters import create_draft, send_draft, send_letter
from tests.support.moderation import decide_first_case, post_report


@pytest.fixture
def suspend_user(outsider, moderator):
    async def report_and_suspend(client):
        await post_report(outsider, "user", client.user.id)
        return await decide_first_case(moderator, "suspend")

    return report_and_suspend


async def test_suspension_stops_comments(mei, post_id, suspend_user):
    await suspend_user(mei)

    assert get_error_code(await post_comment(mei, post_id)) == "suspended"


async def test_suspension_stops_open_letters(mei, suspend_user):
    await suspend_user(mei)

    response = await send_draft(mei, await create_draft(mei, recipient=GALLERY_RECIPIENT))

    assert get_error_code(response) == "suspended"


async def test_suspension_returns_a_scheduled_open_letter_to_drafts(environment, clock, lena, mei, suspend_user):
    await send_letter(mei, recipient=GALLERY_RECIPIENT, send_at=clock.now() + timedelta(hours=1))
    await suspend_user(mei)

    clock.advance_by(timedelta(hours=2))
    await environment.run_worker_tasks()

    assert (await list_post_ids(lena), len(await mei.get_items("/drafts"))) == ([], 1)


async def test_suspension_leaves_private_letters_alone(lena, mei, suspend_user):
    await suspend_user(mei)

    await send_letter(mei, to=lena)

    assert len(await lena.get_items("/mailbox")) == 1


async def test_suspension_is_explained_to_its_target(mei, suspend_user):
    await suspend_user(mei)

    assert await mei.get_json("/me/suspension") == {"reason": "harassment"}


async def test_suspension_is_invisible_to_others(lena, mei, suspend_user):
    profile_before = await lena.get_json(f"/authors/{mei.user.id}")

    await suspend_user(mei)

    assert await lena.get_json(f"/authors/{mei.user.id}") == profile_before


async def test_lifted_suspension_allows_comments(mei, moderator, post_id, suspend_user):
    case_path = await suspend_user(mei)

    await moderator.delete(f"{case_path}/suspension")

    assert (await post_comment(mei, post_id)).status_code == 201


async def test_user_stays_suspended_while_another_case_suspends_them(lena, outsider, moderator, post_id, suspend_user):
    await post_report(outsider, "post", post_id)
    await decide_first_case(moderator, "suspend")
    case_path = await suspend_user(lena)

    await moderator.delete(f"{case_path}/suspension")

    assert (await lena.get_json("/me"))["isSuspended"] is True
