from collections import Counter
from contextlib import asynccontextmanager

import pytest

from integration_tests.support import users
from integration_tests.support.servers import HttpClient
from integration_tests.support.traffic import MixedTraffic
from tests.support.letters import create_draft
from tests.support.money import create_physical_item
from tests.support.waiting import wait_until

# A second delivery would overwrite the first in `letters`, so a trigger records each one.
CREATE_DELIVERY_LOG = """
    CREATE TABLE delivery_log (letter_id uuid);
    CREATE FUNCTION log_delivery() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN INSERT INTO delivery_log VALUES (NEW.id); RETURN NULL; END';
    CREATE TRIGGER log_delivery AFTER UPDATE OF delivered_at ON letters
        FOR EACH ROW WHEN (NEW.delivered_at IS NOT NULL) EXECUTE FUNCTION log_delivery();
"""


@pytest.fixture(scope="module", autouse=True)
async def delivery_log(shared_deployment):
    await shared_deployment.postgres.execute_sql(CREATE_DELIVERY_LOG)


@asynccontextmanager
async def simulate_outage(server):
    await server.kill()
    try:
        yield
    finally:
        await server.start()


async def count_deliveries(deployment, letter_ids):
    """Wait until every letter in letter_ids is delivered, and return the number of deliveries of each."""

    async def get_complete_counts():
        statement = "SELECT letter_id::text FROM delivery_log WHERE letter_id = ANY(%s::uuid[])"
        counts = Counter(await deployment.postgres.execute_sql(statement, [letter_ids]))
        return counts if counts.keys() == set(letter_ids) else None

    return await wait_until(get_complete_counts)


async def wait_for_failed_jobs(deployment, resource_ids, expected_count):
    async def have_all_failed():
        statement = "SELECT id FROM jobs WHERE last_error IS NOT NULL AND payload::text ~ %s"
        return len(await deployment.postgres.execute_sql(statement, ["|".join(resource_ids)])) == expected_count

    await wait_until(have_all_failed)


async def wait_for_refund(deployment, order):
    async def is_refunded():
        return order["id"] in [refund["reference"] for refund in deployment.payments.list_bodies("/refunds")]

    await wait_until(is_refunded)


async def test_jobs_that_failed_in_an_outage_are_retried(deployment, lena, mei):
    order = await users.create_paid_order(lena, create_physical_item(await create_draft(lena, to=mei)))

    async with simulate_outage(deployment.push), simulate_outage(deployment.smtp), simulate_outage(deployment.payments):
        letter_id = await users.send_year_old_letter(deployment, lena, to=mei)
        (await lena.delete(f"/orders/{order['id']}")).raise_for_status()
        await wait_for_failed_jobs(deployment, [letter_id, order["id"]], expected_count=3)

    await users.wait_for_push(deployment, letter_id)
    await users.wait_for_arrival_email(deployment, mei)
    await wait_for_refund(deployment, order)


async def test_api_is_alive_but_not_ready_without_the_database(deployment):
    client = HttpClient(deployment.api)

    async def can_request_code():
        return (await client.post("/auth/code", json={"contact": users.create_contact()})).is_success

    async with simulate_outage(deployment.postgres):
        responses = [await client.get("/health/live"), await client.get("/health/ready")]

    # Each connection pool fails one request before it replaces its dead connections.
    await wait_until(can_request_code)
    assert [response.status_code for response in responses] == [204, 503]


@pytest.mark.parametrize("server_name", ["api", "worker", "postgres", "storage", "push", "smtp", "payments"])
async def test_outage_under_traffic_loses_no_letter_and_no_money(deployment, lena, mei, server_name):
    traffic = MixedTraffic(deployment, lena, mei)

    async with traffic.run_flows():
        await traffic.wait_for_every_flow(traffic.success_counts)
        async with simulate_outage(getattr(deployment, server_name)):
            await traffic.wait_for_every_flow(traffic.attempt_counts)
        await traffic.wait_for_every_flow(traffic.success_counts)

    letter_ids = traffic.acknowledged_letter_ids
    assert await count_deliveries(deployment, letter_ids) == dict.fromkeys(letter_ids, 1)
    assert "discrepancy_count=0" in await deployment.run_command("reconcile")
