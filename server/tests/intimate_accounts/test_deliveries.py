import asyncio
from datetime import timedelta

from sqlalchemy import select

from tests.support.clients import get_error_code
from tests.support.intimate_accounts import create_account
from tests.support.letters import create_draft, send_draft, send_letter
from waxwing.delivery import scheduler
from waxwing.jobs.models import Job


async def run_four_workers(environment):
    await asyncio.gather(*(scheduler.deliver_due_letters(environment.context) for _ in range(4)))


async def test_holder_writes_to_the_owner(lena, sam, shared_account):
    letter_id = await shared_account.send_letter(sam)

    assert [letter["id"] for letter in await lena.get_items("/mailbox", filter="received")] == [letter_id]


async def test_outsider_cannot_write_to_an_account(outsider, shared_account):
    draft = await create_draft(outsider, recipient=shared_account.recipient)

    assert get_error_code(await send_draft(outsider, draft)) == "unreachable_recipient"


async def test_letter_to_a_partner_as_a_friend_adds_intimacy_and_no_entry(lena, mei):
    account = await create_account(lena, holder=mei)

    await send_letter(mei, to=lena)

    detail = await account.get_detail(lena)
    assert (detail["intimacy"], detail["entryCount"]) == (5, 0)


async def test_letter_adds_no_intimacy_to_other_kinds(lena, sam):
    account = await create_account(lena, holder=sam, kind="parent")

    await account.send_letter(lena)

    assert (await account.get_detail(lena))["intimacy"] == 0


async def test_earlier_letter_adds_intimacy_at_activation(lena, sam, new_account):
    await new_account.send_letter(lena)
    assert (await new_account.get_detail(lena))["intimacy"] == 0

    await new_account.hand_over(lena, sam)

    assert (await new_account.get_detail(lena))["intimacy"] == 5


async def test_letter_scheduled_before_activation_reaches_the_holder(lena, sam, new_account, environment, clock):
    letter_id = await new_account.send_letter(lena, send_at=clock.now() + timedelta(days=1))
    await new_account.hand_over(lena, sam)
    clock.advance_by(timedelta(days=1))

    await scheduler.deliver_due_letters(environment.context)

    assert [letter["id"] for letter in await sam.get_items("/mailbox")] == [letter_id]


async def test_letter_to_a_closed_account_returns_to_drafts(lena, sam, shared_account, environment, clock):
    await shared_account.send_letter(lena, send_at=clock.now() + timedelta(days=1))
    await shared_account.close(sam)
    clock.advance_by(timedelta(days=1))

    await scheduler.deliver_due_letters(environment.context)

    assert [draft["isUndeliverable"] for draft in await lena.get_items("/drafts")] == [True]


async def test_four_workers_deliver_a_letter_to_a_partner_once(
    lena, sam, shared_account, environment, clock, begin_transaction
):
    letter_id = await shared_account.send_letter(lena, send_at=clock.now() + timedelta(minutes=10))
    clock.advance_by(timedelta(minutes=10))

    await run_four_workers(environment)

    async with begin_transaction() as session:
        payloads = await session.scalars(select(Job.payload).where(Job.kind == "send_pushes"))
        push_paths = [push["path"] for payload in payloads for push in payload["pushes"]]
    assert push_paths.count(f"/letters/{letter_id}") == 1
    assert len(await sam.get_items("/mailbox")) == 1
    assert (await shared_account.get_detail(sam))["intimacy"] == 5


async def test_overlapping_batches_count_every_letter(lena, sam, mei, environment, clock, monkeypatch):
    monkeypatch.setattr(scheduler, "BATCH_SIZE", 2)
    accounts = [await create_account(lena, holder=sam), await create_account(lena, holder=mei)]
    for account in [*accounts, *reversed(accounts)] * 2:
        await account.send_letter(lena, send_at=clock.now() + timedelta(minutes=10))
    clock.advance_by(timedelta(minutes=10))

    await run_four_workers(environment)

    assert [(await account.get_detail(lena))["intimacy"] for account in accounts] == [20, 20]
