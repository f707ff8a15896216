import os

import pytest

from dev.app import create_dev_app
from dev.database import get_database_url, prepare_database
from dev.environment import DevEnvironment
from dev.factories import create_onboarded_user
from tests.support.clients import BASE_URL, ApiClient
from tests.support.processes import start_api_process
from waxwing.friends.service import create_friendship
from waxwing.users.sessions import create_session_token


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"_test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    prepare_database(url, drop_existing=True)
    return url


@pytest.fixture(scope="session")
async def shared_environment(database_url, tmp_path_factory):
    environment = DevEnvironment(database_url, BASE_URL, tmp_path_factory.mktemp("data"))
    yield environment
    await environment.context.close()


@pytest.fixture(scope="session")
def app(shared_environment):
    return create_dev_app(shared_environment)


@pytest.fixture(scope="session")
def server_urls(shared_environment):
    """The URLs of two real API processes on the test database. Each has a clock and stand-ins of its own."""
    with start_api_process(shared_environment) as first_url, start_api_process(shared_environment) as second_url:
        yield first_url, second_url


@pytest.fixture
async def environment(shared_environment):
    """The stand-ins and the context, on empty tables."""
    await shared_environment.reset()
    return shared_environment


@pytest.fixture
def clock(environment):
    return environment.clock


@pytest.fixture
def begin_transaction(environment):
    """`async with begin_transaction() as session:` commits on exit."""
    return environment.context.session_factory.begin


@pytest.fixture
def anonymous(app, environment):
    return ApiClient(app)


@pytest.fixture
def create_client(app, environment, begin_transaction, clock):
    """Return a function that creates a user and a client signed in as that user."""

    async def create_signed_in_client(nickname="Someone", friend_of=None):
        async with begin_transaction() as session:
            user = await create_onboarded_user(session, nickname, clock.now())
            if friend_of:
                await create_friendship(session, user.id, friend_of.user.id, clock.now())
            token = await create_session_token(session, environment.context.settings, user.id)
        return ApiClient(app, user, token)

    return create_signed_in_client


@pytest.fixture
async def lena(create_client):
    return await create_client("Lena")


@pytest.fixture
async def mei(create_client, lena):
    """A friend of Lena."""
    return await create_client("Mei", friend_of=lena)


@pytest.fixture
async def outsider(create_client):
    return await create_client("Outsider")
