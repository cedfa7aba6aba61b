"""A quota period is a calendar month in America/Santo_Domingo."""

from datetime import datetime

from lindero.clock import LOCAL_TIME_ZONE, get_local_date


def get_period_key() -> str:
    return f"{get_local_date():%Y-%m}"


def get_period_end(period_key: str) -> datetime:
    year, month = map(int, period_key.split("-"))
    return datetime(year + month // 12, month % 12 + 1, 1, tzinfo=LOCAL_TIME_ZONE)
