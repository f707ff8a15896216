import asyncio
import json

import typer

from waxwing.app import create_openapi_document
from waxwing.core.migrations import upgrade_database
from waxwing.core.settings import DatabaseSettings
from waxwing.main import create_production_context
from waxwing.worker import run_worker

commands = typer.Typer()


@commands.command("migrate")
def migrate_database() -> None:
    """Apply pending migrations to the database at DATABASE_URL."""
    upgrade_database(DatabaseSettings().database_url)


@commands.command("worker")
def start_worker() -> None:
    """Run scheduled delivery, expiry and the job queue until SIGTERM."""
    asyncio.run(run_worker(create_production_context()))


@commands.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2, ensure_ascii=False))
