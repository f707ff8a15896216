import asyncio

POLL_INTERVAL_SECONDS = 0.05


async def wait_until(check_condition, timeout_seconds=60):
    """Return the first truthy result of the coroutine function check_condition."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await check_condition():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
