from datetime import timedelta

from tests.support.letters import create_draft
from tests.support.money import create_envelope_item, create_order, get_balance_cents, get_order, send_envelope
from waxwing.payments import outcomes
from waxwing.red_envelopes import expiry


def inject_error(monkeypatch, module, function_name, order):
    """Make a function that processes one row raise for the row of order."""
    process_row = getattr(module, function_name)

    async def process_or_raise(session, row_id, now):
        if str(row_id) == order["id"]:
            raise RuntimeError(f"injected error for row_id={row_id}")
        await process_row(session, row_id, now)

    monkeypatch.setattr(module, function_name, process_or_raise)


async def test_error_in_one_timeout_delays_no_other_order(environment, monkeypatch, clock, lena, mei, pending_order):
    later_order = await create_order(lena, create_envelope_item(await create_draft(lena, to=mei)))
    inject_error(monkeypatch, outcomes, "time_out_order", pending_order)
    clock.advance_by(timedelta(minutes=10))

    await outcomes.time_out_due_orders(environment.context)

    assert (await get_order(lena, later_order))["state"] == "failed"


async def test_error_in_one_expiry_delays_no_other_envelope(environment, monkeypatch, clock, lena, mei):
    inject_error(monkeypatch, expiry, "expire_if_overdue", await send_envelope(environment, lena, mei, 100))
    await send_envelope(environment, lena, mei, 520)
    clock.advance_by(timedelta(hours=24))

    await expiry.expire_due_envelopes(environment.context)

    assert await get_balance_cents(lena) == 520
