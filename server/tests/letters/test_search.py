from datetime import timedelta

import pytest

from tests.support.letters import create_content, create_draft, put_draft, send_draft, send_letter
from waxwing.letters.models import OpeningTrigger


async def search_letter_ids(client, query):
    return [item["id"] for item in await client.get_items("/mailbox/search", query=query)]


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("The plum tree flowered.", "PLUM"),
        ("The plum tree flowered.", "  flower plum "),
        ("院子里的梅花开了。", "梅花"),
        ("院子里的梅花开了。", "梅"),
        ("Meet me at the Café.", "cafe"),
        ("Don’t tell Grandma.", "don't"),
        ("See you in 2027.", "２０２７"),
        ("I am 100% sure.", "100%"),
    ],
)
async def test_query_matches_text(lena, mei, text, query):
    letter_id = await send_letter(mei, to=lena, text=text)

    assert await search_letter_ids(lena, query) == [letter_id]


@pytest.mark.parametrize("query", ["%", "_", "\\", "(", "plum pear", " ", "\x00", "Lena"])
async def test_query_matches_nothing(lena, mei, query):
    await send_letter(mei, to=lena, text="The plum tree flowered.")

    assert await search_letter_ids(lena, query) == []


async def test_name_matches_letters_in_both_directions(lena, mei, create_client):
    jonas = await create_client("Jonas", friend_of=lena)
    sent_id = await send_letter(lena, to=mei)
    received_id = await send_letter(mei, to=lena)
    await send_letter(jonas, to=lena)

    assert await search_letter_ids(lena, "mei") == [received_id, sent_id]


async def test_name_and_text_combine(lena, mei, create_client):
    jonas = await create_client("Jonas", friend_of=lena)
    letter_id = await send_letter(mei, to=lena, text="I found the kite.")
    await send_letter(jonas, to=lena, text="I lost the kite.")

    assert await search_letter_ids(lena, "kite mei") == [letter_id]


async def test_sealed_letter_matches_no_text(lena, mei):
    await send_letter(mei, to=lena, text="A surprise party", trigger=OpeningTrigger.TAP_SEAL)

    assert await search_letter_ids(lena, "surprise") == []


async def test_sealed_letter_found_by_name_has_no_excerpt(lena, mei):
    await send_letter(mei, to=lena, text="Mei has a surprise", trigger=OpeningTrigger.TAP_SEAL)

    [summary] = await lena.get_items("/mailbox/search", query="Mei")

    assert summary["excerpt"] is None


async def test_sealed_letter_matches_text_once_opened(lena, mei):
    letter_id = await send_letter(mei, to=lena, text="A surprise party", trigger=OpeningTrigger.TAP_SEAL)

    await lena.post(f"/letters/{letter_id}/open")

    assert await search_letter_ids(lena, "surprise") == [letter_id]


async def test_scheduled_letter_is_hidden_from_its_recipient(lena, mei, clock):
    await send_letter(mei, to=lena, text="A surprise party", send_at=clock.now() + timedelta(days=1))

    assert await search_letter_ids(lena, "surprise") == []


async def test_letters_of_other_users_are_not_searched(lena, mei, outsider):
    await send_letter(mei, to=lena, text="The plum tree flowered.")

    assert await search_letter_ids(outsider, "plum") == []


async def test_text_removed_from_the_draft_does_not_match(lena, mei):
    draft = await create_draft(mei, to=lena, text="First thoughts")
    response = await put_draft(mei, create_content(to=lena, text="Second thoughts"), draft["id"], draft["revision"])
    await send_draft(mei, response.json())

    assert (await search_letter_ids(lena, "first"), await search_letter_ids(lena, "second")) == ([], [draft["id"]])


async def test_excerpt_starts_near_the_match(lena, mei):
    await send_letter(mei, to=lena, text="Nothing to report. " * 20 + "Except that the kite still flies.")

    [summary] = await lena.get_items("/mailbox/search", query="kite")

    assert summary["excerpt"] == "…that the kite still flies."
