"""`minio`, `mailpit` and `pg_config` must be on PATH."""

from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest

from integration_tests.support import installation, services
from integration_tests.support.deployment import Deployment
from integration_tests.support.servers import JsonServer
from integration_tests.support.users import create_friendship, sign_in


@pytest.fixture(scope="session")
async def http_client():
    async with httpx.AsyncClient(trust_env=False) as client:
        yield client


@pytest.fixture(scope="session")
def bin_directory(tmp_path_factory):
    return installation.create_venv(tmp_path_factory.mktemp("venv"))


@pytest.fixture(scope="session")
def wheel_path(bin_directory, tmp_path_factory):
    return installation.build_wheel(bin_directory, tmp_path_factory.mktemp("wheel"))


@pytest.fixture(scope="session")
def executable(bin_directory, wheel_path):
    installation.install_wheel(bin_directory, wheel_path)
    return bin_directory / "waxwing"


@pytest.fixture(scope="session")
async def postgres():
    # The postgres user cannot enter pytest's temporary directory.
    with TemporaryDirectory() as directory:
        async with services.PostgresServer(Path(directory)) as server:
            yield server


@pytest.fixture(scope="session")
async def minio(tmp_path_factory):
    async with services.MinioServer(tmp_path_factory.mktemp("minio")) as server:
        server.client.create_bucket(Bucket=server.settings.s3_bucket)
        yield server


@pytest.fixture(scope="session")
async def mailpit(tmp_path_factory):
    async with services.MailpitServer(tmp_path_factory.mktemp("mailpit")) as server:
        yield server


@pytest.fixture(scope="session")
async def shared_deployment(executable, postgres, minio, mailpit, tmp_path_factory):
    async with AsyncExitStack() as stack:
        deployment = Deployment(
            executable,
            tmp_path_factory.mktemp("deployment"),
            postgres,
            storage=minio,
            smtp=mailpit,
            push=await stack.enter_async_context(services.create_push_server()),
            payments=await stack.enter_async_context(services.create_payment_server()),
            sms_and_fulfillment=await stack.enter_async_context(JsonServer(lambda _path, _body: {})),
        )
        await deployment.run_command("migrate")
        await stack.enter_async_context(deployment.api)
        await stack.enter_async_context(deployment.worker)
        yield deployment


@pytest.fixture
async def deployment(shared_deployment):
    await shared_deployment.postgres.execute_sql("DELETE FROM rate_limit_counters; DELETE FROM jobs")
    return shared_deployment


@pytest.fixture
async def lena(deployment):
    return await sign_in(deployment, "Lena")


@pytest.fixture
async def mei(deployment, lena):
    """A friend of Lena."""
    client = await sign_in(deployment, "Mei")
    await create_friendship(lena, client)
    return client
