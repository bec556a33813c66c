"""A phone's clock can be wrong by any amount, and its changes must still be stored."""

from datetime import UTC, datetime, timedelta

EARLIEST_STORED_TIME = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_STORED_TIME = datetime(9000, 1, 1, tzinfo=UTC)
MAX_CLOCK_LEAD = timedelta(minutes=10)
MAX_OFFLINE_DURATION = timedelta(days=365)


def clamp_device_time(device_time: datetime) -> datetime:
    """Keeps device_time within the range that MySQL and time zone conversion accept."""
    return min(max(device_time, EARLIEST_STORED_TIME), LATEST_STORED_TIME)


def get_plausible_time(device_time: datetime, *, synced_at: datetime) -> datetime:
    """Returns device_time, or synced_at if the change cannot have happened at device_time.

    Otherwise a clock that is a day ahead would win every conflict for a day.
    """
    if synced_at - MAX_OFFLINE_DURATION <= device_time <= synced_at + MAX_CLOCK_LEAD:
        return device_time
    return synced_at
