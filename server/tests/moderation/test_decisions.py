import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.clients import get_error_code
from tests.support.gallery import HISTORICAL_LETTER, create_comment, list_post_ids, put_publication
from tests.support.letters import send_letter
from tests.support.moderation import create_reports, decide_first_case, post_report
from waxwing.moderation.models import ActionKind, ModerationAction
from waxwing.moderation.moderator_router import router as moderator_router


@pytest.mark.parametrize("route", moderator_router.routes, ids=lambda route: route.name)
async def test_moderator_route_refuses_an_ordinary_user(lena, route):
    [method] = route.methods

    response = await lena.request(method, re.sub(r"\{\w+\}", str(uuid4()), route.path))

    assert get_error_code(response) == "forbidden"


async def test_queue_shows_content_reasons_and_counts(create_client, mei, outsider, moderator, post_id):
    comment_id = await create_comment(mei, post_id, "Buy my pens")
    await create_reports(create_client, "comment", comment_id, reporter_count=2)
    await post_report(outsider, "comment", comment_id, "other", "An advert")

    [case] = await moderator.get_items("/moderation/cases")

    assert (case["reportedText"], case["author"]["nickname"]) == ("Buy my pens", "Mei")
    assert case["reasons"] == [
        {"reason": "spam", "reportCount": 2, "details": []},
        {"reason": "other", "reportCount": 1, "details": ["An advert"]},
    ]


async def test_queue_lists_the_most_reported_first(create_client, lena, moderator, post_id):
    await create_reports(create_client, "post", post_id, reporter_count=2)
    await create_reports(create_client, "user", lena.user.id, reporter_count=1)

    assert [case["targetType"] for case in await moderator.get_items("/moderation/cases")] == ["post", "user"]


async def test_case_of_a_deleted_comment_can_still_be_decided(mei, outsider, moderator, post_id):
    comment_id = await create_comment(mei, post_id, "Buy my pens")
    await post_report(outsider, "comment", comment_id)
    await mei.delete(f"/comments/{comment_id}")

    await decide_first_case(moderator, "remove")

    [case] = await moderator.get_items("/moderation/cases", filter="decided")
    assert (case["state"], case["reportedText"]) == ("actioned", "Buy my pens")


async def test_removed_post_is_gone_for_its_author_too(lena, outsider, moderator, post_id):
    await post_report(outsider, "post", post_id)

    await decide_first_case(moderator, "remove")

    assert await list_post_ids(lena) == []


async def test_removal_can_be_undone(outsider, moderator, post_id):
    await post_report(outsider, "post", post_id)
    await decide_first_case(moderator, "remove")

    await decide_first_case(moderator, "restore", case_filter="decided")

    assert await list_post_ids(outsider) == [post_id]


async def test_hidden_post_cannot_be_withdrawn_and_published_again(create_client, lena, mei):
    letter_id = await send_letter(lena, to=mei)
    post_id = (await put_publication(lena, letter_id)).json()["id"]
    await create_reports(create_client, "post", post_id)
    await lena.delete(f"/posts/{post_id}")

    assert get_error_code(await put_publication(lena, letter_id)) == "publication_barred"


async def test_decision_is_recorded(begin_transaction, outsider, moderator, post_id):
    await post_report(outsider, "post", post_id)

    await decide_first_case(moderator, "remove")

    async with begin_transaction() as session:
        [action] = await session.scalars(select(ModerationAction))
    assert (action.moderator_id, action.kind, str(action.target_id)) == (moderator.user.id, ActionKind.REMOVE, post_id)


async def test_moderator_reads_a_letter_that_its_recipient_reported(lena, mei, moderator):
    await post_report(mei, "letter", await send_letter(lena, to=mei, text="A threat"))
    [case] = await moderator.get_items("/moderation/cases")

    body = await moderator.get_json(f"/moderation/cases/{case['id']}/letter")

    assert body["elements"][0]["richText"]["blocks"][0]["spans"][0]["text"] == "A threat"


async def test_dismissal_ends_access_to_a_reported_letter(lena, mei, moderator):
    await post_report(mei, "letter", await send_letter(lena, to=mei))

    case_path = await decide_first_case(moderator, "restore")

    assert (await moderator.get(f"{case_path}/letter")).status_code == 404


async def test_removed_letter_leaves_only_the_mailbox_of_its_recipient(lena, mei, moderator):
    await post_report(mei, "letter", await send_letter(lena, to=mei))

    await decide_first_case(moderator, "remove")

    assert (len(await mei.get_items("/mailbox")), len(await lena.get_items("/mailbox"))) == (0, 1)


async def test_dismissal_does_not_bring_back_a_letter_that_its_recipient_deleted(lena, mei, moderator):
    letter_id = await send_letter(lena, to=mei)
    await post_report(mei, "letter", letter_id)
    await mei.delete(f"/letters/{letter_id}")

    await decide_first_case(moderator, "restore")

    assert await mei.get_items("/mailbox") == []


async def test_curated_feed_holds_only_curated_posts(outsider, moderator, post_id):
    assert await list_post_ids(outsider, "curated") == []

    await moderator.put(f"/moderation/curated-posts/{post_id}")

    assert await list_post_ids(outsider, "curated") == [post_id]


async def test_historical_letter_names_its_author_year_and_source(outsider, moderator):
    await moderator.post("/moderation/historical-letters", json=HISTORICAL_LETTER)

    [post] = await outsider.get_items("/posts", feed="curated")

    assert post["author"] is None
    assert post["attribution"] == {"authorName": "Edda Brook", "year": 1962, "source": "From a family album"}


async def test_historical_letter_from_the_future_is_refused(moderator, clock):
    letter = {**HISTORICAL_LETTER, "year": clock.now().year + 1}

    assert (await moderator.post("/moderation/historical-letters", json=letter)).status_code == 422
