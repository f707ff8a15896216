import asyncio
from datetime import timedelta

from tests.support.clients import get_error_code
from tests.support.gallery import GALLERY_RECIPIENT, create_post, list_post_ids, put_publication
from tests.support.letters import create_draft, send_draft, send_letter


async def test_open_letter_is_titled_by_its_first_line(lena, outsider):
    await create_post(lena, text="To the ferry crew\nYou let me sit by the engine.")

    [post] = await outsider.get_items("/posts")

    assert (post["title"], post["excerpt"]) == ("To the ferry crew", "You let me sit by the engine.")


async def test_open_letter_that_starts_with_a_paragraph_has_no_title(lena, outsider):
    paragraph = "You will not remember me, but I was the one with the cello and no ticket."
    await create_post(lena, text=paragraph)

    [post] = await outsider.get_items("/posts")

    assert (post["title"], post["excerpt"]) == ("", paragraph)


async def test_excerpt_of_a_long_letter_ends_with_an_ellipsis(lena, outsider):
    await create_post(lena, text="To the ferry crew\n" + "Thank you. " * 30)

    [post] = await outsider.get_items("/posts")

    assert post["excerpt"].endswith("…")


async def test_scheduled_open_letter_appears_when_due(environment, clock, lena, outsider):
    await send_letter(lena, recipient=GALLERY_RECIPIENT, send_at=clock.now() + timedelta(hours=1))
    assert await list_post_ids(outsider) == []

    clock.advance_by(timedelta(hours=1))
    await environment.run_worker_tasks()

    assert len(await list_post_ids(outsider)) == 1


async def test_post_never_names_the_recipient_or_the_letter(lena, mei, outsider):
    letter_id = await send_letter(lena, to=mei)
    post_id = (await put_publication(lena, letter_id)).json()["id"]

    response_text = (await outsider.get(f"/posts/{post_id}")).raise_for_status().text

    assert [value for value in (str(mei.user.id), "Mei", letter_id) if value in response_text] == []


async def test_recipient_cannot_publish(lena, mei):
    assert (await put_publication(mei, await send_letter(lena, to=mei))).status_code == 404


async def test_scheduled_letter_cannot_be_published(clock, lena, mei):
    letter_id = await send_letter(lena, to=mei, send_at=clock.now() + timedelta(hours=1))

    assert get_error_code(await put_publication(lena, letter_id)) == "letter_not_delivered"


async def test_concurrent_publishing_creates_one_post(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    responses = await asyncio.gather(put_publication(lena, letter_id), put_publication(lena, letter_id))

    assert [response.json()["id"] for response in responses] == await list_post_ids(mei) * 2


async def test_withdrawn_post_is_gone(lena, outsider):
    post_id = await create_post(lena)

    await lena.delete(f"/posts/{post_id}")

    assert (await outsider.get(f"/posts/{post_id}")).status_code == 404


async def test_withdrawn_post_can_be_published_again(lena, mei):
    letter_id = await send_letter(lena, to=mei)
    post_id = (await put_publication(lena, letter_id)).json()["id"]
    await lena.delete(f"/posts/{post_id}")

    await put_publication(lena, letter_id)

    assert await list_post_ids(mei) == [post_id]


async def test_outsider_cannot_withdraw(lena, outsider):
    assert (await outsider.delete(f"/posts/{await create_post(lena)}")).status_code == 404


async def test_post_taken_down_by_its_recipient_cannot_be_published_again(lena, mei):
    letter_id = await send_letter(lena, to=mei)
    post_id = (await put_publication(lena, letter_id)).json()["id"]

    await mei.delete(f"/posts/{post_id}")

    assert await list_post_ids(lena) == []
    assert get_error_code(await put_publication(lena, letter_id)) == "publication_barred"


async def test_blocked_word_in_the_letter_stops_publishing(environment, monkeypatch, lena, mei):
    monkeypatch.setattr(environment.context.settings, "blocked_words", "scam")
    letter_id = await send_letter(lena, to=mei, text="It was a scam.")

    assert get_error_code(await put_publication(lena, letter_id)) == "blocked_word"


async def test_blocked_word_stops_an_open_letter(environment, monkeypatch, lena):
    monkeypatch.setattr(environment.context.settings, "blocked_words", "scam")
    draft = await create_draft(lena, recipient=GALLERY_RECIPIENT, text="It was a scam.")

    assert get_error_code(await send_draft(lena, draft)) == "blocked_word"


async def test_note_is_limited_to_500_characters(lena, mei):
    letter_id = await send_letter(lena, to=mei)

    assert get_error_code(await put_publication(lena, letter_id, note="信" * 501)) == "text_too_long"


async def test_published_letter_keeps_its_own_limit(lena, mei):
    letter_id = await send_letter(lena, to=mei, text="信" * 5000)

    assert (await put_publication(lena, letter_id)).status_code == 200
