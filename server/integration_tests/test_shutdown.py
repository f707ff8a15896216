import asyncio
import json

from integration_tests.support import users
from integration_tests.support.servers import HOST, is_listening
from tests.support.letters import send_letter
from tests.support.waiting import wait_until


async def test_api_finishes_a_running_request_after_sigterm(deployment):
    body = json.dumps({"contact": users.create_contact()}).encode()
    headers = f"Host: {HOST}\r\nContent-Type: application/json\r\nContent-Length: {len(body)}\r\nExpect: 100-continue"

    async def is_port_closed():
        return not is_listening(api.port)

    async with deployment.create_api() as api:
        reader, writer = await asyncio.open_connection(HOST, api.port)
        writer.write(f"POST /auth/code HTTP/1.1\r\n{headers}\r\n\r\n".encode())
        # "100 Continue" shows that the route has begun.
        await reader.readuntil(b"\r\n\r\n")

        api.process.terminate()
        await wait_until(is_port_closed)
        writer.write(body)

        assert (await reader.readline()).startswith(b"HTTP/1.1 200")
        writer.close()
        await api.wait_for_exit()


async def test_worker_finishes_a_running_job_after_sigterm(deployment, lena, mei):
    async def is_stopping():
        return "worker_stopping" in deployment.read_logs()

    async def is_push_queue_empty():
        return not await deployment.postgres.execute_sql("SELECT id FROM jobs WHERE kind = 'send_pushes'")

    # A held push about the friendship would delay the letter's.
    await wait_until(is_push_queue_empty)
    deployment.push.may_respond.clear()
    letter_id = await send_letter(lena, to=mei)
    await users.wait_for_push(deployment, letter_id)

    deployment.worker.process.terminate()
    await wait_until(is_stopping)
    deployment.push.may_respond.set()
    exit_code = await deployment.worker.wait_for_exit()

    job_ids = await deployment.postgres.execute_sql(
        "SELECT id FROM jobs WHERE payload::text LIKE %s", [f"%{letter_id}%"]
    )
    await deployment.worker.start()
    assert (exit_code, job_ids) == (0, [])
