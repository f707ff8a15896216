from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support import money
from tests.support.account_deletion import delete_account, request_deletion
from tests.support.clients import get_error_code
from tests.support.gallery import create_comment, create_post
from tests.support.goods import send_with_order
from tests.support.intimate_accounts import create_account
from tests.support.letters import create_draft, send_letter
from tests.support.media import download_media, generate_photo, upload_elements, upload_media
from tests.support.moderation import create_moderator, post_report
from tests.support.pushes import register_push_token
from tests.support.rooms import create_room, send_message
from tests.support.steps import sync_steps
from tests.support.worries import post_answer, post_worry
from waxwing.core.database import Base
from waxwing.payments.reconciliation import find_discrepancies

PRIVATE_TEXT = "private-text"
PHONE = "+12025550143"


async def dump_tables(begin_transaction):
    async with begin_transaction() as session:
        return {
            name: "".join(await session.scalars(text(f"SELECT entry::text FROM {name} AS entry")))
            for name in Base.metadata.tables
        }


@pytest.fixture
async def private_media_keys(environment, lena, mei, clock, begin_transaction):
    """Gives Lena data in every area, and returns the keys of her uploads that nobody else keeps."""
    async with begin_transaction() as session:
        await session.execute(
            text("UPDATE users SET phone = :phone WHERE id = :id"), {"phone": PHONE, "id": lena.user.id}
        )
    await register_push_token(lena)
    avatar = await upload_media(lena)
    await lena.put("/me", json={"nickname": "Lena", "avatarMediaKey": avatar["key"], "avatarColorIndex": 0})
    [photo] = await upload_elements(lena, generate_photo())
    draft = await create_draft(lena, to=mei, elements=[photo])
    await money.create_order(lena, money.create_physical_item(draft))
    await money.create_order(lena, money.create_envelope_item(draft) | {"greeting": PRIVATE_TEXT})
    await send_letter(lena, to=mei, text=PRIVATE_TEXT, send_at=clock.now() + timedelta(days=1))
    await lena.put(f"/letters/{await send_letter(lena, to=mei)}/link")
    await create_draft(mei, to=lena)
    await money.fund_wallet(environment, mei, lena, 520)
    await money.post_withdrawal(lena, 520)
    account = await create_account(lena, kind="child", name=PRIVATE_TEXT)
    await account.add_note(lena, PRIVATE_TEXT)
    await account.send_letter(lena, text=PRIVATE_TEXT)
    day = {
        "title": PRIVATE_TEXT,
        "date": "2027-02-06",
        "isLunar": False,
        "repeat": "none",
        "leadDays": 0,
        "recipient": None,
    }
    (await lena.put(f"/important-days/{uuid4()}", json=day)).raise_for_status()
    await sync_steps(lena, {clock.now().date(): 76_391})
    await send_message(lena, await create_room(mei, lena), PRIVATE_TEXT)
    await post_worry(lena, PRIVATE_TEXT)
    await post_answer(lena, await post_worry(mei), PRIVATE_TEXT)
    post_id = await create_post(mei)
    comment_id = await create_comment(lena, post_id, PRIVATE_TEXT)
    (await post_report(mei, "comment", comment_id)).raise_for_status()
    (await post_report(mei, "user", lena.user.id)).raise_for_status()
    (await post_report(lena, "post", post_id, details=PRIVATE_TEXT)).raise_for_status()
    reported_letter_id = await send_letter(lena, to=mei, text=PRIVATE_TEXT)
    (await post_report(mei, "letter", reported_letter_id)).raise_for_status()
    await mei.delete(f"/letters/{reported_letter_id}")
    (await lena.post("/rooms", json={"name": PRIVATE_TEXT, "friendIds": []})).raise_for_status()
    await lena.post("/me/export")
    await environment.run_worker_tasks()
    return [avatar["key"], str(photo.media_key)]


async def test_no_table_keeps_personal_data(private_media_keys, environment, lena, begin_transaction):
    await delete_account(lena)
    await environment.run_worker_tasks()

    identifiers = ["Lena", lena.user.email, lena.user.public_id, PHONE]
    private_values = [*identifiers, *private_media_keys, PRIVATE_TEXT, "Plum Tree Lane", "6222 0212", ",76391,"]
    dumps = await dump_tables(begin_transaction)
    assert [(name, value) for name, dump in dumps.items() for value in private_values if value in dump] == []


async def test_media_store_keeps_no_private_file(private_media_keys, environment, lena):
    await delete_account(lena)
    await environment.run_worker_tasks()

    assert [path for path in environment.media_storage.directory.rglob("*") if path.is_file()] == []


async def test_token_stops_working(lena):
    await delete_account(lena)

    assert (await lena.get("/me")).status_code == 401


async def test_recipient_keeps_the_letter_and_its_photo(environment, lena, mei):
    letter_id = await send_letter(lena, to=mei, elements=await upload_elements(lena, generate_photo()))

    await delete_account(lena)
    await environment.run_worker_tasks()

    letter = await mei.get_json(f"/letters/{letter_id}")
    assert (letter["sender"]["isDeleted"], letter["sender"]["nickname"]) == (True, "")
    assert await download_media(mei, letter["body"]["media"][0])


async def test_holder_keeps_the_history_of_an_activated_account(lena, mei):
    account = await create_account(lena, holder=mei)
    await account.add_note(lena, "A wish")

    await delete_account(lena)

    assert [entry["text"] for entry in await account.list_entries(mei)] == ["A wish"]


async def test_post_becomes_anonymous(lena, mei):
    post_id = await create_post(lena)

    await delete_account(lena)

    assert (await mei.get_json(f"/posts/{post_id}"))["author"] is None


async def test_post_is_deleted_on_request(lena, mei):
    post_id = await create_post(lena)

    await delete_account(lena, should_delete_posts=True)

    assert (await mei.get(f"/posts/{post_id}")).status_code == 404


async def test_unclaimed_envelope_blocks_deletion(environment, lena, mei):
    await money.send_envelope(environment, lena, mei)

    assert get_error_code(await request_deletion(lena)) == "transfer_in_flight"


async def test_shipment_blocks_deletion(environment, lena, mei):
    await send_with_order(environment, lena, to=mei)

    assert (await lena.get_json("/me/deletion"))["blockers"] == ["shipment"]


async def test_pending_payout_blocks_deletion(environment, lena, mei):
    await money.fund_wallet(environment, mei, lena, 520)
    await money.post_withdrawal(lena, 520)

    assert (await lena.get_json("/me/deletion"))["blockers"] == ["payout"]


async def test_undelivered_envelope_is_refunded_before_deletion(environment, lena, mei, clock):
    await money.send_envelope(environment, lena, mei, 520, send_at=clock.now() + timedelta(days=1))

    assert (await request_deletion(lena)).json() == {"isDeleted": False}
    assert await money.get_balance_cents(lena) == 520


@pytest.mark.parametrize("forfeited_cents", [0, 519])
async def test_balance_needs_an_exact_forfeit(environment, lena, mei, forfeited_cents):
    await money.fund_wallet(environment, mei, lena, 520)

    assert get_error_code(await request_deletion(lena, forfeited_cents=forfeited_cents)) == "wallet_not_empty"


async def test_ledger_reconciles_after_a_forfeit(environment, lena, mei, begin_transaction):
    await money.fund_wallet(environment, mei, lena, 520)

    await delete_account(lena, forfeited_cents=520)

    async with begin_transaction() as session:
        assert await find_discrepancies(session) == []


async def test_case_of_a_kept_letter_stays_without_its_author(create_client, begin_transaction, lena, mei):
    moderator = await create_moderator(create_client, begin_transaction)
    await post_report(mei, "letter", await send_letter(lena, to=mei, text="A threat"))

    await delete_account(lena)

    [case] = await moderator.get_items("/moderation/cases")
    assert (case["reportedText"], case["author"]) == ("A threat", None)


async def test_link_stays_down_after_its_recipient_is_deleted(lena, mei):
    link_path = f"/letters/{await send_letter(lena, to=mei)}/link"
    await lena.put(link_path)
    await mei.delete(link_path)

    await delete_account(mei)

    assert get_error_code(await lena.put(link_path)) == "link_taken_down"
