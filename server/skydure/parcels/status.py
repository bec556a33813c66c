from enum import StrEnum


class ParcelStatus(StrEnum):
    RECEIVED = "received"
    SCHEDULED = "scheduled"
    STARTED = "started"
    COMPLETED = "completed"

    @property
    def rank(self) -> int:
        return STATUS_RANKS[self]


STATUS_RANKS = {status: rank for rank, status in enumerate(ParcelStatus)}
