from datetime import timedelta

from tests.support.letters import send_letter
from tests.support.pushes import get_push_token, receive_pushes, register_push_token


async def test_push_names_the_sender_and_omits_the_text(lena, mei, environment):
    await register_push_token(mei)
    letter_id = await send_letter(lena, to=mei, text="A secret")

    [push] = await receive_pushes(environment, mei)

    assert (push.body, push.path) == ("A letter from Lena has arrived", f"/letters/{letter_id}")


async def test_push_uses_the_language_of_its_recipient(lena, mei, environment):
    await register_push_token(mei)
    await mei.put("/me/locale", json={"language": "zh", "timeZone": "Asia/Shanghai"})
    await send_letter(lena, to=mei)

    [push] = await receive_pushes(environment, mei)

    assert push.body == "Lena 的来信到了"


async def test_muted_category_sends_nothing(lena, mei, environment):
    await register_push_token(mei)
    await mei.put("/push/preferences", json={"mutedCategories": ["letters"]})

    await send_letter(lena, to=mei)

    assert await receive_pushes(environment, mei) == []


async def test_sign_out_unregisters_the_token(lena, mei, environment):
    await register_push_token(mei)
    await mei.delete("/auth/session")

    await send_letter(lena, to=mei)

    assert await receive_pushes(environment, mei) == []


async def test_token_belongs_to_its_latest_user(lena, mei, outsider, environment):
    await register_push_token(mei)
    await outsider.put("/push/token", json={"token": get_push_token(mei)})

    await send_letter(lena, to=mei)

    assert await receive_pushes(environment, mei) == []


async def test_push_outage_leaves_the_letter_delivered(lena, mei, environment):
    await register_push_token(mei)
    environment.push_service.is_available = False

    letter_id = await send_letter(lena, to=mei)

    assert await receive_pushes(environment, mei) == []
    assert (await mei.get_json(f"/letters/{letter_id}"))["state"] == "delivered"


async def test_receipt_of_an_uninstalled_app_drops_the_token(lena, mei, environment, clock):
    await register_push_token(mei)
    await send_letter(lena, to=mei)
    await environment.run_worker_tasks()
    environment.push_service.unregistered_tokens.add(get_push_token(mei))
    clock.advance_by(timedelta(minutes=15))
    await environment.run_worker_tasks()

    await send_letter(lena, to=mei)

    assert len(await receive_pushes(environment, mei)) == 1
