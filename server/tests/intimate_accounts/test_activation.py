import asyncio
from datetime import timedelta

from tests.support.clients import get_error_code
from tests.support.intimate_accounts import submit_code
from waxwing.intimate_accounts.activation import ACTIVATION_ATTEMPTS_PER_USER


async def test_code_is_accepted_in_lower_case_with_spaces_and_dashes(lena, sam, new_account):
    code = (await new_account.create_code(lena)).lower()

    response = await submit_code(sam, f" {code[:4]} - {code[4:]} ")

    assert response.json()["id"] == new_account.id


async def test_new_code_replaces_the_old_one(lena, sam, new_account):
    old_code = await new_account.create_code(lena)
    await new_account.create_code(lena)

    assert get_error_code(await submit_code(sam, old_code)) == "wrong_activation_code"


async def test_code_expires_after_seven_days(lena, sam, new_account, clock):
    code = await new_account.create_code(lena)
    clock.advance_by(timedelta(days=7))

    assert get_error_code(await submit_code(sam, code)) == "expired_activation_code"


async def test_owner_cannot_activate(lena, new_account):
    assert get_error_code(await submit_code(lena, await new_account.create_code(lena))) == "own_activation_code"


async def test_two_users_racing_for_one_code_give_one_holder(lena, sam, mei, new_account):
    code = await new_account.create_code(lena)

    responses = await asyncio.gather(submit_code(sam, code), submit_code(mei, code))

    assert [get_error_code(response) for response in responses if response.is_error] == ["used_activation_code"]


async def test_holder_can_repeat_the_activation(lena, sam, new_account):
    code = await new_account.create_code(lena)
    await submit_code(sam, code)

    assert (await submit_code(sam, code)).status_code == 200


async def test_blocked_user_is_told_that_the_code_is_wrong(lena, sam, new_account):
    await lena.put(f"/blocks/{sam.user.id}")

    assert get_error_code(await submit_code(sam, await new_account.create_code(lena))) == "wrong_activation_code"


async def test_attempts_are_rate_limited(sam):
    for _ in range(ACTIVATION_ATTEMPTS_PER_USER.max_requests):
        await submit_code(sam, "22222222")

    assert (await submit_code(sam, "22222222")).status_code == 429


async def test_earlier_letters_reach_the_holder_unread(lena, sam, new_account):
    letter_id = await new_account.send_letter(lena)

    await new_account.hand_over(lena, sam)

    assert [(letter["id"], letter["isUnread"]) for letter in await sam.get_items("/mailbox")] == [(letter_id, True)]


async def test_scheduled_letter_stays_hidden_from_the_holder(lena, sam, new_account, clock):
    await new_account.send_letter(lena, send_at=clock.now() + timedelta(days=1))

    await new_account.hand_over(lena, sam)

    assert await sam.get_items("/mailbox") == []
    assert await new_account.list_entries(sam) == []
    assert (await new_account.get_detail(sam))["scheduledLetterCount"] == 0


async def test_undo_takes_back_the_account_and_its_letters(lena, sam, shared_account):
    letter_id = await shared_account.send_letter(lena)

    await shared_account.undo_activation(lena)

    assert (await sam.get(shared_account.path)).status_code == 404
    assert (await sam.get(f"/letters/{letter_id}")).status_code == 404


async def test_next_holder_receives_only_the_owners_history_unopened(lena, sam, mei, shared_account):
    letter_id = await shared_account.send_letter(lena)
    await sam.post(f"/letters/{letter_id}/open")
    await shared_account.send_letter(sam)
    await shared_account.add_note(sam)
    await shared_account.undo_activation(lena)

    await shared_account.hand_over(lena, mei)

    assert [(item["id"], item["state"]) for item in await mei.get_items("/mailbox")] == [(letter_id, "delivered")]
    assert (await shared_account.get_detail(mei))["entryCount"] == 1


async def test_holder_cannot_prevent_undo_by_closing(lena, sam, shared_account):
    await shared_account.close(sam)

    await shared_account.undo_activation(lena)

    detail = await shared_account.get_detail(lena)
    assert (detail["otherParty"], detail["isClosed"]) == (None, False)


async def test_undo_ends_after_seven_days(lena, shared_account, clock):
    clock.advance_by(timedelta(days=7))

    assert get_error_code(await shared_account.undo_activation(lena)) == "activation_undo_expired"


async def test_holder_cannot_undo(sam, shared_account):
    assert (await shared_account.undo_activation(sam)).status_code == 403
