from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("America/Santo_Domingo")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_local_date() -> date:
    return datetime.now(LOCAL_TIME_ZONE).date()
