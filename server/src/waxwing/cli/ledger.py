import typer

from waxwing.cli.runtime import run_transaction
from waxwing.payments.reconciliation import calculate_account_totals, find_discrepancies

commands = typer.Typer()


@commands.command("reconcile")
def reconcile_ledger() -> None:
    """Check the ledger against wallets, orders, envelopes and withdrawals. Exits with 1 on any difference."""
    for kind, total_cents in run_transaction(calculate_account_totals).items():
        typer.echo(f"account={kind} total_cents={total_cents}")
    discrepancies = run_transaction(find_discrepancies)
    for discrepancy in discrepancies:
        typer.echo(
            f"check={discrepancy.check_name} id={discrepancy.id} difference_cents={discrepancy.difference_cents}",
            err=True,
        )
    typer.echo(f"discrepancy_count={len(discrepancies)}")
    if discrepancies:
        raise typer.Exit(1)
