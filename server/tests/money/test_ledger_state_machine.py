"""Random sequences of money operations through the API, checked against an independent count of the gateway's cash."""

import asyncio
from datetime import timedelta

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from tests.support.letters import create_draft, send_draft
from tests.support.money import (
    claim_envelope,
    create_envelope_item,
    create_order,
    create_physical_item,
    create_reward,
    get_balance_cents,
    post_withdrawal,
    send_event,
)
from waxwing.payments.reconciliation import calculate_account_totals, find_discrepancies
from waxwing.providers.payments import TransferStatus
from waxwing.wallet.models import AccountKind, EntryKind, LedgerEntry, Wallet

SETTINGS = settings(
    max_examples=12,
    stateful_step_count=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
AMOUNTS = st.integers(2, 20_000)
STATUSES = st.sampled_from([TransferStatus.SUCCEEDED, TransferStatus.FAILED])
CLIENT_NAMES = st.sampled_from(["friend", "sender", "stranger"])


def check_no_server_error(response):
    assert not response.is_server_error, response.text


class LedgerMachine(RuleBasedStateMachine):
    orders = Bundle("orders")

    def __init__(self, loop, environment, create_client, seen_kinds):
        super().__init__()
        self.seen_kinds = seen_kinds
        self.loop = loop
        self.environment = environment
        self.gateway = environment.payment_service
        self.run(environment.reset())
        self.sender = self.run(create_client())
        self.friend = self.run(create_client(friend_of=self.sender))
        self.stranger = self.run(create_client())
        self.final_status = TransferStatus.SUCCEEDED
        self.charged_cents = {}
        self.paid_out_cents = {}

    def run(self, coroutine):
        """Run coroutine on the event loop of the test. Hypothesis drives this class from another thread."""
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @initialize(target=orders, amount_cents=AMOUNTS, final_status=STATUSES)
    def create_first_orders(self, amount_cents, final_status):
        """Start with a funded wallet, a payout and paid items, so that every rule can have an effect at once."""
        claimed_order, envelope_order, goods_order = (
            self.order_letter_item(amount_cents, is_envelope, is_scheduled=False, is_paid=True)
            for is_envelope in (True, True, False)
        )
        self.send_letter(claimed_order)
        self.claim_share(claimed_order, "friend")
        self.withdraw_balance("friend", fraction=0.5)
        self.final_status = final_status
        return multiple(goods_order, envelope_order, self.order_reward(amount_cents, is_paid=True))

    @rule(
        target=orders,
        amount_cents=AMOUNTS,
        is_envelope=st.booleans(),
        is_scheduled=st.booleans(),
        is_paid=st.booleans(),
    )
    def order_letter_item(self, amount_cents, is_envelope, is_scheduled, is_paid):
        send_at = self.environment.clock.now() + timedelta(hours=12) if is_scheduled else None
        draft = self.run(create_draft(self.sender, to=self.friend, send_at=send_at))
        item = create_envelope_item(draft, amount_cents) if is_envelope else create_physical_item(draft)
        order = self.run(create_order(self.sender, item))
        if is_paid:
            self.pay_order(order)
        return order

    @rule(target=orders, amount_cents=AMOUNTS, is_paid=st.booleans())
    def order_reward(self, amount_cents, is_paid):
        claimants = [self.friend, self.stranger]
        order = self.run(create_reward(self.environment, self.sender, claimants, amount_cents, share_count=2))
        if is_paid:
            self.pay_order(order)
        return order

    @rule(order=orders)
    def pay_order(self, order):
        self.run(send_event(self.environment, "payment.succeeded", order))
        self.charged_cents[order["id"]] = order["amountCents"]

    @rule(order=orders)
    def decline_order(self, order):
        self.run(send_event(self.environment, "payment.failed", order))

    @rule(order=orders)
    def send_letter(self, order):
        for draft in self.run(self.sender.get_items("/drafts", limit=100)):
            if draft["id"] == order["letterId"]:
                check_no_server_error(self.run(send_draft(self.sender, draft)))

    @rule(order=orders)
    def cancel_letter(self, order):
        check_no_server_error(self.run(self.sender.post(f"/letters/{order['letterId']}/cancel")))

    @rule(order=orders, deletes_draft=st.booleans())
    def refund_order(self, order, deletes_draft):
        path = f"/drafts/{order['letterId']}" if deletes_draft else f"/orders/{order['id']}"
        check_no_server_error(self.run(self.sender.delete(path)))

    @rule(order=orders, client_name=CLIENT_NAMES)
    def claim_share(self, order, client_name):
        check_no_server_error(self.run(claim_envelope(getattr(self, client_name), order)))

    @rule(client_name=CLIENT_NAMES, fraction=st.sampled_from([0.5, 1, 1.5]))
    def withdraw_balance(self, client_name, fraction):
        client = getattr(self, client_name)
        balance_cents = self.run(get_balance_cents(client))
        amount_cents = max(1, round(balance_cents * fraction))
        assert self.run(post_withdrawal(client, amount_cents)).is_success == (amount_cents <= balance_cents)

    @rule(
        duration=st.sampled_from([timedelta(), timedelta(minutes=10), timedelta(hours=24)]),
        status=STATUSES,
    )
    def advance_time(self, duration, status):
        """Time out orders, deliver letters, expire envelopes, and settle refunds and payouts with status."""
        self.gateway.transfer_status = status
        self.environment.clock.advance_by(duration)
        self.run(self.environment.run_worker_tasks())
        for reference, request in (self.gateway.refunds | self.gateway.payouts).items():
            self.paid_out_cents.setdefault(reference, request.amount_cents if status is TransferStatus.SUCCEEDED else 0)

    def teardown(self):
        """End each example by expiring and settling all that is still open, then emptying every wallet."""
        self.advance_time(timedelta(days=2), self.final_status)
        for client_name in ("friend", "sender", "stranger"):
            self.withdraw_balance(client_name, fraction=1)
        self.check_ledger()

    @invariant()
    def check_ledger(self):
        discrepancies, totals, balances = self.run(self.read_ledger())
        assert discrepancies == []
        assert sum(totals.values()) == 0
        assert -totals[AccountKind.GATEWAY] == sum(self.charged_cents.values()) - sum(self.paid_out_cents.values())
        assert all(balance_cents >= 0 for balance_cents in balances)

    async def read_ledger(self):
        async with self.environment.context.session_factory() as session:
            self.seen_kinds.update(await session.scalars(select(LedgerEntry.kind)))
            balances = (await session.scalars(select(Wallet.balance_cents))).all()
            return await find_discrepancies(session), await calculate_account_totals(session), balances


async def test_ledger_stays_balanced(environment, create_client):
    loop = asyncio.get_running_loop()
    seen_kinds = set()

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: LedgerMachine(loop, environment, create_client, seen_kinds),
        settings=SETTINGS,
    )

    assert set(EntryKind) - seen_kinds == {EntryKind.FORFEITURE}, "the examples must reach every other kind of entry"
