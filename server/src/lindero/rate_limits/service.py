"""Fixed-window rate limits, counted in PostgreSQL so that every API process shares them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert

from lindero.clock import get_now
from lindero.database import Database
from lindero.errors import RateLimitedError
from lindero.models.rate_limits import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_requests: int
    window: timedelta


_is_window_open = RateLimitCounter.expires_at > bindparam("now")
_COUNT_REQUEST = (
    insert(RateLimitCounter)
    .values(
        subject=bindparam("subject"),
        scope=bindparam("scope"),
        request_count=1,
        expires_at=bindparam("window_end"),
    )
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.subject, RateLimitCounter.scope],
        set_={
            "request_count": case((_is_window_open, RateLimitCounter.request_count + 1), else_=1),
            "expires_at": case(
                (_is_window_open, RateLimitCounter.expires_at), else_=bindparam("window_end")
            ),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)


async def enforce_rate_limit(database: Database, limit: RateLimit, subject: object) -> None:
    """Counts one request of `subject`, and raises `RateLimitedError` past `limit`."""
    now = get_now()
    parameters = {
        "subject": str(subject),
        "scope": limit.scope,
        "now": now,
        "window_end": now + limit.window,
    }
    result = await database.execute_statement(_COUNT_REQUEST, parameters)
    request_count, expires_at = result.one()
    if request_count > limit.max_requests:
        raise RateLimitedError(
            f"{limit.scope} exceeded max_requests={limit.max_requests} "
            f"in window_seconds={limit.window.total_seconds():.0f}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def refund_request(database: Database, limit: RateLimit, subject: object) -> None:
    """Takes back one counted request that failed through no fault of `subject`."""
    async with database.autocommit() as session:
        await session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.subject == str(subject), RateLimitCounter.scope == limit.scope)
            .values(request_count=RateLimitCounter.request_count - 1)
        )


async def delete_expired_counters(database: Database) -> None:
    async with database.autocommit() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_now())
        )
