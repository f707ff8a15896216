import json
import posixpath
import re
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from tests.support.intimate_accounts import create_account
from tests.support.letters import create_draft, send_letter
from tests.support.media import generate_audio, generate_photo, generate_video, upload_elements
from tests.support.moderation import create_moderator, decide_first_case, post_report
from tests.support.money import send_envelope
from tests.support.worries import post_worry


async def download_export(environment, client):
    (await client.post("/me/export")).raise_for_status()
    await environment.run_worker_tasks()
    url = (await client.get_json("/me/export/download"))["url"]
    return ZipFile(BytesIO((await client.get(url)).content))


def read_pages(archive):
    return {name: archive.read(name).decode() for name in archive.namelist() if name.endswith(".html")}


def join_pages(archive):
    return "".join(read_pages(archive).values())


async def test_export_holds_all_that_the_user_wrote_and_received(environment, lena, mei, clock):
    await send_letter(lena, to=mei, text="Sent text")
    await send_letter(mei, to=lena, text="Received text")
    await send_letter(lena, to=mei, text="Scheduled text", send_at=clock.now() + timedelta(days=1))
    await create_draft(lena, text="Draft text")
    await (await create_account(lena)).add_note(lena, "Note text")
    await post_worry(lena, "Worry text")

    pages = join_pages(await download_export(environment, lena))

    expected_texts = [f"{kind} text" for kind in ("Sent", "Received", "Scheduled", "Draft", "Note", "Worry")]
    assert [text for text in expected_texts if text not in pages] == []


async def test_export_omits_a_letter_that_has_not_arrived(environment, lena, mei, clock):
    await send_letter(mei, to=lena, text="A surprise", send_at=clock.now() + timedelta(days=1))

    assert "A surprise" not in join_pages(await download_export(environment, lena))


async def test_every_reference_in_a_page_is_in_the_archive(environment, lena, mei):
    elements = await upload_elements(mei, generate_photo(), generate_audio(), generate_video())
    await send_letter(mei, to=lena, elements=elements)

    archive = await download_export(environment, lena)

    references = {
        posixpath.normpath(posixpath.join(posixpath.dirname(name), reference))
        for name, page in read_pages(archive).items()
        for reference in re.findall(r'(?:src|href|poster)="([^"]+)"', page)
    }
    assert sum(reference.startswith("media/") for reference in references) == 3
    assert references <= set(archive.namelist())


async def test_markup_stays_text(environment, create_client, lena):
    writer = await create_client("<i>Mei</i>", friend_of=lena)
    await send_letter(writer, to=lena, text="<script>alert(1)</script>")
    await (await create_account(lena, name="<u>Sam</u>")).add_note(lena, "<script>")

    pages = join_pages(await download_export(environment, lena))

    assert re.findall("<script>|<i>|<u>", pages) == []
    assert "&lt;script&gt;alert(1)" in pages


async def test_account_data_is_json(environment, lena, mei):
    account = json.loads((await download_export(environment, lena)).read("account.json"))

    assert (account["profile"][0]["email"], account["friends"][0]["nickname"]) == (lena.user.email, "Mei")


async def test_repeated_request_keeps_the_export_in_progress(lena):
    first_response, second_response = await lena.post("/me/export"), await lena.post("/me/export")

    assert first_response.json() == second_response.json()


async def test_other_user_cannot_download_the_export(environment, lena, mei):
    await download_export(environment, lena)

    assert (await mei.get("/me/export/download")).status_code == 404


async def test_export_is_deleted_after_seven_days(environment, lena, clock):
    await download_export(environment, lena)
    clock.advance_by(timedelta(days=7))

    await environment.run_worker_tasks()

    assert list(environment.media_storage.directory.rglob("*.zip")) == []


async def test_export_fails_visibly_when_storage_stays_broken(environment, lena, mei, clock):
    await send_letter(lena, to=mei, elements=await upload_elements(lena, generate_photo()))
    environment.media_storage.reset()
    await lena.post("/me/export")

    for _ in range(4):
        await environment.run_worker_tasks()
        clock.advance_by(timedelta(hours=1))

    assert (await lena.get_json("/me/export"))["export"]["state"] == "failed"


async def test_export_holds_a_letter_that_is_only_in_a_timeline(environment, lena, mei):
    account = await create_account(lena, holder=mei)
    letter_id = await account.send_letter(lena, text="First line\nSecond line")
    (await mei.delete(f"/letters/{letter_id}")).raise_for_status()

    assert "Second line" in join_pages(await download_export(environment, mei))


async def test_export_omits_a_letter_that_a_moderator_removed(environment, create_client, begin_transaction, lena, mei):
    account = await create_account(lena, holder=mei)
    await post_report(mei, "letter", await account.send_letter(lena, text="A threat"))
    await decide_first_case(await create_moderator(create_client, begin_transaction), "remove")

    assert "A threat" not in join_pages(await download_export(environment, mei))


async def test_export_holds_the_greeting_of_a_sent_envelope(environment, lena, mei):
    await send_envelope(environment, lena, mei)

    records = json.loads((await download_export(environment, lena)).read("account.json"))

    assert [order["greeting"] for order in records["orders"]] == ["For dumplings"]
