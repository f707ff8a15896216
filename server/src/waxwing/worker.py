"""The worker process. Any number can run at once, because every task claims its rows in PostgreSQL."""

import asyncio
import signal
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from waxwing.auth.codes import delete_expired_codes
from waxwing.context import AppContext
from waxwing.delivery.notices import ARRIVAL_EMAIL_HANDLER
from waxwing.delivery.scheduler import deliver_due_letters
from waxwing.exports.builder import BUILD_EXPORT_HANDLER
from waxwing.exports.service import delete_expired_exports
from waxwing.fulfillment.shipments import SUBMIT_SHIPMENT_HANDLER
from waxwing.jobs.tasks import PeriodicTask, create_job_task
from waxwing.media_access.cleanup import OBJECT_DELETION_HANDLER, delete_unreferenced_media
from waxwing.monitoring.backlog import measure_backlog
from waxwing.orders.refunds import CARD_REFUND_HANDLER
from waxwing.payments.outcomes import time_out_due_orders
from waxwing.push.handlers import CHECK_RECEIPTS_HANDLER, SEND_PUSHES_HANDLER
from waxwing.red_envelopes.expiry import expire_due_envelopes
from waxwing.wallet.withdrawals import PAYOUT_HANDLER

logger = structlog.get_logger()

CLEANUP_INTERVAL = timedelta(minutes=10)
SHUTDOWN_TIMEOUT_SECONDS = 25

active_runs: set[asyncio.Future[None]] = set()


async def delete_expired_rate_limits(context: AppContext) -> None:
    await context.rate_limiter.delete_expired_counters()


# Tasks that enqueue jobs come before the tasks that run jobs.
TASKS = [
    PeriodicTask("deliver_due_letters", deliver_due_letters),
    PeriodicTask("time_out_due_orders", time_out_due_orders),
    PeriodicTask("expire_due_envelopes", expire_due_envelopes),
    PeriodicTask("measure_backlog", measure_backlog, timedelta(seconds=10)),
    PeriodicTask("delete_expired_codes", delete_expired_codes, CLEANUP_INTERVAL),
    PeriodicTask("delete_expired_rate_limits", delete_expired_rate_limits, CLEANUP_INTERVAL),
    PeriodicTask("delete_unreferenced_media", delete_unreferenced_media, CLEANUP_INTERVAL),
    create_job_task(SUBMIT_SHIPMENT_HANDLER),
    PeriodicTask("delete_expired_exports", delete_expired_exports, CLEANUP_INTERVAL),
    create_job_task(BUILD_EXPORT_HANDLER),
    create_job_task(OBJECT_DELETION_HANDLER),
    create_job_task(ARRIVAL_EMAIL_HANDLER),
    create_job_task(CARD_REFUND_HANDLER),
    create_job_task(PAYOUT_HANDLER),
    create_job_task(SEND_PUSHES_HANDLER),
    create_job_task(CHECK_RECEIPTS_HANDLER),
]


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    # misfire_grace_time=None runs a late task instead of dropping it.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for task in TASKS:
        scheduler.add_job(
            run_task,
            "interval",
            args=[task, context],
            name=task.name,
            seconds=task.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler


async def run_task(task: PeriodicTask, context: AppContext) -> None:
    run = asyncio.ensure_future(task.run_task(context))
    active_runs.add(run)
    run.add_done_callback(active_runs.discard)
    await run


async def run_worker(context: AppContext) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    scheduler = create_scheduler(context)
    scheduler.start()
    await stop_event.wait()
    scheduler.pause()
    logger.info("worker_stopping", active_run_count=len(active_runs))
    # shutdown() cancels what is still running, and a cancelled job waits for its lease to expire.
    if active_runs:
        await asyncio.wait(active_runs, timeout=SHUTDOWN_TIMEOUT_SECONDS)
    scheduler.shutdown()
    await context.close()
