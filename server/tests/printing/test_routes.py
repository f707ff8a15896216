from datetime import timedelta

from tests.support.goods import extract_page_texts
from tests.support.letters import create_draft, send_letter
from waxwing.printing.service import PREVIEW_BATCH_SIZE


async def test_recipient_downloads_the_pdf(lena, mei):
    letter_id = await send_letter(lena, to=mei, text="Come home soon")

    response = await mei.get(f"/letters/{letter_id}/pdf")

    assert response.headers["content-type"] == "application/pdf"
    assert "Come home soon" in extract_page_texts(response.content)[0]


async def test_outsider_cannot_download_the_pdf(lena, mei, outsider):
    letter_id = await send_letter(lena, to=mei)

    assert (await outsider.get(f"/letters/{letter_id}/pdf")).status_code == 404


async def test_recipient_cannot_download_the_pdf_before_delivery(clock, lena, mei):
    letter_id = await send_letter(lena, to=mei, send_at=clock.now() + timedelta(days=1))

    assert (await mei.get(f"/letters/{letter_id}/pdf")).status_code == 404


async def test_recipient_cannot_preview_a_draft(lena, mei):
    draft = await create_draft(lena, to=mei)

    assert (await mei.get(f"/letters/{draft['id']}/print-preview")).status_code == 404


async def test_preview_names_unprintable_characters(lena):
    draft = await create_draft(lena, text="Hello 안")

    assert (await lena.get_json(f"/letters/{draft['id']}/print-preview"))["unprintableCharacters"] == ["안"]


async def test_preview_returns_every_page_in_batches(lena):
    draft = await create_draft(lena, text="a\n" * 20 * PREVIEW_BATCH_SIZE)
    path = f"/letters/{draft['id']}/print-preview"

    first_batch = await lena.get_json(path)
    last_batch = await lena.get_json(path, cursor=first_batch["nextCursor"])

    page_numbers = [page["pageNumber"] for page in first_batch["items"] + last_batch["items"]]
    assert page_numbers == list(range(1, first_batch["pageCount"] + 1))
    assert last_batch["nextCursor"] is None
