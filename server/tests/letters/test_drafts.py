import asyncio
import json
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.clients import get_error_code
from tests.support.letters import create_content, create_draft, put_draft, send_draft
from waxwing.letters.elements import AudioElement, PhotoElement, VideoElement
from waxwing.media.models import Media, MediaKind

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


@pytest.fixture
def create_media_element(begin_transaction, clock):
    """Return a function that stores the measurements of an upload and returns an element that uses it."""

    async def create_element(client, kind, *, byte_size=1000, seconds=None):
        media = Media(
            owner_id=client.user.id,
            kind=kind,
            content_type="application/octet-stream",
            byte_size=byte_size,
            duration_seconds=seconds,
            created_at=clock.now(),
        )
        async with begin_transaction() as session:
            session.add(media)
        if kind is MediaKind.IMAGE:
            return PhotoElement(id=uuid4(), kind="photo", media_key=media.key, caption="")
        element_class = AudioElement if kind is MediaKind.AUDIO else VideoElement
        return element_class(id=uuid4(), kind=kind.value, media_key=media.key)

    return create_element


async def edit_draft(client, draft, text):
    return await put_draft(client, create_content(text=text), draft["id"], draft["revision"])


async def test_saved_draft_is_listed_with_its_content(lena, mei):
    content = create_content(to=mei)

    await put_draft(lena, content)

    assert [draft["content"] for draft in await lena.get_items("/drafts")] == [content]


async def test_edit_raises_the_listed_revision(lena):
    draft = await create_draft(lena)

    await edit_draft(lena, draft, "Second version")

    assert await lena.get_items("/drafts/revisions") == [{"id": draft["id"], "revision": 2}]


async def test_ids_select_drafts(lena):
    draft = await create_draft(lena)
    await create_draft(lena)

    assert await lena.get_items("/drafts", ids=[draft["id"]]) == [draft]


async def test_recipient_cannot_list_a_draft(lena, mei):
    draft = await create_draft(lena, to=mei)

    assert await mei.get_items("/drafts", ids=[draft["id"]]) == []
    assert await mei.get_items("/drafts/revisions") == []


@pytest.mark.parametrize("base_revision", [0, 1])
async def test_outsider_cannot_overwrite_a_draft(lena, outsider, base_revision):
    draft = await create_draft(lena)

    response = await put_draft(outsider, create_content(), draft["id"], base_revision)

    assert get_error_code(response) == "not_found"


async def test_stale_edit_conflicts(lena):
    draft = await create_draft(lena)
    await edit_draft(lena, draft, "From phone 2")

    response = await edit_draft(lena, draft, "From phone 1")

    assert get_error_code(response) == "draft_conflict"


async def test_repeated_save_changes_nothing(lena):
    letter_id, content = uuid4(), create_content()
    first_response = await put_draft(lena, content, letter_id)

    second_response = await put_draft(lena, content, letter_id)

    assert second_response.json() == first_response.json()


async def test_concurrent_edits_have_one_winner(lena):
    draft = await create_draft(lena)

    responses = await asyncio.gather(edit_draft(lena, draft, "Phone 1"), edit_draft(lena, draft, "Phone 2"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_change_of_state_does_not_conflict_with_an_edit(lena, mei, clock):
    draft = await create_draft(lena, to=mei, send_at=clock.now() + timedelta(days=1))
    await send_draft(lena, draft)
    await lena.post(f"/letters/{draft['id']}/cancel")

    response = await edit_draft(lena, draft, "One more thing")

    assert response.json()["revision"] == 4


async def test_sent_letter_cannot_be_edited(lena, mei):
    draft = await create_draft(lena, to=mei)
    await send_draft(lena, draft)

    assert get_error_code(await edit_draft(lena, draft, "Too late")) == "letter_already_sent"


async def test_edit_does_not_restore_a_deleted_draft(lena):
    draft = await create_draft(lena)
    await lena.delete(f"/drafts/{draft['id']}")

    assert get_error_code(await edit_draft(lena, draft, "From another phone")) == "not_found"


async def test_repeated_send_delivers_one_letter(lena, mei):
    draft = await create_draft(lena, to=mei)
    await send_draft(lena, draft)

    response = await send_draft(lena, draft)

    assert response.json()["state"] == "delivered"
    assert len(await mei.get_items("/mailbox")) == 1


@pytest.mark.parametrize("character", ["信", FAMILY_EMOJI])
@pytest.mark.parametrize(("character_count", "expected_status"), [(20_000, 200), (20_001, 422)])
async def test_character_limit(lena, character, character_count, expected_status):
    response = await put_draft(lena, create_content(text=character * character_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("photo_count", "expected_status"), [(9, 200), (10, 422)])
async def test_photo_limit(lena, create_media_element, photo_count, expected_status):
    photos = [await create_media_element(lena, MediaKind.IMAGE) for _ in range(photo_count)]

    response = await put_draft(lena, create_content(elements=photos))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("kind", "durations", "expected_code"),
    [
        (MediaKind.VIDEO, [60.03], None),
        (MediaKind.VIDEO, [61], "video_too_long"),
        (MediaKind.VIDEO, [40, 40], "video_too_long"),
        (MediaKind.AUDIO, [90, 90.5], None),
        (MediaKind.AUDIO, [90, 90.6], "audio_too_long"),
    ],
)
async def test_duration_limit_applies_to_the_sum(lena, create_media_element, kind, durations, expected_code):
    elements = [await create_media_element(lena, kind, seconds=seconds) for seconds in durations]

    response = await put_draft(lena, create_content(elements=elements))

    assert response.json().get("code") == expected_code


async def test_media_of_exactly_50_megabytes_is_accepted(lena, create_media_element):
    video = await create_media_element(lena, MediaKind.VIDEO, byte_size=50_000_000, seconds=30)

    assert (await put_draft(lena, create_content(elements=[video]))).status_code == 200


async def test_oversized_edit_names_the_size_and_keeps_the_draft(lena, create_media_element):
    draft = await create_draft(lena)
    elements = [
        await create_media_element(lena, MediaKind.VIDEO, byte_size=45_000_000, seconds=30),
        await create_media_element(lena, MediaKind.IMAGE, byte_size=3_000_000),
        await create_media_element(lena, MediaKind.IMAGE, byte_size=3_000_000),
    ]

    response = await put_draft(lena, create_content(elements=elements), draft["id"], draft["revision"])

    assert response.json()["params"] == {"megabytes": 51, "limit": 50}
    assert await lena.get_items("/drafts") == [draft]


async def test_upload_of_another_user_is_refused(lena, mei, create_media_element):
    photo = await create_media_element(mei, MediaKind.IMAGE)

    assert get_error_code(await put_draft(lena, create_content(elements=[photo]))) == "unknown_media"


async def test_video_cannot_also_serve_as_a_photo(lena, create_media_element):
    video = await create_media_element(lena, MediaKind.VIDEO, seconds=1)
    photo = PhotoElement(id=uuid4(), kind="photo", media_key=video.media_key, caption="")

    assert get_error_code(await put_draft(lena, create_content(elements=[photo, video]))) == "invalid_request"


@pytest.mark.parametrize("send_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2030-01-01T08:00:00"])
async def test_unusable_send_time_is_refused(lena, send_at):
    response = await put_draft(lena, {**create_content(), "sendAt": send_at})

    assert get_error_code(response) == "invalid_request"


async def test_unpaired_surrogate_is_removed(lena):
    body = json.dumps({"baseRevision": 0, "content": create_content(text="Dear TEXT")}).replace("TEXT", "\\ud83d")

    response = await lena.put(f"/drafts/{uuid4()}", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["content"]["elements"][0]["richText"]["blocks"][0]["spans"][0]["text"] == "Dear "
