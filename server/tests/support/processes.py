"""Real server processes on the test database: `python -m tests.support.processes (api|worker) DATABASE_URL ...`."""

import asyncio
import json
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

import httpx
import uvicorn
from websockets.asyncio.client import connect

from dev.app import create_dev_app
from dev.environment import DevEnvironment
from waxwing.worker import run_worker

SERVER_DIRECTORY = Path(__file__).parents[2]
EVENT_TIMEOUT_SECONDS = 20


@contextmanager
def start_process(environment, role, file_descriptor=None):
    arguments = [role, environment.context.settings.database_url, str(environment.data_directory), str(file_descriptor)]
    inherited_descriptors = [] if file_descriptor is None else [file_descriptor]
    command = [sys.executable, "-m", "tests.support.processes", *arguments]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, pass_fds=inherited_descriptors) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def start_api_process(environment):
    """Yield the URL of a new API process. Its socket listens at once, so an early request waits for start-up."""
    with (
        socket.create_server(("127.0.0.1", 0), backlog=1024) as listener,
        start_process(environment, "api", listener.fileno()),
    ):
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"


def create_http_client(server_url, client):
    """Return a client of the process at server_url, signed in as the user of the in-process client."""
    return httpx.AsyncClient(base_url=server_url, headers=client.headers, timeout=60, trust_env=False)


async def receive_event(websocket):
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


@asynccontextmanager
async def connect_events(server_url, client):
    """Yield the authenticated WebSocket of client, after its `ready` event."""
    async with connect(f"{server_url.replace('http', 'ws')}/events", open_timeout=60, proxy=None) as websocket:
        await websocket.send(client.token)
        assert (await receive_event(websocket))["topic"] == "ready"
        yield websocket


def main(role, database_url, data_directory, file_descriptor):
    environment = DevEnvironment(database_url, "http://127.0.0.1", Path(data_directory))
    if role == "worker":
        asyncio.run(run_worker(environment.context))
    else:
        server = uvicorn.Server(uvicorn.Config(create_dev_app(environment), log_level="warning"))
        server.run(sockets=[socket.socket(fileno=int(file_descriptor))])


if __name__ == "__main__":
    main(*sys.argv[1:])
