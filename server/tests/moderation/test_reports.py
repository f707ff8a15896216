import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.gallery import create_comment, list_post_ids
from tests.support.letters import send_letter
from tests.support.moderation import create_reports, decide_first_case, post_report
from waxwing.moderation.models import ReportTargetType
from waxwing.moderation.reports import REPORTS_PER_USER


async def test_three_reporters_hide_a_post(create_client, outsider, post_id):
    await create_reports(create_client, "post", post_id)

    assert await list_post_ids(outsider) == []
    assert (await outsider.get(f"/posts/{post_id}")).status_code == 404


async def test_two_reporters_hide_nothing(create_client, outsider, post_id):
    await create_reports(create_client, "post", post_id, reporter_count=2)

    assert await list_post_ids(outsider) == [post_id]


async def test_one_user_reporting_three_times_hides_nothing(outsider, moderator, post_id):
    for _ in range(3):
        (await post_report(outsider, "post", post_id)).raise_for_status()

    [case] = await moderator.get_items("/moderation/cases")
    assert (case["reporterCount"], await list_post_ids(outsider)) == (1, [post_id])


async def test_concurrent_reports_all_count(create_client, moderator, post_id):
    reporters = [await create_client() for _ in range(3)]

    await asyncio.gather(*(post_report(reporter, "post", post_id) for reporter in reporters))

    [case] = await moderator.get_items("/moderation/cases")
    assert (case["reporterCount"], case["isAutoHidden"]) == (3, True)


async def test_author_sees_a_hidden_post_as_under_review(create_client, lena, post_id):
    await create_reports(create_client, "post", post_id)

    assert (await lena.get_json(f"/posts/{post_id}"))["isUnderReview"] is True


async def test_hidden_comment_leaves_the_thread_and_its_count(create_client, lena, mei, post_id):
    await create_reports(create_client, "comment", await create_comment(mei, post_id))

    assert await lena.get_items(f"/posts/{post_id}/comments") == []
    assert (await lena.get_json(f"/posts/{post_id}"))["commentCount"] == 0


async def test_reported_user_only_joins_the_queue(create_client, lena, outsider, moderator, post_id):
    await create_reports(create_client, "user", lena.user.id)

    [case] = await moderator.get_items("/moderation/cases")
    assert (case["isAutoHidden"], await list_post_ids(outsider)) == (False, [post_id])


async def test_earlier_reporters_cannot_hide_a_restored_post(create_client, outsider, moderator, post_id):
    reporters = await create_reports(create_client, "post", post_id)
    await decide_first_case(moderator, "restore")

    for reporter in reporters:
        await post_report(reporter, "post", post_id)
    await create_reports(create_client, "post", post_id, reporter_count=2)

    assert await list_post_ids(outsider) == [post_id]


async def test_three_new_reporters_hide_a_restored_post(create_client, outsider, moderator, post_id):
    await create_reports(create_client, "post", post_id)
    await decide_first_case(moderator, "restore")

    await create_reports(create_client, "post", post_id)

    assert await list_post_ids(outsider) == []


async def test_author_cannot_report_their_own_post(lena, post_id):
    assert get_error_code(await post_report(lena, "post", post_id)) == "own_report_target"


async def test_outsider_cannot_report_a_private_letter(lena, mei, outsider):
    letter_id = await send_letter(lena, to=mei)

    assert (await post_report(outsider, "letter", letter_id)).status_code == 404


@pytest.mark.parametrize("target_type", list(ReportTargetType))
async def test_unknown_target_returns_not_found(lena, target_type):
    assert (await post_report(lena, target_type, uuid4())).status_code == 404


async def test_reports_are_rate_limited(environment, outsider, post_id):
    for _ in range(REPORTS_PER_USER.max_requests):
        await environment.context.rate_limiter.enforce_limit(REPORTS_PER_USER, outsider.user.id)

    assert (await post_report(outsider, "post", post_id)).status_code == 429
