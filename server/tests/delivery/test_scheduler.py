import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from tests.support.letters import send_letter
from tests.support.processes import start_process
from tests.support.pushes import receive_pushes, register_push_token
from tests.support.waiting import wait_until
from waxwing.delivery import scheduler
from waxwing.letters.models import MailboxEntry

DELAY = timedelta(minutes=10)


@pytest.fixture
def schedule_letter(lena, mei, clock):
    async def schedule_letter_to_mei(delay=DELAY):
        return await send_letter(lena, to=mei, send_at=clock.now() + delay)

    return schedule_letter_to_mei


async def list_mailbox_ids(client):
    return sorted(item["id"] for item in await client.get_items("/mailbox", limit=100))


async def test_letter_waits_for_its_send_time(schedule_letter, mei, environment, clock):
    await schedule_letter()
    clock.advance_by(DELAY - timedelta(seconds=30))

    await environment.run_worker_tasks()

    assert await list_mailbox_ids(mei) == []


@pytest.mark.parametrize("lateness", [timedelta(), timedelta(days=400)])
async def test_due_letter_is_delivered_however_late(schedule_letter, mei, environment, clock, lateness):
    letter_id = await schedule_letter()
    clock.advance_by(DELAY + lateness)

    await environment.run_worker_tasks()

    assert await list_mailbox_ids(mei) == [letter_id]


async def test_concurrent_workers_push_once(schedule_letter, mei, environment, clock):
    await register_push_token(mei)
    await schedule_letter()
    clock.advance_by(DELAY)

    await asyncio.gather(*(scheduler.deliver_due_letters(environment.context) for _ in range(4)))

    assert len(await receive_pushes(environment, mei)) == 1


async def test_letter_to_a_former_friend_returns_to_drafts(schedule_letter, lena, mei, environment, clock):
    await register_push_token(lena)
    await schedule_letter()
    await mei.delete(f"/friends/{lena.user.id}")
    clock.advance_by(DELAY)

    [push] = await receive_pushes(environment, lena)

    [draft] = await lena.get_items("/drafts")
    assert (draft["isUndeliverable"], push.path) == (True, "/drafts")


@pytest.mark.parametrize(("day_count", "expected_email_count"), [(29, 0), (31, 1)])
async def test_only_a_long_schedule_is_announced_by_email(
    schedule_letter, environment, clock, day_count, expected_email_count
):
    await schedule_letter(timedelta(days=day_count))
    clock.advance_by(timedelta(days=day_count))

    await environment.run_worker_tasks()

    assert len(environment.inbox.messages) == expected_email_count


async def test_failing_letter_does_not_hold_up_its_batch(schedule_letter, mei, environment, clock, begin_transaction):
    failing_id, *healthy_ids = [await schedule_letter() for _ in range(3)]
    async with begin_transaction() as session:
        # An existing entry makes the delivery of this letter violate the primary key.
        flags = {"is_sent": False, "is_received": False, "is_unread": False}
        session.add(MailboxEntry(letter_id=UUID(failing_id), user_id=mei.user.id, delivered_at=clock.now(), **flags))
    clock.advance_by(DELAY)

    await scheduler.deliver_due_letters(environment.context)

    assert sorted(item["id"] for item in await mei.get_items("/mailbox", filter="received")) == sorted(healthy_ids)


async def test_cancel_racing_delivery_has_one_winner(schedule_letter, lena, mei, environment, clock, monkeypatch):
    monkeypatch.setattr(scheduler, "BATCH_SIZE", 2)
    letter_ids = [await schedule_letter() for _ in range(20)]
    clock.advance_by(DELAY)

    _, *responses = await asyncio.gather(
        scheduler.deliver_due_letters(environment.context),
        *(lena.post(f"/letters/{letter_id}/cancel") for letter_id in letter_ids),
    )

    cancelled_ids = sorted(response.json()["id"] for response in responses if response.is_success)
    assert sorted(draft["id"] for draft in await lena.get_items("/drafts")) == cancelled_ids
    assert sorted(cancelled_ids + await list_mailbox_ids(mei)) == sorted(letter_ids)


@pytest.fixture
async def overdue_letter_ids(schedule_letter, clock):
    """Letters that were due 20 minutes ago by system time, which a worker process reads."""
    clock.advance_by(-DELAY - timedelta(minutes=20))
    return sorted([await schedule_letter() for _ in range(5)])


async def test_killed_worker_loses_and_doubles_nothing(overdue_letter_ids, mei, environment, begin_transaction):
    await register_push_token(mei)

    async def is_worker_blocked():
        async with begin_transaction() as session:
            waiting_locks = text("pg_locks WHERE NOT granted AND relation = 'mailbox_entries'::regclass")
            return await session.scalar(select(func.count()).select_from(waiting_locks))

    # The table lock stops the worker after it has updated the letters and before it has filled the Mailboxes.
    async with begin_transaction() as session:
        await session.execute(text("LOCK mailbox_entries IN SHARE MODE"))
        with start_process(environment, "worker"):
            await wait_until(is_worker_blocked)

    with start_process(environment, "worker"):
        await wait_until(lambda: list_mailbox_ids(mei))

    assert await list_mailbox_ids(mei) == overdue_letter_ids
