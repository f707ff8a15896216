import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection, exc
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Hands out connections in the order of the requests.

    In the base class, a new caller can take a returned connection before the waiter that was woken for it, which
    then queues again at the end. Under overload, some requests wait several times as long as the rest.
    """

    @cached_property
    def checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.checkout_lock.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"no connection was free within timeout={self.timeout()}") from error

    def connect(self) -> PoolProxiedConnection:
        await_(self.acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self.checkout_lock.release()
