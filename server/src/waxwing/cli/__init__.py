"""The `waxwing` command for operators."""

import typer

from waxwing.cli import gifts, jobs, ledger, moderation, processes

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(processes.commands)
cli.add_typer(gifts.commands)
cli.add_typer(jobs.commands)
cli.add_typer(ledger.commands)
cli.add_typer(moderation.commands)
