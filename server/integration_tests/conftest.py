"""Starts the real servers that the production adapters talk to. `minio` and `mailpit` must be on PATH."""

import os
import shutil
import socket
import subprocess
from contextlib import ExitStack, asynccontextmanager
from types import SimpleNamespace

import httpx
import pytest

from tests.support.waiting import wait_until
from waxwing.providers.email import SmtpSettings
from waxwing.providers.storage import S3MediaStorage, S3Settings

HOST = "127.0.0.1"
USERNAME = "waxwing-test"
PASSWORD = "waxwing-test-password"


def find_free_ports(port_count):
    with ExitStack() as stack:
        return [stack.enter_context(socket.create_server((HOST, 0))).getsockname()[1] for _ in range(port_count)]


@asynccontextmanager
async def run_server(command, environment_variables, readiness_url, http_client):
    program = shutil.which(command[0]) or pytest.fail(f"program={command[0]} is not on PATH")

    async def is_ready():
        assert process.poll() is None, f"program={program} exited with returncode={process.returncode}"
        try:
            return (await http_client.get(readiness_url)).is_success
        except httpx.TransportError:
            return False

    # The environment is replaced, so that no setting of the developer's own servers applies.
    variables = {"PATH": os.environ["PATH"], **environment_variables}
    with start_process([program, *command[1:]], variables) as process:
        try:
            await wait_until(is_ready)
            yield
        finally:
            process.kill()


def start_process(command, environment_variables):
    return subprocess.Popen(command, env=environment_variables, stdout=subprocess.DEVNULL)


@pytest.fixture(scope="session")
async def http_client():
    async with httpx.AsyncClient(trust_env=False) as client:
        yield client


@pytest.fixture(scope="session")
async def s3_settings(tmp_path_factory, http_client):
    directory = tmp_path_factory.mktemp("minio")
    [port] = find_free_ports(1)
    settings = S3Settings(
        s3_endpoint_url=f"http://{HOST}:{port}",
        s3_bucket="waxwing-media",
        s3_access_key_id=USERNAME,
        s3_secret_access_key=PASSWORD,
    )
    variables = {
        "HOME": str(directory),
        "MINIO_ROOT_USER": USERNAME,
        "MINIO_ROOT_PASSWORD": PASSWORD,
        "MINIO_BROWSER": "off",
        "MINIO_UPDATE": "off",
    }
    command = ["minio", "server", "--quiet", "--address", f"{HOST}:{port}", str(directory / "data")]
    async with run_server(command, variables, f"{settings.s3_endpoint_url}/minio/health/cluster", http_client):
        S3MediaStorage(settings).client.create_bucket(Bucket=settings.s3_bucket)
        yield settings


@pytest.fixture(scope="session")
async def mailpit(tmp_path_factory, http_client):
    smtp_port, api_port = find_free_ports(2)
    api_url = f"http://{HOST}:{api_port}"
    command = [
        "mailpit",
        f"--smtp={HOST}:{smtp_port}",
        f"--listen={HOST}:{api_port}",
        f"--database={tmp_path_factory.mktemp('mailpit') / 'messages.db'}",
        "--smtp-auth-allow-insecure",
        "--smtp-disable-rdns",
        "--disable-version-check",
    ]
    settings = SmtpSettings(
        smtp_host=HOST,
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=USERNAME,
        smtp_password=PASSWORD,
        smtp_from_address="Waxwing <post@waxwing.example>",
    )
    async with run_server(command, {"MP_SMTP_AUTH": f"{USERNAME}:{PASSWORD}"}, f"{api_url}/readyz", http_client):
        yield SimpleNamespace(settings=settings, api_url=api_url)
