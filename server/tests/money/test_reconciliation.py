import asyncio

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError
from typer.testing import CliRunner

from tests.support.money import fund_wallet, post_withdrawal
from waxwing.cli import cli
from waxwing.orders.models import Order
from waxwing.payments.reconciliation import find_discrepancies
from waxwing.red_envelopes.models import RedEnvelopeClaim
from waxwing.wallet.models import LedgerEntry, Wallet, Withdrawal


@pytest.fixture(autouse=True)
async def ledger_entries(environment, lena, mei):
    await fund_wallet(environment, lena, mei, 1000)
    await post_withdrawal(mei, 400)


async def run_reconcile_command(database_url):
    return await asyncio.to_thread(CliRunner().invoke, cli, ["reconcile"], env={"DATABASE_URL": database_url})


@pytest.mark.parametrize(
    ("column", "expected_check_name"),
    [
        (Wallet.balance_cents, "wallet"),
        (Order.amount_cents, "gateway"),
        (RedEnvelopeClaim.amount_cents, "red_envelope"),
        (Withdrawal.amount_cents, "withdrawal"),
    ],
)
async def test_one_cent_of_drift_is_found(begin_transaction, column, expected_check_name):
    async with begin_transaction() as session:
        await session.execute(update(column.class_).values({column: column + 1}))

        (discrepancy,) = await find_discrepancies(session)

    assert (discrepancy.check_name, abs(discrepancy.difference_cents)) == (expected_check_name, 1)


async def test_command_prints_the_totals_of_a_consistent_ledger(database_url):
    result = await run_reconcile_command(database_url)

    assert result.exit_code == 0
    assert "account=wallet total_cents=600" in result.output


async def test_command_fails_on_a_discrepancy(database_url, begin_transaction, mei):
    async with begin_transaction() as session:
        await session.execute(update(Wallet).values(balance_cents=0))

    result = await run_reconcile_command(database_url)

    assert result.exit_code == 1
    assert f"check=wallet id={mei.user.id} difference_cents=600" in result.output


@pytest.mark.parametrize(
    "statement", [update(LedgerEntry).values(amount_cents=1), delete(LedgerEntry)], ids=["update", "delete"]
)
async def test_ledger_is_append_only(begin_transaction, statement):
    with pytest.raises(IntegrityError, match="append-only"):
        async with begin_transaction() as session:
            await session.execute(statement)
