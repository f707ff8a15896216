import asyncio
from datetime import timedelta

import pytest

from tests.support.clients import get_error_code
from tests.support.letters import create_draft, send_draft, send_letter
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient


async def test_repeated_send_delivers_one_letter(lena, mei):
    draft = await create_draft(lena, to=mei)

    responses = await asyncio.gather(*(send_draft(lena, draft) for _ in range(3)))

    assert [response.json()["state"] for response in responses] == ["delivered"] * 3
    assert len(await mei.get_items("/mailbox")) == 1


async def test_stale_revision_is_refused(lena, mei):
    draft = await create_draft(lena, to=mei)

    assert get_error_code(await send_draft(lena, {**draft, "revision": 0})) == "draft_conflict"


async def test_letter_without_recipient_is_refused(lena):
    assert get_error_code(await send_draft(lena, await create_draft(lena))) == "missing_recipient"


async def test_blank_letter_is_refused(lena, mei):
    assert get_error_code(await send_draft(lena, await create_draft(lena, to=mei, text=" \n "))) == "empty_letter"


async def test_letter_to_a_stranger_is_refused(lena, outsider):
    assert get_error_code(await send_draft(lena, await create_draft(lena, to=outsider))) == "unreachable_recipient"


async def test_only_the_writer_can_send_a_draft(lena, mei):
    assert (await send_draft(mei, await create_draft(lena, to=mei))).status_code == 404


@pytest.mark.parametrize(
    ("delay", "expected_code"),
    [(timedelta(minutes=2), "schedule_too_soon"), (timedelta(days=20 * 366), "schedule_too_late")],
)
async def test_send_time_outside_the_range_is_refused(lena, mei, clock, delay, expected_code):
    draft = await create_draft(lena, to=mei, send_at=clock.now() + delay)

    assert get_error_code(await send_draft(lena, draft)) == expected_code


async def test_letter_to_self_has_one_unread_mailbox_entry(lena):
    await send_letter(lena, recipient=Recipient(kind=RecipientKind.SELF, id=None, name=""))

    [summary] = await lena.get_items("/mailbox")

    assert (summary["isSent"], summary["isReceived"], summary["isUnread"]) == (True, True, True)


async def test_cancelled_letter_returns_to_drafts(lena, mei, clock):
    letter_id = await send_letter(lena, to=mei, send_at=clock.now() + timedelta(hours=1))

    await lena.post(f"/letters/{letter_id}/cancel")

    assert [draft["id"] for draft in await lena.get_items("/drafts")] == [letter_id]


async def test_late_retry_of_send_does_not_undo_a_cancel(lena, mei, clock):
    draft = await create_draft(lena, to=mei, send_at=clock.now() + timedelta(hours=1))
    await send_draft(lena, draft)
    await lena.post(f"/letters/{draft['id']}/cancel")

    await send_draft(lena, draft)

    assert await lena.get_items("/mailbox/scheduled") == []


async def test_delivered_letter_cannot_be_cancelled(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    assert get_error_code(await lena.post(f"/letters/{letter_id}/cancel")) == "letter_already_delivered"
