import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from tests.support.clients import ApiClient
from tests.support.letters import send_letter
from tests.support.processes import connect_events, receive_event


async def test_new_letter_reaches_a_socket_on_another_process(server_urls, lena, mei):
    async with connect_events(server_urls[0], mei) as websocket:
        await send_letter(lena, to=mei)

        assert (await receive_event(websocket))["topic"] == "letters"


async def test_opening_a_letter_notifies_its_sender(server_urls, lena, mei):
    letter_id = await send_letter(lena, to=mei)

    async with connect_events(server_urls[1], lena) as websocket:
        await mei.post(f"/letters/{letter_id}/open")

        assert await receive_event(websocket) == {"topic": "letters", "resourceId": letter_id}


async def test_user_receives_only_their_own_events(server_urls, lena, mei, outsider):
    async with connect_events(server_urls[0], outsider) as websocket:
        await send_letter(lena, to=mei)
        await lena.post("/friend-requests", json={"publicId": outsider.user.public_id})

        assert (await receive_event(websocket))["topic"] == "friends"


async def test_socket_closes_when_its_session_is_revoked(server_urls, lena):
    async with connect_events(server_urls[0], lena) as websocket:
        await lena.delete("/auth/session")

        with pytest.raises(ConnectionClosed, match="4401"):
            await receive_event(websocket)


async def test_invalid_token_is_refused(server_urls, app):
    with pytest.raises(ConnectionClosed, match="4401"):
        async with connect_events(server_urls[0], ApiClient(app, token="not-a-token")):
            pass


async def test_lost_listener_connection_makes_apps_refetch(server_urls, lena, begin_transaction):
    terminate_listeners = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    async with connect_events(server_urls[0], lena) as websocket:
        async with begin_transaction() as session:
            await session.execute(terminate_listeners)

        assert (await receive_event(websocket))["topic"] == "ready"
