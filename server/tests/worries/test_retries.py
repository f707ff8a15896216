from uuid import uuid4


async def test_repeated_worry_is_posted_once(lena):
    body = {"id": str(uuid4()), "text": "Is it too late to learn to swim?"}

    for _ in range(2):
        (await lena.post("/worries", json=body)).raise_for_status()

    assert [worry["id"] for worry in await lena.get_items("/worries", feed="mine")] == [body["id"]]


async def test_repeated_answer_is_posted_once(mei, worry_id):
    path, body = f"/worries/{worry_id}/answers", {"id": str(uuid4()), "text": "It never is."}

    for _ in range(2):
        (await mei.post(path, json=body)).raise_for_status()

    assert [answer["id"] for answer in await mei.get_items(path)] == [body["id"]]
