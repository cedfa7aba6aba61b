"""Runs the periodic jobs. Their state is in PostgreSQL, so any number of workers can run."""

import asyncio
import signal
from collections.abc import Coroutine
from datetime import UTC, timedelta
from functools import partial
from typing import Any

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lindero.auth.service import delete_expired_codes
from lindero.auth.sessions import delete_expired_sessions
from lindero.clock import get_now
from lindero.database import Database, open_database
from lindero.entitlements.service import expire_entitlements
from lindero.errors import LinderoError
from lindero.mail import Mailer
from lindero.parcels.cache import delete_expired_entries
from lindero.rate_limits.service import delete_expired_counters
from lindero.settings import Settings
from lindero.support.delivery import deliver_tickets
from lindero.zones.sync import refresh_due_zone_layers

logger = structlog.get_logger()

POLL_INTERVAL = timedelta(seconds=5)
EXPIRY_INTERVAL = timedelta(minutes=1)
CLEANUP_INTERVAL = timedelta(minutes=10)

Job = partial[Coroutine[Any, Any, Any]]


def list_jobs(database: Database, settings: Settings) -> list[tuple[Job, timedelta]]:
    ticket_recipient = settings.support_email or settings.smtp_sender
    return [
        (partial(refresh_due_zone_layers, database, settings), POLL_INTERVAL),
        (partial(deliver_tickets, database, Mailer(settings), ticket_recipient), POLL_INTERVAL),
        (partial(expire_entitlements, database), EXPIRY_INTERVAL),
        (partial(delete_expired_codes, database), CLEANUP_INTERVAL),
        (partial(delete_expired_sessions, database), CLEANUP_INTERVAL),
        (partial(delete_expired_counters, database), CLEANUP_INTERVAL),
        (partial(delete_expired_entries, database), CLEANUP_INTERVAL),
    ]


async def _run_job(job: Job) -> None:
    """Logs an expected failure without a traceback. The job runs again at its next interval."""
    with structlog.contextvars.bound_contextvars(job=job.func.__name__):
        try:
            await job()
        except LinderoError as error:
            logger.warning("job_failed", error_code=error.code, reason=str(error))
        except asyncio.CancelledError:
            # APScheduler would log the cancellation at shutdown as a job error.
            logger.info("job_interrupted")


async def run_worker(settings: Settings) -> None:
    """Runs each job now and then at its interval, until SIGINT or SIGTERM."""
    should_stop = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, should_stop.set)

    async with open_database(settings) as database:
        scheduler = AsyncIOScheduler(
            timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
        )
        for job, interval in list_jobs(database, settings):
            scheduler.add_job(
                _run_job,
                "interval",
                args=(job,),
                name=job.func.__name__,
                seconds=interval.total_seconds(),
                next_run_time=get_now(),
            )
        scheduler.start()
        logger.info("worker_started")
        await should_stop.wait()
        scheduler.shutdown()
