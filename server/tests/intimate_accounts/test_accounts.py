from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clients import get_error_code
from tests.support.intimate_accounts import create_account, create_account_input


@pytest.fixture(autouse=True)
def fixed_date(clock):
    clock.set_time(datetime(2027, 1, 10, 12, tzinfo=UTC))


@pytest.fixture
async def past_due_account(lena, clock):
    account = await create_account(lena, kind="futureChild", due_date="2027-01-20")
    clock.advance_by(timedelta(days=11))
    return account


async def test_list_has_owned_and_held_accounts(lena, sam):
    await create_account(lena, name="Owned")
    await create_account(sam, holder=lena, name="Held")
    await create_account(sam, name="Unrelated")

    accounts = await lena.get_items("/intimate-accounts")

    assert [(account["name"], account["isOwner"]) for account in accounts] == [("Held", False), ("Owned", True)]


@pytest.mark.parametrize("suffix", ["", "/entries"])
async def test_outsider_cannot_read_an_account(outsider, shared_account, suffix):
    assert (await outsider.get(shared_account.path + suffix)).status_code == 404


@pytest.mark.parametrize(
    ("due_date", "expected_status"),
    [("2027-01-09", 422), ("2027-01-10", 201), ("2027-11-10", 201), ("2027-11-11", 422)],
)
async def test_due_date_is_within_the_next_ten_months(lena, due_date, expected_status):
    response = await lena.post("/intimate-accounts", json=create_account_input("futureChild", due_date=due_date))

    assert response.status_code == expected_status


async def test_account_can_be_renamed_after_its_due_date(lena, past_due_account):
    await lena.put(past_due_account.path, json=create_account_input("futureChild", "Ada", "2027-01-20"))

    assert (await past_due_account.get_detail(lena))["name"] == "Ada"


async def test_child_offer_is_absent_on_the_due_date(lena):
    account = await create_account(lena, kind="futureChild", due_date="2027-01-10")

    assert not (await account.get_detail(lena))["hasChildOffer"]


async def test_child_offer_appears_after_the_due_date(lena, past_due_account):
    assert (await past_due_account.get_detail(lena))["hasChildOffer"]


async def test_dismissed_child_offer_stays_dismissed(lena, past_due_account):
    await lena.delete(f"{past_due_account.path}/child-offer")

    assert not (await past_due_account.get_detail(lena))["hasChildOffer"]


async def test_change_to_child_clears_the_due_date(lena, past_due_account):
    await lena.put(past_due_account.path, json=create_account_input("child", due_date="2027-01-20"))

    detail = await past_due_account.get_detail(lena)
    assert (detail["kind"], detail["dueDate"]) == ("child", None)


async def test_kind_is_fixed_after_activation(lena, shared_account):
    response = await lena.put(shared_account.path, json=create_account_input("friend"))

    assert get_error_code(response) == "intimate_account_activated"


async def test_holder_cannot_edit(sam, shared_account):
    assert (await sam.put(shared_account.path, json=create_account_input())).status_code == 403


async def test_closed_account_refuses_entries(lena, sam, shared_account):
    await shared_account.close(sam)

    assert get_error_code(await shared_account.add_note(lena)) == "intimate_account_closed"


async def test_block_closes_shared_accounts(lena, sam, shared_account):
    await sam.put(f"/blocks/{lena.user.id}")

    assert (await shared_account.get_detail(lena))["isClosed"]


async def test_open_shared_account_cannot_be_deleted(lena, shared_account):
    assert get_error_code(await lena.delete(shared_account.path)) == "intimate_account_not_closed"


async def test_deleting_a_closed_account_removes_only_the_callers_view(lena, sam, shared_account):
    await shared_account.add_note(lena)
    await shared_account.close(lena)

    await lena.delete(shared_account.path)

    assert await lena.get_items("/intimate-accounts") == []
    assert len(await shared_account.list_entries(sam)) == 1


async def test_deleting_an_unactivated_account_keeps_its_letters_in_sent(lena, new_account):
    await new_account.send_letter(lena)

    await lena.delete(new_account.path)

    assert await lena.get_items("/intimate-accounts") == []
    assert len(await lena.get_items("/mailbox")) == 1
