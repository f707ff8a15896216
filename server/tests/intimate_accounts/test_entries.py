from uuid import uuid4

from tests.support.clients import get_error_code
from tests.support.media import upload_media
from waxwing.letters.models import OpeningTrigger


async def test_both_parties_add_entries_newest_first(lena, sam, shared_account):
    await shared_account.add_note(lena)
    await shared_account.add_note(sam)

    entries = await shared_account.list_entries(lena)

    assert [entry["author"]["nickname"] for entry in entries] == ["Sam", "Lena"]


async def test_timeline_is_paginated(lena, new_account):
    for text in "abc":
        await new_account.add_note(lena, text)

    first_page = await lena.get_json(f"{new_account.path}/entries", limit=2)
    remaining_entries = await lena.get_items(f"{new_account.path}/entries", cursor=first_page["nextCursor"])

    assert [entry["text"] for entry in first_page["items"] + remaining_entries] == ["c", "b", "a"]


async def test_retried_entry_is_added_once(lena, new_account):
    entry_id = uuid4()

    await new_account.add_note(lena, entry_id=entry_id)
    await new_account.add_note(lena, entry_id=entry_id)

    assert (await new_account.get_detail(lena))["entryCount"] == 1


async def test_photo_must_be_an_upload_of_the_author(lena, new_account):
    body = {"kind": "photo", "mediaKey": str(uuid4()), "text": ""}

    assert get_error_code(await lena.put(f"{new_account.path}/entries/{uuid4()}", json=body)) == "unknown_media"


async def test_author_deletes_an_entry(sam, shared_account):
    entry_id = uuid4()
    await shared_account.add_note(sam, entry_id=entry_id)

    await sam.delete(f"{shared_account.path}/entries/{entry_id}")

    assert (await shared_account.get_detail(sam))["entryCount"] == 0


async def test_owner_cannot_delete_the_holders_entry(lena, sam, shared_account):
    entry_id = uuid4()
    await shared_account.add_note(sam, entry_id=entry_id)

    assert (await lena.delete(f"{shared_account.path}/entries/{entry_id}")).status_code == 403


async def test_sealed_letter_shows_no_title(lena, sam, shared_account):
    await shared_account.send_letter(lena, trigger=OpeningTrigger.TAP_SEAL)

    [entry] = await shared_account.list_entries(sam)

    assert entry["letter"]["title"] is None


async def test_letter_removed_from_the_mailbox_can_be_restored(lena, sam, shared_account):
    letter_id = await shared_account.send_letter(lena)
    await sam.delete(f"/letters/{letter_id}")
    [entry] = await shared_account.list_entries(sam)

    await sam.post(f"{shared_account.path}/entries/{entry['id']}/restore-letter")

    assert (await sam.get_json(f"/letters/{letter_id}"))["isReceived"]


async def test_photo_is_served_to_the_parties_only(lena, sam, outsider, shared_account):
    media_key = (await upload_media(lena))["key"]
    await lena.put(
        f"{shared_account.path}/entries/{uuid4()}", json={"kind": "photo", "mediaKey": media_key, "text": ""}
    )

    assert (await sam.get(f"/media/{media_key}")).status_code == 200
    assert (await outsider.get(f"/media/{media_key}")).status_code == 404
