import pytest

from tests.support.clients import get_error_code
from tests.support.letters import send_letter


async def put_nickname(client, nickname):
    return await client.put("/me", json={"nickname": nickname, "avatarMediaKey": None, "avatarColorIndex": 0})


async def test_nickname_is_stored_on_one_trimmed_line(lena):
    assert (await put_nickname(lena, " Lena\r\n Berg\x00 ")).json()["nickname"] == "Lena Berg"


async def test_nickname_may_have_thirty_emoji(lena):
    assert (await put_nickname(lena, "👨‍👩‍👧‍👦" * 30)).status_code == 200


@pytest.mark.parametrize(("nickname", "expected_code"), [("信" * 31, "text_too_long"), ("  ", "invalid_request")])
async def test_nickname_outside_the_limits_is_refused(lena, nickname, expected_code):
    assert get_error_code(await put_nickname(lena, nickname)) == expected_code


async def test_unknown_time_zone_is_refused(lena):
    assert (await lena.put("/me/locale", json={"language": "en", "timeZone": "Mars/Olympus"})).status_code == 422


async def test_statistics_count_letters_and_friends(lena, mei):
    await send_letter(lena, to=mei)

    assert await lena.get_json("/me/statistics") == {"writtenCount": 1, "receivedCount": 0, "friendCount": 1}
