import asyncio
from datetime import timedelta

from tests.support.letters import send_letter
from waxwing.letters.models import OpeningTrigger


async def test_sent_letter_is_unread_for_its_recipient(lena, mei):
    await send_letter(lena, to=mei, text="Dear Mei,\nThe plum tree flowered.")

    [summary] = await mei.get_items("/mailbox")

    assert (summary["isUnread"], summary["title"], summary["sender"]["nickname"]) == (True, "Dear Mei,", "Lena")


async def test_sealed_letter_has_no_excerpt(lena, mei):
    await send_letter(lena, to=mei, trigger=OpeningTrigger.TAP_SEAL)

    [summary] = await mei.get_items("/mailbox")

    assert (summary["title"], summary["excerpt"]) == (None, None)


async def test_filters_separate_received_from_sent(lena, mei):
    sent_id = await send_letter(lena, to=mei)
    received_id = await send_letter(mei, to=lena)

    assert [item["id"] for item in await lena.get_items("/mailbox", filter="sent")] == [sent_id]
    assert [item["id"] for item in await lena.get_items("/mailbox", filter="received")] == [received_id]


async def test_pages_are_newest_first_without_overlap(lena, mei):
    letter_ids = [await send_letter(lena, to=mei) for _ in range(3)]

    first_page = await mei.get_json("/mailbox", limit=2)
    second_page = await mei.get_json("/mailbox", limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == letter_ids[::-1]
    assert second_page["nextCursor"] is None


async def test_malformed_cursor_is_refused(lena):
    assert (await lena.get("/mailbox", params={"cursor": "not-a-cursor"})).status_code == 422


async def test_fetching_a_letter_does_not_open_it(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    await mei.get_json(f"/letters/{letter_id}")

    assert (await mei.get_json("/mailbox/unread-count"))["unreadCount"] == 1


async def test_first_view_by_recipient_opens_the_letter(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    await mei.post(f"/letters/{letter_id}/open")

    assert (await lena.get_json(f"/letters/{letter_id}"))["state"] == "opened"


async def test_view_by_sender_does_not_open_the_letter(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    await lena.post(f"/letters/{letter_id}/open")

    assert (await lena.get_json(f"/letters/{letter_id}"))["state"] == "delivered"


async def test_outsider_cannot_read_a_letter(lena, mei, outsider):
    letter_id = await send_letter(lena, to=mei)

    assert (await outsider.get(f"/letters/{letter_id}")).status_code == 404


async def test_recipient_cannot_see_a_scheduled_letter(lena, mei, clock):
    letter_id = await send_letter(lena, to=mei, send_at=clock.now() + timedelta(minutes=10))

    assert await mei.get_items("/mailbox") == []
    assert (await mei.get(f"/letters/{letter_id}")).status_code == 404


async def test_deleting_a_letter_keeps_the_other_copy(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    await mei.delete(f"/letters/{letter_id}")

    assert (await mei.get(f"/letters/{letter_id}")).status_code == 404
    assert (await lena.get(f"/letters/{letter_id}")).status_code == 200


async def test_opening_a_letter_while_deleting_it_is_no_server_error(lena, mei):
    paths = [f"/letters/{await send_letter(lena, to=mei)}" for _ in range(5)]

    responses = await asyncio.gather(*(call for path in paths for call in (mei.post(f"{path}/open"), mei.delete(path))))

    assert {response.status_code for response in responses} <= {204, 404}
