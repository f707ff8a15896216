from uuid import uuid4

import pytest

from tests.support.gallery import create_post


@pytest.fixture
async def comments_path(lena):
    return f"/posts/{await create_post(lena)}/comments"


async def test_repeated_comment_is_posted_once(mei, comments_path):
    body = {"id": str(uuid4()), "text": "Lovely."}

    for _ in range(2):
        (await mei.post(comments_path, json=body)).raise_for_status()

    assert [comment["id"] for comment in await mei.get_items(comments_path)] == [body["id"]]


async def test_id_of_another_users_comment_is_refused(mei, outsider, comments_path):
    body = {"id": str(uuid4()), "text": "Lovely."}
    await mei.post(comments_path, json=body)

    assert (await outsider.post(comments_path, json=body)).status_code == 422
