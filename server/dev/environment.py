"""Assembles the server from stand-ins, for the dev entry point and for tests."""

from datetime import timedelta
from pathlib import Path
from typing import Annotated

import structlog
from fastapi import Depends, Request
from pydantic import SecretStr

from dev.database import truncate_tables
from dev.fakes.clock import AdjustableClock
from dev.fakes.fulfillment import FakeFulfillmentProvider
from dev.fakes.inbox import FakeInbox
from dev.fakes.payments import FakePaymentService
from dev.fakes.push import FakePushService
from dev.fakes.storage import LocalMediaStorage
from waxwing.context import AppContext
from waxwing.core.settings import Settings
from waxwing.providers.registry import Providers
from waxwing.worker import TASKS

FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules" / "@expo-google-fonts"
DEV_SECRET_KEY = "development-only-secret-key-000000000000"

# The default formatter renders every local variable, which takes seconds for one SQLAlchemy traceback.
structlog.configure(processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)])


class DevEnvironment:
    def __init__(self, database_url: str, public_url: str, data_directory: Path) -> None:
        self.data_directory = data_directory
        self.clock = AdjustableClock()
        self.fulfillment_provider = FakeFulfillmentProvider(public_url)
        self.inbox = FakeInbox()
        self.media_storage = LocalMediaStorage(data_directory / "storage", public_url)
        self.push_service = FakePushService()
        self.payment_service = FakePaymentService(public_url, self.clock)
        settings = Settings(
            database_url=database_url,
            secret_key=SecretStr(DEV_SECRET_KEY),
            public_url=public_url,
            support_email="support@waxwing.example",
            currency="CNY",
            print_fee_cents=1200,
            font_directory=FONT_DIRECTORY,
        )
        providers = Providers(
            clock=self.clock,
            email_sender=self.inbox,
            fulfillment_service=self.fulfillment_provider.create_service(),
            media_storage=self.media_storage,
            sms_sender=self.inbox,
            push_service=self.push_service,
            payment_gateway=self.payment_service.create_gateway(),
        )
        self.context = AppContext(settings, providers)

    async def reset(self) -> None:
        await truncate_tables(self.context.engine)
        self.clock.offset = timedelta()
        self.fulfillment_provider.reset()
        self.inbox.reset()
        self.media_storage.reset()
        self.push_service.reset()
        self.payment_service.reset()

    async def run_worker_tasks(self) -> None:
        """Run every worker task once, in order."""
        for task in TASKS:
            await task.run_task(self.context)


async def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.environment
    return environment


Environment = Annotated[DevEnvironment, Depends(get_environment)]
