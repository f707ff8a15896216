import json

import typer

from waxwing.app import create_openapi_document
from waxwing.core.migrations import upgrade_database
from waxwing.core.settings import DatabaseSettings
from waxwing.main import run_api_process, run_worker_process

commands = typer.Typer()


@commands.command("migrate")
def migrate_database() -> None:
    """Apply pending migrations to the database at DATABASE_URL."""
    upgrade_database(DatabaseSettings().database_url)


@commands.command("api")
def start_api(port: int = 8000) -> None:
    """Serve the API until SIGTERM."""
    run_api_process(port)


@commands.command("worker")
def start_worker() -> None:
    """Run scheduled delivery, expiry and the job queue until SIGTERM."""
    run_worker_process()


@commands.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2, ensure_ascii=False))
