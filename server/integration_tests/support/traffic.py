import asyncio
from collections import Counter
from contextlib import asynccontextmanager

import httpx
import psycopg

from integration_tests.support import users
from tests.support.letters import create_draft, send_draft
from tests.support.media import create_media_element, upload_media
from tests.support.money import claim_envelope, create_envelope_item
from tests.support.waiting import wait_until

FLOW_INTERVAL_SECONDS = 0.05
# One run can have begun before the wait did, so the second is the first that lies wholly within it.
AWAITED_RUN_COUNT = 2


class MixedTraffic:
    """Repeats each flow concurrently. A flow may meet a dead connection or a 503; any other error fails the test."""

    def __init__(self, deployment, sender, recipient):
        self.deployment = deployment
        self.sender = sender
        self.recipient = recipient
        self.flows = [
            self.send_text_letter,
            self.send_photo_letter,
            self.send_scheduled_letter,
            self.send_and_claim_envelope,
            self.read_mailbox,
            self.sign_in_new_user,
            self.reset_rate_limits,
        ]
        self.attempt_counts = Counter()
        self.success_counts = Counter()
        self.unacknowledged_drafts = []
        self.acknowledged_letter_ids = []
        self.is_running = True

    async def send_draft(self, draft):
        self.unacknowledged_drafts.append(draft)
        (await send_draft(self.sender, draft)).raise_for_status()
        self.unacknowledged_drafts.remove(draft)
        self.acknowledged_letter_ids.append(draft["id"])

    async def send_text_letter(self):
        await self.send_draft(await create_draft(self.sender, to=self.recipient))

    async def send_photo_letter(self):
        photo = create_media_element(await upload_media(self.sender))
        await self.send_draft(await create_draft(self.sender, to=self.recipient, elements=[photo]))

    async def send_scheduled_letter(self):
        await self.send_draft(await create_draft(self.sender, to=self.recipient, send_at=users.get_future_send_time()))
        await users.expire_schedules(self.deployment, self.sender)

    async def send_and_claim_envelope(self):
        draft = await create_draft(self.sender, to=self.recipient)
        order = await users.create_paid_order(self.sender, create_envelope_item(draft))
        await self.send_draft(draft)
        (await claim_envelope(self.recipient, order)).raise_for_status()

    async def read_mailbox(self):
        await self.recipient.get_json("/mailbox")

    async def sign_in_new_user(self):
        await users.sign_in(self.deployment, "Newcomer")

    async def reset_rate_limits(self):
        """One address and one sender stand for many here, and would reach their limits."""
        await self.deployment.postgres.execute_sql("DELETE FROM rate_limit_counters")

    async def repeat_flow(self, run_flow):
        while self.is_running:
            try:
                await run_flow()
                self.success_counts[run_flow] += 1
            except httpx.HTTPStatusError as error:
                if error.response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
                    error.add_note(error.response.text)
                    raise
            except (httpx.TransportError, psycopg.OperationalError):
                pass
            self.attempt_counts[run_flow] += 1
            await asyncio.sleep(FLOW_INTERVAL_SECONDS)

    async def wait_for_every_flow(self, counts):
        """Wait until each flow's entry in counts, which is attempt_counts or success_counts, has grown."""
        initial_counts = counts.copy()

        async def has_every_count_grown():
            return all(counts[flow] >= initial_counts[flow] + AWAITED_RUN_COUNT for flow in self.flows)

        await wait_until(has_every_count_grown)

    @asynccontextmanager
    async def run_flows(self):
        async with asyncio.TaskGroup() as task_group:
            for flow in self.flows:
                task_group.create_task(self.repeat_flow(flow))
            yield
            self.is_running = False
        # The app repeats a Send that had no answer, whether or not the server had committed it.
        for draft in self.unacknowledged_drafts:
            (await send_draft(self.sender, draft)).raise_for_status()
            self.acknowledged_letter_ids.append(draft["id"])
        await users.expire_schedules(self.deployment, self.sender)
