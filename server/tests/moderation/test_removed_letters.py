import pytest

from tests.support.clients import get_error_code
from tests.support.gallery import list_post_ids, put_publication
from tests.support.intimate_accounts import create_account
from tests.support.letters import send_letter
from tests.support.moderation import decide_first_case, post_report


@pytest.fixture
async def letter_id(lena, mei):
    """A letter from Lena that Mei has reported."""
    letter_id = await send_letter(lena, to=mei)
    await post_report(mei, "letter", letter_id)
    return letter_id


@pytest.fixture
async def link_url(lena, letter_id):
    return (await lena.put(f"/letters/{letter_id}/link")).json()["url"]


async def test_removal_ends_the_link_page(anonymous, moderator, link_url):
    await decide_first_case(moderator, "remove")

    assert (await anonymous.get(link_url)).status_code == 404


async def test_restoring_brings_the_link_page_back(anonymous, moderator, link_url):
    await decide_first_case(moderator, "remove")

    await decide_first_case(moderator, "restore", case_filter="decided")

    assert (await anonymous.get(link_url)).status_code == 200


async def test_removed_letter_gets_no_new_link(lena, moderator, letter_id):
    await decide_first_case(moderator, "remove")

    assert get_error_code(await lena.put(f"/letters/{letter_id}/link")) == "link_taken_down"


async def test_removal_withdraws_the_post(lena, outsider, moderator, letter_id):
    (await put_publication(lena, letter_id)).raise_for_status()

    await decide_first_case(moderator, "remove")

    assert await list_post_ids(outsider) == []


async def test_removed_letter_cannot_be_published(lena, moderator, letter_id):
    await decide_first_case(moderator, "remove")

    assert get_error_code(await put_publication(lena, letter_id)) == "publication_barred"


async def test_timeline_does_not_restore_a_removed_letter(lena, mei, moderator):
    account = await create_account(lena, holder=mei)
    await post_report(mei, "letter", await account.send_letter(lena))
    await decide_first_case(moderator, "remove")
    [entry] = await account.list_entries(mei)

    assert (await mei.post(f"{account.path}/entries/{entry['id']}/restore-letter")).status_code == 404
