from enum import StrEnum


class ParcelStatus(StrEnum):
    RECEIVED = "received"
    SCHEDULED = "scheduled"
    STARTED = "started"
    COMPLETED = "completed"

    @property
    def rank(self) -> int:
        return list(ParcelStatus).index(self)
