from datetime import UTC, datetime
from zoneinfo import ZoneInfo

SEOUL = ZoneInfo("Asia/Seoul")


def get_current_time() -> datetime:
    return datetime.now(UTC)
