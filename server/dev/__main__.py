"""Dev entry point: the API and its worker in one process, on stand-ins."""

import asyncio
import logging
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import exists, make_url, select

from dev.app import create_dev_app
from dev.database import get_database_url, prepare_database
from dev.environment import DevEnvironment
from dev.sample_data.seed import seed_sample_data
from waxwing.users.models import User
from waxwing.worker import create_scheduler

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


async def run_server(database_url: str, lan_address: str | None, port: int, *, is_seeded: bool) -> None:
    data_directory = DATA_DIRECTORY / str(make_url(database_url).database)
    environment = DevEnvironment(database_url, f"http://{lan_address or '127.0.0.1'}:{port}", data_directory)
    async with environment.context.session_factory() as session:
        has_users = await session.scalar(select(exists(User)))
    if is_seeded and not has_users:
        await seed_sample_data(environment)

    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    create_scheduler(environment.context).start()
    host = "0.0.0.0" if lan_address else "127.0.0.1"
    config = uvicorn.Config(create_dev_app(environment), host, port, log_level="warning", timeout_graceful_shutdown=1)
    typer.echo(f"Test logins, sign-in codes and the clock: http://127.0.0.1:{port}/dev")
    await uvicorn.Server(config).serve()


def main(
    port: int = 8000,
    lan_address: Annotated[str | None, typer.Option(envvar="WAXWING_LAN_ADDRESS")] = None,
    scratch_suffix: Annotated[str, typer.Option(help="Use a new, empty database with this name suffix.")] = "",
) -> None:
    database_url = get_database_url(scratch_suffix)
    try:
        prepare_database(database_url, drop_existing=bool(scratch_suffix))
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Start PostgreSQL, or set DATABASE_URL to its address ({cause})") from None
    asyncio.run(run_server(database_url, lan_address, port, is_seeded=not scratch_suffix))


typer.run(main)
