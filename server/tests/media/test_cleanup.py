from datetime import timedelta

import pytest

from tests.support.letters import create_draft
from tests.support.media import create_media_element, set_avatar, upload_media
from waxwing.core.database import Base
from waxwing.media_access.rules import REFERENCE_COLUMNS


@pytest.fixture
def advance_days(environment, clock):
    async def advance_and_run_worker(day_count):
        clock.offset += timedelta(days=day_count)
        await environment.run_worker_tasks()

    return advance_and_run_worker


async def is_stored(client, media):
    return (await client.get(f"/media/{media['key']}")).is_success


async def test_unreferenced_upload_is_kept_for_seven_days(lena, advance_days):
    photo = await upload_media(lena)

    await advance_days(6.99)

    assert await is_stored(lena, photo)


async def test_unreferenced_upload_and_its_objects_are_deleted_after_seven_days(lena, environment, advance_days):
    photo = await upload_media(lena)

    await advance_days(7)

    assert not await is_stored(lena, photo)
    assert list(environment.media_storage.directory.rglob("*.jpg")) == []


async def test_uploads_in_a_draft_and_an_avatar_are_kept(lena, advance_days):
    photo, avatar = await upload_media(lena), await upload_media(lena)
    await create_draft(lena, elements=[create_media_element(photo)])
    await set_avatar(lena, avatar["key"])

    await advance_days(7)
    await advance_days(7)

    assert [await is_stored(lena, photo), await is_stored(lena, avatar)] == [True, True]


async def test_upload_that_loses_its_reference_is_deleted_at_the_second_check(lena, advance_days):
    photo = await upload_media(lena)
    draft = await create_draft(lena, elements=[create_media_element(photo)])
    await advance_days(7)
    await lena.delete(f"/drafts/{draft['id']}")

    await advance_days(7)
    assert await is_stored(lena, photo)
    await advance_days(7)
    assert not await is_stored(lena, photo)


def test_every_media_key_column_counts_as_a_reference():
    columns = {
        (table.name, column.name)
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.name.endswith("media_key")
    }

    assert columns == {(column.table.name, column.name) for column in REFERENCE_COLUMNS}
