from datetime import timedelta

import pytest

from tests.support.clients import get_error_code
from tests.support.letters import create_content, create_draft, put_draft, send_draft, send_letter
from tests.support.media import generate_photo, upload_elements, upload_media
from tests.support.money import create_envelope_item, create_paid_order, create_physical_item
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient

ANYONE = Recipient(kind=RecipientKind.LINK, id=None, name="")
MARKUP = "<script>alert(\"x\")</script> & 'quotes'"


async def create_link(client, letter_id):
    return (await client.put(f"/letters/{letter_id}/link")).raise_for_status().json()["url"]


async def get_state(client, letter_id):
    return (await client.get_json(f"/letters/{letter_id}"))["state"]


@pytest.fixture
async def letter_id(lena):
    return await send_letter(lena, recipient=ANYONE, text="The plum tree flowered.")


async def test_page_shows_the_letter_without_sign_in(lena, anonymous, letter_id):
    response = await anonymous.get(await create_link(lena, letter_id))

    assert "The plum tree flowered." in response.text
    assert "noindex" in response.headers["X-Robots-Tag"]


async def test_page_follows_the_reader_language(lena, anonymous, letter_id):
    response = await anonymous.get(await create_link(lena, letter_id), headers={"Accept-Language": "zh-CN,zh;q=0.9"})

    assert "Lena 的来信" in response.text


async def test_markup_stays_text(create_client, anonymous):
    writer = await create_client("<b>Lena</b>")
    letter_id = await send_letter(writer, recipient=ANYONE, text=MARKUP)

    page = (await anonymous.get(await create_link(writer, letter_id))).text

    assert "&lt;script&gt;alert(&#34;x&#34;)&lt;/script&gt; &amp; &#39;quotes&#39;" in page
    assert "<b>" not in page


async def test_fetching_the_page_does_not_open_the_letter(lena, anonymous, letter_id):
    await anonymous.get(await create_link(lena, letter_id))

    assert await get_state(lena, letter_id) == "delivered"


async def test_breaking_the_seal_opens_the_letter(lena, anonymous, letter_id):
    await anonymous.post(f"{await create_link(lena, letter_id)}/open")

    assert await get_state(lena, letter_id) == "opened"


async def test_link_reader_does_not_open_a_friends_letter(lena, mei, anonymous):
    letter_id = await send_letter(lena, to=mei)

    await anonymous.post(f"{await create_link(lena, letter_id)}/open")

    assert await get_state(lena, letter_id) == "delivered"


async def test_scheduled_letter_shows_only_its_date(lena, anonymous, clock):
    send_at = clock.now() + timedelta(days=400)
    letter_id = await send_letter(lena, recipient=ANYONE, text="A secret", send_at=send_at)

    page = (await anonymous.get(await create_link(lena, letter_id))).text

    assert f"{send_at.day} {send_at:%B %Y}" in page
    assert "A secret" not in page
    assert "Lena" not in page


async def test_scheduled_letter_serves_no_media(lena, anonymous, clock):
    [photo] = await upload_elements(lena, generate_photo())
    letter_id = await send_letter(lena, recipient=ANYONE, elements=[photo], send_at=clock.now() + timedelta(days=1))

    assert (await anonymous.get(f"{await create_link(lena, letter_id)}/media/{photo.media_key}")).status_code == 404


async def test_link_serves_no_media_of_other_letters(lena, anonymous, letter_id):
    other_media = await upload_media(lena)

    assert (await anonymous.get(f"{await create_link(lena, letter_id)}/media/{other_media['key']}")).status_code == 404


async def test_page_omits_address_and_envelope(lena, mei, anonymous, environment):
    draft = await create_draft(lena, to=mei)
    await create_paid_order(environment, lena, create_envelope_item(draft))
    await create_paid_order(environment, lena, create_physical_item(draft))
    (await send_draft(lena, draft)).raise_for_status()

    page = (await anonymous.get(await create_link(lena, draft["id"]))).text

    assert [text for text in ("Plum Tree Lane", "For dumplings", "5.20", "Mei") if text in page] == []


async def test_revoked_link_stays_dead_after_a_new_one_is_made(lena, anonymous, letter_id):
    old_url = await create_link(lena, letter_id)
    await lena.delete(f"/letters/{letter_id}/link")

    new_url = await create_link(lena, letter_id)

    assert [(await anonymous.get(url)).status_code for url in (old_url, new_url)] == [404, 200]


async def test_writer_cannot_restore_a_link_that_the_recipient_took_down(lena, mei):
    letter_id = await send_letter(lena, to=mei)
    await create_link(lena, letter_id)

    await mei.delete(f"/letters/{letter_id}/link")

    assert get_error_code(await lena.put(f"/letters/{letter_id}/link")) == "link_taken_down"


async def test_recipient_cannot_create_a_link(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    assert (await mei.put(f"/letters/{letter_id}/link")).status_code == 403


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_outsider_cannot_reach_the_link(outsider, letter_id, method):
    assert (await outsider.request(method, f"/letters/{letter_id}/link")).status_code == 404


@pytest.fixture
async def cancelled_draft_and_url(lena, clock):
    """A letter that was scheduled for anyone with the link and then cancelled, and its link."""
    letter_id = await send_letter(lena, recipient=ANYONE, send_at=clock.now() + timedelta(days=1))
    url = await create_link(lena, letter_id)
    return (await lena.post(f"/letters/{letter_id}/cancel")).json(), url


async def test_earlier_link_does_not_show_a_readdressed_letter(lena, mei, anonymous, cancelled_draft_and_url):
    draft, url = cancelled_draft_and_url
    private_draft = (await put_draft(lena, create_content(to=mei), draft["id"], draft["revision"])).json()

    (await send_draft(lena, private_draft)).raise_for_status()

    assert (await anonymous.get(url)).status_code == 404


async def test_link_works_again_when_its_letter_is_sent_again(lena, anonymous, cancelled_draft_and_url):
    draft, url = cancelled_draft_and_url

    (await send_draft(lena, draft)).raise_for_status()

    assert (await anonymous.get(url)).status_code == 200
